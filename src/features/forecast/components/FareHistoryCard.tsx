import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PriceForecast } from '@/api/schema';
import { PriceChart } from '@/components/charts';
import { Badge, Card, Row, Text } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';

import { countWindowDays, isHistoryShort, listChartPoints, summarizeFares } from '../fareSummary';

const LEVEL_BADGES = {
  below: { tone: 'success', icon: ArrowDown },
  typical: { tone: 'neutral' },
  above: { tone: 'warning', icon: ArrowUp },
} as const;

/** The forecast's history must not be empty. */
export function FareHistoryCard({ forecast }: { forecast: PriceForecast }) {
  const { t } = useTranslation('forecast');
  const points = listChartPoints(forecast);
  const { latest, level, differencePercent } = summarizeFares(points);
  return (
    <Card>
      <View>
        <Text variant="caption" color="caption">
          {latest.date === forecast.historyEndDate
            ? t('history.today')
            : t('history.onDate', { date: formatDate(latest.date) })}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="hero" isTabular isCompact>
            {formatPrice(latest.price, forecast.currency)}
          </Text>
          {forecast.advice !== null && (
            <View>
              <Badge label={t(`history.${level}`, { percent: differencePercent })} {...LEVEL_BADGES[level]} />
            </View>
          )}
        </Row>
        <Text variant="caption" color="caption">
          {t('history.basis')}
        </Text>
        <PriceChart
          label={t('history.chart', { days: countWindowDays(forecast) })}
          points={points}
          currency={forecast.currency}
          startDate={isHistoryShort(forecast) ? undefined : forecast.historyStartDate}
          endDate={forecast.historyEndDate}
        />
      </View>
    </Card>
  );
}
