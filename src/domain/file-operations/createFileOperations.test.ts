import { mkdirSync, rmSync, statSync } from 'node:fs';

import {
  createConflictResponder,
  createTestFileOperations,
} from '../../../test/support/createTestFileOperations';
import { SD_CARD } from '../../../test/support/createTestStorage';
import { readFileTree } from '../../../test/support/readFileTree';
import { FileOperationError } from '../../ports/FileSystem';

describe.each([
  { volume: 'within a volume', directory: 'Target' },
  { volume: 'between volumes', directory: SD_CARD },
])('$volume', ({ directory }) => {
  test('a copy is on disk and in the index beside its source', async () => {
    const { storage, transferFiles, readIndexedTree } = await createTestFileOperations({
      'a.txt': 'apple',
    });

    await transferFiles('copy', ['a.txt'], directory);

    const expectedTree = { 'a.txt': 'apple', [`${directory}/a.txt`]: 'apple' };
    expect(readFileTree(storage)).toEqual(expectedTree);
    expect(await readIndexedTree()).toEqual(expectedTree);
  });

  test('a move keeps the modification time', async () => {
    const { storage, transferFiles } = await createTestFileOperations({});
    const modifiedAt = new Date('2020-02-03T04:05:06Z');
    storage.writeFile('a.txt', 'apple', modifiedAt);

    await transferFiles('move', ['a.txt'], directory);

    expect(statSync(storage.resolvePath(`${directory}/a.txt`)).mtimeMs).toBe(modifiedAt.getTime());
  });
});

test.each([
  { label: 'URI delimiters', name: 'a#b%20c?d&e.txt' },
  { label: 'brackets', name: '[draft] (1) {x}.txt' },
  { label: 'emoji', name: '👩‍👩‍👧 trip.txt' },
  { label: 'a decomposed accent', name: 're\u0301sume\u0301.txt' },
  { label: '255 bytes', name: `${'語'.repeat(83)}ab.txt` },
])('a name with $label survives copy, move, replace and delete', async ({ name }) => {
  const { storage, transferFiles, deleteFiles, readIndexedTree } = await createTestFileOperations({
    [name]: 'new',
    [`${SD_CARD}/${name}`]: 'old',
  });

  await transferFiles('copy', [name], 'Target');
  await deleteFiles([name]);
  await transferFiles('move', [`Target/${name}`], '.');
  await transferFiles('move', [name], SD_CARD, {
    resolveConflict: createConflictResponder('replace'),
  });

  const expectedTree = { [`${SD_CARD}/${name}`]: 'new' };
  expect(readFileTree(storage)).toEqual(expectedTree);
  expect(await readIndexedTree()).toEqual(expectedTree);
});

test('a file moved to an excluded directory leaves the index', async () => {
  const { transferFiles, readIndexedTree } = await createTestFileOperations({
    'a.txt': 'apple',
    'Excluded/b.txt': 'banana',
  });

  await transferFiles('move', ['a.txt'], 'Excluded');

  expect(await readIndexedTree()).toEqual({});
});

describe('a batch whose first file was deleted outside the app', () => {
  async function moveStaleSelection() {
    const { storage, transferFiles, readIndexedTree } = await createTestFileOperations({
      'a.txt': 'apple',
      'b.txt': 'banana',
    });
    rmSync(storage.resolvePath('a.txt'));
    const result = await transferFiles('move', ['a.txt', 'b.txt'], 'Target');
    return { storage, result, readIndexedTree };
  }

  test('continues with the next file', async () => {
    const { storage } = await moveStaleSelection();

    expect(readFileTree(storage)).toEqual({ 'Target/b.txt': 'banana' });
  });

  test('reports the file as missing', async () => {
    const { result } = await moveStaleSelection();

    expect(result.failures).toMatchObject([{ file: { name: 'a.txt' }, reason: 'missing' }]);
  });

  test('removes the entry of the file', async () => {
    const { readIndexedTree } = await moveStaleSelection();

    expect(await readIndexedTree()).toEqual({ 'Target/b.txt': 'banana' });
  });
});

test('a file on an unmounted volume is unreachable and keeps its entry', async () => {
  const files = { [`${SD_CARD}/a.txt`]: 'apple' };
  const { storage, deleteFiles, readIndexedTree } = await createTestFileOperations(files);
  rmSync(storage.sdCardPath, { recursive: true });

  const result = await deleteFiles(Object.keys(files));

  expect(result.failures).toMatchObject([{ reason: 'unreachable' }]);
  expect(await readIndexedTree()).toEqual(files);
});

test('a directory that has taken the path of a selected file is not moved', async () => {
  const { storage, transferFiles } = await createTestFileOperations({ 'notes/a.txt': 'apple' });

  await transferFiles('move', ['notes'], 'Target');

  expect(readFileTree(storage)).toEqual({ 'notes/a.txt': 'apple' });
});

test('deleting a file whose path a directory has taken removes its entry', async () => {
  const { storage, deleteFiles, readIndexedTree } = await createTestFileOperations({ notes: 'x' });
  rmSync(storage.resolvePath('notes'));
  mkdirSync(storage.resolvePath('notes'));

  await deleteFiles(['notes']);

  expect(await readIndexedTree()).toEqual({});
});

test('a target directory that disappears during a batch is named as the cause', async () => {
  const { storage, transferFiles } = await createTestFileOperations({ 'a.txt': 'apple' });

  const result = await transferFiles('move', ['a.txt'], 'Target', {
    onProgress: () => rmSync(storage.resolvePath('Target'), { recursive: true }),
  });

  expect(result.failures).toMatchObject([{ reason: 'target-unreachable' }]);
});

test('cancelling keeps the finished files and leaves the rest untouched', async () => {
  const files = { 'a.txt': 'apple', 'b.txt': 'banana', 'c.txt': 'cherry' };
  const { storage, transferFiles } = await createTestFileOperations(files);
  const abortController = new AbortController();

  const result = await transferFiles('move', Object.keys(files), 'Target', {
    signal: abortController.signal,
    onProgress({ processedCount }) {
      if (processedCount === 1) {
        abortController.abort();
      }
    },
  });

  expect(result).toMatchObject({ completedCount: 1, failures: [], isCancelled: true });
  expect(readFileTree(storage)).toEqual({
    'Target/a.txt': 'apple',
    'b.txt': 'banana',
    'c.txt': 'cherry',
  });
});

test('a failed index write does not turn a completed move into a failure', async () => {
  const { transferFiles } = await createTestFileOperations(
    { 'a.txt': 'apple', 'b.txt': 'banana' },
    { indexerOverrides: { applyFileChange: () => Promise.reject(new Error('Disk is full')) } },
  );

  const result = await transferFiles('move', ['a.txt', 'b.txt'], 'Target');

  expect(result).toMatchObject({ completedCount: 2, failures: [], isIndexStale: true });
});

test('a copy that cannot be read is reported as missing from search', async () => {
  const { transferFiles } = await createTestFileOperations(
    { 'a.txt': 'apple' },
    {
      overrideFileSystem: () => ({
        readBytes: (path) => Promise.reject(new FileOperationError('read', 'other', path)),
      }),
    },
  );

  const result = await transferFiles('copy', ['a.txt'], 'Target');

  expect(result).toMatchObject({ completedCount: 1, isIndexStale: true });
});
