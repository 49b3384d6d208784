import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/modals';
import { Badge, Column, Row, Text } from '@/components/ui';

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
      <Column gap="lg">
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
