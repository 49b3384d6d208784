import { expect } from '@playwright/test';

import { changePrices, createAlert } from './support/alerts';
import { callApi } from './support/api';
import { getTravelMonth } from './support/dates';
import { getVisibleText } from './support/locators';
import { listPushTitles, signInWithPushToken, tapSystemNotification } from './support/notifications';
import { chooseLocation, readPrice, searchFlights, waitForFlightResults } from './support/search';
import { createEmail, signIn } from './support/session';
import { test } from './support/test';
import { readWidgetSnapshot } from './support/widgets';

test('acceptance 11: an 8% drop is pushed once and reaches the widget, and a further drop that day is only listed', async ({
  page,
}) => {
  const route = { origin: 'HEL', destination: 'SIN' };
  const { pushToken, sessionToken } = await signInWithPushToken(page, createEmail('drop'));
  await createAlert(page, sessionToken, route);
  await page.getByRole('tab', { name: 'Alerts' }).click();
  const card = page.getByRole('button', { name: /^Helsinki to Singapore ·/ });
  await expect(card).toHaveAccessibleName(/No change yet$/);

  await changePrices(page, route, -8);
  await expect(card).toHaveAccessibleName(/Down \$\d+ · 8%$/);
  await expect
    .poll(() => listPushTitles(page, pushToken))
    .toEqual([expect.stringMatching(/^Helsinki to Singapore: now \$/)]);
  await expect
    .poll(async () => (await readWidgetSnapshot(page))?.alerts.changes)
    .toMatchObject([{ title: 'Helsinki to Singapore', isDrop: true, difference: '8%' }]);

  await changePrices(page, route, -20);
  await expect(card).toHaveAccessibleName(/Down \$\d+ · 20%$/);
  // A notification is stored with the price, so the inbox proves that no push is still on its way.
  const inbox = await callApi<{ notifications: unknown[] }>(page, 'GET', '/notifications', { sessionToken });
  expect(inbox.notifications).toHaveLength(1);
  expect(await listPushTitles(page, pushToken)).toHaveLength(1);
});

test('acceptance 12: a 21st active alert is blocked with the limit message', async ({ page }) => {
  const sessionToken = await signIn(page, createEmail('limit'));
  for (let count = 0; count < 20; count++) {
    await createAlert(page, sessionToken, { origin: 'RIX', destination: 'TLL' });
  }
  await searchFlights(page, { origin: 'Riga', destination: 'Oslo' });

  await page.getByRole('button', { name: 'Watch price' }).click();

  await expect(getVisibleText(page, "You've reached the limit of 20 active alerts.")).toBeVisible();
  await page.getByRole('button', { name: 'See alerts' }).click();
  await expect(getVisibleText(page, '20 of 20 alerts active')).toBeVisible();
});

test("a region alert's notification opens its destinations, and each leads to its search", async ({
  page,
}) => {
  await signInWithPushToken(page, createEmail('region'));
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByRole('tab', { name: 'Region' }).click();
  await page.getByRole('button', { name: /^From,/ }).click();
  await chooseLocation(page, 'Where from?', 'Vilnius');
  await page.getByRole('radio', { name: 'Europe' }).click();
  await page.getByRole('tab', { name: 'Flexible month' }).click();
  await page.getByRole('radio', { name: getTravelMonth().format('MMMM YYYY') }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Create alert' }).click();
  await expect(
    page.getByRole('button', { name: /^Vilnius to Europe · Any 7 nights .*No change yet$/ }),
  ).toBeVisible();

  await Promise.all([
    tapSystemNotification(page, 'Vilnius to Europe'),
    changePrices(page, { origin: 'VNO', destination: 'VIE' }, -80),
  ]);

  const options = page.getByTestId('alert-option');
  await expect(options).toHaveCount(5);
  await expect(options.first()).toContainText('Vienna');
  const price = await readPrice(options.first());
  await options.first().click();

  await expect(page.getByRole('heading', { name: 'Vilnius to Vienna' })).toBeVisible();
  await waitForFlightResults(page);
  await expect(page.getByRole('tab', { name: /^Cheapest/ })).toContainText(
    `$${price.toLocaleString('en-US')}`,
  );
});
