import { t } from 'i18next';
import { useWindowDimensions, View } from 'react-native';

import { AirlineTile, DayOffset, TimeText } from '@/components/common';
import { Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDuration, formatTime } from '@/i18n/dates';
import { getRegionalSettings } from '@/i18n/regionalSettings';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

import type { LegSummary } from './flightRows';

const MIN_WIDTH_FOR_TILE = 360;

function formatLegParts({ flights, durationMinutes }: LegSummary) {
  const lastFlight = flights[flights.length - 1];
  const stopCodes = flights.slice(1).map(flight => flight.origin);
  return {
    origin: flights[0].origin,
    destination: lastFlight.destination,
    departure: formatTime(flights[0].departureAt),
    arrival: formatTime(lastFlight.arrivalAt),
    duration: formatDuration(durationMinutes),
    stops: joinDetails(t('flights:stops', { count: stopCodes.length }), stopCodes.join(', ')),
  };
}

export function formatLegLabel(leg: LegSummary): string {
  return t('flights:legSummary', formatLegParts(leg));
}

/** One leg in one line: departure, duration and stops, arrival. */
export function LegLine({ leg }: { leg: LegSummary }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasRoomForTile = useWindowDimensions().width >= MIN_WIDTH_FOR_TILE && !hasLargeText;
  const minWidth = getRegionalSettings().uses24HourClock ? 60 : 80;
  const parts = formatLegParts(leg);
  const { departureAt } = leg.flights[0];
  const { arrivalAt } = leg.flights[leg.flights.length - 1];
  const route = (
    <Column fill={!hasLargeText} style={hasLargeText && styles.stackedRoute}>
      <Text variant="caption" color="caption" align="center">
        {parts.duration}
      </Text>
      <Row justify="space-evenly" style={styles.line}>
        {leg.flights.slice(1).map(flight => (
          <View key={flight.departureAt} style={styles.stop} />
        ))}
      </Row>
      <Text
        variant="caption"
        weight={leg.flights.length === 1 ? 'semibold' : 'regular'}
        color={leg.flights.length === 1 ? 'success' : 'caption'}
        align="center"
      >
        {parts.stops}
      </Text>
    </Column>
  );
  return (
    <Column>
      <Row gap="sm" justify="space-between" wrap={hasLargeText}>
        {hasRoomForTile && <AirlineTile airline={leg.mainAirline} />}
        <Column style={{ minWidth: minWidth - spacing.md }}>
          <TimeText variant="title" isoDateTime={departureAt} />
          <Text variant="caption" color="caption">
            {parts.origin}
          </Text>
        </Column>
        {!hasLargeText && route}
        <Column align="flex-end" style={{ minWidth }}>
          <Row gap="xxs">
            <TimeText variant="title" isoDateTime={arrivalAt} />
            <DayOffset departureAt={departureAt} arrivalAt={arrivalAt} />
          </Row>
          <Text variant="caption" color="caption">
            {parts.destination}
          </Text>
        </Column>
      </Row>
      {hasLargeText && route}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  // Separates the route from the next leg's times.
  stackedRoute: { marginBottom: spacing.md },
  line: { height: 2, marginVertical: spacing.xxs, borderRadius: radius.pill, backgroundColor: colors.border },
  stop: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.caption,
    backgroundColor: colors.card,
  },
}));
