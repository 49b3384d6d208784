import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { ErrorNotice, showToast } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';

import { useMailMutation } from '../api';

interface MailActionDialogProps {
  isOpen: boolean;
  icon: LucideIcon;
  /** Prefix of the translation keys `title`, `message`, `confirm` and `done`. */
  textKey: 'forwarding.remove' | 'forwarding.replace' | 'gmail.disconnect' | 'detail.delete';
  /** Interpolated into the message. */
  email?: string;
  sendRequest: (api: ApiClient) => Promise<void>;
  onClose: () => void;
}

/** Confirms a destructive request, and stays open with the error if it fails. */
export function MailActionDialog({
  isOpen,
  icon,
  textKey,
  email,
  sendRequest,
  onClose,
}: MailActionDialogProps) {
  const { t } = useTranslation('mail');
  const mutation = useMailMutation(async api => {
    await sendRequest(api);
    showToast(t(`${textKey}.done`));
  });

  function closeDialog() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={icon}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { email })}
      cancelLabel={t('cancel')}
      confirm={{
        label: t(`${textKey}.confirm`),
        variant: 'danger',
        isLoading: mutation.isPending,
        onPress: () => mutation.mutate(undefined, { onSuccess: closeDialog }),
      }}
      onClose={closeDialog}
    >
      {mutation.error && <ErrorNotice message={getErrorMessage(mutation.error)} />}
    </ConfirmDialog>
  );
}
