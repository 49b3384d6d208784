import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, fontFamilies, spacing, typography, useTheme } from '@/theme';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';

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
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused}>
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
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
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
