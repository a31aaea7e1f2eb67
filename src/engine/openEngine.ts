import './preloadLibraries';

import type { Database } from '../ports/Database';
import type { EngineServices } from '../ports/Services';
import type { Engine } from './Engine';
import { createIndexer } from './indexing/createIndexer';
import { createSearchEngine } from './search/createSearchEngine';
import type { SearchEngine } from './search/SearchEngine';
import { createIndexReader } from './storage/createIndexReader';
import { openRecoverableIndex, type RecoverableIndex } from './storage/openRecoverableIndex';

/** Creates the index if there is none, and replaces it if it is corrupt. Starts no job. */
export async function openEngine(services: EngineServices): Promise<Engine> {
  const index = await openRecoverableIndex(services.databaseProvider);
  const searchEngine = createRecoverableSearchEngine(index);
  const indexer = await createIndexer(services, index);
  const queryRows: Database['queryRows'] = (...args) => index.getReader().queryRows(...args);

  return {
    indexer,
    indexReader: createIndexReader({ queryRows }),
    searchEngine,
    resetCountStore: index.resetCountStore,
    close: () => indexer.close().finally(index.close),
  };
}

/** A search engine keeps temporary tables on its connection, so each new database needs its own. */
function createRecoverableSearchEngine(index: RecoverableIndex): SearchEngine {
  let engine = createSearchEngine(index.getReader());
  index.resetCountStore.subscribe(() => {
    engine = createSearchEngine(index.getReader());
  });

  return {
    validateQuery: (...args) => engine.validateQuery(...args),
    runSearch: (...args) => engine.runSearch(...args),
    countHits: (...args) => engine.countHits(...args),
    listSnippets: (...args) => engine.listSnippets(...args),
    listHits: (...args) => engine.listHits(...args),
    completeWord: (...args) => engine.completeWord(...args),
    suggestCorrection: (...args) => engine.suggestCorrection(...args),
  };
}
