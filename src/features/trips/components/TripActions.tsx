import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripSummary } from '@/api/schema';
import { showToast } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { Divider, Icon, LinkRow, ListRow } from '@/components/ui';

import { useMergeTrips, useTripList, useTripsMutation } from '../api';
import { RenameTripPopup } from './RenameTripPopup';
import { TripPickerPopup } from './TripPickerPopup';

type Dialog = 'rename' | 'pickTrip' | 'merge' | 'delete';

export function TripActions({ trip }: { trip: TripSummary }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const [otherTrip, setOtherTrip] = useState<TripSummary>();
  const hasOtherTrips = useTripList().data?.trips.some(({ id }) => id !== trip.id);
  const deletion = useTripsMutation(api => api.delete('/trips/{tripId}', { path: { tripId: trip.id } }));
  const closeDialog = () => setDialog(null);

  function selectOtherTrip(selectedTrip: TripSummary) {
    setOtherTrip(selectedTrip);
    setDialog('merge');
  }

  function finishDeletion() {
    closeDialog();
    showToast(t('detail.deleted'));
    navigation.goBack();
  }

  return (
    <View>
      <Divider />
      <LinkRow
        leading={<Icon icon={Plus} />}
        title={t('addBooking')}
        onPress={() => navigation.navigate('BookingForm', { suggestedDate: trip.startDate })}
      />
      <LinkRow
        leading={<Icon icon={Pencil} />}
        title={t('detail.rename')}
        onPress={() => setDialog('rename')}
      />
      {hasOtherTrips && (
        <LinkRow
          leading={<Icon icon={Merge} />}
          title={t('detail.merge')}
          onPress={() => setDialog('pickTrip')}
        />
      )}
      <ListRow
        leading={<Icon icon={Trash} color="danger" />}
        title={t('detail.delete')}
        titleColor="danger"
        onPress={() => setDialog('delete')}
      />

      <RenameTripPopup isOpen={dialog === 'rename'} trip={trip} onClose={closeDialog} />
      <TripPickerPopup
        isOpen={dialog === 'pickTrip'}
        title={t('detail.mergeTitle')}
        currentTrip={trip}
        onSelect={selectOtherTrip}
        onClose={closeDialog}
      />
      {otherTrip && (
        <MergeDialog isOpen={dialog === 'merge'} trip={trip} otherTrip={otherTrip} onClose={closeDialog} />
      )}
      <ConfirmDialog
        isOpen={dialog === 'delete'}
        title={t('detail.deleteConfirm.title', { title: trip.title })}
        message={t('detail.deleteConfirm.message')}
        cancelLabel={t('cancel')}
        confirm={{
          label: t('detail.deleteConfirm.action'),
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(undefined, { onSuccess: finishDeletion }),
        }}
        onClose={closeDialog}
      />
    </View>
  );
}

interface MergeDialogProps {
  isOpen: boolean;
  trip: TripSummary;
  otherTrip: TripSummary;
  onClose: () => void;
}

function MergeDialog({ isOpen, trip, otherTrip, onClose }: MergeDialogProps) {
  const { t } = useTranslation('trips');
  const merge = useMergeTrips();
  const sentences = [
    t('detail.mergeConfirm.message', { title: trip.title, other: otherTrip.title }),
    trip.shareToken && t('detail.mergeConfirm.linkShowsBoth'),
    otherTrip.shareToken && t('detail.mergeConfirm.linkEnds', { other: otherTrip.title }),
  ];

  function finishMerge() {
    onClose();
    showToast(t('detail.merged'));
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('detail.mergeConfirm.title')}
      message={sentences.filter(Boolean).join(' ')}
      cancelLabel={t('cancel')}
      confirm={{
        label: t('detail.mergeConfirm.action'),
        isLoading: merge.isPending,
        onPress: () =>
          merge.mutate({ tripId: trip.id, otherTripId: otherTrip.id }, { onSuccess: finishMerge }),
      }}
      onClose={onClose}
    />
  );
}
