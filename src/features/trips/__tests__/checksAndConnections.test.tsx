import { act, fireEvent, screen } from '@testing-library/react-native';

import { createConnectionHandlers } from '@dev/api/connectionHandlers';
import { createFlightStatusHandlers } from '@dev/api/flightStatusHandlers';
import { failWithNetworkError, refuseWith, type Handlers } from '@dev/api/handlers';
import { createTripCheckHandlers } from '@dev/api/tripCheckHandlers';
import { createTripHandlers } from '@dev/api/tripHandlers';
import { lisbonEstimate, selfTransferEstimate, selfTransferResults } from '@dev/fixtures/connections';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { airborneStatus, connectingStatus } from '@dev/fixtures/flightStatuses';
import { liveTrip } from '@dev/fixtures/liveTrip';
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

function renderLiveTrip(handlers: Handlers = {}) {
  return renderTrip({ ...createTripHandlers([liveTrip]), ...handlers });
}

it('shows the checks and estimates of a trip that was never opened, offline after a cold start', async () => {
  await renderApp({ isSignedIn: true, handlers: createTripCheckHandlers([missingHotelCheck]) });
  await advanceTime(500);
  screen.unmount();

  await renderTrip({ 'get /trip-checks': failWithNetworkError, 'get /connections': failWithNetworkError });

  expect(screen.getByText(MISSING_HOTEL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Needs about 60 min')).toBeOnTheScreen();
});

describe('trip checks', () => {
  it('shows nothing for a sound trip', async () => {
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
});

describe('connection help', () => {
  it('offers no later flights while there is enough time', async () => {
    await renderLiveTrip();

    expect(screen.queryByText('See later flights')).not.toBeOnTheScreen();
  });

  it('marks a layover of more than 45 minutes that is too short for its estimate', async () => {
    await renderLiveTrip(createConnectionHandlers({ ...lisbonEstimate, minLikelyMinutes: 116 }));

    expect(screen.getByText('Connection at risk')).toBeOnTheScreen();
  });

  it('fetches a new estimate when a flight changes', async () => {
    const { api, sockets } = await renderLiveTrip();
    Object.assign(api.handlers, createConnectionHandlers(selfTransferEstimate));

    await act(async () =>
      sockets.publishEvent('flight', connectingStatus.flightKey, {
        type: 'flightStatus',
        status: connectingStatus,
      }),
    );
    await advanceTime(500);

    expect(screen.getByText('Self-transfer · Needs about 1h 50m')).toBeOnTheScreen();
  });

  it('lists only the flights that leave late enough after an unlikely connection', async () => {
    await renderLiveTrip(createFlightStatusHandlers([airborneStatus, connectingStatus]));

    await pressControl('See later flights');
    await advanceTime(500);

    expect(screen.getAllByTestId('result-row')).toHaveLength(1);
  });

  it('offers later flights for a flight that its airline cancelled', async () => {
    await renderLiveTrip(createFlightStatusHandlers([{ ...connectingStatus, state: 'cancelled' }]));

    expect(screen.getByRole('button', { name: 'See later flights' })).toBeOnTheScreen();
  });

  it('shows the time to spare before purchase', async () => {
    await renderApp();

    await openScreen('OfferDetail', { criteria: flightCriteria, itemId: 'tap' });

    expect(await screen.findByText('1h 55m layover · about 55 min to spare')).toBeOnTheScreen();
  });

  it('hides self-transfers from the results', async () => {
    await renderApp({ handlers: { 'get /offers': () => selfTransferResults } });
    await openScreen('Results', { criteria: flightCriteria });
    await screen.findByText('Self-transfer');
    await pressControl(/^Filters/);

    fireEvent(screen.getByLabelText('Hide self-transfers'), 'valueChange', true);
    await pressControl('Show 4 flights');

    expect(screen.queryByText('Self-transfer')).not.toBeOnTheScreen();
  });
});
