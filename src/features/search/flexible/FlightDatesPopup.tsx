import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Calendar, Popup, type PopupProps } from '@/components/modals';
import { SegmentedControl } from '@/components/ui';
import { addToDate, getToday } from '@/i18n/dates';
import { spacing } from '@/theme';

import { BOOKING_HORIZON_DAYS } from '../criteria';
import type { FlightForm } from '../flights/flightForm';
import { DEFAULT_NIGHTS } from './flexibleSearch';
import { MonthPicker } from './MonthPicker';

const DATE_MODES = ['exact', 'flexible'] as const;

interface FlightDatesProps {
  form: FlightForm;
  onConfirm: (changes: Partial<FlightForm>) => void;
}

export function FlightDatesPopup({ form, onConfirm, ...popupProps }: PopupProps & FlightDatesProps) {
  return (
    <Popup {...popupProps}>
      <FlightDatesPicker form={form} onConfirm={onConfirm} />
    </Popup>
  );
}

function FlightDatesPicker({ form, onConfirm }: FlightDatesProps) {
  const { t } = useTranslation(['search', 'fares']);
  const [mode, setMode] = useState<(typeof DATE_MODES)[number]>(
    form.isAnywhere || form.flexibleDates ? 'flexible' : 'exact',
  );
  const isRoundTrip = form.tripType === 'roundTrip';
  const today = getToday();
  return (
    <>
      {!form.isAnywhere && (
        <View style={styles.modes}>
          <SegmentedControl
            options={DATE_MODES.map(value => ({ value, label: t(`fares:dates.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
      )}
      {mode === 'exact' ? (
        <Calendar
          value={form.dates}
          minDate={today}
          maxDate={addToDate(today, BOOKING_HORIZON_DAYS)}
          startLabel={t('depart')}
          endLabel={isRoundTrip ? t('return') : undefined}
          onConfirm={dates => onConfirm({ dates, flexibleDates: null })}
        />
      ) : (
        <MonthPicker
          initialMonth={form.flexibleDates?.month ?? form.dates?.startDate.slice(0, 7)}
          initialNights={isRoundTrip ? (form.flexibleDates?.nights ?? DEFAULT_NIGHTS) : null}
          onConfirm={flexibleDates =>
            onConfirm({ flexibleDates, tripType: flexibleDates.nights === null ? 'oneWay' : 'roundTrip' })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ modes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
