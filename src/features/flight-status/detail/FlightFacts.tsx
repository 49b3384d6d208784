import { useTranslation } from 'react-i18next';

import { FactRows, type Fact } from '@/components/common';
import { Card } from '@/components/ui';
import { countMinutesBetween } from '@/i18n/countdown';
import { formatDuration } from '@/i18n/dates';
import { formatFlightNumber } from '@/i18n/text';

import { getFlightPhase, isStatusStale, type LiveFlight } from '../liveFlight';

export function FlightFacts({ flight, now }: { flight: LiveFlight; now: number }) {
  const { t } = useTranslation('flightStatus');
  const { status, operatingCarrier, operatingNumber } = flight;
  const isReportingPosition = getFlightPhase(flight, now) === 'enRoute' && !isStatusStale(flight, now);
  const { groundSpeedKt, heading } = (isReportingPosition ? status : undefined) ?? {};
  const otherNumbers = status?.codeshares
    .map(formatFlightNumber)
    .filter(text => text !== formatFlightNumber(flight));
  const facts: Fact[] = [
    [t('facts.operatedAs'), operatingCarrier && `${operatingCarrier} ${operatingNumber}`],
    [t('facts.airline'), (status ?? flight).airline.name],
    [t('facts.codeshares'), otherNumbers?.join(', ')],
    [t('facts.origin'), flight.startLocation.name],
    [t('facts.destination'), flight.endLocation.name],
    [t('facts.duration'), formatDuration(Math.max(countMinutesBetween(flight.startAt, flight.endAt), 0))],
    [t('facts.aircraft'), flight.aircraft],
    [t('facts.speed'), groundSpeedKt ? t('facts.knots', { knots: groundSpeedKt }) : null],
    [t('facts.heading'), typeof heading === 'number' ? `${Math.round(heading)}°` : null],
  ];
  return (
    <Card>
      <FactRows facts={facts} />
    </Card>
  );
}
