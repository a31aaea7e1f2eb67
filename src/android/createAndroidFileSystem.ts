import type { FileAccessModule } from '../../modules/file-access/FileAccessModule';
import { FileOperationError, type FileOperation, type FileSystem } from '../ports/FileSystem';
import { decodeEntry, decodeListing } from './decodeListing';
import { getFileErrorCode } from './nativeErrors';
import type { FileRange } from './readFileRange';

export function createAndroidFileSystem(
  fileAccess: FileAccessModule,
  readFileRange: (range: FileRange) => Promise<Uint8Array>,
): FileSystem {
  function getEntry(path: string) {
    return translateError('read', path, fileAccess.getEntry(path).then(decodeEntry));
  }

  return {
    listVolumes: () => translateError('list', '/', fileAccess.listVolumes()),

    async listDirectories(directoryPaths) {
      try {
        return (await fileAccess.listDirectories(directoryPaths)).map(decodeListing);
      } catch (error) {
        return directoryPaths.map(() => ({ kind: 'failed', errorCode: getFileErrorCode(error) }));
      }
    },

    countDirectoryEntries: (directoryPaths) =>
      fileAccess.countDirectoryEntries(directoryPaths).catch(() => directoryPaths.map(() => null)),

    getEntry,

    async readBytes(path, offset, maxLength) {
      // Unlike expo-file-system, `getEntry` tells a missing file from missing access.
      const { sizeBytes: fileSizeBytes } = await getEntry(path);
      const range = { path, fileSizeBytes, offset, maxLength };
      return translateError('read', path, readFileRange(range));
    },

    copyFile: (sourcePath, targetPath) =>
      translateError('copy', sourcePath, fileAccess.copyFile(sourcePath, targetPath)),
    renameFile: (sourcePath, targetPath, { overwrite }) =>
      translateError(
        'rename',
        sourcePath,
        fileAccess.renameFile(sourcePath, targetPath, overwrite),
      ),
    deleteFile: (path) => translateError('delete', path, fileAccess.deleteFile(path)),
    createDirectory: (path) => translateError('create', path, fileAccess.createDirectory(path)),
  };
}

async function translateError<Result>(
  operation: FileOperation,
  path: string,
  nativeResult: Promise<Result>,
): Promise<Result> {
  try {
    return await nativeResult;
  } catch (error) {
    throw new FileOperationError(operation, getFileErrorCode(error), path, error);
  }
}
