import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { callApi } from './support/api';
import { getVisibleText } from './support/locators';
import { readRowLabels, searchFlights } from './support/search';
import { createEmail, signIn, verifyEmail } from './support/session';
import { test } from './support/test';
import { fillTravellerForm } from './support/travellers';

function readArchiveFile(archivePath: string, fileName: string): string {
  const outputDirectory = test.info().outputPath('archive');
  execFileSync('server/.venv/bin/python', ['-m', 'zipfile', '--extract', archivePath, outputDirectory]);
  return readFileSync(`${outputDirectory}/${fileName}`, 'utf8');
}

async function openProfile(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
}

async function openSignIn(page: Page) {
  await page.goto('/');
  await openProfile(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function continueWithApple(page: Page, email: string) {
  await page.route('**/dev/apple/credentials', route => route.continue({ postData: { email } }));
  await page.getByRole('button', { name: 'Continue with Apple' }).click();
}

function listAppleGrants(page: Page): Promise<string[]> {
  return callApi(page, 'GET', '/dev/apple/grants');
}

test('an e-mail code starts a session that survives a restart', async ({ page }) => {
  const email = createEmail('code');
  await openSignIn(page);
  await verifyEmail(page, email);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();

  await page.goto('/');
  await openProfile(page);

  await expect(getVisibleText(page, email)).toBeVisible();
});

test('Sign in with Apple creates an account with the name that Apple shares', async ({ page }) => {
  const email = createEmail('apple');
  await openSignIn(page);

  await continueWithApple(page, email);

  await expect(page.getByRole('button', { name: `Alex Rivera · ${email}` })).toBeVisible();
});

test('the test login opens the sample account with its travellers', async ({ page }) => {
  await openSignIn(page);

  await page.getByRole('button', { name: 'Test login: Maya Okafor' }).click();
  await page.getByRole('button', { name: 'Travellers · 2' }).click();

  await expect(getVisibleText(page, 'Passport ···· 4417')).toBeVisible();
});

test('a guest returns from the sign-in prompt to the results with deals revealed', async ({ page }) => {
  await page.goto('/');
  await searchFlights(page);
  const prompt = page.getByRole('button', { name: /member deals? on this search/ });

  await prompt.click();
  await verifyEmail(page, createEmail('deals'));

  await expect(getVisibleText(page, /^(App only|Member deal)$/).first()).toBeVisible();
  await expect(prompt).toHaveCount(0);
});

test("a guest's currency survives a restart and prices the search", async ({ page }) => {
  await page.goto('/');
  await openProfile(page);
  await page.getByRole('button', { name: 'Currency · USD' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('eur');
  await page.getByRole('radio', { name: 'Euro · EUR' }).click();

  await page.goto('/');
  await searchFlights(page);

  expect((await readRowLabels(page))[0]).toContain('€');
});

test('a saved traveller is masked in the list and complete in the data download', async ({ page }) => {
  await signIn(page, createEmail('traveller'));
  await openProfile(page);
  await page.getByRole('button', { name: 'Travellers · None' }).click();
  await page.getByRole('button', { name: 'Add traveller' }).click();
  await fillTravellerForm(page);
  await expect(getVisibleText(page, 'Passport ···· 3456')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();

  const { data } = JSON.parse(readArchiveFile(await (await download).path(), 'farewing-data.json'));
  expect(data.travellers).toMatchObject([{ firstName: 'Inês', passportNo: 'CA123456' }]);
});

test('sign-out ends the session on the server', async ({ page }) => {
  const headers = { Authorization: `Bearer ${await signIn(page, createEmail('sign-out'))}` };
  await openProfile(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect
    .poll(async () => (await page.request.get(`${API_URL}/account`, { headers })).status())
    .toBe(401);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('deleting the account clears the phone and revokes the Apple token', async ({ page }) => {
  const email = createEmail('deleted');
  await openSignIn(page);
  const signInResponse = page.waitForResponse('**/auth/apple');
  await continueWithApple(page, email);
  const { account, token } = await (await signInResponse).json();
  expect(await listAppleGrants(page)).toContain(email);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect.poll(() => listAppleGrants(page)).not.toContain(email);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp([account.id, email, token].join('|')));
});
