import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { callApi } from './api';
import { getVisibleText } from './locators';
import { readRowLabels } from './search';
import { TRAVELLER } from './travellers';

const APPROVED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';
const EXPIRY_YEAR = new Date().getFullYear() + 3;

export async function saveTravellerAndCard(
  page: Page,
  sessionToken: string,
  number = APPROVED_CARD_NUMBER,
): Promise<void> {
  await callApi(page, 'POST', '/travellers', { data: TRAVELLER, sessionToken });
  const session = await callApi<{ id: string; url: string }>(page, 'POST', '/cards/sessions', {
    sessionToken,
  });
  await page.request.post(session.url, {
    data: { number, expMonth: 8, expYear: EXPIRY_YEAR, securityCode: '123', holderName: 'Inês Costa' },
    failOnStatusCode: true,
  });
  await callApi(page, 'POST', '/cards', { data: { sessionId: session.id }, sessionToken });
}

export async function fillCardForm(page: Page): Promise<void> {
  await page.getByLabel('Card number').pressSequentially(APPROVED_CARD_NUMBER);
  await page.getByLabel('Expiry', { exact: true }).pressSequentially(`8${EXPIRY_YEAR}`);
  await page.getByLabel('Security code').fill('123');
  await page.getByLabel('Name on card').fill('Inês Costa');
  await page.getByRole('button', { name: 'Save card' }).click();
}

/** Opens the checkout of the first result that has a provider whose label matches, and returns the offer's id. */
export async function openCheckout(page: Page, providerLabel = /Book here/): Promise<string> {
  const providers = page.getByRole('radiogroup', { name: 'Book with' });
  const provider = providers.getByRole('radio', { name: providerLabel }).first();
  for (const rowLabel of await readRowLabels(page)) {
    await page.getByRole('button', { name: rowLabel, exact: true }).first().click();
    await providers.waitFor();
    if (await provider.isVisible()) {
      break;
    }
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
  await provider.click();
  const quoteRequest = page.waitForRequest(`${API_URL}/bookings/quote`);
  await page.getByRole('button', { name: /^Book/ }).click();
  await expect(getVisibleText(page, 'Price checked just now')).toBeVisible();
  return (await quoteRequest).postDataJSON().offerId;
}

export function changeQuotedPrice(page: Page, offerId: string, priceFactor: number): Promise<void> {
  return callApi(page, 'POST', '/dev/offer-overrides', { data: { offerId, priceFactor } });
}

/** Taps the topmost Pay button, and returns the booking's id. */
export async function submitPayment(page: Page): Promise<string> {
  const response = page.waitForResponse(`${API_URL}/bookings`);
  await page.getByRole('button', { name: /^Pay / }).last().click();
  return (await (await response).json()).id;
}

export async function expectConfirmation(page: Page): Promise<void> {
  await expect(getVisibleText(page, "You're booked")).toBeVisible();
}
