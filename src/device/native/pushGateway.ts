import notifee from '@notifee/react-native';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';

import type { PushGateway } from '../pushGateway';
import { prepareContent } from './notifeeContent';

function requestApnsToken(): Promise<string> {
  return new Promise<string>((resolve, reject) => {
    PushNotificationIOS.addEventListener('register', resolve);
    PushNotificationIOS.addEventListener('registrationError', error => reject(new Error(error.message)));
    // With the permission already granted, this only registers with APNs.
    PushNotificationIOS.requestPermissions().catch(reject);
  }).finally(() => {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
  });
}

export const pushGateway: PushGateway = {
  async registerToken() {
    return Platform.OS === 'ios' ? { platform: 'ios', token: await requestApnsToken() } : null;
  },
  async unregisterToken() {
    if (Platform.OS === 'ios') {
      PushNotificationIOS.abandonPermissions();
    }
  },
  async deliverNotification(notification) {
    await notifee.displayNotification(await prepareContent(notification));
  },
};
