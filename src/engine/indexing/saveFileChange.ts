import type { Database } from '../../ports/Database';
import { FileOperationError } from '../../ports/FileSystem';
import { findFormat } from '../extraction/formatRegistry';
import { getFileName, getParentPath } from '../paths';
import { invalidateDirectories } from '../storage/directoryRows';
import { deleteFiles, updateFilePath } from '../storage/fileRows';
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
      return refreshPath(context, change.path, { isKnownStale: true });
    case 'copied':
      await writeQueue.runExclusive((database) => deleteFiles(database, [change.targetPath]));
      return refreshPath(context, change.targetPath, { isKnownStale: true });
    case 'moved':
      await writeQueue.runTransaction((database) =>
        moveEntry(database, change, context.getSettings()),
      );
      return refreshPath(context, change.targetPath, { isKnownStale: false });
  }
}

async function refreshPath(
  context: IndexingContext,
  path: string,
  options: { readonly isKnownStale: boolean },
): Promise<void> {
  const probe = await probeFile(context.services, path);
  switch (probe.availability) {
    case 'available':
      await refreshEntry(context, probe.file, options);
      return;
    case 'missing':
      return context.getWriteQueue().runExclusive((database) => deleteFiles(database, [path]));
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
