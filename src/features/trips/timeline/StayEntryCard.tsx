import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { countDaysBetween, formatTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { radius } from '@/theme';

import { KIND_STYLES } from '../components/kindStyles';
import { SegmentPhoto } from '../components/SegmentPhoto';
import type { Segment } from '../segments';
import type { StayEntry } from './buildTimeline';
import { EntryCard, EntryStatus, EntryTitle } from './EntryCard';

export function StayEntryCard({
  entry,
  onPress,
}: {
  entry: StayEntry;
  onPress?: (segment: Segment) => void;
}) {
  const { t } = useTranslation('trips');
  const { type, at, location, segment } = entry;
  const photoUrl = useHasLargeText() || type !== 'checkIn' ? null : segment.photoUrl;
  const nightCount = type === 'checkIn' ? countDaysBetween(segment.startAt, segment.endAt) : 0;
  const details = joinDetails(
    nightCount > 0 && t('counts.night', { count: nightCount }),
    type === 'pickup' && segment.kind === 'car' && segment.vehicle,
    location.address ?? location.name,
  );
  return (
    <EntryCard
      segment={segment}
      label={joinDetails(t(`timeline.${type}`), segment.name, formatTime(at), details)}
      onPress={onPress}
    >
      <Row gap="md" align="flex-start">
        <Column fill gap="xxs">
          <Row wrap gap="xs" justify="space-between">
            <Badge {...KIND_STYLES[segment.kind]} label={t(`timeline.${type}`)} />
            <EntryStatus segment={segment} at={at} />
          </Row>
          <EntryTitle segment={segment} />
          {details !== '' && (
            <Text variant="caption" color="caption">
              {details}
            </Text>
          )}
        </Column>
        <SegmentPhoto url={photoUrl} style={styles.photo} />
      </Row>
    </EntryCard>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 64, borderRadius: radius.tile } });
