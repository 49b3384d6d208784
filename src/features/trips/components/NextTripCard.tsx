import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripSummary } from '@/api/schema';
import { Badge, Card, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device/DeviceContext';
import { useClockValue } from '@/hooks/useClockValue';
import { countMinutesBetween, formatCountdown } from '@/i18n/countdown';
import { joinDetails } from '@/i18n/text';
import { heroGradient, spacing } from '@/theme';

import type { Segment } from '../segments';
import { describeTrip } from '../tripSummary';
import { NextEntryRow } from './NextEntryRow';
import { TripImage } from './TripImage';

export const COVER_HEIGHT = 176;

interface NextTripCardProps {
  trip: TripSummary;
  segments?: Segment[];
  onOpenTrip: () => void;
  onOpenSegment: (segment: Segment) => void;
}

/** `segments` have live times, unlike `trip`. */
function getStartTime(trip: TripSummary, segments: Segment[] = []): number {
  const startTimes = segments
    .filter(segment => !segment.isCancelled)
    .map(segment => Date.parse(segment.startAt));
  return startTimes.length > 0 ? Math.min(...startTimes) : Date.parse(trip.startAt);
}

function TripCountdown({ trip, segments }: Pick<NextTripCardProps, 'trip' | 'segments'>) {
  const { t } = useTranslation('trips');
  const startTime = getStartTime(trip, segments);
  const duration = useClockValue(
    now => startTime > now && formatCountdown(countMinutesBetween(now, startTime)),
  );
  return duration ? (
    <Badge
      tone="accent"
      label={t(trip.segmentCounts.flight > 0 ? 'list.leavesIn' : 'list.startsIn', { duration })}
    />
  ) : (
    <Badge tone="success" label={t('list.underWay')} />
  );
}

export function NextTripCard({ trip, segments, onOpenTrip, onOpenSegment }: NextTripCardProps) {
  const { Gradient } = useDevice();
  const description = describeTrip(trip);
  return (
    <Card style={styles.card}>
      <Touchable label={joinDetails(trip.title, description)} onPress={onOpenTrip} style={styles.cover}>
        <TripImage destination={trip.destination} style={StyleSheet.absoluteFill} />
        <Gradient colors={heroGradient} direction="vertical" style={styles.gradient} />
        <TripCountdown trip={trip} segments={segments} />
        <View>
          <Text variant="display" color="onFill" numberOfLines={2}>
            {trip.title}
          </Text>
          <Text weight="medium" color="onFill">
            {description}
          </Text>
        </View>
      </Touchable>
      {segments && <NextEntryRow segments={segments} onPress={onOpenSegment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  gradient: { position: 'absolute', top: '35%', right: 0, bottom: 0, left: 0 },
  cover: { minHeight: COVER_HEIGHT, justifyContent: 'space-between', gap: spacing.xxl, padding: spacing.lg },
});
