import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedCard } from '@/api/schema';
import {
  ErrorCard,
  OfflineBanner,
  RowCardsSkeleton,
  Screen,
  ScreenBody,
  ScreenFooter,
  StackHeader,
  StateCard,
} from '@/components/common';
import { Button, Divider, IconButton, IconTile, ListRow } from '@/components/ui';

import { describeCard, formatCardName } from '../cards/describeCard';
import { RowCard } from '../components/RowCard';

interface CardsScreenViewProps {
  cards?: SavedCard[];
  error: Error | null;
  isOffline: boolean;
  cachedAt: number;
  onRefresh: () => void;
  onAdd: () => void;
  onDelete: (card: SavedCard) => void;
  onBack: () => void;
}

export function CardsScreenView(props: CardsScreenViewProps) {
  const { t } = useTranslation('checkout');
  return (
    <Screen>
      <StackHeader title={t('cards.title')} onBack={props.onBack} />
      {props.isOffline && props.cards && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody onRefresh={props.onRefresh}>
        <CardList {...props} />
      </ScreenBody>
      {Boolean(props.cards?.length) && (
        <ScreenFooter>
          <Button label={t('cards.add')} icon={Plus} onPress={props.onAdd} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function CardList({ cards, error, onRefresh, onAdd, onDelete }: CardsScreenViewProps) {
  const { t } = useTranslation('checkout');
  if (!cards) {
    return error ? <ErrorCard error={error} onRetry={onRefresh} /> : <RowCardsSkeleton rowCounts={[2]} />;
  }
  if (cards.length === 0) {
    return (
      <StateCard
        icon={CreditCard}
        title={t('cards.empty.title')}
        message={t('cards.empty.message')}
        action={{ label: t('cards.add'), onPress: onAdd }}
      />
    );
  }
  return (
    <RowCard>
      {cards.map((card, index) => (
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
  );
}
