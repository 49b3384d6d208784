import { expect, type Page } from '@playwright/test';

import { expectConfirmation, openCheckout, saveTravellerAndCard, submitPayment } from './support/checkout';
import { expectCheapestResult, searchAnywhere } from './support/flexibleSearch';
import { getVisibleText } from './support/locators';
import {
  chooseDate,
  chooseLocation,
  fillFlightForm,
  parsePrice,
  readRowLabels,
  submitFlightSearch,
} from './support/search';
import { createEmail, signIn } from './support/session';
import { test } from './support/test';

async function completeLeg(page: Page, destination: string, daysFromToday: number): Promise<void> {
  await chooseLocation(page, 'Where to?', destination);
  await chooseDate(page, daysFromToday);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Returns the row of the best destination, with its group total and the two travellers' fares. */
async function searchMeetUp(page: Page, origin: string, friendOrigin: string) {
  await searchAnywhere(page, origin, '');
  await page.getByRole('button', { name: 'Meet friends from other cities' }).click();
  const response = page.waitForResponse(/\/fares\/meet-up/);
  await chooseLocation(page, 'Where is your friend?', friendOrigin);
  const city: string = (await (await response).json()).fares[0].destination.city;
  const row = page.getByRole('button', { name: new RegExp(`^${city} · .*total for 2`) });
  const label = (await row.getAttribute('aria-label')) ?? '';
  const [total, ownFare, friendFare] = (label.match(/\$[\d,]+/g) ?? []).map(parsePrice);
  return { row, city, total, ownFare, friendFare };
}

test('multi-city: three flights are searched, filtered and booked into one trip', async ({ page }) => {
  await saveTravellerAndCard(page, await signIn(page, createEmail('multi-city')));
  await page.getByRole('button', { name: 'Round trip', exact: true }).click();
  await page.getByRole('radio', { name: 'Multi-city' }).click();
  await page.getByRole('button', { name: 'Flight 1, From' }).click();
  await chooseLocation(page, 'Where from?', 'Boston');
  await completeLeg(page, 'Madrid', 40);
  await page.getByRole('button', { name: 'Flight 2, To' }).click();
  await completeLeg(page, 'Amsterdam', 45);
  await page.getByRole('button', { name: 'Add another flight' }).click();
  await completeLeg(page, 'Boston', 48);
  await submitFlightSearch(page);
  await expect(page.getByRole('heading', { name: 'Boston to Madrid, Amsterdam' })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Nonstop' }).click();
  const nonstopLegs = /BOS .* MAD .*Nonstop.*MAD .* AMS .*Nonstop.*AMS .* BOS .*Nonstop/;
  await expect
    .poll(async () => (await readRowLabels(page)).filter(label => !nonstopLegs.test(label)))
    .toEqual([]);

  await openCheckout(page);
  await submitPayment(page);
  await expectConfirmation(page);
  await page.getByRole('button', { name: 'View trip' }).click();

  for (const route of [/Boston.* to Madrid/, /Madrid.* to Amsterdam/, /Amsterdam.* to Boston/]) {
    await expect(page.getByRole('button', { name: route })).toBeVisible();
  }
});

test('nearby airports: results use and name airports other than the chosen ones', async ({ page }) => {
  await page.goto('/');
  await fillFlightForm(page, { origin: 'Oakland', destination: 'Rotterdam' });
  await page.getByRole('button', { name: /^From,/ }).click();
  const popup = page.getByRole('dialog', { name: 'Where from?' });
  await popup.getByRole('switch', { name: 'Include nearby airports' }).click();
  await popup.getByRole('button', { name: 'Close' }).click();

  await submitFlightSearch(page);

  await expect(getVisibleText(page, /^Nearby airports?: .*(SFO|AMS)/).first()).toBeVisible();
});

test("meet-up search: the fares add up to the total, and a friend's flights cost their fare", async ({
  page,
}) => {
  await page.goto('/');
  const { row, city, total, ownFare, friendFare } = await searchMeetUp(page, 'Vienna', 'Lisbon');
  expect(total).toBe(ownFare + friendFare);

  await row.click();
  await page
    .getByRole('dialog', { name: `Meet in ${city}` })
    .getByRole('button', { name: /from Lisbon/ })
    .click();

  await expectCheapestResult(page, friendFare);
});

test('meet-up search: one tap makes a poll of the best three with their group totals', async ({ page }) => {
  await signIn(page, createEmail('meet-up'));
  const { city, total } = await searchMeetUp(page, 'Helsinki', 'Athens');

  await page.getByRole('button', { name: 'Make a poll of the best' }).click();

  const options = page.getByTestId('poll-option');
  await expect(options).toHaveCount(3);
  await expect(options.first()).toContainText(city);
  await expect(options.first()).toContainText(`$${total.toLocaleString('en-US')}`);
  await expect(getVisibleText(page, 'Totals for 2 travellers')).toBeVisible();
});
