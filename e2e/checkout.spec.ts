import { expect } from '@playwright/test';

import { API_URL } from './support/addresses';
import { changePrices } from './support/alerts';
import { callApi } from './support/api';
import {
  changeQuotedPrice,
  DECLINED_CARD_NUMBER,
  expectConfirmation,
  fillCardForm,
  openCheckout,
  saveTravellerAndCard,
  submitPayment,
} from './support/checkout';
import { searchCars, searchHotels } from './support/hotelsAndCars';
import { getVisibleText } from './support/locators';
import { listPushTitles, signInWithPushToken } from './support/notifications';
import { parsePrice, searchFlights } from './support/search';
import { createEmail, signIn } from './support/session';
import { test } from './support/test';
import { fillTravellerForm, TRAVELLER } from './support/travellers';

const IN_APP_IN_DOLLARS = /Book here(?!.*charged as)/;

test('acceptance 4: the second checkout is prefilled, and a new trip contains the booking', async ({
  page,
}) => {
  await signIn(page, createEmail('checkout'));
  await searchFlights(page, { origin: 'Chicago', destination: 'Dublin' });
  await openCheckout(page);

  await page.getByRole('button', { name: /^Add traveller/ }).click();
  await fillTravellerForm(page);
  await page.getByRole('button', { name: /^Add card/ }).click();
  await fillCardForm(page);
  await submitPayment(page);
  await expectConfirmation(page);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Book/ }).click();
  await expect(getVisibleText(page, /^(Inês Costa|Passport ····\s3456|Visa ····\s4242)$/)).toHaveCount(3);
  await submitPayment(page);
  await expectConfirmation(page);

  const confirmationCode = await getVisibleText(page, /^[A-Z\d]{6}$/).innerText();
  await page.getByRole('button', { name: 'View trip' }).click();
  await expect(page.getByRole('heading', { name: 'Dublin' })).toBeVisible();
  await expect(getVisibleText(page, `Booking ${confirmationCode}`).first()).toBeVisible();

  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).toContain('Dublin');
  expect(storage).not.toMatch(/4242 ?4242/);
  expect(storage).not.toContain(TRAVELLER.passportNo);
});

test('acceptance 5: a higher price is confirmed in a dialog before it is charged', async ({ page }) => {
  await saveTravellerAndCard(page, await signIn(page, createEmail('price-change')));
  await searchFlights(page, { origin: 'Atlanta', destination: 'Amsterdam' });
  const offerId = await openCheckout(page, IN_APP_IN_DOLLARS);
  const submittedUrls: string[] = [];
  page.on('request', request => submittedUrls.push(request.url()));
  const payButton = page.getByRole('button', { name: /^Pay / });
  const listedPrice = parsePrice(await payButton.innerText());
  await changeQuotedPrice(page, offerId, 1.05);

  await payButton.click();

  const dialog = page.getByRole('dialog', { name: 'The price has changed' });
  const newPrice = parsePrice(await dialog.getByRole('button', { name: /^Pay / }).innerText());
  expect(newPrice).toBeCloseTo(listedPrice * 1.05, 1);
  expect(submittedUrls).not.toContain(`${API_URL}/bookings`);

  const bookingId = await submitPayment(page);
  await expectConfirmation(page);
  const payment = await callApi(page, 'GET', `/dev/payments/${bookingId}`);
  expect(payment).toMatchObject({ state: 'captured', amount: newPrice.toFixed(2) });
});

test('a car is booked with another card after the first is declined', async ({ page }) => {
  await saveTravellerAndCard(page, await signIn(page, createEmail('declined')), DECLINED_CARD_NUMBER);
  await searchCars(page, { city: 'Porto' });
  await openCheckout(page);

  await submitPayment(page);
  await expect(page.getByRole('heading', { name: 'Your card was declined' })).toBeVisible();
  await page.getByRole('button', { name: 'Use another card' }).click();
  await page.getByRole('button', { name: 'Add card' }).click();
  await fillCardForm(page);
  await submitPayment(page);

  await expectConfirmation(page);
});

test("a booking made on the provider's site is added to a trip on return", async ({ page }) => {
  await signIn(page, createEmail('hand-off'));
  await searchFlights(page, { origin: 'Denver', destination: 'Munich' });
  await openCheckout(page, /^(?!.*Book here)/);

  await page.getByRole('button', { name: /^Continue to / }).click();
  await expect(getVisibleText(page, /^https:\/\/\w+\.example\/offers\//)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, add it' }).click();
  await page.getByRole('button', { name: 'Save booking' }).click();

  await expect(page.getByRole('heading', { name: 'Munich', exact: true })).toBeVisible();
});

test('price watch: a refundable hotel that gets cheaper is pushed once and shows both prices', async ({
  page,
}) => {
  const { pushToken, sessionToken } = await signInWithPushToken(page, createEmail('price-watch'));
  await saveTravellerAndCard(page, sessionToken);
  await searchHotels(page, { destination: 'Vienna' });
  await openCheckout(page, /Book here(?!.*charged as).*free cancellation/i);
  const bookingId = await submitPayment(page);
  await expect(getVisibleText(page, "We're watching this price")).toBeVisible();

  await changePrices(page, { kind: 'hotel', destination: 'VIE' }, -15);
  await callApi(page, 'POST', '/dev/bookings/price-checks', { data: { bookingId } });
  await callApi(page, 'POST', '/dev/bookings/price-checks', { data: { bookingId } });

  const comparison = await page.getByLabel(/^Was \$/).getAttribute('aria-label');
  const [paidPrice, lowerPrice] = (comparison ?? '').split('now').map(parsePrice);
  expect(lowerPrice).toBeLessThan(paidPrice * 0.9);
  await expect
    .poll(() => listPushTitles(page, pushToken))
    .toEqual([expect.stringMatching(/is cheaper$/), expect.stringMatching(/is booked$/)]);

  const quoteResponse = page.waitForResponse(`${API_URL}/bookings/quote`);
  await page.getByRole('button', { name: 'Check the lower price' }).click();
  expect(await (await quoteResponse).json()).toMatchObject({ convertedTotal: lowerPrice.toFixed(2) });
  await expect(getVisibleText(page, 'You already have a booking for this.')).toBeVisible();
});
