import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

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

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.sm },
  title: { paddingTop: spacing.sm },
});
