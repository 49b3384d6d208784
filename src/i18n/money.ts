import { cacheFormatters } from './regionalSettings';

const getFormatter = cacheFormatters(
  (locale, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, { style: 'currency', ...options }),
);

/** Formats a price for lists: whole units, rounded up so that it is never below the amount charged. */
export function formatPrice(amount: string | number, currency: string): string {
  const formatter = getFormatter({ currency, minimumFractionDigits: 0, maximumFractionDigits: 0 });
  return formatter.format(Math.ceil(Number(amount)));
}

/** Formats an amount with all the decimal digits of its currency. */
export function formatExactPrice(amount: string | number, currency: string): string {
  return getFormatter({ currency }).format(Number(amount));
}
