import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui';
import { spacing } from '@/theme';

import { ModalHeader } from './ModalHeader';
import { PopupFrame } from './PopupFrame';

export interface PopupProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/**
 * A picker's frame. Keep the draft value in a component inside it: that state resets on each opening, and a
 * TextInput loses its caret when its value passes through the portal.
 */
export function Popup({
  isOpen,
  title,
  onClose,
  style,
  children,
}: PropsWithChildren<PopupProps & { style?: StyleProp<ViewStyle> }>) {
  return (
    <PopupFrame isOpen={isOpen} label={title} onClose={onClose} style={style}>
      <ModalHeader title={title} onClose={onClose} />
      {children}
    </PopupFrame>
  );
}

/** Scrolling content of a Popup, above an optional fixed button. */
export function PopupBody({ action, children }: PropsWithChildren<{ action?: ButtonProps }>) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {action && <Button style={styles.action} {...action} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  action: { margin: spacing.lg, marginTop: spacing.xs },
});
