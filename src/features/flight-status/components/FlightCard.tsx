import { DayOffset, TimeText } from '@/components/common';
import { Badge, Column, Row, Text, TouchableCard } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { formatFlightNumber, joinDetails } from '@/i18n/text';
import { createStyles, spacing } from '@/theme';

import {
  describeCountdown,
  describeNextLocation,
  describeStatus,
  formatFlightRoute,
  formatOperatingFlight,
  summarizeFlight,
} from '../describeFlight';
import type { LabelledFlight } from '../hooks/useLiveFlights';
import { FlightProgress } from './FlightProgress';
import { FlightTitleRow } from './FlightTitleRow';
import { ScheduledTime } from './ScheduledTime';

interface FlightCardProps {
  flight: LabelledFlight;
  now: number;
  onPress: () => void;
}

export function FlightCard({ flight, now, onPress }: FlightCardProps) {
  const styles = useStyles();
  const { label, status, startAt, endAt, isCancelled } = flight;
  return (
    <TouchableCard label={joinDetails(label, summarizeFlight(flight, now))} onPress={() => onPress()}>
      <FlightTitleRow airline={flight.airline} badge={<Badge {...describeStatus(flight, now)} />}>
        <Text variant="title">{label || formatFlightRoute(flight)}</Text>
        <Text variant="caption" color="caption">
          {joinDetails(
            formatFlightNumber(flight),
            label && formatFlightRoute(flight),
            formatDate(startAt, label ? 'short' : 'withWeekday'),
          )}
        </Text>
        {flight.operatingNumber !== null && (
          <Text variant="caption" color="caption">
            {formatOperatingFlight(flight)}
          </Text>
        )}
      </FlightTitleRow>
      <Row gap="md" align="flex-start">
        <Column>
          <TimeText
            isoDateTime={startAt}
            variant="headline"
            color={isCancelled ? 'caption' : 'text'}
            isCompact
          />
          <Row gap="xs">
            <Text variant="caption" weight="semibold" color="secondary" isCompact>
              {flight.startLocation.code}
            </Text>
            <ScheduledTime times={status?.departure} isCompact />
          </Row>
        </Column>
        <Column fill>
          <FlightProgress flight={flight} />
        </Column>
        <Column align="flex-end">
          <Row gap="xxs">
            <TimeText
              isoDateTime={endAt}
              variant="headline"
              color={isCancelled ? 'caption' : 'text'}
              isCompact
            />
            <DayOffset departureAt={startAt} arrivalAt={endAt} />
          </Row>
          <Row gap="xs">
            <ScheduledTime times={status?.arrival} isCompact />
            <Text variant="caption" weight="semibold" color="secondary" isCompact>
              {flight.endLocation.code}
            </Text>
          </Row>
        </Column>
      </Row>
      {!isCancelled && (
        <Row wrap gap="xs" justify="space-between" style={styles.footer}>
          <Text weight="medium" color="secondary" isTabular>
            {describeCountdown(flight, now)}
          </Text>
          <Text weight="bold" color="accent">
            {describeNextLocation(flight, now)}
          </Text>
        </Row>
      )}
    </TouchableCard>
  );
}

const useStyles = createStyles(colors => ({
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
