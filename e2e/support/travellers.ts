import type { Page } from '@playwright/test';

import { pickDateTime } from './pickers';

export const TRAVELLER = {
  firstName: 'Inês',
  lastName: 'Costa',
  birthDate: '1988-07-03',
  nationality: 'PT',
  passportNo: 'CA123456',
  passportExpiry: `${new Date().getFullYear() + 3}-01-15`,
};

/** Enters and saves TRAVELLER, with the passport number in lower case and with a space. */
export async function fillTravellerForm(page: Page): Promise<void> {
  await page.getByLabel('First and middle names').fill(TRAVELLER.firstName);
  await page.getByLabel('Last name').fill(TRAVELLER.lastName);
  await pickDateTime(page, 'Date of birth', TRAVELLER.birthDate);
  await page.getByRole('button', { name: /^Nationality/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('portu');
  await page.getByRole('radio', { name: 'Portugal' }).click();
  await page.getByLabel('Passport number').fill('ca 123456');
  await pickDateTime(page, 'Expiry date', TRAVELLER.passportExpiry);
  await page.getByRole('button', { name: 'Save traveller' }).click();
}
