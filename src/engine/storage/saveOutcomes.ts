import type { Database } from '../../ports/Database';
import type { SkipReason } from '../extraction/ExtractionError';
import type { FileMetadata } from '../FileMetadata';
import { deferFiles, dequeueFiles } from './extractionQueue';
import type { FileStatus } from './IndexReader';

/** Exactly one of `contentId` and `skipReason` is set. */
export interface ExtractionOutcome {
  readonly file: FileMetadata;
  readonly contentId: number | null;
  readonly skipReason: SkipReason | null;
  readonly extractorVersion: number | null;
}

/**
 * Replaces each file's entry and takes the file off the queue; an unreadable one is deferred. An
 * outcome is dropped if its file was moved, changed or dequeued during the extraction.
 */
export async function saveOutcomes(
  database: Database,
  outcomes: readonly ExtractionOutcome[],
  indexedAtMs: number,
): Promise<void> {
  if (outcomes.length === 0) {
    return;
  }
  const records = outcomes.map(({ file: { path, sizeBytes, modifiedAtMs }, ...outcome }) => ({
    ...outcome,
    path,
    sizeBytes,
    modifiedAtMs,
    status: getStatus(outcome.skipReason),
  }));
  const savedRows = await database.queryRows<{ id: number; status: FileStatus }>(
    `UPDATE files SET content_id = value ->> 'contentId', skip_reason = value ->> 'skipReason',
       status = value ->> 'status', extractor_version = value ->> 'extractorVersion',
       indexed_at_ms = ?
     FROM json_each(?)
     WHERE files.path = value ->> 'path' AND size_bytes = value ->> 'sizeBytes'
       AND modified_at_ms = value ->> 'modifiedAtMs'
       AND EXISTS (SELECT 1 FROM extraction_queue WHERE file_id = files.id)
     RETURNING id, status`,
    [indexedAtMs, JSON.stringify(records)],
  );
  const finishedIds = savedRows.filter((row) => row.status !== 'error').map((row) => row.id);
  const unreadableIds = savedRows.filter((row) => row.status === 'error').map((row) => row.id);
  await dequeueFiles(database, finishedIds);
  await deferFiles(database, unreadableIds);
}

function getStatus(skipReason: SkipReason | null): FileStatus {
  if (skipReason === null) {
    return 'indexed';
  }
  return skipReason === 'unreadable' ? 'error' : 'skipped';
}
