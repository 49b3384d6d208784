import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { FloorLayer, MapPoint, TerminalMap } from '@/api/schema';
import { LAYOUT_STEP, type Camera, type LayerProps } from '@/components/map';
import { useTheme, type ColorName } from '@/theme';

import { getWorldMeters } from './terminalCamera';

const OVERSCAN = 2 * LAYOUT_STEP;
const MAX_WALL_METERS = 2.5;
const ROUTE_WIDTH = 5;
const ROUTE_CASING_WIDTH = 8;

const LAYER_COLORS: Record<FloorLayer['kind'], { fill?: ColorName; stroke?: ColorName }> = {
  floor: { fill: 'terminalFloor', stroke: 'terminalWall' },
  checkIn: { fill: 'terminalCheckIn' },
  room: { fill: 'terminalRoom' },
  food: { fill: 'terminalFood', stroke: 'terminalFloor' },
  shop: { fill: 'terminalShop', stroke: 'terminalFloor' },
  lounge: { fill: 'terminalLounge', stroke: 'terminalFloor' },
  security: { fill: 'terminalSecurity' },
  wall: { stroke: 'terminalWall' },
};

interface FloorProps {
  map: TerminalMap;
  level: number;
}

function buildRoutePath(points: MapPoint[], level: number): string {
  const commands = points.map((point, index) => {
    const isConnected = index > 0 && (point.level === level || points[index - 1].level === level);
    return `${isConnected ? 'L' : 'M'}${point.x} ${point.y}`;
  });
  return commands.join('');
}

const FloorLayers = memo(({ map, level }: FloorProps) => {
  const { colors } = useTheme();
  return (
    <>
      <Path d={map.outlinePath} fill={colors.terminalOtherFloor} fillRule="evenodd" />
      {map.floors
        .find(floor => floor.level === level)
        ?.layers.map(({ kind, path }) => {
          const { fill, stroke } = LAYER_COLORS[kind];
          return (
            <Path
              key={kind}
              d={path}
              fill={fill ? colors[fill] : 'none'}
              fillRule="evenodd"
              stroke={stroke && colors[stroke]}
            />
          );
        })}
    </>
  );
});

/**
 * Draws the area around the viewport at the scale of `layoutCamera`, so that the image stays sharp and its
 * bitmap small at any zoom. Between renders, the UI thread moves the image with the camera.
 */
export function FloorImage({
  map,
  level,
  routePoints,
  layoutCamera,
  camera,
  viewport,
}: FloorProps & LayerProps & { routePoints: MapPoint[] | undefined; layoutCamera: Camera }) {
  const { colors } = useTheme();
  const worldMeters = getWorldMeters(map.bounds);
  const routePaths = useMemo(
    () =>
      routePoints && {
        whole: `M${routePoints.map(({ x, y }) => `${x} ${y}`).join('L')}`,
        onLevel: buildRoutePath(routePoints, level),
      },
    [routePoints, level],
  );

  const metersToScreen = useAnimatedStyle(() => {
    const { x, y, worldSize } = camera.get();
    return {
      transform: [
        { translateX: viewport.width / 2 - x * worldSize },
        { translateY: viewport.height / 2 - y * worldSize },
        { scale: worldSize / worldMeters },
      ],
    };
  });

  const metersPerDp = worldMeters / layoutCamera.worldSize;
  const size = {
    width: Math.round(viewport.width) + 2 * OVERSCAN,
    height: Math.round(viewport.height) + 2 * OVERSCAN,
  };
  const left = layoutCamera.x * worldMeters - (size.width / 2) * metersPerDp;
  const top = layoutCamera.y * worldMeters - (size.height / 2) * metersPerDp;
  const imageToMeters = { transform: [{ translateX: left }, { translateY: top }, { scale: metersPerDp }] };

  return (
    <Animated.View aria-hidden style={[styles.layer, size, metersToScreen]}>
      <View style={[styles.layer, size, imageToMeters]}>
        <Svg {...size} viewBox={[left, top, size.width * metersPerDp, size.height * metersPerDp].join(' ')}>
          <G strokeWidth={Math.min(metersPerDp, MAX_WALL_METERS)} strokeLinejoin="round">
            <FloorLayers map={map} level={level} />
          </G>
          {routePaths && (
            <G
              fill="none"
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeWidth={ROUTE_WIDTH * metersPerDp}
            >
              <Path d={routePaths.whole} stroke={colors.accentMuted} />
              <Path
                d={routePaths.onLevel}
                stroke={colors.terminalFloor}
                strokeWidth={ROUTE_CASING_WIDTH * metersPerDp}
              />
              <Path testID="route-line" d={routePaths.onLevel} stroke={colors.accent} />
            </G>
          )}
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
