import { expect } from '@playwright/test';

import { bookConnection, injectFlightChange } from './support/flights';
import { listPushTitles, signInWithPushToken, tapSystemNotification } from './support/notifications';
import { getResultRows, searchFlights, waitForFlightResults } from './support/search';
import { createEmail, signIn } from './support/session';
import { test } from './support/test';
import { openTrip } from './support/trips';

test('connection help: a delay updates the open estimate', async ({ page }) => {
  const inboundKey = await bookConnection(page, await signIn(page, createEmail('estimate')));
  await openTrip(page, 'Rome');
  await page.getByRole('button', { name: /^Layover in Lisbon · 1h 55m · Needs about/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Connection in Lisbon' });
  await expect(sheet).toContainText('From the terminal map');

  await injectFlightChange(page, inboundKey, { delayMin: 90 });

  await expect(sheet).toContainText(/25\smin layover\s· about \d+\smin short/);
});

test('connection help: the push for a connection at risk leads to later flights', async ({ page }) => {
  const { sessionToken } = await signInWithPushToken(page, createEmail('at-risk'));
  const inboundKey = await bookConnection(page, sessionToken);

  await Promise.all([
    tapSystemNotification(page, 'Connection at risk in Lisbon'),
    injectFlightChange(page, inboundKey, { delayMin: 90 }),
  ]);

  await expect(page.getByRole('heading', { name: 'Lisbon to Rome' })).toBeVisible();
  // Whether the first day has a later flight depends on the time of day.
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(getResultRows(page).first()).toBeVisible();
});

test('connection help: a cancellation sends one push that leads to a search for the whole journey', async ({
  page,
}) => {
  const { pushToken, sessionToken } = await signInWithPushToken(page, createEmail('cancelled'));
  const inboundKey = await bookConnection(page, sessionToken);

  await Promise.all([
    tapSystemNotification(page, 'Flight cancelled'),
    injectFlightChange(page, inboundKey, { isCancelled: true }),
  ]);

  await expect(page.getByRole('heading', { name: 'Boston to Rome' })).toBeVisible();
  await waitForFlightResults(page);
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
