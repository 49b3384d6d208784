import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PopupBody } from '@/components/modals';
import { Chip, Row, Stepper, Text, Touchable } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { createStyles, radius, size, spacing } from '@/theme';

import { DEFAULT_NIGHTS, listBookableMonths, type FlexibleDates } from './flexibleSearch';

const MAX_NIGHTS = 60;
const MAX_STAY_NIGHTS = 30;
const MAX_MONTH_COUNT = 12;

interface MonthPickerProps {
  initialMonth?: string;
  initialNights: number | null;
  /** A hotel stay cannot be one way. */
  isStay?: boolean;
  onConfirm: (dates: FlexibleDates) => void;
}

/** The content of a Popup that picks a month and a trip length. */
export function MonthPicker({ initialMonth, initialNights, isStay, onConfirm }: MonthPickerProps) {
  const { t } = useTranslation(['fares', 'search', 'common']);
  const styles = useStyles();
  const [chosenMonth, setChosenMonth] = useState(initialMonth);
  const [nights, setNights] = useState(initialNights);
  const months = listBookableMonths(nights).slice(0, MAX_MONTH_COUNT);
  const selectedMonth = months.find(month => month === chosenMonth);

  return (
    <PopupBody
      action={{
        label: t('common:done'),
        disabled: !selectedMonth,
        onPress: () => selectedMonth && onConfirm({ month: selectedMonth, nights }),
      }}
    >
      <Row wrap gap="sm" align="stretch" role="radiogroup" style={styles.months}>
        {months.map(month => (
          <MonthTile
            key={month}
            month={month}
            isSelected={month === selectedMonth}
            onPress={() => setChosenMonth(month)}
          />
        ))}
      </Row>
      {!isStay && (
        <Row wrap gap="sm" role="radiogroup" style={styles.tripTypes}>
          <Chip
            role="radio"
            label={t('search:tripType.roundTrip')}
            isSelected={nights !== null}
            onPress={() => setNights(nights ?? DEFAULT_NIGHTS)}
          />
          <Chip
            role="radio"
            label={t('oneWay')}
            isSelected={nights === null}
            onPress={() => setNights(null)}
          />
        </Row>
      )}
      {nights !== null && (
        <Stepper
          label={t('dates.nights')}
          value={nights}
          min={1}
          max={isStay ? MAX_STAY_NIGHTS : MAX_NIGHTS}
          onChange={setNights}
        />
      )}
    </PopupBody>
  );
}

function MonthTile({
  month,
  isSelected,
  onPress,
}: {
  month: string;
  isSelected: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      label={formatDate(`${month}-01`, 'monthAndYear')}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text
        weight="semibold"
        color={isSelected ? 'accent' : 'text'}
        isCompact
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatDate(`${month}-01`, 'month')}
      </Text>
      <Text variant="caption" color={isSelected ? 'accent' : 'caption'} isCompact>
        {month.slice(0, 4)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  months: { marginBottom: spacing.lg },
  tripTypes: { marginBottom: spacing.xs },
}));
