import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { MailDetail, MailPrefill } from '@/api/schema';
import { FactRows, Notice, type Fact } from '@/components/common';
import { Button, Card, Column, IconButton, Text } from '@/components/ui';
import { formatDate, formatInstant } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { AttachmentCard } from '../components/Attachments';
import { MailScreenFrame, type MailScreenProps } from '../components/MailScreenFrame';
import { getMailStatus, STATUS_STYLES } from '../mailStatus';

interface MailDetailScreenViewProps extends MailScreenProps {
  mail?: MailDetail;
  onEnterBooking: (prefill: MailPrefill) => void;
  onOpenTrip: (tripId: string) => void;
  onDelete: () => void;
}

export function MailDetailScreenView({
  mail,
  onEnterBooking,
  onOpenTrip,
  onDelete,
  ...props
}: MailDetailScreenViewProps) {
  const { t } = useTranslation('mail');
  if (!mail) {
    return <MailScreenFrame {...props} title={t('detail.title')} />;
  }
  const { tripId } = mail;
  const status = getMailStatus(mail);
  const isUnrecognized = status === 'unrecognized';
  return (
    <MailScreenFrame
      {...props}
      title={t('detail.title')}
      actions={
        (isUnrecognized || !tripId) && (
          <IconButton icon={Trash} label={t('detail.delete.action')} onPress={onDelete} />
        )
      }
      footer={
        isUnrecognized ? (
          <Button label={t('detail.enter')} onPress={() => onEnterBooking(mail.prefill)} />
        ) : (
          tripId && <Button label={t('detail.openTrip')} onPress={() => onOpenTrip(tripId)} />
        )
      }
    >
      <Card>
        <Column gap="xs">
          <Text variant="heading" role="heading" selectable>
            {mail.subject || t('list.noSubject')}
          </Text>
          <Text variant="caption" color="caption">
            {joinDetails(t(`detail.sources.${mail.source}`), formatInstant(mail.receivedAt))}
          </Text>
        </Column>
        <Notice
          {...STATUS_STYLES[status]}
          message={t(isUnrecognized ? 'detail.unrecognized' : `statuses.${status}`)}
        />
      </Card>
      <FindingsCard prefill={mail.prefill} />
      <AttachmentCard attachments={mail.attachments} />
      {isUnrecognized && (
        <Card>
          <Text variant="title" role="heading">
            {t('detail.text')}
          </Text>
          <Text color="secondary" selectable>
            {mail.text || t('detail.noText')}
          </Text>
        </Card>
      )}
    </MailScreenFrame>
  );
}

function FindingsCard({ prefill }: { prefill: MailPrefill }) {
  const { t } = useTranslation('mail');
  const segment = prefill.segments.at(0);
  const facts: Fact[] = [
    [t('detail.flightNumber'), segment?.flightNumber],
    [t('detail.name'), segment?.name],
    [t(prefill.kind === 'flight' ? 'detail.origin' : 'detail.city'), segment?.startLocation?.city],
    [t('detail.destination'), segment?.endLocation?.city],
    [t('detail.date'), segment?.startDate && formatDate(segment.startDate, 'withYear')],
    [t('detail.reference'), prefill.confirmationCode],
  ];
  if (facts.every(([, value]) => !value)) {
    return null;
  }
  return (
    <Card>
      <Text variant="title" role="heading">
        {t('detail.found')}
      </Text>
      <FactRows facts={facts} />
    </Card>
  );
}
