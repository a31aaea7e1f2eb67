import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import type { DisplayOptions } from './test/browser/support/appFixture';

const environment: Partial<Record<string, string>> = process.env;

const APP_PORT = environment.APP_PORT ?? '8091';
const APP_URL = `http://localhost:${APP_PORT}`;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const SCREENSHOT_DIRECTORY = 'test/screenshots';
const MAIN_SCREEN_TAG = /@main/;

/** Returns `undefined` to use the browser from `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const candidatePaths = (environment.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)));
  return environment.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
}

export default defineConfig<DisplayOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(environment.CI),
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 412, height: 915 },
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'light', testDir: SCREENSHOT_DIRECTORY },
    { name: 'dark', testDir: SCREENSHOT_DIRECTORY, use: { colorScheme: 'dark' } },
    {
      name: 'compact',
      testDir: SCREENSHOT_DIRECTORY,
      grep: MAIN_SCREEN_TAG,
      use: { viewport: { width: 360, height: 760 } },
    },
    {
      name: 'large-text',
      testDir: SCREENSHOT_DIRECTORY,
      grep: MAIN_SCREEN_TAG,
      use: { fontScale: Number(environment.FONT_SCALE ?? 1.5) },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${APP_PORT}`,
    url: APP_URL,
    reuseExistingServer: !environment.CI,
    timeout: 120_000,
  },
});
