import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/modals';
import { Badge, Column, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

const STEPS = ['verify', 'add', 'confirm', 'filter'] as const;

export function AutomaticForwardingSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('mail');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('forwarding.automatic.title')}
      subtitle={t('forwarding.automatic.subtitle')}
      onClose={onClose}
    >
      <Column gap="lg" style={styles.steps}>
        {STEPS.map((step, index) => (
          <Row key={step} accessible gap="md" align="flex-start">
            <Badge tone="accent" label={String(index + 1)} />
            <Column fill>
              <Text>{t(`forwarding.automatic.${step}`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ steps: { paddingTop: spacing.md } });
