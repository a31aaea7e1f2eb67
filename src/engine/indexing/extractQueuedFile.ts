import type { SkipReason } from '../extraction/ExtractionError';
import { deferFiles } from '../storage/extractionQueue';
import { deleteFiles, findStoredFile } from '../storage/fileRows';
import type { IndexedFile } from '../storage/IndexReader';
import type { ExtractionPlan } from './changeDetection';
import type { BatchWriter } from './createBatchWriter';
import { extractContent } from './extractContent';
import { probeFile } from './fileAvailability';
import type { FileAvailability } from './Indexer';
import type { IndexingContext } from './IndexingContext';

interface QueuedFileTask {
  readonly file: IndexedFile;
  readonly plan: ExtractionPlan;
  readonly writer: BatchWriter;
  readonly signal?: AbortSignal;
}

/**
 * Adds the outcome of `file` to `writer`. A failure counts against the file only while the file is
 * available: a missing one loses its entry, and an unreachable one keeps it and is deferred.
 */
export async function extractQueuedFile(
  context: IndexingContext,
  { file, plan, writer, signal }: QueuedFileTask,
): Promise<FileAvailability> {
  const { services, getWriteQueue } = context;
  if (plan.skipReason !== null) {
    await writer.addOutcome({ file, ...plan, contentId: null });
    return 'available';
  }

  const result = await extractContent(file, services, writer, signal);
  const availability =
    result.skipReason === null
      ? 'available'
      : await checkFailedFile(context, file.path, result.skipReason);
  switch (availability) {
    case 'available':
      await writer.addOutcome({ file, ...plan, ...result });
      break;
    case 'missing':
      await getWriteQueue().runExclusive((database) => deleteFiles(database, [file.path]));
      break;
    case 'unreachable':
      await getWriteQueue().runExclusive((database) => deferFiles(database, [file.fileId]));
      break;
  }
  return availability;
}

/**
 * A volume can be back by the time of the probe. So a read error counts as `unreachable` if the
 * stored text is still that of the file on disk, as during a rebuild.
 */
async function checkFailedFile(
  { services, getWriteQueue }: IndexingContext,
  path: string,
  skipReason: SkipReason,
): Promise<FileAvailability> {
  const { availability } = await probeFile(services, path);
  if (availability !== 'available' || skipReason !== 'unreadable') {
    return availability;
  }
  const entry = await getWriteQueue().runExclusive((database) => findStoredFile(database, path));
  // A change to the file clears `extractorVersion`.
  const hasCurrentText = entry?.status === 'indexed' && entry.extractorVersion !== null;
  return hasCurrentText ? 'unreachable' : 'available';
}
