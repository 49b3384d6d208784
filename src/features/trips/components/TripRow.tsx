import { useTranslation } from 'react-i18next';

import type { TripSummary } from '@/api/schema';
import { Column, Text, TouchableCard } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { countMinutesBetween } from '@/i18n/countdown';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

import { describeTrip } from '../tripSummary';
import { TripImage } from './TripImage';

export const THUMBNAIL_SIZE = 56;

function DayCountdown({ startAt }: { startAt: string }) {
  const { t } = useTranslation('trips');
  const hourCount = useClockValue(now => Math.max(Math.ceil(countMinutesBetween(now, startAt) / 60), 0));
  if (hourCount === 0) {
    return (
      <Text variant="title" color="accent" isCompact>
        {t('list.now')}
      </Text>
    );
  }
  const [unit, count] =
    hourCount < 24 ? (['hours', hourCount] as const) : (['days', Math.round(hourCount / 24)] as const);
  return (
    <>
      <Text variant="headline" color="accent" isTabular isCompact>
        {count}
      </Text>
      <Text variant="caption" color="caption" isCompact>
        {t(`list.${unit}`, { count })}
      </Text>
    </>
  );
}

export function TripRow({
  trip,
  isPast,
  onPress,
}: {
  trip: TripSummary;
  isPast: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const description = describeTrip(trip);
  const year = trip.startDate.slice(0, 4);
  return (
    <TouchableCard
      label={joinDetails(trip.title, description, isPast && year)}
      onPress={onPress}
      style={styles.card}
    >
      <Column
        align="center"
        justify="center"
        style={[styles.countdown, hasLargeText && styles.wideCountdown]}
      >
        {isPast ? (
          <Text weight="bold" color="caption" isTabular isCompact>
            {year}
          </Text>
        ) : (
          <DayCountdown startAt={trip.startAt} />
        )}
      </Column>
      <Column fill gap="xxs">
        <Text variant="title" numberOfLines={2}>
          {trip.title}
        </Text>
        <Text variant="caption" color="caption">
          {description}
        </Text>
      </Column>
      {!hasLargeText && <TripImage destination={trip.destination} style={styles.image} />}
    </TouchableCard>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.md,
  },
  countdown: {
    minWidth: 56,
    minHeight: 42,
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  wideCountdown: { minWidth: 68 },
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.tile },
}));
