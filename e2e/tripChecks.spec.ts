import { expect, type Page } from '@playwright/test';

import { getFutureDate } from './support/dates';
import { getResultRows } from './support/search';
import { createEmail, signIn } from './support/session';
import { test } from './support/test';
import { addManualBooking, openTrip } from './support/trips';

function getTripTime(dayOffset: number, time: string): string {
  return `${getFutureDate(40 + dayOffset)}T${time}`;
}

/** The hotel ends a night early, and the car starts before the flight lands. */
async function addTripWithProblems(page: Page, sessionToken: string): Promise<void> {
  await addManualBooking(page, sessionToken, {
    kind: 'flight',
    segments: [
      {
        flightNumber: 'IB9166',
        origin: 'BOS',
        destination: 'MAD',
        departureLocal: getTripTime(0, '21:00'),
        arrivalLocal: getTripTime(1, '10:00'),
      },
      {
        flightNumber: 'IB9165',
        origin: 'MAD',
        destination: 'BOS',
        departureLocal: getTripTime(5, '13:00'),
        arrivalLocal: getTripTime(5, '15:30'),
      },
    ],
  });
  await addManualBooking(page, sessionToken, {
    kind: 'hotel',
    segments: [
      {
        name: 'Casa Retiro',
        location: 'MAD',
        checkInLocal: getTripTime(1, '15:00'),
        checkOutLocal: getTripTime(4, '11:00'),
      },
    ],
  });
  await addManualBooking(page, sessionToken, {
    kind: 'car',
    segments: [
      {
        name: 'Ruta Rent',
        pickupLocation: 'MAD',
        pickupLocal: getTripTime(1, '08:00'),
        dropOffLocal: getTripTime(3, '18:00'),
      },
    ],
  });
}

test.beforeEach(async ({ page }) => {
  await addTripWithProblems(page, await signIn(page, createEmail('checks')));
  await openTrip(page, 'Madrid');
});

test('trip checks: a dismissed check stays hidden after a restart', async ({ page }) => {
  await Promise.all([
    page.waitForResponse(/dismissed-checks$/),
    page.getByRole('button', { name: /^Dismiss: Car pick-up is at .*, but you land at/ }).click(),
  ]);

  await page.reload();
  await openTrip(page, 'Madrid');

  const checks = page.getByRole('group', { name: 'Trip checks' });
  await expect(checks).toContainText('No hotel on the night of');
  await expect(checks).not.toContainText('Car pick-up');
});

test('trip checks: a missing night leads to a hotel search', async ({ page }) => {
  await page.getByRole('group', { name: 'Trip checks' }).getByRole('button', { name: 'Find one' }).click();

  await expect(page.getByRole('heading', { name: 'Hotels in Madrid' })).toBeVisible();
  await expect(getResultRows(page).first()).toBeVisible();
});
