import type { FileMetadata } from '../FileMetadata';
import { getParentPath } from '../paths';
import { invalidateDirectories } from '../storage/directoryRows';
import { findStoredFile } from '../storage/fileRows';
import { isEntryStale, planExtraction, saveStaleFiles } from './changeDetection';
import { createBatchWriter } from './createBatchWriter';
import { extractQueuedFile } from './extractQueuedFile';
import type { IndexingContext } from './IndexingContext';
import { isFileInScope } from './indexScope';

/**
 * Brings the entry of one available file up to date without waiting for a job, and returns whether
 * it was stale. Does nothing for a file that is out of scope.
 */
export async function refreshEntry(
  context: IndexingContext,
  file: FileMetadata,
  signal?: AbortSignal,
): Promise<boolean> {
  const { isStale, storedFile } = await context.getWriteQueue().runTransaction(async (database) => {
    const settings = context.getSettings();
    if (!isFileInScope(file.path, settings)) {
      return { isStale: false, storedFile: null };
    }
    const oldStoredFile = await findStoredFile(database, file.path);
    if (!isEntryStale(file, oldStoredFile, settings)) {
      return { isStale: false, storedFile: oldStoredFile };
    }
    await invalidateDirectories(database, [getParentPath(file.path)]);
    await saveStaleFiles(database, [file], settings);
    return { isStale: true, storedFile: await findStoredFile(database, file.path) };
  });

  if (storedFile?.isQueued) {
    const plan = planExtraction(file, context.getSettings());
    const writer = createBatchWriter(context, { isSearchable: true });
    try {
      await extractQueuedFile(context, { file: storedFile, plan, writer, signal });
    } finally {
      await writer.close();
    }
  }
  return isStale;
}
