import { failWithNetworkError } from '@dev/api/handlers';
import { createNotificationHandlers } from '@dev/api/notificationHandlers';
import { buildNotification, NOTIFICATIONS } from '@dev/fixtures/notifications';
import { advanceTime, renderApp, TEST_SESSION_TOKEN } from '@dev/testing/renderApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

async function openInbox(inbox = NOTIFICATIONS) {
  const app = await renderApp({ isSignedIn: true, handlers: createNotificationHandlers(inbox) });
  await advanceTime(1_000);
  await userEvent.press(screen.getByRole('button', { name: /^Inbox/ }));
  await screen.findByRole('heading', { name: 'Inbox' });
  return app;
}

it('shows no inbox button to a guest', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: /^Inbox/ })).toBeNull();
});

it('raises the unread count when a notification arrives', async () => {
  const inbox = [...NOTIFICATIONS];
  const { sockets } = await renderApp({ isSignedIn: true, handlers: createNotificationHandlers(inbox) });
  await advanceTime(1_000);

  inbox.unshift(buildNotification());
  sockets.publishEvent('user', TEST_SESSION_TOKEN, { type: 'notificationCreated', notification: inbox[0] });

  expect(await screen.findByRole('button', { name: 'Inbox, 3 unread' })).toBeOnTheScreen();
});

it('groups notifications by day', async () => {
  await openInbox([0, 1, 24 * 60].map(ageMinutes => buildNotification({}, ageMinutes)));

  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Inbox',
    'Today',
    'Yesterday',
  ]);
});

it('marks a notification as read when it is opened', async () => {
  const { api } = await openInbox();

  await userEvent.press(screen.getByRole('button', { name: /Delayed 1h 17m/ }));

  expect(api.requests).toContainEqual(
    expect.objectContaining({ path: { notificationId: 'notification-4' } }),
  );
});

it('marks everything as read', async () => {
  await openInbox();
  expect(screen.getAllByRole('button', { name: /^Unread/ })).toHaveLength(2);

  await userEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));
  await advanceTime(100);

  expect(screen.queryAllByRole('button', { name: /^Unread/ })).toEqual([]);
});

it('keeps the notifications unread and explains when marking fails', async () => {
  const { api } = await openInbox();
  api.handlers['post /notifications/read'] = failWithNetworkError;

  await userEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText(/We can't reach Farewing/)).toBeOnTheScreen();
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
});

it('requests the next page at the end of the list', async () => {
  const { api } = await openInbox(Array.from({ length: 31 }, (_, index) => buildNotification({}, index)));

  fireEvent(screen.getByTestId('inbox-list'), 'endReached');
  await advanceTime(100);

  expect(api.requests).toContainEqual(expect.objectContaining({ query: { cursor: 30 } }));
});

it('registers the push token once the user allows notifications', async () => {
  const { api, services } = await openInbox();
  expect(services.notifications.promptCount).toBe(0);

  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await advanceTime(100);

  expect(api.requests.filter(({ route }) => route === 'put /push-token')).toMatchObject([
    { body: { platform: 'ios', token: 'fake-device-token' } },
  ]);
});

it('explains a denied permission and links to the system settings', async () => {
  const { services } = await openInbox();
  services.notifications.promptAnswer = 'denied';

  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await screen.findByText('Notifications are off. Updates still appear in the app.');
  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(services.notifications.settingsOpenCount).toBe(1);
});
