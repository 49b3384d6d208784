import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

import { getSegmentTitle, type Segment } from '../segments';
import { StartCountdown } from './Countdown';

interface EntryCardProps extends PropsWithChildren {
  segment: Segment;
  label: string;
  /** Absent on a shared trip, whose cards open nothing. */
  onPress?: (segment: Segment) => void;
}

export function EntryCard({ segment, label, onPress, children }: EntryCardProps) {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  if (!onPress) {
    return <View style={styles.card}>{children}</View>;
  }
  return (
    <Touchable
      label={joinDetails(label, segment.isCancelled && t('cancelled'))}
      onPress={() => onPress(segment)}
      style={styles.card}
    >
      {children}
    </Touchable>
  );
}

export function EntryTitle({ segment }: { segment: Segment }) {
  const styles = useStyles();
  return (
    <Text
      variant="title"
      color={segment.isCancelled ? 'caption' : 'text'}
      style={[styles.title, segment.isCancelled && styles.cancelled]}
    >
      {getSegmentTitle(segment)}
    </Text>
  );
}

export function EntryStatus({ segment, at }: { segment: Segment; at: string }) {
  const { t } = useTranslation('trips');
  return segment.isCancelled ? <Badge tone="danger" label={t('cancelled')} /> : <StartCountdown at={at} />;
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  title: { marginTop: 6 },
  cancelled: { textDecorationLine: 'line-through' },
}));
