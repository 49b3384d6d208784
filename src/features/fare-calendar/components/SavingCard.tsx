import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';

import type { DatedFare, FareCalendar } from '@/api/schema';
import { Card, Column, IconTile, Row, Skeleton, SkeletonBlock, Text } from '@/components/ui';
import { formatDate, formatInstant } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { radius, size, spacing } from '@/theme';

import { computeSaving } from '../fareComparison';

interface SavingCardProps {
  calendar: FareCalendar;
  cheapestFare: DatedFare;
  searchedDate?: string;
}

export function SavingCard({ calendar, cheapestFare, searchedDate }: SavingCardProps) {
  const { t } = useTranslation('fares');
  const { amount, comparedDate } = computeSaving(calendar.fares, searchedDate);
  const date = formatDate(cheapestFare.departureDate, 'withWeekday');
  const comparison = comparedDate
    ? t('calendar.againstDate', { date: formatDate(comparedDate) })
    : t('calendar.againstTypical');
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={PiggyBank} tone="success" />
        <Column fill>
          <Text weight="semibold">
            {amount > 0
              ? t('calendar.saving', { date, price: formatPrice(amount, calendar.currency) })
              : t('calendar.cheapest', { date })}
          </Text>
          <Text variant="caption" color="caption">
            {joinDetails(
              amount > 0 && comparison,
              t('calendar.checkedAt', { time: formatInstant(calendar.checkedAt) }),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function SavingSkeleton() {
  return (
    <Card>
      <Skeleton>
        <Row gap="md">
          <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
          <SkeletonBlock width="65%" height={spacing.lg} />
        </Row>
      </Skeleton>
    </Card>
  );
}
