import { expect } from '@playwright/test';

import { API_URL } from './support/addresses';
import { injectFlightChange, trackNewFlight } from './support/flights';
import { getSystemNotification, listPushTitles, signInWithPushToken } from './support/notifications';
import { createEmail } from './support/session';
import { test } from './support/test';

test('a change reaches the open inbox without a reload, and stays read after one', async ({ page }) => {
  const { sessionToken } = await signInWithPushToken(page, createEmail('inbox'));
  const flightKey = await trackNewFlight(page, sessionToken);
  await page.getByRole('button', { name: 'Inbox' }).click();
  await expect(page.getByText("You're all caught up")).toBeVisible();

  await Promise.all([
    expect(getSystemNotification(page, 'New gate: C17')).toHaveCount(1),
    injectFlightChange(page, flightKey, { depGate: 'C17' }),
  ]);

  await expect(page.getByRole('button', { name: /^Unread · New gate: C17/ })).toBeVisible();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('button', { name: /^New gate: C17/ })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Inbox', exact: true }).click();
  await expect(page.getByRole('button', { name: /^New gate: C17/ })).toBeVisible();
});

test('a category that is switched off is listed but not pushed', async ({ page }) => {
  const { pushToken, sessionToken } = await signInWithPushToken(page, createEmail('category'));
  const flightKey = await trackNewFlight(page, sessionToken);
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
