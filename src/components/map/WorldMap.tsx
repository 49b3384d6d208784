import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createStyles } from '@/theme';

import { fitCamera, type Viewport } from './camera';
import type { Coordinates } from './geometry';
import { LabelLayer } from './LabelLayer';
import type { MapMarker } from './labels';
import { PlaneMarker, type MapPlane } from './PlaneMarker';
import { ShapeLayer, type MapLine } from './ShapeLayer';
import { TileLayer } from './TileLayer';
import { useLabelCamera } from './useLabelCamera';
import { useMapCamera } from './useMapCamera';
import { useViewport } from './useViewport';
import { ZoomButtons } from './ZoomButtons';

interface MapContentProps {
  /** The positions to frame. The camera moves whenever their bounds change. */
  focus: Coordinates[];
  /** In order of priority: a label that would overlap an earlier one is hidden until the user zooms in. */
  markers: MapMarker[];
  lines?: MapLine[];
  plane?: MapPlane;
  /** The height of whatever covers the top of the map. */
  topInset?: number;
  /** The height of whatever covers the bottom of the map. */
  bottomInset?: number;
  /** False leaves all touches to the parent, such as a scroll view. */
  isInteractive?: boolean;
  onMarkerPress?: (markerId: string) => void;
}

interface WorldMapProps extends MapContentProps {
  /** The accessibility label. */
  label: string;
  style: StyleProp<ViewStyle>;
}

export function WorldMap({ label, style, ...contentProps }: WorldMapProps) {
  const styles = useStyles();
  const { viewport, handleLayout } = useViewport();
  return (
    <View role="group" aria-label={label} onLayout={handleLayout} style={[styles.map, style]}>
      {viewport && <MapContent viewport={viewport} {...contentProps} />}
    </View>
  );
}

function MapContent({
  viewport,
  focus,
  markers,
  lines = [],
  plane,
  topInset = 0,
  bottomInset = 0,
  isInteractive = true,
  onMarkerPress,
}: MapContentProps & { viewport: Viewport }) {
  const styles = useStyles();
  const fittedCamera = useMemo(
    () => fitCamera(focus, viewport, bottomInset, topInset),
    [focus, viewport, bottomInset, topInset],
  );
  const { camera, layoutCamera, gesture, zoomBy } = useMapCamera(fittedCamera, viewport, isInteractive);
  const labelCamera = useLabelCamera(fittedCamera, layoutCamera);
  const layerProps = { camera, viewport };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View aria-hidden style={styles.drawing}>
            <TileLayer layoutCamera={layoutCamera} {...layerProps} />
            <ShapeLayer lines={lines} markers={markers} {...layerProps} />
          </View>
          <LabelLayer
            markers={markers}
            layoutCamera={labelCamera}
            onMarkerPress={onMarkerPress}
            {...layerProps}
          />
          {plane && <PlaneMarker plane={plane} {...layerProps} />}
        </View>
      </GestureDetector>
      {isInteractive && <ZoomButtons bottomInset={bottomInset} onZoom={zoomBy} />}
    </>
  );
}

const useStyles = createStyles(colors => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapWater },
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
}));
