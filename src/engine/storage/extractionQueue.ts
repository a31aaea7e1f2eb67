/**
 * The files that await extraction. The queue is stored, so it outlives a job and the process.
 *
 * `attempt_count` rises before a file is opened, and a job that stops in an orderly way lowers it
 * again. A count that a later job finds is therefore the number of times that the process died
 * while the file was claimed. A deferred file waits for the next scan.
 */

import { queryNumber } from '../../database/queryNumber';
import type { Database } from '../../ports/Database';
import type { IndexedFile } from './IndexReader';
import {
  FILE_COLUMNS,
  getSubtreeParameters,
  JSON_LIST,
  runWithList,
  SUBTREE_CONDITION,
} from './sqlFragments';

const MAX_SMALL_FILE_BYTES = 4 * 1024 * 1024;

/** Each pool has its own workers. `small` and `large` hold the formats other than PDF. */
export type WorkerPool = 'pdf' | 'small' | 'large';

export interface ClaimedFile extends IndexedFile {
  /** Earlier claims that ended with the death of the process. */
  readonly failedAttemptCount: number;
}

const INTO_QUEUE = `INTO extraction_queue (file_id, modified_at_ms, pool)
  SELECT id, modified_at_ms, CASE
    WHEN file_type = 'pdf' THEN 'pdf'
    WHEN size_bytes <= ${MAX_SMALL_FILE_BYTES} THEN 'small'
    ELSE 'large' END
  FROM files`;

export function enqueueFiles(database: Database, paths: readonly string[]): Promise<void> {
  return runWithList(database, `INSERT OR REPLACE ${INTO_QUEUE} WHERE path IN ${JSON_LIST}`, paths);
}

export function enqueueExtractedFiles(database: Database): Promise<void> {
  return database.executeScript(
    `INSERT OR IGNORE ${INTO_QUEUE} WHERE extractor_version IS NOT NULL`,
  );
}

export function dequeueFiles(database: Database, fileIds: readonly number[]): Promise<void> {
  return runWithList(
    database,
    `DELETE FROM extraction_queue WHERE file_id IN ${JSON_LIST}`,
    fileIds,
  );
}

export function deferFiles(database: Database, fileIds: readonly number[]): Promise<void> {
  return runWithList(
    database,
    `UPDATE extraction_queue SET is_deferred = 1, attempt_count = 0 WHERE file_id IN ${JSON_LIST}`,
    fileIds,
  );
}

/** Makes all deferred files due, and defers those below `unreachablePaths`. */
export async function resetDeferrals(
  database: Database,
  unreachablePaths: readonly string[],
): Promise<void> {
  await database.executeScript('UPDATE extraction_queue SET is_deferred = 0 WHERE is_deferred = 1');
  for (const path of unreachablePaths) {
    await database.runStatement(
      `UPDATE extraction_queue SET is_deferred = 1
       WHERE file_id IN (SELECT id FROM files WHERE ${SUBTREE_CONDITION})`,
      getSubtreeParameters(path),
    );
  }
}

export function countDueFiles(database: Database): Promise<number> {
  return queryNumber(database, 'SELECT count(*) FROM extraction_queue WHERE is_deferred = 0');
}

/** Claims the most recently modified files of `pool` that have no failed attempt. */
export function claimFiles(
  database: Database,
  pool: WorkerPool,
  maxCount: number,
): Promise<ClaimedFile[]> {
  return claimMatchingFiles(database, `attempt_count = 0 AND pool = '${pool}'`, maxCount);
}

/**
 * Claims a file with the fewest failed attempts above zero, so that unrelated kills do not add up
 * on one file. Call it only while the running job holds no other claim.
 */
export async function claimInterruptedFile(database: Database): Promise<ClaimedFile | null> {
  const [file] = await claimMatchingFiles(database, 'attempt_count > 0', 1);
  return file ?? null;
}

async function claimMatchingFiles(
  database: Database,
  condition: string,
  maxCount: number,
): Promise<ClaimedFile[]> {
  const files = await database.queryRows<ClaimedFile>(
    `SELECT ${FILE_COLUMNS}, attempt_count AS failedAttemptCount
     FROM extraction_queue JOIN files ON id = file_id
     WHERE is_deferred = 0 AND ${condition}
     ORDER BY attempt_count, pool, extraction_queue.modified_at_ms DESC LIMIT ?`,
    [maxCount],
  );
  await runWithList(
    database,
    `UPDATE extraction_queue SET attempt_count = attempt_count + 1 WHERE file_id IN ${JSON_LIST}`,
    files.map((file) => file.fileId),
  );
  return files;
}

export function releaseClaims(database: Database, fileIds: readonly number[]): Promise<void> {
  return runWithList(
    database,
    `UPDATE extraction_queue SET attempt_count = max(attempt_count - 1, 0)
     WHERE file_id IN ${JSON_LIST}`,
    fileIds,
  );
}
