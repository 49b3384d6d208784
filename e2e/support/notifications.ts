import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { API_URL } from './addresses';

/** Grants the permission on every later page load, and returns the push token that the preview registers. */
export async function allowNotifications(page: Page): Promise<string> {
  const pushToken = randomUUID();
  await page.addInitScript(token => {
    localStorage.setItem('preview.notificationPermission', 'granted');
    localStorage.setItem('preview.pushToken', token);
  }, pushToken);
  return pushToken;
}

/** Returns the titles that the fake gateway has recorded for `pushToken`, newest first. */
export async function listPushTitles(page: Page, pushToken: string): Promise<string[]> {
  const response = await page.request.get(`${API_URL}/dev/pushes`, { params: { token: pushToken } });
  const pushes: { notification: { title: string } }[] = await response.json();
  return pushes.map(push => push.notification.title);
}

export function getSystemNotification(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `System notification: ${title}` });
}
