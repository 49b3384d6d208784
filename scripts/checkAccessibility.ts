/**
 * `npm run check:accessibility -- [TEXT...]`: runs axe-core, in both colour schemes, on each story whose id
 * contains any TEXT (default: every story). Fails on a missing accessible name or on low text contrast.
 */
import type { Browser, Page } from '@playwright/test';
import axe from 'axe-core';

import { launchStoryBrowser, openStories, waitForStableDocument, type StorySelection } from './storyBrowser';

declare const window: { axe: typeof axe };

const PAGE_COUNT = 3;

/** The rules that also apply on a phone. The others concern HTML documents and keyboard navigation. */
const RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'svg-img-alt',
];

/** Returns one description for each element that fails a rule. */
async function findViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(async runOnly => {
    const results = await window.axe.run({ runOnly, resultTypes: ['violations'], selectors: false });
    return results.violations;
  }, RULE_IDS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}\n${node.html}\n${node.failureSummary}`),
  );
}

/** Prints each violation, and returns the violation count of each story. */
async function checkStories(browser: Browser, selection: StorySelection): Promise<number[]> {
  const colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];
  const violationCounts: number[] = [];
  for await (const { id, page } of openStories(browser, selection)) {
    let violationCount = 0;
    for (const [index, colorScheme] of colorSchemes.entries()) {
      if (index > 0) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(waitForStableDocument);
      }
      for (const violation of await findViolations(page)) {
        console.error(`${id} (${colorScheme}): ${violation}\n`);
        violationCount += 1;
      }
    }
    console.log(`${violationCount === 0 ? 'pass' : 'FAIL'} ${id}`);
    violationCounts.push(violationCount);
    // The next story mounts in the current scheme, so each story needs only one switch.
    colorSchemes.reverse();
  }
  return violationCounts;
}

async function checkAccessibility(): Promise<void> {
  const idFilters = process.argv.slice(2);
  const browser = await launchStoryBrowser();
  const countsByShard = await Promise.all(
    Array.from({ length: PAGE_COUNT }, (_, index) =>
      checkStories(browser, { variantName: 'light', idFilters, shard: { index, count: PAGE_COUNT } }),
    ),
  );
  await browser.close();

  const violationCounts = countsByShard.flat();
  const failedStoryCount = violationCounts.filter(count => count > 0).length;
  console.log(`${failedStoryCount} of ${violationCounts.length} stories have violations`);
  if (failedStoryCount > 0 || violationCounts.length === 0) {
    process.exitCode = 1;
  }
  process.exit();
}

checkAccessibility();
