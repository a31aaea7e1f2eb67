import { findJobNotice, hasVisibleProgress } from './indexStatusRules';

const STATISTICS = {
  complete: { pendingCount: 0, updatedAtMs: 1 },
  'partly read': { pendingCount: 3, updatedAtMs: 1 },
  'partly scanned': { pendingCount: 0, updatedAtMs: null },
};

test.each([
  { state: 'scanning', kind: 'update', queuedCount: null, index: 'complete', expected: false },
  { state: 'scanning', kind: 'update', queuedCount: null, index: 'partly read', expected: true },
  { state: 'scanning', kind: 'rebuild', queuedCount: null, index: 'complete', expected: true },
  { state: 'extracting', kind: 'update', queuedCount: 0, index: 'complete', expected: false },
  { state: 'extracting', kind: 'update', queuedCount: 1, index: 'complete', expected: true },
  { state: 'paused', kind: 'update', queuedCount: 1, index: 'partly read', expected: true },
  { state: 'done', kind: 'update', queuedCount: 1, index: 'complete', expected: false },
] as const)(
  'visible progress is $expected for a $state $kind of a $index index with $queuedCount queued',
  ({ index, expected, ...job }) => {
    expect(hasVisibleProgress(job, STATISTICS[index])).toBe(expected);
  },
);

test.each([
  { state: 'failed', errorCode: 'disk-full', index: 'partly read', expected: 'disk-full' },
  { state: 'failed', errorCode: 'other', index: 'complete', expected: 'failed' },
  { state: 'cancelled', errorCode: null, index: 'partly read', expected: 'incomplete' },
  { state: 'idle', errorCode: null, index: 'partly scanned', expected: 'incomplete' },
  { state: 'cancelled', errorCode: null, index: 'complete', expected: null },
  { state: 'extracting', errorCode: null, index: 'partly read', expected: null },
] as const)(
  'the notice is $expected for a $state job and a $index index',
  ({ index, expected, ...job }) => {
    expect(findJobNotice(job, STATISTICS[index])).toBe(expected);
  },
);
