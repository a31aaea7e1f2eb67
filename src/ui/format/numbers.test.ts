import { formatCount, formatSize } from './numbers';

const KB = 1024;
const MB = 1024 * KB;
const GB = 1024 * MB;

test.each([
  { count: 0, expected: '0 files' },
  { count: 1, expected: '1 file' },
  { count: 4812, expected: '4,812 files' },
])('a count of $count is "$expected"', ({ count, expected }) => {
  expect(formatCount(count, 'file')).toBe(expected);
});

test('an irregular plural replaces the default', () => {
  expect(formatCount(4, 'match', 'matches')).toBe('4 matches');
});

test.each([
  { sizeBytes: 0, expected: '0 B' },
  { sizeBytes: 1023, expected: '1023 B' },
  { sizeBytes: KB, expected: '1 KB' },
  { sizeBytes: 412 * KB + 300, expected: '412 KB' },
  { sizeBytes: MB - 1, expected: '1 MB' },
  { sizeBytes: 2458 * KB, expected: '2.4 MB' },
  { sizeBytes: 10 * MB - 1, expected: '10 MB' },
  { sizeBytes: 184 * MB + 300 * KB, expected: '184 MB' },
  { sizeBytes: GB - 1, expected: '1 GB' },
  { sizeBytes: 1536 * GB, expected: '1.5 TB' },
])('$sizeBytes bytes is "$expected"', ({ sizeBytes, expected }) => {
  expect(formatSize(sizeBytes)).toBe(expected);
});
