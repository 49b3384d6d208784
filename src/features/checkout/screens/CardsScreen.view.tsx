import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedCard } from '@/api/schema';
import { SavedItemsView, type SavedItemsScreenProps } from '@/components/common';
import { Divider, IconButton, IconTile, ListRow, RowCard } from '@/components/ui';

import { describeCard, formatCardName } from '../cards/describeCard';

interface CardsScreenViewProps extends SavedItemsScreenProps {
  cards?: SavedCard[];
  onDelete: (card: SavedCard) => void;
}

export function CardsScreenView({ cards, onDelete, ...screenProps }: CardsScreenViewProps) {
  const { t } = useTranslation('checkout');
  return (
    <SavedItemsView
      {...screenProps}
      title={t('cards.title')}
      icon={CreditCard}
      addLabel={t('cards.add')}
      emptyState={{ title: t('cards.empty.title'), message: t('cards.empty.message') }}
      itemCount={cards?.length}
    >
      <RowCard>
        {cards?.map((card, index) => (
          <Fragment key={card.id}>
            {index > 0 && <Divider />}
            <ListRow
              {...describeCard(card)}
              leading={<IconTile icon={CreditCard} tone={card.isExpired ? 'danger' : 'accent'} />}
              trailing={
                <IconButton
                  icon={Trash}
                  color="caption"
                  label={t('cards.remove.action', { card: formatCardName(card) })}
                  onPress={() => onDelete(card)}
                />
              }
            />
          </Fragment>
        ))}
      </RowCard>
    </SavedItemsView>
  );
}
