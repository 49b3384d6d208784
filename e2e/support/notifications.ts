import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { API_URL } from './addresses';
import { callApi } from './api';
import { signIn } from './session';

/** Opens the app signed in with notifications allowed, and waits until it can receive one. */
export async function signInWithPushToken(page: Page, email: string) {
  const pushToken = randomUUID();
  await page.addInitScript(token => {
    localStorage.setItem('preview.notificationPermission', 'granted');
    localStorage.setItem('preview.pushToken', token);
  }, pushToken);
  const [sessionToken] = await Promise.all([
    signIn(page, email),
    page.waitForResponse(`${API_URL}/push-token`, { timeout: 0 }),
  ]);
  // The app displays no notification that its first read of the inbox already finds.
  await page.waitForFunction(
    () => JSON.parse(localStorage.getItem('farewing.notificationDelivery') ?? '{}').hasReadInbox,
  );
  return { pushToken, sessionToken };
}

/** Returns the titles that the fake gateway has recorded for `pushToken`, newest first. */
export async function listPushTitles(page: Page, pushToken: string): Promise<string[]> {
  const pushes = await callApi<{ notification: { title: string } }[]>(
    page,
    'GET',
    `/dev/pushes?token=${pushToken}`,
  );
  return pushes.map(push => push.notification.title);
}

/** A banner lasts a few seconds, so start to wait for it before the change that causes it. */
export function getSystemNotification(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `System notification: ${title}` });
}

/** Banners stack in the order of delivery, so this also taps one that another covers. */
export function tapSystemNotification(page: Page, title: string): Promise<void> {
  return getSystemNotification(page, title).dispatchEvent('click');
}
