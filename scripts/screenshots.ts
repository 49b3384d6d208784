/**
 * `npm run screenshots -- [--variants light,dark] [TEXT...]`: writes each story whose id contains any TEXT
 * (default: every story) to screenshots/ID.VARIANT.png.
 */
import { parseArgs } from 'node:util';

import type { Browser } from '@playwright/test';

import { launchStoryBrowser, openStories, type VariantName } from './storyBrowser';

async function captureVariant(
  browser: Browser,
  variantName: VariantName,
  idFilters: string[],
): Promise<void> {
  for await (const { id, page } of openStories(browser, { variantName, idFilters, deviceScaleFactor: 2 })) {
    const path = `screenshots/${id}.${variantName}.png`;
    await page.screenshot({ path });
    console.log(path);
  }
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { variants: { type: 'string', default: 'light,dark' } },
    allowPositionals: true,
  });
  const variantNames = values.variants.split(',') as VariantName[];
  const browser = await launchStoryBrowser();
  await Promise.all(variantNames.map(variantName => captureVariant(browser, variantName, positionals)));
  await browser.close();
  process.exit();
}

captureScreenshots();
