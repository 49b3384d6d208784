import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Divider, Row, SkeletonBlock, Text, TouchableCard } from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { radius, spacing } from '@/theme';

import { DealBadge } from '../components/DealBadge';
import { formatRatingLabel, RatingBadge } from '../components/RatingBadge';
import { RowFooter } from '../components/RowFooter';
import type { RowCardProps } from '../resultKind';
import { CarDrawing } from './CarDrawing';
import { CarFeatures, listCarFeatures } from './CarFeatures';
import { getCarRate, type CarRow } from './carRows';

const DRAWING_WIDTH = 136;

export function CarCard({ row, onPress }: RowCardProps<CarRow>) {
  const { t } = useTranslation(['cars', 'offers']);
  const { car, offers } = row;
  const [offer] = offers;
  const rate = getCarRate(offer);
  const className = t(`classes.${car.carClass}`);
  const model = t('orSimilar', { model: car.model });
  const cancellationLabel = rate.freeCancellationUntil ? t('offers:cancellation.free') : undefined;
  const mileageLabel = rate.includedKm === null ? t('unlimitedMileage') : undefined;
  return (
    <TouchableCard
      testID="result-row"
      label={joinDetails(
        formatPrice(offer.price, offer.currency),
        className,
        model,
        ...listCarFeatures(car).map(({ label }) => label),
        car.supplierName,
        formatRatingLabel(car.rating),
        offer.dealType !== 'none' && t(`offers:deals.${offer.dealType}`),
        cancellationLabel,
        mileageLabel,
      )}
      onPress={() => onPress(row)}
      style={styles.card}
    >
      <DealBadge offer={offer} publicOffer={offers.find(({ dealType }) => dealType === 'none')} />
      <Row gap="sm">
        <Column fill gap="xxs">
          <Text variant="title">{className}</Text>
          <Text variant="caption" color="caption">
            {model}
          </Text>
        </Column>
        <CarDrawing carClass={car.carClass} width={DRAWING_WIDTH} />
      </Row>
      <CarFeatures car={car} variant="caption" />
      <Divider />
      <RowFooter
        offer={offer}
        unitPrice={t('perDay', { price: formatPrice(row.price / row.dayCount, offer.currency) })}
      >
        <Row gap="sm" style={styles.supplier}>
          <RatingBadge rating={car.rating} />
          <Text variant="caption" color="secondary">
            {joinDetails(car.supplierName, t(`access.${car.pickup.access}`))}
          </Text>
        </Row>
        {cancellationLabel !== undefined && <Badge tone="success" label={cancellationLabel} />}
        {mileageLabel !== undefined && <Badge label={mileageLabel} />}
      </RowFooter>
    </TouchableCard>
  );
}

export function CarCardSkeleton() {
  return (
    <Card>
      <Row gap="lg">
        <Column fill gap="sm">
          <SkeletonBlock width="50%" height={18} />
          <SkeletonBlock width="85%" height={12} />
        </Column>
        <SkeletonBlock width={DRAWING_WIDTH} height={50} borderRadius={radius.inset} />
      </Row>
      <SkeletonBlock width="65%" height={12} />
      <Row justify="space-between">
        <SkeletonBlock width={150} height={22} />
        <SkeletonBlock width={64} height={28} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  supplier: { width: '100%', marginBottom: spacing.xxs },
});
