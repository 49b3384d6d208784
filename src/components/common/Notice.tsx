import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, TextButton, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { radius, size, spacing, useTheme, type Tone } from '@/theme';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** Limits system font scaling. */
  isCompact?: boolean;
  action?: { label: string; onPress: () => void };
  /** Adds a close button. Its `label` is for screen readers. */
  dismissal?: { label: string; onPress: () => void };
}

/** A tinted message with an optional action. */
export function Notice({ icon, message, tone = 'warning', isCompact, action, dismissal }: NoticeProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  // The accent tint is indistinguishable from the light page.
  const backgroundColor = tone === 'accent' ? colors.accentRange : colors[`${tone}Tint`];
  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Row fill wrap justify="flex-end" style={styles.content}>
        <Row gap="sm" style={[styles.message, hasLargeText && styles.fullWidth]}>
          <Icon icon={icon} color={tone} />
          <Text weight={action ? 'medium' : 'semibold'} color={tone} isCompact={isCompact}>
            {message}
          </Text>
        </Row>
        {action && <TextButton color={tone} {...action} />}
      </Row>
      {dismissal && (
        <Touchable {...dismissal} style={styles.closeButton}>
          <Icon icon={X} size={16} color={tone} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radius.inset },
  content: { columnGap: spacing.md },
  closeButton: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.md,
  },
  message: { flexGrow: 1, flexBasis: '65%', minHeight: size.touchTarget, paddingVertical: spacing.sm },
  fullWidth: { flexBasis: '100%' },
});
