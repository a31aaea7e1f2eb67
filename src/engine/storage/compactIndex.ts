/**
 * Makes deleted data leave the database files, and returns its space to the system.
 *
 * FTS5 only marks a deleted row. Its terms stay in the file until their segments are merged, and
 * merging all segments rewrites every posting. So that happens when it is required, or when enough
 * was deleted to justify the cost.
 */

import type { WriteQueue } from '../../database/createWriteQueue';
import { queryNumber } from '../../database/queryNumber';
import type { Database } from '../../ports/Database';
import { yieldIfDue } from '../scheduling';
import { refreshTermBlocks } from './search/termBlocks';

const MIN_DELETED_FRACTION = 0.02;

/** In FTS5 leaf pages of 4 KB. Other writes run between two steps. */
const PAGES_PER_MERGE_STEP = 1_000;

/** If contents await deletion, makes the compaction that follows it merge all segments. */
export function requireMerge(database: Database): Promise<void> {
  return database.executeScript(
    'UPDATE index_state SET is_merge_required = 1 WHERE EXISTS (SELECT 1 FROM unlinked_contents)',
  );
}

export async function compactIndex(writeQueue: WriteQueue, signal?: AbortSignal): Promise<void> {
  try {
    if (await writeQueue.runExclusive(isMergeDue)) {
      await mergeAllSegments(writeQueue, signal);
    }
    await writeQueue.runTransaction(refreshTermBlocks);
  } finally {
    await writeQueue.runExclusive((database) =>
      database.executeScript('PRAGMA incremental_vacuum; PRAGMA wal_checkpoint(TRUNCATE)'),
    );
  }
}

async function isMergeDue(database: Database): Promise<boolean> {
  const dueCount = await queryNumber(
    database,
    `SELECT count(*) FROM index_state WHERE unmerged_deletion_count > 0 AND (is_merge_required
       OR unmerged_deletion_count >= ? * (SELECT total(chunk_count) FROM contents))`,
    [MIN_DELETED_FRACTION],
  );
  return dueCount > 0;
}

async function mergeAllSegments(writeQueue: WriteQueue, signal?: AbortSignal): Promise<void> {
  // A negative count starts a merge of all segments, and a positive one continues it.
  let pageCount = -PAGES_PER_MERGE_STEP;
  while (await writeQueue.runTransaction((database) => runMergeStep(database, pageCount))) {
    pageCount = PAGES_PER_MERGE_STEP;
    await yieldIfDue(signal);
  }
  await writeQueue.runTransaction((database) =>
    database.executeScript(
      `DELETE FROM term_blocks;
       UPDATE index_state SET unmerged_deletion_count = 0, is_merge_required = 0`,
    ),
  );
}

/** Returns whether there was work to do, which FTS5 signals by two or more changed rows. */
async function runMergeStep(database: Database, pageCount: number): Promise<boolean> {
  const initialChangeCount = await queryNumber(database, 'SELECT total_changes()');
  await database.runStatement(`INSERT INTO chunk_index (chunk_index, rank) VALUES ('merge', ?)`, [
    pageCount,
  ]);
  return (await queryNumber(database, 'SELECT total_changes()')) - initialChangeCount >= 2;
}
