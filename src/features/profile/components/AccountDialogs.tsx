import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { ConfirmDialog } from '@/components/modals';
import { FieldError, Text } from '@/components/ui';

interface DialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function SignOutDialog({ onConfirm, ...dialogProps }: DialogProps) {
  const { t } = useTranslation('profile');
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('signOut.title')}
      message={t('signOut.message')}
      cancelLabel={t('cancel')}
      confirm={{ label: t('signOut.action'), onPress: onConfirm }}
    />
  );
}

export function DeleteAccountDialog({
  isDeleting,
  error,
  onConfirm,
  ...dialogProps
}: DialogProps & { isDeleting: boolean; error: Error | null }) {
  const { t } = useTranslation('profile');
  return (
    <ConfirmDialog
      {...dialogProps}
      icon={TriangleAlert}
      title={t('delete.title')}
      message={t('delete.message')}
      cancelLabel={t('cancel')}
      confirm={{ label: t('delete.confirm'), variant: 'danger', isLoading: isDeleting, onPress: onConfirm }}
    >
      <Text color="secondary">{t('delete.bookings')}</Text>
      {error && <FieldError message={getErrorMessage(error)} />}
    </ConfirmDialog>
  );
}
