import { expect } from '@playwright/test';

import { test } from '../browser/support/appFixture';
import { dragRowLeft, openTab } from '../browser/support/pageSteps';
import { buildHistoryEntry } from '../support/buildHistoryEntry';
import { captureScreen } from './captureScreen';

function parseTime(dayAndTime: string): number {
  return Date.parse(`2027-01-${dayAndTime}Z`);
}

const ENTRIES = [
  buildHistoryEntry('deposit', { searchedAtMs: parseTime('08T09:24') }),
  buildHistoryEntry('"notice period"', {
    syntax: 'phrase',
    mode: 'brief',
    searchedAtMs: parseTime('08T09:02'),
  }),
  buildHistoryEntry('boiler AND warranty', {
    syntax: 'logical',
    searchedAtMs: parseTime('08T08:47'),
  }),
  buildHistoryEntry('INV-\\d{4}', {
    syntax: 'grep',
    mode: 'brief',
    caseSensitive: true,
    searchedAtMs: parseTime('08T08:15'),
  }),
  buildHistoryEntry('deposit refund ~5', {
    syntax: 'proximity',
    searchedAtMs: parseTime('07T18:40'),
  }),
  buildHistoryEntry('東京 ホテル', { mode: 'brief', searchedAtMs: parseTime('07T13:12') }),
  buildHistoryEntry('#A-2291', { searchedAtMs: parseTime('07T10:05') }),
  buildHistoryEntry('\\d{3}-\\d{4}', { syntax: 'regex', searchedAtMs: parseTime('05T21:31') }),
  buildHistoryEntry('(train OR ferry) NOT bus', {
    syntax: 'logical',
    searchedAtMs: parseTime('05T17:08'),
  }),
];

test('history with entries, and during a swipe @main', async ({ page, launchApp }) => {
  await launchApp({
    files: {},
    prepareData: ({ searchHistory }) => searchHistory.restoreEntries(ENTRIES),
  });
  await openTab(page, 'History');
  await expect(page.getByText('Tuesday, Jan 5')).toBeVisible();
  await captureScreen(page, '14c-history');

  await dragRowLeft(page, 'boiler AND warranty', 110);
  await captureScreen(page, '09c-history-swipe');
});

test('empty history', async ({ page, launchApp }) => {
  await launchApp({ files: {} });
  await openTab(page, 'History');
  await expect(page.getByText('No searches yet')).toBeVisible();
  await captureScreen(page, '09d-history-empty');
});
