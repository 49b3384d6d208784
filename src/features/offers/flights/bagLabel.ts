import { t } from 'i18next';

import type { Offer } from '@/api/schema';
import { formatPrice } from '@/i18n/money';

import { getFare } from './flightRows';

/** Says how checked bags affect the price, or returns undefined when none is included or requested. */
export function formatBagLabel(offer: Offer): string | undefined {
  const { bagFee, includedCheckedBags } = getFare(offer);
  if (bagFee === null) {
    return t('flights:bags.unknown');
  }
  if (Number(bagFee) > 0) {
    return t('flights:bags.feeIncluded', { price: formatPrice(bagFee, offer.currency) });
  }
  return includedCheckedBags > 0 ? t('flights:bags.included') : undefined;
}
