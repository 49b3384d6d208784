import { t } from 'i18next';

import type { SavedCard } from '@/api/schema';

export function formatCardName({ brand, last4 }: Pick<SavedCard, 'brand' | 'last4'>): string {
  return t('checkout:cards.name', { brand: t(`checkout:cards.brands.${brand}`), last4 });
}

export function describeCard(card: SavedCard): { title: string; subtitle: string } {
  const date = `${String(card.expMonth).padStart(2, '0')}/${String(card.expYear).slice(2)}`;
  return {
    title: formatCardName(card),
    subtitle: t(card.isExpired ? 'checkout:cards.expired' : 'checkout:cards.expires', { date }),
  };
}
