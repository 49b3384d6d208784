import { useTranslation } from 'react-i18next';

import type { Offer } from '@/api/schema';
import { Badge } from '@/components/ui';

export function DealBadge({ offer }: { offer: Offer }) {
  const { t } = useTranslation('offers');
  return offer.dealType === 'none' ? null : <Badge tone="deal" label={t(`deals.${offer.dealType}`)} />;
}
