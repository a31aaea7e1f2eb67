import { queryNumber } from '../../database/queryNumber';
import type { Database } from '../../ports/Database';
import { EXTRACTION_FAILURES, type ExtractionFailure } from '../extraction/ExtractionError';
import type { IndexedFile, IndexReader, IndexStatistics } from './IndexReader';
import { CHUNK_SEQUENCE_BITS, getChunkId } from './indexSchema';
import { FILE_COLUMNS, JSON_LIST } from './sqlFragments';

const SELECT_FILES = `SELECT ${FILE_COLUMNS} FROM files`;

/** The condition of `files_by_skip_reason`. Without it, a query reads every photo's row. */
const NAME_ONLY_CONDITION = `skip_reason <> 'unsupported type'`;
const FAILURE_CONDITION = `${NAME_ONLY_CONDITION} AND skip_reason IN ${JSON_LIST}`;

const SELECT_STATISTICS = `SELECT
  (SELECT count(*) FROM files) AS scannedCount,
  (SELECT count(*) FROM files WHERE content_id IS NOT NULL) AS indexedCount,
  (SELECT count(*) FROM files WHERE ${FAILURE_CONDITION}) AS skippedCount,
  (SELECT count(*) FROM extraction_queue WHERE is_deferred = 0) AS pendingCount,
  (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS sizeOnDiskBytes,
  (SELECT updated_at_ms FROM index_state) AS updatedAtMs`;

const SEQUENCE_MASK = 2 ** CHUNK_SEQUENCE_BITS - 1;
const FAILURES_JSON = JSON.stringify(EXTRACTION_FAILURES);

export function createIndexReader(database: Pick<Database, 'queryRows'>): IndexReader {
  return {
    async hasFiles() {
      return (await queryNumber(database, 'SELECT EXISTS (SELECT 1 FROM files)')) === 1;
    },

    async getStatistics() {
      const rows = await database.queryRows<IndexStatistics>(SELECT_STATISTICS, [FAILURES_JSON]);
      // A SELECT without FROM returns exactly one row.
      return rows[0] as IndexStatistics;
    },

    async findFile(path) {
      const [file] = await database.queryRows<IndexedFile>(`${SELECT_FILES} WHERE path = ?`, [
        path,
      ]);
      return file ?? null;
    },

    listFiles: ({ limit, offset }) =>
      database.queryRows(`${SELECT_FILES} ORDER BY path LIMIT ? OFFSET ?`, [limit, offset]),

    async listNameOnlyPaths(directoryPath) {
      const rows = await database.queryRows<{ path: string }>(
        `SELECT path FROM files
         WHERE directory_id = (SELECT id FROM directories WHERE path = ?) AND ${NAME_ONLY_CONDITION}`,
        [directoryPath],
      );
      return rows.map((row) => row.path);
    },

    async countSkippedFiles() {
      const rows = await database.queryRows<{ failure: ExtractionFailure; fileCount: number }>(
        `SELECT skip_reason AS failure, count(*) AS fileCount FROM files
         WHERE ${FAILURE_CONDITION} GROUP BY skip_reason`,
        [FAILURES_JSON],
      );
      return Object.fromEntries(rows.map((row) => [row.failure, row.fileCount]));
    },

    listSkippedFiles: (failure, { limit, offset }) =>
      database.queryRows(
        `${SELECT_FILES} WHERE ${FAILURE_CONDITION}
         ORDER BY modified_at_ms DESC, path LIMIT ? OFFSET ?`,
        [failure === null ? FAILURES_JSON : JSON.stringify([failure]), limit, offset],
      ),

    async findPageLabels(contentId, pageNumbers) {
      const rows = await database.queryRows<{ pageNumber: number; label: string }>(
        `SELECT page_number AS pageNumber, label FROM pages
         WHERE content_id = ? AND page_number IN ${JSON_LIST} AND label IS NOT NULL`,
        [contentId, JSON.stringify(pageNumbers)],
      );
      return new Map(rows.map((row) => [row.pageNumber, row.label]));
    },

    readChunks: (contentId, firstSequence, maxCount) =>
      database.queryRows(
        `SELECT id & ${SEQUENCE_MASK} AS sequence, start_offset AS startOffset,
           start_line AS startLine, page_number AS pageNumber, text
         FROM chunks WHERE id >= ? AND id < ? ORDER BY id LIMIT ?`,
        [getChunkId(contentId, firstSequence), getChunkId(contentId + 1, 0), maxCount],
      ),

    findChunkSequence: (contentId, offset) =>
      // A binary search, because a scan would read all of a large document's text.
      queryNumber(
        database,
        `WITH RECURSIVE target (text_offset) AS (VALUES (?)),
         bounds (low, high) AS (
           SELECT ?, max(id) FROM chunks WHERE id < ?
           UNION ALL
           SELECT iif(start_offset <= text_offset, id, low), iif(start_offset <= text_offset, high, id - 1)
           FROM bounds, target, chunks WHERE low < high AND id = (low + high + 1) / 2)
         SELECT max(low) & ${SEQUENCE_MASK} FROM bounds`,
        [offset, getChunkId(contentId, 0), getChunkId(contentId + 1, 0)],
      ),
  };
}
