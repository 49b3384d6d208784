import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import { dealGradient, radius, size, spacing, useTheme, type Tone } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone | 'deal';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon, trailingIcon }: BadgeProps) {
  const { colors } = useTheme();
  const { Gradient } = useDevice();
  const contentColor = tone === 'deal' ? 'onFill' : tone;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[tone === 'deal' ? 'accentFill' : (`${tone}Tint` as const)] },
      ]}
    >
      {tone === 'deal' && (
        <Gradient colors={dealGradient} direction="horizontal" style={StyleSheet.absoluteFill} />
      )}
      {icon && <Icon icon={icon} size={size.iconSmall} color={contentColor} />}
      <Text variant="caption" weight="bold" color={contentColor}>
        {label}
      </Text>
      {trailingIcon && (
        <View style={styles.trailingIcon}>
          <Icon icon={trailingIcon} size={size.iconSmall} color={contentColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
  trailingIcon: { marginHorizontal: -spacing.xs },
});
