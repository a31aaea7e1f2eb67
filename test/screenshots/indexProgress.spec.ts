import { expect, type Page } from '@playwright/test';

import { DatabaseError } from '../../src/ports/Database';
import { test } from '../browser/support/appFixture';
import { failCalls, holdCalls, matchCalls } from '../browser/support/interceptCalls';
import { openTab, pressButton } from '../browser/support/pageSteps';
import { buildPdf } from '../documents/buildPdf';
import { buildNumberedFiles } from '../support/buildNumberedFiles';
import type { LaunchOptions } from '../support/prepareAppData';
import { CHUNK_INSERT_SQL } from '../support/sqlPatterns';
import { captureScreen } from './captureScreen';

const APPLIANCE_NAMES = ['Boiler', 'Dishwasher', 'Dryer', 'Freezer', 'Oven', 'Washer'];

/** A first launch with 10 text files and 6 PDFs. */
async function buildLaunchOptions(): Promise<LaunchOptions> {
  const manual = await buildPdf(['Clean the filter every month.']);
  const manuals = Object.fromEntries(
    APPLIANCE_NAMES.map((name) => [`Documents/Home/Appliances/${name} manual.pdf`, manual]),
  );
  return { isFirstLaunch: true, files: { ...buildNumberedFiles(10, 'text'), ...manuals } };
}

/** Starts the first job and keeps it running by holding its PDFs. Returns the release function. */
async function startHeldJob(page: Page): Promise<() => void> {
  const releaseCalls = await holdCalls(page, matchCalls(/\.pdf$/));
  await pressButton(page, 'Build index');
  await expect(page.getByText('62%', { exact: true })).toBeVisible();
  return releaseCalls;
}

async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('scanning, then cancelled without an index', async ({ page, launchApp }) => {
  await launchApp({ isFirstLaunch: true, files: {} });
  await holdCalls(page, (call) => call.methodName === 'listDirectories');
  await pressButton(page, 'Build index');
  await expect(page.getByText('0:01')).toBeVisible();
  await captureScreen(page, '13a-progress-scanning');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel indexing');
  await pressButton(page, 'Go to Search');
  await openTab(page, 'Settings');
  await expectHeading(page, 'No index yet');
  await captureScreen(page, '10a-settings-never-built');
});

test('running, paused and cancelled @main', async ({ page, launchApp }) => {
  await launchApp(await buildLaunchOptions());
  await startHeldJob(page);
  await captureScreen(page, '02a-progress-running');

  await pressButton(page, 'Pause');
  await expectHeading(page, 'Paused');
  await captureScreen(page, '02b-progress-paused');

  await pressButton(page, 'Resume');
  await pressButton(page, 'Cancel');
  await expectHeading(page, 'Cancel indexing?');
  await captureScreen(page, '12a-cancel-confirmation');

  await pressButton(page, 'Cancel indexing');
  await expectHeading(page, 'Indexing cancelled');
  await captureScreen(page, '02b-progress-cancelled');

  await pressButton(page, 'Go to Search');
  await openTab(page, 'Settings');
  await expect(page.getByText(/^Stopped with/)).toBeVisible();
  await captureScreen(page, '10a-settings-incomplete');
});

test('running and paused, seen from Settings', async ({ page, launchApp }) => {
  await launchApp(await buildLaunchOptions());
  await startHeldJob(page);
  await pressButton(page, 'Search what’s ready');
  await openTab(page, 'Settings');
  await expect(page.getByText('10 files indexed')).toBeVisible();
  await captureScreen(page, '10a-settings-running');

  await pressButton(page, 'Pause');
  await expect(page.getByRole('button', { name: 'Resume', exact: true })).toBeVisible();
  await captureScreen(page, '10a-settings-paused');
});

for (const { code, heading } of [
  { code: 'disk-full', heading: 'Your phone is full' },
  { code: 'corrupt', heading: 'The index was reset' },
  { code: 'other', heading: 'That didn’t work' },
] as const) {
  test(`failed with ${code}`, async ({ page, launchApp }) => {
    await launchApp(await buildLaunchOptions());
    const releaseCalls = await startHeldJob(page);
    await failCalls(page, matchCalls(CHUNK_INSERT_SQL), new DatabaseError(code, 'injected'));
    releaseCalls();
    await expectHeading(page, heading);
    await captureScreen(page, `02c-progress-${code}`);
  });
}

test('failed with revoked access', async ({ page, launchApp }) => {
  await launchApp({ files: buildNumberedFiles(13, 'text') });
  await openTab(page, 'Settings');
  await pressButton(page, 'Rebuild');
  const releaseCalls = await holdCalls(page, (call) => call.methodName === 'listDirectories');
  await page.getByRole('dialog').getByRole('button', { name: 'Rebuild' }).click();
  await expectHeading(page, 'Looking for files');
  await page.evaluate(() => window.fakePhone.changeDeviceInBackground({ isAccessGranted: false }));
  releaseCalls();
  await expectHeading(page, 'File access is off');
  await captureScreen(page, '02c-progress-access-revoked');
});

test('done, then an update without changes @main', async ({ page, launchApp }) => {
  await launchApp({ isFirstLaunch: true });
  await pressButton(page, 'Build index');
  await expect(page.getByText('6 files skipped')).toBeVisible();
  await captureScreen(page, '02d-progress-done');

  await pressButton(page, 'Start searching');
  await openTab(page, 'Settings');
  await pressButton(page, 'Update now');
  await pressButton(page, 'Details');
  await expectHeading(page, 'Already up to date');
  await captureScreen(page, '02d-progress-unchanged');
});

test('done without files', async ({ page, launchApp }) => {
  await launchApp({ isFirstLaunch: true, files: {} });
  await pressButton(page, 'Build index');
  await expectHeading(page, 'No files found');
  await captureScreen(page, '02d-progress-no-files');
});
