import { act, waitFor } from '@testing-library/react-native';

import { createQueryClient } from '@/api/queryClient';
import { clearSession } from '@/api/session';
import { scheduleBackgroundSteps } from '@/backgroundSteps';
import { loadStoredSegments } from '@/features/trips';
import { navigationRef } from '@/navigation/routes';
import { createAlertHandlers } from '@dev/api/alertHandlers';
import { Refusal, type Handlers } from '@dev/api/handlers';
import { createInMemoryApi } from '@dev/api/inMemoryApi';
import { createFakeSecureStorage, createFakeServices } from '@dev/device/fakeServices';
import { ACCOUNT, buildSessionItems } from '@dev/fixtures/account';
import { ALERTS } from '@dev/fixtures/alerts';
import { outboundFlight, romeTrip } from '@dev/fixtures/trips';
import { buildOutboundStatus } from '@dev/fixtures/widgets';
import { pressAndSettle } from '@dev/testing/accountActions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const { flightKey } = outboundFlight;
const HANDLERS: Handlers = {
  ...createAlertHandlers(ALERTS),
  'get /flight-statuses': () => ({ statuses: { [flightKey]: buildOutboundStatus() } }),
};

describe('while the app runs', () => {
  async function renderSignedInApp() {
    const app = await renderApp({ isSignedIn: true, handlers: HANDLERS });
    const { widgets } = app.services;
    await waitFor(() => expect(widgets.snapshot?.trips.entries[0].flight?.gate).toBe('Gate C17'));
    await advanceTime(1_000);
    return { ...app, widgets };
  }

  it('publishes a gate change', async () => {
    const { sockets, widgets } = await renderSignedInApp();
    const status = buildOutboundStatus({ depGate: 'C20', revision: 2 });

    await act(async () => sockets.publishEvent('flight', flightKey, { type: 'flightStatus', status }));

    await waitFor(() => expect(widgets.snapshot?.trips.entries[0].flight?.gate).toBe('Gate C20'));
  });

  it.each([
    ['TP 218', 'FlightSegment'],
    ['Check-in', 'TripDetail'],
  ])('opens the link of the %s entry', async (label, expectedRoute) => {
    const { services, widgets } = await renderSignedInApp();
    const { url } = widgets.snapshot!.trips.entries.find(entry => entry.label === label)!;

    await act(async () => services.links.receiveUrl(url));

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute));
  });

  it('clears the widgets at sign-out', async () => {
    const { widgets } = await renderSignedInApp();

    await pressAndSettle('Profile', 'tab');
    await pressAndSettle('Sign out');
    await pressAndSettle('Sign out');

    await waitFor(() =>
      expect(widgets.snapshot).toMatchObject({ trips: { entries: [] }, alerts: { changes: [] } }),
    );
  });
});

describe('background task with no screen mounted', () => {
  function scheduleTask(handlers = HANDLERS) {
    const services = {
      ...createFakeServices(),
      secureStorage: createFakeSecureStorage(buildSessionItems('token')),
    };
    const api = createInMemoryApi(handlers);
    scheduleBackgroundSteps(services, api.connection);
    return { api, services, runTask: services.backgroundScheduler.runTask };
  }

  it('publishes trips, flight statuses and alerts', async () => {
    const { services, runTask } = scheduleTask();

    await runTask();

    expect(services.widgets.snapshot?.trips.entries[0].flight?.gate).toBe('Gate C17');
    expect(services.widgets.snapshot?.alerts.changes).toHaveLength(3);
  });

  it('stores trips and statuses for the next start', async () => {
    await scheduleTask().runTask();

    const stored = await loadStoredSegments(createQueryClient(), ACCOUNT.id);

    expect(stored?.segments[0].status?.depGate).toBe('C17');
  });

  it('keeps the stored trips when their request fails', async () => {
    const { api, services, runTask } = scheduleTask();
    await runTask();
    api.handlers['get /trips'] = () => {
      throw new Refusal(503, { code: 'unavailable', message: 'Try again.' });
    };

    await runTask();

    expect(services.widgets.snapshot?.trips.entries[0].flight?.gate).toBe('Gate C17');
  });

  it('stores no response that arrives after sign-out', async () => {
    const { api, services, runTask } = scheduleTask();
    api.handlers['get /trips'] = async () => {
      await clearSession(services.secureStorage);
      return { trips: [romeTrip], upcomingTrips: [romeTrip], mergeSuggestions: [] };
    };

    await runTask();

    expect(await loadStoredSegments(createQueryClient(), ACCOUNT.id)).toBeNull();
  });
});
