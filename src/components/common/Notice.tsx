import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, TextButton } from '@/components/ui';
import { radius, size, spacing, useTheme, type Tone } from '@/theme';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A tinted one-line message with an optional action. */
export function Notice({ icon, message, tone = 'warning', action }: NoticeProps) {
  const { colors } = useTheme();
  return (
    <Row wrap justify="flex-end" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row gap="sm" style={styles.message}>
        <Icon icon={icon} color={tone} />
        <Text weight="semibold" color={tone}>
          {message}
        </Text>
      </Row>
      {action && <TextButton color={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { columnGap: spacing.md, paddingHorizontal: spacing.md, borderRadius: radius.inset },
  message: { flexGrow: 1, flexBasis: '65%', minHeight: size.touchTarget, paddingVertical: spacing.sm },
});
