import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { rmSync } from 'node:fs';

import { DatabaseError } from '../../src/ports/Database';
import { test } from '../browser/support/appFixture';
import { getEntryRow, openExplorer } from '../browser/support/explorerSteps';
import { failCalls, holdCalls, matchCalls } from '../browser/support/interceptCalls';
import { pressButton } from '../browser/support/pageSteps';
import { expectActiveHit, getDocumentText, openResult } from '../browser/support/viewerSteps';
import { buildPdf } from '../documents/buildPdf';
import { exhaustViewQuota } from '../support/exhaustViewQuota';
import { CHUNK_READ_SQL } from '../support/sqlPatterns';
import { captureScreen } from './captureScreen';

async function openLease(page: Page): Promise<void> {
  await openResult(page, 'deposit', 'Alder Court lease.pdf');
}

test('prose, its menu and Brief mode @main', async ({ page, launchApp }) => {
  await launchApp();
  await openLease(page);
  await pressButton(page, 'Next match');
  await expectActiveHit(page, '2 of 4');
  await captureScreen(page, '07a-viewer-prose');

  await pressButton(page, 'More actions');
  await expect(page.getByRole('menuitem', { name: 'Show in folder' })).toBeVisible();
  await captureScreen(page, '08a-viewer-menu');

  await page.getByTestId('backdrop').click();
  await page.getByRole('radio', { name: 'Brief' }).click();
  await expect(page.getByTestId('document-snippets')).toBeVisible();
  await captureScreen(page, 'viewer-brief');
});

test('a spreadsheet and its sheet list @main', async ({ page, launchApp }) => {
  await launchApp();
  await openResult(page, 'deposit', 'Household budget.xlsx');
  await expectActiveHit(page, '1 of 3');
  await captureScreen(page, '07b-viewer-spreadsheet');

  await pressButton(page, 'Sheet 3 of 4 · March');
  await expect(page.getByRole('radio', { name: 'March' })).toBeChecked();
  await captureScreen(page, 'viewer-sheet-list');
});

for (const { name, queryText, fileName } of [
  { name: '07c-viewer-code', queryText: 'deposit', fileName: 'booking.ts' },
  { name: 'viewer-csv', queryText: 'winter', fileName: 'payments.csv' },
  { name: 'viewer-right-to-left', queryText: 'الفندق', fileName: 'رحلة عمّان.txt' },
  { name: 'viewer-no-hits', queryText: 'epub', fileName: 'How Rivers Move.epub' },
]) {
  test(`the text of ${fileName}`, async ({ page, launchApp }) => {
    await launchApp();
    await openResult(page, queryText, fileName);
    await expect(getDocumentText(page)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('the page list of a long document', async ({ page, launchApp }) => {
  const pageTexts = range(1, 1201).map((number) => (number === 3 ? '' : `Clause ${number}`));
  await launchApp({ files: { 'Terms.pdf': await buildPdf(pageTexts) } });
  await openResult(page, 'clause', 'Terms.pdf');
  await pressButton(page, 'Page 1 of 1,200');
  await expect(page.getByRole('radio', { name: 'Page 1', exact: true })).toBeChecked();
  await captureScreen(page, 'viewer-page-list');
});

test('the quota is used up @main', async ({ page, launchApp }) => {
  await launchApp({ prepareData: (runtime) => exhaustViewQuota(runtime) });
  await openLease(page);
  await expect(page.getByText('Excerpts only · 4 matches')).toBeVisible();
  await captureScreen(page, '07d-viewer-quota');

  await pressButton(page, 'Back');
  await openExplorer(page, 'Packing list.txt');
  await expect(page.getByText('No excerpts to show')).toBeVisible();
  await captureScreen(page, 'viewer-quota-no-excerpts');
});

test('a file without text', async ({ page, launchApp }) => {
  await launchApp();
  await openResult(page, 'slip', 'Deposit slip scan.pdf');
  await expect(page.getByRole('heading', { name: 'No text layer, probably a scan' })).toBeVisible();
  await captureScreen(page, 'viewer-no-text');
});

test('an empty file', async ({ page, launchApp }) => {
  await launchApp({ files: { 'Notes/Ideas.txt': '' } });
  await openResult(page, 'ideas', 'Ideas.txt');
  await expect(page.getByText('This file is empty')).toBeVisible();
  await captureScreen(page, 'viewer-empty');
});

test('access is off', async ({ page, launchApp }) => {
  await launchApp({ device: { isAccessGranted: false } });
  await openLease(page);
  await expectActiveHit(page, '1 of 4');
  await captureScreen(page, 'viewer-access-off');
});

test('loading', async ({ page, launchApp }) => {
  await launchApp();
  await holdCalls(page, matchCalls(CHUNK_READ_SQL));
  await openLease(page);
  await expect(page.getByLabel('Opening the file')).toBeVisible();
  await captureScreen(page, 'viewer-loading');
});

test('a failure, and then a missing file', async ({ page, launchApp }) => {
  const storage = await launchApp();
  await failCalls(page, matchCalls(CHUNK_READ_SQL), new DatabaseError('other', 'Injected failure'));
  await openLease(page);
  await expect(page.getByText('This file didn’t open')).toBeVisible();
  await captureScreen(page, 'viewer-failure');

  rmSync(storage.resolvePath('Documents/Home/Alder Court lease.pdf'));
  await pressButton(page, 'Try again');
  await expect(page.getByText('File no longer exists')).toBeVisible();
  await captureScreen(page, 'viewer-missing');
});

test('an unreachable file', async ({ page, launchApp }) => {
  const storage = await launchApp({
    files: { 'Private/Diary.txt': 'Dear diary' },
    getSettings: ({ resolvePath }) => ({ excludedPaths: [resolvePath('Private')] }),
  });
  await openExplorer(page, 'Private');
  await expect(getEntryRow(page, 'Diary.txt')).toBeVisible();
  rmSync(storage.internalPath, { recursive: true });
  await getEntryRow(page, 'Diary.txt').click();
  await expect(page.getByText('This file can’t be reached')).toBeVisible();
  await captureScreen(page, 'viewer-unreachable');
});
