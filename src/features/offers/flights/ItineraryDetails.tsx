import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AirlineTile } from '@/components/common';
import { Card, Column, Divider, Icon, ListRow } from '@/components/ui';
import { formatDate, formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import type { OfferDetailProps } from '../resultKind';
import { indexBy } from '../resultRows';
import type { FlightRow, LegSummary } from './flightRows';
import { LegTimeline, type FlightLookup } from './LegTimeline';

export function ItineraryDetails({ results, row }: OfferDetailProps<FlightRow>) {
  const lookup: FlightLookup = {
    airportsByCode: indexBy(results.airports, airport => airport.code),
    airlinesByCode: indexBy(results.airlines, airline => airline.code),
  };
  return (
    <Card style={styles.card}>
      {row.legs.map((leg, index) => (
        <Fragment key={leg.id}>
          {index > 0 && <Divider />}
          <CollapsibleLeg leg={leg} lookup={lookup} isInitiallyExpanded={index === 0} />
        </Fragment>
      ))}
    </Card>
  );
}

interface CollapsibleLegProps {
  leg: LegSummary;
  lookup: FlightLookup;
  isInitiallyExpanded: boolean;
}

function CollapsibleLeg({ leg, lookup, isInitiallyExpanded }: CollapsibleLegProps) {
  const { t } = useTranslation(['flights', 'common', 'connections']);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { flights } = leg;
  const origin = lookup.airportsByCode[flights[0].origin].city;
  const destination = lookup.airportsByCode[flights[flights.length - 1].destination].city;
  return (
    <Column gap="xs" style={isExpanded && styles.expandedLeg}>
      <ListRow
        leading={<AirlineTile airline={leg.mainAirline} />}
        title={t('common:route', { origin, destination })}
        subtitle={joinDetails(
          formatDate(flights[0].departureAt, 'withWeekday'),
          formatDuration(leg.durationMinutes),
          t('stops', { count: flights.length - 1 }),
          leg.hasSelfTransfer && !isExpanded && t('connections:selfTransfer.label'),
        )}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="caption" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <LegTimeline leg={leg} {...lookup} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.sm },
  expandedLeg: { paddingBottom: spacing.sm },
});
