import { StyleSheet } from 'react-native';

import type { DestinationFare } from '@/api/schema';
import { DestinationImage } from '@/components/map';
import { Column, Row, Skeleton, SkeletonBlock, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDateRange } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { radius, spacing, useTheme } from '@/theme';

const IMAGE_SIZE = { width: 68, height: 60 };

interface DestinationRowProps {
  fare: DestinationFare;
  currency: string;
  isHighlighted: boolean;
  onPress: () => void;
}

export function DestinationRow({ fare, currency, isHighlighted, onPress }: DestinationRowProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { destination } = fare;
  const area = [destination.region, destination.country].filter(Boolean).join(', ');
  const dates = formatDateRange(fare.departureDate, fare.returnDate);
  const price = formatPrice(fare.price, currency);
  const priceText = (
    <Text variant="heading" isTabular style={styles.price}>
      {price}
    </Text>
  );
  return (
    <Touchable
      label={joinDetails(destination.city, area, dates, price)}
      testID="destination-row"
      onPress={onPress}
      style={[styles.row, isHighlighted && { backgroundColor: colors.accentTint }]}
    >
      <DestinationImage location={destination} style={styles.image} />
      <Column fill>
        <Text variant="value">{destination.city}</Text>
        <Text variant="caption" color="caption" numberOfLines={hasLargeText ? undefined : 1}>
          {area}
        </Text>
        <Text variant="caption" weight="medium" color="secondary">
          {dates}
        </Text>
        {hasLargeText && priceText}
      </Column>
      {!hasLargeText && priceText}
    </Touchable>
  );
}

export function DestinationSkeleton() {
  return (
    <Skeleton>
      {(['55%', '40%', '60%', '45%'] as const).map(width => (
        <Row key={width} style={[styles.row, styles.skeletonRow]}>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  skeletonRow: { paddingHorizontal: 0 },
  image: { ...IMAGE_SIZE, borderRadius: radius.inset },
  price: { flexShrink: 0 },
});
