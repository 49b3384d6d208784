import { expect, test, type Page } from '@playwright/test';
import moment from 'moment';

import type { FlightStatus } from '../src/api/schema';
import { API_URL, PREVIEW_URL } from './support/addresses';
import { addFlight, injectFlightChange } from './support/flights';
import { getVisibleText } from './support/locators';
import { allowNotifications, getSystemNotification, listPushTitles } from './support/notifications';
import { pickDateTime } from './support/pickers';
import { chooseLocation } from './support/search';
import { createEmail, signIn } from './support/session';
import { addManualBooking, openTrip } from './support/trips';

const DANGER_COLOR = 'rgb(200, 30, 30)';

function bookFlights(page: Page, token: string, flights: FlightStatus[]): Promise<string> {
  const segments = flights.map(({ carrier, number, origin, destination, departure, arrival }) => ({
    flightNumber: `${carrier} ${number}`,
    origin: origin.code,
    destination: destination.code,
    departureLocal: departure.scheduledAt.slice(0, 16),
    arrivalLocal: arrival.scheduledAt.slice(0, 16),
  }));
  return addManualBooking(page, token, { kind: 'flight', segments });
}

async function openSearchResult(page: Page, flight: FlightStatus): Promise<void> {
  await pickDateTime(page, 'Departure date', flight.departureDate);
  await page.getByRole('button', { name: 'Find flight' }).click();
  await page.getByRole('button', { name: new RegExp(`^TP ${flight.number} ·`) }).click();
}

test("acceptance 7: a tracked flight's gate change is pushed, and its screen shows the new gate", async ({
  page,
}) => {
  const pushToken = await allowNotifications(page);
  const flight = await addFlight(page);
  await signIn(page, createEmail('tracker'));
  await page.getByRole('tab', { name: 'Flight Status' }).click();
  await page.getByRole('textbox', { name: 'Flight number' }).fill(` tap-${flight.number} `);
  await openSearchResult(page, flight);
  await page.getByRole('button', { name: 'Follow this flight' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Mum');
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unfollow' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Gate, C12' })).toBeVisible();

  await injectFlightChange(page, flight.flightKey, { depGate: 'C17' });

  await expect(page.getByRole('group', { name: 'Gate, C17 · was C12' })).toBeVisible();
  await expect(getSystemNotification(page, 'New gate: C17')).toHaveCount(1);
  await expect.poll(() => listPushTitles(page, pushToken)).toEqual(['New gate: C17']);
  await page.reload();
  await page.getByRole('tab', { name: 'Flight Status' }).click();
  await expect(page.getByRole('button', { name: /^Mum · .* Gate C17$/ })).toBeVisible();
});

test('a delay that shrinks a layover under 45 minutes turns it red without a reload', async ({ page }) => {
  const token = await signIn(page, createEmail('layover'));
  const inbound = await addFlight(page);
  const outbound = await addFlight(page, {
    origin: 'LIS',
    destination: 'FCO',
    departureAt: moment(inbound.arrival.scheduledAt).add(115, 'minutes').toISOString(),
    arrivalAt: moment(inbound.arrival.scheduledAt).add(5, 'hours').toISOString(),
    depGate: 'S14',
  });
  await bookFlights(page, token, [inbound, outbound]);
  await openTrip(page, 'Rome');
  await expect(getVisibleText(page, 'Layover in Lisbon')).toBeVisible();

  await injectFlightChange(page, inbound.flightKey, { delayMin: 77 });

  await expect(getVisibleText(page, /^Tight connection$/)).toHaveCSS('color', DANGER_COLOR);
  await expect(getVisibleText(page, /^38 min$/)).toBeVisible();
  await expect(getVisibleText(page, /^1h 17m late$/)).toBeVisible();
});

test('a guest finds a flight by airline and route, and must sign in to follow it', async ({ page }) => {
  const flight = await addFlight(page);
  await page.goto(PREVIEW_URL);
  await page.getByRole('tab', { name: 'Flight Status' }).click();

  await page.getByRole('tab', { name: 'Route' }).click();
  await page.getByRole('button', { name: /^Airline,/ }).click();
  await page.getByRole('dialog', { name: 'Airline' }).getByRole('textbox').fill('tap air');
  await page.getByRole('radio', { name: /^TAP Air Portugal/ }).click();
  await page.getByRole('button', { name: 'From, Choose' }).click();
  await chooseLocation(page, 'From', 'Boston');
  await page.getByRole('button', { name: 'To, Choose' }).click();
  await chooseLocation(page, 'To', 'Lisbon');
  await openSearchResult(page, flight);

  await expect(page.getByRole('group', { name: 'Gate, C12' })).toBeVisible();
  await page.getByRole('button', { name: 'Follow this flight' }).click();
  await expect(page.getByRole('textbox', { name: /mail/i })).toBeVisible();
});

test('the web page of a shared trip follows its flight until the link is revoked', async ({ page }) => {
  const session = await page.request.post(`${API_URL}/dev/sessions`, {
    data: { email: createEmail('viewer') },
  });
  const { token } = await session.json();
  const flight = await addFlight(page);
  const shareRoute = `${API_URL}/trips/${await bookFlights(page, token, [flight])}/share`;
  const headers = { Authorization: `Bearer ${token}` };
  const { shareToken } = await (await page.request.post(shareRoute, { headers })).json();
  await page.goto(`${API_URL}/t/${shareToken}`);
  await expect(page.getByText('Gate C12')).toBeVisible();

  await injectFlightChange(page, flight.flightKey, { depGate: 'C17', delayMin: 40 });
  await expect(page.getByText('Gate C17')).toBeVisible();
  await expect(page.getByText('40 min late')).toBeVisible();

  await page.request.delete(shareRoute, { headers });
  await expect(page.getByRole('heading', { name: 'This trip is no longer shared' })).toBeVisible();
});
