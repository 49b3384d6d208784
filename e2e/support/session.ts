import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './addresses';

export function createEmail(name: string): string {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * Opens the app signed in as `email`, without the sign-in screen, and returns the session token. The user is
 * created if needed.
 */
export async function signIn(page: Page, email: string): Promise<string> {
  const response = await page.request.post(`${API_URL}/dev/sessions`, { data: { email } });
  const session = await response.json();

  // An empty page on the preview's origin gives access to its storage without loading the app twice.
  const emptyPageUrl = `${PREVIEW_URL}/empty`;
  await page.route(emptyPageUrl, route => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(emptyPageUrl);
  await page.evaluate(({ token, account }) => {
    localStorage.setItem('farewing.sessionToken', token);
    localStorage.setItem('farewing.sessionAccount', JSON.stringify({ version: 1, account }));
  }, session);

  await page.goto(PREVIEW_URL);
  return session.token;
}
