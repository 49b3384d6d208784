import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';

import { useApi } from '@/api/ApiContext';
import type { Attachment } from '@/api/schema';
import { showErrorToast } from '@/components/common';
import { Icon, IconTile, ListRow, RowCard } from '@/components/ui';
import { joinDetails } from '@/i18n/text';
import { useTheme } from '@/theme';

import { useBookingAttachments } from '../api';

function AttachmentRow({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation(['mail', 'common']);
  const { colors } = useTheme();
  const api = useApi();
  const opening = useMutation({
    async mutationFn() {
      const { url } = await api.post('/attachments/{attachmentId}/link', {
        path: { attachmentId: attachment.id },
      });
      await Linking.openURL(url);
    },
    onError: showErrorToast,
  });
  const isPdf = attachment.contentType === 'application/pdf';
  return (
    <ListRow
      leading={<IconTile icon={isPdf ? FileText : WalletCards} />}
      title={attachment.filename}
      subtitle={joinDetails(
        t(isPdf ? 'attachments.pdf' : 'attachments.pass'),
        t('attachments.size', { kilobytes: Math.ceil(attachment.byteCount / 1_000) }),
      )}
      trailing={
        opening.isPending ? (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
        ) : (
          <Icon icon={ExternalLink} color="caption" />
        )
      }
      onPress={opening.mutate}
    />
  );
}

export function AttachmentCard({ attachments }: { attachments: Attachment[] }) {
  const { t } = useTranslation('mail');
  if (attachments.length === 0) {
    return null;
  }
  return (
    <RowCard title={t('attachments.title')}>
      {attachments.map(attachment => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </RowCard>
  );
}

export function BookingAttachments({ bookingId }: { bookingId: string }) {
  return <AttachmentCard attachments={useBookingAttachments(bookingId).data ?? []} />;
}
