import { fireEvent, render, screen } from '@testing-library/react-native';

import type { IndexJob } from '../../engine/indexing/IndexJob';
import { IndexStatusBar } from './IndexStatusBar';

async function renderStatusBar(overrides: Pick<IndexJob, 'state' | 'queuedCount'>) {
  const job = { scannedCount: 1207, indexedCount: 60, skippedCount: 2, ...overrides };
  const callbacks = { onOpen: jest.fn(), onPause: jest.fn(), onResume: jest.fn() };
  await render(<IndexStatusBar job={job} {...callbacks} />);
  return callbacks;
}

test.each([
  { state: 'scanning', queuedCount: null, expected: 'Scanning · 1,207 files' },
  { state: 'extracting', queuedCount: 100, expected: 'Indexing · 62%' },
  { state: 'paused', queuedCount: 100, expected: 'Paused · 62%' },
  { state: 'paused', queuedCount: null, expected: 'Paused' },
] as const)('the status of a job that is $state is "$expected"', async ({ expected, ...job }) => {
  await renderStatusBar(job);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a paused job can be resumed', async () => {
  const { onResume } = await renderStatusBar({ state: 'paused', queuedCount: 100 });

  await fireEvent.press(screen.getByRole('button', { name: 'Resume indexing' }));

  expect(onResume).toHaveBeenCalledTimes(1);
});

test('a finished job has no status bar', async () => {
  await renderStatusBar({ state: 'done', queuedCount: 100 });

  expect(screen.queryByRole('button')).toBeNull();
});
