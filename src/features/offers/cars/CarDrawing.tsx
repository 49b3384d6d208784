import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Car } from '@/api/schema';
import { carColors } from '@/theme';

import { CAR_SHAPES, GROUND_Y, VIEW_BOX } from './carShapes';

const ARCH_CLEARANCE = 2;
/** Five spokes of a wheel whose radius is 1. */
const SPOKES_PATH = 'M0 0V-.5M0 0L.48-.15M0 0L.29 .4M0 0L-.29 .4M0 0L-.48-.15';

export const CarDrawing = memo(({ carClass, width }: { carClass: Car['carClass']; width: number }) => {
  const shape = CAR_SHAPES[carClass];
  const { axleXs, sillY, mirror, headlight, tailLight } = shape;
  const [rearX, frontX] = axleXs;
  const paint = carColors.paint[carClass];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Ellipse
          cx={(rearX + frontX) / 2}
          cy={GROUND_Y}
          rx={(frontX - rearX) * 0.8}
          ry={2.5}
          fill={carColors.shade}
        />
        {shape.fittings !== undefined && <Path d={shape.fittings} fill={carColors.fittings} />}
        <Path d={shape.body} fill={paint} />
        <Rect x={rearX} y={sillY - 4} width={frontX - rearX} height={4} fill={carColors.shade} />
        <Path
          d={shape.windows}
          fill={carColors.glass}
          stroke={carColors.highlight}
          strokeWidth={0.6}
          strokeLinejoin="round"
        />
        <G fill="none" strokeLinecap="round">
          <Path d={shape.shoulderLine} stroke={carColors.highlight} strokeWidth={1} />
          <Path d={shape.doorSeams} stroke={carColors.shade} strokeWidth={0.9} />
          <Path
            d={shape.handles.map(([x, y]) => `M${x} ${y}h6`).join('')}
            stroke={carColors.shade}
            strokeWidth={2}
          />
        </G>
        <Rect
          x={mirror[0]}
          y={mirror[1]}
          width={7}
          height={5}
          rx={2.2}
          fill={paint}
          stroke={carColors.shade}
          strokeWidth={0.8}
        />
        <Path
          d={`M${headlight[0]} ${headlight[1]}q9 0 13 5.5q-10 0-13-5.5Z`}
          fill={carColors.headlight}
          stroke={carColors.shade}
          strokeWidth={0.6}
        />
        <Path d={`M${tailLight[0]} ${tailLight[1]}h9q-1 5-9.4 5Z`} fill={carColors.tailLight} />
        {axleXs.map(x => (
          <Wheel key={x} x={x} radius={shape.wheelRadius} sillY={sillY} />
        ))}
      </Svg>
    </View>
  );
});

function Wheel({ x, radius, sillY }: { x: number; radius: number; sillY: number }) {
  const y = GROUND_Y - radius;
  const archRadius = radius + ARCH_CLEARANCE;
  return (
    <>
      <Path
        d={`M${x - archRadius} ${sillY}V${y}a${archRadius} ${archRadius} 0 0 1 ${2 * archRadius} 0V${sillY}Z`}
        fill={carColors.wheelArch}
      />
      <G transform={`translate(${x} ${y}) scale(${radius})`}>
        <Circle r={1} fill={carColors.tyre} />
        <Circle r={0.6} fill={carColors.fittings} stroke={carColors.rim} strokeWidth={0.12} />
        <Path d={SPOKES_PATH} stroke={carColors.rim} strokeWidth={0.18} strokeLinecap="round" />
      </G>
    </>
  );
}
