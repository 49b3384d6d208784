import { expect } from '@playwright/test';

import { API_URL } from './support/addresses';
import { trackNewFlight } from './support/flights';
import { listPushTitles, signInWithPushToken } from './support/notifications';
import { createEmail } from './support/session';
import { test } from './support/test';

test('the development page injects a change and lists its push', async ({ page }) => {
  const { pushToken, sessionToken } = await signInWithPushToken(page, createEmail('dev-page'));
  const flightKey = await trackNewFlight(page, sessionToken);
  await page.goto(`${API_URL}/dev`);

  await page.locator('select[name=flightKey]').selectOption(flightKey);
  await page.getByLabel('Departure gate').fill('C19');
  await page.getByRole('button', { name: 'Inject flight change' }).click();

  await expect(page.getByRole('cell', { name: 'New gate: C19' })).toBeVisible();
  expect(await listPushTitles(page, pushToken)).toEqual(['New gate: C19']);
});
