import type { Database } from '../../../ports/Database';
import {
  LEAF_MATCH_COLUMNS,
  limitCountedTerms,
  selectAllFiles,
  selectNameMatches,
  selectTextMatches,
} from './leafSelections';
import type { LeafCondition, LeafQuery } from './LeafSelector';
import { parseChunkIds } from './readChunks';
import { selectRankedFiles } from './selectRankedFiles';
import { embedSql, runSql, selectRows, sql, uniteSelections, type SqlFragment } from './sql';

/** A more frequent word ranks by its chunks, because counting it would delay the first page. */
const MAX_COUNTED_INSTANCE_COUNT = 20_000;
const CANDIDATES_PER_READ = 512;
/** The `leaf_index` of a row that only makes its file known, for a query such as `NOT draft`. */
const NO_LEAF = -1;

/** A name or a text that can match a leaf. */
export interface Candidate {
  readonly rowId: number;
  readonly leafIndex: number;
  readonly name: string | null;
  /** In order; none for a name. */
  readonly chunkIds: readonly number[];
}

export interface Confirmation {
  readonly rowId: number;
  readonly firstChunkId: number | null;
}

/** One search's rows in `leaf_matches`. */
export interface LeafMatchTable {
  insertCandidates(): Promise<void>;
  /** Yields the unconfirmed rows in batches. */
  readCandidates(): AsyncIterable<Candidate[]>;
  confirmCandidates(confirmations: readonly Confirmation[]): Promise<void>;
  /** Selects the files whose content was replaced again. Returns whether there were any. */
  reinsertReplacedFiles(): Promise<boolean>;
  selectResults(): SqlFragment;
  deleteRows(): Promise<void>;
}

let lastSearchId = 0;

export async function createLeafMatchTable(
  database: Database,
  query: LeafQuery,
  scopeCondition: string,
): Promise<LeafMatchTable> {
  lastSearchId += 1;
  const searchId = lastSearchId;
  const selectors = await limitCountedTerms(database, query.selectors, MAX_COUNTED_INSTANCE_COUNT);

  async function insertCandidates(scope: SqlFragment): Promise<void> {
    const selections = selectors.flatMap((selector, leafIndex) => [
      sql`SELECT ${leafIndex}, * FROM (${selectTextMatches(selector, scope)})`,
      sql`SELECT ${leafIndex}, * FROM (${selectNameMatches(selector, scope)})`,
    ]);
    if (holdsWithoutLeaves(query.condition)) {
      selections.push(sql`SELECT ${NO_LEAF}, * FROM (${selectAllFiles(scope)})`);
    }
    if (selections.length > 0) {
      await runSql(
        database,
        sql`INSERT INTO leaf_matches (search_id, leaf_index, ${LEAF_MATCH_COLUMNS})
          SELECT ${searchId}, * FROM (${uniteSelections(selections)})`,
      );
    }
  }

  return {
    insertCandidates: () => insertCandidates(embedSql(scopeCondition)),
    readCandidates: () => readCandidates(database, searchId),

    confirmCandidates: (confirmations) =>
      runSql(
        database,
        sql`UPDATE leaf_matches SET is_confirmed = TRUE, first_chunk_id = value ->> 'firstChunkId'
          FROM json_each(${JSON.stringify(confirmations)}) WHERE leaf_matches.id = value ->> 'rowId'`,
      ),

    async reinsertReplacedFiles() {
      const fileIds = await listReplacedFileIds(database, searchId);
      if (fileIds.length === 0) {
        return false;
      }
      const replacedFiles = sql`(SELECT value FROM json_each(${JSON.stringify(fileIds)}))`;
      await runSql(
        database,
        sql`DELETE FROM leaf_matches
          WHERE search_id = ${searchId} AND (NOT is_confirmed OR file_id IN ${replacedFiles})`,
      );
      await insertCandidates(sql`files.id IN ${replacedFiles}`);
      return true;
    },

    selectResults: () => selectRankedFiles(searchId, query),
    deleteRows: () => runSql(database, sql`DELETE FROM leaf_matches WHERE search_id = ${searchId}`),
  };
}

function holdsWithoutLeaves(condition: LeafCondition): boolean {
  switch (condition.kind) {
    case 'leaf':
      return false;
    case 'and':
      return condition.operands.every(holdsWithoutLeaves);
    case 'or':
      return condition.operands.some(holdsWithoutLeaves);
    case 'not':
      return !holdsWithoutLeaves(condition.operand);
  }
}

async function* readCandidates(database: Database, searchId: number): AsyncGenerator<Candidate[]> {
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const rows: (Omit<Candidate, 'chunkIds'> & { chunkIds: string | null })[] = await selectRows(
      database,
      sql`SELECT id AS rowId, leaf_index AS leafIndex, matched_name AS name,
          candidate_chunk_ids AS chunkIds
        FROM leaf_matches WHERE search_id = ${searchId} AND NOT is_confirmed AND id > ${lastRowId}
        ORDER BY id LIMIT ${embedSql(CANDIDATES_PER_READ)}`,
    );
    if (rows.length > 0) {
      yield rows.map((row) => ({ ...row, chunkIds: parseChunkIds(row.chunkIds) }));
    }
    lastRowId = rows[CANDIDATES_PER_READ - 1]?.rowId;
  }
}

async function listReplacedFileIds(database: Database, searchId: number): Promise<number[]> {
  const rows = await selectRows<{ id: number }>(
    database,
    sql`SELECT DISTINCT files.id FROM leaf_matches CROSS JOIN files ON files.id = file_id
      WHERE search_id = ${searchId} AND files.content_id IS NOT leaf_matches.content_id`,
  );
  return rows.map((row) => row.id);
}
