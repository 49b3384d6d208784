import { TimeText } from '@/components/common';
import { Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDate } from '@/i18n/dates';

import type { Stay } from '../segments';

interface EndpointLabels {
  title: string;
  details?: (string | null)[];
}

/** The start and the end of a segment in their local times: side by side, or stacked with large text. */
export function SegmentTimes({
  segment,
  start,
  end,
}: {
  segment: Stay;
  start: EndpointLabels;
  end: EndpointLabels;
}) {
  const hasLargeText = useHasLargeText();
  const Container = hasLargeText ? Column : Row;
  const endpoints = [
    { ...start, at: segment.startAt, side: 'left' as const },
    { ...end, at: segment.endAt, side: hasLargeText ? ('left' as const) : ('right' as const) },
  ];
  return (
    <Container gap="md" align="flex-start">
      {endpoints.map(({ title, details = [], at, side }) => (
        <Column
          key={title}
          accessible
          fill={!hasLargeText}
          align={side === 'left' ? 'flex-start' : 'flex-end'}
        >
          <Text variant="caption" color="caption" align={side}>
            {title}
          </Text>
          <TimeText isoDateTime={at} variant="hero" isCompact />
          <Text weight="semibold" align={side}>
            {formatDate(at, 'withWeekday')}
          </Text>
          {details.filter(Boolean).map(detail => (
            <Text key={detail} variant="caption" color="caption" align={side}>
              {detail}
            </Text>
          ))}
        </Column>
      ))}
    </Container>
  );
}
