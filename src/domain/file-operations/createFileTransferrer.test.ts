import { createCaseInsensitiveFileSystem } from '../../../test/fakes/createCaseInsensitiveFileSystem';
import {
  createConflictResponder,
  createTestFileOperations,
} from '../../../test/support/createTestFileOperations';
import { readFileTree } from '../../../test/support/readFileTree';

const CONFLICTING_FILES = { 'a.txt': 'new', 'Target/a.txt': 'old' };

test.each([
  { resolution: 'replace', expectedTree: { 'Target/a.txt': 'new' } },
  { resolution: 'keep-both', expectedTree: { 'Target/a.txt': 'old', 'Target/a (1).txt': 'new' } },
  { resolution: 'skip', expectedTree: CONFLICTING_FILES },
] as const)('a move follows the resolution $resolution', async ({ resolution, expectedTree }) => {
  const { storage, transferFiles } = await createTestFileOperations(CONFLICTING_FILES);

  await transferFiles('move', ['a.txt'], 'Target', {
    resolveConflict: createConflictResponder(resolution),
  });

  expect(readFileTree(storage)).toEqual(expectedTree);
});

test('dismissing a conflict cancels the rest of the batch', async () => {
  const files = { ...CONFLICTING_FILES, 'b.txt': 'banana' };
  const { storage, transferFiles } = await createTestFileOperations(files);

  await transferFiles('move', ['a.txt', 'b.txt'], 'Target', {
    resolveConflict: () => Promise.resolve(null),
  });

  expect(readFileTree(storage)).toEqual(files);
});

describe.each([
  { storageKind: 'case-sensitive', overrideFileSystem: undefined },
  { storageKind: 'case-insensitive', overrideFileSystem: createCaseInsensitiveFileSystem },
])('on $storageKind storage', ({ overrideFileSystem }) => {
  test.each([
    { difference: 'case', sourceName: 'A.txt', existingName: 'a.txt' },
    { difference: 'Unicode form', sourceName: 'caf\u00e9.txt', existingName: 'cafe\u0301.txt' },
  ])(
    'replacing a name that differs in $difference leaves one file',
    async ({ sourceName, existingName }) => {
      const { storage, transferFiles, readIndexedTree } = await createTestFileOperations(
        { [sourceName]: 'new', [`Target/${existingName}`]: 'old' },
        { overrideFileSystem },
      );

      await transferFiles('move', [sourceName], 'Target', {
        resolveConflict: createConflictResponder('replace'),
      });

      const expectedTree = { [`Target/${existingName}`]: 'new' };
      expect(readFileTree(storage)).toEqual(expectedTree);
      expect(await readIndexedTree()).toEqual(expectedTree);
    },
  );

  test('Keep both skips a number that is taken in another case', async () => {
    const files = { ...CONFLICTING_FILES, 'Target/A (1).TXT': 'older' };
    const { storage, transferFiles } = await createTestFileOperations(files, {
      overrideFileSystem,
    });

    await transferFiles('copy', ['a.txt'], 'Target', {
      resolveConflict: createConflictResponder('keep-both'),
    });

    expect(readFileTree(storage)).toEqual({ ...files, 'Target/a (2).txt': 'new' });
  });
});

test('a file that is reached under another spelling never replaces itself', async () => {
  const { transferFiles } = await createTestFileOperations(
    { 'Target/a.txt': 'apple' },
    { overrideFileSystem: createCaseInsensitiveFileSystem },
  );

  const result = await transferFiles('move', ['TARGET/a.txt'], 'Target', {
    resolveConflict: createConflictResponder('replace'),
  });

  expect(result).toMatchObject({ completedCount: 0, skippedCount: 1 });
});

test('a move into the file’s own directory is skipped without a prompt', async () => {
  const { transferFiles } = await createTestFileOperations({ 'Target/a.txt': 'apple' });
  const resolveConflict = createConflictResponder('keep-both');

  const result = await transferFiles('move', ['Target/a.txt'], 'Target', { resolveConflict });

  expect(result.skippedCount).toBe(1);
  expect(resolveConflict).not.toHaveBeenCalled();
});

test('a file with a 255-byte name can be copied into its own directory', async () => {
  const path = `Target/${'a'.repeat(251)}.txt`;
  const { storage, transferFiles } = await createTestFileOperations({ [path]: 'apple' });

  await transferFiles('copy', [path], 'Target', {
    resolveConflict: createConflictResponder('keep-both'),
  });

  expect(readFileTree(storage)).toEqual({
    [path]: 'apple',
    [`Target/${'a'.repeat(247)} (1).txt`]: 'apple',
  });
});

test('a file never replaces a directory', async () => {
  const { transferFiles } = await createTestFileOperations({
    notes: 'new',
    'Target/notes/a.txt': 'apple',
  });

  const result = await transferFiles('move', ['notes'], 'Target', {
    resolveConflict: createConflictResponder('replace'),
  });

  expect(result).toMatchObject({ completedCount: 0, skippedCount: 1 });
});

test('Keep both for the rest numbers equally named sources after one prompt', async () => {
  const files = { 'One/a.txt': 'first', 'Two/A.txt': 'second', 'Three/a.txt': 'third' };
  const { storage, transferFiles } = await createTestFileOperations(files);
  const resolveConflict = createConflictResponder('keep-both', { appliesToRest: true });

  await transferFiles('move', Object.keys(files), 'Target', { resolveConflict });

  expect(resolveConflict).toHaveBeenCalledTimes(1);
  expect(readFileTree(storage)).toEqual({
    'Target/a.txt': 'first',
    'Target/A (1).txt': 'second',
    'Target/a (2).txt': 'third',
  });
});

test('Replace for the rest asks again before it overwrites another selected file', async () => {
  const { transferFiles } = await createTestFileOperations({
    'One/a.txt': 'first',
    'Two/a.txt': 'second',
    'Target/a.txt': 'old',
  });
  const resolveConflict = createConflictResponder('replace', { appliesToRest: true });

  await transferFiles('move', ['One/a.txt', 'Two/a.txt'], 'Target', { resolveConflict });

  const conflictKinds = resolveConflict.mock.calls.map(([conflict]) => conflict.kind);
  expect(conflictKinds).toEqual(['file', 'selected-file']);
});

test.each([false, true])(
  'a target that changes while the user decides needs a new decision when appliesToRest is %s',
  async (appliesToRest) => {
    const { storage, transferFiles } = await createTestFileOperations(CONFLICTING_FILES);
    const resolveConflict = createConflictResponder('skip').mockImplementationOnce(() => {
      storage.writeFile('Target/a.txt', 'edited');
      return Promise.resolve({ resolution: 'replace', appliesToRest });
    });

    await transferFiles('move', ['a.txt'], 'Target', { resolveConflict });

    expect(readFileTree(storage)).toEqual({ 'a.txt': 'new', 'Target/a.txt': 'edited' });
  },
);

test('a target that appears just before the rename becomes a conflict', async () => {
  const { storage, transferFiles } = await createTestFileOperations(
    { 'a.txt': 'ours' },
    {
      overrideFileSystem: (fileSystem, { writeFile }) => ({
        renameFile(...renameArguments) {
          writeFile('Target/a.txt', 'theirs');
          return fileSystem.renameFile(...renameArguments);
        },
      }),
    },
  );

  await transferFiles('move', ['a.txt'], 'Target', {
    resolveConflict: createConflictResponder('keep-both'),
  });

  expect(readFileTree(storage)).toEqual({ 'Target/a.txt': 'theirs', 'Target/a (1).txt': 'ours' });
});
