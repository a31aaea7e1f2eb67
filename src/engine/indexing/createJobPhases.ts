import type { Database } from '../../ports/Database';
import { compactIndex } from '../storage/compactIndex';
import { countDueFiles, enqueueExtractedFiles, resetDeferrals } from '../storage/extractionQueue';
import { saveUpdateTime } from '../storage/indexState';
import { createScan } from './createScan';
import { drainExtractionQueue } from './drainExtractionQueue';
import type { IndexingContext } from './IndexingContext';
import type { IndexJobKind } from './IndexJob';
import type { JobProgress } from './JobProgress';
import type { AbortableTask } from './runConcurrently';

/** The work of one job. An aborted phase keeps its progress, and continues when it is run again. */
export interface JobPhases {
  readonly kind: IndexJobKind;
  readonly progress: Readonly<JobProgress>;
  readonly runScan: AbortableTask;
  readonly runExtraction: AbortableTask;
  /** Makes the next `runScan` start from the roots of the current settings. */
  readonly resetScan: () => void;
}

export function createJobPhases(context: IndexingContext, kind: IndexJobKind): JobPhases {
  const { contentStore, getWriteQueue, services } = context;
  const progress: JobProgress = {
    scannedCount: 0,
    queuedCount: null,
    indexedCount: 0,
    skippedCount: 0,
    extractedCount: 0,
    currentPath: null,
  };
  let scan = createScan(context, progress);
  let mustEnqueueAllFiles = kind === 'rebuild';

  async function updateQueuedCount(database: Database): Promise<void> {
    const dueCount = await countDueFiles(database);
    progress.queuedCount = progress.indexedCount + progress.skippedCount + dueCount;
  }

  async function runScan(signal: AbortSignal): Promise<void> {
    progress.queuedCount = null;
    progress.currentPath = null;
    await scan.runScan(signal);
    progress.currentPath = null;
    await getWriteQueue().runTransaction(async (database) => {
      if (mustEnqueueAllFiles) {
        await enqueueExtractedFiles(database);
        mustEnqueueAllFiles = false;
      }
      await resetDeferrals(database, scan.unreachablePaths);
      await updateQueuedCount(database);
    });
  }

  async function runExtraction(signal: AbortSignal): Promise<void> {
    await contentStore.deleteUnusedContents();
    await drainExtractionQueue(context, progress, signal);
    progress.currentPath = null;
    await getWriteQueue().runExclusive(async (database) => {
      // Queued files can have vanished, or been read by `openDocument`.
      await updateQueuedCount(database);
      await saveUpdateTime(database, services.clock.getCurrentTimeMs());
    });
    await contentStore.deleteUnusedContents();
    await compactIndex(getWriteQueue(), signal);
  }

  function resetScan(): void {
    scan = createScan(context, progress);
  }

  return { kind, progress, runScan, runExtraction, resetScan };
}
