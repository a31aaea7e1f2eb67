import { queryNumber } from '../../database/queryNumber';
import { runWithValues } from '../../database/runWithValues';
import type { Database } from '../../ports/Database';
import type { AnalyzedChunk } from '../analysis/TextChunk';
import type { DocumentOutline, DocumentPage } from './IndexReader';
import { CHUNK_SEQUENCE_BITS } from './indexSchema';
import { JSON_LIST, runWithList } from './sqlFragments';

export interface ChunkRow {
  readonly chunkId: number;
  readonly chunk: AnalyzedChunk;
}

/** Selects the chunk IDs of a JSON array of content IDs. */
const CHUNK_ID_LIST = `(SELECT chunks.id FROM json_each(?) CROSS JOIN chunks
  WHERE chunks.id >= value << ${CHUNK_SEQUENCE_BITS}
    AND chunks.id < (value + 1) << ${CHUNK_SEQUENCE_BITS})`;

export function readLastContentId(database: Database): Promise<number> {
  return queryNumber(
    database,
    `SELECT max(seq) FROM (SELECT seq FROM sqlite_sequence WHERE name = 'contents'
       UNION ALL SELECT max(content_id) FROM unlinked_contents)`,
  );
}

/** Lists as unlinked those of `contentIds` that are incomplete. Precedes any insertion of rows. */
export function registerContents(database: Database, contentIds: readonly number[]): Promise<void> {
  return runWithList(
    database,
    `INSERT OR IGNORE INTO unlinked_contents
     SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM contents)`,
    contentIds,
  );
}

export function insertChunks(database: Database, rows: readonly ChunkRow[]): Promise<void> {
  return runWithValues(
    database,
    (
      values,
    ) => `INSERT INTO chunks (id, start_offset, start_line, page_number, folded_characters, text)
      ${values}`,
    rows.map(({ chunkId, chunk }) => [
      chunkId,
      chunk.startOffset,
      chunk.startLine,
      chunk.pageNumber,
      chunk.foldedCharacters,
      chunk.text,
    ]),
  );
}

/** FTS5 starts a new segment whenever a row ID falls, so `rows` should ascend. */
export function insertPostings(database: Database, rows: readonly ChunkRow[]): Promise<void> {
  return runWithValues(
    database,
    (values) => `INSERT INTO chunk_index (rowid, body, boundary) ${values}`,
    rows.map(({ chunkId, chunk }) => [chunkId, chunk.body, chunk.boundary]),
  );
}

export async function insertOutlines(
  database: Database,
  outlines: readonly DocumentOutline[],
): Promise<void> {
  await runWithValues(
    database,
    (values) => `INSERT INTO contents (id, text_length, line_count, chunk_count) ${values}`,
    outlines.map((outline) => [
      outline.contentId,
      outline.textLength,
      outline.lineCount,
      outline.chunkCount,
    ]),
  );
  await runWithValues(
    database,
    (values) =>
      `INSERT INTO pages (content_id, page_number, label, start_offset, start_line) ${values}`,
    outlines.flatMap(({ contentId, pages }) =>
      pages.map((page) => [
        contentId,
        page.pageNumber,
        page.label,
        page.startOffset,
        page.startLine,
      ]),
    ),
  );
}

export async function readOutline(database: Database, contentId: number): Promise<DocumentOutline> {
  const [content] = await database.queryRows<Omit<DocumentOutline, 'pages'>>(
    `SELECT id AS contentId, text_length AS textLength, line_count AS lineCount,
       chunk_count AS chunkCount
     FROM contents WHERE id = ?`,
    [contentId],
  );
  if (!content) {
    throw new RangeError(`Content is not stored: contentId=${contentId}`);
  }
  const pages = await database.queryRows<DocumentPage>(
    `SELECT page_number AS pageNumber, label, start_offset AS startOffset, start_line AS startLine
     FROM pages WHERE content_id = ? ORDER BY page_number`,
    [contentId],
  );
  return { ...content, pages };
}

export async function listUnlinkedContents(
  database: Database,
  ignoredIds: readonly number[],
  maxCount: number,
): Promise<number[]> {
  const rows = await database.queryRows<{ contentId: number }>(
    `SELECT content_id AS contentId FROM unlinked_contents
     WHERE content_id NOT IN ${JSON_LIST} LIMIT ?`,
    [JSON.stringify(ignoredIds), maxCount],
  );
  return rows.map((row) => row.contentId);
}

export async function deleteContents(
  database: Database,
  contentIds: readonly number[],
): Promise<void> {
  const statements = [
    `UPDATE index_state SET unmerged_deletion_count = unmerged_deletion_count +
       (SELECT count(*) FROM chunk_index WHERE rowid IN ${CHUNK_ID_LIST})`,
    `DELETE FROM chunk_index WHERE rowid IN ${CHUNK_ID_LIST}`,
    `DELETE FROM chunks WHERE id IN ${CHUNK_ID_LIST}`,
    `DELETE FROM pages WHERE content_id IN ${JSON_LIST}`,
    `DELETE FROM contents WHERE id IN ${JSON_LIST}`,
    `DELETE FROM unlinked_contents WHERE content_id IN ${JSON_LIST}`,
  ];
  for (const sql of statements) {
    await runWithList(database, sql, contentIds);
  }
}
