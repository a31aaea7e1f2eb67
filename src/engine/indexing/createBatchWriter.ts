/**
 * Collects the output of many extractions into few transactions.
 *
 * One batch fills while the one before it is written, and callers wait when both are full, which
 * bounds memory. Batches commit in order and none commits after a failure, so an outcome never
 * links a content that lacks rows.
 */

import type { Database } from '../../ports/Database';
import type { AnalyzedChunk } from '../analysis/TextChunk';
import {
  insertChunks,
  insertOutlines,
  insertPostings,
  registerContents,
  type ChunkRow,
} from '../storage/contentRows';
import type { DocumentOutline } from '../storage/IndexReader';
import { getChunkId } from '../storage/indexSchema';
import { saveOutcomes, type ExtractionOutcome } from '../storage/saveOutcomes';
import type { IndexingContext } from './IndexingContext';

const MAX_BATCH_TEXT_LENGTH = 2_000_000;
const MAX_BATCH_OUTCOME_COUNT = 512;

/** Finished files become searchable within about this time, however slow the next one is. */
const MAX_BATCH_AGE_MS = 750;

interface Batch {
  readonly contentIds: Set<number>;
  readonly chunkRows: ChunkRow[];
  readonly outlines: DocumentOutline[];
  readonly outcomes: ExtractionOutcome[];
  textLength: number;
}

interface BatchWriterOptions {
  /** `false` stores text without postings. */
  readonly isSearchable: boolean;
  readonly onCommit?: (outcomes: readonly ExtractionOutcome[]) => void;
}

/** Once a write has failed, every method that starts another rejects with the same error. */
export interface BatchWriter {
  /** The content is retained until its outcome commits, `releaseContent` or `close`. */
  createContent(): number;
  releaseContent(contentId: number): void;
  addChunks(contentId: number, chunks: readonly AnalyzedChunk[]): Promise<void>;
  addOutline(outline: DocumentOutline): void;
  addOutcome(outcome: ExtractionOutcome): Promise<void>;
  /** Resolves when everything that was added has been committed. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

export function createBatchWriter(
  { contentStore, getWriteQueue, services }: IndexingContext,
  { isSearchable, onCommit }: BatchWriterOptions,
): BatchWriter {
  const writeQueue = getWriteQueue();
  const retainedIds = new Set<number>();
  let openBatch = createBatch();
  let lastWrite = Promise.resolve();
  let ageTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseContent(contentId: number | null): void {
    if (contentId !== null && retainedIds.delete(contentId)) {
      contentStore.releaseContent(contentId);
    }
  }

  async function insertBatch(database: Database, batch: Batch): Promise<void> {
    const chunkRows = batch.chunkRows.sort((left, right) => left.chunkId - right.chunkId);
    // `refreshTermBlocks` relies on every content in progress being listed before a later one.
    await registerContents(database, [...batch.contentIds, ...contentStore.listRetainedIds()]);
    await insertChunks(database, chunkRows);
    await insertPostings(database, isSearchable ? chunkRows : []);
    await insertOutlines(database, batch.outlines);
    await saveOutcomes(database, batch.outcomes, services.clock.getCurrentTimeMs());
  }

  async function writeBatch(batch: Batch): Promise<void> {
    if (batch.contentIds.size === 0 && batch.outcomes.length === 0) {
      return;
    }
    await writeQueue.runTransaction((database) => insertBatch(database, batch));
    batch.outcomes.forEach((outcome) => releaseContent(outcome.contentId));
    onCommit?.(batch.outcomes);
    // The next batch reuses the pages of replaced text, so a rebuild needs little extra space.
    await contentStore.deleteUnusedContents();
  }

  function submitBatch(): void {
    const batch = openBatch;
    openBatch = createBatch();
    clearTimeout(ageTimer);
    ageTimer = undefined;
    lastWrite = lastWrite.then(() => writeBatch(batch));
    // The next caller that awaits `lastWrite` receives the rejection.
    lastWrite.catch(() => undefined);
  }

  async function submitBatchIfFull(): Promise<void> {
    const batch = openBatch;
    if (
      batch.textLength >= MAX_BATCH_TEXT_LENGTH ||
      batch.outcomes.length >= MAX_BATCH_OUTCOME_COUNT
    ) {
      await lastWrite;
      if (batch === openBatch) {
        submitBatch();
      }
    }
  }

  function flushBatches(): Promise<void> {
    submitBatch();
    return lastWrite;
  }

  return {
    createContent() {
      const contentId = contentStore.createContentId();
      retainedIds.add(contentId);
      return contentId;
    },
    releaseContent,
    addChunks(contentId, chunks) {
      for (const chunk of chunks) {
        openBatch.contentIds.add(contentId);
        openBatch.chunkRows.push({ chunkId: getChunkId(contentId, chunk.sequence), chunk });
        openBatch.textLength += chunk.text.length;
      }
      return submitBatchIfFull();
    },
    addOutline(outline) {
      openBatch.contentIds.add(outline.contentId);
      openBatch.outlines.push(outline);
    },
    addOutcome(outcome) {
      openBatch.outcomes.push(outcome);
      ageTimer ??= setTimeout(submitBatch, MAX_BATCH_AGE_MS);
      return submitBatchIfFull();
    },
    flush: flushBatches,
    close: () => flushBatches().finally(() => retainedIds.forEach(releaseContent)),
  };
}

function createBatch(): Batch {
  return { contentIds: new Set(), chunkRows: [], outlines: [], outcomes: [], textLength: 0 };
}
