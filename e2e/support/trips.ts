import { expect, type Page } from '@playwright/test';
import moment from 'moment';

import { API_URL } from './addresses';

export function getFutureDate(daysFromToday: number): string {
  return moment.utc().add(daysFromToday, 'days').format('YYYY-MM-DD');
}

/** Adds a booking through the API, and returns the id of its trip. */
export async function addManualBooking(page: Page, token: string, booking: object): Promise<string> {
  const response = await page.request.post(`${API_URL}/bookings/manual`, {
    headers: { Authorization: `Bearer ${token}` },
    data: booking,
  });
  await expect(response).toBeOK();
  return (await response.json()).tripId;
}

export async function openTrip(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title} ·`) }).click();
}
