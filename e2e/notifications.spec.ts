import { expect, test, type Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { addFlight, injectFlightChange, trackFlight } from './support/flights';
import { allowNotifications, getSystemNotification, listPushTitles } from './support/notifications';
import { createEmail, signIn } from './support/session';

async function followNewFlight(page: Page) {
  const pushToken = await allowNotifications(page);
  const registration = page.waitForResponse(`${API_URL}/push-token`, { timeout: 0 });
  const sessionToken = await signIn(page, createEmail('inbox'));
  await registration;
  const { flightKey } = await addFlight(page);
  await trackFlight(page, sessionToken, flightKey);
  return { pushToken, flightKey };
}

test('a change reaches the open inbox without a reload, and stays read after one', async ({ page }) => {
  const { flightKey } = await followNewFlight(page);
  await page.getByRole('button', { name: 'Inbox' }).click();
  await expect(page.getByText("You're all caught up")).toBeVisible();

  await injectFlightChange(page, flightKey, { depGate: 'C17' });

  await expect(getSystemNotification(page, 'New gate: C17')).toHaveCount(1);
  await expect(page.getByRole('button', { name: /^Unread · New gate: C17/ })).toBeVisible();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('button', { name: /^New gate: C17/ })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Inbox', exact: true }).click();
  await expect(page.getByRole('button', { name: /^New gate: C17/ })).toBeVisible();
});

test('a category that is switched off is listed but not pushed', async ({ page }) => {
  const { pushToken, flightKey } = await followNewFlight(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Notifications' }).click();
  await Promise.all([
    page.waitForResponse(`${API_URL}/notification-settings/flightStatus`),
    page.getByRole('switch', { name: 'Flight status' }).click(),
  ]);

  await injectFlightChange(page, flightKey, { delayMin: 40 });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible();
  expect(await listPushTitles(page, pushToken)).toEqual([]);
});

test('the development page injects a change and lists its push', async ({ page }) => {
  const { pushToken, flightKey } = await followNewFlight(page);

  await page.goto(`${API_URL}/dev`);
  await page.locator('select[name=flightKey]').selectOption(flightKey);
  await page.getByLabel('Departure gate').fill('C19');
  await page.getByRole('button', { name: 'Inject flight change' }).click();

  await expect(page.getByRole('cell', { name: 'New gate: C19' })).toBeVisible();
  expect(await listPushTitles(page, pushToken)).toEqual(['New gate: C19']);
});
