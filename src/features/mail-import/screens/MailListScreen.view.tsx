import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import type { MailSummary } from '@/api/schema';
import { StateCard } from '@/components/common';
import { IconTile, LinkRow, RowGroup } from '@/components/ui';
import { formatInstant } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { MailScreenFrame, type MailScreenProps } from '../components/MailScreenFrame';
import { getMailStatus, STATUS_STYLES } from '../mailStatus';

interface MailListScreenViewProps extends MailScreenProps {
  mails?: MailSummary[];
  onOpenMail: (mail: MailSummary) => void;
  onShowAddress: () => void;
}

export function MailListScreenView({ mails, ...props }: MailListScreenViewProps) {
  const { t } = useTranslation('mail');
  return (
    <MailScreenFrame {...props} title={t('list.title')}>
      {mails && <MailGroups {...props} mails={mails} />}
    </MailScreenFrame>
  );
}

function MailGroups({
  mails,
  onOpenMail,
  onShowAddress,
}: MailListScreenViewProps & { mails: MailSummary[] }) {
  const { t } = useTranslation('mail');
  if (mails.length === 0) {
    return (
      <StateCard
        icon={Inbox}
        title={t('list.empty.title')}
        message={t('list.empty.message')}
        action={{ label: t('list.empty.action'), onPress: onShowAddress }}
      />
    );
  }
  const groups = [
    { title: t('list.unrecognized'), mails: mails.filter(mail => mail.parseState === 'unrecognized') },
    { title: t('list.recent'), mails: mails.filter(mail => mail.parseState !== 'unrecognized') },
  ].filter(group => group.mails.length > 0);
  return groups.map(group => (
    <RowGroup key={group.title} title={group.title}>
      {group.mails.map(mail => (
        <LinkRow
          key={mail.id}
          leading={<IconTile {...STATUS_STYLES[getMailStatus(mail)]} />}
          title={mail.subject || t('list.noSubject')}
          subtitle={joinDetails(t(`statuses.${getMailStatus(mail)}`), formatInstant(mail.receivedAt))}
          onPress={() => onOpenMail(mail)}
        />
      ))}
    </RowGroup>
  ));
}
