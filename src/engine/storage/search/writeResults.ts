import type { Database } from '../../../ports/Database';
import type { ResultFilter } from '../../search/ResultView';
import { COPIED_COLUMNS, deleteResults, formatFilter } from './resultRows';
import type { ResultWriter } from './ResultWriter';
import { embedSql, runSql, sql, type SqlFragment } from './sql';

/** The results of an earlier search that pass `filter`. */
interface SearchScope {
  readonly resultSetId: number;
  readonly filter: ResultFilter;
}

/** Lets `collectMatches` fill a result set. If it rejects, no row of the set remains. */
export async function writeResults<Outcome>(
  database: Database,
  resultSetId: number,
  scope: SearchScope | null,
  collectMatches: (writer: ResultWriter) => Promise<Outcome>,
): Promise<Outcome> {
  const scopeCondition = scope ? await insertScope(database, resultSetId, scope) : 'TRUE';
  try {
    return await collectMatches(createResultWriter(database, resultSetId, scopeCondition));
  } catch (error) {
    await deleteResults(database, resultSetId);
    throw error;
  } finally {
    if (scope) {
      await runSql(database, sql`DELETE FROM search_scopes WHERE result_set_id = ${resultSetId}`);
    }
  }
}

/** Copies the scope, because its result set can be released during the search. */
async function insertScope(
  database: Database,
  resultSetId: number,
  scope: SearchScope,
): Promise<string> {
  await runSql(
    database,
    sql`INSERT INTO search_scopes SELECT ${resultSetId}, file_id FROM results
      WHERE result_set_id = ${scope.resultSetId} AND ${formatFilter(scope.filter)}`,
  );
  return `files.id IN (SELECT file_id FROM search_scopes WHERE result_set_id = ${resultSetId})`;
}

function createResultWriter(
  database: Database,
  resultSetId: number,
  scopeCondition: string,
): ResultWriter {
  function addSelection(selection: SqlFragment): Promise<void> {
    return runSql(
      database,
      sql`INSERT OR REPLACE INTO results
          (result_set_id, file_id, content_id, score, first_sequence, hit_count, ${COPIED_COLUMNS})
        SELECT ${resultSetId}, file_id, selection.content_id, score, first_sequence, hit_count,
          ${COPIED_COLUMNS}
        FROM (${selection}) AS selection CROSS JOIN files ON files.id = file_id
        WHERE ${embedSql(scopeCondition)}`,
    );
  }

  return {
    scopeCondition,
    addSelection,
    async addMatches(matches) {
      if (matches.length === 0) {
        return;
      }
      await addSelection(sql`
        SELECT value ->> 'fileId' AS file_id, value ->> 'contentId' AS content_id,
          value ->> 'score' AS score, value ->> 'firstSequence' AS first_sequence,
          value ->> 'hitCount' AS hit_count
        FROM json_each(${JSON.stringify(matches)})`);
    },
  };
}
