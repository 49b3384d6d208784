import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FlightMatch } from '@/api/schema';
import { AirlineTile, Notice } from '@/components/common';
import { Column, ListRow, Text } from '@/components/ui';
import { useFlightSearch } from '@/features/flight-status';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatTime } from '@/i18n/dates';

import { buildSegmentValues, type BookingFormValues } from './bookingForm';
import {
  buildSchedule,
  EMPTY_SCHEDULE,
  isTakenFrom,
  SCHEDULE_FIELDS,
  selectScheduleToFill,
  type Schedule,
} from './flightSchedule';

const LOOKUP_DEBOUNCE_MS = 600;
/** Only rules out unfinished input. The server parses the number. */
const COMPLETE_NUMBER_PATTERN = /\S.+\d\s*$/;

/** Fills in the airports and times of the flight at `index` from its number and date. */
export function FlightLookup({ index }: { index: number }) {
  const { t } = useTranslation(['flightStatus', 'common']);
  const { control, setValue, clearErrors } = useFormContext<BookingFormValues>();
  // A flight that is being removed renders once more without values.
  const values = useWatch({ control, name: `flight.${index}` }) ?? buildSegmentValues('flight');
  const [initialValues] = useState({ ...values });
  const lastFilledRef = useRef(EMPTY_SCHEDULE);
  const flightNumber = useDebouncedValue(values.flightNumber, LOOKUP_DEBOUNCE_MS);
  const date = values.startDate;
  const isSavedFlight =
    values.segmentId !== null &&
    flightNumber === initialValues.flightNumber &&
    date === initialValues.startDate;
  const canLookUp = !isSavedFlight && date !== '' && COMPLETE_NUMBER_PATTERN.test(flightNumber);
  const { data: matches, error } = useFlightSearch(canLookUp ? { flightNumber, date } : null);

  function fillSchedule(schedule: Schedule) {
    lastFilledRef.current = schedule;
    for (const field of SCHEDULE_FIELDS) {
      setValue(`flight.${index}.${field}`, schedule[field], { shouldDirty: true });
      clearErrors(`flight.${index}.${field}`);
    }
  }

  const applyMatches = useEffectEvent((newMatches: FlightMatch[]) => {
    const schedule = selectScheduleToFill(
      values,
      lastFilledRef.current,
      newMatches.map(match => buildSchedule(match.status)),
    );
    if (schedule) {
      fillSchedule(schedule);
    }
  });

  useEffect(() => {
    if (matches) {
      applyMatches(matches);
    }
  }, [matches]);

  if (isSavedFlight) {
    return null;
  }
  if (!matches) {
    const pendingState = error ? 'failed' : 'searching';
    return <Hint text={t(`lookup.${canLookUp ? pendingState : 'hint'}`)} />;
  }
  if (matches.length === 0) {
    return <Hint text={t('lookup.notFound')} />;
  }
  if (matches.length === 1 && isTakenFrom(values, buildSchedule(matches[0].status))) {
    return <Notice icon={CircleCheck} tone="success" message={t('lookup.filled')} />;
  }
  return (
    <Column>
      <Hint text={t(matches.length > 1 ? 'lookup.chooseLeg' : 'lookup.useSchedule')} />
      {matches.map(({ flightKey, status }) => (
        <ListRow
          key={flightKey}
          leading={<AirlineTile airline={status.airline} />}
          title={t('common:route', { origin: status.origin.city, destination: status.destination.city })}
          subtitle={`${formatTime(status.departure.scheduledAt)} – ${formatTime(status.arrival.scheduledAt)}`}
          selection={{ kind: 'radio', isSelected: isTakenFrom(values, buildSchedule(status)) }}
          onPress={() => fillSchedule(buildSchedule(status))}
        />
      ))}
    </Column>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <Text variant="caption" color="caption" aria-live="polite">
      {text}
    </Text>
  );
}
