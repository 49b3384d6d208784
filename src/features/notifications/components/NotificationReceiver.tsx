import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from '@/api/ApiContext';
import { useIsOffline } from '@/api/connectivity';
import { useSessionToken } from '@/api/session';
import { useUserTopic } from '@/api/useTopic';
import { useDevice } from '@/device/DeviceContext';
import type { NotificationData } from '@/device/notifications';

import { registerPushToken, showMissedNotifications, showNotification } from '../delivery';
import { useInboxKey, useMarkRead } from '../hooks/useInbox';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { openTarget } from '../targets';

function useSocketDelivery(): void {
  const api = useApi();
  const services = useDevice();
  const queryClient = useQueryClient();
  const queryKey = useInboxKey();
  useUserTopic({
    onEvent(event) {
      if (event.type === 'notificationCreated') {
        showNotification(services, event.notification);
      }
      if (event.type === 'notificationCreated' || event.type === 'notificationsRead') {
        queryClient.invalidateQueries({ queryKey });
      }
    },
    onResync() {
      queryClient.invalidateQueries({ queryKey });
      // After a failure, the next reconnection or background run shows them.
      showMissedNotifications({ api, services }).catch(() => undefined);
    },
  });
}

function usePushRegistration(): void {
  const api = useApi();
  const services = useDevice();
  const token = useSessionToken();
  const isOffline = useIsOffline();
  const { permission } = useNotificationPermission();
  useEffect(() => {
    if (token && permission === 'granted' && !isOffline) {
      registerPushToken({ api: api.bindToken(token), services }).catch(error =>
        console.warn('Cannot register the push token', error),
      );
    }
  }, [api, services, token, permission, isOffline]);
}

function useTapRouting(): void {
  const { notifications } = useDevice();
  const token = useSessionToken();
  const markRead = useMarkRead();
  const handleTap = useEffectEvent(({ targetType, targetId, notificationId }: NotificationData) => {
    if (notificationId && token) {
      markRead.mutate(notificationId);
    }
    openTarget(targetType, targetId);
  });
  useEffect(() => notifications.setTapListener(data => handleTap(data)), [notifications]);
}

/** Render this once, after the root navigator, so that the tap that started the app can navigate. */
export function NotificationReceiver() {
  useSocketDelivery();
  usePushRegistration();
  useTapRouting();
  return null;
}
