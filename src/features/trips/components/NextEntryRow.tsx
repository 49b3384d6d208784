import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, LinkRow } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { formatDate, formatTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import type { Segment } from '../segments';
import { buildTimeline, findNextEntry, listSegmentEntries } from '../timeline/buildTimeline';
import { KIND_STYLES } from './kindStyles';
import { NextFlightRow } from './NextFlightRow';

/** The flight in progress, or else what the traveller does next. */
export function NextEntryRow({
  segments,
  onPress,
}: {
  segments: Segment[];
  onPress: (segment: Segment) => void;
}) {
  const { t } = useTranslation('trips');
  const days = useMemo(() => buildTimeline(segments), [segments]);
  const entryKey = useClockValue(now => findNextEntry(days, now)?.key);
  const entry = segments.flatMap(listSegmentEntries).find(({ key }) => key === entryKey);
  if (!entry) {
    return null;
  }
  const date = formatDate(entry.at, 'withWeekday');
  const time = formatTime(entry.at);
  if (entry.type !== 'flight') {
    return (
      <View style={styles.row}>
        <LinkRow
          leading={<IconTile {...KIND_STYLES[entry.segment.kind]} />}
          title={joinDetails(t(`timeline.${entry.type}`), time)}
          subtitle={joinDetails(date, entry.segment.name)}
          onPress={() => onPress(entry.segment)}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <NextFlightRow flight={entry.segment} onPress={() => onPress(entry.segment)} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
