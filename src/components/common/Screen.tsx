import type { PropsWithChildren, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { createStyles, spacing, useTheme } from '@/theme';

/** The root of every screen: a header, then a body, then an optional footer. It shrinks for the keyboard. */
export function Screen({
  children,
  background = 'page',
}: PropsWithChildren<{ background?: 'page' | 'card' }>) {
  const { colors } = useTheme();
  const styles = useStyles();
  // Android draws edge to edge and does not resize the window, so both platforms need the padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colors[background] }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function ScreenBody({
  onRefresh,
  isRefreshing = false,
  contentContainerStyle,
  ...props
}: ScreenBodyProps) {
  const styles = useStyles();
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      contentContainerStyle={[styles.body, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An open keyboard covers the bottom inset.
  const paddingBottom = useIsKeyboardVisible() ? spacing.md : Math.max(insets.bottom, spacing.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
