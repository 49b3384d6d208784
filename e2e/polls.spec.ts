import { expect, type Locator, type Page } from '@playwright/test';

import type { Poll } from '../src/api/schema';
import { API_URL } from './support/addresses';
import { changeQuotedPrice } from './support/checkout';
import { searchHotels } from './support/hotelsAndCars';
import { getVisibleText } from './support/locators';
import { searchFlights } from './support/search';
import { createEmail, readLatestCode, signIn, verifyEmail } from './support/session';
import { test } from './support/test';

function getOption(page: Page, index: number): Locator {
  return page.getByTestId('poll-option').or(page.getByRole('article')).nth(index);
}

async function pressVote(page: Page, index: number) {
  await getOption(page, index).getByRole('button', { name: 'Vote', exact: true }).click();
}

async function enterName(page: Page, name: string) {
  const popup = page.getByRole('dialog', { name: 'Your name' });
  await popup.getByRole('textbox').fill(name);
  await popup.getByRole('button', { name: 'Save' }).click();
}

async function closePoll(page: Page) {
  await page.getByRole('button', { name: 'Close poll' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close poll' }).click();
}

/** Creates a poll of the first two public offers on the Results screen. */
async function createPoll(page: Page): Promise<Poll> {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const publicOffers = page.getByRole('checkbox', { name: /^\$/ }).filter({ hasNotText: /App only|Member/ });
  await publicOffers.nth(0).click();
  await publicOffers.nth(1).click();
  const creation = page.waitForResponse(
    response => response.url().startsWith(`${API_URL}/polls`) && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: 'Create poll and share' }).click();
  return (await creation).json();
}

test('acceptance 10: two accounts vote once each, and a second vote moves', async ({ page, browser }) => {
  await signIn(page, createEmail('owner'));
  await searchFlights(page, { destination: 'Vienna' });
  const { url } = await createPoll(page);
  await pressVote(page, 0);
  await enterName(page, 'Maya');

  const friendPage = await browser.newPage();
  await friendPage.goto(`/?link=${encodeURIComponent(url)}`);
  await pressVote(friendPage, 1);
  await verifyEmail(friendPage, createEmail('friend'));
  await enterName(friendPage, 'Jon');

  await expect(getOption(page, 0)).toContainText(/1\svote.*Maya/);
  await expect(getOption(page, 1)).toContainText(/1\svote.*Jon/);

  await pressVote(friendPage, 0);

  await expect(getOption(page, 0)).toContainText(/2\svotes.*Maya, Jon/);
  await expect(getOption(page, 1)).toContainText('No votes');
  await friendPage.close();
});

test('a friend votes on the web page by e-mail code and sees the result live', async ({ page, browser }) => {
  await signIn(page, createEmail('owner'));
  await searchHotels(page, { destination: 'Prague' });
  const { url } = await createPoll(page);

  const webPage = await browser.newPage();
  const email = createEmail('web');
  await webPage.goto(url);
  await pressVote(webPage, 1);
  await webPage.getByLabel('Your name').fill('Priya');
  await webPage.getByLabel('E-mail').fill(email);
  await webPage.getByRole('button', { name: 'Send code' }).click();
  await webPage.getByLabel('Code').waitFor();
  await webPage.getByLabel('Code').fill(await readLatestCode(webPage, email));
  await webPage.getByRole('button', { name: 'Sign in and vote' }).click();

  await expect(getOption(webPage, 1)).toContainText('Your vote');
  await expect(getOption(page, 1)).toContainText(/1\svote.*Priya/);

  await closePoll(page);

  await expect(getOption(webPage, 0)).toContainText('Winner');
  await webPage.close();
});

test('the owner books the winner at its current price', async ({ page }) => {
  await signIn(page, createEmail('owner'));
  await searchFlights(page, { destination: 'Prague' });
  const poll = await createPoll(page);
  const [offerId] = poll.options.flatMap(({ item }) =>
    item.kind === 'meetUp' ? [] : item.snapshot.offer.id,
  );
  await pressVote(page, 0);
  await enterName(page, 'Maya');
  await closePoll(page);
  await changeQuotedPrice(page, offerId, 1.2);

  await page.getByRole('button', { name: 'Book the winner' }).click();

  await expect(getVisibleText(page, /raised this price by/)).toBeVisible();
});
