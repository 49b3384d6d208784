import { useTranslation } from 'react-i18next';

import type { OfferSnapshot } from '@/api/schema';
import { Card, Divider, Text } from '@/components/ui';
import { OfferSummary } from '@/features/offers';
import { joinDetails } from '@/i18n/text';

import { formatRefundTerms } from '../terms';

export function OfferCard({ snapshot }: { snapshot: OfferSnapshot }) {
  const { t } = useTranslation('checkout');
  return (
    <Card>
      <OfferSummary snapshot={snapshot} />
      <Divider />
      <Text variant="caption" color="secondary">
        {joinDetails(t('soldBy', { provider: snapshot.providerName }), formatRefundTerms(snapshot.offer))}
      </Text>
    </Card>
  );
}
