import type { FileAccessModule } from '../../modules/file-access/FileAccessModule';
import { createAndroidFileSystem } from './createAndroidFileSystem';

function createRejectingFunction(code: string) {
  return () => Promise.reject(Object.assign(new Error('Native call failed'), { code }));
}

/** Ranged reads always fail, with the error that expo-file-system gives for any unreadable path. */
function createFileSystem(fileAccess: Partial<FileAccessModule>) {
  return createAndroidFileSystem(
    fileAccess as FileAccessModule,
    createRejectingFunction('ERR_INVALID_PERMISSION'),
  );
}

test('every listing fails without storage access', async () => {
  const fileSystem = createFileSystem({
    listDirectories: createRejectingFunction('permission-denied'),
  });
  const expectedListing = { kind: 'failed', errorCode: 'permission-denied' };

  expect(await fileSystem.listDirectories(['/a', '/b'])).toEqual([
    expectedListing,
    expectedListing,
  ]);
});

test('every entry count is null without storage access', async () => {
  const fileSystem = createFileSystem({
    countDirectoryEntries: createRejectingFunction('permission-denied'),
  });

  expect(await fileSystem.countDirectoryEntries(['/a', '/b'])).toEqual([null, null]);
});

test.each(['not-found', 'permission-denied'])(
  'a failed read reports the cause %s',
  async (code) => {
    const fileSystem = createFileSystem({ getEntry: createRejectingFunction(code) });

    await expect(fileSystem.readBytes('/a.txt', 0, 1)).rejects.toMatchObject({ code });
  },
);

test('a failed read of an existing file has the code other', async () => {
  const fileSystem = createFileSystem({ getEntry: () => Promise.resolve('file/1/0/a.txt') });

  await expect(fileSystem.readBytes('/a.txt', 0, 1)).rejects.toMatchObject({ code: 'other' });
});

test('a native rejection becomes a FileOperationError with the same code', async () => {
  const fileSystem = createFileSystem({ renameFile: createRejectingFunction('cross-volume') });

  await expect(fileSystem.renameFile('/a', '/b', { overwrite: true })).rejects.toMatchObject({
    name: 'FileOperationError',
    code: 'cross-volume',
  });
});
