import { t } from 'i18next';

import { formatPrice } from '@/i18n/money';

/** Rounds up, like every listed price, keeping one decimal digit below 10. */
function scaleAmount(amount: number, unit: number): number {
  return amount < 10 * unit ? Math.ceil((amount * 10) / unit) / 10 : Math.ceil(amount / unit);
}

function abbreviateAmount(amount: number): string {
  if (amount < 1000) {
    return String(Math.ceil(amount));
  }
  return amount <= 999_000
    ? t('fares:calendar.thousands', { amount: scaleAmount(amount, 1000) })
    : t('fares:calendar.millions', { amount: scaleAmount(amount, 1_000_000) });
}

/** Formats all `prices` in the most complete style that fits `maxLength` characters: $1,250, 1250 or 1.3k. */
export function formatCellPrices(
  prices: number[],
  currency: string,
  maxLength: number,
): { labels: string[]; hasCurrency: boolean } {
  const isFitting = (labels: string[]) => labels.every(label => label.length <= maxLength);
  const fullLabels = prices.map(price => formatPrice(price, currency));
  if (isFitting(fullLabels)) {
    return { labels: fullLabels, hasCurrency: true };
  }
  const digitLabels = prices.map(price => String(Math.ceil(price)));
  return { labels: isFitting(digitLabels) ? digitLabels : prices.map(abbreviateAmount), hasCurrency: false };
}
