import { useTranslation } from 'react-i18next';

import type { OfferSnapshot } from '@/api/schema';
import { Card, Column, Divider, Text } from '@/components/ui';
import { describeOffer, LegLines, OfferSummary } from '@/features/offers';
import { joinDetails } from '@/i18n/text';

import { formatRefundTerms } from '../terms';

export function OfferCard({ snapshot }: { snapshot: OfferSnapshot }) {
  const { t } = useTranslation('checkout');
  return (
    <Card>
      {snapshot.query.kind === 'flight' ? (
        <FlightSummary snapshot={snapshot} />
      ) : (
        <OfferSummary snapshot={snapshot} />
      )}
      <Divider />
      <Text variant="caption" color="secondary">
        {joinDetails(t('soldBy', { provider: snapshot.providerName }), formatRefundTerms(snapshot.offer))}
      </Text>
    </Card>
  );
}

function FlightSummary({ snapshot }: { snapshot: OfferSnapshot }) {
  const { title, subtitle } = describeOffer(snapshot);
  return (
    <>
      <Column accessible gap="xxs">
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </Column>
      <LegLines snapshot={snapshot} />
    </>
  );
}
