import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { FlightStatus } from '@/api/schema';
import { App } from '@/App';
import { createFlightStatusHandlers } from '@dev/api/flightStatusHandlers';
import { failWithNetworkError, refuseWith } from '@dev/api/handlers';
import { createInMemoryApi } from '@dev/api/inMemoryApi';
import { createFakeServices } from '@dev/device/fakeServices';
import { buildFlightStatus, landedCodeshareStatus } from '@dev/fixtures/flightStatuses';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

const status = buildFlightStatus();
const { flightKey } = status;
const trackedFlight = { id: 'tracked', flightKey, label: 'Mum', status };

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function searchByNumber(flightNumber: string) {
  await openScreen('Tabs', { screen: 'FlightStatus' });
  fireEvent.changeText(await screen.findByPlaceholderText('For example, TP 218'), flightNumber);
  await pressButton('Find flight');
}

async function openFlight(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ handlers: createFlightStatusHandlers([status]), ...options });
  await openScreen('Flight', { flightKey });
  await screen.findByLabelText('Gate, C17');
  await advanceTime(500);
  async function publishStatus(changes: Partial<FlightStatus>) {
    await act(async () =>
      app.sockets.publishEvent('flight', flightKey, {
        type: 'flightStatus',
        status: { ...status, ...changes },
      }),
    );
    await advanceTime(100);
  }
  return { ...app, publishStatus };
}

describe('search', () => {
  it('shows a guest both numbers of a codeshare', async () => {
    await renderApp({ handlers: createFlightStatusHandlers([landedCodeshareStatus]) });

    await searchByNumber('ua 8840');

    expect(await screen.findByRole('button', { name: /^UA 8840/ })).toHaveTextContent(/Operated as LH 402/);
  });

  it('shows a refused flight number beside its field', async () => {
    const refusal = refuseWith(422, {
      message: 'Invalid',
      fieldErrors: { flightNumber: 'Enter the airline code.' },
    });
    await renderApp({ handlers: { 'get /flight-statuses/search': refusal } });

    await searchByNumber('218');

    expect(await screen.findByText('Enter the airline code.')).toBeOnTheScreen();
  });
});

describe('following', () => {
  it('lists a followed flight under its label', async () => {
    await openFlight({ isSignedIn: true });

    await pressButton('Follow this flight');
    fireEvent.changeText(await screen.findByPlaceholderText(/Mum's flight/), 'Jonas');
    await pressButton('Follow');
    await screen.findByText('Following');
    await advanceTime(500);
    await openScreen('Tabs', { screen: 'FlightStatus' });

    expect(await screen.findByRole('button', { name: /^Jonas · TP 218/ })).toBeOnTheScreen();
  });

  it('explains a refused notification permission', async () => {
    const { services } = await openFlight({ isSignedIn: true });
    services.notifications.promptAnswer = 'denied';

    await pressButton('Follow this flight');
    await pressButton('Follow');

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it('stops following a flight', async () => {
    await openFlight({ isSignedIn: true, handlers: createFlightStatusHandlers([status], [trackedFlight]) });

    await pressButton('Unfollow');

    expect(await screen.findByRole('button', { name: 'Follow this flight' })).toBeOnTheScreen();
  });
});

describe('flight screen', () => {
  it('marks a gate that changes while it is open', async () => {
    const { publishStatus } = await openFlight();

    await publishStatus({ revision: 2, depGate: 'C19', previous: { ...status.previous, depGate: 'C17' } });

    expect(screen.getByLabelText('Gate, C19 · was C17')).toBeOnTheScreen();
  });

  it('ignores a status that arrives after a newer one', async () => {
    const { publishStatus } = await openFlight();

    await publishStatus({ revision: 3, depGate: 'C19' });
    await publishStatus({ revision: 2, depGate: 'C18' });

    expect(screen.getByLabelText('Gate, C19')).toBeOnTheScreen();
  });

  it('opens from the notification that starts the app', async () => {
    const services = createFakeServices();
    services.notifications.tapNotification({ targetType: 'flight', targetId: flightKey });

    render(
      <App
        services={services}
        connection={createInMemoryApi(createFlightStatusHandlers([status])).connection}
      />,
    );

    expect(await screen.findByLabelText('Gate, C17')).toBeOnTheScreen();
  });

  it('shows the last known status after an offline restart', async () => {
    await openFlight();
    screen.unmount();

    await renderApp({ handlers: { 'get /flight-statuses': failWithNetworkError } });
    await openScreen('Flight', { flightKey });

    expect(await screen.findByLabelText('Gate, C17')).toBeOnTheScreen();
  });
});
