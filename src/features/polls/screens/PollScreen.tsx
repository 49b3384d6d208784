import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/ApiContext';
import type { Location, MeetUpItem, OfferSnapshot } from '@/api/schema';
import { useAccount } from '@/api/session';
import { showErrorToast, showToast } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { useUpdateAccount } from '@/features/auth';
import { buildSearchCriteria } from '@/features/checkout';
import { NamePopup } from '@/features/profile';
import { buildFareCriteria } from '@/features/search';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { usePoll, usePollUpdate } from '../hooks/pollQueries';
import { useBookOption } from '../hooks/useBookOption';
import { useSharePoll } from '../hooks/useSharePoll';
import { useVote } from '../hooks/useVote';
import { PollScreenView } from './PollScreen.view';

export function PollScreen({ route, navigation }: RootScreenProps<'Poll'>) {
  const { token } = route.params;
  const { t } = useTranslation('polls');
  const api = useApi();
  const [poll, loadState] = useLoadState(usePoll(token));
  const [openModal, setOpenModal] = useState<'name' | 'close' | 'delete' | null>(null);
  const closeModal = () => setOpenModal(null);
  const isNameMissing = useAccount()?.displayName === '';
  const accountUpdate = useUpdateAccount();
  const sharePoll = useSharePoll();
  const voting = useVote(token, poll, () => isNameMissing && setOpenModal('name'));
  const booking = useBookOption(token);
  const closing = usePollUpdate<void>((_, query) =>
    api.post('/polls/{token}/close', { path: { token }, query }),
  );
  const deletion = useMutation({ mutationFn: () => api.delete('/polls/{token}', { path: { token } }) });

  function openOffer(snapshot: OfferSnapshot) {
    navigation.navigate('OfferDetail', {
      criteria: buildSearchCriteria(snapshot),
      itemId: snapshot.offer.itemId,
    });
  }

  function openFlights({ fare, cabin }: MeetUpItem, origin: Location) {
    const party = { adults: 1, children: 0, infants: 0, cabin };
    const criteria = buildFareCriteria({ origin, party, checkedBags: 0 }, fare.destination, fare);
    navigation.navigate('Results', { criteria });
  }

  function leaveDeletedPoll() {
    showToast(t('delete.done'));
    navigation.goBack();
  }

  return (
    <>
      <PollScreenView
        {...loadState}
        poll={poll}
        isNameMissing={isNameMissing}
        pendingOptionId={voting.pendingOptionId ?? booking.pendingOptionId}
        onVote={voting.toggleVote}
        onBook={booking.bookOption}
        onOpenOffer={openOffer}
        onOpenFlights={openFlights}
        onShare={sharePoll}
        onClosePoll={() => setOpenModal('close')}
        onDelete={() => setOpenModal('delete')}
        onAddName={() => setOpenModal('name')}
        onSignIn={() => navigation.navigate('SignIn')}
        onBack={navigation.goBack}
      />
      <NamePopup
        isOpen={openModal === 'name'}
        initialName=""
        onSave={displayName => accountUpdate.mutateAsync({ displayName })}
        onClose={closeModal}
      />
      <ConfirmDialog
        isOpen={openModal === 'close'}
        title={t('close.title')}
        message={t('close.message')}
        cancelLabel={t('cancel')}
        confirm={{
          label: t('close.action'),
          isLoading: closing.isPending,
          onPress: () => closing.mutate(undefined, { onSuccess: closeModal, onError: showErrorToast }),
        }}
        onClose={closeModal}
      />
      <ConfirmDialog
        isOpen={openModal === 'delete'}
        title={t('delete.title')}
        message={t('delete.message')}
        cancelLabel={t('cancel')}
        confirm={{
          label: t('delete.action'),
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(undefined, { onSuccess: leaveDeletedPoll, onError: showErrorToast }),
        }}
        onClose={closeModal}
      />
    </>
  );
}
