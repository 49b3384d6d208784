import { Image, StyleSheet, type ImageStyle, type StyleProp } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TILE_IMAGES } from '@/assets/map';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTheme, type ColorName } from '@/theme';

import type { Camera } from './camera';
import { getTileFrame, listVisibleTiles, TILE_SIZE, type Tile } from './tiles';
import { LAYOUT_STEP, type LayerProps } from './useMapCamera';

const TILE_RETENTION_MS = 200;

export function TileImage({
  tile,
  color,
  style,
}: {
  tile: Tile;
  color: ColorName;
  style: StyleProp<ImageStyle>;
}) {
  const { colors } = useTheme();
  const source = TILE_IMAGES[tile.imageName];
  return source ? <Image source={source} tintColor={colors[color]} fadeDuration={0} style={style} /> : null;
}

function MovingTile({ tile, camera, viewport }: LayerProps & { tile: Tile }) {
  const frameStyle = useAnimatedStyle(() => {
    const { left, top, size } = getTileFrame(tile, camera.get(), viewport);
    return { transform: [{ translateX: left }, { translateY: top }, { scale: size / TILE_SIZE }] };
  });
  return (
    <Animated.View style={[styles.tile, styles.frame, frameStyle]}>
      <TileImage tile={tile} color="mapLand" style={styles.tile} />
    </Animated.View>
  );
}

export function TileLayer({ layoutCamera, ...layerProps }: LayerProps & { layoutCamera: Camera }) {
  // The previous tiles stay while their replacements decode, so that the land does not blink.
  const previousCamera = useDebouncedValue(layoutCamera, TILE_RETENTION_MS);
  const tiles = [previousCamera, layoutCamera].flatMap(camera =>
    listVisibleTiles(camera, layerProps.viewport, 2 * LAYOUT_STEP),
  );
  const tilesByKey = new Map(tiles.map(tile => [tile.key, tile]));
  return Array.from(tilesByKey.values(), tile => <MovingTile key={tile.key} tile={tile} {...layerProps} />);
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  frame: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
