import { expect } from '@playwright/test';

import { BYTES_PER_MB } from '../../src/engine/indexing/IndexSettings';
import { DatabaseError } from '../../src/ports/Database';
import { test } from '../browser/support/appFixture';
import { openDirectories } from '../browser/support/explorerSteps';
import { failCalls, matchCalls } from '../browser/support/interceptCalls';
import { openTab, pressButton } from '../browser/support/pageSteps';
import { CHUNK_INSERT_SQL } from '../support/sqlPatterns';
import { captureScreen } from './captureScreen';

test('settings, its sheet and its dialogs @main', async ({ page, launchApp }) => {
  await launchApp({ getSettings: ({ resolvePath }) => ({ excludedPaths: [resolvePath('DCIM')] }) });
  await openTab(page, 'Settings');
  await expect(page.getByText('Update now')).toBeVisible();
  await captureScreen(page, '10a-settings');

  await pressButton(page, 'Rebuild');
  await expect(page.getByText('Rebuild the index?')).toBeVisible();
  await captureScreen(page, '13c-rebuild-confirmation');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Maximum file size/);
  await expect(page.getByText('Slower to index')).toBeVisible();
  await captureScreen(page, '12c-max-file-size');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Read files up to').fill('0');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, '12c-max-file-size-invalid');
});

test('settings after a failed update, and without access', async ({ page, launchApp }) => {
  const storage = await launchApp();
  await openTab(page, 'Settings');
  await expect(page.getByText('Update now')).toBeVisible();
  await failCalls(page, matchCalls(CHUNK_INSERT_SQL), new DatabaseError('disk-full', 'injected'));
  storage.writeFile('Van hire.txt', 'The deposit is $200.');
  await pressButton(page, 'Update now');
  await expect(page.getByText(/^Your phone is full/)).toBeVisible();
  await captureScreen(page, '10a-settings-failed');

  await page.evaluate(() => window.fakePhone.changeDeviceInBackground({ isAccessGranted: false }));
  await expect(page.getByRole('button', { name: 'Details' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Update now' })).toBeDisabled();
  await captureScreen(page, '10a-settings-no-access');
});

test('roots', async ({ page, launchApp }) => {
  await launchApp({
    getSettings: ({ internalPath, sdCardPath, resolvePath }) => ({
      rootPaths: [
        internalPath,
        sdCardPath,
        resolvePath('Documents'),
        resolvePath('../usb/Archive'),
      ],
    }),
  });
  await openTab(page, 'Settings');
  await pressButton(page, /^Storage and folders/);
  await expect(page.getByText(/^Not connected/)).toBeVisible();
  await captureScreen(page, '13b-storage');

  await page.getByRole('checkbox', { name: 'SD card' }).click();
  await expect(page.getByText('Stop searching SD card?')).toBeVisible();
  await captureScreen(page, '13b-storage-removal');
});

test('exclusions', async ({ page, launchApp }) => {
  await launchApp();
  await openTab(page, 'Settings');
  await pressButton(page, /^Excluded folders/);
  await expect(page.getByText(/^Nothing is excluded/)).toBeVisible();
  await captureScreen(page, '13b-exclusions-empty');

  for (const directoryNames of [['DCIM'], ['Download', 'Old backups'], ['Documents', 'Health']]) {
    await pressButton(page, 'Exclude a folder');
    await openDirectories(page, ...directoryNames);
    await pressButton(page, 'Exclude folder');
  }
  await expect(page.getByText('Health is now excluded')).toBeVisible();
  await captureScreen(page, '13b-exclusions');
});

test('file types', async ({ page, launchApp }) => {
  await launchApp({ files: {} });
  await openTab(page, 'Settings');
  await pressButton(page, /^File types/);
  await page.getByRole('checkbox', { name: 'Code' }).click();
  await expect(page.getByText('Code files are now found by name only')).toBeVisible();
  await captureScreen(page, '13b-file-types');
});

test('skipped files @main', async ({ page, launchApp }) => {
  await launchApp({
    getSettings({ writeFile }) {
      writeFile(
        'Books/World atlas.epub',
        new Uint8Array(12 * BYTES_PER_MB),
        new Date('2026-11-20'),
      );
      return { maxFileSizeMb: 10 };
    },
  });
  await openTab(page, 'Settings');
  await pressButton(page, /^Skipped files/);
  await expect(page.getByText('12 MB, over your 10 MB limit')).toBeVisible();
  await captureScreen(page, '10b-skipped-files');

  await pressButton(page, 'Actions for World atlas.epub');
  await expect(page.getByText('Change size limit')).toBeVisible();
  await captureScreen(page, '10b-skipped-files-menu');
});

test('no skipped files, and a failed list', async ({ page, launchApp }) => {
  await launchApp({ files: { 'notes.txt': 'text' } });
  await openTab(page, 'Settings');
  await pressButton(page, /^Skipped files/);
  await expect(page.getByText('Nothing was skipped')).toBeVisible();
  await captureScreen(page, '10b-skipped-files-empty');

  await failCalls(page, matchCalls(/GROUP BY skip_reason/), new DatabaseError('other', 'injected'));
  await page.reload();
  await openTab(page, 'Settings');
  await pressButton(page, /^Skipped files/);
  await expect(page.getByText('This list didn’t load')).toBeVisible();
  await captureScreen(page, '10b-skipped-files-failed');
});
