import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, SMTP_PORT } from './e2e/support/addresses';
import { buildPreviewCommand, buildServerCommand, findChromium } from './scripts/commands';

const START_TIMEOUT_MS = 900_000;
const SERVER_PROCESSES = ['api', 'worker', 'smtp'].map(name => `"${buildServerCommand(name)}"`).join(' ');

const env = {
  DEV_INSTANCE: `e2e_${API_PORT}`,
  API_PORT: String(API_PORT),
  PREVIEW_PORT: String(PREVIEW_PORT),
  SMTP_PORT: String(SMTP_PORT),
};

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: `${buildServerCommand('prepare --reset')} && npx concurrently --raw --kill-others ${SERVER_PROCESSES}`,
      url: `${API_URL}/health`,
      timeout: START_TIMEOUT_MS,
      env,
    },
    {
      command: buildPreviewCommand(PREVIEW_PORT),
      // Requesting the bundle builds it before the first test starts.
      url: `${PREVIEW_URL}/dev/preview/app.bundle?platform=web&dev=true`,
      timeout: START_TIMEOUT_MS,
      env,
    },
  ],
});
