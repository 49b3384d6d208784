import { t } from 'i18next';

import type { Quote } from '@/api/schema';
import { formatExactPrice } from '@/i18n/money';

export interface PriceChange {
  previousTotal: string;
  quote: Quote;
}

export function findChangeSinceListing(quote: Quote): PriceChange | null {
  const previousTotal = quote.snapshot.offer.chargePrice;
  return Number(previousTotal) === Number(quote.price.total) ? null : { previousTotal, quote };
}

/** Returns what the user must confirm before `quote` is used, when `displayedQuote` was on the screen. */
export function findPriceChange(displayedQuote: Quote, quote: Quote): PriceChange | null {
  const { total, cardAmount } = displayedQuote.price;
  if (total !== quote.price.total || cardAmount !== quote.price.cardAmount) {
    return { previousTotal: total, quote };
  }
  return findChangeSinceListing(quote);
}

export function computeIncrease({ previousTotal, quote }: PriceChange): number {
  return Number(quote.price.total) - Number(previousTotal);
}

export function describePriceChange(change: PriceChange): string {
  const { price, snapshot } = change.quote;
  const increase = computeIncrease(change);
  if (increase === 0) {
    return t('checkout:priceChange.shifted', { price: formatExactPrice(price.cardAmount, price.currency) });
  }
  return t(increase > 0 ? 'checkout:priceChange.raised' : 'checkout:priceChange.lowered', {
    provider: snapshot.providerName,
    difference: formatExactPrice(Math.abs(increase), price.currency),
  });
}
