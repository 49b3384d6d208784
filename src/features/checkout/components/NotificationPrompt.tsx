import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';
import { NotificationsDeniedBanner, useNotificationPermission } from '@/features/notifications';

export function NotificationPrompt() {
  const { t } = useTranslation('checkout');
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'undetermined') {
    return <NotificationsDeniedBanner message={t('booking.notifications.denied')} />;
  }
  return (
    <Notice
      icon={Bell}
      tone="accent"
      message={t('booking.notifications.ask')}
      action={{ label: t('booking.notifications.action'), onPress: requestPermission }}
    />
  );
}
