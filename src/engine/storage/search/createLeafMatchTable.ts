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
/** The same limit for a leaf whose hits are counted in the text, such as a phrase. */
const MAX_COUNTED_CHUNK_COUNT = 128;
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

export interface CountedText extends Confirmation {
  readonly hitCount: number;
}

/** One search's rows in `leaf_matches`. */
export interface LeafMatchTable {
  insertCandidates(): Promise<void>;
  /** Lists the texts without a hit count, of the positive leaves that select few chunks. */
  listCountableTexts(): Promise<Candidate[]>;
  /** Confirms the texts that have hits, and leaves the others without chunks to verify. */
  saveHitCounts(texts: readonly CountedText[]): Promise<void>;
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

    listCountableTexts: () => listCountableTexts(database, searchId, query),

    saveHitCounts: (texts) =>
      runSql(
        database,
        sql`UPDATE leaf_matches SET is_confirmed = value ->> 'hitCount' > 0,
            frequency = value ->> 'hitCount', hit_count = value ->> 'hitCount',
            first_chunk_id = value ->> 'firstChunkId', candidate_chunk_ids = NULL
          FROM json_each(${JSON.stringify(texts)}) WHERE leaf_matches.id = value ->> 'rowId'`,
      ),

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

async function listCountableTexts(
  database: Database,
  searchId: number,
  { selectors }: LeafQuery,
): Promise<Candidate[]> {
  const leafIndexes = selectors.flatMap(({ isPositive, countedTerm }, index) =>
    isPositive && !countedTerm ? index : [],
  );
  if (leafIndexes.length === 0) {
    return [];
  }
  return selectCandidates(
    database,
    sql`WHERE search_id = ${searchId} AND hit_count IS NULL AND leaf_index IN (
      SELECT leaf_index FROM leaf_matches
      WHERE search_id = ${searchId} AND frequency > 0 AND leaf_index IN (${embedSql(leafIndexes.join())})
      GROUP BY leaf_index HAVING sum(frequency) <= ${MAX_COUNTED_CHUNK_COUNT})`,
  );
}

async function* readCandidates(database: Database, searchId: number): AsyncGenerator<Candidate[]> {
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const candidates = await selectCandidates(
      database,
      sql`WHERE search_id = ${searchId} AND NOT is_confirmed AND id > ${lastRowId}
        ORDER BY id LIMIT ${embedSql(CANDIDATES_PER_READ)}`,
    );
    if (candidates.length > 0) {
      yield candidates;
    }
    lastRowId = candidates[CANDIDATES_PER_READ - 1]?.rowId;
  }
}

async function selectCandidates(database: Database, clauses: SqlFragment): Promise<Candidate[]> {
  const rows = await selectRows<Omit<Candidate, 'chunkIds'> & { chunkIds: string | null }>(
    database,
    sql`SELECT id AS rowId, leaf_index AS leafIndex, matched_name AS name,
        candidate_chunk_ids AS chunkIds
      FROM leaf_matches ${clauses}`,
  );
  return rows.map((row) => ({ ...row, chunkIds: parseChunkIds(row.chunkIds) }));
}

async function listReplacedFileIds(database: Database, searchId: number): Promise<number[]> {
  const rows = await selectRows<{ id: number }>(
    database,
    sql`SELECT DISTINCT files.id FROM leaf_matches CROSS JOIN files ON files.id = file_id
      WHERE search_id = ${searchId} AND files.content_id IS NOT leaf_matches.content_id`,
  );
  return rows.map((row) => row.id);
}
