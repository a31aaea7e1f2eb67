import fs from 'node:fs';
import { basename } from 'node:path';

import {
  FileOperationError,
  type DirectoryEntry,
  type DirectoryListing,
  type FileErrorCode,
  type FileOperation,
  type FileSystem,
  type StorageVolume,
} from '../../src/ports/FileSystem';

const ERROR_CODES: Partial<Record<string, FileErrorCode>> = {
  ENOENT: 'not-found',
  ENOTDIR: 'not-found',
  EACCES: 'permission-denied',
  EPERM: 'permission-denied',
  EROFS: 'permission-denied',
  ENOSPC: 'disk-full',
  EDQUOT: 'disk-full',
  EEXIST: 'already-exists',
  EXDEV: 'cross-volume',
  ENAMETOOLONG: 'invalid-name',
};

/**
 * The first of `volumePaths` is the internal volume. A volume is mounted while its directory
 * exists. The calls are synchronous because that costs a fraction of the CPU time of `fs.promises`.
 */
export function createNodeFileSystem(volumePaths: readonly string[]): FileSystem {
  function findVolumePath(path: string): string | undefined {
    return volumePaths.find((volumePath) => path.startsWith(`${volumePath}/`));
  }

  return {
    listVolumes: () => Promise.resolve(volumePaths.flatMap(readVolume)),
    listDirectories: (paths) => Promise.resolve(paths.map(readListing)),
    countDirectoryEntries: (paths) => Promise.resolve(paths.map(countEntries)),
    getEntry: (path) =>
      runOperation('read', path, () => toEntry(basename(path), fs.lstatSync(path))),
    readBytes: (path, offset, maxLength) =>
      runOperation('read', path, () => readRange(path, offset, maxLength)),
    copyFile: (sourcePath, targetPath) =>
      runOperation('copy', sourcePath, () => copyDurably(sourcePath, targetPath)),
    renameFile: (sourcePath, targetPath, { overwrite }) =>
      findVolumePath(sourcePath) === findVolumePath(targetPath)
        ? runOperation('rename', sourcePath, () => renameEntry(sourcePath, targetPath, overwrite))
        : Promise.reject(new FileOperationError('rename', 'cross-volume', sourcePath)),
    deleteFile: (path) => runOperation('delete', path, () => fs.unlinkSync(path)),
    createDirectory: (path) => runOperation('create', path, () => fs.mkdirSync(path)),
  };
}

function readVolume(path: string, volumeIndex: number): StorageVolume[] {
  if (!fs.existsSync(path)) {
    return [];
  }
  const { blocks, bavail, bsize } = fs.statfsSync(path);
  const sizes = { totalBytes: blocks * bsize, freeBytes: bavail * bsize };
  return volumeIndex === 0
    ? [{ path, kind: 'internal', label: 'Internal shared storage', ...sizes }]
    : [{ path, kind: 'removable', label: 'SD card', ...sizes }];
}

function readListing(directoryPath: string): DirectoryListing {
  try {
    const entries: DirectoryEntry[] = [];
    for (const name of fs.readdirSync(directoryPath)) {
      const stats = fs.lstatSync(`${directoryPath}/${name}`, { throwIfNoEntry: false });
      if (stats) {
        entries.push(toEntry(name, stats));
      }
    }
    return { kind: 'listed', entries };
  } catch (error) {
    return { kind: 'failed', errorCode: getErrorCode(error) };
  }
}

function countEntries(directoryPath: string): number | null {
  try {
    return fs.readdirSync(directoryPath).length;
  } catch {
    return null;
  }
}

function toEntry(name: string, stats: fs.Stats): DirectoryEntry {
  return {
    name,
    kind: getEntryKind(stats),
    sizeBytes: stats.size,
    modifiedAtMs: Math.round(stats.mtimeMs),
  };
}

function getEntryKind(stats: fs.Stats): DirectoryEntry['kind'] {
  if (stats.isFile()) {
    return 'file';
  }
  return stats.isDirectory() ? 'directory' : 'other';
}

function readRange(path: string, offset: number, maxLength: number): Uint8Array {
  const descriptor = fs.openSync(path, 'r');
  try {
    const remainingLength = Math.max(0, fs.fstatSync(descriptor).size - offset);
    const bytes = new Uint8Array(Math.min(maxLength, remainingLength));
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

function copyDurably(sourcePath: string, targetPath: string): void {
  const { atime, mtime } = fs.statSync(sourcePath);
  fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
  const descriptor = fs.openSync(targetPath, 'r');
  try {
    fs.futimesSync(descriptor, atime, mtime);
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

function renameEntry(sourcePath: string, targetPath: string, overwrite: boolean): void {
  if (!overwrite && fs.lstatSync(targetPath, { throwIfNoEntry: false })) {
    throw Object.assign(new Error(`Target exists: targetPath=${targetPath}`), { code: 'EEXIST' });
  }
  fs.renameSync(sourcePath, targetPath);
}

function runOperation<Result>(
  operation: FileOperation,
  path: string,
  call: () => Result,
): Promise<Result> {
  try {
    return Promise.resolve(call());
  } catch (error) {
    return Promise.reject(new FileOperationError(operation, getErrorCode(error), path, error));
  }
}

function getErrorCode(error: unknown): FileErrorCode {
  return ERROR_CODES[(error as NodeJS.ErrnoException).code ?? ''] ?? 'other';
}
