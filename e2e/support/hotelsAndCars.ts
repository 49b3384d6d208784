import { expect, type Page } from '@playwright/test';

import { getVisibleText } from './locators';
import { chooseDate, chooseLocation } from './search';

const DAY_COUNT = 4;

async function chooseDatesAndSearch(page: Page, daysFromToday: number): Promise<void> {
  await chooseDate(page, daysFromToday);
  await chooseDate(page, daysFromToday + DAY_COUNT);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Search (hotels|cars)$/ }).click();
  await expect(getVisibleText(page, 'totals include taxes and fees')).toBeVisible();
}

/** Searches a four-night stay from the Search tab, and waits for every provider. */
export async function searchHotels(
  page: Page,
  { destination = 'Rome', daysFromToday = 40 } = {},
): Promise<void> {
  await page.getByRole('tab', { name: 'Hotels' }).click();
  await page.getByRole('button', { name: /^Destination,/ }).click();
  await chooseLocation(page, 'Where are you staying?', destination);
  await chooseDatesAndSearch(page, daysFromToday);
}

/** Searches a four-day rental at the city's main airport, and waits for every provider. */
export async function searchCars(page: Page, { city = 'Lisbon', daysFromToday = 40 } = {}): Promise<void> {
  await page.getByRole('tab', { name: 'Cars' }).click();
  await page.getByRole('button', { name: /^Pick-up,/ }).click();
  await chooseLocation(page, 'Pick up where?', city);
  await chooseDatesAndSearch(page, daysFromToday);
}
