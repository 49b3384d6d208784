import { createInMemoryApi } from '@dev/api/inMemoryApi';
import { createNotificationHandlers } from '@dev/api/notificationHandlers';
import { createFakeSecureStorage, createFakeServices } from '@dev/device/fakeServices';
import { buildSessionItems } from '@dev/fixtures/account';
import { buildNotification } from '@dev/fixtures/notifications';
import { advanceTime, renderApp, TEST_SESSION_TOKEN } from '@dev/testing/renderApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import type { Notification } from '@/api/schema';
import { App } from '@/App';
import { scheduleBackgroundSteps } from '@/backgroundSteps';

import { clearNotifications, replaceScheduledNotifications } from '../delivery';
import { DELIVERY_STATE_KEY } from '../deliveryState';
import deliveryStateV1 from './deliveryState.v1.json';

async function startApp(inbox: Notification[] = [], services = createFakeServices()) {
  await services.notifications.requestPermission();
  const { api, sockets } = await renderApp({
    isSignedIn: true,
    services,
    handlers: createNotificationHandlers(inbox),
  });
  scheduleBackgroundSteps(services, api.connection);
  await advanceTime(1_000);

  async function publishNotification(notification: Notification) {
    sockets.publishEvent('user', TEST_SESSION_TOKEN, { type: 'notificationCreated', notification });
    await advanceTime(100);
  }
  return { api, sockets, services, inbox, delivered: services.pushGateway.delivered, publishNotification };
}

it('displays a notification from the socket on the channel of its category', async () => {
  const { delivered, publishNotification } = await startApp();

  await publishNotification(buildNotification());

  expect(delivered).toMatchObject([{ title: 'New gate: C17', channel: { name: 'Flight status' } }]);
});

it('displays a notification once when the socket and the background task both bring it', async () => {
  const { services, inbox, delivered, publishNotification } = await startApp();
  inbox.push(buildNotification());

  await Promise.all([publishNotification(inbox[0]), services.backgroundScheduler.runTask()]);

  expect(delivered).toHaveLength(1);
});

it('displays what arrived while the socket was closed', async () => {
  const { sockets, inbox, delivered } = await startApp();

  sockets.closeSockets();
  inbox.push(buildNotification());
  await advanceTime(2_000);

  expect(delivered).toHaveLength(1);
});

it('does not display what the inbox held at sign-in', async () => {
  const { services, delivered } = await startApp([buildNotification()]);

  await services.backgroundScheduler.runTask();

  expect(delivered).toEqual([]);
});

it.each([
  ['muted', buildNotification({ isMuted: true })],
  ['read', buildNotification({ isRead: true })],
  ['already pushed to this phone', buildNotification({ isPushed: true })],
  ['more than a day old', buildNotification({}, 25 * 60)],
])('does not display a notification that is %s', async (_, notification) => {
  const { services, inbox, delivered } = await startApp();
  inbox.push(notification);

  await services.backgroundScheduler.runTask();

  expect(delivered).toEqual([]);
});

it('displays a pushed notification on a phone that has no push token', async () => {
  const services = createFakeServices();
  services.pushGateway.device = null;
  const { inbox, delivered } = await startApp([], services);
  inbox.push(buildNotification({ isPushed: true }));

  await services.backgroundScheduler.runTask();

  expect(delivered).toHaveLength(1);
});

it('continues from version 1 of the stored state when the app is closed', async () => {
  const services = {
    ...createFakeServices(),
    secureStorage: createFakeSecureStorage(buildSessionItems('token')),
  };
  await services.notifications.requestPermission();
  await AsyncStorage.setItem(DELIVERY_STATE_KEY, JSON.stringify(deliveryStateV1));
  const api = createInMemoryApi(
    createNotificationHandlers([buildNotification({}, 1), buildNotification({}, 5)]),
  );
  scheduleBackgroundSteps(services, api.connection);

  await services.backgroundScheduler.runTask();

  expect(services.pushGateway.delivered.map(({ id }) => id)).toEqual(['notification-1']);
});

it('makes no background request for a guest', async () => {
  const services = createFakeServices();
  const api = createInMemoryApi();
  scheduleBackgroundSteps(services, api.connection);

  await services.backgroundScheduler.runTask();

  expect(api.requests).toEqual([]);
});

it('opens the inbox when the app is started by a notification with an unknown target', async () => {
  const services = createFakeServices();
  services.notifications.tapNotification({ targetType: 'lounge', targetId: '1' });

  render(<App services={services} connection={createInMemoryApi().connection} />);

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('cancels reminders at sign-out', async () => {
  const { services } = await startApp();
  await replaceScheduledNotifications(services, [{ ...buildNotification(), fireAt: Date.now() + 60_000 }]);
  expect(services.notifications.scheduled).toHaveLength(1);

  await clearNotifications({ services });

  expect(services.notifications.scheduled).toEqual([]);
});

it('unregisters the push token at sign-out', async () => {
  const { services } = await startApp();
  expect(services.pushGateway.isRegistered).toBe(true);

  await clearNotifications({ services });

  expect(services.pushGateway.isRegistered).toBe(false);
});
