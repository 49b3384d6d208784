import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { DatedFare, FareCalendar } from '@/api/schema';
import { MonthGrid } from '@/components/common';
import { Badge, Card, Row, Text } from '@/components/ui';
import { getToday } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { COMPACT_FONT_SCALE, spacing } from '@/theme';

import { formatCellPrices } from '../cellPrices';
import { getFareLevel } from '../fareComparison';
import { CELL_MARGIN, EmptyDay, FareDay, LEVEL_TONES } from './FareDay';

const LEVELS = ['low', 'typical', 'high'] as const;
const DIGIT_WIDTH = 7.5;

interface FareGridProps {
  month: string;
  months: string[];
  /** Undefined while loading and after a failure. */
  calendar?: FareCalendar;
  isLoading: boolean;
  selectedDate?: string;
  onMonthChange: (month: string) => void;
  onFarePress: (fare: DatedFare) => void;
}

function useMaxPriceLength(): number {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = (width - 2 * (spacing.lg + spacing.sm)) / 7 - 2 * CELL_MARGIN;
  return Math.floor(cellWidth / (DIGIT_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE)));
}

export function FareGrid({
  month,
  months,
  calendar,
  isLoading,
  selectedDate,
  onMonthChange,
  onFarePress,
}: FareGridProps) {
  const { t } = useTranslation('fares');
  const maxPriceLength = useMaxPriceLength();
  const cellPrices =
    calendar &&
    formatCellPrices(
      calendar.fares.map(fare => Number(fare.price)),
      calendar.currency,
      maxPriceLength,
    );

  function renderDay(date: string) {
    const isPast = date < getToday();
    if (!calendar || !cellPrices) {
      return <EmptyDay date={date} state={isLoading && !isPast ? 'loading' : 'blank'} />;
    }
    const index = calendar.fares.findIndex(fare => fare.departureDate === date);
    if (index < 0) {
      return <EmptyDay date={date} state={isPast ? 'blank' : 'noFare'} />;
    }
    const fare = calendar.fares[index];
    return (
      <FareDay
        date={date}
        price={formatPrice(fare.price, calendar.currency)}
        shortPrice={cellPrices.labels[index]}
        level={getFareLevel(fare, calendar.fares)}
        isSelected={date === selectedDate}
        onPress={() => onFarePress(fare)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <MonthGrid
        month={month}
        minMonth={months[0]}
        maxMonth={months[months.length - 1]}
        onMonthChange={onMonthChange}
        renderDay={renderDay}
      />
      {(isLoading || Boolean(calendar?.fares.length)) && (
        <Row wrap gap="sm" justify="center" aria-hidden>
          {LEVELS.map(level => (
            <Badge key={level} label={t(`calendar.levels.${level}`)} tone={LEVEL_TONES[level]} />
          ))}
          {calendar && !cellPrices?.hasCurrency && (
            <Text variant="caption" color="caption">
              {t('calendar.currencyNote', { currency: calendar.currency })}
            </Text>
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs } });
