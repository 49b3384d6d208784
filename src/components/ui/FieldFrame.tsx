import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, radius, size, spacing, useTheme } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  error?: string;
  isFocused?: boolean;
}

/** The outline of a field, with the label on it and the error beneath. */
export function FieldFrame({ label, error, isFocused, children }: FieldFrameProps) {
  const { colors } = useTheme();
  const styles = useStyles();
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
        {children}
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
}));
