import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text, Touchable } from '@/components/ui';
import { COMPACT_FONT_SCALE, createStyles, radius, spacing } from '@/theme';

import { getScreenPoint, type Camera } from './camera';
import { projectCoordinates } from './geometry';
import { selectLabeledMarkers, type MapMarker } from './labels';
import { LAYOUT_STEP, type LayerProps } from './useMapCamera';

// An invisible frame, larger than any label, centres the label above its dot without measuring it.
const FRAME_WIDTH = 180;
const FRAME_HEIGHT = 52;
const HIT_SLOP = { top: 10, bottom: 10 };

interface LabelProps extends LayerProps {
  onMarkerPress?: (markerId: string) => void;
}

function MarkerLabel({ marker, onMarkerPress, camera, viewport }: LabelProps & { marker: MapMarker }) {
  const styles = useStyles();
  const point = useMemo(() => projectCoordinates(marker.position), [marker.position]);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPoint(point, camera.get(), viewport);
    return { transform: [{ translateX: x - FRAME_WIDTH / 2 }, { translateY: y - FRAME_HEIGHT }] };
  });

  const pillStyle = [styles.pill, marker.isSelected && styles.selectedPill];
  const text = (
    <Text
      variant="caption"
      weight="bold"
      color={marker.isSelected ? 'onFill' : 'text'}
      isCompact
      numberOfLines={1}
    >
      {marker.label}
    </Text>
  );
  return (
    <Animated.View pointerEvents="box-none" style={[styles.frame, positionStyle]}>
      {onMarkerPress ? (
        <Touchable
          label={marker.accessibilityLabel ?? marker.label ?? ''}
          aria-selected={marker.isSelected}
          hitSlop={HIT_SLOP}
          onPress={() => onMarkerPress(marker.id)}
          style={pillStyle}
        >
          {text}
        </Touchable>
      ) : (
        <View style={pillStyle}>{text}</View>
      )}
    </Animated.View>
  );
}

export function LabelLayer({
  markers,
  layoutCamera,
  ...labelProps
}: LabelProps & { markers: MapMarker[]; layoutCamera: Camera }) {
  const { viewport } = labelProps;
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const labeledMarkers = useMemo(
    () => selectLabeledMarkers(markers, layoutCamera.worldSize, fontScale),
    [markers, layoutCamera.worldSize, fontScale],
  );

  function isNearViewport(marker: MapMarker): boolean {
    const { x, y } = getScreenPoint(projectCoordinates(marker.position), layoutCamera, viewport);
    return Math.max(-x, -y, x - viewport.width, y - viewport.height) < 2 * LAYOUT_STEP;
  }

  return labeledMarkers
    .filter(isNearViewport)
    .map(marker => <MarkerLabel key={marker.id} marker={marker} {...labelProps} />);
}

const useStyles = createStyles(colors => ({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
