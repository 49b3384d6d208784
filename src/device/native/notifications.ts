import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, ScheduledNotification, SystemNotifications } from '../notifications';
import { prepareContent } from './notifeeContent';
import { observeTaps } from './notificationTaps';

/** Android reports a permission that was never requested as denied, so the request is recorded. */
const WAS_REQUESTED_KEY = 'farewing.wasNotificationPermissionRequested';
/** The limit of iOS. */
const MAX_SCHEDULED_COUNT = 64;

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  const wasRequested =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(WAS_REQUESTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return wasRequested ? 'denied' : 'undetermined';
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(WAS_REQUESTED_KEY, 'true');
  return getPermission();
}

async function replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
  const { android } = await notifee.getNotificationSettings();
  const alarmType =
    android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const earliest = notifications
    .filter(({ fireAt }) => fireAt > Date.now())
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_COUNT);

  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!earliest.some(notification => notification.id === id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  for (const notification of earliest) {
    const content = await prepareContent(notification);
    // notifee throws for a time that has passed since the filter above.
    if (notification.fireAt > Date.now()) {
      await notifee.createTriggerNotification(content, {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt,
        alarmManager: { type: alarmType },
      });
    }
  }
}

export function createSystemNotifications(): SystemNotifications {
  return {
    getPermission,
    requestPermission,
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    replaceScheduled,
    cancelAll: () => notifee.cancelAllNotifications(),
    setTapListener: observeTaps(),
  };
}
