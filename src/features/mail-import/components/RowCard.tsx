import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/theme';

/** A card of list rows, which bring their own vertical padding. */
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

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  title: { paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});
