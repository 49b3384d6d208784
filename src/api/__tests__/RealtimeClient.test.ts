import { createInMemoryApi } from '@dev/api/inMemoryApi';

import { RealtimeClient } from '../RealtimeClient';

const EVENT = { type: 'tripsChanged' } as const;

async function subscribeToTrip() {
  const { connection, sockets } = createInMemoryApi();
  const client = new RealtimeClient(connection);
  const listener = { onEvent: jest.fn(), onResync: jest.fn() };
  const removeListener = client.addTopicListener('trip', 'share-token', listener);
  await jest.advanceTimersByTimeAsync(0);
  listener.onResync.mockClear();
  return { client, sockets, listener, removeListener };
}

afterEach(() => jest.restoreAllMocks());

it('uses one socket for all topics and keeps tokens out of its URL', async () => {
  const { client, sockets, listener } = await subscribeToTrip();

  client.addTopicListener('user', 'session-token', listener);

  expect(sockets.listSubscriptions().map(({ topic }) => topic)).toEqual(['trip', 'user']);
  expect(sockets.requestedUrls).toEqual(['wss://api.farewing.test/realtime']);
});

it('keeps a subscription until its last listener is removed', async () => {
  const { client, sockets, listener, removeListener } = await subscribeToTrip();
  const otherListener = { onEvent: jest.fn(), onResync: jest.fn() };
  client.addTopicListener('trip', 'share-token', otherListener);

  removeListener();
  sockets.publishEvent('trip', 'share-token', EVENT);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.onEvent).not.toHaveBeenCalled();
  expect(otherListener.onEvent.mock.calls).toEqual([[EVENT]]);
});

it('subscribes again and asks for a refetch after the socket closes', async () => {
  const { sockets, listener } = await subscribeToTrip();

  sockets.closeSockets();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(sockets.listSubscriptions()).toHaveLength(1);
  expect(listener.onResync).toHaveBeenCalledTimes(1);
});

it('asks for a refetch when a key has been revoked', async () => {
  const { sockets, listener } = await subscribeToTrip();

  sockets.revokedKeys.add('share-token');
  sockets.closeSockets();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listener.onResync).toHaveBeenCalledTimes(1);
});

it('doubles the retry delay up to 30 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets } = await subscribeToTrip();
  sockets.serverState = 'refusing';
  sockets.closeSockets();

  const delays = [];
  for (let attempt = 0; attempt < 7; attempt++) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push((Date.now() - startTime) / 1_000);
  }

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it('keeps a socket that answers its heartbeat', async () => {
  const { sockets } = await subscribeToTrip();

  await jest.advanceTimersByTimeAsync(300_000);

  expect(sockets.requestedUrls).toHaveLength(1);
});

it('replaces a socket that stops answering', async () => {
  const { sockets } = await subscribeToTrip();

  sockets.serverState = 'silent';
  await jest.advanceTimersByTimeAsync(41_000);

  expect(sockets.requestedUrls).toHaveLength(2);
});

it('stops all timers once nothing subscribes', async () => {
  const { removeListener } = await subscribeToTrip();

  removeListener();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(jest.getTimerCount()).toBe(0);
});
