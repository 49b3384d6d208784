import { expect, test, type Page } from '@playwright/test';
import moment from 'moment';

import type { FlightStatus } from '../src/api/schema';
import { API_URL } from './support/addresses';
import { addFlight, injectFlightChange } from './support/flights';
import { getVisibleText } from './support/locators';
import { allowNotifications, getSystemNotification, listPushTitles } from './support/notifications';
import { getResultRows, searchFlights } from './support/search';
import { createEmail, signIn } from './support/session';
import { addManualBooking, openTrip } from './support/trips';

function buildFlightInput({ carrier, number, origin, destination, departure, arrival }: FlightStatus) {
  return {
    flightNumber: `${carrier}${number}`,
    origin: origin.code,
    destination: destination.code,
    departureLocal: departure.scheduledAt.slice(0, 16),
    arrivalLocal: arrival.scheduledAt.slice(0, 16),
  };
}

/** Books Boston to Rome with 115 minutes in Lisbon. */
async function bookConnection(page: Page) {
  const pushToken = await allowNotifications(page);
  const registration = page.waitForResponse(`${API_URL}/push-token`, { timeout: 0 });
  const sessionToken = await signIn(page, createEmail('connection'));
  await registration;
  const inbound = await addFlight(page, { arrGate: 'N43' });
  const getTimeAfterLanding = (minutes: number) =>
    moment(inbound.arrival.scheduledAt).add(minutes, 'minutes').toDate();
  const outbound = await addFlight(page, {
    origin: 'LIS',
    destination: 'FCO',
    depGate: 'S14',
    departureAt: getTimeAfterLanding(115),
    arrivalAt: getTimeAfterLanding(295),
  });
  await addManualBooking(page, sessionToken, {
    kind: 'flight',
    segments: [inbound, outbound].map(buildFlightInput),
  });
  return { pushToken, inboundKey: inbound.flightKey };
}

test('connection help: a delay updates the open estimate, and its push leads to later flights', async ({
  page,
}) => {
  const { inboundKey } = await bookConnection(page);
  await openTrip(page, 'Rome');
  await page.getByRole('button', { name: /^Layover in Lisbon · 1h 55m · Needs about/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Connection in Lisbon' });
  await expect(sheet).toContainText('From the terminal map');

  await injectFlightChange(page, inboundKey, { delayMin: 90 });

  await expect(sheet).toContainText(/25 min layover · about \d+ min short/);
  await getSystemNotification(page, 'Connection at risk in Lisbon').click();
  await expect(page.getByRole('heading', { name: 'Lisbon to Rome' })).toBeVisible();
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(getResultRows(page).first()).toBeVisible();
});

test('connection help: a cancellation sends one push that leads to a search for the whole journey', async ({
  page,
}) => {
  const { pushToken, inboundKey } = await bookConnection(page);

  await injectFlightChange(page, inboundKey, { isCancelled: true });

  await getSystemNotification(page, 'Flight cancelled').click();
  await expect(page.getByRole('heading', { name: 'Boston to Rome' })).toBeVisible();
  await expect(getVisibleText(page, '8 of 8 sites checked')).toBeVisible();
  expect(await listPushTitles(page, pushToken)).toEqual(['Flight cancelled']);
});

test('connection help: a self-transfer is labelled, estimated before purchase and can be hidden', async ({
  page,
}) => {
  await page.goto('/');
  await searchFlights(page, { destination: 'Athens' });
  const selfTransferRows = getResultRows(page).filter({ hasText: 'Self-transfer' });
  await getResultRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(selfTransferRows.first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await selfTransferRows.first().click();
  await page.getByRole('button', { name: /^Athens to Boston/ }).click();
  await page
    .getByRole('button', { name: /layover.*Self-transfer/ })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('Collect and re-check bags');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('switch', { name: 'Hide self-transfers' }).click();
  await page.getByRole('button', { name: /^Show \d+ flights/ }).click();
  await expect(getResultRows(page).first()).toBeVisible();
  await expect(selfTransferRows).toHaveCount(0);
});
