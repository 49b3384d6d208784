import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayOffset, TimeText } from '@/components/common';
import { Column, Row, Text } from '@/components/ui';
import { countMinutesBetween } from '@/i18n/countdown';
import { formatTime } from '@/i18n/dates';
import { DETAIL_SEPARATOR, joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import { FlightProgress } from '../components/FlightProgress';
import { ScheduledTime } from '../components/ScheduledTime';
import { describeCountdown, MIN_DELAY_MINUTES } from '../describeFlight';
import { isOffSchedule, isStatusStale, type LiveFlight } from '../liveFlight';

function Endpoint({ flight, side }: { flight: LiveFlight; side: 'departure' | 'arrival' }) {
  const { t } = useTranslation('flightStatus');
  const isDeparture = side === 'departure';
  const [location, at] = isDeparture
    ? [flight.startLocation, flight.startAt]
    : [flight.endLocation, flight.endAt];
  const times = flight.isCancelled ? undefined : flight.status?.[side];
  const isExpectedLate =
    times && !times.actualAt && countMinutesBetween(times.scheduledAt, at) >= MIN_DELAY_MINUTES;
  const timeColor = isExpectedLate ? 'warning' : 'text';
  const [alignment, textAlignment] = isDeparture
    ? (['flex-start', 'left'] as const)
    : (['flex-end', 'right'] as const);

  function describeTime(): string {
    if (!times?.actualAt) {
      return t(times?.estimatedAt ? 'times.estimated' : 'times.scheduled');
    }
    const gate = flight.status?.depGate;
    return isDeparture && gate ? t('times.leftGate', { gate }) : t(`times.actual.${side}`);
  }

  return (
    <Column accessible fill align={alignment}>
      <Text variant="caption" weight="medium" color="caption" align={textAlignment} isCompact>
        {joinDetails(location.city, location.code)}
      </Text>
      <Row gap="xxs">
        <TimeText
          isoDateTime={at}
          variant="hero"
          color={flight.isCancelled ? 'caption' : timeColor}
          isCompact
          style={flight.isCancelled && styles.cancelled}
        />
        <DayOffset departureAt={flight.startAt} arrivalAt={at} />
      </Row>
      <Text variant="caption" color="caption" align={textAlignment} isCompact>
        <ScheduledTime times={times} isCompact />
        {times && isOffSchedule(times) && DETAIL_SEPARATOR}
        {describeTime()}
      </Text>
    </Column>
  );
}

export function FlightTimes({ flight, now }: { flight: LiveFlight; now: number }) {
  const { t } = useTranslation('flightStatus');
  const { state, boardingAt } = flight.status ?? {};
  const isBeforeBoarding = state === 'scheduled' && boardingAt && Date.parse(boardingAt) > now;
  const countdown = joinDetails(
    state === 'departed' && !isStatusStale(flight, now) && t('countdown.taxiing'),
    describeCountdown(flight, now),
    isBeforeBoarding && t('countdown.boards', { time: formatTime(boardingAt) }),
  );
  return (
    <Column gap="xs" style={styles.times}>
      <Row gap="md" align="flex-start">
        <Endpoint flight={flight} side="departure" />
        <Endpoint flight={flight} side="arrival" />
      </Row>
      {!flight.isCancelled && (
        <Column>
          <FlightProgress flight={flight} />
          <Text weight="bold" align="center" isTabular>
            {countdown}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  times: { paddingVertical: spacing.xs },
  cancelled: { textDecorationLine: 'line-through' },
});
