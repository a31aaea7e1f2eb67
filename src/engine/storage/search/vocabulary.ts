/**
 * Reads the index's vocabulary for suggestions. `terms` counts chunks and includes replaced text, so
 * it only proposes terms. `countTermFiles` decides.
 */

import type { Database } from '../../../ports/Database';
import { MIN_INSIDE_NAME_LENGTH } from '../../query/parsePhrase';
import { CHUNK_SEQUENCE_BITS } from '../indexSchema';
import type { Term } from './LeafSelector';
import { selectRows, sql, type SqlFragment } from './sql';

/** Sorts after every character of a term. */
const MAX_CHARACTER = '\u{10ffff}';

export interface TermFileCount {
  readonly term: string;
  readonly fileCount: number;
}

export interface SimilarTermFilter {
  /** Each of these terms qualifies. */
  readonly exactTerms: readonly string[];
  /** So does each term with this prefix whose length and letters are near those of `word`. */
  readonly prefix: string;
  readonly word: string;
  readonly maxDistance: number;
}

/** Lists the terms that start with `prefix`, those in the most chunks first. */
export function listTermsByPrefix(
  database: Database,
  prefix: string,
  maxCount: number,
): Promise<string[]> {
  return selectTerms(
    database,
    sql`SELECT term FROM terms WHERE ${matchTerm({ text: prefix, isPrefix: true })} ORDER BY doc DESC, term LIMIT ${maxCount}`,
  );
}

/** Lists the terms that pass `filter`, those in the most chunks first. */
export function listSimilarTerms(
  database: Database,
  { exactTerms, prefix, word, maxDistance }: SimilarTermFilter,
  maxCount: number,
): Promise<string[]> {
  const letters = JSON.stringify([...new Set(word)]);
  // One edit changes the length by at most one, and removes at most one distinct letter.
  return selectTerms(
    database,
    sql`SELECT term, doc FROM json_each(${JSON.stringify(exactTerms)}) CROSS JOIN terms ON term = value
      UNION
      SELECT term, doc FROM terms
      WHERE ${matchTerm({ text: prefix, isPrefix: true })} AND abs(length(term) - length(${word})) <= ${maxDistance}
      AND (SELECT count(*) FROM json_each(${letters}) WHERE NOT instr(term, value)) <= ${maxDistance}
      ORDER BY doc DESC, term LIMIT ${maxCount}`,
  );
}

/**
 * Counts the files that a search for each term finds, by text or by name. Most files come first,
 * and no count is 0. With a `sharedPrefix` of all terms, the names are searched only once.
 */
export function countTermFiles(
  database: Database,
  terms: readonly string[],
  sharedPrefix = '',
): Promise<TermFileCount[]> {
  return selectRows(
    database,
    sql`WITH names AS MATERIALIZED (
        SELECT id, normalized_name AS name FROM files WHERE instr(normalized_name, ${sharedPrefix})
      ),
      counts AS MATERIALIZED (
        SELECT value AS term, (
          SELECT count(*) FROM (
            SELECT id FROM files WHERE content_id IN (
              SELECT DISTINCT rowid >> ${CHUNK_SEQUENCE_BITS} FROM chunk_index ('"' || value || '"')
            )
            UNION
            SELECT id FROM names WHERE instr(name, value) AND (
              length(value) >= ${MIN_INSIDE_NAME_LENGTH}
              OR ' ' || name || ' ' GLOB '*[^a-z0-9]' || value || '[^a-z0-9]*'
            )
          )
        ) AS fileCount
        FROM json_each(${JSON.stringify(terms)})
      )
      SELECT term, fileCount FROM counts WHERE fileCount > 0 ORDER BY fileCount DESC, term`,
  );
}

/**
 * Reads live chunks that hold each term. The samples start at evenly spaced content IDs, so that one
 * French file does not decide that `the` is written `thé`.
 */
export function readSampleChunks(
  database: Database,
  terms: readonly string[],
  maxCountPerTerm: number,
): Promise<{ term: string; text: string }[]> {
  const fractions = Array.from({ length: maxCountPerTerm }, (_, index) => index / maxCountPerTerm);
  return selectRows(
    database,
    sql`WITH starts AS MATERIALIZED (
        SELECT CAST(min_id + value * (max_id + 1 - min_id) AS INTEGER) AS first_content_id
        FROM json_each(${JSON.stringify(fractions)}),
          (SELECT min(id) AS min_id FROM contents), (SELECT max(id) AS max_id FROM contents)
      )
      SELECT value AS term, text FROM json_each(${JSON.stringify(terms)})
      CROSS JOIN chunks ON chunks.id IN (
        SELECT (
          SELECT chunk_index.rowid FROM chunk_index ('body: "' || value || '"')
          CROSS JOIN files ON content_id = chunk_index.rowid >> ${CHUNK_SEQUENCE_BITS}
          WHERE chunk_index.rowid >= first_content_id << ${CHUNK_SEQUENCE_BITS}
        )
        FROM starts
      )`,
  );
}

/** A condition on the column `term` of a vocabulary table. */
export function matchTerm({ text, isPrefix }: Term): SqlFragment {
  return isPrefix ? sql`term >= ${text} AND term < ${text + MAX_CHARACTER}` : sql`term = ${text}`;
}

async function selectTerms(database: Database, statement: SqlFragment): Promise<string[]> {
  const rows = await selectRows<{ term: string }>(database, statement);
  return rows.map(({ term }) => term);
}
