import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GateTimes } from '@/api/schema';
import { Text } from '@/components/ui';
import { formatTime } from '@/i18n/dates';

import { isOffSchedule } from '../liveFlight';

/** The scheduled time, struck through. Renders nothing while that is still the expected time. */
export function ScheduledTime({ times, isCompact }: { times?: GateTimes; isCompact?: boolean }) {
  const { t } = useTranslation('flightStatus');
  if (!times || !isOffSchedule(times)) {
    return null;
  }
  const time = formatTime(times.scheduledAt);
  return (
    <Text
      variant="caption"
      color="caption"
      aria-label={t('times.scheduledFor', { time })}
      isTabular
      isCompact={isCompact}
      style={styles.time}
    >
      {time}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { textDecorationLine: 'line-through' } });
