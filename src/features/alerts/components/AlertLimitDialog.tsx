import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/modals';

export interface AlertLimitDialogProps {
  isOpen: boolean;
  message: string;
  onManageAlerts: () => void;
  onClose: () => void;
}

export function AlertLimitDialog({ onManageAlerts, ...dialogProps }: AlertLimitDialogProps) {
  const { t } = useTranslation('alerts');
  return (
    <ConfirmDialog
      {...dialogProps}
      icon={BellRing}
      title={t('limit.title')}
      cancelLabel={t('limit.cancel')}
      confirm={{ label: t('limit.manage'), onPress: onManageAlerts }}
    />
  );
}
