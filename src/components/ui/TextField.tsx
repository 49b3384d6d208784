import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, fontFamilies, radius, size, spacing, typography, useTheme } from '@/theme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, icon, trailing, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? 'accent' : undefined;
  const stateColor = error ? 'danger' : focusColor;
  return (
    <View style={styles.field}>
      <View style={[styles.outline, { borderColor: colors[stateColor ?? 'strongBorder'] }]}>
        <Text
          variant="caption"
          weight="medium"
          color={stateColor ?? 'caption'}
          isCompact
          aria-hidden
          style={styles.label}
        >
          {label}
        </Text>
        {icon && <Icon icon={icon} color="caption" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.caption}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: spacing.xs, paddingTop: spacing.sm },
  outline: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.inset,
    backgroundColor: colors.card,
  },
  label: {
    position: 'absolute',
    top: -10,
    left: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.title.fontSize,
  },
}));
