import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AirlineTile } from '@/components/common';
import { Badge, Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDate } from '@/i18n/dates';
import { formatFlightNumber, joinDetails } from '@/i18n/text';

import { describeStatus, formatAge } from '../describeFlight';
import { getFlightPhase, isStatusStale, type LiveFlight } from '../liveFlight';

interface FlightHeadingProps {
  flight: LiveFlight;
  now: number;
  isStatusPending: boolean;
}

export function FlightHeading({ flight, now, isStatusPending }: FlightHeadingProps) {
  const { t } = useTranslation('flightStatus');
  const hasLargeText = useHasLargeText();
  const { status } = flight;
  const isStale = isStatusStale(flight, now);
  const feet = getFlightPhase(flight, now) === 'enRoute' && !isStale && status?.altitudeFt;
  return (
    <Row gap="md">
      <AirlineTile airline={flight.airline} />
      <Row fill wrap gap="xs">
        <Column style={[styles.titles, hasLargeText && styles.fullWidth]}>
          <Text variant="title" role="heading">
            {joinDetails(formatFlightNumber(flight), formatDate(flight.startAt, 'withWeekday'))}
          </Text>
          <Text variant="caption" color={isStale ? 'warning' : 'caption'}>
            {joinDetails(
              feet ? t('altitude', { feet }) : flight.airline.name,
              status && t('updated', { age: formatAge(status.updatedAt, now) }),
            )}
          </Text>
        </Column>
        <View aria-live="polite">{!isStatusPending && <Badge {...describeStatus(flight, now)} />}</View>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexBasis: '60%' },
  fullWidth: { flexBasis: '100%' },
});
