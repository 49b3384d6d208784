import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStorage } from '@dev/device/fakeServices';

import { useCurrencyStore } from '../currency';
import { getAccountId, restoreSession } from '../session';

it('restores a version 1 account without a token or a request', async () => {
  const storedAccount = '{"version":1,"account":{"id":"account-1","email":null,"displayName":"Maya"}}';

  await restoreSession(createFakeSecureStorage({ 'farewing.sessionAccount': storedAccount }));

  expect(getAccountId()).toBe('account-1');
});

it('restores a version 1 currency', async () => {
  await AsyncStorage.setItem('farewing.currency', '{"version":1,"state":{"currency":"JPY"}}');

  await useCurrencyStore.persist.rehydrate();

  expect(useCurrencyStore.getState().currency).toBe('JPY');
});
