/** The Simple, Logical, Phrase and Proximity syntaxes, which are evaluated on the postings. */

import type { Database } from '../../../ports/Database';
import { parseQuery, type WordQuery } from '../../query/parseQuery';
import type { QueryNode } from '../../query/QueryNode';
import { throwIfAborted } from '../../scheduling';
import { createLeafMatchTable } from '../../storage/search/createLeafMatchTable';
import type { ResultWriter } from '../../storage/search/ResultWriter';
import type { CompiledQuery } from '../CompiledQuery';
import { countCandidateHits } from './countCandidateHits';
import { createHitCountLookup } from './createHitCountLookup';
import { mergeHits } from './createHitMerger';
import { matchText } from './matchLeaves';
import { planQuery, type QueryPlan } from './planQuery';
import { readFirstWordHits, readWordHits } from './readWordHits';
import { verifyCandidates } from './verifyCandidates';

const MATCH_NOTHING: QueryNode = { kind: 'or', operands: [] };

/** Throws `QueryError`. */
export function compileWordQuery(database: Database, query: WordQuery): CompiledQuery {
  const { caseSensitive } = query;
  const plan = planQuery(parseQuery(query) ?? MATCH_NOTHING, caseSensitive);
  return {
    async collectMatches(writer, signal) {
      await collectWordMatches(database, plan, writer, signal);
      return { isPartial: false };
    },
    findNameHits: (name) =>
      mergeHits([matchText({ leaves: plan.positiveLeaves, caseSensitive }, name)]),
    readFirstHits: (locations, signal) => readFirstWordHits(database, plan, locations, signal),
    lookUpHitCount: createHitCountLookup(database, plan),
    readHits: (contentId, signal) => readWordHits(database, plan, contentId, signal),
  };
}

/**
 * One statement selects the candidates of all leaves, so they come from one state of the index. A job
 * can still replace a file before its text is verified. Such a file is evaluated again.
 */
async function collectWordMatches(
  database: Database,
  plan: QueryPlan,
  writer: ResultWriter,
  signal?: AbortSignal,
): Promise<void> {
  const table = await createLeafMatchTable(database, plan, writer.scopeCondition);
  try {
    await table.insertCandidates();
    let needsVerification = true;
    while (needsVerification) {
      await countCandidateHits(database, table, plan, signal);
      const hadCandidates = await verifyCandidates(database, table, plan, signal);
      needsVerification = hadCandidates && (await table.reinsertReplacedFiles());
    }
    throwIfAborted(signal);
    await writer.addSelection(table.selectResults());
  } finally {
    await table.deleteRows();
  }
}
