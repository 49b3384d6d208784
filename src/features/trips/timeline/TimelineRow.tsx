import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';

import { TimeText } from '@/components/common';
import { Column, Row, Text } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { createStyles, radius, spacing } from '@/theme';

import { LaterFlightsButton } from '../components/LaterFlightsButton';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { needsReplacement } from '../liveSegments';
import type { Segment } from '../segments';
import type { TimelineEntry } from './buildTimeline';
import { FlightEntryCard } from './FlightEntryCard';
import { LayoverCard } from './LayoverCard';
import type { Layover } from './layovers';
import { StayEntryCard } from './StayEntryCard';

interface TimelineRowProps {
  entry: TimelineEntry;
  onOpenSegment?: (segment: Segment) => void;
  onOpenLayoverGuide?: (layover: Layover) => void;
}

function renderCard({ entry, onOpenSegment, onOpenLayoverGuide }: TimelineRowProps) {
  switch (entry.type) {
    case 'layover':
      return <LayoverCard layover={entry.layover} onOpenGuide={onOpenLayoverGuide} />;
    case 'flight':
      return (
        <>
          <FlightEntryCard flight={entry.segment} onPress={onOpenSegment} />
          {onOpenSegment && needsReplacement(entry.segment, Date.now()) && (
            <LaterFlightsButton flightKey={entry.segment.flightKey} variant="secondary" size="medium" />
          )}
        </>
      );
    default:
      return <StayEntryCard entry={entry} onPress={onOpenSegment} />;
  }
}

function TimelineDot({ at }: { at: string }) {
  const styles = useStyles();
  const hasStarted = useClockValue(now => Date.parse(at) <= now);
  return <View style={[styles.dot, hasStarted && styles.startedDot]} />;
}

/** One new status rebuilds every entry, so the props are compared by value. */
function arePropsEqual(previousProps: TimelineRowProps, nextProps: TimelineRowProps): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

/** In a narrow window, the time moves from its own column to above the card. */
export const TimelineRow = memo(function TimelineRowContent(props: TimelineRowProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { type, at, location } = props.entry;
  const time = type !== 'layover' && (
    <>
      <TimeText isoDateTime={at} weight="bold" />
      {/* A single word shrinks to fit; with a second line it would break in the middle. */}
      <Text
        variant="caption"
        color="caption"
        align="right"
        numberOfLines={/[\s-]/.test(location.city) ? 2 : 1}
        adjustsFontSizeToFit
      >
        {location.city}
      </Text>
    </>
  );
  return (
    <Row align="stretch">
      {!isNarrow && (
        <Column align="flex-end" style={styles.time}>
          {time}
        </Column>
      )}
      <View style={styles.rail}>
        <View style={styles.line} />
        {type !== 'layover' && <TimelineDot at={at} />}
      </View>
      <Column fill gap="xs" style={styles.card}>
        {isNarrow && time && (
          <Row wrap gap="sm" style={styles.stackedTime}>
            {time}
          </Row>
        )}
        {renderCard(props)}
      </Column>
    </Row>
  );
}, arePropsEqual);

const useStyles = createStyles(colors => ({
  time: { width: 66, paddingTop: 14 },
  stackedTime: { minHeight: 36, paddingTop: spacing.md },
  rail: { width: 24, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  dot: {
    position: 'absolute',
    top: 19,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.strongBorder,
  },
  startedDot: { backgroundColor: colors.accentFill },
  card: { paddingBottom: spacing.sm },
}));
