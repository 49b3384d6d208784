import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthGrid } from '@/components/common';
import { Row, Text } from '@/components/ui';
import { addToDate, clampDate, formatDate, getToday } from '@/i18n/dates';
import { createStyles, radius, spacing } from '@/theme';

import { CalendarDay } from './CalendarDay';
import { Popup, PopupBody, type PopupProps } from './Popup';

export interface DateRange {
  startDate: string;
  endDate: string | null;
}

interface CalendarProps {
  value: DateRange | null;
  minDate: string;
  maxDate: string;
  startLabel: string;
  /** Without it, the calendar picks a single date. */
  endLabel?: string;
  /** The fewest days from the start of a range to its end. */
  minNightCount?: number;
  onConfirm: (range: DateRange) => void;
}

export function CalendarPopup({ isOpen, title, onClose, ...calendarProps }: PopupProps & CalendarProps) {
  return (
    <Popup isOpen={isOpen} title={title} onClose={onClose}>
      <Calendar {...calendarProps} />
    </Popup>
  );
}

export function Calendar({
  value,
  minDate,
  maxDate,
  startLabel,
  endLabel,
  minNightCount = 0,
  onConfirm,
}: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRange = endLabel !== undefined;
  const [startDate, setStartDate] = useState(value?.startDate ?? null);
  const [endDate, setEndDate] = useState(isRange ? (value?.endDate ?? null) : null);
  const [month, setMonth] = useState((startDate ?? clampDate(getToday(), minDate, maxDate)).slice(0, 7));
  const isChoosingEnd = isRange && startDate !== null && endDate === null;

  function selectDate(date: string) {
    if (isChoosingEnd && date >= addToDate(startDate, minNightCount)) {
      setEndDate(date);
    } else {
      setStartDate(date);
      setEndDate(null);
    }
  }

  return (
    <PopupBody
      action={{
        label: t('done'),
        disabled: startDate === null || isChoosingEnd,
        onPress: () => startDate && onConfirm({ startDate, endDate }),
      }}
    >
      <Row gap="sm" align="stretch">
        <DateSummary label={startLabel} date={startDate} isActive={!isChoosingEnd} />
        {isRange && <DateSummary label={endLabel} date={endDate} isActive={isChoosingEnd} />}
      </Row>
      <View style={styles.grid}>
        <MonthGrid
          month={month}
          minMonth={minDate.slice(0, 7)}
          maxMonth={maxDate.slice(0, 7)}
          onMonthChange={setMonth}
          renderDay={date => (
            <CalendarDay
              date={date}
              startDate={startDate}
              endDate={endDate}
              disabled={date < minDate || date > maxDate}
              onPress={() => selectDate(date)}
            />
          )}
        />
      </View>
    </PopupBody>
  );
}

function DateSummary({ label, date, isActive }: { label: string; date: string | null; isActive: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.summary, isActive && styles.activeSummary]}>
      <Text variant="caption" color={isActive ? 'accent' : 'caption'} isCompact>
        {label}
      </Text>
      <Text variant="value" color={date ? 'text' : 'caption'} isCompact>
        {date ? formatDate(date, 'withWeekday') : t('calendar.choose')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // The height of six weeks, so that the month buttons do not move between months.
  grid: { minHeight: 338, marginTop: spacing.xs },
  summary: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
  },
  activeSummary: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
