import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Divider, Row, SkeletonBlock, Text, TouchableCard } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import { DealBadge } from '../components/DealBadge';
import type { RowCardProps } from '../resultKind';
import { formatBagLabel } from './bagLabel';
import { getFare, type FlightRow } from './flightRows';
import { formatLegLabel, LegLine } from './LegLine';
import { SelfTransferBadge } from './SelfTransferBadge';

export function FlightCard({ row, onPress }: RowCardProps<FlightRow>) {
  const { t } = useTranslation(['offers', 'flights', 'connections']);
  const [offer] = row.offers;
  const price = formatPrice(offer.price, offer.currency);
  const airlineNames = row.airlines.map(airline => airline.name).join(', ');
  const bagLabel = formatBagLabel(offer);
  const nearbyCount = row.nearbyAirportCodes.length;
  const nearbyLabel =
    nearbyCount > 0
      ? t('flights:nearbyAirports', { count: nearbyCount, codes: row.nearbyAirportCodes.join(', ') })
      : undefined;
  return (
    <TouchableCard
      testID="result-row"
      label={joinDetails(
        price,
        airlineNames,
        ...row.legs.map(formatLegLabel),
        row.hasSelfTransfer && t('connections:selfTransfer.label'),
        nearbyLabel,
        bagLabel,
      )}
      onPress={() => onPress(row)}
      style={styles.card}
    >
      {row.legs.map((leg, index) => (
        <Column key={index}>
          {row.isMultiCity && (
            <Text variant="caption" weight="semibold" color="secondary">
              {formatDate(leg.flights[0].departureAt, 'withWeekday')}
            </Text>
          )}
          <LegLine leg={leg} />
        </Column>
      ))}
      <Divider />
      <Row gap="md">
        <Column fill gap="xs">
          <Text variant="caption" color="caption">
            {airlineNames}
          </Text>
          <Row gap="xs" wrap>
            <DealBadge offer={offer} />
            {row.hasSelfTransfer && <SelfTransferBadge />}
            {nearbyLabel !== undefined && <Badge icon={MapPin} label={nearbyLabel} tone="warning" />}
            {bagLabel !== undefined && (
              <Badge
                icon={Luggage}
                label={bagLabel}
                tone={getFare(offer).bagFee === null ? 'warning' : 'neutral'}
              />
            )}
          </Row>
        </Column>
        <Column align="flex-end">
          <Text variant="headline" isTabular>
            {price}
          </Text>
          <Text variant="caption" color="caption">
            {t('siteCount', { count: new Set(row.offers.map(({ providerCode }) => providerCode)).size })}
          </Text>
        </Column>
      </Row>
    </TouchableCard>
  );
}

export function FlightCardSkeleton() {
  return (
    <Card>
      {[0, 1].map(legIndex => (
        <Row key={legIndex} gap="lg">
          <SkeletonBlock width={32} height={32} />
          <SkeletonBlock width={52} height={22} />
          <Column fill>
            <SkeletonBlock height={8} />
          </Column>
          <SkeletonBlock width={52} height={22} />
        </Row>
      ))}
      <Row justify="space-between">
        <SkeletonBlock width={120} height={14} />
        <SkeletonBlock width={64} height={24} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, paddingVertical: spacing.md } });
