import { act, fireEvent, screen } from '@testing-library/react-native';

import { BUNDLED_AIRPORTS } from '@/assets/airports/bundledAirports';
import type { PositionUpdate } from '@/device/geolocation';
import { createFlightStatusHandlers } from '@dev/api/flightStatusHandlers';
import { failWithNetworkError, refuseWith, type Handlers } from '@dev/api/handlers';
import { bostonGuide, bostonMap, buildPositionUpdate } from '@dev/fixtures/airportGuides';
import { buildFlightStatus } from '@dev/fixtures/flightStatuses';
import { outboundFlight, romeTrip } from '@dev/fixtures/trips';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import type { AirportGuideParams } from '../guideFlights';

const status = buildFlightStatus({ depGate: 'C17' });
const OFFLINE_HANDLERS: Handlers = {
  'get /health': failWithNetworkError,
  'get /airports/{iata}': failWithNetworkError,
  'get /airports/{iata}/security-waits': failWithNetworkError,
};

async function openGuide(
  params: Partial<AirportGuideParams> = { departureGate: 'C17' },
  handlers?: Handlers,
) {
  const app = await renderApp({ handlers });
  await openScreen('AirportGuide', { iata: 'BOS', ...params });
  await advanceTime(2000);
  const body = screen.queryByTestId('guide-body');
  if (body) {
    fireEvent(body, 'layout', { nativeEvent: { layout: { width: 390, height: 740 } } });
    await advanceTime(500);
  }
  return {
    ...app,
    sendPosition: (update: PositionUpdate) => act(() => app.services.geolocation.sendUpdate(update)),
  };
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(500);
}

function listVenueNames(): string[] {
  return screen
    .getAllByRole('button', { name: / · (Before|After) security$/ })
    .map(row => row.props.accessibilityLabel.split(' · ')[0]);
}

afterEach(() => {
  delete BUNDLED_AIRPORTS.BOS;
});

it('adds the security wait to the walking time', async () => {
  await openGuide();

  expect(screen.getByText('18 min to gate C17')).toBeOnTheScreen();
  expect(screen.getByText('6 min walk + 12 min security')).toBeOnTheScreen();
});

it('marks the time as a minimum when the wait is unknown', async () => {
  await openGuide(undefined, {
    'get /airports/{iata}/security-waits': refuseWith(503, {
      code: 'not_configured',
      message: 'No provider',
    }),
  });

  expect(screen.getByText('6+ min to gate C17')).toBeOnTheScreen();
});

it('drops the wait once the phone is past security', async () => {
  const { sendPosition } = await openGuide();

  sendPosition(buildPositionUpdate(0, -140));

  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  expect(screen.getByText('2 min to gate C17')).toBeOnTheScreen();
});

it('starts from a chosen point, without a live dot, when permission is denied', async () => {
  const { sendPosition } = await openGuide();
  sendPosition({ status: 'denied' });

  await pressControl('button', 'From: Check-in');
  await pressControl('radio', /^Train station/);

  expect(screen.getByRole('button', { name: 'From: Train station' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your location')).not.toBeOnTheScreen();
});

it("opens from a flight segment with the route to that flight's gate", async () => {
  const handlers = createFlightStatusHandlers([
    buildFlightStatus({ flightKey: outboundFlight.flightKey, depGate: 'C12' }),
  ]);
  await renderApp({ isSignedIn: true, handlers });
  await openScreen('FlightSegment', { tripId: romeTrip.id, segmentId: outboundFlight.id });

  await pressControl('button', 'Boston airport guide · Route to gate C12');

  expect(screen.getByText(/min to gate C12/)).toBeOnTheScreen();
});

it('follows a gate change', async () => {
  const { sockets } = await openGuide(
    { departureFlightKey: status.flightKey },
    createFlightStatusHandlers([status]),
  );
  const changedStatus = {
    ...status,
    revision: status.revision + 1,
    depGate: 'C20',
    previous: { ...status.previous, depGate: 'C17' },
  };

  await act(async () =>
    sockets.publishEvent('flight', status.flightKey, { type: 'flightStatus', status: changedStatus }),
  );

  expect(await screen.findByText(/min to gate C20/)).toBeOnTheScreen();
  expect(screen.getByText('Gate changed from C17 to C20')).toBeOnTheScreen();
});

it('routes a connection from gate to gate without security', async () => {
  await openGuide({ arrivalGate: 'C13', departureGate: 'C20' });

  expect(screen.getByText('5 min to gate C20')).toBeOnTheScreen();
  expect(screen.getByText('On foot')).toBeOnTheScreen();
});

it('filters the venues by type and side of security', async () => {
  await openGuide();

  await pressControl('radio', 'Food');
  await pressControl('button', 'Security side');
  await pressControl('radio', 'Before security');

  expect(listVenueNames()).toEqual(['First Light Coffee']);
});

it("switches to a venue's floor to show it on the map", async () => {
  await openGuide();
  await pressControl('radio', 'Lounges');

  await pressControl('button', /^Cirrus Lounge ·/);
  await pressControl('button', 'Show on the map');

  expect(screen.getByRole('radio', { name: 'Level 2' })).toBeChecked();
});

it('shows the waits and venues of an airport without a map', async () => {
  await openGuide(undefined, { 'get /airports/{iata}': () => ({ ...bostonGuide, mapVersion: null }) });

  expect(screen.getByText('Updated 4 min ago')).toBeOnTheScreen();
  expect(listVenueNames()).toContain('Harbor Roasters');
});

it('opens offline after a restart, with the cache time', async () => {
  await openGuide();
  screen.unmount();
  jest.setSystemTime(Date.now() + 2 * 60 * 60_000);

  await openGuide(undefined, OFFLINE_HANDLERS);

  expect(screen.getByText('Terminal C · saved offline 15:45')).toBeOnTheScreen();
  expect(screen.getByText('6+ min to gate C17')).toBeOnTheScreen();
});

it('opens a bundled map that was never fetched, offline', async () => {
  BUNDLED_AIRPORTS.BOS = () => ({ guide: bostonGuide, map: bostonMap, savedAt: Date.now() });

  await openGuide(undefined, OFFLINE_HANDLERS);

  expect(screen.getByText('6+ min to gate C17')).toBeOnTheScreen();
});
