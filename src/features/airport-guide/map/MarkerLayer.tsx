import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getScreenPoint, LAYOUT_STEP, type Camera, type LayerProps } from '@/components/map';
import { Icon, Text, Touchable } from '@/components/ui';
import { COMPACT_FONT_SCALE, createStyles, radius, size, spacing, useTheme } from '@/theme';

import { BESIDE_OFFSET, ICON_MARKER_SIZE, selectVisibleMarkers } from './markerLayout';
import type { Marker, MarkerShape, MarkerTarget } from './markers';

// An invisible frame, larger than any marker, aligns the marker with its point without measuring it.
const FRAME_WIDTH = 200;
const FRAME_HEIGHT = size.touchTarget;
const HIT_SLOP = (size.touchTarget - ICON_MARKER_SIZE) / 2;

interface MarkerViewProps extends LayerProps {
  worldMeters: number;
  onPress: (target: MarkerTarget) => void;
}

function MarkerSymbol({ shape }: { shape: MarkerShape }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (shape.kind === 'dot') {
    return (
      <View style={styles.dotFrame}>
        {shape.isLive && <View style={styles.halo} />}
        <View style={[styles.dot, !shape.isLive && styles.startDot]} />
      </View>
    );
  }
  const toneStyle = shape.tone && { backgroundColor: colors[shape.tone], borderColor: colors.card };
  if (shape.kind === 'icon') {
    return (
      <View style={[styles.icon, toneStyle]}>
        <Icon icon={shape.icon} size={shape.tone ? 13 : 16} color={shape.tone ? 'card' : 'caption'} />
      </View>
    );
  }
  return (
    <View style={[styles.label, toneStyle]}>
      <Text
        variant="caption"
        weight="bold"
        color={shape.tone ? 'card' : 'secondary'}
        isCompact
        numberOfLines={1}
      >
        {shape.text}
      </Text>
    </View>
  );
}

function MarkerView({
  marker,
  worldMeters,
  onPress,
  camera,
  viewport,
}: MarkerViewProps & { marker: Marker }) {
  const styles = useStyles();
  const { target, accessibilityLabel, isBeside } = marker;
  const [pointX, pointY] = [marker.point.x / worldMeters, marker.point.y / worldMeters];
  const offsetX = isBeside ? BESIDE_OFFSET : -FRAME_WIDTH / 2;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPoint({ x: pointX, y: pointY }, camera.get(), viewport);
    return { transform: [{ translateX: x + offsetX }, { translateY: y - FRAME_HEIGHT / 2 }] };
  });

  const symbol = <MarkerSymbol shape={marker.shape} />;
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.frame, isBeside && styles.besideFrame, positionStyle]}
    >
      {target ? (
        <Touchable label={accessibilityLabel} hitSlop={HIT_SLOP} onPress={() => onPress(target)}>
          {symbol}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={accessibilityLabel} style={styles.passive}>
          {symbol}
        </View>
      )}
    </Animated.View>
  );
}

export function MarkerLayer({
  markers,
  layoutCamera,
  ...viewProps
}: MarkerViewProps & { markers: Marker[]; layoutCamera: Camera }) {
  const { worldMeters, viewport } = viewProps;
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const dpPerMeter = layoutCamera.worldSize / worldMeters;
  const visibleMarkers = useMemo(
    () => selectVisibleMarkers(markers, dpPerMeter, fontScale),
    [markers, dpPerMeter, fontScale],
  );

  function isNearViewport({ point }: Marker): boolean {
    const { x, y } = getScreenPoint(
      { x: point.x / worldMeters, y: point.y / worldMeters },
      layoutCamera,
      viewport,
    );
    return Math.max(-x, -y, x - viewport.width, y - viewport.height) < 2 * LAYOUT_STEP;
  }

  // The most important marker is drawn last, on top.
  return visibleMarkers
    .filter(isNearViewport)
    .reverse()
    .map(marker => <MarkerView key={marker.id} marker={marker} {...viewProps} />);
}

const useStyles = createStyles(colors => ({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  besideFrame: { alignItems: 'flex-start' },
  passive: { pointerEvents: 'none' },
  label: {
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: spacing.sm,
    backgroundColor: colors.card,
  },
  icon: {
    width: ICON_MARKER_SIZE,
    height: ICON_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  dotFrame: { width: size.tile, height: size.tile, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
    opacity: 0.2,
  },
  dot: {
    width: size.icon,
    height: size.icon,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
  startDot: { borderWidth: 4, borderColor: colors.text, backgroundColor: colors.card },
}));
