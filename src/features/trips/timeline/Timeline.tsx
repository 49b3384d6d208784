import { useMemo, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text, ScrollingTabs } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { spacing } from '@/theme';

import type { Segment } from '../segments';
import { buildTimeline, findNextEntry, type TimelineDay } from './buildTimeline';
import type { Layover } from './layovers';
import { TimelineRow } from './TimelineRow';

// A day's tab is selected once its heading is this close to the top.
const SELECTION_MARGIN = 48;

interface TimelineProps {
  segments: Segment[];
  header?: ReactNode;
  footer?: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpenSegment?: (segment: Segment) => void;
  onOpenLayoverGuide?: (layover: Layover) => void;
}

function findCurrentDay(days: TimelineDay[]): TimelineDay {
  const nextEntry = findNextEntry(days, Date.now());
  return days.find(day => nextEntry && day.entries.includes(nextEntry)) ?? days[0];
}

/** All days in one list, which opens at the next entry. The tabs scroll to a day and follow the scrolling. */
export function Timeline({
  segments,
  header,
  footer,
  isRefreshing,
  onRefresh,
  onOpenSegment,
  onOpenLayoverGuide,
}: TimelineProps) {
  const days = useMemo(() => buildTimeline(segments), [segments]);
  const [selectedKey, setSelectedKey] = useState(() => findCurrentDay(days).key);
  const scrollViewRef = useRef<ScrollView>(null);
  const dayOffsetsRef = useRef<Record<string, number>>({});
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;

  function selectDay(key: string) {
    setSelectedKey(key);
    scrollViewRef.current?.scrollTo({
      y: key === days[0].key ? 0 : dayOffsetsRef.current[key] - spacing.md,
      animated: false,
    });
  }

  function recordDayOffset(key: string, offset: number) {
    const isFirstLayout = !(key in dayOffsetsRef.current);
    dayOffsetsRef.current[key] = offset;
    if (isFirstLayout && key === selectedKey) {
      selectDay(key);
    }
  }

  function followScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    // The last days cannot reach the top, so one that was chosen by its tab stays selected.
    if (isAtEnd && dayOffsetsRef.current[selectedKey] > contentOffset.y) {
      return;
    }
    const topDay = days
      .filter(day => dayOffsetsRef.current[day.key] <= contentOffset.y + SELECTION_MARGIN)
      .pop();
    setSelectedKey((topDay ?? days[0]).key);
  }

  return (
    <>
      {days.length > 1 && (
        <ScrollingTabs
          tabs={days.map(({ key, date }) => ({
            value: key,
            label: formatDate(date, 'weekday'),
            detail: formatDate(date),
          }))}
          value={days.some(day => day.key === selectedKey) ? selectedKey : days[0].key}
          onChange={selectDay}
        />
      )}
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={50}
        onScroll={event => followScroll(event.nativeEvent)}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {header}
        {/* One flat list, so that a row keeps its open sheet when a delay moves it to another day. */}
        {days.flatMap(day => [
          <View key={day.key} onLayout={event => recordDayOffset(day.key, event.nativeEvent.layout.y)}>
            <Text variant="title" role="heading" style={styles.dayHeading}>
              {formatDate(day.date, 'dayHeading')}
            </Text>
          </View>,
          ...day.entries.map(entry => (
            <View key={entry.key} style={styles.row}>
              <TimelineRow
                entry={entry}
                onOpenSegment={onOpenSegment}
                onOpenLayoverGuide={onOpenLayoverGuide}
              />
            </View>
          )),
        ])}
        {footer}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  dayHeading: { marginBottom: spacing.sm },
  // Cancels the gap, so that the line through a day's rows is continuous.
  row: { marginTop: -spacing.md },
});
