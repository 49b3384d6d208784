import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationData, SystemNotifications } from '../notifications';

/** On a cold start, Android reports one tap both as an event and as the initial notification. */
const DUPLICATE_TAP_WINDOW_MS = 10_000;

/** Starts receiving taps, and keeps the latest one until the app sets its listener. */
export function observeTaps(): SystemNotifications['setTapListener'] {
  let listener: ((data: NotificationData) => void) | null = null;
  let pendingData: NotificationData | null = null;
  let lastTap: { id?: string; time: number } = { time: 0 };

  function reportTap({ id, data }: Notification) {
    if (id === lastTap.id && Date.now() - lastTap.time < DUPLICATE_TAP_WINDOW_MS) {
      return;
    }
    lastTap = { id, time: Date.now() };
    pendingData = (data as NotificationData | undefined) ?? null;
    flushPendingTap();
  }

  function flushPendingTap() {
    if (listener && pendingData) {
      listener(pendingData);
      pendingData = null;
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return newListener => {
    listener = newListener;
    flushPendingTap();
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then(initial => initial && reportTap(initial.notification));
    }
    return () => {
      listener = null;
    };
  };
}
