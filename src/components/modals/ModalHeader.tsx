import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface ModalHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onClose: () => void;
}

export function ModalHeader({ title, subtitle, action, onClose }: ModalHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.header}>
      <Column fill>
        <Text variant="heading" role="heading" isCompact>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="caption" isCompact aria-live="polite">
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
      <IconButton icon={X} label={t('close')} color="secondary" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
});
