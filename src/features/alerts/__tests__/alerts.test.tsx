import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Alert } from '@/api/schema';
import { createAlertHandlers } from '@dev/api/alertHandlers';
import { failWithNetworkError, refuseWith, type Handlers } from '@dev/api/handlers';
import { createFakeServices } from '@dev/device/fakeServices';
import { ACCOUNT } from '@dev/fixtures/account';
import {
  ALERT_LIMIT_REFUSAL,
  ALERTS,
  buildPrices,
  hotelAlert,
  regionAlert,
  routeAlert,
} from '@dev/fixtures/alerts';
import { carCriteria } from '@dev/fixtures/carResults';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { fillField, pressAndSettle, signInByEmail } from '@dev/testing/accountActions';
import { advanceTime, openScreen, renderApp, TEST_SESSION_TOKEN } from '@dev/testing/renderApp';

import { buildSearchCriteria, buildWatchRequest, findMatchingAlert } from '../alertSearches';
import { formatChange } from '../describeAlert';
import { buildAlertForm, buildAlertRequest, findFormErrors } from '../form/alertForm';
import alertListRowV1 from './alertListRow.v1.json';

const searchedAlert: Alert = {
  ...routeAlert,
  startDate: '2027-03-09',
  endDate: '2027-03-16',
  passengers: 1,
  checkedBags: 1,
};
const refuseAtLimit = refuseWith(409, ALERT_LIMIT_REFUSAL);

async function renderAlerts(alerts: Alert[], handlers?: Handlers, services = createFakeServices()) {
  const app = await renderApp({
    isSignedIn: true,
    services,
    handlers: { ...createAlertHandlers(alerts), ...handlers },
  });
  await pressAndSettle('Alerts', 'tab');
  const listBodies = (route: string) =>
    app.api.requests.filter(request => request.route === route).map(request => request.body);
  return { ...app, listBodies };
}

async function setWatching(isWatching: boolean) {
  fireEvent(await screen.findByLabelText('Watch this price'), 'valueChange', isWatching);
  await advanceTime(300);
}

describe('rules', () => {
  it.each([routeAlert, regionAlert, hotelAlert])('submits the unchanged $id alert as it was', alert => {
    const { targetPrice, ...request } = buildAlertRequest(buildAlertForm(alert), 'USD')!;

    expect(alert).toMatchObject({ ...request, targetPrice: targetPrice?.toString() ?? null });
  });

  it.each([routeAlert, hotelAlert])('recognizes the search of the $id alert', alert => {
    expect(findMatchingAlert(ALERTS, buildWatchRequest(buildSearchCriteria(alert)!)!)).toBe(alert);
  });

  it('drops the return date when the trip becomes one way', () => {
    const request = buildAlertRequest({ ...buildAlertForm(routeAlert), tripType: 'oneWay' }, 'USD');

    expect(request).toMatchObject({ startDate: '2027-10-05', endDate: null });
  });

  it('asks for a check-out date when a one-way flight becomes a stay', () => {
    const form = buildAlertForm({ ...routeAlert, endDate: null });

    expect(Object.keys(findFormErrors({ ...form, type: 'hotel' }))).toEqual(['hotelLocation', 'dates']);
  });

  it('rejects a target price that is not an amount', () => {
    expect(buildAlertRequest({ ...buildAlertForm(routeAlert), targetPriceText: 'cheap' }, 'USD')).toBeNull();
  });

  it('omits a percentage that rounds to zero', () => {
    expect(formatChange({ amount: '-2.00', percent: -0.2, changedAt: '' }, 'USD')).toBe('$2');
  });

  it('offers no alert for cars', () => {
    expect(buildWatchRequest(carCriteria)).toBeNull();
  });
});

