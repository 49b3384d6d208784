import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { size } from '@/theme';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  variant?: 'body' | 'caption';
}

export function IconLabel({ icon, label, variant = 'body' }: IconLabelProps) {
  return (
    <Row gap={variant === 'body' ? 'sm' : 'xs'} style={styles.row}>
      <Icon icon={icon} size={variant === 'body' ? 16 : size.iconSmall} color="caption" />
      <Text variant={variant} color="secondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%' } });
