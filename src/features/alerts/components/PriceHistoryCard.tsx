import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '@/api/schema';
import { PriceChart } from '@/components/charts';
import { StateCard } from '@/components/common';
import { Badge, Card, Column, Divider, Row, SkeletonBlock, Text } from '@/components/ui';
import { formatPrice } from '@/i18n/money';

import { getAlertBadge } from '../alertBadge';
import { formatCheckTime, isSoldOut, listChartPoints } from '../describeAlert';

export function PriceHistoryCard({ alert, now }: { alert: Alert; now: number }) {
  const { t } = useTranslation('alerts');
  const points = useMemo(() => listChartPoints(alert), [alert]);
  const { accessibilityLabel, ...badge } = getAlertBadge(alert);
  if (alert.price === null || points.length === 0) {
    const activeReason = isSoldOut(alert) ? 'soldOut' : 'checking';
    const message = t(`detail.noPrice.${alert.active ? activeReason : 'inactive'}`);
    return <StateCard icon={ChartLine} title={badge.label} message={message} />;
  }
  return (
    <Card>
      <View>
        <Text variant="caption" color="caption">
          {t(alert.options.length > 0 ? 'detail.lowestNow' : 'detail.lastSeen')}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="hero" isTabular isCompact>
            {formatPrice(alert.price, alert.currency)}
          </Text>
          <View accessible aria-label={accessibilityLabel}>
            <Badge {...badge} />
          </View>
        </Row>
        {alert.checkedAt !== null && (
          <Text variant="caption" color="caption">
            {formatCheckTime(alert.checkedAt, now)}
          </Text>
        )}
        <PriceChart label={t('detail.chart')} points={points} currency={alert.currency} />
      </View>
      {points.length > 1 && (
        <PriceRange prices={points.map(point => point.price)} currency={alert.currency} />
      )}
      {points.length === 1 && alert.active && <Text color="secondary">{t('detail.firstPoint')}</Text>}
    </Card>
  );
}

export function PriceHistorySkeleton() {
  return (
    <Card>
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock width="40%" height={36} />
      <SkeletonBlock height={220} />
      <SkeletonBlock height={36} />
    </Card>
  );
}

function PriceRange({ prices, currency }: { prices: number[]; currency: string }) {
  const { t } = useTranslation('alerts');
  const figures = [
    { label: t('detail.first'), price: prices[0] },
    { label: t('detail.lowest'), price: Math.min(...prices) },
    { label: t('detail.highest'), price: Math.max(...prices) },
  ];
  return (
    <>
      <Divider />
      <Row wrap gap="md" justify="space-between">
        {figures.map(({ label, price }) => (
          <Column key={label} accessible>
            <Text variant="caption" color="caption" isCompact>
              {label}
            </Text>
            <Text variant="value" isTabular isCompact>
              {formatPrice(price, currency)}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}
