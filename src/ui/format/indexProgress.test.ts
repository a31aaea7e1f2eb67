import { getProgressPercent } from './indexProgress';

test.each([
  { state: 'scanning', queuedCount: null, indexedCount: 0, skippedCount: 0, expected: 0 },
  { state: 'extracting', queuedCount: 0, indexedCount: 0, skippedCount: 0, expected: 0 },
  { state: 'extracting', queuedCount: 100, indexedCount: 20, skippedCount: 9, expected: 29 },
  { state: 'extracting', queuedCount: 1000, indexedCount: 999, skippedCount: 0, expected: 99 },
  { state: 'done', queuedCount: 0, indexedCount: 0, skippedCount: 0, expected: 100 },
] as const)(
  'a job that is $state with $queuedCount queued files is at $expected percent',
  ({ expected, ...job }) => {
    expect(getProgressPercent(job)).toBe(expected);
  },
);
