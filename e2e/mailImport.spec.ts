import { expect, type Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { getFutureDate } from './support/dates';
import { getVisibleText } from './support/locators';
import { pickDateTime } from './support/pickers';
import { chooseAirport } from './support/search';
import { createEmail, signIn, verifyEmail } from './support/session';
import { test } from './support/test';
import { addManualBooking, openTrip } from './support/trips';

/** The route sends the sample to the SMTP listener, and fails with the listener's reply if it is refused. */
function forwardSample(page: Page, email: string, sample: string, sender?: string) {
  return page.request.post(`${API_URL}/dev/forwarded-mails`, { data: { email, sample, sender } });
}

test('acceptance 6: a confirmation forwarded by a verified sender appears in the matching trip', async ({
  page,
}) => {
  const [email, sender] = [createEmail('forward'), createEmail('work')];
  const hotel = {
    name: 'Harbour Rooms',
    location: 'CPH',
    checkInLocal: `${getFutureDate(71)}T15:00`,
    checkOutLocal: `${getFutureDate(76)}T10:00`,
  };
  await addManualBooking(page, await signIn(page, email), { kind: 'hotel', segments: [hotel] });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Forwarding addresses/ }).click();
  await page.getByRole('button', { name: 'Add an address' }).click();
  await verifyEmail(page, sender);
  await expect(page.getByRole('button', { name: `Remove ${sender}` })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTrip(page, 'Copenhagen');

  await expect(await forwardSample(page, email, 'flight', sender)).toBeOK();

  await page.getByRole('button', { name: /^SK 928 · Boston to Copenhagen/ }).click();
  await expect(getVisibleText(page, /^R4TK9D$/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^E-ticket R4TK9D\.pdf/ })).toBeVisible();
});

test('acceptance 6: an unparseable mail shows as unrecognized with manual entry', async ({ page }) => {
  const email = createEmail('unreadable');
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Trips' }).click();

  await expect(await forwardSample(page, email, 'unreadable')).toBeOK();

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: /^Your flight to Reykjavik/ }).click();
  await expect(getVisibleText(page, /The times will follow/)).toBeVisible();
  await page.getByRole('button', { name: 'Enter booking' }).click();
  await chooseAirport(page, 'To', 'KEF');
  await pickDateTime(page, 'Departure time', '20:50');
  await pickDateTime(page, 'Arrival date', getFutureDate(131));
  await pickDateTime(page, 'Arrival time', '06:05');
  await page.getByRole('button', { name: 'Save booking' }).click();
  await expect(page.getByRole('button', { name: /^FI 632 · Boston to Reykjav/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getVisibleText(page, 'Added to your trips')).toBeVisible();
});

test('mail from an unverified or a forged sender is refused', async ({ page }) => {
  // The SPF record of example.net does not allow loopback.
  const email = createEmail('forged').replace('example.com', 'example.net');

  const unverifiedResponse = await forwardSample(page, email, 'flight', 'stranger@example.com');
  const forgedResponse = await forwardSample(page, email, 'flight');

  expect(await unverifiedResponse.text()).toMatch(/550.*First verify your address/);
  expect(await forgedResponse.text()).toMatch(/550.*neither SPF nor DKIM/);
});

test('Gmail imports its bookings, which stay after disconnecting', async ({ page }) => {
  const email = createEmail('gmail');
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Trips' }).click();
  await page.getByRole('button', { name: 'Add booking' }).click();
  await page.getByRole('button', { name: /^Connect Gmail ·/ }).click();

  const popupPromise = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Connect Gmail', exact: true }).click();
  const popup = await popupPromise;
  await popup.getByLabel('Gmail address').fill(email);
  await popup.getByRole('button', { name: 'Allow' }).click();
  await expect(getVisibleText(popup, /^Connected$/)).toBeVisible();
  await popup.close();
  await page.getByRole('button', { name: 'Disconnect Gmail' }).click();
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Connect Gmail', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Copenhagen ·.*2 flights, 1 hotel, 1 car/ })).toBeVisible();
});
