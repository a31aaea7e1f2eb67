import { appendFileSync, rmSync, writeFileSync } from 'node:fs';

import {
  createConflictResponder,
  createTestFileOperations,
} from '../../../test/support/createTestFileOperations';
import { SD_CARD } from '../../../test/support/createTestStorage';
import { readFileTree } from '../../../test/support/readFileTree';
import { FileOperationError } from '../../ports/FileSystem';

test('a source that changes during the copy is neither copied nor deleted', async () => {
  const { storage, transferFiles } = await createTestFileOperations(
    { 'a.txt': 'apple' },
    {
      overrideFileSystem: (fileSystem) => ({
        async copyFile(sourcePath, targetPath) {
          await fileSystem.copyFile(sourcePath, targetPath);
          appendFileSync(sourcePath, ' pie');
        },
      }),
    },
  );

  const result = await transferFiles('move', ['a.txt'], SD_CARD);

  expect(result.failures).toMatchObject([{ reason: 'source-changed' }]);
  expect(readFileTree(storage)).toEqual({ 'a.txt': 'apple pie' });
});

test.each([
  { cause: 'is deleted', removedPath: `${SD_CARD}/a.txt`, expectedReason: 'missing' },
  { cause: 'loses its volume', removedPath: SD_CARD, expectedReason: 'unreachable' },
])(
  'a source that $cause during the copy is reported as $expectedReason',
  async ({ removedPath, expectedReason }) => {
    const { transferFiles } = await createTestFileOperations(
      { [`${SD_CARD}/a.txt`]: 'apple' },
      {
        overrideFileSystem: (fileSystem, { resolvePath }) => ({
          async copyFile(sourcePath, targetPath) {
            await fileSystem.copyFile(sourcePath, targetPath);
            rmSync(resolvePath(removedPath), { recursive: true });
          },
        }),
      },
    );

    const result = await transferFiles('move', [`${SD_CARD}/a.txt`], 'Target');

    expect(result.failures).toMatchObject([{ reason: expectedReason }]);
  },
);

test('a source that another app deletes after its copy is in place leaves the index', async () => {
  const { transferFiles, readIndexedTree } = await createTestFileOperations(
    { 'a.txt': 'apple' },
    {
      overrideFileSystem: (fileSystem, { resolvePath }) => ({
        async renameFile(...renameArguments) {
          await fileSystem.renameFile(...renameArguments);
          rmSync(resolvePath('a.txt'));
        },
      }),
    },
  );

  await transferFiles('move', ['a.txt'], SD_CARD);

  expect(await readIndexedTree()).toEqual({ [`${SD_CARD}/a.txt`]: 'apple' });
});

test('a source that changes after its copy is in place is not deleted', async () => {
  const { storage, transferFiles } = await createTestFileOperations(
    { 'a.txt': 'apple' },
    {
      overrideFileSystem: (fileSystem, { writeFile }) => ({
        async renameFile(...renameArguments) {
          await fileSystem.renameFile(...renameArguments);
          writeFile('a.txt', 'apple pie');
        },
      }),
    },
  );

  const result = await transferFiles('move', ['a.txt'], SD_CARD);

  expect(result.failures).toMatchObject([{ reason: 'source-not-deleted' }]);
  expect(readFileTree(storage)).toEqual({ 'a.txt': 'apple pie', [`${SD_CARD}/a.txt`]: 'apple' });
});

test.each([
  {
    cause: 'a full disk',
    copyError: new FileOperationError('copy', 'disk-full', 'a.txt'),
    expectedReason: 'disk-full',
  },
  { cause: 'a short write without an error', copyError: null, expectedReason: 'other' },
])('$cause leaves both originals and no partial file', async ({ copyError, expectedReason }) => {
  const files = { 'a.txt': 'apple', [`${SD_CARD}/a.txt`]: 'old' };
  const { storage, transferFiles } = await createTestFileOperations(files, {
    overrideFileSystem: () => ({
      copyFile(_sourcePath, targetPath) {
        writeFileSync(targetPath, 'app');
        return copyError ? Promise.reject(copyError) : Promise.resolve();
      },
    }),
  });

  const result = await transferFiles('move', ['a.txt'], SD_CARD, {
    resolveConflict: createConflictResponder('replace'),
  });

  expect(result.failures).toMatchObject([{ reason: expectedReason }]);
  expect(readFileTree(storage)).toEqual(files);
});

test('cancelling during a copy discards it', async () => {
  const abortController = new AbortController();
  const { storage, transferFiles } = await createTestFileOperations(
    { 'a.txt': 'apple' },
    {
      overrideFileSystem: (fileSystem) => ({
        copyFile(sourcePath, targetPath) {
          abortController.abort();
          return fileSystem.copyFile(sourcePath, targetPath);
        },
      }),
    },
  );

  await transferFiles('move', ['a.txt'], SD_CARD, { signal: abortController.signal });

  expect(readFileTree(storage)).toEqual({ 'a.txt': 'apple' });
});
