import { TimeText } from '@/components/common';
import { Column, Row, Text } from '@/components/ui';
import { formatDate } from '@/i18n/dates';

import type { Stay } from '../segments';

interface EndpointLabels {
  title: string;
  details?: (string | null)[];
}

/** The start and the end of a segment side by side, each in its own local time. */
export function SegmentTimes({
  segment,
  start,
  end,
}: {
  segment: Stay;
  start: EndpointLabels;
  end: EndpointLabels;
}) {
  const endpoints = [
    { ...start, at: segment.startAt, side: 'left' as const },
    { ...end, at: segment.endAt, side: 'right' as const },
  ];
  return (
    <Row gap="md" align="flex-start">
      {endpoints.map(({ title, details = [], at, side }) => (
        <Column key={side} accessible fill align={side === 'left' ? 'flex-start' : 'flex-end'}>
          <Text variant="caption" color="caption" align={side}>
            {title}
          </Text>
          <TimeText isoDateTime={at} variant="hero" isCompact />
          <Text weight="semibold" align={side} isCompact>
            {formatDate(at, 'withWeekday')}
          </Text>
          {details.filter(Boolean).map(detail => (
            <Text key={detail} variant="caption" color="caption" align={side}>
              {detail}
            </Text>
          ))}
        </Column>
      ))}
    </Row>
  );
}
