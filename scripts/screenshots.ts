/**
 * `npm run screenshots -- [--variants light,dark] [TEXT...]`: writes each story whose id contains any TEXT
 * (default: every story) to screenshots/ID.VARIANT.png.
 */
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { chromium, expect, type Browser } from '@playwright/test';

import { FIXTURE_NOW } from '../dev/fixtures/clock';
import { buildPreviewCommand, findChromium, getTestPort } from './commands';

const VARIANTS = {
  light: { width: 390, height: 844, colorScheme: 'light', query: '' },
  dark: { width: 390, height: 844, colorScheme: 'dark', query: '' },
  narrow: { width: 320, height: 640, colorScheme: 'light', query: 'clock=12' },
  wide: { width: 430, height: 932, colorScheme: 'dark', query: 'clock=12' },
  'large-text': { width: 390, height: 844, colorScheme: 'light', query: 'fontScale=2' },
} as const;

const PORT = getTestPort(9);
const STORIES_URL = `http://127.0.0.1:${PORT}/stories`;
const BUNDLE_TIMEOUT_MS = 600_000;

/** Runs in the page. Counts frames instead of time, so that a busy machine does not end the wait early. */
async function waitForStableDocument(): Promise<void> {
  let previousMarkup = '';
  let stableFrameCount = 0;
  for (let frameIndex = 0; frameIndex < 120 && stableFrameCount < 15; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
    const markup = document.body.innerHTML;
    stableFrameCount = markup === previousMarkup ? stableFrameCount + 1 : 0;
    previousMarkup = markup;
  }
  await Promise.allSettled([...document.images].map(image => image.decode()));
}

async function captureVariant(browser: Browser, variantName: string, idFilters: string[]): Promise<void> {
  const { width, height, colorScheme, query } = VARIANTS[variantName as keyof typeof VARIANTS];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    reducedMotion: 'reduce',
    timezoneId: 'UTC',
  });
  page.on('pageerror', error => {
    console.error(page.url(), error);
    process.exitCode = 1;
  });
  await page.goto(`${STORIES_URL}?${query}`, { timeout: BUNDLE_TIMEOUT_MS });
  await page.evaluate('Promise.all([...document.fonts].map(font => font.load()))');
  await page.locator('#story-list').waitFor();

  const storyIds = await page.getByRole('link').allTextContents();
  for (const id of storyIds.filter(storyId => idFilters.some(filter => storyId.includes(filter)))) {
    const path = `screenshots/${id}.${variantName}.png`;
    await page.clock.setSystemTime(FIXTURE_NOW);
    await page.goto(`${STORIES_URL}?${query}#${id}`);
    await page.evaluate(waitForStableDocument);
    await page.screenshot({ path });
    console.log(path);
  }
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { variants: { type: 'string', default: 'light,dark' } },
    allowPositionals: true,
  });
  const preview = spawn(buildPreviewCommand(PORT), {
    shell: true,
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => process.kill(-preview.pid!));
  await expect(() => fetch(STORIES_URL)).toPass({ timeout: BUNDLE_TIMEOUT_MS });

  const browser = await chromium.launch({ executablePath: findChromium() });
  const idFilters = positionals.length > 0 ? positionals : [''];
  await Promise.all(
    values.variants.split(',').map(variantName => captureVariant(browser, variantName, idFilters)),
  );
  await browser.close();
  process.exit();
}

captureScreenshots();
