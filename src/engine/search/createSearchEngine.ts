import type { Database } from '../../ports/Database';
import type { TextRange } from '../analysis/TextChunk';
import { QueryError } from '../query/QueryError';
import type { SearchQuery } from '../query/SearchQuery';
import { throwIfAborted } from '../scheduling';
import { createTemporaryTables } from '../storage/search/createTemporaryTables';
import { writeResults } from '../storage/search/writeResults';
import { createQueryCompiler } from './createQueryCompiler';
import { createResultSet } from './createResultSet';
import { readSnippets, type SnippetReader } from './readSnippets';
import { EMPTY_FILTER } from './ResultView';
import type { ResultSet, SearchEngine, SearchOptions } from './SearchEngine';
import { completeWord } from './suggestions/completeWord';
import { suggestCorrection } from './suggestions/suggestCorrection';

/** Shared by all engines, because a new engine replaces one whose index was corrupt. */
let lastResultSetId = 0;

/** `database` is the index's reader connection. */
export function createSearchEngine(database: Database): SearchEngine {
  const compileQuery = createQueryCompiler(database);
  let hasTemporaryTables = false;

  function createSnippetReader(query: SearchQuery): SnippetReader {
    const style = query.syntax === 'grep' ? 'line' : 'context';
    return { database, compiledQuery: compileQuery(query), style };
  }

  async function runSearch(query: SearchQuery, options: SearchOptions = {}): Promise<ResultSet> {
    const { parent, signal } = options;
    const reader = createSnippetReader(query);
    throwIfAborted(signal);
    if (!hasTemporaryTables) {
      await createTemporaryTables(database);
      hasTemporaryTables = true;
    }

    lastResultSetId += 1;
    const id = lastResultSetId;
    const scope = parent ? { resultSetId: parent.resultSet.id, filter: parent.filter } : null;
    const { isPartial } = await writeResults(database, id, scope, async (writer) => {
      const outcome = await reader.compiledQuery.collectMatches(writer, signal);
      throwIfAborted(signal);
      return outcome;
    });
    const isParentPartial = parent?.resultSet.isPartial ?? false;
    return createResultSet({ id, query, isPartial: isPartial || isParentPartial }, reader);
  }

  async function countFiles(query: SearchQuery, signal?: AbortSignal): Promise<number> {
    const resultSet = await runSearch(query, { signal });
    try {
      return (await resultSet.countResults(EMPTY_FILTER)).totalCount;
    } finally {
      await resultSet.release();
    }
  }

  return {
    validateQuery(query) {
      try {
        compileQuery(query);
        return null;
      } catch (error) {
        if (error instanceof QueryError) {
          return error;
        }
        throw error;
      }
    },

    runSearch,

    async countHits(contentId, query, signal) {
      throwIfAborted(signal);
      const compiledQuery = compileQuery(query);
      const knownHitCount = await compiledQuery.lookUpHitCount?.(contentId);
      if (typeof knownHitCount === 'number') {
        return knownHitCount;
      }
      let hitCount = 0;
      for await (const batch of compiledQuery.readHits(contentId, signal)) {
        hitCount += batch.hits.length;
      }
      return hitCount;
    },

    async listSnippets(contentId, query, signal) {
      throwIfAborted(signal);
      return readSnippets(createSnippetReader(query), contentId, signal);
    },

    async listHits(contentId, query, signal, onProgress) {
      throwIfAborted(signal);
      const hits: TextRange[] = [];
      for await (const batch of compileQuery(query).readHits(contentId, signal)) {
        batch.hits.forEach((hit) => hits.push(hit));
        onProgress?.(hits);
      }
      return hits;
    },

    completeWord: (prefix, maxCount, signal) => completeWord(database, prefix, maxCount, signal),

    suggestCorrection: (query, signal) =>
      suggestCorrection(database, query, (corrected) => countFiles(corrected, signal), signal),
  };
}
