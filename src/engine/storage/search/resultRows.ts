/** Reads and maintains one result set's rows in the temporary table `results`. */

import { chunk } from 'es-toolkit/array';

import type { Database } from '../../../ports/Database';
import type { SkipReason } from '../../extraction/ExtractionError';
import type { FileMetadata } from '../../FileMetadata';
import type { FileType } from '../../fileTypes';
import {
  RESULT_PAGE_SIZE,
  type ResultFilter,
  type ResultView,
  type SortKey,
} from '../../search/ResultView';
import { MAX_RESULT_ROW_COUNT } from '../sqlFragments';
import type { FileMatch } from './ResultWriter';
import { embedSql, joinConditions, runSql, selectRows, sql, type SqlFragment } from './sql';

/** The columns that `results` copies from `files`. */
export const COPIED_COLUMNS = embedSql(
  'path, name, name_sort_key, extension, file_type, size_bytes, modified_at_ms',
);

const SORT_COLUMNS: Record<SortKey, string> = {
  relevance: 'score',
  name: 'name_sort_key',
  modified: 'modified_at_ms',
  size: 'size_bytes',
  type: 'extension',
};

interface ResultRow extends FileMatch, FileMetadata {
  readonly skipReason: SkipReason | null;
}

export interface TypeCountRow {
  readonly fileType: FileType;
  readonly unfilteredCount: number;
  /** The results that pass every part of the filter except `fileTypes`. */
  readonly filteredCount: number;
}

export function formatFilter(filter: ResultFilter): SqlFragment {
  const { fileTypes, minModifiedAtMs, maxModifiedAtMs, minSizeBytes, maxSizeBytes } = filter;
  const pathPrefix = filter.directoryPrefix?.replace(/\/*$/, '/') ?? null;
  const conditions = [
    fileTypes.length > 0 &&
      sql`file_type IN (SELECT value FROM json_each(${JSON.stringify(fileTypes)}))`,
    minModifiedAtMs !== null && sql`modified_at_ms >= ${minModifiedAtMs}`,
    maxModifiedAtMs !== null && sql`modified_at_ms <= ${maxModifiedAtMs}`,
    minSizeBytes !== null && sql`size_bytes >= ${minSizeBytes}`,
    maxSizeBytes !== null && sql`size_bytes <= ${maxSizeBytes}`,
    pathPrefix !== null && sql`instr(path, ${pathPrefix}) = 1`,
  ];
  return joinConditions(
    conditions.filter((condition) => condition !== false),
    'AND',
  );
}

export function countResultsByType(
  database: Database,
  resultSetId: number,
  filter: ResultFilter,
): Promise<TypeCountRow[]> {
  return selectRows(
    database,
    sql`SELECT file_type AS fileType, count(*) AS unfilteredCount,
        count(*) FILTER (WHERE ${formatFilter({ ...filter, fileTypes: [] })}) AS filteredCount
      FROM results WHERE result_set_id = ${resultSetId} GROUP BY file_type`,
  );
}

/** A row has the file's current content. If a job has replaced that, its hits are unknown. */
export function readResultPage(
  database: Database,
  resultSetId: number,
  { sort, filter }: ResultView,
  resultPageNumber: number,
): Promise<ResultRow[]> {
  const direction = sort.direction === 'ascending' ? 'ASC' : 'DESC';
  const order = embedSql(`results.${SORT_COLUMNS[sort.key]} ${direction}, results.path`);
  return selectRows(
    database,
    sql`SELECT file_id AS fileId, results.path, results.name, results.size_bytes AS sizeBytes,
        results.modified_at_ms AS modifiedAtMs, score,
        files.content_id AS contentId, files.skip_reason AS skipReason,
        iif(files.content_id = results.content_id, first_sequence, NULL) AS firstSequence,
        iif(files.content_id = results.content_id, hit_count, NULL) AS hitCount
      FROM (
        SELECT * FROM results WHERE result_set_id = ${resultSetId} AND ${formatFilter(filter)}
        ORDER BY ${order}
        LIMIT ${embedSql(RESULT_PAGE_SIZE)} OFFSET ${(resultPageNumber - 1) * RESULT_PAGE_SIZE}
      ) AS results LEFT JOIN files ON files.id = file_id
      ORDER BY ${order}`,
  );
}

/** Ordered by path. No index has that order, so the IDs are sorted once and then read in batches. */
export async function listResultFiles(
  database: Database,
  resultSetId: number,
  filter: ResultFilter,
): Promise<FileMetadata[]> {
  const [row] = await selectRows<{ fileIdsJson: string }>(
    database,
    sql`SELECT json_group_array(file_id ORDER BY path) AS fileIdsJson
      FROM results WHERE result_set_id = ${resultSetId} AND ${formatFilter(filter)}`,
  );
  const orderedFileIds = JSON.parse(row?.fileIdsJson ?? '[]') as number[];
  const files: FileMetadata[] = [];
  for (const fileIds of chunk(orderedFileIds, MAX_RESULT_ROW_COUNT)) {
    const batch = await selectRows<FileMetadata>(
      database,
      sql`SELECT path, name, size_bytes AS sizeBytes, modified_at_ms AS modifiedAtMs
        FROM results WHERE result_set_id = ${resultSetId}
          AND file_id IN (SELECT value FROM json_each(${JSON.stringify(fileIds)}))
        ORDER BY path`,
    );
    files.push(...batch);
  }
  return files;
}

export async function syncResults(database: Database, resultSetId: number): Promise<void> {
  // A file that left the index gives NULL for every column, which OR IGNORE skips.
  await runSql(
    database,
    sql`UPDATE OR IGNORE results
      SET (${COPIED_COLUMNS}) = (SELECT ${COPIED_COLUMNS} FROM files WHERE id = file_id)
      WHERE result_set_id = ${resultSetId}`,
  );
  await runSql(
    database,
    sql`DELETE FROM results
      WHERE result_set_id = ${resultSetId} AND file_id NOT IN (SELECT id FROM files)`,
  );
}

export function deleteResults(database: Database, resultSetId: number): Promise<void> {
  return runSql(database, sql`DELETE FROM results WHERE result_set_id = ${resultSetId}`);
}
