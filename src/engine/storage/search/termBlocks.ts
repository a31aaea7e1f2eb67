/**
 * `term_blocks` is a copy of the vocabulary in which a term can be found by its infix. `fts5vocab`
 * reads every posting to list the terms, which is slower than scanning the text itself.
 *
 * Invariant: the blocks hold every term of the live contents up to `last_content_id`. They can also
 * hold deleted terms, and the table can be empty.
 */

import type { Database } from '../../../ports/Database';
import { bindOpaquely, selectRows, sql } from './sql';

const TERMS_PER_BLOCK = 500;

/** Uncovered chunks are scanned. A copy is made once they exceed both of these limits. */
const MAX_UNCOVERED_CHUNK_COUNT = 250;
const MAX_UNCOVERED_FRACTION = 0.1;

export interface TermLookup {
  readonly terms: readonly string[];
  /** Later contents can hold other terms that match. */
  readonly lastContentId: number;
}

/** Copies the vocabulary again if enough text is new. `writer` must be inside a transaction. */
export async function refreshTermBlocks(writer: Database): Promise<void> {
  // An unlinked content can be half written, so the coverage ends before the first one.
  const [outdated] = await selectRows<{ lastContentId: number }>(
    writer,
    sql`SELECT max(id) AS lastContentId FROM contents
      WHERE id < coalesce((SELECT min(content_id) FROM unlinked_contents), id + 1)
      HAVING total(chunk_count) FILTER (
        WHERE id > coalesce((SELECT last_content_id FROM term_blocks LIMIT 1), 0)
      ) > max(${MAX_UNCOVERED_CHUNK_COUNT}, total(chunk_count) * ${MAX_UNCOVERED_FRACTION})`,
  );
  if (outdated) {
    await writeTermBlocks(writer, outdated.lastContentId);
  }
}

async function writeTermBlocks(writer: Database, lastContentId: number): Promise<void> {
  await writer.executeScript('DELETE FROM term_blocks');
  // The steps alternate between a block and its last term, so the terms are read once and not sorted.
  await writer.runStatement(
    `WITH RECURSIVE steps (last_term, block) AS (
      SELECT '', NULL
      UNION ALL
      SELECT NULL, (
        SELECT json_group_array(term) FROM (SELECT term FROM terms WHERE term > last_term LIMIT ?)
      )
      FROM steps WHERE last_term IS NOT NULL
      UNION ALL
      SELECT block ->> '$[#-1]', NULL FROM steps WHERE block IS NOT NULL
    )
    INSERT INTO term_blocks (last_content_id, terms)
    SELECT ?, block FROM steps WHERE block IS NOT NULL`,
    [TERMS_PER_BLOCK, lastContentId],
  );
}

/**
 * Finds the terms that match `termGlob`, which is a term with an optional `*` at each end.
 * Returns `null` if there are no blocks, or more than `maxCount` such terms.
 */
export async function lookUpTerms(
  database: Database,
  termGlob: string,
  maxCount: number,
): Promise<TermLookup | null> {
  const blockGlob = `*"${termGlob}"*`.replaceAll('*"*', '*');
  const [row] = await selectRows<{ lastContentId: number; terms: string }>(
    database,
    sql`SELECT last_content_id AS lastContentId, (
        SELECT json_group_array(value) FROM (
          SELECT value FROM term_blocks CROSS JOIN json_each(terms)
          WHERE terms GLOB ${bindOpaquely(blockGlob)} AND value GLOB ${bindOpaquely(termGlob)}
          LIMIT ${bindOpaquely(maxCount + 1)}
        )
      ) AS terms
      FROM term_blocks LIMIT 1`,
  );
  if (!row) {
    return null;
  }
  const terms = JSON.parse(row.terms) as string[];
  return terms.length > maxCount ? null : { terms, lastContentId: row.lastContentId };
}
