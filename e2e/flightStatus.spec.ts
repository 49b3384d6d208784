import { expect, type Page } from '@playwright/test';

import type { FlightStatus } from '../src/api/schema';
import { API_URL } from './support/addresses';
import { callApi } from './support/api';
import { addFlight, bookConnection, bookFlights, injectFlightChange } from './support/flights';
import { getVisibleText } from './support/locators';
import { getSystemNotification, listPushTitles, signInWithPushToken } from './support/notifications';
import { pickDateTime } from './support/pickers';
import { chooseLocation } from './support/search';
import { createEmail, createSession, signIn } from './support/session';
import { test } from './support/test';
import { openTrip } from './support/trips';

const DANGER_COLOR = 'rgb(200, 30, 30)';

async function openSearchResult(page: Page, flight: FlightStatus): Promise<void> {
  await pickDateTime(page, 'Departure date', flight.departureDate);
  await page.getByRole('button', { name: 'Find flight' }).click();
  await page.getByRole('button', { name: new RegExp(`^TP ${flight.number} ·`) }).click();
}

test("acceptance 7: a tracked flight's gate change is pushed, and its screen shows the new gate", async ({
  page,
}) => {
  const flight = await addFlight(page);
  const { pushToken } = await signInWithPushToken(page, createEmail('tracker'));
  await page.getByRole('tab', { name: 'Flight Status' }).click();
  await page.getByRole('textbox', { name: 'Flight number' }).fill(` tap-${flight.number} `);
  await openSearchResult(page, flight);
  await page.getByRole('button', { name: 'Follow this flight' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Mum');
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unfollow' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Gate, C12' })).toBeVisible();

  await Promise.all([
    expect(getSystemNotification(page, 'New gate: C17')).toHaveCount(1),
    injectFlightChange(page, flight.flightKey, { depGate: 'C17' }),
  ]);

  await expect(page.getByRole('group', { name: 'Gate, C17 · was C12' })).toBeVisible();
  await expect.poll(() => listPushTitles(page, pushToken)).toEqual(['New gate: C17']);
  await page.reload();
  await page.getByRole('tab', { name: 'Flight Status' }).click();
  await expect(page.getByRole('button', { name: /^Mum · .* Gate C17$/ })).toBeVisible();
});

test('a delay that shrinks a layover under 45 minutes turns it red without a reload', async ({ page }) => {
  const inboundKey = await bookConnection(page, await signIn(page, createEmail('layover')));
  await openTrip(page, 'Rome');
  await expect(getVisibleText(page, 'Layover in Lisbon')).toBeVisible();

  await injectFlightChange(page, inboundKey, { delayMin: 77 });

  await expect(getVisibleText(page, /^Tight connection$/)).toHaveCSS('color', DANGER_COLOR);
  await expect(getVisibleText(page, /^38\smin$/)).toBeVisible();
  await expect(getVisibleText(page, /^1h\s17m late$/)).toBeVisible();
});

test('a guest finds a flight by airline and route, and must sign in to follow it', async ({ page }) => {
  const flight = await addFlight(page);
  await page.goto('/');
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
  const { token: sessionToken } = await createSession(page, createEmail('viewer'));
  const flight = await addFlight(page);
  const sharePath = `/trips/${await bookFlights(page, sessionToken, [flight])}/share`;
  const { shareToken } = await callApi<{ shareToken: string }>(page, 'POST', sharePath, { sessionToken });
  await page.goto(`${API_URL}/t/${shareToken}`);
  await expect(page.getByText('Gate C12')).toBeVisible();

  await injectFlightChange(page, flight.flightKey, { depGate: 'C17', delayMin: 40 });
  await expect(page.getByText('Gate C17')).toBeVisible();
  await expect(page.getByText('40 min late')).toBeVisible();

  await callApi(page, 'DELETE', sharePath, { sessionToken });
  await expect(page.getByRole('heading', { name: 'This trip is no longer shared' })).toBeVisible();
});
