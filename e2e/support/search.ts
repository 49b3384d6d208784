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

/** Sets the airport field named `label` of a manual booking. */
export async function chooseAirport(page: Page, label: string, code: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  const popup = page.getByRole('dialog', { name: label });
  await popup.getByRole('textbox').fill(code);
  await popup
    .getByRole('button', { name: new RegExp(code) })
    .first()
    .click();
}

/** Taps a day in the open calendar, paging forward to its month first. */
export async function chooseDate(page: Page, daysFromToday: number): Promise<void> {
  const date = moment.utc().add(daysFromToday, 'days');
  const monthHeading = page.getByRole('dialog').getByRole('heading', { name: / \d{4}$/ });
  let shownMonth = await monthHeading.innerText();
  while (shownMonth !== date.format('MMMM YYYY')) {
    await page.getByRole('button', { name: 'Next month' }).click();
    await expect(monthHeading).not.toHaveText(shownMonth);
    shownMonth = await monthHeading.innerText();
  }
  await page.getByRole('button', { name: date.format('dddd, MMMM D, YYYY') }).click();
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

export async function waitForFlightResults(page: Page): Promise<void> {
  await expect(getVisibleText(page, '8 of 8 sites checked')).toBeVisible();
}

export async function submitFlightSearch(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Search flights' }).click();
  await waitForFlightResults(page);
}

/** Searches a seven-night round trip from the Search tab, and waits for every provider. */
export async function searchFlights(
  page: Page,
  options?: Parameters<typeof fillFlightForm>[1],
): Promise<void> {
  await fillFlightForm(page, options);
  await submitFlightSearch(page);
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

/** Returns the first dollar amount in the accessibility label of `element`. */
export async function readPrice(element: Locator): Promise<number> {
  return parsePrice((await element.getAttribute('aria-label')) ?? '');
}

export function parsePrice(text: string): number {
  return Number(/\$([\d,.]*\d)/.exec(text)?.[1].replaceAll(',', ''));
}
