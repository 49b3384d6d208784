import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

export type Fact = [label: string, value: string | null | undefined];

/** One row for each fact that has a value. */
export function FactRows({ facts }: { facts: Fact[] }) {
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Row key={label} accessible wrap justify="space-between" style={styles.row}>
        <Text color="caption">{label}</Text>
        <Text weight="semibold" selectable>
          {value}
        </Text>
      </Row>
    ));
}

const styles = StyleSheet.create({ row: { columnGap: spacing.lg } });
