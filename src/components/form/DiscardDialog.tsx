import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/modals';

export interface DiscardDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ isOpen, onDiscard, onClose }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('form.discard.title')}
      message={t('form.discard.message')}
      cancelLabel={t('form.discard.cancel')}
      confirm={{ label: t('form.discard.confirm'), variant: 'danger', onPress: onDiscard }}
      onClose={onClose}
    />
  );
}
