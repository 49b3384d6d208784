import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Location } from '@/api/schema';
import { Popup, type PopupProps } from '@/components/modals';

import { useLocationSearch } from '../hooks/useLocationSearch';
import { addRecentLocation, useSearchHistoryStore } from '../searchHistoryStore';
import { LocationPickerView } from './LocationPicker.view';

interface LocationPickerProps {
  onSelect: (location: Location) => void;
}

export function LocationPopup({ onSelect, ...popupProps }: PopupProps & LocationPickerProps) {
  return (
    <Popup style={styles.popup} {...popupProps}>
      <LocationPicker onSelect={onSelect} />
    </Popup>
  );
}

function LocationPicker({ onSelect }: LocationPickerProps) {
  const [text, setText] = useState('');
  const matches = useLocationSearch(text);
  const recentLocations = useSearchHistoryStore(state => state.recentLocations);

  function selectLocation(location: Location) {
    addRecentLocation(location);
    onSelect(location);
  }

  return (
    <LocationPickerView
      text={text}
      matches={matches.data}
      error={matches.error}
      recentLocations={recentLocations}
      onTextChange={setText}
      onRetry={matches.refetch}
      onSelect={selectLocation}
    />
  );
}

// A constant height keeps the field from moving as the matches change.
const styles = StyleSheet.create({ popup: { height: 540 } });
