import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayOffset } from '@/components/common';
import { Badge, Row, Text } from '@/components/ui';
import { countMinutesBetween } from '@/i18n/countdown';
import { formatDuration, formatTime } from '@/i18n/dates';
import { DETAIL_SEPARATOR, joinDetails } from '@/i18n/text';

import { KIND_STYLES } from '../components/kindStyles';
import {
  formatFlightNumber,
  formatOperatingFlight,
  formatReference,
  formatTerminal,
  getSegmentTitle,
  type Flight,
  type Segment,
} from '../segments';
import { RemainingTime } from './Countdown';
import { EntryCard, EntryStatus, EntryTitle } from './EntryCard';
import { FlightProgress } from './FlightProgress';

export function FlightEntryCard({
  flight,
  onPress,
}: {
  flight: Flight;
  onPress?: (segment: Segment) => void;
}) {
  const { t } = useTranslation('trips');
  const { startAt, endAt } = flight;
  const arrival = t('timeline.lands', { time: formatTime(endAt) });
  const details = joinDetails(
    formatTerminal(flight.departureTerminal),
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
        details,
      )}
      onPress={onPress}
    >
      <Row wrap gap="xs" justify="space-between">
        <Badge {...KIND_STYLES.flight} label={formatFlightNumber(flight)} />
        <EntryStatus segment={flight} at={startAt} />
      </Row>
      <EntryTitle segment={flight} />
      {!flight.isCancelled && <FlightProgress startAt={startAt} endAt={endAt} />}
      <Row wrap gap="xs" justify="space-between">
        <Row wrap style={styles.arrival}>
          <Text variant="caption" color="caption">
            {arrival}
          </Text>
          <DayOffset departureAt={startAt} arrivalAt={endAt} />
          <Text variant="caption" color="caption">
            {DETAIL_SEPARATOR + formatDuration(countMinutesBetween(startAt, endAt))}
          </Text>
        </Row>
        {!flight.isCancelled && <RemainingTime startAt={startAt} endAt={endAt} />}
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
