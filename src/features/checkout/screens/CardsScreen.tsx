import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedCard } from '@/api/schema';
import { showErrorToast, showToast } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useCards, useDeleteCard } from '../cards/api';
import { formatCardName } from '../cards/describeCard';
import { CardsScreenView } from './CardsScreen.view';

export function CardsScreen({ navigation }: RootScreenProps<'Cards'>) {
  const { t } = useTranslation('checkout');
  const [cards, loadState] = useLoadState(useCards());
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
        {...loadState}
        cards={cards}
        onAdd={() => navigation.navigate('CardForm')}
        onDelete={setCardToDelete}
        onSignIn={() => navigation.navigate('SignIn')}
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
