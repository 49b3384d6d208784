import { expect, type Page } from '@playwright/test';

import type { TerminalMap } from '../src/api/schema';
import { callApi } from './support/api';
import { getFutureDate } from './support/dates';
import { addFlight, injectFlightChange } from './support/flights';
import { getVisibleText } from './support/locators';
import { restartOffline, waitForStoredQuery } from './support/offline';
import { createEmail, signIn } from './support/session';
import { test } from './support/test';
import { addManualBooking, openTrip } from './support/trips';

async function openBostonGuide(page: Page, query = 'departureGate=C17'): Promise<void> {
  await page.goto(`/?link=${encodeURIComponent(`farewing://airports/BOS?${query}`)}`);
}

test('acceptance 8: offline, Trip Detail and the terminal map both open with their cache time', async ({
  page,
}) => {
  const sessionToken = await signIn(page, createEmail('airport-guide'));
  const date = getFutureDate(41);
  const tripId = await addManualBooking(page, sessionToken, {
    kind: 'flight',
    segments: [
      {
        flightNumber: 'TP9401',
        origin: 'OPO',
        destination: 'LIS',
        departureLocal: `${date}T08:00`,
        arrivalLocal: `${date}T09:00`,
      },
      {
        flightNumber: 'TP9402',
        origin: 'LIS',
        destination: 'FCO',
        departureLocal: `${date}T11:00`,
        arrivalLocal: `${date}T15:00`,
      },
    ],
  });
  // Neither the trip nor the guide is opened while online.
  await page.reload();
  await waitForStoredQuery(page, tripId);
  await waitForStoredQuery(page, 'airportGuide', 'LIS');
  await restartOffline(page);

  await openTrip(page, 'Rome');
  await expect(getVisibleText(page, 'Lisbon to Rome')).toBeVisible();
  await expect(getVisibleText(page, /saved offline .*\d:\d\d/)).toBeVisible();

  await page.getByRole('button', { name: /^Lisbon airport guide/ }).click();
  await expect(
    page.getByRole('group', { name: 'Terminal map' }).getByRole('button', { name: 'Gate S11' }),
  ).toBeVisible();
  await expect(getVisibleText(page, /^LIS\s· saved offline .*\d:\d\d/)).toBeVisible();
  await expect(getVisibleText(page, 'Offline — showing last known data')).toBeVisible();
  await expect(getVisibleText(page, 'Beacon Diner')).toBeVisible();

  await page.getByRole('button', { name: 'Gate S11' }).click();
  await expect(getVisibleText(page, /min to gate S11/)).toBeVisible();
});

test('with location permission denied, the map shows the static route without a live dot', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await openBostonGuide(page);

  await expect(page.getByTestId('route-line')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Start of the route' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your location' })).toBeHidden();

  await page.getByRole('button', { name: 'From: Check-in' }).click();
  await expect(getVisibleText(page, /^Location is off/)).toBeVisible();
  await page.getByRole('radio', { name: /^Train station/ }).click();
  await expect(page.getByRole('button', { name: 'From: Train station' })).toBeVisible();
});

test('the route starts at the live dot inside the terminal', async ({ page }) => {
  const map = await callApi<TerminalMap>(page, 'GET', '/airports/BOS/map');
  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({ latitude: map.projection.originLat, longitude: map.projection.originLon });

  await openBostonGuide(page);

  await expect(page.getByRole('img', { name: 'Your location' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'From: My location' })).toBeVisible();
});

test('the route follows a gate change in the status feed', async ({ page }) => {
  const { flightKey } = await addFlight(page, { depGate: 'C17' });
  await openBostonGuide(page, `departureFlightKey=${flightKey}`);
  await expect(getVisibleText(page, /min to gate C17/)).toBeVisible();

  await injectFlightChange(page, flightKey, { depGate: 'C12' });

  await expect(getVisibleText(page, /min to gate C12/)).toBeVisible();
});

test("a venue's photos open in the gallery", async ({ page }) => {
  await openBostonGuide(page);

  await page.getByRole('button', { name: /^Harbor Roasters ·/ }).click();
  await page
    .getByRole('dialog', { name: 'Harbor Roasters' })
    .getByRole('button', { name: /1 of 2/ })
    .click();
  await page.getByRole('button', { name: 'Next photo' }).click();

  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
});

test('dragging the map moves its gates', async ({ page }) => {
  await openBostonGuide(page);
  const gate = page.getByRole('button', { name: 'Gate C17' });
  const getGateX = async () => (await gate.boundingBox())?.x ?? NaN;
  await gate.hover();
  const initialX = await getGateX();

  await page.mouse.move(360, 300);
  await page.mouse.down();
  await page.mouse.move(280, 300, { steps: 8 });

  await expect.poll(getGateX).toBeLessThan(initialX - 30);
});
