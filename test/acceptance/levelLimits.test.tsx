import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { findResult, pressButton, pressCheckbox, pressRadio, searchFor } from '../support/appSteps';
import { buildNumberedFiles } from '../support/buildNumberedFiles';
import { exhaustViewQuota } from '../support/exhaustViewQuota';
import { launchApp, pressSystemBack, type TestApp } from '../support/launchApp';
import type { LaunchOptions } from '../support/prepareAppData';
import { expectResults, scrollToResult } from '../support/searchSteps';
import { QUOTA_TITLE } from '../support/viewerSteps';

const DAY_MS = 24 * 60 * 60 * 1000;
const LAUNCH_TIME_MS = Date.parse('2030-06-10T16:00:00Z');
const FILES = {
  'apple.txt': 'apple pie',
  'juice.py': 'apple juice with ice and a slice of lemon',
  'cherry.txt': 'cherry pie',
};

async function launchWithResults(options: LaunchOptions = {}): Promise<TestApp> {
  const app = await launchApp({
    files: FILES,
    device: { fixedTimeMs: LAUNCH_TIME_MS },
    ...options,
  });
  await searchFor('apple');
  await screen.findByText('Page 1 of 1');
  return app;
}

async function relaunchPremiumOffline(elapsedDays: number): Promise<void> {
  const { phone, relaunchApp } = await launchWithResults({ level: 'premium' });
  await relaunchApp(() => {
    phone.device.store.setState({
      isOnline: false,
      fixedTimeMs: LAUNCH_TIME_MS + elapsedDays * DAY_MS,
    });
    phone.billingClient.store.setState({ isReachable: false });
  });
  await searchFor('apple');
}

/** Opens the result in `rowIndex` of a search that matches every file of `buildNumberedFiles`. */
async function openNumberedResult(rowIndex: number): Promise<void> {
  await screen.findByRole('searchbox');
  await scrollToResult(rowIndex);
  await userEvent.press(await findResult(`note-${String(rowIndex + 1).padStart(3, '0')}.txt`));
}

async function expectFirstResult(expectedName: RegExp): Promise<void> {
  await waitFor(() => expect(screen.getAllByTestId('result')[0]).toHaveTextContent(expectedName));
}

describe('on Basic', () => {
  test.each([
    { label: 'Sort', expectedTitle: 'Sort and filter with Standard' },
    { label: 'Filter', expectedTitle: 'Sort and filter with Standard' },
    { label: 'Search in results', expectedTitle: 'Search in results with Premium' },
  ])('tapping $label shows the upgrade prompt', async ({ label, expectedTitle }) => {
    await launchWithResults();

    await pressButton(`${label}, locked`);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('buying from the upgrade prompt unlocks Sort for the same results', async () => {
    await launchWithResults();

    await pressButton('Sort, locked');
    await pressButton('See plans');
    await pressButton('Buy Standard · $1.99 a month');
    await screen.findByText(/^You’re now on Standard/);
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Sort' })).toBeOnTheScreen();
  });

  test('the 11th full view of the day shows snippets only', async () => {
    await launchWithResults({ files: buildNumberedFiles(11, 'apple') });
    for (let rowIndex = 0; rowIndex < 10; rowIndex += 1) {
      await openNumberedResult(rowIndex);
      await screen.findByTestId('document-text');
      await pressButton('Back');
    }

    await openNumberedResult(10);

    expect(await screen.findByText(QUOTA_TITLE)).toBeOnTheScreen();
    expect(await screen.findByText(/^Excerpts only/)).toBeOnTheScreen();
    expect(screen.queryByTestId('document-text')).toBeNull();
  });

  test('buying Premium from the snippets opens the file in full', async () => {
    await launchWithResults({ prepareData: (runtime) => exhaustViewQuota(runtime) });
    await userEvent.press(await findResult('apple.txt'));

    await pressButton('See Premium');
    await pressButton('Buy Premium · $3.99 a month');
    await screen.findByText(/^You’re now on Premium/);
    await pressButton('Back');

    expect(await screen.findByTestId('document-text')).toBeOnTheScreen();
    expect(screen.queryByText(QUOTA_TITLE)).toBeNull();
  });
});

describe('in airplane mode', () => {
  test('Premium verified 2 days earlier can search in results', async () => {
    await relaunchPremiumOffline(2);
    await expectResults(['apple.txt', 'juice.py']);

    await pressButton('Search in results');
    await searchFor('pie');

    await expectResults(['apple.txt']);
  });

  test('Premium verified 8 days earlier has dropped to Basic', async () => {
    await relaunchPremiumOffline(8);

    expect(await screen.findByRole('button', { name: 'Sort, locked' })).toBeOnTheScreen();
  });
});

describe('a downgrade to Basic', () => {
  test('clears the filter', async () => {
    const { phone } = await launchWithResults({ level: 'standard' });
    await pressCheckbox('Text 1');
    await expectResults(['apple.txt']);

    await act(() => phone.setLevel('basic'));

    await expectResults(['apple.txt', 'juice.py']);
  });

  test('restores the relevance order', async () => {
    const { phone } = await launchWithResults({ level: 'standard' });
    await pressButton('Sort');
    await pressRadio('Name');
    await pressRadio('Descending');
    await pressSystemBack();
    await expectFirstResult(/juice\.py/);

    await act(() => phone.setLevel('basic'));

    await expectFirstResult(/apple\.txt/);
  });
});
