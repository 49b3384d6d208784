import Luggage from 'lucide-react-native/icons/luggage';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Divider, Row, SkeletonBlock, Text, TouchableCard } from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import { DealBadge } from '../components/DealBadge';
import { formatBagLabel } from './bagLabel';
import { getFare, type FlightRow } from './flightRows';
import { formatLegLabel, LegLine } from './LegLine';

interface FlightCardProps {
  row: FlightRow;
  onPress: (row: FlightRow) => void;
}

export const FlightCard = memo(({ row, onPress }: FlightCardProps) => {
  const { t } = useTranslation('offers');
  const [offer] = row.offers;
  const price = formatPrice(offer.price, offer.currency);
  const airlineNames = row.airlines.map(airline => airline.name).join(', ');
  const bagLabel = formatBagLabel(offer);
  return (
    <TouchableCard
      testID="result-row"
      label={joinDetails(price, airlineNames, ...row.legs.map(formatLegLabel), bagLabel)}
      onPress={() => onPress(row)}
      style={styles.card}
    >
      {row.legs.map((leg, index) => (
        <LegLine key={index} leg={leg} />
      ))}
      <Divider />
      <Row gap="md">
        <Column fill gap="xs">
          <Text variant="caption" color="caption">
            {airlineNames}
          </Text>
          <Row gap="xs" wrap>
            <DealBadge offer={offer} />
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
});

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
