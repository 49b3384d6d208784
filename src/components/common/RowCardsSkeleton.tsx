import { StyleSheet } from 'react-native';

import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { radius, size, spacing } from '@/theme';

/** One card for each entry of `rowCounts`, with that many rows of a tile and two lines. */
export function RowCardsSkeleton({ rowCounts }: { rowCounts: number[] }) {
  return (
    <Skeleton style={styles.skeleton}>
      {rowCounts.map((rowCount, cardIndex) => (
        <Card key={cardIndex}>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <Row key={rowIndex} gap="md">
              <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
              <Column fill gap="sm">
                <SkeletonBlock width="45%" height={spacing.lg} />
                <SkeletonBlock width="70%" height={spacing.md} />
              </Column>
            </Row>
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
