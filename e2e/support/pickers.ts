import type { Page } from '@playwright/test';

/** Sets the date or time field named `label` to `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  const picker = page.getByRole('dialog', { name: label });
  await picker.getByLabel('Picker value').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
}
