import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function NotificationSettingsRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('notifications');
  const { permission } = useNotificationPermission();
  const value = permission && t(permission === 'granted' ? 'settings.on' : 'settings.off');
  return <LinkRow title={t('settings.title')} value={value} onPress={onPress} />;
}
