import Construction from 'lucide-react-native/icons/construction';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Forwarding } from '@/api/schema';
import { Notice, StateCard } from '@/components/common';
import { Card, Column, IconButton, IconTile, LinkRow, ListRow, RowCard, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatEmailAddress } from '@/i18n/text';

import { AddressField } from '../components/AddressField';
import { ConfirmationCard } from '../components/ConfirmationCard';
import { MailScreenFrame, type MailScreenProps } from '../components/MailScreenFrame';

interface ForwardingScreenViewProps extends MailScreenProps {
  /** Null if the server receives no mail. */
  forwarding?: Forwarding | null;
  onAddSender: () => void;
  onRemoveSender: (senderId: string, email: string) => void;
  onOpenUrl: (url: string) => void;
  onDismissConfirmation: () => void;
  onOpenMailList: () => void;
  onShowAutomaticSteps: () => void;
  onReplaceAddress: () => void;
}

export function ForwardingScreenView({ forwarding, ...props }: ForwardingScreenViewProps) {
  const { t } = useTranslation(['mail', 'common']);
  return (
    <MailScreenFrame {...props} title={t('forwarding.title')}>
      {forwarding === null ? (
        <StateCard
          icon={Construction}
          title={t('common:errors.notConfigured')}
          message={t('forwarding.unavailable')}
        />
      ) : (
        forwarding && <ForwardingSettings {...props} forwarding={forwarding} />
      )}
    </MailScreenFrame>
  );
}

function ForwardingSettings(props: ForwardingScreenViewProps & { forwarding: Forwarding }) {
  const { t } = useTranslation('mail');
  const hasLargeText = useHasLargeText();
  const { address, senders, confirmation } = props.forwarding;
  return (
    <>
      {confirmation && (
        <ConfirmationCard
          confirmation={confirmation}
          onOpenUrl={props.onOpenUrl}
          onDismiss={props.onDismissConfirmation}
        />
      )}
      <Card>
        <Column gap="xs">
          <Text variant="heading" role="heading">
            {t('forwarding.heading')}
          </Text>
          <Text color="secondary">{t('forwarding.message')}</Text>
        </Column>
        <AddressField address={address} />
        {senders.length === 0 && (
          <Notice
            icon={MailWarning}
            message={t('forwarding.noSenders')}
            action={{ label: t('forwarding.verify'), onPress: props.onAddSender }}
          />
        )}
      </Card>
      <RowCard title={t('forwarding.senders')}>
        {senders.map(({ id, email }) => (
          <ListRow
            key={id ?? email}
            leading={!hasLargeText && <IconTile icon={MailCheck} tone="success" />}
            title={formatEmailAddress(email)}
            subtitle={t(id ? 'forwarding.verified' : 'forwarding.accountAddress')}
            trailing={
              id !== null && (
                <IconButton
                  icon={Trash}
                  color="caption"
                  label={t('forwarding.remove.action', { email })}
                  onPress={() => props.onRemoveSender(id, email)}
                />
              )
            }
          />
        ))}
        <ListRow
          leading={!hasLargeText && <IconTile icon={Plus} />}
          title={t('forwarding.add')}
          titleColor="accent"
          onPress={props.onAddSender}
        />
      </RowCard>
      <RowCard>
        <LinkRow title={t('list.title')} onPress={props.onOpenMailList} />
        <LinkRow title={t('forwarding.automatic.title')} onPress={props.onShowAutomaticSteps} />
        <ListRow
          title={t('forwarding.replace.action')}
          titleColor="danger"
          onPress={props.onReplaceAddress}
        />
      </RowCard>
    </>
  );
}
