import { expect, type Page } from '@playwright/test';

import { getVisibleText } from './support/locators';
import {
  fillFlightForm,
  getResultRows,
  openFirstResult,
  parsePrice,
  readPrice,
  readRowLabels,
  searchFlights,
} from './support/search';
import { test } from './support/test';

async function readFlightCount(page: Page): Promise<number> {
  return parseInt(await getVisibleText(page, /^\d+\sflights?$/).innerText(), 10);
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: a guest gets flights sorted by price, with deals behind a sign-in prompt', async ({
  page,
}) => {
  await searchFlights(page);

  const prices = (await readRowLabels(page)).map(parsePrice);
  expect(prices.length).toBeGreaterThan(2);
  expect(prices).toEqual(prices.toSorted((first, second) => first - second));
  await expect(getVisibleText(page, /^(App only|Member deal)$/)).toHaveCount(0);

  await page.getByRole('button', { name: /member deals? on this search · Sign in/ }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('acceptance 2: nonstop and one airline leave only matching flights and update the count', async ({
  page,
}) => {
  await searchFlights(page);
  const totalCount = await readFlightCount(page);

  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('checkbox', { name: /^Nonstop/ }).click();
  await expect(sheet.getByRole('checkbox', { name: /^Nonstop/ })).toBeChecked();
  // Which airlines the sites list depends on the date. Those with a matching flight have a price.
  const airlineOption = sheet.getByRole('checkbox', { name: / · \$[\d,]+$/ }).first();
  const [airline] = ((await airlineOption.getAttribute('aria-label')) ?? '').split(' · ');
  await airlineOption.click();
  await sheet.getByRole('button', { name: /^Show \d+ flights?$/ }).click();

  const filteredCount = await readFlightCount(page);
  expect(filteredCount).toBeGreaterThan(0);
  expect(filteredCount).toBeLessThan(totalCount);
  await expect(getResultRows(page)).toHaveCount(filteredCount);
  for (const label of await readRowLabels(page)) {
    expect(label).toMatch(new RegExp(`· ${airline} · .*Nonstop · .*Nonstop`));
  }
});

test('only the rows near the viewport are mounted', async ({ page }) => {
  await searchFlights(page);

  expect(await readFlightCount(page)).toBeGreaterThan(100);
  expect(await getResultRows(page).count()).toBeLessThan(20);
});

test('a result opens with the price of every provider, cheapest selected', async ({ page }) => {
  await searchFlights(page);
  const [rowLabel] = await readRowLabels(page);

  await openFirstResult(page);

  await expect(page.getByRole('radio')).toHaveCount(8);
  expect(await readPrice(page.getByRole('radio', { checked: true }))).toBe(parsePrice(rowLabel));
});

test("the server's refusal of a same-city search is shown at the destination", async ({ page }) => {
  await fillFlightForm(page, { origin: 'Boston', destination: 'Boston' });

  await page.getByRole('button', { name: 'Search flights' }).click();

  await expect(page.getByRole('button', { name: /^To,/ })).toContainText(
    "Choose somewhere other than where you're leaving from.",
  );
});
