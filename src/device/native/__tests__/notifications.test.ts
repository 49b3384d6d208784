import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';

import { createSystemNotifications } from '../notifications';
import { pushGateway } from '../pushGateway';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: async () => ['kept', 'removed'],
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

jest.mock('@react-native-community/push-notification-ios', () => {
  const listeners = new Map();
  return {
    addEventListener: (name: string, listener: unknown) => listeners.set(name, listener),
    removeEventListener: (name: string) => listeners.delete(name),
    requestPermissions: jest.fn(async () => listeners.get('register')('a1b2')),
  };
});

const mockedNotifee = jest.mocked(notifee);
const NOTIFICATION = {
  id: 'kept',
  title: 'New gate: C17',
  body: 'TP 218 (<b>Mum & Dad</b>)',
  channel: { id: 'flightStatus', name: 'Flight status', isUrgent: true },
  data: { targetType: 'flight', targetId: 'TP218-2027-03-09-BOS' },
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  const settings = { authorizationStatus: AuthorizationStatus.DENIED, android: {} };
  mockedNotifee.getNotificationSettings.mockResolvedValue(settings as never);
});

it('reports a denial on Android only after the user was asked', async () => {
  const notifications = createSystemNotifications();

  expect(await notifications.getPermission()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe('denied');
});

it('escapes text that Android would render as HTML', async () => {
  await pushGateway.deliverNotification(NOTIFICATION);

  expect(mockedNotifee.displayNotification.mock.calls[0][0].body).toBe('TP 218 (&lt;b>Mum &amp; Dad&lt;/b>)');
});

it('schedules future notifications and cancels those that are no longer listed', async () => {
  const fireAt = Date.now() + 60_000;

  await createSystemNotifications().replaceScheduled([
    { ...NOTIFICATION, fireAt },
    { ...NOTIFICATION, id: 'past', fireAt: 0 },
  ]);

  expect(mockedNotifee.cancelTriggerNotification.mock.calls).toEqual([['removed']]);
  expect(mockedNotifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'kept' }, { timestamp: fireAt }],
  ]);
});

it('reports the tap of a cold start once', async () => {
  const notifications = createSystemNotifications();
  const detail = { notification: NOTIFICATION, pressAction: { id: 'default' } };
  mockedNotifee.getInitialNotification.mockResolvedValueOnce(detail);
  await mockedNotifee.onBackgroundEvent.mock.calls[0][0]({ type: EventType.PRESS, detail });
  const listener = jest.fn();

  notifications.setTapListener(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

it('returns the APNs token on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await pushGateway.registerToken()).toEqual({ platform: 'ios', token: 'a1b2' });
});

it('has no token on Android', async () => {
  expect(await pushGateway.registerToken()).toBeNull();
  expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
});
