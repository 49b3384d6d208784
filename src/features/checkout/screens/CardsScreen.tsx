import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/api/connectivity';
import type { SavedCard } from '@/api/schema';
import { showErrorToast, showToast } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import type { RootScreenProps } from '@/navigation/routes';

import { useCards, useDeleteCard } from '../cards/api';
import { formatCardName } from '../cards/describeCard';
import { CardsScreenView } from './CardsScreen.view';

export function CardsScreen({ navigation }: RootScreenProps<'Cards'>) {
  const { t } = useTranslation('checkout');
  const query = useCards();
  const deletion = useDeleteCard();
  const [cardToDelete, setCardToDelete] = useState<SavedCard | null>(null);

  function deleteCard(cardId: string) {
    deletion.mutate(cardId, {
      onSuccess: () => showToast(t('cards.remove.done')),
      onError: showErrorToast,
      onSettled: () => setCardToDelete(null),
    });
  }

  return (
    <>
      <CardsScreenView
        cards={query.data}
        error={query.error}
        isOffline={useIsOffline()}
        cachedAt={query.dataUpdatedAt}
        onRefresh={() => query.refetch()}
        onAdd={() => navigation.navigate('CardForm')}
        onDelete={setCardToDelete}
        onBack={navigation.goBack}
      />
      {cardToDelete && (
        <ConfirmDialog
          isOpen
          title={t('cards.remove.title', { card: formatCardName(cardToDelete) })}
          message={t('cards.remove.message')}
          cancelLabel={t('cards.remove.cancel')}
          confirm={{
            label: t('cards.remove.confirm'),
            variant: 'danger',
            isLoading: deletion.isPending,
            onPress: () => deleteCard(cardToDelete.id),
          }}
          onClose={() => setCardToDelete(null)}
        />
      )}
    </>
  );
}
