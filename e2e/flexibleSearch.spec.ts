import { expect, type Page } from '@playwright/test';

import { getTravelMonth } from './support/dates';
import {
  chooseMonth,
  chooseOrigin,
  enterBudget,
  expectCheapestResult,
  searchAnywhere,
} from './support/flexibleSearch';
import { getVisibleText } from './support/locators';
import { chooseLocation, parsePrice, readPrice, searchFlights } from './support/search';
import { test } from './support/test';

/** Scrolls through the recycling list and returns the label of every row. */
async function readAllDestinationLabels(page: Page): Promise<string[]> {
  const destinationCount = parseInt(await getVisibleText(page, /^\d+\sdestinations?$/).innerText(), 10);
  const rows = page.getByTestId('destination-row');
  const labels = new Set<string>();
  await expect
    .poll(
      async () => {
        // Scrolling only to a row that has been read skips none, however slowly the list renders.
        const mountedLabels = await rows.evaluateAll(elements => {
          elements.sort(
            (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
          );
          elements.at(-1)?.scrollIntoView({ block: 'center' });
          return elements.map(row => row.ariaLabel ?? '');
        });
        mountedLabels.forEach(label => labels.add(label));
        return labels.size;
      },
      { intervals: [100] },
    )
    .toBe(destinationCount);
  return [...labels];
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 9: a budget of 100 lists only destinations up to 100, and says when none fits', async ({
  page,
}) => {
  await searchAnywhere(page, 'Frankfurt', '100');

  const prices = (await readAllDestinationLabels(page)).map(parsePrice);
  expect(Math.max(...prices)).toBeLessThanOrEqual(100);

  await page.getByRole('button', { name: 'Up to $100', exact: true }).click();
  await enterBudget(page, '10');
  await expect(getVisibleText(page, 'No destinations within budget')).toBeVisible();
});

test('a destination chosen on the map opens flights at its price', async ({ page }) => {
  await searchAnywhere(page, 'Boston', '600');
  const markerLabel =
    (await page
      .getByRole('button', { name: /^Show / })
      .last()
      .getAttribute('aria-label')) ?? '';
  const row = page.getByRole('button', { name: new RegExp(`^${/^Show (.+), /.exec(markerLabel)?.[1]} ·`) });

  await page.getByRole('button', { name: markerLabel }).click();
  // The list recycles its rows until it has scrolled to the chosen one.
  await expect(row).toBeInViewport();
  await row.click();

  await expectCheapestResult(page, parsePrice(markerLabel));
});

test('dragging the map moves its markers', async ({ page }) => {
  await searchAnywhere(page, 'Dublin', '300');
  const markerLabel = await page
    .getByRole('button', { name: /^Show / })
    .first()
    .getAttribute('aria-label');
  const readMarkerX = async () =>
    (await page.getByRole('button', { name: markerLabel ?? '' }).boundingBox())?.x ?? NaN;
  await page.getByRole('button', { name: markerLabel ?? '' }).hover();
  const startX = await readMarkerX();

  await page.mouse.move(10, 120);
  await page.mouse.down();
  await page.mouse.move(110, 120, { steps: 10 });

  await expect.poll(readMarkerX).toBeGreaterThan(startX + 50);
});

test('a day of a flexible month opens flights at its price', async ({ page }) => {
  await chooseOrigin(page, 'Chicago');
  await chooseLocation(page, 'Where to?', 'Madrid');
  await page.getByRole('tab', { name: 'Flexible month' }).click();
  await chooseMonth(page);
  await page.getByRole('button', { name: 'Find the cheapest days' }).click();
  await page.getByRole('radio', { name: '3 nights' }).click();

  const day = page.getByRole('button', { name: `${getTravelMonth().format('MMMM [12], YYYY')} · $` });
  const price = await readPrice(day);
  await day.click();

  await expect(getVisibleText(page, getTravelMonth().format('MMM [12 – 15]'))).toBeVisible();
  await expectCheapestResult(page, price);
});

test('a trip idea from the last origin fills the form with a search at its price', async ({ page }) => {
  await searchFlights(page, { origin: 'Toronto', destination: 'Dublin' });
  await page.getByRole('button', { name: 'Back' }).click();
  const idea = page.getByRole('button', { name: /^Plan a trip to .+ from \$/ }).first();
  const price = await readPrice(idea);

  await idea.click();
  await page.getByRole('button', { name: 'Search flights' }).click();

  await expectCheapestResult(page, price);
});
