/**
 * Copies or moves one file.
 *
 * Invariant: the source's content is whole under `sourcePath` or `targetPath` at every instant, and
 * the target changes in one atomic rename. So neither a failed call nor process death loses a file,
 * and the temporary file is never the only copy.
 */

import { throwIfAborted } from '../../engine/scheduling';
import { FileOperationError, type DirectoryEntry, type FileSystem } from '../../ports/FileSystem';
import type { FileOutcome } from './Batch';
import { findEntry } from './findEntry';
import { hasErrorCode } from './hasErrorCode';

export interface FileTransfer {
  readonly sourcePath: string;
  readonly targetPath: string;
  /** The file that the user agreed to replace. Any other at `targetPath` gives `already-exists`. */
  readonly replacedEntry: DirectoryEntry | null;
  /** An unused path in the target's directory. */
  readonly temporaryPath: string;
  readonly signal?: AbortSignal;
}

const SOURCE_CHANGED: FileOutcome = { kind: 'failed', reason: 'source-changed' };

export async function copyFile(
  fileSystem: FileSystem,
  transfer: FileTransfer,
): Promise<FileOutcome> {
  const { sourcePath, targetPath } = transfer;
  const sourceEntry = await fileSystem.getEntry(sourcePath);
  return (await copyThroughTemporaryFile(fileSystem, transfer, sourceEntry))
    ? { kind: 'completed', change: { kind: 'copied', sourcePath, targetPath } }
    : SOURCE_CHANGED;
}

export async function moveFile(
  fileSystem: FileSystem,
  transfer: FileTransfer,
): Promise<FileOutcome> {
  const { sourcePath, targetPath } = transfer;
  try {
    await renameToTarget(fileSystem, sourcePath, transfer);
    return { kind: 'completed', change: { kind: 'moved', sourcePath, targetPath } };
  } catch (error) {
    if (hasErrorCode(error, 'cross-volume')) {
      return moveBetweenVolumes(fileSystem, transfer);
    }
    throw error;
  }
}

async function moveBetweenVolumes(
  fileSystem: FileSystem,
  transfer: FileTransfer,
): Promise<FileOutcome> {
  const { sourcePath, targetPath } = transfer;
  const sourceEntry = await fileSystem.getEntry(sourcePath);
  if (!(await copyThroughTemporaryFile(fileSystem, transfer, sourceEntry))) {
    return SOURCE_CHANGED;
  }
  if (await deleteIfUnchanged(fileSystem, sourcePath, sourceEntry)) {
    return { kind: 'completed', change: { kind: 'moved', sourcePath, targetPath } };
  }
  return {
    kind: 'failed',
    reason: 'source-not-deleted',
    change: { kind: 'copied', sourcePath, targetPath },
  };
}

/** Returns `false`, with the target untouched, if the source no longer matches `sourceEntry`. */
async function copyThroughTemporaryFile(
  fileSystem: FileSystem,
  transfer: FileTransfer,
  sourceEntry: DirectoryEntry,
): Promise<boolean> {
  const { sourcePath, temporaryPath } = transfer;
  let isRenamed = false;
  try {
    await fileSystem.copyFile(sourcePath, temporaryPath);
    if (!(await isUnchanged(fileSystem, sourcePath, sourceEntry))) {
      return false;
    }
    const { sizeBytes } = await fileSystem.getEntry(temporaryPath);
    if (sizeBytes !== sourceEntry.sizeBytes) {
      throw new Error(
        `Copy is incomplete: sizeBytes=${sizeBytes}, expected=${sourceEntry.sizeBytes}`,
      );
    }
    await renameToTarget(fileSystem, temporaryPath, transfer);
    isRenamed = true;
    return true;
  } finally {
    if (!isRenamed) {
      // The temporary file journal retries a deletion that fails here.
      await fileSystem.deleteFile(temporaryPath).catch(() => undefined);
    }
  }
}

async function renameToTarget(
  fileSystem: FileSystem,
  currentPath: string,
  { targetPath, replacedEntry, signal }: FileTransfer,
): Promise<void> {
  throwIfAborted(signal);
  // If the target is no longer the file that the user saw, the port refuses to overwrite it.
  const overwrite =
    replacedEntry !== null && (await isUnchanged(fileSystem, targetPath, replacedEntry));
  await fileSystem.renameFile(currentPath, targetPath, { overwrite });
}

/** Returns whether the file was deleted. */
async function deleteIfUnchanged(
  fileSystem: FileSystem,
  path: string,
  expectedEntry: DirectoryEntry,
): Promise<boolean> {
  try {
    if (!(await isUnchanged(fileSystem, path, expectedEntry))) {
      return false;
    }
    await fileSystem.deleteFile(path);
    return true;
  } catch (error) {
    if (error instanceof FileOperationError) {
      return false;
    }
    throw error;
  }
}

async function isUnchanged(
  fileSystem: FileSystem,
  path: string,
  expectedEntry: DirectoryEntry,
): Promise<boolean> {
  const entry = await findEntry(fileSystem, path);
  return (
    entry?.kind === 'file' &&
    entry.sizeBytes === expectedEntry.sizeBytes &&
    entry.modifiedAtMs === expectedEntry.modifiedAtMs
  );
}
