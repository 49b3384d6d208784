import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size as sizes, spacing, useTheme, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accentFill', content: 'onFill' },
  secondary: { background: 'accentTint', content: 'accent' },
  neutral: { background: 'neutralTint', content: 'text' },
  danger: { background: 'dangerFill', content: 'onFill' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
  /** Limits system font scaling, for a button that shares a header or a footer row. */
  isCompact?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading,
  isCompact,
  disabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      hitSlop={size === 'small' ? spacing.xs : undefined}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      pressedStyle={variant === 'primary' ? { backgroundColor: colors.accentPressed } : undefined}
    >
      {/* Stays in the layout while loading, so that the button keeps its size. */}
      <Row gap="sm" justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon icon={icon} color={content} />}
        <Text
          variant={size === 'large' ? 'title' : 'body'}
          weight="bold"
          color={content}
          align="center"
          isCompact={isCompact}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={content} />}
      </Row>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  large: { minHeight: sizes.button, borderRadius: radius.button },
  medium: { minHeight: sizes.touchTarget, borderRadius: radius.inset },
  small: { minHeight: sizes.chip, borderRadius: radius.pill },
  hidden: { opacity: 0 },
});
