import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme, type Tone } from '@/theme';

import { getPriceDomain, getTimeDomain, projectPoints, type ChartPoint } from './geometry';
import { MARKER_RADIUS, PriceLine } from './PriceLine';

interface SparklineProps {
  /** Oldest first. */
  points: ChartPoint[];
  tone?: Tone;
  width?: number;
  height?: number;
}

/** Decorative: the row that contains it states the change in words. */
export function Sparkline({ points, tone = 'accent', width = 92, height = 40 }: SparklineProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {points.length > 0 && (
          <PriceLine
            positions={projectPoints(
              points,
              { domain: getTimeDomain(points), range: [1, width - MARKER_RADIUS] },
              { domain: getPriceDomain(points), range: [height - MARKER_RADIUS, MARKER_RADIUS] },
            )}
            baselineY={height}
            color={colors[tone]}
          />
        )}
      </Svg>
    </View>
  );
}
