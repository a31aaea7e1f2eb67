/**
 * Reads the queued files, most recently modified first within each worker pool.
 *
 * Files are claimed in groups, so the death of the process leaves a failed attempt on many of them.
 * Those are read last and one at a time, and only a file that then fails alone is skipped.
 */

import type { FileMetadata } from '../FileMetadata';
import { throwIfAborted, yieldIfDue } from '../scheduling';
import {
  claimFiles,
  claimInterruptedFile,
  releaseClaims,
  type ClaimedFile,
  type WorkerPool,
} from '../storage/extractionQueue';
import type { ExtractionOutcome } from '../storage/saveOutcomes';
import { planExtraction } from './changeDetection';
import { createBatchWriter } from './createBatchWriter';
import { extractQueuedFile } from './extractQueuedFile';
import { requireAccess } from './fileAvailability';
import type { IndexingContext } from './IndexingContext';
import type { JobProgress } from './JobProgress';
import { runConcurrently, type AbortableTask } from './runConcurrently';

/** One attempt in a group and two alone, so that one unrelated kill gets no file skipped. */
const MAX_ATTEMPT_COUNT = 3;

interface PoolOptions {
  readonly pool: WorkerPool;
  readonly workerCount: number;
  readonly filesPerClaim: number;
}

/**
 * Two PDF workers keep PDFium's thread busy while one of them analyzes text. Several workers hide
 * the round trips of small files. Large files are read one at a time, to bound memory.
 */
const POOLS: readonly PoolOptions[] = [
  { pool: 'pdf', workerCount: 2, filesPerClaim: 32 },
  { pool: 'small', workerCount: 4, filesPerClaim: 256 },
  { pool: 'large', workerCount: 1, filesPerClaim: 1 },
];

export async function drainExtractionQueue(
  context: IndexingContext,
  progress: JobProgress,
  jobSignal: AbortSignal,
): Promise<void> {
  const writeQueue = context.getWriteQueue();
  const settings = context.getSettings();
  /** The IDs of the files that are claimed and have no committed outcome. */
  const claimedIds = new Map<FileMetadata, number>();
  /** The files that are being read, in the order in which they started. */
  const activePaths = new Set<string>();
  const writer = createBatchWriter(context, { isSearchable: true, onCommit: countOutcomes });

  function countOutcomes(outcomes: readonly ExtractionOutcome[]): void {
    for (const { file, skipReason } of outcomes) {
      claimedIds.delete(file);
      progress[skipReason === null ? 'indexedCount' : 'skippedCount'] += 1;
    }
    // A file action can queue a file after the scan has counted the queue.
    progress.queuedCount = Math.max(
      progress.queuedCount ?? 0,
      progress.indexedCount + progress.skippedCount,
    );
  }

  async function processFile(file: ClaimedFile, signal: AbortSignal): Promise<void> {
    await yieldIfDue(signal);
    activePaths.add(file.path);
    progress.currentPath = file.path;
    let plan = planExtraction(file, settings);
    if (plan.skipReason === null && file.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      plan = { ...plan, skipReason: 'corrupt' };
    }
    progress.extractedCount += plan.skipReason === null ? 1 : 0;
    if ((await extractQueuedFile(context, { file, plan, writer, signal })) === 'unreachable') {
      await requireAccess(context.services);
    }
    activePaths.delete(file.path);
    progress.currentPath = [...activePaths].at(-1) ?? file.path;
  }

  async function* generateFiles({ pool, filesPerClaim }: PoolOptions): AsyncGenerator<ClaimedFile> {
    let files: ClaimedFile[];
    do {
      await requireAccess(context.services);
      files = await writeQueue.runTransaction((database) =>
        claimFiles(database, pool, filesPerClaim),
      );
      files.forEach((file) => claimedIds.set(file, file.fileId));
      yield* files;
    } while (files.length > 0);
  }

  function createWorkers(options: PoolOptions): AbortableTask[] {
    const sharedFiles = generateFiles(options);
    return Array.from({ length: options.workerCount }, () => async (signal) => {
      for await (const file of sharedFiles) {
        await processFile(file, signal);
      }
    });
  }

  async function processInterruptedFiles(): Promise<void> {
    const processedPaths = new Set<string>();
    let file: ClaimedFile | null;
    while ((file = await writeQueue.runTransaction(claimInterruptedFile))) {
      // A damaged index can drop every outcome of a file, and the loop would never end.
      if (processedPaths.has(file.path)) {
        throw new Error(`File is still queued after its outcome: fileId=${file.fileId}`);
      }
      processedPaths.add(file.path);
      claimedIds.set(file, file.fileId);
      await processFile(file, jobSignal);
      await writer.flush();
    }
  }

  try {
    await runConcurrently(POOLS.flatMap(createWorkers), jobSignal);
    await writer.flush();
    throwIfAborted(jobSignal);
    await processInterruptedFiles();
  } finally {
    await writer
      .close()
      .finally(() =>
        writeQueue.runExclusive((database) => releaseClaims(database, [...claimedIds.values()])),
      );
  }
}
