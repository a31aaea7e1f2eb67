/** The SELECT statements of one leaf: its chunks, its files by text, and its files by name. */

import type { Database } from '../../../ports/Database';
import { CHUNK_SEQUENCE_BITS, getChunkId } from '../indexSchema';
import type { LeafSelector, TextFilter } from './LeafSelector';
import { parseChunkIds } from './readChunks';
import {
  bindOpaquely,
  embedSql,
  joinConditions,
  selectRows,
  sql,
  uniteSelections,
  type SqlFragment,
} from './sql';
import { matchTerm } from './vocabulary';

const SEQUENCE_BITS = embedSql(CHUNK_SEQUENCE_BITS);

/** The columns of `leaf_matches` that the selections of files return, in order. */
export const LEAF_MATCH_COLUMNS = embedSql(`file_id, content_id, is_confirmed, matched_name,
  text_length, frequency, hit_count, first_chunk_id, candidate_chunk_ids`);

/** Removes `countedTerm` from the selectors of words with more than `maxInstanceCount`. */
export async function limitCountedTerms(
  database: Database,
  selectors: readonly LeafSelector[],
  maxInstanceCount: number,
): Promise<readonly LeafSelector[]> {
  // A running sum ends the scan of a short prefix's terms at the limit.
  const selections = selectors.flatMap(({ countedTerm }, leafIndex) =>
    countedTerm
      ? sql`SELECT ${leafIndex} AS leafIndex FROM (
          SELECT sum(cnt) OVER (ROWS UNBOUNDED PRECEDING) AS instance_count
          FROM terms WHERE ${matchTerm(countedTerm)}
        ) WHERE instance_count > ${maxInstanceCount} LIMIT 1`
      : [],
  );
  if (selections.length === 0) {
    return selectors;
  }
  const rows = await selectRows<{ leafIndex: number }>(database, uniteSelections(selections));
  return selectors.map((selector, leafIndex) =>
    rows.some((row) => row.leafIndex === leafIndex) ? { ...selector, countedTerm: null } : selector,
  );
}

export function selectTextMatches(selector: LeafSelector, scope: SqlFragment): SqlFragment {
  return sql`
    SELECT files.id, files.content_id, ${Number(selector.isExact)}, NULL,
      contents.text_length, frequency, hit_count, first_chunk_id, chunk_ids
    FROM (${selectContentFrequencies(selector)}) AS matches
    CROSS JOIN files ON files.content_id = matches.content_id
    CROSS JOIN contents ON contents.id = matches.content_id
    WHERE ${scope}`;
}

export function selectNameMatches({ nameFilter }: LeafSelector, scope: SqlFragment): SqlFragment {
  return sql`
    SELECT id, content_id, ${Number(nameFilter.isExact)}, name, NULL, NULL, 0, NULL, NULL
    FROM files
    WHERE instr(normalized_name, ${nameFilter.substring})
      AND ' ' || normalized_name || ' ' GLOB ${bindOpaquely(nameFilter.glob)} AND ${scope}`;
}

export function selectAllFiles(scope: SqlFragment): SqlFragment {
  return sql`SELECT id, content_id, TRUE, NULL, NULL, NULL, 0, NULL, NULL FROM files WHERE ${scope}`;
}

/** Lists in order the chunks of a content in which a match of one of `selectors` can be anchored. */
export async function listCandidateChunkIds(
  database: Database,
  selectors: readonly LeafSelector[],
  contentId: number,
): Promise<number[]> {
  if (selectors.length === 0) {
    return [];
  }
  // The text of a file that was opened outside the index has no postings.
  const unindexedChunks = sql`
    SELECT id FROM chunks WHERE NOT EXISTS (SELECT 1 FROM files WHERE content_id = ${contentId})`;
  const selections = [...selectors.map(selectChunkIds), unindexedChunks].map(
    (selection) => sql`
      SELECT id FROM (${selection})
      WHERE id >= ${getChunkId(contentId, 0)} AND id < ${getChunkId(contentId + 1, 0)}`,
  );
  const [row] = await selectRows<{ chunkIds: string }>(
    database,
    sql`SELECT json_group_array(DISTINCT id) AS chunkIds FROM (${uniteSelections(selections)})`,
  );
  return parseChunkIds(row?.chunkIds ?? null);
}

/** Sums the instances of the selectors' `countedTerm`, by the ID of each searchable content. */
export async function countTermInstances(
  database: Database,
  selectors: readonly LeafSelector[],
): Promise<Partial<Record<number, number>>> {
  const [row] = await selectRows<{ counts: string }>(
    database,
    sql`SELECT json_group_object(content_id, hit_count) AS counts FROM (
      SELECT content_id, sum(hit_count) AS hit_count
      FROM (${uniteSelections(selectors.map(selectContentFrequencies))})
      CROSS JOIN files USING (content_id)
      GROUP BY content_id)`,
  );
  return JSON.parse(row?.counts ?? '{}') as Record<number, number>;
}

function selectContentFrequencies(selector: LeafSelector): SqlFragment {
  const { countedTerm } = selector;
  if (countedTerm) {
    return sql`
      SELECT doc >> ${SEQUENCE_BITS} AS content_id, count(*) AS frequency, count(*) AS hit_count,
        min(doc) AS first_chunk_id, NULL AS chunk_ids
      FROM term_instances
      WHERE ${matchTerm(countedTerm)} AND col = 'body'
      GROUP BY 1`;
  }
  return sql`
    SELECT id >> ${SEQUENCE_BITS} AS content_id, count(*) AS frequency, NULL AS hit_count,
      min(id) AS first_chunk_id, json_group_array(id) AS chunk_ids
    FROM (${selectChunkIds(selector)})
    GROUP BY 1`;
}

function selectChunkIds({ matchExpression, textFilter }: LeafSelector): SqlFragment {
  const condition = textFilter ? formatTextFilter(textFilter) : sql`TRUE`;
  if (matchExpression === null) {
    return sql`SELECT id FROM chunks WHERE ${condition}`;
  }
  const chunksJoin = textFilter ? sql`CROSS JOIN chunks ON chunks.id = chunk_index.rowid` : sql``;
  return sql`
    SELECT chunk_index.rowid AS id FROM chunk_index ${chunksJoin}
    WHERE chunk_index MATCH ${matchExpression} AND ${condition}`;
}

function formatTextFilter({
  literalGlob,
  anyCharacterGlob,
  characterGlobs,
}: TextFilter): SqlFragment {
  const hasEveryCharacter = joinConditions(
    characterGlobs.map(
      (glob) =>
        sql`(folded_characters GLOB ${bindOpaquely(glob)} OR text GLOB ${bindOpaquely(glob)})`,
    ),
    'AND',
  );
  return sql`(folded_characters IS NULL OR text GLOB ${bindOpaquely(literalGlob)}
    OR (folded_characters GLOB ${bindOpaquely(anyCharacterGlob)} AND ${hasEveryCharacter}))`;
}
