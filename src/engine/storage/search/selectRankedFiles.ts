import { CHUNK_SEQUENCE_BITS } from '../indexSchema';
import type { LeafCondition, LeafQuery } from './LeafSelector';
import { embedSql, joinConditions, sql, type SqlFragment } from './sql';

const BM25_K1 = 1.2;
const BM25_B = 0.75;
export const NAME_BONUS = 2;

/**
 * Combines the confirmed rows of `leaf_matches` into one row per result, for `ResultWriter`.
 *
 * The score is BM25 with a file as the document and its length in characters. FTS5's `bm25()` would
 * rank chunks, and its totals do not fall when rows of a contentless table are deleted.
 */
export function selectRankedFiles(searchId: number, query: LeafQuery): SqlFragment {
  const positiveIndexes = query.selectors.flatMap(({ isPositive }, index) =>
    isPositive ? index : [],
  );
  const positiveOnly = embedSql(`FILTER (WHERE leaf_index IN (${positiveIndexes.join()}))`);
  return sql`
    WITH matches AS NOT MATERIALIZED (
      SELECT * FROM leaf_matches WHERE search_id = ${searchId} AND is_confirmed
    ),
    corpus AS MATERIALIZED (
      SELECT count(*) AS file_count, avg(text_length) AS average_length
      FROM contents CROSS JOIN files ON files.content_id = contents.id
    ),
    weights AS MATERIALIZED (
      SELECT leaf_index, average_length,
        ln(1 + (max(file_count - count(*), 0) + 0.5) / (count(*) + 0.5)) AS idf
      FROM corpus CROSS JOIN matches WHERE frequency IS NOT NULL GROUP BY leaf_index
    )
    SELECT file_id, content_id,
      total(
        idf * frequency * (${BM25_K1} + 1)
          / (frequency + ${BM25_K1} * (1 - ${BM25_B} + ${BM25_B} * text_length / average_length))
      ) ${positiveOnly} + ${NAME_BONUS} * (count(matched_name) ${positiveOnly} > 0) AS score,
      min(first_chunk_id) ${positiveOnly} % ${2 ** CHUNK_SEQUENCE_BITS} AS first_sequence,
      CASE
        WHEN max(hit_count IS NULL) ${positiveOnly} THEN NULL
        WHEN ${Number(query.hasDisjointHits)} OR count(frequency) ${positiveOnly} <= 1
          THEN coalesce(sum(hit_count) ${positiveOnly}, 0)
      END AS hit_count
    FROM matches LEFT JOIN weights USING (leaf_index)
    GROUP BY file_id
    HAVING ${formatCondition(query.condition)}`;
}

function formatCondition(condition: LeafCondition): SqlFragment {
  switch (condition.kind) {
    case 'leaf':
      return embedSql(`max(leaf_index = ${condition.leafIndex})`);
    case 'and':
      return joinConditions(condition.operands.map(formatCondition), 'AND');
    case 'or':
      return joinConditions(condition.operands.map(formatCondition), 'OR');
    case 'not':
      return sql`NOT ${formatCondition(condition.operand)}`;
  }
}
