import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferSnapshot, PriceBreakdown } from '@/api/schema';
import { Card, Divider, Text } from '@/components/ui';
import { formatPartySize } from '@/features/search';
import { countDaysBetween } from '@/i18n/dates';
import { formatExactPrice } from '@/i18n/money';

import { BreakdownRow } from './BreakdownRow';

interface PricedOffer {
  snapshot: OfferSnapshot;
  price: PriceBreakdown;
  convertedTotal?: string | null;
}

export function PriceBreakdownCard({
  pricedOffer,
  children,
}: PropsWithChildren<{ pricedOffer: PricedOffer }>) {
  const { t } = useTranslation('checkout');
  const { snapshot, price, convertedTotal } = pricedOffer;
  const { query, offer } = snapshot;
  const hasPropertyFee = Number(price.propertyFee) > 0;
  const formatAmount = (amount: string) => formatExactPrice(amount, price.currency);

  function formatBaseLabel(): string {
    switch (query.kind) {
      case 'flight':
        return t('breakdown.flight', { party: formatPartySize(query) });
      case 'hotel':
        return t('breakdown.hotel', { count: countDaysBetween(query.checkInDate, query.checkOutDate) });
      case 'car':
        return t('breakdown.car');
    }
  }

  return (
    <Card>
      <BreakdownRow label={formatBaseLabel()} value={formatAmount(price.basePrice)} />
      <BreakdownRow
        label={t('breakdown.taxes')}
        value={price.taxes === null ? t('breakdown.included') : formatAmount(price.taxes)}
        isFavorable={price.taxes === null}
      />
      {offer.payload.kind === 'flight' && (
        <BagRow price={price} includedCount={offer.payload.includedCheckedBags} />
      )}
      {hasPropertyFee && (
        <BreakdownRow label={t('breakdown.propertyFee')} value={formatAmount(price.propertyFee)} />
      )}
      <Divider />
      <BreakdownRow label={t('breakdown.total')} value={formatAmount(price.total)} isTotal />
      {hasPropertyFee && (
        <BreakdownRow label={t('breakdown.cardAmount')} value={formatAmount(price.cardAmount)} />
      )}
      {convertedTotal && price.currency !== offer.currency ? (
        <Text variant="caption" color="caption">
          {t('breakdown.converted', {
            currency: price.currency,
            price: formatExactPrice(convertedTotal, offer.currency),
          })}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

function BagRow({ price, includedCount }: { price: PriceBreakdown; includedCount: number }) {
  const { t } = useTranslation('checkout');
  if (price.bagFee === null) {
    return <BreakdownRow label={t('breakdown.bags')} value={t('breakdown.unknownBagFee')} />;
  }
  if (Number(price.bagFee) > 0) {
    return (
      <BreakdownRow label={t('breakdown.bags')} value={formatExactPrice(price.bagFee, price.currency)} />
    );
  }
  if (includedCount > 0) {
    return (
      <BreakdownRow
        label={t('breakdown.includedBags', { count: includedCount })}
        value={t('breakdown.included')}
        isFavorable
      />
    );
  }
  return null;
}
