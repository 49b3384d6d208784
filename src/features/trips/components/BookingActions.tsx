import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedBooking, TripBooking, TripDetail } from '@/api/schema';
import { showToast } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { Icon, LinkRow, ListRow, RowCard } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/routes';

import { useTripList, useTripsMutation } from '../api';
import { buildEditPrefill } from '../form/bookingForm';
import { TripPickerPopup } from './TripPickerPopup';

export function BookingActions({ trip, booking }: { trip: TripDetail; booking: TripBooking }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation<RootScreenProps<'FlightSegment'>['navigation']>();
  const [dialog, setDialog] = useState<'move' | 'delete' | null>(null);
  const path = { bookingId: booking.id };
  const move = useTripsMutation((api, tripId: string | null) =>
    api.post('/bookings/{bookingId}/move', { path, body: { tripId } }),
  );
  const deletion = useTripsMutation(api => api.delete('/bookings/{bookingId}', { path }));
  const segments = trip.segments.filter(segment => segment.bookingId === booking.id);
  const hasOtherBookings = trip.bookings.length > 1;
  const hasOtherTrips = useTripList().data?.trips.some(({ id }) => id !== trip.id);
  const closeDialog = () => setDialog(null);

  function openEditor() {
    navigation.navigate('BookingForm', {
      bookingId: booking.id,
      prefill: buildEditPrefill(booking, segments),
    });
  }

  function finishMove({ tripId }: SavedBooking) {
    showToast(t('segment.moved'));
    navigation.popTo('TripDetail', { tripId });
  }

  function moveBooking(tripId: string | null) {
    closeDialog();
    move.mutate(tripId, { onSuccess: finishMove });
  }

  function finishDeletion() {
    closeDialog();
    showToast(t('segment.deleted'));
    if (hasOtherBookings) {
      navigation.goBack();
    } else {
      navigation.popToTop();
    }
  }

  return (
    <RowCard>
      {booking.source === 'inApp' && (
        <LinkRow
          leading={<Icon icon={Receipt} />}
          title={t('segment.receipt')}
          onPress={() => navigation.navigate('Booking', path)}
        />
      )}
      <LinkRow leading={<Icon icon={Pencil} />} title={t('segment.edit')} onPress={openEditor} />
      {(hasOtherBookings || hasOtherTrips) && (
        <LinkRow
          leading={<Icon icon={ArrowRightLeft} />}
          title={t('segment.move')}
          onPress={() => setDialog('move')}
        />
      )}
      <ListRow
        leading={<Icon icon={Trash} color="danger" />}
        title={t('segment.delete')}
        titleColor="danger"
        onPress={() => setDialog('delete')}
      />

      <TripPickerPopup
        isOpen={dialog === 'move'}
        title={t('segment.moveTitle')}
        currentTrip={trip}
        onSelect={({ id }) => moveBooking(id)}
        onSelectNew={hasOtherBookings ? () => moveBooking(null) : undefined}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isOpen={dialog === 'delete'}
        title={t('segment.deleteConfirm.title', { count: segments.length })}
        message={t('segment.deleteConfirm.message')}
        cancelLabel={t('cancel')}
        confirm={{
          label: t('segment.deleteConfirm.action'),
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(undefined, { onSuccess: finishDeletion }),
        }}
        onClose={closeDialog}
      />
    </RowCard>
  );
}
