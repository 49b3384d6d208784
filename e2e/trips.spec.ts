import { expect, type Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { getFutureDate } from './support/dates';
import { getVisibleText } from './support/locators';
import { restartOffline, waitForStoredQuery } from './support/offline';
import { pickDateTime } from './support/pickers';
import { chooseAirport, chooseLocation } from './support/search';
import { createEmail, signIn } from './support/session';
import { test } from './support/test';
import { addManualBooking, openTrip } from './support/trips';

test.use({ timezoneId: 'America/New_York' });

async function signInWithLisbonTrip(page: Page): Promise<string> {
  const sessionToken = await signIn(page, createEmail('trips'));
  const flight = {
    flightNumber: 'TP 9218',
    origin: 'BOS',
    destination: 'LIS',
    departureLocal: `${getFutureDate(30)}T18:05`,
    arrivalLocal: `${getFutureDate(31)}T05:35`,
  };
  const tripId = await addManualBooking(page, sessionToken, {
    kind: 'flight',
    confirmationCode: 'K7QX2M',
    segments: [flight],
  });
  await page.reload();
  return tripId;
}

test('a flight and a hotel that are entered by hand form one timeline in local times', async ({ page }) => {
  await signIn(page, createEmail('manual'));
  await page.getByRole('tab', { name: 'Trips' }).click();

  await page.getByRole('button', { name: 'Add booking' }).click();
  await page.getByRole('button', { name: /^Flight ·/ }).click();
  await page.getByRole('textbox', { name: 'Flight number' }).fill('tg 09201');
  await chooseAirport(page, 'From', 'BKK');
  await chooseAirport(page, 'To', 'CNX');
  await pickDateTime(page, 'Departure date', getFutureDate(40));
  await pickDateTime(page, 'Departure time', '09:00');
  await pickDateTime(page, 'Arrival date', getFutureDate(40));
  await pickDateTime(page, 'Arrival time', '10:20');
  await page.getByRole('button', { name: 'Save booking' }).click();

  await page.getByRole('button', { name: 'Add booking' }).click();
  await page.getByRole('tab', { name: 'Hotel', exact: true }).click();
  await page.getByRole('textbox', { name: 'Hotel name' }).fill('Riverside House');
  await page.getByRole('button', { name: /^City or town,/ }).click();
  await chooseLocation(page, 'City or town', 'Chiang Mai');
  await pickDateTime(page, 'Check-in date', getFutureDate(40));
  await pickDateTime(page, 'Check-out date', getFutureDate(43));
  await page.getByRole('button', { name: 'Save booking' }).click();

  const dayOfMonth = Number(getFutureDate(40).slice(8));
  await expect(page.getByRole('button', { name: /^Check-in · Riverside House.*3 nights/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^TG 9201 · Bangkok to Chiang Mai · 0?9:00/ })).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(new RegExp(` ${dayOfMonth}$`));
});

test('a trip opens with its cache time after a cold start in airplane mode', async ({ page }) => {
  const tripId = await signInWithLisbonTrip(page);
  await waitForStoredQuery(page, tripId);

  await restartOffline(page);
  await openTrip(page, 'Lisbon');

  await expect(getVisibleText(page, 'Boston to Lisbon')).toBeVisible();
  await expect(getVisibleText(page, /saved offline .*\d:\d\d/)).toBeVisible();
  await expect(getVisibleText(page, 'Offline — showing last known data')).toBeVisible();
});

test('a shared link opens in a browser and in the app until it is revoked', async ({ page, browser }) => {
  await signInWithLisbonTrip(page);
  await openTrip(page, 'Lisbon');
  await page.getByRole('button', { name: 'Share trip' }).click();
  await page.getByRole('button', { name: 'Share link' }).click();
  const url = await getVisibleText(page, `${API_URL}/t/`).innerText();

  const viewerPage = await browser.newPage();
  await viewerPage.goto(url);
  await expect(viewerPage.getByRole('heading', { name: 'Boston to Lisbon' })).toBeVisible();
  await expect(viewerPage.locator('body')).not.toContainText('K7QX2M');
  await viewerPage.goto(`/?link=${encodeURIComponent(url)}`);
  await expect(getVisibleText(viewerPage, 'Boston to Lisbon')).toBeVisible();

  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await page
    .getByRole('dialog', { name: 'Stop sharing?' })
    .getByRole('button', { name: 'Stop sharing' })
    .click();
  await expect(page.getByRole('dialog', { name: 'Stop sharing?' })).toBeHidden();

  expect((await viewerPage.goto(url))?.status()).toBe(404);
  await viewerPage.close();
});
