import type { Page } from '@playwright/test';

import { callApi } from './api';

/** Adds a booking through the API, and returns the id of its trip. */
export async function addManualBooking(page: Page, sessionToken: string, data: object): Promise<string> {
  const booking = await callApi<{ tripId: string }>(page, 'POST', '/bookings/manual', { data, sessionToken });
  return booking.tripId;
}

export async function openTrip(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title} ·`) }).click();
}
