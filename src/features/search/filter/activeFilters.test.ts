import { EMPTY_FILTER } from '../../../engine/search/ResultView';
import { listActiveFilters } from './activeFilters';
import { getRecentRange } from './dateRanges';

const CURRENT_TIME_MS = Date.parse('2027-01-08T09:30:00');
const JUNE_1_MS = Date.parse('2026-06-01T00:00:00');
const JUNE_9_MS = Date.parse('2026-06-09T23:59:59');

test.each([
  { changes: getRecentRange(30, CURRENT_TIME_MS), expectedLabel: 'Last 30 days' },
  { changes: { minModifiedAtMs: JUNE_1_MS }, expectedLabel: 'Since Jun 1, 2026' },
  { changes: { maxModifiedAtMs: JUNE_9_MS }, expectedLabel: 'Until Jun 9, 2026' },
  {
    changes: { minModifiedAtMs: JUNE_1_MS, maxModifiedAtMs: JUNE_9_MS },
    expectedLabel: 'Jun 1, 2026 – Jun 9, 2026',
  },
  { changes: { minSizeBytes: 524_288 }, expectedLabel: 'At least 0.5 MB' },
  { changes: { maxSizeBytes: 0 }, expectedLabel: 'At most 0 MB' },
  { changes: { minSizeBytes: 0, maxSizeBytes: 2_097_152 }, expectedLabel: '0 – 2 MB' },
])('a filter is labelled "$expectedLabel"', ({ changes, expectedLabel }) => {
  const activeFilters = listActiveFilters({ ...EMPTY_FILTER, ...changes }, [], CURRENT_TIME_MS);

  expect(activeFilters.map(({ label }) => label)).toEqual([expectedLabel]);
});
