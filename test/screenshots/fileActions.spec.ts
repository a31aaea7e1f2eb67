import { expect, type Page } from '@playwright/test';
import { rmSync } from 'node:fs';

import { FileOperationError } from '../../src/ports/FileSystem';
import type { RoutedCall } from '../adapters/createRemoteServices';
import { test } from '../browser/support/appFixture';
import { openDirectories, openExplorer, selectFiles } from '../browser/support/explorerSteps';
import { failCalls, holdCalls } from '../browser/support/interceptCalls';
import { getResult, pressButton, searchFor } from '../browser/support/pageSteps';
import { captureScreen } from './captureScreen';

async function selectHomeFiles(page: Page): Promise<void> {
  await openExplorer(page, 'Documents', 'Home');
  await selectFiles(
    page,
    'Alder Court lease.pdf',
    'Deposit refund letter.docx',
    'Furniture list.xlsx',
  );
}

async function copySelectionToDownload(page: Page): Promise<void> {
  await pressButton(page, 'Copy');
  await openDirectories(page, 'Download');
  await pressButton(page, 'Copy here');
}

function isLetterCopy({ methodName, args }: RoutedCall): boolean {
  return methodName === 'copyFile' && String(args[0]).endsWith('letter.docx');
}

test('selected results and the delete confirmation @main', async ({ page, launchApp }) => {
  await launchApp();
  await searchFor(page, 'deposit');
  await pressButton(page, 'Select');
  for (const rowIndex of [0, 1, 3]) {
    await page.getByTestId('result').nth(rowIndex).click();
  }
  await expect(page.getByText('3 selected')).toBeVisible();
  await captureScreen(page, '05c-selection');

  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete 3 files?')).toBeVisible();
  await captureScreen(page, '08b-delete-confirmation');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Select all');
  await page.getByRole('button', { name: 'Deselect all' }).waitFor();
  await pressButton(page, 'Delete');
  await expect(page.getByText(/^and \d+ more$/)).toBeVisible();
  await captureScreen(page, 'file-action-delete-all');
});

test('stale result', async ({ page, launchApp }) => {
  const storage = await launchApp({ level: 'premium' });
  await searchFor(page, 'deposit');
  const staleRow = getResult(page, 'Deposit refund letter.docx');
  await staleRow.waitFor();
  rmSync(storage.resolvePath('Documents/Home/Deposit refund letter.docx'));
  await staleRow.click();
  await expect(page.getByText('File no longer exists')).toBeVisible();
  await expect(staleRow).toBeHidden();
  await captureScreen(page, '11d-stale-result');
});

test('move with a name conflict @main', async ({ page, launchApp }) => {
  await launchApp();
  await selectHomeFiles(page);
  await pressButton(page, 'Move');
  await expect(page.getByRole('radio', { name: 'SD card' })).toBeVisible();
  await captureScreen(page, 'directory-picker-root');

  await openDirectories(page, 'Documents', 'Archive');
  await expect(page.getByText('Old apartment')).toBeVisible();
  await captureScreen(page, '08c-directory-picker');

  await pressButton(page, 'Move here');
  await expect(page.getByText('That name is taken')).toBeVisible();
  await captureScreen(page, '08d-name-conflict');

  await pressButton(page, 'Keep both');
  await expect(page.getByText('Moved 3 files to Archive')).toBeVisible();
  await captureScreen(page, 'file-action-completed');
});

test('progress of a long batch', async ({ page, launchApp }) => {
  await launchApp();
  await holdCalls(page, isLetterCopy);
  await selectHomeFiles(page);
  await copySelectionToDownload(page);
  await expect(page.getByText('2 of 3')).toBeVisible();
  await captureScreen(page, 'file-action-progress');
});

test('failures of a batch', async ({ page, launchApp }) => {
  const storage = await launchApp();
  await failCalls(page, isLetterCopy, new FileOperationError('copy', 'disk-full', ''));
  await selectHomeFiles(page);
  rmSync(storage.resolvePath('Documents/Home/Furniture list.xlsx'));
  await copySelectionToDownload(page);
  await expect(page.getByText('Couldn’t copy 2 files')).toBeVisible();
  await captureScreen(page, 'file-action-failures');
});
