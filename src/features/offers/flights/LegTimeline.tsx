import { Fragment, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Airline, Flight, Leg, Location } from '@/api/schema';
import { TimeText } from '@/components/common';
import { Column, Row, Text } from '@/components/ui';
import { OfferLayover } from '@/features/connections';
import { countDaysBetween, formatDate, formatDuration } from '@/i18n/dates';
import { getRegionalSettings } from '@/i18n/regionalSettings';
import { joinDetails } from '@/i18n/text';
import { COMPACT_FONT_SCALE, createStyles, radius, spacing, typography } from '@/theme';

import { IconLabel } from '../components/IconLabel';
import { FLIGHT_AMENITIES } from './amenityIcons';

const DOT_SIZE = 10;
const LINE_HEIGHT = typography.body.lineHeight;

export interface FlightLookup {
  airportsByCode: Record<string, Location>;
  airlinesByCode: Record<string, Airline>;
}

export function LegTimeline({ leg, airportsByCode, airlinesByCode }: FlightLookup & { leg: Leg }) {
  const legStart = leg.flights[0].departureAt;
  return (
    <Column>
      {leg.flights.map((flight, index) => {
        const nextFlight = leg.flights.at(index + 1);
        return (
          <Fragment key={flight.departureAt}>
            <TimelineStop
              time={flight.departureAt}
              legStart={legStart}
              airport={airportsByCode[flight.origin]}
              line="flight"
            >
              <FlightFacts flight={flight} airlinesByCode={airlinesByCode} />
            </TimelineStop>
            <TimelineStop
              time={flight.arrivalAt}
              legStart={legStart}
              airport={airportsByCode[flight.destination]}
              line={nextFlight && 'layover'}
            >
              {nextFlight && (
                <OfferLayover
                  inbound={flight}
                  outbound={nextFlight}
                  city={airportsByCode[flight.destination].city}
                />
              )}
            </TimelineStop>
          </Fragment>
        );
      })}
    </Column>
  );
}

interface TimelineStopProps extends PropsWithChildren {
  time: string;
  legStart: string;
  airport: Location;
  /** What follows this stop; absent for the last one. */
  line?: 'flight' | 'layover';
}

function TimelineStop({ time, legStart, airport, line, children }: TimelineStopProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const timeScale = Math.min(fontScale, COMPACT_FONT_SCALE);
  const timeWidth = (getRegionalSettings().uses24HourClock ? 46 : 62) * timeScale;
  // The time and the dot are centred on the city's first line, which scales further than they do.
  const getTopMargin = (height: number) => (LINE_HEIGHT * fontScale - height) / 2;
  const isOtherDay = countDaysBetween(legStart, time) !== 0;
  return (
    <Row gap="sm" align="stretch">
      <TimeText
        isoDateTime={time}
        weight="bold"
        isCompact
        style={{ width: timeWidth, marginTop: getTopMargin(LINE_HEIGHT * timeScale) }}
      />
      <Column align="center" gap="xs">
        <View style={[styles.dot, { marginTop: getTopMargin(DOT_SIZE) }]} />
        {line && <View style={[styles.line, styles[line]]} />}
      </Column>
      <Column fill gap="sm" style={[styles.content, line && styles.spaced]}>
        <Text weight="semibold">
          {airport.city}{' '}
          <Text color="caption">{joinDetails(airport.code, isOtherDay && formatDate(time, 'weekday'))}</Text>
        </Text>
        {children}
      </Column>
    </Row>
  );
}

function FlightFacts({ flight, airlinesByCode }: Pick<FlightLookup, 'airlinesByCode'> & { flight: Flight }) {
  const { t } = useTranslation('flights');
  const styles = useStyles();
  return (
    <Column gap="xxs">
      <Text variant="caption" color="caption">
        {joinDetails(
          `${flight.carrier} ${flight.number}`,
          formatDuration(flight.durationMinutes),
          flight.aircraft,
        )}
      </Text>
      {flight.operatingCarrier !== null && (
        <Text variant="caption" weight="semibold" color="secondary">
          {t('detail.operatedBy', { airline: airlinesByCode[flight.operatingCarrier].name })}
        </Text>
      )}
      <Row wrap style={styles.amenities}>
        {FLIGHT_AMENITIES.filter(({ amenity }) => flight.amenities.includes(amenity)).map(
          ({ amenity, icon }) => (
            <IconLabel key={amenity} variant="caption" icon={icon} label={t(`amenities.${amenity}`)} />
          ),
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  line: { flex: 1, width: 2, borderRadius: radius.pill },
  flight: { backgroundColor: colors.accentMuted },
  layover: { backgroundColor: colors.border },
  content: { paddingLeft: spacing.xs },
  spaced: { paddingBottom: spacing.sm },
  amenities: { columnGap: spacing.sm },
}));
