import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AirportVenue } from '@/api/schema';
import { Badge, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { describeOpenState } from '../venues/openingHours';
import { getVenueSide } from '../venues/venueRows';

const SIDE_TONES = { airside: 'success', landside: 'warning', unknown: 'neutral' } as const;

/** The venue's side of security, and whether it is open at `minuteOfWeek`. */
export function VenueStatus({ venue, minuteOfWeek }: { venue: AirportVenue; minuteOfWeek: number }) {
  const { t } = useTranslation('airportGuide');
  const side = getVenueSide(venue);
  return (
    <Row wrap style={styles.row}>
      <Badge label={t(`venues.sides.${side}`)} tone={SIDE_TONES[side]} />
      {venue.weeklyHours && (
        <Text variant="caption" color="secondary">
          {describeOpenState(venue.weeklyHours, minuteOfWeek)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: spacing.xxs, columnGap: spacing.sm } });
