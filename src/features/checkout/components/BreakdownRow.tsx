import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface BreakdownRowProps {
  label: string;
  value: string;
  isFavorable?: boolean;
  isTotal?: boolean;
}

export function BreakdownRow({ label, value, isFavorable, isTotal }: BreakdownRowProps) {
  return (
    <Row accessible wrap style={styles.row}>
      <Text variant={isTotal ? 'title' : 'body'} color={isTotal ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'headline' : 'body'}
        weight={isTotal ? 'bold' : 'semibold'}
        color={isFavorable ? 'success' : 'text'}
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg },
  // Keeps an amount in its column when it wraps below the label.
  value: { marginLeft: 'auto' },
});
