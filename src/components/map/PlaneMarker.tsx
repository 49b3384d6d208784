import Plane from 'lucide-react-native/icons/plane';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyles, radius, useTheme } from '@/theme';

import { getScreenPoint } from './camera';
import { projectCoordinates, wrapDistance, type Coordinates } from './geometry';
import type { LayerProps } from './useMapCamera';

export interface MapPlane {
  position: Coordinates;
  /** Clockwise from north. */
  headingDegrees: number;
}

const MARKER_SIZE = 52;
const DISC_SIZE = 34;
// The icon points north-east.
const ICON_HEADING_DEGREES = 45;
const MOVE_TIMING = { duration: 1000 };

export function PlaneMarker({ plane, camera, viewport }: LayerProps & { plane: MapPlane }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const target = projectCoordinates(plane.position);
  const x = useSharedValue(target.x);
  const y = useSharedValue(target.y);

  useEffect(() => {
    x.set(withTiming(x.get() + wrapDistance(target.x - x.get()), MOVE_TIMING));
    y.set(withTiming(target.y, MOVE_TIMING));
  }, [target.x, target.y, x, y]);

  const rotation = `${plane.headingDegrees - ICON_HEADING_DEGREES}deg`;
  const positionStyle = useAnimatedStyle(() => {
    const point = getScreenPoint({ x: x.get(), y: y.get() }, camera.get(), viewport);
    return {
      transform: [
        { translateX: point.x - MARKER_SIZE / 2 },
        { translateY: point.y - MARKER_SIZE / 2 },
        { rotate: rotation },
      ],
    };
  });
  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      <View style={styles.halo} />
      <View aria-hidden style={styles.disc}>
        <Plane size={18} color={colors.onFill} fill={colors.onFill} strokeWidth={1} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  marker: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 0,
    opacity: 0.18,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
