import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { TripSummary } from '@/api/schema';
import { Popup, type PopupProps } from '@/components/modals';
import { IconTile, ListRow } from '@/components/ui';
import { formatDateRange } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { radius, size, spacing } from '@/theme';

import { useTripList } from '../api';
import { TripImage } from './TripImage';

interface TripPickerPopupProps extends PopupProps {
  currentTrip: TripSummary;
  onSelect: (trip: TripSummary) => void;
  onSelectNew?: () => void;
}

/** Lists the user's other trips, nearest in time to `currentTrip` first. */
export function TripPickerPopup({ currentTrip, onSelect, onSelectNew, ...popupProps }: TripPickerPopupProps) {
  const { t } = useTranslation('trips');
  const getDistance = (trip: TripSummary) =>
    Math.abs(Date.parse(trip.startAt) - Date.parse(currentTrip.startAt));
  const trips = (useTripList().data?.trips ?? [])
    .filter(trip => trip.id !== currentTrip.id)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return (
    <Popup {...popupProps}>
      <FlatList
        data={trips}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          onSelectNew && (
            <ListRow leading={<IconTile icon={Plus} />} title={t('segment.newTrip')} onPress={onSelectNew} />
          )
        }
        renderItem={({ item: trip }) => (
          <ListRow
            leading={<TripImage destination={trip.destination} style={styles.image} />}
            title={trip.title}
            subtitle={joinDetails(formatDateRange(trip.startDate, trip.endDate), trip.startDate.slice(0, 4))}
            onPress={() => onSelect(trip)}
          />
        )}
      />
    </Popup>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  image: { width: size.tile, height: size.tile, borderRadius: radius.tile },
});
