/** The commands and programs that the scripts and the Playwright configuration share. */
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function buildServerCommand(subcommand: string): string {
  return `poetry -C server run python -m dev ${subcommand}`;
}

export function buildPreviewCommand(port: number | string): string {
  return `npx metro serve --config dev/preview/metro.config.js --host 127.0.0.1 --port ${port}`;
}

/** Tests use the ports from TEST_BASE_PORT upwards, so that they can run beside `npm run dev`. */
export function getTestPort(offset: number): number {
  return Number(process.env.TEST_BASE_PORT ?? 8110) + offset;
}

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? [...candidates, MACOS_CHROME_PATH].find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}
