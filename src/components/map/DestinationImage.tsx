import { Image, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius } from '@/theme';

import type { Viewport } from './camera';
import { findDestinationPhoto, type Destination } from './destinationPhotos';
import { projectCoordinates } from './geometry';
import { TileImage } from './TileLayer';
import { getTileFrame, listVisibleTiles } from './tiles';
import { useViewport } from './useViewport';

const CROP_WIDTH_DEGREES = 22;
const MAX_CROP_WORLD_SIZE = 4096;

interface DestinationImageProps {
  location: Destination;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A decorative photo of the city, or else a crop of the map around it. */
export function DestinationImage({ location, style }: DestinationImageProps) {
  const styles = useStyles();
  const { viewport, handleLayout } = useViewport();
  const photo = findDestinationPhoto(location);
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.frame, style]}>
      {photo ? (
        <Image source={photo} style={styles.photo} />
      ) : (
        viewport && <MapCrop location={location} viewport={viewport} />
      )}
    </View>
  );
}

function MapCrop({ location, viewport }: { location: Destination; viewport: Viewport }) {
  const styles = useStyles();
  const worldSize = Math.min((viewport.width * 360) / CROP_WIDTH_DEGREES, MAX_CROP_WORLD_SIZE);
  const camera = { ...projectCoordinates(location), worldSize };
  return (
    <>
      {listVisibleTiles(camera, viewport).map(tile => {
        const { left, top, size } = getTileFrame(tile, camera, viewport);
        return (
          <TileImage
            key={tile.key}
            tile={tile}
            color="mapCropLand"
            style={[styles.tile, { left, top, width: size, height: size }]}
          />
        );
      })}
      <View style={styles.marker} />
    </>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.mapCropWater,
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
  tile: { position: 'absolute' },
  marker: {
    width: 14,
    height: 14,
    borderWidth: 2.5,
    borderColor: colors.onFill,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
