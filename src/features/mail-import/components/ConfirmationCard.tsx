import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ForwardingConfirmation } from '@/api/schema';
import { CopyField } from '@/components/common';
import { Button, Card, IconTile, Row, Text } from '@/components/ui';

interface ConfirmationCardProps {
  confirmation: ForwardingConfirmation;
  onOpenUrl: (url: string) => void;
  onDismiss: () => void;
}

export function ConfirmationCard({ confirmation, onOpenUrl, onDismiss }: ConfirmationCardProps) {
  const { t } = useTranslation('mail');
  const { senderEmail, code, url } = confirmation;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={MailCheck} tone="warning" />
        <Text variant="title" role="heading">
          {t('notices.confirmation')}
        </Text>
      </Row>
      <Text color="secondary">
        {t('forwarding.confirmation.message', {
          email: senderEmail ?? t('forwarding.confirmation.unknownSender'),
        })}
      </Text>
      {code !== null && (
        <CopyField
          label={t('forwarding.confirmation.code')}
          value={code}
          copyLabel={t('forwarding.confirmation.copy')}
          copiedMessage={t('forwarding.confirmation.copied')}
        />
      )}
      <Row gap="sm" wrap>
        <Button
          label={t('forwarding.confirmation.dismiss')}
          variant="neutral"
          size="medium"
          style={styles.button}
          onPress={onDismiss}
        />
        {url !== null && (
          <Button
            label={t('forwarding.confirmation.open')}
            size="medium"
            style={styles.button}
            onPress={() => onOpenUrl(url)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
