import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { getScreenPoint } from './camera';
import { listGreatCirclePoints, projectCoordinates, projectLine, type Coordinates } from './geometry';
import type { MapMarker } from './labels';
import type { LayerProps } from './useMapCamera';

/** The great circle between two positions. */
export interface MapLine {
  id: string;
  from: Coordinates;
  to: Coordinates;
  isDashed?: boolean;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

// A long line can leave one side of the screen and enter the other.
const WORLD_REPETITIONS = [-1, 0, 1];
// Accent dots form dense clusters, in which outlines would cover the neighbouring dots.
const DOT_STYLES = {
  accent: { radius: 3, outlineWidth: 0, color: 'accentFill' },
  neutral: { radius: 5.5, outlineWidth: 1.5, color: 'text' },
} as const;

function GreatCircle({ line, camera, viewport }: LayerProps & { line: MapLine }) {
  const { colors } = useTheme();
  const points = useMemo(() => projectLine(listGreatCirclePoints(line.from, line.to)), [line.from, line.to]);
  const animatedProps = useAnimatedProps(() => {
    const { worldSize } = camera.get();
    const start = getScreenPoint(points[0], camera.get(), viewport);
    const subpaths = WORLD_REPETITIONS.map(repetition => {
      const pairs = points.map(point => {
        const x = start.x + (point.x - points[0].x + repetition) * worldSize;
        const y = start.y + (point.y - points[0].y) * worldSize;
        return `${x.toFixed(1)} ${y.toFixed(1)}`;
      });
      return `M${pairs.join('L')}`;
    });
    return { d: subpaths.join('') };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={colors.accent}
      strokeWidth={line.isDashed ? 1.6 : 2.5}
      strokeDasharray={line.isDashed ? [2, 5] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface DotsProps extends LayerProps {
  markers: MapMarker[];
  tone: keyof typeof DOT_STYLES;
}

/** Draws all dots of a tone as one path, because hundreds of animated views would drop frames. */
function Dots({ markers, tone, camera, viewport }: DotsProps) {
  const { colors } = useTheme();
  const { radius, outlineWidth, color } = DOT_STYLES[tone];
  const points = useMemo(
    () =>
      markers
        .filter(marker => (marker.tone ?? 'accent') === tone)
        .map(marker => projectCoordinates(marker.position)),
    [markers, tone],
  );
  const circle = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  const animatedProps = useAnimatedProps(() => {
    const subpaths = points.map(point => {
      const { x, y } = getScreenPoint(point, camera.get(), viewport);
      return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${circle}`;
    });
    return { d: `M0 0${subpaths.join('')}` };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={colors[color]}
      stroke={colors.card}
      strokeWidth={outlineWidth}
    />
  );
}

export function ShapeLayer({
  lines,
  markers,
  ...layerProps
}: LayerProps & { lines: MapLine[]; markers: MapMarker[] }) {
  return (
    <Svg {...layerProps.viewport} style={StyleSheet.absoluteFill}>
      {lines.map(line => (
        <GreatCircle key={line.id} line={line} {...layerProps} />
      ))}
      <Dots markers={markers} tone="accent" {...layerProps} />
      <Dots markers={markers} tone="neutral" {...layerProps} />
    </Svg>
  );
}
