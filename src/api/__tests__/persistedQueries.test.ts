import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver, skipToken, type QueryKey } from '@tanstack/react-query';

import { buildPersistedKey, removeAccountQueries } from '../persistedQueries';
import { createQueryClient } from '../queryClient';

const TRIP_KEY = buildPersistedKey('account-1', 'trip', 'rome');
const AIRPORT_KEY = buildPersistedKey(null, 'airport', 'BOS');

async function readAfterColdStart(queryKey: QueryKey) {
  const observer = new QueryObserver(createQueryClient(), { queryKey, queryFn: skipToken });
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return observer.getCurrentResult();
}

it('restores the data with the time at which it was fetched', async () => {
  createQueryClient().setQueryData(TRIP_KEY, 'Rome', { updatedAt: 1234 });

  expect(await readAfterColdStart(TRIP_KEY)).toMatchObject({ data: 'Rome', dataUpdatedAt: 1234 });
});

it('does not store a query that has not opted in', async () => {
  createQueryClient().setQueryData(['travellers'], 'Maya');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('opens a version 1 row', async () => {
  await AsyncStorage.setItem(
    'farewing.query:["persisted","account-1","trip","rome"]',
    '{"version":1,"updatedAt":1234,"data":"Rome"}',
  );

  expect((await readAfterColdStart(TRIP_KEY)).data).toBe('Rome');
});

it('removes the queries of an account and keeps public ones', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(TRIP_KEY, 'Rome');
  queryClient.setQueryData(AIRPORT_KEY, 'Logan');

  await removeAccountQueries({ queryClient, accountId: 'account-1' });

  expect((await readAfterColdStart(TRIP_KEY)).data).toBeUndefined();
  expect((await readAfterColdStart(AIRPORT_KEY)).data).toBe('Logan');
});
