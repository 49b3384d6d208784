import { useTranslation } from 'react-i18next';

import type { Offer } from '@/api/schema';
import { Badge } from '@/components/ui';
import { joinDetails } from '@/i18n/text';

/** With `publicOffer`, the badge also says how much cheaper the deal is. */
export function DealBadge({ offer, publicOffer }: { offer: Offer; publicOffer?: Offer }) {
  const { t } = useTranslation('offers');
  if (offer.dealType === 'none') {
    return null;
  }
  const percent = publicOffer ? Math.floor(100 - (100 * Number(offer.price)) / Number(publicOffer.price)) : 0;
  return (
    <Badge
      tone="deal"
      label={joinDetails(t(`deals.${offer.dealType}`), percent > 0 && t('percentOff', { percent }))}
    />
  );
}
