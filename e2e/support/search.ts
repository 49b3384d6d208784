import { expect, type Locator, type Page } from '@playwright/test';
import moment from 'moment';

import { getVisibleText } from './locators';

export async function chooseLocation(page: Page, popupTitle: string, city: string): Promise<void> {
  const popup = page.getByRole('dialog', { name: popupTitle });
  await popup.getByRole('textbox').fill(city);
  await popup
    .getByRole('button', { name: new RegExp(`^${city}`) })
    .first()
    .click();
}

/** Taps a day in the open calendar, paging forward to its month first. */
export async function chooseDate(page: Page, daysFromToday: number): Promise<void> {
  const day = page.getByRole('button', {
    name: moment.utc().add(daysFromToday, 'days').format('dddd, MMMM D, YYYY'),
  });
  const nextMonthButton = page.getByRole('button', { name: 'Next month' });
  await nextMonthButton.waitFor();
  while (!(await day.isVisible())) {
    await nextMonthButton.click();
  }
  await day.click();
}

export async function fillFlightForm(
  page: Page,
  { origin = 'Boston', destination = 'Rome', daysFromToday = 59 } = {},
): Promise<void> {
  await page.getByRole('button', { name: /^From,/ }).click();
  await chooseLocation(page, 'Where from?', origin);
  await chooseLocation(page, 'Where to?', destination);
  await chooseDate(page, daysFromToday);
  await chooseDate(page, daysFromToday + 7);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Searches a seven-night round trip from the Search tab, and waits for every provider. */
export async function searchFlights(
  page: Page,
  options?: Parameters<typeof fillFlightForm>[1],
): Promise<void> {
  await fillFlightForm(page, options);
  await page.getByRole('button', { name: 'Search flights' }).click();
  await expect(getVisibleText(page, '8 of 8 sites checked')).toBeVisible();
}

export function getResultRows(page: Page): Locator {
  return page.getByTestId('result-row').filter({ visible: true });
}

/** Returns the labels of the mounted rows from top to bottom; recycling makes the document order differ. */
export function readRowLabels(page: Page): Promise<string[]> {
  return getResultRows(page).evaluateAll(rows =>
    rows
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map(row => row.ariaLabel ?? ''),
  );
}

export async function openFirstResult(page: Page): Promise<void> {
  const [label] = await readRowLabels(page);
  await page.getByRole('button', { name: label, exact: true }).first().click();
}

export function parsePrice(text: string): number {
  return Number(/\$([\d,.]*\d)/.exec(text)?.[1].replaceAll(',', ''));
}
