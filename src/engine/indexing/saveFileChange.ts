import type { Database } from '../../ports/Database';
import { FileOperationError } from '../../ports/FileSystem';
import { findFormat } from '../extraction/formatRegistry';
import { getFileName, getParentPath } from '../paths';
import { invalidateDirectories } from '../storage/directoryRows';
import { deleteFiles, findStoredFile, updateFilePath } from '../storage/fileRows';
import { probeFile } from './fileAvailability';
import type { FileChange } from './Indexer';
import type { IndexingContext } from './IndexingContext';
import { isFileInScope } from './indexScope';
import type { IndexSettings } from './IndexSettings';
import { refreshEntry } from './refreshEntry';

type FileMove = Extract<FileChange, { kind: 'moved' }>;

export async function saveFileChange(context: IndexingContext, change: FileChange): Promise<void> {
  const writeQueue = context.getWriteQueue();
  switch (change.kind) {
    case 'deleted':
      return writeQueue.runExclusive((database) => deleteFiles(database, [change.path]));
    case 'modified':
      return refreshPath(context, change.path);
    case 'copied':
      // A replaced file can have the size and the time of the copy.
      await writeQueue.runExclusive((database) => deleteFiles(database, [change.targetPath]));
      return refreshPath(context, change.targetPath);
    case 'moved':
      await writeQueue.runTransaction((database) =>
        moveEntry(database, change, context.getSettings()),
      );
      return refreshPath(context, change.targetPath);
  }
}

/** Retries once, so that a single failed call does not keep a new file out of search. */
function refreshPath(context: IndexingContext, path: string): Promise<void> {
  return attemptRefresh(context, path).catch(() => attemptRefresh(context, path));
}

/** Rejects unless the entry at `path` ends up in agreement with the disk. */
async function attemptRefresh(context: IndexingContext, path: string): Promise<void> {
  const writeQueue = context.getWriteQueue();
  const probe = await probeFile(context.services, path);
  switch (probe.availability) {
    case 'available': {
      await refreshEntry(context, probe.file);
      const entry = await writeQueue.runExclusive((database) => findStoredFile(database, path));
      if (entry?.isQueued) {
        throw new FileOperationError('read', 'other', path);
      }
      return;
    }
    case 'missing':
      return writeQueue.runExclusive((database) => deleteFiles(database, [path]));
    case 'unreachable':
      throw new FileOperationError('read', 'other', path);
  }
}

async function moveEntry(
  database: Database,
  { sourcePath, targetPath }: FileMove,
  settings: IndexSettings,
): Promise<void> {
  const keepsFormat = findFormat(getFileName(sourcePath)) === findFormat(getFileName(targetPath));
  if (!keepsFormat || !isFileInScope(targetPath, settings)) {
    return deleteFiles(database, [sourcePath, targetPath]);
  }
  await deleteFiles(database, [targetPath]);
  await invalidateDirectories(database, [getParentPath(targetPath)]);
  await updateFilePath(database, sourcePath, targetPath);
}
