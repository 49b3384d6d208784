import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Skeleton, SkeletonBlock, Text } from '@/components/ui';
import { radius, size, spacing } from '@/theme';

/** A card for ListRows, which bring their own vertical padding. */
export function RowCard({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </Card>
  );
}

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

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.sm },
  title: { paddingTop: spacing.sm },
  skeleton: { gap: spacing.md },
});
