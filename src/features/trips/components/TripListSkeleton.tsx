import { StyleSheet } from 'react-native';

import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { radius, size, spacing } from '@/theme';

import { COVER_HEIGHT } from './NextTripCard';
import { THUMBNAIL_SIZE } from './TripRow';

function TitleBlocks() {
  return (
    <Column fill gap="sm">
      <SkeletonBlock width="50%" height={16} />
      <SkeletonBlock width="80%" height={12} />
    </Column>
  );
}

export function TripListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <Card style={styles.nextTrip}>
        <SkeletonBlock height={COVER_HEIGHT} borderRadius={0} />
        <Row gap="md" style={styles.nextEntry}>
          <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
          <TitleBlocks />
        </Row>
      </Card>
      {[0, 1].map(index => (
        <Card key={index} style={styles.trip}>
          <SkeletonBlock width={size.tile} height={size.tile} />
          <TitleBlocks />
          <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={radius.tile} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  nextTrip: { gap: 0, padding: 0, overflow: 'hidden' },
  nextEntry: { padding: spacing.lg },
  trip: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, paddingLeft: spacing.lg },
});
