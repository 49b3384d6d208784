import Eye from 'lucide-react-native/icons/eye';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import type { InAppBooking, PriceWatchState } from '@/api/schema';
import { Button, Card, Column, IconTile, ListRow, Row, RowCard, Text } from '@/components/ui';
import { formatInstant } from '@/i18n/dates';
import { formatExactPrice } from '@/i18n/money';

import { formatDeadline } from '../terms';
import { PriceComparison } from './PriceComparison';

interface PriceWatchCardProps {
  booking: InAppBooking;
  watch: PriceWatchState;
  onRebook: () => void;
}

export function PriceWatchCard({
  booking: { price, snapshot },
  watch: { endsAt, drop },
  onRebook,
}: PriceWatchCardProps) {
  const { t } = useTranslation('checkout');
  const deadline = formatDeadline(endsAt);
  if (!drop) {
    return (
      <RowCard>
        <ListRow
          leading={<IconTile icon={Eye} />}
          title={t('priceWatch.title')}
          subtitle={t('priceWatch.message', { deadline })}
        />
      </RowCard>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={TrendingDown} tone="success" />
        <Column fill>
          <Text variant="title" role="heading">
            {t('priceWatch.dropTitle', { saving: formatExactPrice(drop.saving, price.currency) })}
          </Text>
          <Text variant="caption" color="caption">
            {t('priceWatch.dropMessage', { provider: drop.providerName, time: formatInstant(drop.foundAt) })}
          </Text>
        </Column>
      </Row>
      <PriceComparison previousAmount={price.total} currentAmount={drop.total} currency={price.currency} />
      <Text color="secondary">{t('priceWatch.steps', { provider: snapshot.providerName, deadline })}</Text>
      <Button label={t('priceWatch.action')} variant="secondary" size="medium" onPress={onRebook} />
    </Card>
  );
}
