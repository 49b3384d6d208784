import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayOffset } from '@/components/common';
import { Badge, Row, Text } from '@/components/ui';
import {
  describeNextLocation,
  describeStatus,
  FlightProgress,
  formatOperatingFlight,
  getFlightPhase,
  ScheduledTime,
  type FlightPhase,
} from '@/features/flight-status';
import { useClockValue } from '@/hooks/useClockValue';
import { countMinutesBetween } from '@/i18n/countdown';
import { formatDuration, formatTime } from '@/i18n/dates';
import { formatFlightNumber, joinDetails } from '@/i18n/text';

import { KIND_STYLES } from '../components/kindStyles';
import { formatReference, formatTerminal, getSegmentTitle, type Flight, type Segment } from '../segments';
import { RemainingTime, StartCountdown } from './Countdown';
import { EntryCard, EntryStatus, EntryTitle } from './EntryCard';

/** Only a status confirms a landing. */
function getArrivalKey(
  { status }: Flight,
  phase: FlightPhase,
): 'lands' | 'landed' | 'arrival' | 'cancelledArrival' {
  if (phase === 'cancelled') {
    return 'cancelledArrival';
  }
  if (phase !== 'arrived') {
    return 'lands';
  }
  return status?.state === 'landed' ? 'landed' : 'arrival';
}

export function FlightEntryCard({
  flight,
  onPress,
}: {
  flight: Flight;
  onPress?: (segment: Segment) => void;
}) {
  const { t } = useTranslation('trips');
  const { startAt, endAt, status } = flight;
  const phase = useClockValue(now => getFlightPhase(flight, now));
  const statusLabel = useClockValue(now =>
    status && !flight.isCancelled ? describeStatus(flight, now).label : undefined,
  );
  const statusTone = useClockValue(now => describeStatus(flight, now).tone);
  const nextLocation = useClockValue(now => describeNextLocation(flight, now));
  const arrival = t(`timeline.${getArrivalKey(flight, phase)}`, { time: formatTime(endAt) });
  const details = joinDetails(
    nextLocation,
    phase === 'upcoming' && formatTerminal(flight.departureTerminal),
    formatOperatingFlight(flight),
    formatReference(flight),
  );
  return (
    <EntryCard
      segment={flight}
      label={joinDetails(
        formatFlightNumber(flight),
        getSegmentTitle(flight),
        formatTime(startAt),
        arrival,
        statusLabel,
        details,
      )}
      onPress={onPress}
    >
      <Row wrap gap="xs" justify="space-between">
        <Badge {...KIND_STYLES.flight} label={formatFlightNumber(flight)} />
        {statusLabel ? (
          <Badge label={statusLabel} tone={statusTone} />
        ) : (
          <EntryStatus segment={flight} at={startAt} />
        )}
      </Row>
      <EntryTitle segment={flight} />
      {phase === 'enRoute' && <FlightProgress flight={flight} />}
      <Row wrap gap="xs" justify="space-between">
        <Row wrap gap="xs" style={styles.arrival}>
          <Row>
            <Text variant="caption" color="caption">
              {arrival}
            </Text>
            <DayOffset departureAt={startAt} arrivalAt={endAt} />
          </Row>
          <ScheduledTime times={status?.arrival} />
          {phase !== 'enRoute' && (
            <Text variant="caption" color="caption">
              {`· ${formatDuration(countMinutesBetween(startAt, endAt))}`}
            </Text>
          )}
        </Row>
        {phase === 'enRoute' && <RemainingTime startAt={startAt} endAt={endAt} />}
        {phase === 'upcoming' && statusLabel && <StartCountdown at={startAt} />}
      </Row>
      {details !== '' && (
        <Text variant="caption" color="caption">
          {details}
        </Text>
      )}
    </EntryCard>
  );
}

const styles = StyleSheet.create({ arrival: { flexShrink: 1 } });
