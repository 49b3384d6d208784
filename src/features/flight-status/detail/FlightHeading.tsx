import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { formatFlightNumber, joinDetails } from '@/i18n/text';

import { FlightTitleRow } from '../components/FlightTitleRow';
import { describeStatus, formatAge } from '../describeFlight';
import { getFlightPhase, isStatusStale, type LiveFlight } from '../liveFlight';

interface FlightHeadingProps {
  flight: LiveFlight;
  now: number;
  isStatusPending: boolean;
}

export function FlightHeading({ flight, now, isStatusPending }: FlightHeadingProps) {
  const { t } = useTranslation('flightStatus');
  const { status } = flight;
  const isStale = isStatusStale(flight, now);
  const feet = getFlightPhase(flight, now) === 'enRoute' && !isStale && status?.altitudeFt;
  return (
    <FlightTitleRow
      airline={flight.airline}
      badge={<View aria-live="polite">{!isStatusPending && <Badge {...describeStatus(flight, now)} />}</View>}
    >
      <Text variant="title" role="heading">
        {joinDetails(formatFlightNumber(flight), formatDate(flight.startAt, 'withWeekday'))}
      </Text>
      <Text variant="caption" color={isStale ? 'warning' : 'caption'}>
        {joinDetails(
          feet ? t('altitude', { feet }) : flight.airline.name,
          status && t('updated', { age: formatAge(status.updatedAt, now) }),
        )}
      </Text>
    </FlightTitleRow>
  );
}
