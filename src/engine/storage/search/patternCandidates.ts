/** Lists the files and chunks that a pattern could match. Each statement reads a bounded range. */

import type { Database } from '../../../ports/Database';
import { CHUNK_SEQUENCE_BITS, getChunkId } from '../indexSchema';
import { embedSql, joinConditions, selectRows, sql, type SqlFragment } from './sql';

const FILES_PER_PAGE = 2000;

/** The condition of the index `chunks_ending_mid_line`. As a blob, the text needs no decoding. */
export const ENDS_MID_LINE = embedSql(`substr(CAST(text AS BLOB), -1) <> x'0a'`);

export interface CandidateFile {
  readonly fileId: number;
  readonly contentId: number | null;
  readonly modifiedAtMs: number;
}

export interface CandidateContent extends CandidateFile {
  readonly contentId: number;
  readonly chunkCount: number;
}

export function matchAnyGlob(column: string, globs: readonly string[]): SqlFragment {
  return joinConditions(
    globs.map((glob) => sql`${embedSql(column)} GLOB ${glob}`),
    'OR',
  );
}

/** Yields pages, possibly empty, of the files in scope whose name matches one of `globs`. */
export async function* listNameCandidates(
  database: Database,
  scopeCondition: string,
  globs: readonly string[],
): AsyncGenerator<(CandidateFile & { readonly name: string })[]> {
  let previousId = 0;
  let lastId = await findLastIdOfPage(database, previousId);
  while (lastId !== null) {
    yield await selectRows(
      database,
      sql`SELECT id AS fileId, content_id AS contentId, modified_at_ms AS modifiedAtMs, name
        FROM files WHERE id > ${previousId} AND id <= ${lastId}
        AND ${matchAnyGlob('name', globs)} AND (${embedSql(scopeCondition)})`,
    );
    previousId = lastId;
    lastId = await findLastIdOfPage(database, previousId);
  }
}

async function findLastIdOfPage(database: Database, previousId: number): Promise<number | null> {
  const [row] = await selectRows<{ lastId: number | null }>(
    database,
    sql`SELECT max(id) AS lastId
      FROM (SELECT id FROM files WHERE id > ${previousId} ORDER BY id LIMIT ${FILES_PER_PAGE})`,
  );
  return row?.lastId ?? null;
}

/** Yields pages of the contents of the files in scope, by ascending content ID. */
export async function* listContents(
  database: Database,
  scopeCondition: string,
): AsyncGenerator<CandidateContent[]> {
  let page: CandidateContent[] = [];
  do {
    page = await selectRows(
      database,
      sql`SELECT id AS fileId, content_id AS contentId, modified_at_ms AS modifiedAtMs,
          (SELECT chunk_count FROM contents WHERE contents.id = content_id) AS chunkCount
        FROM files
        WHERE content_id > ${page.at(-1)?.contentId ?? 0} AND (${embedSql(scopeCondition)})
        ORDER BY content_id LIMIT ${FILES_PER_PAGE}`,
    );
    yield page;
  } while (page.length === FILES_PER_PAGE);
}

export async function countChunks(database: Database, contentId: number): Promise<number> {
  const [row] = await selectRows<{ chunkCount: number }>(
    database,
    sql`SELECT chunk_count AS chunkCount FROM contents WHERE id = ${contentId}`,
  );
  return row?.chunkCount ?? 0;
}

/**
 * Lists, in order, the IDs of the chunks that hold one of `terms`. It adds the chunks on both sides
 * of a cut inside a line, where the index does not show every substring.
 */
export async function listChunkIdsWithTerms(
  database: Database,
  terms: readonly string[],
  contentIds: { readonly first: number; readonly last: number },
): Promise<number[]> {
  const firstId = getChunkId(contentIds.first, 0);
  const lastId = getChunkId(contentIds.last + 1, 0) - 1;
  // A term holds no quotation mark, and the empty phrase matches nothing.
  const expression = `"${terms.join('" OR "')}"`;
  const [row] = await selectRows<{ chunkIds: string }>(
    database,
    sql`WITH cuts AS (
        SELECT id FROM chunks INDEXED BY chunks_ending_mid_line
        WHERE ${ENDS_MID_LINE} AND id BETWEEN ${firstId} AND ${lastId}
        AND id + 1 < (
          SELECT (contents.id << ${CHUNK_SEQUENCE_BITS}) + chunk_count FROM contents
          WHERE contents.id = chunks.id >> ${CHUNK_SEQUENCE_BITS}
        )
      )
      SELECT json_group_array(id ORDER BY id) AS chunkIds FROM (
        SELECT rowid AS id FROM chunk_index (${expression})
        WHERE rowid BETWEEN ${firstId} AND ${lastId}
        UNION SELECT id FROM cuts
        UNION SELECT id + 1 FROM cuts
      )`,
  );
  return JSON.parse(row?.chunkIds ?? '[]') as number[];
}
