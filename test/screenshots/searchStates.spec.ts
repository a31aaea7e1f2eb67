import { expect } from '@playwright/test';

import { PATTERN_TIMEOUT_MS } from '../../src/engine/search/regex/compilePatternQuery';
import { DatabaseError } from '../../src/ports/Database';
import { test } from '../browser/support/appFixture';
import { failCalls, holdCalls, matchCalls } from '../browser/support/interceptCalls';
import { pressButton, searchFor } from '../browser/support/pageSteps';
import { chooseSyntax, scrollResultsToEnd } from '../browser/support/searchSteps';
import { skipLaunchUpdate } from '../support/skipLaunchUpdate';
import { CHUNK_INSERT_SQL, RESULT_INSERT_SQL, RESULT_PAGE_SQL } from '../support/sqlPatterns';
import { captureScreen } from './captureScreen';

test('no results @main', async ({ page, launchApp }) => {
  await launchApp();
  await searchFor(page, 'warrenty');
  await expect(page.getByText('Did you mean “warranty”?')).toBeVisible();
  await captureScreen(page, '04a-no-results');
});

test('invalid pattern', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await chooseSyntax(page, 'Regex');
  await searchFor(page, 'deposit');
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await searchFor(page, '[abc');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, '04b-invalid-pattern');
});

test('partial results', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await chooseSyntax(page, 'Grep');
  await page.getByRole('radio', { name: 'Brief' }).click();
  const releaseCalls = await holdCalls(page, matchCalls(RESULT_INSERT_SQL));
  await searchFor(page, 'deposit');
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await page.waitForTimeout(PATTERN_TIMEOUT_MS);
  releaseCalls();
  await expect(page.getByText('Partial results')).toBeVisible();
  await captureScreen(page, '04c-partial-results');
});

test('loading, stopped and failed', async ({ page, launchApp }) => {
  await launchApp();
  await chooseSyntax(page, 'Regex');
  const releaseCalls = await holdCalls(page, matchCalls(RESULT_PAGE_SQL));
  await searchFor(page, '\\w{3}-\\d{4}');
  await expect(page.getByText(/^Searching \d+ files/)).toBeVisible();
  await captureScreen(page, '04d-search-loading');

  await pressButton(page, 'Stop');
  await expect(page.getByText('Search stopped')).toBeVisible();
  await captureScreen(page, '04d-search-stopped');

  releaseCalls();
  await failCalls(page, matchCalls(RESULT_PAGE_SQL), new DatabaseError('other', 'injected'));
  await pressButton(page, 'Search again');
  await expect(page.getByText('That search didn’t finish')).toBeVisible();
  await captureScreen(page, '04d-search-failed');
});

test('access revoked', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium', device: { isAccessGranted: false } });
  await searchFor(page, 'deposit');
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await captureScreen(page, '05a-search-access-revoked');
});

test('indexing and new results @main', async ({ page, launchApp }) => {
  const storage = await launchApp({ level: 'premium', device: { isAccessGranted: false } });
  await searchFor(page, 'deposit');
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  const releaseCalls = await holdCalls(page, matchCalls(/Van hire\.txt$/));
  storage.writeFile('Van hire.txt', 'The deposit is $200.');
  storage.writeFile('Bike hire.txt', 'The deposit is $50.');
  await pressButton(page, 'Turn on');
  await expect(page.getByText('Indexing · 50%')).toBeVisible();
  await captureScreen(page, '05b-search-indexing');

  releaseCalls();
  await expect(page.getByText('Show 2 new results')).toBeVisible();
  await captureScreen(page, '05b-search-new-results');
});

test('failed job', async ({ page, launchApp }) => {
  const storage = await launchApp();
  await failCalls(page, matchCalls(CHUNK_INSERT_SQL), new DatabaseError('disk-full', 'injected'));
  storage.writeFile('Van hire.txt', 'The deposit is $200.');
  await page.reload();
  await expect(page.getByText('Indexing ran out of space')).toBeVisible();
  await captureScreen(page, '05b-search-job-failed');
});

test('stopped job', async ({ page, launchApp }) => {
  const storage = await launchApp();
  await holdCalls(page, matchCalls(/Van hire\.txt$/));
  storage.writeFile('Van hire.txt', 'The deposit is $200.');
  await page.reload();
  await pressButton(page, 'Pause indexing');
  await expect(page.getByText(/^Paused/)).toBeVisible();
  await captureScreen(page, '05b-search-job-paused');

  await page.reload();
  await expect(page.getByText('The index isn’t complete')).toBeVisible();
  await captureScreen(page, '05b-search-index-incomplete');
});

test('replaced index and no index', async ({ page, launchApp }) => {
  await launchApp({ prepareData: skipLaunchUpdate });
  await expect(page.getByText(/files ready/)).toBeVisible();
  await failCalls(page, matchCalls(RESULT_PAGE_SQL), new DatabaseError('corrupt', 'injected'));
  await holdCalls(page, (call) => call.methodName === 'listDirectories');
  await searchFor(page, 'deposit');
  await expect(page.getByText(/^Scanning/)).toBeVisible();
  await captureScreen(page, '11a-search-index-replaced');

  await pressButton(page, 'Pause indexing');
  await pressButton(page, 'Dismiss');
  await expect(page.getByText('Nothing to search yet')).toBeVisible();
  await captureScreen(page, '11a-search-no-index-paused');

  await page.reload();
  await expect(page.getByText('Nothing to search yet')).toBeVisible();
  await captureScreen(page, '11a-search-no-index');
});

test('loading the next page', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await searchFor(page, 'deposit');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await holdCalls(page, matchCalls(RESULT_PAGE_SQL));
  await scrollResultsToEnd(page);
  await page.getByText('Loading page 2 of 3').scrollIntoViewIfNeeded();
  await captureScreen(page, '11c-results-paging');
});

test('a page that fails to load', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium', prepareData: skipLaunchUpdate });
  await searchFor(page, 'deposit');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await failCalls(page, matchCalls(RESULT_PAGE_SQL), new DatabaseError('other', 'injected'));
  await scrollResultsToEnd(page);
  await page.getByText('Page 2 didn’t load.').scrollIntoViewIfNeeded();
  await captureScreen(page, '11c-results-page-error');
});

test('long names, other scripts and name-only matches @main', async ({ page, launchApp }) => {
  await launchApp({ level: 'premium' });
  await chooseSyntax(page, 'Logical');
  await searchFor(page, 'padlock OR 保証金 OR عمان OR slip OR dawn OR payslips');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await captureScreen(page, '11c-results-mixed');
});
