import { describeFailure, describeJob, formatJobOutcome } from './jobMessages';

const COMPLETED_JOB = { state: 'done', errorCode: null, skippedCount: 0 } as const;

test.each([
  { indexedCount: 0, totalCount: 0, expected: 'Ready to search by name' },
  { indexedCount: 0, totalCount: 9, expected: 'Already up to date' },
  { indexedCount: 1, totalCount: 9, expected: 'Ready to search' },
])(
  'a job that indexed $indexedCount of $totalCount files is titled $expected',
  ({ totalCount, expected, ...counts }) => {
    expect(describeJob({ ...COMPLETED_JOB, ...counts }, totalCount).title).toBe(expected);
  },
);

test.each([
  { indexedCount: 0, skippedCount: 0, expected: 'The index is up to date' },
  { indexedCount: 1, skippedCount: 0, expected: 'Index updated: 1 file read' },
  { indexedCount: 0, skippedCount: 2, expected: 'Index updated: 2 skipped' },
  { indexedCount: 1200, skippedCount: 2, expected: 'Index updated: 1,200 files read, 2 skipped' },
])('a completed job is summarized as $expected', ({ expected, ...counts }) => {
  expect(formatJobOutcome({ ...COMPLETED_JOB, ...counts })).toBe(expected);
});

test('a failure before any file is indexed does not offer a search', () => {
  expect(describeFailure('disk-full', 0).message).toBe('Free up some space, then try again.');
});
