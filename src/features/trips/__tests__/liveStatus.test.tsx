import { act, screen } from '@testing-library/react-native';

import type { FlightStatus } from '@/api/schema';
import { scheduleBackgroundSteps } from '@/backgroundSteps';
import { createFlightStatusHandlers } from '@dev/api/flightStatusHandlers';
import type { Handlers } from '@dev/api/handlers';
import { createTripHandlers } from '@dev/api/tripHandlers';
import { createFakeServices } from '@dev/device/fakeServices';
import { buildSecurityWait } from '@dev/fixtures/airportGuides';
import { buildFlightStatus } from '@dev/fixtures/flightStatuses';
import { buildTrip, connectingFlight, outboundFlight, romeTrip } from '@dev/fixtures/trips';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

const { flightKey } = outboundFlight;
const trip = buildTrip('rome', romeTrip.destination, [outboundFlight, connectingFlight]);
const status = buildFlightStatus({
  flightKey,
  boardingAt: null,
  departure: { scheduledAt: outboundFlight.startAt, estimatedAt: null, actualAt: null },
  arrival: { scheduledAt: outboundFlight.endAt, estimatedAt: null, actualAt: null },
});
const delayedStatus = {
  ...status,
  revision: 2,
  delayMin: 77,
  departure: { ...status.departure, estimatedAt: '2027-03-09T19:22:00-05:00' },
  arrival: { ...status.arrival, estimatedAt: '2027-03-10T06:52:00Z' },
};
const nextDayStatus = {
  ...status,
  revision: 2,
  departure: { ...status.departure, estimatedAt: '2027-03-10T00:15:00-05:00' },
  arrival: { ...status.arrival, estimatedAt: '2027-03-10T11:45:00Z' },
};
const cancelledStatus: FlightStatus = { ...status, revision: 2, state: 'cancelled' };

async function renderTrip(handlers: Handlers = {}) {
  const services = createFakeServices();
  services.notifications.permission = 'granted';
  const app = await renderApp({
    services,
    isSignedIn: true,
    handlers: { ...createTripHandlers([trip]), ...createFlightStatusHandlers([status]), ...handlers },
  });
  await advanceTime(500);
  await advanceTime(2_000);
  return {
    ...app,
    async publishStatus(newStatus: FlightStatus) {
      await act(async () =>
        app.sockets.publishEvent('flight', flightKey, { type: 'flightStatus', status: newStatus }),
      );
      await advanceTime(100);
      await advanceTime(2_000);
    },
    listReminders: () =>
      services.notifications.scheduled.map(({ title, fireAt }) => [
        title,
        new Date(fireAt).toISOString().slice(5, 16),
      ]),
  };
}

