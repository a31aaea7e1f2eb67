import type { DirectoryEntry } from '../../ports/FileSystem';
import { computeDirectorySignature } from './computeDirectorySignature';

const FIRST_FILE: DirectoryEntry = { name: 'a', kind: 'file', sizeBytes: 1, modifiedAtMs: 2 };
const SECOND_FILE: DirectoryEntry = { name: 'b', kind: 'file', sizeBytes: 3, modifiedAtMs: 4 };

test('the order of the listing does not change the signature', async () => {
  expect(await computeDirectorySignature([FIRST_FILE, SECOND_FILE])).toBe(
    await computeDirectorySignature([SECOND_FILE, FIRST_FILE]),
  );
});

test.each([
  { change: 'the case of a name', first: { name: 'A' }, second: {} },
  { change: 'a size larger by 2^32', first: { sizeBytes: 2 ** 32 + 1 }, second: {} },
  { change: 'a time later by 2^32', first: { modifiedAtMs: 2 ** 32 + 2 }, second: {} },
  { change: 'swapping two names', first: { name: 'b' }, second: { name: 'a' } },
  { change: 'sizes with the same sum', first: { sizeBytes: 2 }, second: { sizeBytes: 2 } },
])('the signature changes with $change', async ({ first, second }) => {
  const changedFiles = [
    { ...FIRST_FILE, ...first },
    { ...SECOND_FILE, ...second },
  ];

  expect(await computeDirectorySignature(changedFiles)).not.toBe(
    await computeDirectorySignature([FIRST_FILE, SECOND_FILE]),
  );
});
