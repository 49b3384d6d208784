import { AirlineTile } from '@/components/common';
import { Card, Column, Row, Text } from '@/components/ui';
import { countMinutesBetween } from '@/i18n/countdown';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { formatFlightNumber, formatOperatingFlight, formatTerminal, type Flight } from '../segments';
import { RemainingTime } from '../timeline/Countdown';
import { EntryStatus } from '../timeline/EntryCard';
import { FlightProgress } from '../timeline/FlightProgress';
import { SegmentTimes } from './SegmentTimes';

export function FlightSummary({ flight }: { flight: Flight }) {
  const { startAt, endAt, startLocation, endLocation } = flight;
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <AirlineTile airline={flight.airline} />
          <Column fill>
            <Row wrap gap="xs" justify="space-between">
              <Text variant="title">{formatFlightNumber(flight)}</Text>
              <EntryStatus segment={flight} at={startAt} />
              {!flight.isCancelled && <RemainingTime startAt={startAt} endAt={endAt} />}
            </Row>
            <Text variant="caption" color="caption">
              {joinDetails(
                flight.airline.name,
                formatDuration(countMinutesBetween(startAt, endAt)),
                flight.aircraft,
                formatOperatingFlight(flight),
              )}
            </Text>
          </Column>
        </Row>
        <SegmentTimes
          segment={flight}
          start={{
            title: joinDetails(startLocation.city, startLocation.code),
            details: [formatTerminal(flight.departureTerminal), startLocation.name],
          }}
          end={{
            title: joinDetails(endLocation.city, endLocation.code),
            details: [formatTerminal(flight.arrivalTerminal), endLocation.name],
          }}
        />
        {!flight.isCancelled && <FlightProgress startAt={startAt} endAt={endAt} />}
      </Column>
    </Card>
  );
}
