import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { size, spacing, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  trailingIcon?: LucideIcon;
  /** Limits system font scaling, beside other compact text. */
  isCompact?: boolean;
}

export function TextButton({ label, onPress, color = 'accent', trailingIcon, isCompact }: TextButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Text weight="semibold" color={color} isCompact={isCompact}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
