import { act, fireEvent, screen } from '@testing-library/react-native';

import { createConnectionHandlers } from '@dev/api/connectionHandlers';
import { createFlightStatusHandlers } from '@dev/api/flightStatusHandlers';
import { failWithNetworkError, type Handlers } from '@dev/api/handlers';
import { createTripHandlers } from '@dev/api/tripHandlers';
import { lisbonEstimate, selfTransferEstimate, selfTransferResults } from '@dev/fixtures/connections';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { airborneStatus, connectingStatus } from '@dev/fixtures/flightStatuses';
import { liveTrip } from '@dev/fixtures/liveTrip';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { pressControl } from './pressControl';

async function renderLiveTrip(handlers: Handlers = {}) {
  const app = await renderApp({
    isSignedIn: true,
    handlers: { ...createTripHandlers([liveTrip]), ...handlers },
  });
  await openScreen('TripDetail', { tripId: 'rome' });
  await advanceTime(500);
  await advanceTime(500);
  return app;
}

it('shows the estimate of a trip that was never opened, offline after a cold start', async () => {
  await renderApp({ isSignedIn: true, handlers: createTripHandlers([liveTrip]) });
  await advanceTime(500);
  screen.unmount();

  await renderLiveTrip({ 'get /connections': failWithNetworkError });

  expect(screen.getByText('Needs about 60 min')).toBeOnTheScreen();
});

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
