import { expect } from '@playwright/test';

import { READABLE_FILE_TYPES } from '../../src/engine/fileTypes';
import { FILE_TYPE_LABELS } from '../../src/ui/format/labels';
import { test } from '../browser/support/appFixture';
import { openDirectories } from '../browser/support/explorerSteps';
import { pressButton } from '../browser/support/pageSteps';
import { captureScreen } from './captureScreen';

test('onboarding and denied access @main', async ({ page, launchApp }) => {
  const device = { isAccessGranted: false, grantsAccessOnRequest: false };
  await launchApp({ isFirstLaunch: true, files: {}, device });
  await expect(page.getByText('Stays on your phone')).toBeVisible();
  await captureScreen(page, '01a-onboarding');

  await pressButton(page, 'Grant access');
  await expect(page.getByText('File access is still off')).toBeVisible();
  await captureScreen(page, '01b-access-denied');
});

test('index setup @main', async ({ page, launchApp }) => {
  await launchApp({ isFirstLaunch: true });
  for (const directoryNames of [['DCIM'], ['Download', 'Old backups']]) {
    await pressButton(page, 'Exclude a folder');
    await openDirectories(page, ...directoryNames);
    await pressButton(page, 'Exclude folder');
  }
  await expect(page.getByLabel('Stop excluding Old backups')).toBeVisible();
  await captureScreen(page, '01c-setup');

  await page.getByRole('checkbox', { name: 'Internal storage' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, '01d-setup-no-storage');
});

test('index setup without a file type', async ({ page, launchApp }) => {
  await launchApp({ isFirstLaunch: true });
  for (const fileType of READABLE_FILE_TYPES) {
    await page.getByRole('checkbox', { name: FILE_TYPE_LABELS[fileType] }).click();
  }
  await page.getByText('Choose a type to search').scrollIntoViewIfNeeded();
  await captureScreen(page, '01d-setup-no-file-type');
});
