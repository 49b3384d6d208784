import Plane from 'lucide-react-native/icons/plane';
import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { createStyles, radius } from '@/theme';

import { getScreenPoint } from './camera';
import { projectCoordinates, wrapDistance, type Coordinates } from './geometry';
import type { LayerProps } from './useMapCamera';

export interface MapPlane {
  position: Coordinates;
  /** Clockwise from north. */
  headingDegrees: number;
}

const MARKER_SIZE = 32;
// The icon points north-east.
const ICON_HEADING_DEGREES = 45;
const MOVE_TIMING = { duration: 1000 };

export function PlaneMarker({ plane, camera, viewport }: LayerProps & { plane: MapPlane }) {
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
      <Icon icon={Plane} size={16} color="onFill" />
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
    borderWidth: 2,
    borderColor: colors.onFill,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
