import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MapPoint, TerminalMap } from '@/api/schema';
import { useMapCamera, ZoomButtons, type Point, type Viewport } from '@/components/map';
import { createStyles, size, spacing } from '@/theme';

import { FloorImage } from './FloorImage';
import { DataCredit, FloorSwitch, RecenterButton } from './MapControls';
import { MarkerLayer } from './MarkerLayer';
import type { Marker, MarkerTarget } from './markers';
import { createTerminalClamp, fitTerminalCamera, getWorldMeters } from './terminalCamera';

export interface MapFocus {
  /** The camera moves only when this changes, so that a moving position does not undo the user's panning. */
  key: string;
  points: Point[];
}

interface TerminalMapViewProps {
  map: TerminalMap;
  isSample: boolean;
  level: number;
  focus: MapFocus;
  routePoints: MapPoint[] | undefined;
  markers: Marker[];
  viewport: Viewport;
  /** The height of the sheet that covers the bottom of the map. */
  bottomInset: number;
  onMarkerPress: (target: MarkerTarget) => void;
  onLevelSelect: (level: number) => void;
  onRecenter: () => void;
}

export function TerminalMapView({
  map,
  isSample,
  level,
  focus,
  routePoints,
  markers,
  viewport,
  bottomInset,
  onMarkerPress,
  onLevelSelect,
  onRecenter,
}: TerminalMapViewProps) {
  const { t } = useTranslation('airportGuide');
  const styles = useStyles();
  const [framedFocus, setFramedFocus] = useState(focus);
  if (focus.key !== framedFocus.key) {
    setFramedFocus(focus);
  }
  const clamp = useMemo(() => createTerminalClamp(map.bounds), [map.bounds]);
  const fittedCamera = fitTerminalCamera(framedFocus.points, map.bounds, viewport, bottomInset);
  const { camera, layoutCamera, gesture, zoomBy } = useMapCamera(fittedCamera, viewport, true, clamp);
  const layerProps = { camera, layoutCamera, viewport };

  return (
    <View role="group" aria-label={t('map.label')} style={styles.map}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <FloorImage map={map} level={level} routePoints={routePoints} {...layerProps} />
          <MarkerLayer
            markers={markers}
            worldMeters={getWorldMeters(map.bounds)}
            onPress={onMarkerPress}
            {...layerProps}
          />
        </View>
      </GestureDetector>
      {map.floors.length > 1 && (
        <FloorSwitch
          floors={map.floors}
          level={level}
          maxHeight={viewport.height - bottomInset - size.row}
          onSelect={onLevelSelect}
        />
      )}
      <View style={[styles.credit, { bottom: bottomInset + spacing.md }]}>
        <DataCredit isSample={isSample} />
      </View>
      <RecenterButton bottomInset={bottomInset} onPress={onRecenter} />
      <ZoomButtons bottomInset={bottomInset} onZoom={zoomBy} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.terminalGround },
  credit: { position: 'absolute', left: spacing.sm, maxWidth: '54%' },
}));
