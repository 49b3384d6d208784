import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Waits until the offline cache has a query whose key contains `keyParts` in this order. */
export async function waitForStoredQuery(page: Page, ...keyParts: string[]): Promise<void> {
  await page.waitForFunction(
    text => Object.keys(localStorage).some(key => key.includes(text)),
    JSON.stringify(keyParts).slice(1, -1),
  );
}

/** The preview's own bundle needs the network, so only the API is unreachable until the app has started. */
export async function restartOffline(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, route => route.abort('internetdisconnected'));
  await page.reload();
  await page.getByRole('tab', { name: 'Trips' }).waitFor();
  await page.context().setOffline(true);
}
