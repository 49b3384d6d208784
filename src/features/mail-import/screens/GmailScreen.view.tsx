import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import type { GmailStatus } from '@/api/schema';
import { ErrorNotice } from '@/components/common';
import { Button, LinkRow, ListRow, RowCard } from '@/components/ui';

import { GmailIntro, GmailStatusCard } from '../components/GmailCards';
import { MailScreenFrame, type MailScreenProps } from '../components/MailScreenFrame';

interface GmailScreenViewProps extends MailScreenProps {
  /** Null if no mailbox is connected. */
  gmail?: GmailStatus | null;
  errorMessage?: string;
  isConnecting: boolean;
  isSyncing: boolean;
  onConnect: () => void;
  onSync: () => void;
  onOpenMailList: () => void;
  onDisconnect: () => void;
}

export function GmailScreenView(props: GmailScreenViewProps) {
  const { t } = useTranslation('mail');
  const { gmail, errorMessage } = props;
  if (gmail === undefined) {
    return <MailScreenFrame {...props} title={t('gmail.title')} />;
  }
  return (
    <MailScreenFrame
      {...props}
      title={t('gmail.title')}
      footer={gmail?.state !== 'importing' && <MainButton {...props} />}
    >
      {errorMessage ? <ErrorNotice message={errorMessage} /> : null}
      {gmail ? (
        <>
          <GmailStatusCard gmail={gmail} />
          <RowCard>
            <LinkRow title={t('list.title')} onPress={props.onOpenMailList} />
            <ListRow title={t('gmail.disconnect.action')} titleColor="danger" onPress={props.onDisconnect} />
          </RowCard>
        </>
      ) : (
        <GmailIntro />
      )}
    </MailScreenFrame>
  );
}

function MainButton({ gmail, isConnecting, isSyncing, onConnect, onSync }: GmailScreenViewProps) {
  const { t } = useTranslation('mail');
  if (gmail && gmail.state !== 'needsReconnect') {
    return (
      <Button
        label={t('gmail.sync')}
        icon={RefreshCw}
        variant="secondary"
        isLoading={isSyncing}
        onPress={onSync}
      />
    );
  }
  return (
    <Button
      label={t(gmail ? 'gmail.reconnect' : 'menu.connectGmail')}
      isLoading={isConnecting}
      onPress={onConnect}
    />
  );
}
