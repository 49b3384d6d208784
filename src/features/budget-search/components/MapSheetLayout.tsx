import BottomSheet from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBackground, SheetHandle } from '@/components/modals';
import { radius, spacing } from '@/theme';

const MAP_HEIGHT_PERCENT = 42;
const SNAP_POINTS = [`${100 - MAP_HEIGHT_PERCENT}%`, '100%'];

interface MapSheetLayoutProps {
  map: ReactNode;
  /** `bottomInset` is the height of the sheet's content that is off screen or under the home indicator. */
  renderSheet: (bottomInset: number) => ReactNode;
}

function DragArea() {
  return (
    <View style={styles.dragArea}>
      <SheetHandle />
    </View>
  );
}

/** A map above a sheet that can be pulled over it. The sheet's content scrolls in both positions. */
export function MapSheetLayout({ map, renderSheet }: MapSheetLayoutProps) {
  const insets = useSafeAreaInsets();
  const [mapHeight, setMapHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState(0);
  return (
    <View style={styles.layout}>
      <View style={styles.mapArea} onLayout={event => setMapHeight(event.nativeEvent.layout.height)}>
        <View style={styles.map}>{map}</View>
      </View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        backgroundComponent={SheetBackground}
        handleComponent={DragArea}
        onChange={setSnapIndex}
      >
        {renderSheet(insets.bottom + (snapIndex === 0 ? mapHeight : 0))}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  mapArea: { height: `${MAP_HEIGHT_PERCENT}%` },
  // Continues behind the rounded corners of the sheet.
  map: { flex: 1, marginBottom: -radius.card },
  dragArea: { height: spacing.xl },
});
