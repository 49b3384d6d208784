import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/api/queryClient';
import { failWithNetworkError, refuseWith, type Handlers } from '@dev/api/handlers';
import { createTripHandlers } from '@dev/api/tripHandlers';
import { ACCOUNT } from '@dev/fixtures/account';
import { berlinTrip } from '@dev/fixtures/trips';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { pressControl } from './pressControl';
import tripRowV1 from './tripRow.v1.json';

function failTripRoutes(handler: () => never): Handlers {
  return { 'get /health': handler, 'get /trips': handler, 'get /trips/{tripId}': handler };
}

async function restartApp(handlers: Handlers): Promise<void> {
  await advanceTime(100);
  screen.unmount();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await renderApp({ isSignedIn: true, handlers });
  await advanceTime(2_000);
}

it('opens an upcoming trip that was never opened, offline after a cold start', async () => {
  await renderApp({ isSignedIn: true });
  await restartApp(failTripRoutes(failWithNetworkError));

  await pressControl('Trips', 'tab');
  await pressControl(/^Berlin/);
  await advanceTime(2_000);

  expect(screen.getByText('Boston to Berlin')).toBeOnTheScreen();
  expect(screen.getByText(/saved offline .*\d\d:\d\d/)).toBeOnTheScreen();
});

it('opens a past trip offline once it has been opened', async () => {
  await renderApp({ isSignedIn: true });
  await openScreen('TripDetail', { tripId: 'oslo' });
  await restartApp(failTripRoutes(failWithNetworkError));

  await openScreen('TripDetail', { tripId: 'oslo' });

  expect(await screen.findByText('Boston to Oslo')).toBeOnTheScreen();
});

it('opens a trip after the session has expired', async () => {
  const { api } = await renderApp({ isSignedIn: true });
  await advanceTime(HOUR_MS / 6);
  Object.assign(api.handlers, failTripRoutes(refuseWith(401, { message: 'Your session has ended.' })));
  await openScreen('TripDetail', { tripId: 'rome' });
  await advanceTime(500);

  await openScreen('TripDetail', { tripId: 'berlin' });

  expect(await screen.findByText('Boston to Berlin')).toBeOnTheScreen();
});

it('removes the stored copy of a trip that was deleted elsewhere', async () => {
  await renderApp({ isSignedIn: true });

  await restartApp(createTripHandlers([berlinTrip]));

  const detailKeys = (await AsyncStorage.getAllKeys()).filter(key => key.includes('"detail"'));
  expect(detailKeys).toEqual([expect.stringContaining('berlin')]);
});

it('opens a trip that version 1 stored', async () => {
  await AsyncStorage.setItem(
    `farewing.query:["persisted","${ACCOUNT.id}","trips","detail","rome"]`,
    JSON.stringify(tripRowV1),
  );
  await renderApp({ isSignedIn: true, handlers: failTripRoutes(failWithNetworkError) });

  await openScreen('TripDetail', { tripId: 'rome' });

  expect(await screen.findByText('Boston to Lisbon')).toBeOnTheScreen();
});
