import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/device/DeviceContext';
import type { NotificationPermission } from '@/device/notifications';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until the system has answered. It is read again on each return to the foreground. */
  permission: NotificationPermission | undefined;
  /** Call this when the user asks for something that notifies. It prompts only if they were never asked. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission() {
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
      await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    }
  }

  return { permission, requestPermission };
}
