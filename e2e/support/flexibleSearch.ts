import { expect, type Page } from '@playwright/test';

import { getTravelMonth } from './dates';
import { chooseLocation, parsePrice, readRowLabels, waitForFlightResults } from './search';

export async function chooseOrigin(page: Page, city: string): Promise<void> {
  await page.getByRole('button', { name: /^From,/ }).click();
  await chooseLocation(page, 'Where from?', city);
}

export async function chooseMonth(page: Page): Promise<void> {
  const popup = page.getByRole('dialog', { name: 'When?' });
  await popup.getByRole('radio', { name: getTravelMonth().format('MMMM YYYY') }).click();
  await popup.getByRole('button', { name: 'Done' }).click();
}

export async function enterBudget(page: Page, amount: string): Promise<void> {
  const popup = page.getByRole('dialog', { name: 'Budget' });
  await popup.getByRole('textbox').fill(amount);
  await popup.getByRole('button', { name: 'Done' }).click();
}

export async function searchAnywhere(page: Page, origin: string, budget: string): Promise<void> {
  await chooseOrigin(page, origin);
  await page.getByRole('button', { name: /^Anywhere/ }).click();
  await chooseMonth(page);
  await enterBudget(page, budget);
  await page.getByRole('button', { name: 'Find destinations' }).click();
  await expect(page.getByTestId('destination-row').first()).toBeVisible();
}

export async function expectCheapestResult(page: Page, expectedPrice: number): Promise<void> {
  await waitForFlightResults(page);
  await expect.poll(async () => parsePrice((await readRowLabels(page))[0])).toBe(expectedPrice);
}
