import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/api/schema';
import { Popup, type PopupProps } from '@/components/modals';
import { Divider } from '@/components/ui';
import { spacing } from '@/theme';

import type { SearchKind } from '../criteria';
import { useLocationSearch } from '../hooks/useLocationSearch';
import { addRecentLocation, useSearchHistoryStore } from '../searchHistoryStore';
import { LocationPickerView } from './LocationPicker.view';

interface LocationPickerProps {
  /** Flights, the default, need an airport or its city. Hotels and cars also accept any town. */
  kind?: SearchKind;
  /** Omits the cities that stand for several airports. */
  isAirportRequired?: boolean;
  onSelect: (location: Location) => void;
  /** Adds "Anywhere" to the choices. */
  onSelectAnywhere?: () => void;
}

export function LocationPopup({
  kind,
  isAirportRequired,
  onSelect,
  onSelectAnywhere,
  footer,
  ...popupProps
}: PopupProps & LocationPickerProps & { footer?: ReactNode }) {
  return (
    <Popup style={styles.popup} {...popupProps}>
      <LocationPicker
        kind={kind}
        isAirportRequired={isAirportRequired}
        onSelect={onSelect}
        onSelectAnywhere={onSelectAnywhere}
      />
      {Boolean(footer) && (
        <>
          <Divider />
          <View style={styles.footer}>{footer}</View>
        </>
      )}
    </Popup>
  );
}

function LocationPicker({
  kind = 'flight',
  isAirportRequired,
  onSelect,
  onSelectAnywhere,
}: LocationPickerProps) {
  const [text, setText] = useState('');
  const matches = useLocationSearch(text, kind);
  const recentLocations = useSearchHistoryStore(state => state.recentLocations);
  const excludedLocationKind = kind === 'flight' ? 'town' : 'city';
  const isAccepted = (location: Location) =>
    isAirportRequired ? location.kind === 'airport' : location.kind !== excludedLocationKind;

  const selectLocation = useCallback(
    (location: Location) => {
      addRecentLocation(location);
      onSelect(location);
    },
    [onSelect],
  );

  return (
    <LocationPickerView
      acceptsTowns={kind !== 'flight'}
      text={text}
      matches={isAirportRequired ? matches.data?.filter(isAccepted) : matches.data}
      error={matches.error}
      recentLocations={recentLocations.filter(isAccepted)}
      onTextChange={setText}
      onRetry={matches.refetch}
      onSelect={selectLocation}
      onSelectAnywhere={onSelectAnywhere}
    />
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the field from moving as the matches change.
  popup: { height: 540 },
  footer: { paddingHorizontal: spacing.lg },
});
