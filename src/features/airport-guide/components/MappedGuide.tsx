import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AirportGuide, TerminalMap } from '@/api/schema';
import { useViewport } from '@/components/map';
import { SheetBackground, SheetHandle } from '@/components/modals';
import { Column } from '@/components/ui';
import type { PositionUpdate } from '@/device/geolocation';
import { spacing } from '@/theme';

import type { GuideFlights } from '../guideFlights';
import { useMapFocus } from '../hooks/useMapFocus';
import { useNavigationPlan } from '../hooks/useNavigationPlan';
import { useVenueList } from '../hooks/useVenueList';
import { getFloorName } from '../map/floorNames';
import { listMarkers, type MarkerTarget } from '../map/markers';
import { TerminalMapView } from '../map/TerminalMapView';
import { rankVenues } from '../venues/venueRows';
import { RouteSheets } from './RouteSheets';
import { RouteSummary, type RouteSheetName } from './RouteSummary';
import type { SecurityWaitListProps } from './SecurityWaitList';
import { VenueFilterBar } from './VenueFilterBar';
import { VenueSheet } from './VenueSheet';

const SHEET_HEIGHT_PERCENTAGES = [22, 50, 100];
const SNAP_POINTS = SHEET_HEIGHT_PERCENTAGES.map(percentage => `${percentage}%`);
const HALF_SNAP_INDEX = 1;
// Leaves horizontal drags to the chip rows.
const VERTICAL_DRAG_THRESHOLD: [number, number] = [-spacing.md, spacing.md];

export interface MappedGuideProps extends SecurityWaitListProps {
  guide: AirportGuide;
  map: TerminalMap;
  flights: GuideFlights;
  positionUpdate: PositionUpdate | null;
  onOpenSettings: () => void;
}

/** The terminal map, under a sheet with the route and the venues. */
export function MappedGuide({
  guide,
  map,
  flights,
  positionUpdate,
  onOpenSettings,
  ...waitProps
}: MappedGuideProps) {
  const { waits, now } = waitProps;
  const { viewport, handleLayout } = useViewport();
  const sheetRef = useRef<BottomSheet>(null);
  const [snapIndex, setSnapIndex] = useState(HALF_SNAP_INDEX);
  const [openSheet, setOpenSheet] = useState<RouteSheetName | null>(null);

  const plan = useNavigationPlan({ map, flights, waits, positionUpdate, now });
  const mapFocus = useMapFocus(map, plan);
  const rows = useMemo(
    () => rankVenues(guide.venues, map.graph, plan.gate, plan.route),
    [guide.venues, map.graph, plan.gate, plan.route],
  );
  const { filterProps, listProps, sheetProps, openVenue } = useVenueList(rows, guide.tz, now);
  const listedVenues = listProps.data.map(row => row.venue);

  function handleMarkerPress(target: MarkerTarget) {
    switch (target.type) {
      case 'gate':
        return plan.selectGate(target.gate);
      case 'venue':
        return openVenue(target.venue);
      case 'level':
        return mapFocus.showLevel(target.level);
      case 'checkpoint':
        return setOpenSheet('waits');
    }
  }

  return (
    <Column fill testID="guide-body" onLayout={handleLayout}>
      {viewport && (
        <TerminalMapView
          key={mapFocus.resetCount}
          map={map}
          isSample={guide.isSample}
          level={mapFocus.level}
          focus={mapFocus.focus}
          routePoints={plan.route?.points}
          markers={listMarkers(map, mapFocus.level, plan, listedVenues, mapFocus.selectedVenueId)}
          viewport={viewport}
          bottomInset={
            (viewport.height * SHEET_HEIGHT_PERCENTAGES[snapIndex === 0 ? 0 : HALF_SNAP_INDEX]) / 100
          }
          onMarkerPress={handleMarkerPress}
          onLevelSelect={mapFocus.showLevel}
          onRecenter={mapFocus.resetView}
        />
      )}
      <BottomSheet
        ref={sheetRef}
        index={HALF_SNAP_INDEX}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        animateOnMount={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        activeOffsetY={VERTICAL_DRAG_THRESHOLD}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={setSnapIndex}
      >
        <BottomSheetFlatList
          style={styles.list}
          ListHeaderComponent={
            <>
              <RouteSummary plan={plan} flights={flights} onOpenSheet={setOpenSheet} />
              <VenueFilterBar {...filterProps} />
            </>
          }
          {...listProps}
        />
      </BottomSheet>
      <RouteSheets
        openSheet={openSheet}
        map={map}
        plan={plan}
        onOpenSettings={onOpenSettings}
        onClose={() => setOpenSheet(null)}
        {...waitProps}
      />
      {sheetProps && (
        <VenueSheet
          floorName={getFloorName(map, sheetProps.row.venue.point.level)}
          onShowOnMap={() => {
            sheetProps.onClose();
            sheetRef.current?.snapToIndex(Math.min(snapIndex, HALF_SNAP_INDEX));
            mapFocus.showVenue(sheetProps.row.venue);
          }}
          {...sheetProps}
        />
      )}
    </Column>
  );
}

// Keeps scrolled rows clear of the sheet's handle.
const styles = StyleSheet.create({ list: { marginTop: spacing.sm } });
