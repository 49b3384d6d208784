import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui';

import { useCards } from './api';
import { formatCardName } from './describeCard';

export function CardsRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('checkout');
  const cards = useCards().data;
  const value = cards && (cards.length > 0 ? formatCardName(cards[0]) : t('cards.none'));
  return <LinkRow title={t('cards.title')} value={value} onPress={onPress} />;
}