describe('trip screens', () => {
  it('marks a layover as tight when a delay shrinks it', async () => {
    const { publishStatus } = await renderTrip();
    await openScreen('TripDetail', { tripId: trip.id });
    await screen.findByText('Layover in Lisbon');

    await publishStatus(delayedStatus);

    expect(screen.getByText(/^Tight connection/)).toBeOnTheScreen();
  });

  it('re-renders no other flight when a status changes', async () => {
    const { publishStatus } = await renderTrip();
    await openScreen('TripDetail', { tripId: trip.id });
    await advanceTime(2_000);
    // React gives an element new props whenever its parent renders.
    const previousProps = screen.getByText('Lisbon to Rome').props;

    await publishStatus(delayedStatus);

    expect(screen.getByText('Lisbon to Rome').props).toBe(previousProps);
  });

  it('gives the arrival of a landed flight in the past tense', async () => {
    const { publishStatus } = await renderTrip();
    await openScreen('TripDetail', { tripId: trip.id });

    await publishStatus({ ...status, revision: 2, state: 'landed' });

    expect(screen.getByText('Landed 05:35')).toBeOnTheScreen();
  });

  it('counts down to the delayed departure in the trips list', async () => {
    jest.setSystemTime(Date.parse('2027-03-09T17:22:00-05:00'));
    const { publishStatus } = await renderTrip();
    await openScreen('Tabs', { screen: 'Trips' });

    await publishStatus(delayedStatus);

    expect(screen.getByText('Leaves in 2h 00m')).toBeOnTheScreen();
  });

  it("moves the trip's dates in its header with the first flight", async () => {
    const { publishStatus } = await renderTrip();
    await openScreen('TripDetail', { tripId: trip.id });

    await publishStatus(nextDayStatus);

    expect(screen.getByText(/^Mar\s10\s·\ssaved/)).toBeOnTheScreen();
  });

  it("moves the trip's dates in the trips list with the first flight", async () => {
    const { publishStatus } = await renderTrip();
    await openScreen('Tabs', { screen: 'Trips' });

    await publishStatus(nextDayStatus);

    expect(screen.getByText('Mar 10 · 2 flights')).toBeOnTheScreen();
  });

  it('keeps a trip upcoming while a delay outlasts its booked end', async () => {
    jest.setSystemTime(Date.parse('2027-03-10T20:00:00Z'));
    const { publishStatus } = await renderTrip({
      'get /trips': () => ({ trips: [trip], upcomingTrips: [trip], mergeSuggestions: [] }),
    });
    await openScreen('Tabs', { screen: 'Trips' });

    await publishStatus({
      ...delayedStatus,
      departure: { ...status.departure, estimatedAt: '2027-03-10T17:00:00-05:00' },
      arrival: { ...status.arrival, estimatedAt: '2027-03-11T04:30:00Z' },
    });

    expect(screen.getByRole('tab', { name: 'Upcoming 1' })).toBeOnTheScreen();
  });

  it('does not say that a cancelled flight lands', async () => {
    const { publishStatus } = await renderTrip();
    await openScreen('TripDetail', { tripId: trip.id });

    await publishStatus(cancelledStatus);

    expect(screen.getByText('Was due 05:35')).toBeOnTheScreen();
  });

  it("keeps the trip's dates when the airline cancels the first flight", async () => {
    const { publishStatus } = await renderTrip();
    await openScreen('Tabs', { screen: 'Trips' });

    await publishStatus(cancelledStatus);

    expect(screen.getByText('Mar 9 – 10 · 2 flights')).toBeOnTheScreen();
  });

  it("shows the airline's cancellation of the next flight in the trips list", async () => {
    const { publishStatus } = await renderTrip();
    await openScreen('Tabs', { screen: 'Trips' });

    await publishStatus(cancelledStatus);

    expect(screen.getByRole('button', { name: /^TP 218 to Lisbon .* Cancelled/ })).toBeOnTheScreen();
  });

  it('opens a booked flight with its booking when its notification is tapped', async () => {
    const { services } = await renderTrip();

    await act(async () =>
      services.notifications.tapNotification({ targetType: 'flight', targetId: flightKey }),
    );

    expect(await screen.findByText('K7QX2M')).toBeOnTheScreen();
  });

  it('says that a flight has no status', async () => {
    await renderTrip();

    await openScreen('FlightSegment', { tripId: trip.id, segmentId: connectingFlight.id });

    expect(await screen.findByText(/^We have no live status/)).toBeOnTheScreen();
  });

  it('asks for no security wait while the next flight is days away', async () => {
    const { api } = await renderTrip();

    await openScreen('Tabs', { screen: 'Trips' });
    await screen.findByRole('button', { name: /^TP 218 to Lisbon/ });
    await advanceTime(500);

    expect(api.requests.map(({ route }) => route)).not.toContain('get /airports/{iata}/security-waits');
  });

  it("shows the security wait in the flight's guide row on the day of departure", async () => {
    jest.setSystemTime(Date.parse('2027-03-09T20:00:00Z'));
    const wait = { ...buildSecurityWait(), updatedAt: '2027-03-09T19:55:00Z' };
    await renderTrip({ 'get /airports/{iata}/security-waits': () => [wait] });

    await openScreen('FlightSegment', { tripId: trip.id, segmentId: outboundFlight.id });

    expect(await screen.findByText('Route to gate C17 · security 12 min')).toBeOnTheScreen();
  });

  it('asks for the statuses of all flights in one request', async () => {
    const getStatuses = jest.fn(_request => ({ statuses: {} }));

    await renderTrip({ 'get /flight-statuses': getStatuses });

    expect(getStatuses.mock.calls[0][0].query.flightKeys).toBe('TP218-2027-03-09-BOS,TP832-2027-03-10-LIS');
  });
});

describe('reminders', () => {
  it('schedules one check-in per journey and one boarding per flight', async () => {
    const { listReminders } = await renderTrip();

    expect(listReminders()).toEqual([
      ['Time to check in for TP 218', '03-08T23:05'],
      ['TP 218 boards soon', '03-09T22:10'],
      ['TP 832 boards soon', '03-10T06:35'],
    ]);
  });

  it('moves the boarding reminder with a delay', async () => {
    const { publishStatus, listReminders } = await renderTrip();

    await publishStatus(delayedStatus);

    expect(listReminders()).toContainEqual(['TP 218 boards soon', '03-09T23:27']);
  });

  it('moves the boarding reminder while the app is closed', async () => {
    const statuses = { [flightKey]: status };
    const { api, services, listReminders } = await renderTrip({
      'get /flight-statuses': () => ({ statuses }),
    });
    scheduleBackgroundSteps(services, api.connection);
    screen.unmount();
    statuses[flightKey] = delayedStatus;

    await Promise.all([services.backgroundScheduler.runTask(), advanceTime(1_000)]);

    expect(listReminders()).toContainEqual(['TP 218 boards soon', '03-09T23:27']);
  });

  it('removes the reminders of a cancelled flight', async () => {
    const { publishStatus, listReminders } = await renderTrip();

    await publishStatus(cancelledStatus);

    expect(listReminders().map(([title]) => title)).toEqual([
      'Time to check in for TP 832',
      'TP 832 boards soon',
    ]);
  });

  it('schedules nothing while the category is switched off', async () => {
    const { listReminders } = await renderTrip({
      'get /notification-settings': () => ({ mutedCategories: ['flightReminders'] }),
    });

    expect(listReminders()).toEqual([]);
  });
});
