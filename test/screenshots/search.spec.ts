import { expect } from '@playwright/test';

import { test } from '../browser/support/appFixture';
import { getResult, pressButton, searchFor } from '../browser/support/pageSteps';
import { chooseSyntax, toggleSheetChip } from '../browser/support/searchSteps';
import { buildHistoryEntry } from '../support/buildHistoryEntry';
import { captureScreen } from './captureScreen';

const HISTORY_ENTRIES = [
  buildHistoryEntry('"notice period"'),
  buildHistoryEntry('boiler AND warranty', { syntax: 'logical' }),
  buildHistoryEntry('lentil soup'),
  buildHistoryEntry('deposit refund ~5'),
];

test('idle and typing @main', async ({ page, launchApp }) => {
  await launchApp({
    prepareData: ({ searchHistory }) => searchHistory.restoreEntries(HISTORY_ENTRIES),
  });
  await expect(page.getByText(/files ready/)).toBeVisible();
  await captureScreen(page, '03a-search-idle');

  await page.getByRole('searchbox').fill('de');
  await expect(page.getByText('Words in your files')).toBeVisible();
  await captureScreen(page, '03b-search-typing');

  await chooseSyntax(page, 'Regex');
  await page.getByRole('searchbox').fill('INV-\\d');
  await expect(page.getByText('Four digits')).toBeVisible();
  await captureScreen(page, '03b-search-typing-pattern');
});

test('results in both modes @main', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await searchFor(page, 'deposit');
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await captureScreen(page, '03c-results-full');

  await page.getByRole('radio', { name: 'Brief' }).click();
  await expect(page.getByRole('button', { name: 'Hide excerpts' }).first()).toBeVisible();
  await captureScreen(page, '03d-results-brief');
});

test('locked toolbar @main', async ({ page, launchApp }) => {
  await launchApp();
  await searchFor(page, 'deposit');
  await expect(page.getByRole('button', { name: 'Sort, locked' })).toBeVisible();
  await captureScreen(page, '16d-results-basic');
});

test('grep lines', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await chooseSyntax(page, 'Grep');
  await page.getByRole('checkbox', { name: 'Match case' }).click();
  await searchFor(page, 'INV-\\d{4}');
  await expect(getResult(page, 'payments.csv')).toBeVisible();
  await captureScreen(page, '04c-grep-full');

  await page.getByRole('radio', { name: 'Brief' }).click();
  await captureScreen(page, '04c-grep-brief');
});

test('search in results @main', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await searchFor(page, 'deposit');
  await pressButton(page, 'Search in results');
  await expect(page.getByRole('button', { name: 'Exit search in results' })).toBeVisible();
  await captureScreen(page, '05d-search-in-results-start');

  await searchFor(page, 'refund');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await captureScreen(page, '05d-search-in-results');

  await searchFor(page, 'lentil');
  await expect(page.getByText('Search all files instead')).toBeVisible();
  await captureScreen(page, '05d-search-in-results-empty');
});

test('syntax and sort sheets @main', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await searchFor(page, 'deposit');
  await pressButton(page, /^How to search/);
  await page.getByRole('radio', { name: 'Proximity' }).click();
  await expect(page.getByLabel('Words between, at most')).toHaveValue('5');
  await captureScreen(page, '06a-syntax-sheet');
  await pressButton(page, 'Done');

  await pressButton(page, 'Sort');
  await page.getByRole('radio', { name: 'Date modified' }).click();
  await expect(page.getByText('Newest first')).toBeVisible();
  await captureScreen(page, '06b-sort-sheet');
});

test('filter sheet @main', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await searchFor(page, 'deposit');
  await pressButton(page, 'Filter');
  await toggleSheetChip(page, 'PDF');
  await toggleSheetChip(page, 'Word');
  await toggleSheetChip(page, 'Custom');
  await pressButton(page, /^From/);
  await page.getByLabel('Date', { exact: true }).fill('2026-06-01');
  await pressButton(page, 'OK');
  await page.getByLabel('At most').fill('10');
  await pressButton(page, /^In folder/);
  await pressButton(page, /^Documents/);
  await pressButton(page, 'Use this folder');
  await expect(page.getByRole('button', { name: /^Show \d+ files/ })).toBeVisible();
  await captureScreen(page, '06c-filter-sheet');

  await page.getByLabel('At least').fill('20');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, '06c-filter-sheet-error');

  await page.getByLabel('At least').clear();
  await pressButton(page, /^Show \d+ files/);
  await expect(page.getByRole('button', { name: 'Filter, 4 active' })).toBeVisible();
  await captureScreen(page, '06c-filtered-results');
});

test('filters that exclude every result', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await searchFor(page, 'deposit');
  await pressButton(page, 'Filter');
  await toggleSheetChip(page, 'EPUB');
  await toggleSheetChip(page, '7 days');
  await pressButton(page, 'Show 0 files');
  await expect(page.getByText('Nothing fits these filters')).toBeVisible();
  await captureScreen(page, '11b-all-results-filtered');
});
