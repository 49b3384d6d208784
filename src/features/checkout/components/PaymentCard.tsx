import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Popup, PopupBody } from '@/components/modals';
import { Divider, IconTile, ListRow, RowCard } from '@/components/ui';

import { describeCard } from '../cards/describeCard';
import type { CardSelection } from '../hooks/useCheckoutSelection';

interface PaymentCardProps {
  selection: CardSelection;
  isInitiallyChoosing?: boolean;
}

export function PaymentCard({ selection, isInitiallyChoosing = false }: PaymentCardProps) {
  const { t } = useTranslation('checkout');
  const [isChoosing, setIsChoosing] = useState(isInitiallyChoosing);

  function chooseCard(cardId: string) {
    setIsChoosing(false);
    selection.onChoose(cardId);
  }

  function addCard() {
    setIsChoosing(false);
    selection.onAdd();
  }

  return (
    <RowCard title={t('payment.title')}>
      {selection.card ? (
        <ListRow
          {...describeCard(selection.card)}
          leading={<IconTile icon={CreditCard} />}
          value={t('change')}
          isValueEmphasized
          onPress={() => setIsChoosing(true)}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={Plus} />}
          title={t('cards.add')}
          titleColor="accent"
          subtitle={t('cards.addHint')}
          onPress={addCard}
        />
      )}
      <Popup isOpen={isChoosing} title={t('payment.choose')} onClose={() => setIsChoosing(false)}>
        <PopupBody>
          {selection.cards.map(card => (
            <ListRow
              key={card.id}
              {...describeCard(card)}
              leading={<IconTile icon={CreditCard} />}
              selection={{ kind: 'radio', isSelected: card.id === selection.card?.id }}
              onPress={() => chooseCard(card.id)}
            />
          ))}
          <Divider />
          <ListRow
            leading={<IconTile icon={Plus} tone="neutral" />}
            title={t('cards.add')}
            onPress={addCard}
          />
        </PopupBody>
      </Popup>
    </RowCard>
  );
}
