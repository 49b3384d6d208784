import { Circle, Path } from 'react-native-svg';

import type { Position } from './geometry';

export const MARKER_RADIUS = 3.5;

interface PriceLineProps {
  positions: Position[];
  baselineY: number;
  color: string;
}

/** SVG content: the line, the tinted area beneath it, and a marker on the latest price. */
export function PriceLine({ positions, baselineY, color }: PriceLineProps) {
  const linePath = `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const lastPosition = positions[positions.length - 1];
  return (
    <>
      <Path d={`${linePath}V${baselineY}H${positions[0].x}Z`} fill={color} fillOpacity={0.1} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={lastPosition.x} cy={lastPosition.y} r={MARKER_RADIUS} fill={color} />
    </>
  );
}
