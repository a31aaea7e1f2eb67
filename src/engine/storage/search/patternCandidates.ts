/** Lists the files and chunks that a pattern could match, in pages of a bounded size. */

import { range } from 'es-toolkit/math';

import { queryNumber } from '../../../database/queryNumber';
import type { Database } from '../../../ports/Database';
import { TOKENLESS_CHUNK_TERM } from '../../analysis/createBoundaryStage';
import { CHUNK_SEQUENCE_BITS, getChunkId } from '../indexSchema';
import { parseChunkIds } from './readChunks';
import { embedSql, matchAnyGlob, selectRows, sql, type SqlFragment } from './sql';
import type { TermLookup } from './termBlocks';

const FILES_PER_PAGE = 1000;

const FILE_COLUMNS = embedSql(
  'files.id AS fileId, files.content_id AS contentId, modified_at_ms AS modifiedAtMs',
);

export interface CandidateFile {
  readonly fileId: number;
  readonly contentId: number | null;
  readonly modifiedAtMs: number;
}

interface CandidateName extends CandidateFile {
  readonly name: string;
}

export interface CandidateContent extends CandidateFile {
  readonly contentId: number;
  /** Ascending. */
  readonly chunkIds: number[];
}

interface ContentRow extends Omit<CandidateContent, 'chunkIds'> {
  readonly chunkCount: number;
  /** A JSON array; `null` if every chunk is a candidate. */
  readonly chunkIds: string | null;
}

/** Both bounds are inclusive. */
interface ContentIdRange {
  readonly firstId: number;
  readonly lastId: number;
}

/** Yields pages of the files in scope whose name matches one of `globs`. */
export async function* listNameCandidates(
  database: Database,
  scopeCondition: string,
  globs: readonly string[],
): AsyncGenerator<CandidateName[]> {
  let previousId: number | undefined = 0;
  while (previousId !== undefined) {
    const page: CandidateName[] = await selectRows(
      database,
      sql`SELECT ${FILE_COLUMNS}, name FROM files
        WHERE id > ${previousId} AND ${matchAnyGlob(sql`name`, globs)} AND ${embedSql(scopeCondition)}
        ORDER BY id LIMIT ${embedSql(FILES_PER_PAGE)}`,
    );
    yield page;
    previousId = page[FILES_PER_PAGE - 1]?.fileId;
  }
}

/** Yields pages of the contents in scope, narrowed to the chunks with one of `requiredTerms`. */
export async function* listContentCandidates(
  database: Database,
  scopeCondition: string,
  requiredTerms: TermLookup,
): AsyncGenerator<CandidateContent[]> {
  const isNarrowed = sql`files.content_id <= ${requiredTerms.lastContentId}`;
  for (const ids of await listContentIdRanges(database)) {
    const rows = await selectRows<ContentRow>(
      database,
      sql`WITH narrowed AS MATERIALIZED (
          SELECT id >> ${CHUNK_SEQUENCE_BITS} AS content_id, json_group_array(id) AS chunk_ids
          FROM (${selectChunksWithTerms(requiredTerms.terms, ids)}) GROUP BY 1
        )
        SELECT ${FILE_COLUMNS}, 0 AS chunkCount, chunk_ids AS chunkIds
        FROM narrowed CROSS JOIN files USING (content_id)
        WHERE ${isNarrowed} AND ${embedSql(scopeCondition)}
        UNION ALL
        SELECT ${FILE_COLUMNS}, chunk_count, NULL
        FROM files CROSS JOIN contents ON contents.id = content_id
        WHERE content_id BETWEEN ${ids.firstId} AND ${ids.lastId}
        AND NOT ${isNarrowed} AND ${embedSql(scopeCondition)}`,
    );
    yield rows.map((row) => ({
      ...row,
      chunkIds: row.chunkIds
        ? parseChunkIds(row.chunkIds)
        : buildChunkIds(row.contentId, row.chunkCount),
    }));
  }
}

export async function listChunkIds(database: Database, contentId: number): Promise<number[]> {
  const [row] = await selectRows<{ chunkCount: number }>(
    database,
    sql`SELECT chunk_count AS chunkCount FROM contents WHERE id = ${contentId}`,
  );
  return buildChunkIds(contentId, row?.chunkCount ?? 0);
}

export function countChunksWithTerms(
  database: Database,
  terms: readonly string[],
): Promise<number> {
  return queryNumber(database, 'SELECT count(*) FROM chunk_index (?)', [formatAnyTerm(terms)]);
}

/** A term holds no quotation mark. */
function formatAnyTerm(terms: readonly string[]): string {
  return `"${[...terms, TOKENLESS_CHUNK_TERM].join('" OR "')}"`;
}

function buildChunkIds(contentId: number, chunkCount: number): number[] {
  return range(getChunkId(contentId, 0), getChunkId(contentId, chunkCount));
}

function listContentIdRanges(database: Database): Promise<ContentIdRange[]> {
  return selectRows(
    database,
    sql`SELECT min(id) AS firstId, max(id) AS lastId FROM contents GROUP BY id / ${FILES_PER_PAGE}`,
  );
}

/**
 * A substring that starts in a chunk has its terms in the chunk's `body` or `boundary`. The exceptions
 * are a chunk without tokens and one that is cut inside a word.
 */
function selectChunksWithTerms(terms: readonly string[], ids: ContentIdRange): SqlFragment {
  const isInRange = sql`rowid >= ${getChunkId(ids.firstId, 0)} AND rowid < ${getChunkId(ids.lastId + 1, 0)}`;
  return sql`
    SELECT rowid AS id FROM chunk_index (${formatAnyTerm(terms)}) WHERE ${isInRange}
    UNION
    SELECT id FROM chunks INDEXED BY chunks_cut_inside_word
    WHERE folded_characters IS NULL AND ${isInRange}`;
}
