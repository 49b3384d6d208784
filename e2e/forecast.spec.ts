import { expect } from '@playwright/test';
import moment from 'moment';

import { getVisibleText } from './support/locators';
import { searchFlights } from './support/search';
import { test } from './support/test';

function buildPointPattern(ageDays: number): RegExp {
  const date = moment.utc().subtract(ageDays, 'days');
  return new RegExp(`^${date.format('MMM')}\\s${date.date()}\\s· \\$\\d`);
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 3: the forecast advises to buy or wait, and its chart spans 90 days', async ({ page }) => {
  await searchFlights(page, { origin: 'Madrid', destination: 'Vienna' });

  await page.getByRole('button', { name: /^Price forecast/ }).click();

  await expect(page.getByRole('heading', { name: /^(Buy now|Wait)$/ })).toBeVisible();
  await expect(getVisibleText(page, /^\d+% confident$/)).toBeVisible();
  await expect(getVisibleText(page, 'Lowest fare today')).toBeVisible();
  const chart = page.getByRole('slider', { name: 'Lowest fares of the last 90 days' });
  await expect(chart).toHaveAttribute('aria-valuetext', buildPointPattern(0));

  await chart.hover();
  const bounds = (await chart.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(bounds.x, bounds.y + bounds.height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(getVisibleText(page, buildPointPattern(89))).toBeVisible();
});

test('the results do not move when the forecast arrives', async ({ page }) => {
  let releaseForecast = () => {};
  const forecastRelease = new Promise<void>(resolve => (releaseForecast = resolve));
  await page.route(/\/forecast\?/, route => forecastRelease.then(() => route.continue()));
  await searchFlights(page, { origin: 'Madrid', destination: 'Oslo' });
  const progress = getVisibleText(page, '8 of 8 sites checked');
  const loadingBounds = await progress.boundingBox();

  releaseForecast();

  await expect(page.getByRole('button', { name: /^Price forecast/ })).toBeVisible();
  expect((await progress.boundingBox())?.y).toBe(loadingBounds?.y);
});
