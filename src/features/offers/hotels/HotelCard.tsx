import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemotePhoto } from '@/components/common';
import { Badge, Card, Column, Row, SkeletonBlock, TouchableCard } from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import { DealBadge } from '../components/DealBadge';
import { formatRatingLabel } from '../components/RatingBadge';
import { RowFooter } from '../components/RowFooter';
import type { RowCardProps } from '../resultKind';
import { listAmenities } from './hotelAmenities';
import { formatStarsAndDistance, HotelHeading } from './HotelHeading';
import { getHotelRate, type HotelRow } from './hotelRows';

const PHOTO_HEIGHT = 150;
const MAX_BADGE_COUNT = 2;

export function HotelCard({ row, onPress }: RowCardProps<HotelRow>) {
  const { t } = useTranslation(['hotels', 'offers']);
  const { hotel, offers } = row;
  const [offer] = offers;
  const rate = getHotelRate(offer);
  const publicOffer = offers.find(
    other => other.dealType === 'none' && getHotelRate(other).roomId === rate.roomId,
  );
  const cancellationLabel = rate.freeCancellationUntil ? t('offers:cancellation.free') : undefined;
  const featureLabels = [
    ...(rate.hasBreakfast ? [t('breakfast')] : []),
    ...listAmenities(hotel).map(({ amenity }) => t(`amenities.${amenity}`)),
  ].slice(0, cancellationLabel ? MAX_BADGE_COUNT - 1 : MAX_BADGE_COUNT);
  return (
    <TouchableCard
      testID="result-row"
      label={joinDetails(
        formatPrice(offer.price, offer.currency),
        hotel.name,
        formatStarsAndDistance(row),
        formatRatingLabel(hotel.rating),
        offer.dealType !== 'none' && t(`offers:deals.${offer.dealType}`),
        cancellationLabel,
        ...featureLabels,
      )}
      onPress={() => onPress(row)}
      style={styles.card}
    >
      <RemotePhoto url={hotel.photoUrls[0]} style={styles.photo} />
      <View style={styles.deal}>
        <DealBadge offer={offer} publicOffer={publicOffer} />
      </View>
      <Column gap="xs" style={styles.content}>
        <HotelHeading row={row} variant="title" />
        <RowFooter
          offer={offer}
          unitPrice={t('perNight', { price: formatPrice(row.price / row.nightCount, offer.currency) })}
        >
          {cancellationLabel !== undefined && <Badge tone="success" label={cancellationLabel} />}
          {featureLabels.map(label => (
            <Badge key={label} label={label} />
          ))}
        </RowFooter>
      </Column>
    </TouchableCard>
  );
}

export function HotelCardSkeleton() {
  return (
    <Card style={styles.card}>
      <SkeletonBlock height={PHOTO_HEIGHT} borderRadius={0} />
      <Column gap="md" style={styles.content}>
        <SkeletonBlock width="60%" height={18} />
        <SkeletonBlock width="45%" height={12} />
        <Row justify="space-between">
          <SkeletonBlock width={110} height={22} />
          <SkeletonBlock width={64} height={28} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  photo: { height: PHOTO_HEIGHT },
  deal: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
