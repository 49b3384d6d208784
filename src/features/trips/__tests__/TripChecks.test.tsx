import { screen } from '@testing-library/react-native';

import { failWithNetworkError, refuseWith, type Handlers } from '@dev/api/handlers';
import { createTripCheckHandlers } from '@dev/api/tripCheckHandlers';
import { missingHotelCheck, TRIP_CHECKS } from '@dev/fixtures/tripChecks';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { pressControl } from './pressControl';

const MISSING_HOTEL_MESSAGE = 'No hotel on the night of Mar 15';

async function renderTrip(handlers: Handlers = {}) {
  const app = await renderApp({ isSignedIn: true, handlers });
  await openScreen('TripDetail', { tripId: 'rome' });
  await advanceTime(500);
  await advanceTime(500);
  return app;
}

it('shows the checks of a trip that was never opened, offline after a cold start', async () => {
  await renderApp({ isSignedIn: true, handlers: createTripCheckHandlers([missingHotelCheck]) });
  await advanceTime(500);
  screen.unmount();

  await renderTrip({ 'get /trip-checks': failWithNetworkError });

  expect(screen.getByText(MISSING_HOTEL_MESSAGE)).toBeOnTheScreen();
});

it('shows nothing for a trip without problems', async () => {
  await renderTrip();

  expect(screen.queryByLabelText('Trip checks')).not.toBeOnTheScreen();
});

it('hides a stored check that has expired', async () => {
  await renderTrip(createTripCheckHandlers([{ ...missingHotelCheck, expiresAt: '2027-03-01T00:00:00Z' }]));

  expect(screen.queryByText(MISSING_HOTEL_MESSAGE)).not.toBeOnTheScreen();
});

it('shows the checks after the third on request', async () => {
  await renderTrip(createTripCheckHandlers(TRIP_CHECKS));

  await pressControl('Show 4 more');

  expect(screen.getAllByRole('button', { name: /^Dismiss/ })).toHaveLength(7);
});

it('searches hotels for exactly the missing night', async () => {
  const { api } = await renderTrip(createTripCheckHandlers([missingHotelCheck]));

  await pressControl('Find one');

  expect(api.requests.map(request => request.body)).toContainEqual(
    expect.objectContaining({ kind: 'hotel', startDate: '2027-03-15', endDate: '2027-03-16' }),
  );
});

it('removes a dismissed check', async () => {
  await renderTrip(createTripCheckHandlers([missingHotelCheck]));

  await pressControl(`Dismiss: ${MISSING_HOTEL_MESSAGE}`);

  expect(screen.queryByText(MISSING_HOTEL_MESSAGE)).not.toBeOnTheScreen();
});

it('restores a check whose dismissal failed', async () => {
  await renderTrip({
    ...createTripCheckHandlers([missingHotelCheck]),
    'post /trips/{tripId}/dismissed-checks': refuseWith(503, { message: 'Try again later.' }),
  });

  await pressControl(`Dismiss: ${MISSING_HOTEL_MESSAGE}`);

  expect(screen.getByText(MISSING_HOTEL_MESSAGE)).toBeOnTheScreen();
});
