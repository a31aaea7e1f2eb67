import { BYTES_PER_MB } from '../../engine/indexing/IndexSettings';
import { formatSkipReason } from './skipReasons';

test('a file over the size limit shows its size and the limit', () => {
  const size = { sizeBytes: 212 * BYTES_PER_MB, maxFileSizeMb: 50 };

  expect(formatSkipReason('too large', size)).toBe('212 MB, over your 50 MB limit');
});

test('a file that is too large only when inflated does not name the size limit', () => {
  const size = { sizeBytes: BYTES_PER_MB, maxFileSizeMb: 50 };

  expect(formatSkipReason('too large', size)).toBe('Too large to read');
});
