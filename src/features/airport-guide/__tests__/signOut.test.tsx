import AsyncStorage from '@react-native-async-storage/async-storage';

import { bostonGuide } from '@dev/fixtures/airportGuides';
import { pressAndSettle } from '@dev/testing/accountActions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { useGuideStore } from '../guideStore';

async function signOut() {
  await pressAndSettle('Profile', 'tab');
  await pressAndSettle('Sign out');
  await pressAndSettle('Sign out');
}

async function listAirportRowKeys() {
  return (await AsyncStorage.getAllKeys()).filter(key => /"(airportGuide|securityWaits)"/.test(key));
}

it('removes the cached guides and security waits at sign-out', async () => {
  // On the day of departure, the trips list shows the security wait.
  jest.setSystemTime(Date.parse('2027-03-09T20:00:00Z'));
  await renderApp({ isSignedIn: true });
  await pressAndSettle('Trips', 'tab');
  await advanceTime(2_000);
  expect(await listAirportRowKeys()).toEqual(
    expect.arrayContaining([
      expect.stringContaining('airportGuide'),
      expect.stringContaining('securityWaits'),
    ]),
  );

  await signOut();

  expect(await listAirportRowKeys()).toEqual([]);
  expect(useGuideStore.getState().cachedGuides).toEqual([]);
});

it("stops prefetching the guides of the account's trips at sign-out", async () => {
  const getGuideSlowly = () =>
    new Promise<typeof bostonGuide>(resolve =>
      setTimeout(() => resolve({ ...bostonGuide, mapVersion: null }), 10_000),
    );
  await renderApp({ isSignedIn: true, handlers: { 'get /airports/{iata}': getGuideSlowly } });
  await advanceTime(500);

  await signOut();
  await advanceTime(60_000);

  expect(await listAirportRowKeys()).toEqual([]);
  expect(useGuideStore.getState().cachedGuides).toEqual([]);
});
