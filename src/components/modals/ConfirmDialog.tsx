import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Icon, Row, Text, type ButtonProps } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { size, spacing } from '@/theme';

import type { PopupProps } from './Popup';
import { PopupFrame } from './PopupFrame';

interface ConfirmDialogProps extends PopupProps, PropsWithChildren {
  icon?: LucideIcon;
  message: string;
  cancelLabel: string;
  confirm: Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'isLoading'>;
}

export function ConfirmDialog({
  isOpen,
  title,
  icon,
  message,
  cancelLabel,
  confirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const buttonStyle = useHasLargeText() ? styles.fullWidthButton : styles.button;
  return (
    <PopupFrame isOpen={isOpen} label={title} onClose={onClose} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="sm">
          {icon && (
            <Icon
              icon={icon}
              size={size.iconLarge}
              color={confirm.variant === 'danger' ? 'danger' : 'warning'}
            />
          )}
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Row>
        <Text color="secondary">{message}</Text>
        {children}
        <Row gap="sm" align="stretch" wrap style={styles.buttons}>
          <Button label={cancelLabel} variant="neutral" size="medium" onPress={onClose} style={buttonStyle} />
          <Button size="medium" style={buttonStyle} {...confirm} />
        </Row>
      </ScrollView>
    </PopupFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: size.dialogWidth },
  content: { gap: spacing.md, padding: 20 },
  buttons: { marginTop: spacing.xs },
  button: { flex: 1 },
  fullWidthButton: { width: '100%' },
});
