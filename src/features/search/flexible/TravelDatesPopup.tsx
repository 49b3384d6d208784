import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Calendar, Popup, type PopupProps } from '@/components/modals';
import { SegmentedControl } from '@/components/ui';
import { addToDate, getToday } from '@/i18n/dates';
import { spacing } from '@/theme';

import { BOOKING_HORIZON_DAYS } from '../criteria';
import { DEFAULT_NIGHTS, type TravelDates } from './flexibleSearch';
import { MonthPicker } from './MonthPicker';

const DATE_MODES = ['exact', 'flexible'] as const;

interface TravelDatesProps {
  value: TravelDates;
  isFlexibleOnly?: boolean;
  /** Picks the nights of a hotel stay instead of flights. */
  isStay?: boolean;
  onConfirm: (changes: Partial<TravelDates>) => void;
}

export function TravelDatesPopup({ isOpen, title, onClose, ...pickerProps }: PopupProps & TravelDatesProps) {
  return (
    <Popup isOpen={isOpen} title={title} onClose={onClose}>
      <TravelDatesPicker {...pickerProps} />
    </Popup>
  );
}

function TravelDatesPicker({ value, isFlexibleOnly, isStay, onConfirm }: TravelDatesProps) {
  const { t } = useTranslation(['search', 'fares', 'hotels']);
  const [mode, setMode] = useState<(typeof DATE_MODES)[number]>(
    isFlexibleOnly || value.flexibleDates ? 'flexible' : 'exact',
  );
  const hasEndDate = value.tripType === 'roundTrip';
  const today = getToday();
  return (
    <>
      {!isFlexibleOnly && (
        <View style={styles.modes}>
          <SegmentedControl
            options={DATE_MODES.map(dateMode => ({ value: dateMode, label: t(`fares:dates.${dateMode}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
      )}
      {mode === 'exact' ? (
        <Calendar
          value={value.dates}
          minDate={today}
          maxDate={addToDate(today, BOOKING_HORIZON_DAYS)}
          minNightCount={isStay ? 1 : 0}
          startLabel={t(isStay ? 'hotels:checkIn' : 'depart')}
          endLabel={hasEndDate ? t(isStay ? 'hotels:checkOut' : 'return') : undefined}
          onConfirm={dates => onConfirm({ dates, flexibleDates: null })}
        />
      ) : (
        <MonthPicker
          initialMonth={value.flexibleDates?.month ?? value.dates?.startDate.slice(0, 7)}
          initialNights={hasEndDate ? (value.flexibleDates?.nights ?? DEFAULT_NIGHTS) : null}
          isStay={isStay}
          onConfirm={flexibleDates =>
            onConfirm({ flexibleDates, tripType: flexibleDates.nights === null ? 'oneWay' : 'roundTrip' })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ modes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
