import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { createStyles, radius, size, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** A checkbox toggles, a radio is one of several and is filled when selected, a button opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  hasChevron?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  icon,
  trailingIcon,
  hasChevron,
}: ChipProps) {
  const styles = useStyles();
  const selectedColor = role === 'radio' ? 'onFill' : 'accent';
  const color = isSelected ? selectedColor : 'secondary';
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && (role === 'radio' ? styles.filled : styles.tinted)]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text weight="semibold" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={size.iconSmall} color={color} />}
      {hasChevron && <Icon icon={ChevronDown} size={size.iconSmall} color={color} />}
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that includes the screen gutter. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  chip: {
    minHeight: size.chip,
    // Wraps a label that is wider than its row.
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    // A pill on one line; a wrapped label would run into a pill's corners.
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tinted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  filled: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
