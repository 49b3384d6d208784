import { StyleSheet } from 'react-native';

import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { radius, size, spacing } from '@/theme';

export function InboxSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Card>
      <Skeleton style={styles.rows}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" align="flex-start">
            <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
            <Column fill gap="sm">
              <SkeletonBlock width="45%" height={16} />
              <SkeletonBlock height={12} />
              <SkeletonBlock width="60%" height={12} />
            </Column>
          </Row>
        ))}
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xxl } });
