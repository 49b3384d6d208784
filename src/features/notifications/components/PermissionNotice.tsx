import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';
import { useDevice } from '@/device/DeviceContext';
import type { NotificationPermission } from '@/device/notifications';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

export interface PermissionNoticeProps {
  permission: Exclude<NotificationPermission, 'granted'>;
  /** Replaces the default text. */
  message?: string;
  onEnable: () => void;
}

export function PermissionNotice({ permission, message, onEnable }: PermissionNoticeProps) {
  const { t } = useTranslation('notifications');
  const isDenied = permission === 'denied';
  return (
    <Notice
      icon={isDenied ? BellOff : BellRing}
      tone={isDenied ? 'warning' : 'accent'}
      message={message ?? t(`permission.${permission}`)}
      action={{ label: t(isDenied ? 'permission.openSettings' : 'permission.allow'), onPress: onEnable }}
    />
  );
}

/** Returns null when there is nothing to tell the user. */
export function usePermissionNotice(): PermissionNoticeProps | null {
  const { notifications } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return {
    permission,
    onEnable: permission === 'denied' ? () => notifications.openSystemSettings() : requestPermission,
  };
}

/** Renders nothing unless the user has refused notifications. */
export function NotificationsDeniedBanner({ message }: { message?: string }) {
  const notice = usePermissionNotice();
  return notice?.permission === 'denied' ? <PermissionNotice {...notice} message={message} /> : null;
}

/** Also offers to turn notifications on, with the text `prompt`, if the user was never asked. */
export function NotificationPermissionBanner({ prompt }: { prompt?: string }) {
  const notice = usePermissionNotice();
  return (
    notice && <PermissionNotice {...notice} message={notice.permission === 'denied' ? undefined : prompt} />
  );
}
