/** Opens the stories in Chromium, for the screenshots and the accessibility check. */
import { spawn } from 'node:child_process';

import { chromium, expect, type Browser, type Page } from '@playwright/test';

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

export type VariantName = keyof typeof VARIANTS;

export interface StorySelection {
  variantName: VariantName;
  /** Selects the stories whose id contains any of these strings; an empty array selects every story. */
  idFilters: string[];
  /** Keeps every `count`th selected story, starting at `index`, so that several pages can share the work. */
  shard?: { index: number; count: number };
  deviceScaleFactor?: number;
}

/** Runs in the page. Counts frames instead of time, so that a busy machine does not end the wait early. */
export async function waitForStableDocument(): Promise<void> {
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

/** Starts the preview server and Chromium. The server stops when this process exits. */
export async function launchStoryBrowser(): Promise<Browser> {
  const preview = spawn(buildPreviewCommand(PORT), {
    shell: true,
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => process.kill(-preview.pid!));
  await expect(() => fetch(STORIES_URL)).toPass({ timeout: BUNDLE_TIMEOUT_MS });
  return chromium.launch({ executablePath: findChromium() });
}

/** Yields each selected story once it has rendered. An uncaught error in the page sets the exit code to 1. */
export async function* openStories(
  browser: Browser,
  { variantName, idFilters, shard = { index: 0, count: 1 }, deviceScaleFactor }: StorySelection,
): AsyncGenerator<{ id: string; page: Page }> {
  const { width, height, colorScheme, query } = VARIANTS[variantName];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor,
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
  const isSelected = (id: string) => idFilters.length === 0 || idFilters.some(filter => id.includes(filter));
  for (const id of storyIds.filter(isSelected).filter((_, index) => index % shard.count === shard.index)) {
    await page.clock.setSystemTime(FIXTURE_NOW);
    await page.goto(`${STORIES_URL}?${query}#${id}`);
    await page.evaluate(waitForStableDocument);
    yield { id, page };
  }
  await page.close();
}