describe('list', () => {
  it('shows a new price without a refresh, although notifications are denied', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'denied';
    const { api, sockets } = await renderAlerts([routeAlert], {}, services);

    api.handlers['get /alerts'] = () => [{ ...routeAlert, ...buildPrices([500, 460]) }];
    act(() => sockets.publishEvent('user', TEST_SESSION_TOKEN, { type: 'alertsChanged' }));

    expect(await screen.findByRole('button', { name: /\$460 · Down \$40 · 8%$/ })).toBeOnTheScreen();
  });

  it('explains that notifications are denied', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'denied';

    await renderAlerts([routeAlert], {}, services);

    expect(screen.getByText('Notifications are off. Prices still update here.')).toBeOnTheScreen();
  });

  it('opens an alert that version 1 stored, offline', async () => {
    await AsyncStorage.setItem(
      `farewing.query:["persisted","${ACCOUNT.id}","alerts"]`,
      JSON.stringify(alertListRowV1),
    );
    await renderAlerts([], {
      'get /alerts': failWithNetworkError,
      'get /alerts/{alertId}': failWithNetworkError,
    });

    await pressAndSettle('Boston to Europe · Any 7 nights in May · 1 adult · $372 · Paused');

    expect(screen.getByText('Last price seen')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it("searches a region's destination on its cheapest dates", async () => {
    const { listBodies } = await renderAlerts([regionAlert]);
    await pressAndSettle(/^Boston to Europe/);

    await pressAndSettle(/^Lisbon/);

    expect(listBodies('post /searches')).toMatchObject([
      {
        legs: [
          { destination: 'LIS', date: '2027-05-12' },
          { destination: 'BOS', date: '2027-05-19' },
        ],
      },
    ]);
  });

  it('pauses an alert', async () => {
    await renderAlerts([routeAlert]);
    await pressAndSettle(/^Boston to Rome/);

    await setWatching(false);
    await pressAndSettle('Back');

    expect(screen.getByRole('button', { name: /Paused$/ })).toBeOnTheScreen();
  });

  it('stays paused when the limit refuses to resume it', async () => {
    await renderAlerts(ALERTS, { 'patch /alerts/{alertId}': refuseAtLimit });
    await pressAndSettle(/Paused$/);

    await setWatching(true);

    expect(screen.getByText(ALERT_LIMIT_REFUSAL.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Watch this price')).not.toBeChecked();
  });

  it('deletes an alert after confirmation', async () => {
    await renderAlerts([routeAlert]);
    await pressAndSettle(/^Boston to Rome/);

    await pressAndSettle('Delete alert');
    await pressAndSettle('Delete');

    expect(await screen.findByText('No price alerts yet')).toBeOnTheScreen();
  });

  it("explains that a notification's alert has been deleted", async () => {
    await renderAlerts([]);

    await openScreen('AlertDetail', { alertId: 'route' });

    expect(await screen.findByText('This alert has been deleted')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('names a missing field and sends nothing', async () => {
    const { listBodies } = await renderAlerts([]);
    await pressAndSettle('New alert');

    await pressAndSettle('Create alert');

    expect(screen.getByText('Choose dates or a month.')).toBeOnTheScreen();
    expect(listBodies('post /alerts')).toEqual([]);
  });

  it('saves a target price as typed', async () => {
    await renderAlerts([routeAlert]);
    await pressAndSettle(/^Boston to Rome/);
    await pressAndSettle('Edit alert');

    await fillField('Target price in USD (optional)', '$1,500');
    await pressAndSettle('Save changes');

    expect(await screen.findByText('Notifies you at $1,500 or less')).toBeOnTheScreen();
  });

  it('shows the limit message and keeps the input', async () => {
    await renderAlerts([routeAlert], { 'put /alerts/{alertId}': refuseAtLimit });
    await openScreen('AlertForm', { alert: routeAlert });
    await fillField('Target price in USD (optional)', '1500');

    await pressAndSettle('Save changes');

    expect(screen.getByText(ALERT_LIMIT_REFUSAL.message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1500')).toBeOnTheScreen();
  });
});

describe('Watch price', () => {
  it.each(['Results', 'Forecast'] as const)('creates the alert from %s in one tap', async screenName => {
    const { listBodies } = await renderAlerts([]);
    await openScreen(screenName, { criteria: flightCriteria });

    await pressAndSettle('Watch price');

    expect(listBodies('post /alerts')).toMatchObject([
      { origin: 'BOS', destination: 'ROM', startDate: '2027-03-09', endDate: '2027-03-16', checkedBags: 1 },
    ]);
  });

  it('asks for permission to notify', async () => {
    const { services } = await renderAlerts([]);
    await openScreen('Forecast', { criteria: flightCriteria });

    await pressAndSettle('Watch price');

    expect(services.notifications.promptCount).toBe(1);
  });

  it('opens the alert that already watches the search', async () => {
    await renderAlerts([searchedAlert]);
    await openScreen('Forecast', { criteria: flightCriteria });

    await pressAndSettle('Watching');

    expect(screen.getByText('Lowest total now')).toBeOnTheScreen();
  });

  it('resumes a paused alert instead of creating another', async () => {
    const { listBodies } = await renderAlerts([{ ...searchedAlert, active: false, status: 'paused' }]);
    await openScreen('Forecast', { criteria: flightCriteria });

    await pressAndSettle('Watch price');

    expect(screen.getByRole('button', { name: 'Watching' })).toBeOnTheScreen();
    expect(listBodies('post /alerts')).toEqual([]);
  });

  it("creates a guest's alert once they have signed in", async () => {
    await renderApp();
    await openScreen('Forecast', { criteria: flightCriteria });

    await pressAndSettle('Watch price');
    await signInByEmail();

    expect(await screen.findByRole('button', { name: 'Watching' })).toBeOnTheScreen();
  });
});
