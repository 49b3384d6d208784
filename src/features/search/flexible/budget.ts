import { t } from 'i18next';

import { formatPrice } from '@/i18n/money';

const CURRENCY_MARK = /^[A-Z]{0,2}[$€£¥₩₹]|[$€£¥₩₹]$|^[A-Z]{3}|[A-Z]{3}$/gi;
const WHOLE_AMOUNT = /^(\d{1,9}|\d{1,3}(?:[,.'’]\d{2,3})?[,.'’]\d{3})(?:[,.]00?)?$/;

/** Parses a whole amount such as `1500`, `$1,500` or `1.500,00 €`. Returns null for anything else, and for 0. */
export function parseBudget(text: string): number | null {
  const match = WHOLE_AMOUNT.exec(text.normalize('NFKC').replace(/\s/g, '').replace(CURRENCY_MARK, ''));
  return Number(match?.[1].replace(/\D/g, '')) || null;
}

export function formatBudget(maxBudget: number | null, currency: string): string {
  return maxBudget === null
    ? t('fares:budget.anyPrice')
    : t('fares:budget.upTo', { price: formatPrice(maxBudget, currency) });
}
