import type { IndexJobState } from '../../../engine/indexing/IndexJob';
import { getIndexStatus, type IndexStatusInput } from './indexStatus';

function buildInput(
  state: IndexJobState,
  overrides: Partial<IndexStatusInput> = {},
): IndexStatusInput {
  return {
    job: { state, errorCode: null },
    statistics: { pendingCount: 0, updatedAtMs: 1 },
    hasIndex: true,
    isAccessGranted: true,
    isStoppedByUser: false,
    ...overrides,
  };
}

test('missing access takes precedence over the failure that it caused', () => {
  expect(getIndexStatus(buildInput('failed', { isAccessGranted: false }))).toBe('no-access');
});

test('a job cancelled before it found a file leaves the index never built', () => {
  expect(getIndexStatus(buildInput('cancelled', { hasIndex: false }))).toBe('never-built');
});

test.each([
  { state: 'idle', expected: 'incomplete' },
  { state: 'cancelled', expected: 'incomplete' },
  { state: 'extracting', expected: 'running' },
  { state: 'paused', expected: 'paused' },
  { state: 'failed', expected: 'failed' },
  { state: 'done', expected: 'up-to-date' },
] as const)(
  'with pending files and a job in state $state, the status is $expected',
  ({ state, expected }) => {
    const statistics = { pendingCount: 3, updatedAtMs: 1 };

    expect(getIndexStatus(buildInput(state, { statistics }))).toBe(expected);
  },
);

test('a complete index is not up to date while the user has stopped its updates', () => {
  expect(getIndexStatus(buildInput('idle', { isStoppedByUser: true }))).toBe('stopped');
});
