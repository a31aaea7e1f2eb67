import { expect } from '@playwright/test';
import { mkdirSync } from 'node:fs';

import { FileOperationError } from '../../src/ports/FileSystem';
import type { RoutedCall } from '../adapters/createRemoteServices';
import { test } from '../browser/support/appFixture';
import { getEntryRow, openExplorer, selectFiles } from '../browser/support/explorerSteps';
import { failCalls, holdCalls } from '../browser/support/interceptCalls';
import { getResult, pressButton, searchFor } from '../browser/support/pageSteps';
import { captureScreen } from './captureScreen';

function isDownloadListing({ methodName, args }: RoutedCall): boolean {
  return methodName === 'listDirectories' && String(args[0]).endsWith('/Download');
}

test('storage root @main', async ({ page, launchApp }) => {
  await launchApp({ getSettings: ({ resolvePath }) => ({ excludedPaths: [resolvePath('DCIM')] }) });
  await openExplorer(page);
  await expect(page.getByText('Excluded from search')).toBeVisible();
  await captureScreen(page, '09a-explorer-root');
});

test('Show in folder', async ({ page, launchApp }) => {
  await launchApp();
  await searchFor(page, 'deposit');
  await getResult(page, 'Alder Court lease.pdf').click();
  await pressButton(page, 'More actions');
  await page.getByRole('menuitem', { name: 'Show in folder' }).click();
  await expect(page.getByText('Searchable by name only')).toBeVisible();
  await captureScreen(page, '09b-explorer-revealed-file');
});

test('file menu and selection @main', async ({ page, launchApp }) => {
  await launchApp();
  await openExplorer(page, 'Documents', 'Home');
  await pressButton(page, 'Actions for Furniture list.xlsx');
  await expect(page.getByRole('menu')).toBeVisible();
  await captureScreen(page, 'explorer-file-menu');

  await page.getByTestId('backdrop').click({ position: { x: 10, y: 10 } });
  await selectFiles(page, 'Alder Court lease.pdf', 'Furniture list.xlsx');
  await expect(page.getByText('2 selected')).toBeVisible();
  await captureScreen(page, 'explorer-selection');
});

test('empty directory and new directory dialog', async ({ page, launchApp }) => {
  const storage = await launchApp();
  mkdirSync(storage.resolvePath('Documents/Invoices'));
  await openExplorer(page, 'Documents', 'Invoices');
  await expect(page.getByText('This folder is empty')).toBeVisible();
  await captureScreen(page, '12b-explorer-empty');

  await pressButton(page, 'New folder');
  await page.getByLabel('Folder name').fill('Paid 2026/27');
  await pressButton(page, 'Create');
  await expect(page.getByText('A name can’t include')).toBeVisible();
  await captureScreen(page, 'explorer-new-directory');
});

test('loading directory', async ({ page, launchApp }) => {
  await launchApp();
  await holdCalls(page, isDownloadListing);
  await openExplorer(page, 'Download');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'explorer-loading');
});

test('unreadable directory', async ({ page, launchApp }) => {
  await launchApp();
  await failCalls(page, isDownloadListing, new FileOperationError('list', 'permission-denied', ''));
  await openExplorer(page, 'Download');
  await expect(page.getByText('This folder is private')).toBeVisible();
  await captureScreen(page, 'explorer-unreadable');
});

test('access revoked', async ({ page, launchApp }) => {
  await launchApp({ device: { isAccessGranted: false } });
  await openExplorer(page);
  await expect(page.getByText('Turn on file access')).toBeVisible();
  await captureScreen(page, 'explorer-access-revoked');
});

test('one volume and long names', async ({ page, launchApp }) => {
  await launchApp({
    files: {
      'Scans from the old family computer, not sorted yet (2009 to 2014)/a.txt': '',
      'Storage unit agreement with Northgate Self Storage, signed copy.txt': 'agreement',
      '京都の宿 予約メモ.txt': 'memo',
      'رحلة عمّان.txt': 'trip',
      '🎂 Party plan #2 [final].md': 'party',
      README: 'notes',
    },
  });
  await openExplorer(page);
  await expect(getEntryRow(page, 'README')).toBeVisible();
  await captureScreen(page, 'explorer-long-names');
});
