import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DestinationFare } from '@/api/schema';
import { DestinationImage } from '@/components/map';
import { Badge, Column, Row, Skeleton, SkeletonBlock, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDateRange, formatDuration } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { radius, spacing, useTheme } from '@/theme';

import { isMeetUpFare } from '../meetUp';

const IMAGE_SIZE = { width: 68, height: 60 };

interface DestinationRowProps {
  fare: DestinationFare;
  currency: string;
  isHighlighted: boolean;
  onPress: () => void;
}

export function DestinationRow({ fare, currency, isHighlighted, onPress }: DestinationRowProps) {
  const { t } = useTranslation(['fares', 'flights']);
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { destination, outbound } = fare;
  const area = [destination.region, destination.country].filter(Boolean).join(', ');
  const itinerary = joinDetails(
    formatDateRange(fare.departureDate, fare.returnDate),
    outbound && t('flights:stops', { count: outbound.stopCount }),
    outbound && formatDuration(outbound.durationMinutes),
  );
  const price = formatPrice(fare.price, currency);
  const originFares = (isMeetUpFare(fare) ? fare.originFares : []).map(originFare => ({
    code: originFare.origin.code,
    city: originFare.origin.city,
    price: formatPrice(originFare.price, currency),
  }));
  const totalCaption = originFares.length > 0 && t('meetUp.totalCaption', { count: originFares.length });
  const priceText = (
    <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
      <Text variant="heading" isTabular>
        {price}
      </Text>
      {totalCaption && (
        <Text variant="caption" color="caption">
          {totalCaption}
        </Text>
      )}
    </Column>
  );
  return (
    <Touchable
      label={joinDetails(
        destination.city,
        area,
        itinerary,
        price,
        totalCaption,
        ...originFares.map(values => t('meetUp.originFare', values)),
      )}
      testID="destination-row"
      onPress={onPress}
      style={[styles.row, isHighlighted && { backgroundColor: colors.accentTint }]}
    >
      <Row gap="md" align={hasLargeText ? 'flex-start' : 'center'}>
        <DestinationImage location={destination} style={styles.image} />
        <Column fill>
          <Row gap="md">
            <Column fill>
              <Text variant="value">{destination.city}</Text>
              <Text variant="caption" color="caption" numberOfLines={hasLargeText ? undefined : 1}>
                {area}
              </Text>
            </Column>
            {!hasLargeText && priceText}
          </Row>
          <Text variant="caption" weight="medium" color="secondary">
            {itinerary}
          </Text>
          {hasLargeText && priceText}
        </Column>
      </Row>
      {originFares.length > 0 && (
        <Row wrap gap="xs">
          {originFares.map((values, index) => (
            <Badge key={index} label={t('meetUp.originBadge', values)} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

export function DestinationSkeleton() {
  return (
    <Skeleton>
      {(['55%', '40%', '60%', '45%'] as const).map(width => (
        <Row key={width} gap="md" style={styles.skeletonRow}>
          <SkeletonBlock {...IMAGE_SIZE} borderRadius={radius.inset} />
          <Column fill gap="sm">
            <SkeletonBlock width={width} height={spacing.lg} />
            <SkeletonBlock width="75%" height={spacing.md} />
          </Column>
          <SkeletonBlock width={48} height={spacing.lg} />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  skeletonRow: { paddingVertical: 10 },
  image: { ...IMAGE_SIZE, borderRadius: radius.inset },
});
