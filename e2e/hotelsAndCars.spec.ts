import { expect } from '@playwright/test';

import { searchCars, searchHotels } from './support/hotelsAndCars';
import { getVisibleText } from './support/locators';
import { openFirstResult, parsePrice, readPrice, readRowLabels } from './support/search';
import { test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('hotels are filtered by stars and free cancellation, and open at the advertised rate', async ({
  page,
}) => {
  await searchHotels(page);

  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('checkbox', { name: /^4 stars/ }).click();
  await sheet.getByRole('checkbox', { name: 'Free cancellation' }).click();
  await sheet.getByRole('button', { name: /^Show \d+ hotels$/ }).click();

  const labels = await readRowLabels(page);
  const prices = labels.map(parsePrice);
  expect(labels.length).toBeGreaterThan(1);
  expect(labels.filter(label => !/4 stars.*Free cancellation/.test(label))).toEqual([]);
  expect(prices).toEqual(prices.toSorted((first, second) => first - second));

  await openFirstResult(page);

  const selectedProvider = page
    .getByRole('radiogroup', { name: 'Book with' })
    .getByRole('radio', { checked: true });
  expect(await readPrice(selectedProvider)).toBe(prices[0]);
  await expect(getVisibleText(page, /^Free until /)).toBeVisible();
});

test('a hotel in a town without an airport has a gallery of photos from the object store', async ({
  page,
}) => {
  const photoResponse = page.waitForResponse(/\/photos\/hotels\//, { timeout: 0 });
  await searchHotels(page, { destination: 'Positano' });
  await openFirstResult(page);

  await page.getByRole('button', { name: /photo 1 of 6$/ }).click();
  const gallery = page.getByRole('dialog', { name: /^Photos of / });
  await gallery.getByRole('button', { name: 'Next photo' }).click();

  await expect(gallery).toContainText('2 of 6');
  expect((await photoResponse).status()).toBe(200);
});

test('cars are filtered by class and transmission, and open with their rental terms', async ({ page }) => {
  await searchCars(page);

  await page.getByRole('checkbox', { name: 'Automatic' }).click();
  await page.getByRole('button', { name: 'Class', exact: true }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('checkbox', { name: /^SUV/ }).click();
  await sheet.getByRole('button', { name: /^Show \d+ cars$/ }).click();

  const labels = await readRowLabels(page);
  expect(labels.length).toBeGreaterThan(1);
  expect(labels.filter(label => !/· SUV · .* · Automatic · /.test(label))).toEqual([]);

  await openFirstResult(page);

  await expect(getVisibleText(page, /^(Mileage|Fuel|Deposit)$/)).toHaveCount(3);
  await expect(getVisibleText(page, /^\$[\d,]+ held at pick-up$/)).toBeVisible();
  await expect(getVisibleText(page, '4 days with taxes and fees')).toBeVisible();
});
