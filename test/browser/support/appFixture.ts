/** Gives each browser test its own storage, databases and services server. */

import { test as baseTest, expect, type Page } from '@playwright/test';

import { FAKE_PHONE_STORAGE_KEY } from '../../../dev/browser/restoreFakePhone';
import { writeSampleFiles } from '../../../dev/samples/writeSampleVolumes';
import { startServicesServer } from '../../../dev/server/startServicesServer';
import { addCleanup, runCleanups } from '../../support/cleanup';
import { createTestStorage, type TestStorage } from '../../support/createTestStorage';
import { prepareAppData, type LaunchOptions } from '../../support/prepareAppData';
import { emulateFontScale } from './emulateFontScale';

/** The simulated phone's time, which keeps dates in screenshots constant. */
export const CURRENT_TIME_MS = Date.parse('2027-01-08T09:30:00Z');

const SYSTEM_BAR_INSETS = { top: 32, bottom: 20 };

export interface DisplayOptions {
  /** Android's font size setting, which goes up to 2. */
  readonly fontScale: number;
}

interface AppFixtures {
  /** Without `files`, the storage holds the sample documents and an SD card. */
  readonly launchApp: (options?: LaunchOptions) => Promise<TestStorage>;
}

export const test = baseTest.extend<DisplayOptions & AppFixtures>({
  fontScale: [1, { option: true }],

  async launchApp({ page, baseURL, fontScale }, provideFixture) {
    if (fontScale !== 1) {
      await emulateFontScale(page, fontScale);
    }

    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        pageErrors.push(message.text());
      }
    });

    await provideFixture((options = {}) => launchApp(page, new URL(String(baseURL)), options));

    await page.close();
    await runCleanups();
    expect(pageErrors).toEqual([]);
  },
});

async function launchApp(page: Page, appUrl: URL, options: LaunchOptions): Promise<TestStorage> {
  const timedOptions = { ...options, device: { fixedTimeMs: CURRENT_TIME_MS, ...options.device } };
  const storage = createTestStorage(options.files);
  if (!options.files) {
    await writeSampleFiles(storage, CURRENT_TIME_MS);
  }
  await prepareAppData(storage, timedOptions);

  const server = await startServicesServer({
    services: storage.services,
    volumePaths: [storage.internalPath, storage.sdCardPath],
    appPort: Number(appUrl.port),
  });
  addCleanup(server.close);

  await emulatePhone(page, JSON.stringify({ ...timedOptions, files: undefined }));
  await page.goto(`/?servicesPort=${server.port}`);
  await page.getByRole('button').first().waitFor();
  return storage;
}

async function emulatePhone(page: Page, optionsJson: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
  // Metro's sockets stay unconnected, so that an edit does not reload a running test.
  await page.routeWebSocket(/./, () => undefined);
  await page.addInitScript(
    ({ key, json }) => localStorage.setItem(key, localStorage.getItem(key) ?? json),
    { key: FAKE_PHONE_STORAGE_KEY, json: optionsJson },
  );
}
