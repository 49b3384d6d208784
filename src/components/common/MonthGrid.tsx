import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { addToDate, formatDate } from '@/i18n/dates';

const DAYS_PER_WEEK = 7;

/** Returns whole weeks, Monday first, that cover `month` (YYYY-MM). */
function listWeeks(month: string): string[][] {
  const firstDay = moment.utc(`${month}-01`);
  const leadingDayCount = firstDay.isoWeekday() - 1;
  const weekCount = Math.ceil((leadingDayCount + firstDay.daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addToDate(`${month}-01`, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}

interface MonthGridProps {
  /** Months are YYYY-MM. */
  month: string;
  minMonth: string;
  maxMonth: string;
  onMonthChange: (month: string) => void;
  renderDay: (isoDate: string) => ReactNode;
}

export function MonthGrid({ month, minMonth, maxMonth, onMonthChange, renderDay }: MonthGridProps) {
  const { t } = useTranslation();
  const weeks = listWeeks(month);
  const shiftMonth = (amount: number) =>
    onMonthChange(addToDate(`${month}-01`, amount, 'months').slice(0, 7));
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          color="secondary"
          disabled={month <= minMonth}
          onPress={() => shiftMonth(-1)}
        />
        <Text variant="heading" role="heading" aria-live="polite" isCompact>
          {formatDate(`${month}-01`, 'monthAndYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          color="secondary"
          disabled={month >= maxMonth}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {weeks[0].map(date => (
          <Column key={date} fill>
            <Text variant="caption" color="caption" align="center" isCompact numberOfLines={1}>
              {formatDate(date, 'weekday')}
            </Text>
          </Column>
        ))}
      </Row>
      <Column>
        {weeks.map(week => (
          <Row key={week[0]} align="stretch">
            {week.map(date => (
              <Column key={date} fill>
                {date.startsWith(month) && renderDay(date)}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}
