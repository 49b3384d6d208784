import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { AccountSession } from '../../src/api/schema';
import { PREVIEW_URL } from './addresses';
import { callApi } from './api';

export function createEmail(name: string): string {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts a session without opening the app. The user is created if needed. */
export function createSession(page: Page, email: string): Promise<AccountSession> {
  return callApi(page, 'POST', '/dev/sessions', { data: { email } });
}

/** Opens the app signed in as `email`, without the sign-in screen, and returns the session token. */
export async function signIn(page: Page, email: string): Promise<string> {
  const session = await createSession(page, email);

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

/** Returns the code in the newest mail that the server has sent to `email`. */
export async function readLatestCode(page: Page, email: string): Promise<string> {
  const [mail] = await callApi<{ subject: string }[]>(page, 'GET', `/dev/mailbox?email=${email}`);
  return mail.subject.replace(/\D/g, '');
}

/** Completes the app's form that verifies an e-mail address. */
export async function verifyEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await readLatestCode(page, email));
}
