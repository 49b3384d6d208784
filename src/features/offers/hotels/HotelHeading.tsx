import { t } from 'i18next';

import { Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { DETAIL_SEPARATOR, joinDetails } from '@/i18n/text';

import { RatingBadge } from '../components/RatingBadge';
import { formatDistance } from '../distance';
import type { HotelRow } from './hotelRows';

const STAR = '★';

function formatHotelDistance({ hotel, destination }: HotelRow): string {
  const distance = formatDistance(hotel.distanceKm);
  return destination.kind === 'airport'
    ? t('hotels:fromAirport', { distance, code: destination.code })
    : t('hotels:fromCentre', { distance });
}

export function formatStarsAndDistance(row: HotelRow): string {
  const { stars } = row.hotel;
  return joinDetails(stars !== null && t('hotels:starCount', { count: stars }), formatHotelDistance(row));
}

export function HotelHeading({ row, variant }: { row: HotelRow; variant: 'title' | 'heading' }) {
  const { name, stars, rating } = row.hotel;
  const hasLargeText = useHasLargeText();
  return (
    <Column>
      <Row gap="sm" align="flex-start" justify="space-between">
        <Text variant={variant}>{name}</Text>
        <RatingBadge rating={rating} hasGrade={!hasLargeText} />
      </Row>
      <Text variant="caption" color="caption" aria-label={formatStarsAndDistance(row)}>
        {stars !== null && (
          <>
            <Text variant="caption" color="warning">
              {STAR.repeat(stars)}
            </Text>
            {DETAIL_SEPARATOR}
          </>
        )}
        {formatHotelDistance(row)}
      </Text>
    </Column>
  );
}
