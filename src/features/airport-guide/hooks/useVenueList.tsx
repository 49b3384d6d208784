import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AirportVenue } from '@/api/schema';
import { spacing } from '@/theme';

import { VenueEmptyState } from '../components/VenueEmptyState';
import { VenueListItem } from '../components/VenueListItem';
import { getMinuteOfWeek } from '../venues/openingHours';
import { filterVenueRows, NO_VENUE_FILTERS, type VenueRow } from '../venues/venueRows';

/** The filters, list props and detail sheet props that the guide has both with and without a map. */
export function useVenueList(rows: VenueRow[], timeZone: string, now: number) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [filters, setFilters] = useState(NO_VENUE_FILTERS);
  // The venue stays selected while its sheet slides out.
  const [selection, setSelection] = useState({ venueId: '', isOpen: false });
  const minuteOfWeek = useMemo(() => getMinuteOfWeek(now, timeZone), [now, timeZone]);
  const filteredRows = useMemo(() => filterVenueRows(rows, filters), [rows, filters]);
  const selectedRow = rows.find(row => row.venue.id === selection.venueId);

  function openVenue(venue: AirportVenue) {
    setSelection({ venueId: venue.id, isOpen: true });
  }

  return {
    openVenue,
    filterProps: { filters, onChange: setFilters },
    listProps: {
      data: filteredRows,
      keyExtractor: (row: VenueRow) => row.venue.id,
      renderItem: ({ item }: { item: VenueRow }) => (
        <VenueListItem row={item} minuteOfWeek={minuteOfWeek} onPress={openVenue} />
      ),
      ListEmptyComponent: (
        <VenueEmptyState hasVenues={rows.length > 0} onClearFilters={() => setFilters(NO_VENUE_FILTERS)} />
      ),
      contentContainerStyle: { paddingBottom },
    },
    sheetProps: selectedRow && {
      row: selectedRow,
      minuteOfWeek,
      isOpen: selection.isOpen,
      onClose: () => setSelection({ ...selection, isOpen: false }),
    },
  };
}
