import { openRuntime } from '../../src/application/openRuntime';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import type { SearchQuery } from '../../src/engine/query/SearchQuery';
import type { ResultSet, SearchEngine } from '../../src/engine/search/SearchEngine';
import { bindSessionToRuntime } from '../../src/features/search/session/bindSessionToRuntime';
import { createSearchSession } from '../../src/features/search/session/createSearchSession';
import { getCurrentResults } from '../../src/features/search/session/SearchState';
import { createFakePhone } from '../fakes/createFakePhone';
import { addCleanup } from './cleanup';
import { createTestStorage, type FileTree } from './createTestStorage';
import { waitUntil } from './waitUntil';

/** A premium user's search session on a real index of `files`, without any screen. */
export async function createTestSearchSession(files: FileTree) {
  const storage = createTestStorage(files);
  const phone = createFakePhone({ level: 'premium' });
  const runtime = await openRuntime({ ...storage.services, ...phone.services });
  addCleanup(() => runtime.close());
  const { engine, indexManager, searchHistory, subscription } = runtime;
  await subscription.verifyPurchases();
  await indexManager.completeSetup(indexManager.store.getState().settings);
  await runJobToCompletion(engine.indexer, 'update');

  const openResultSets = new Set<ResultSet>();
  const searchEngine = trackResultSets(engine.searchEngine, openResultSets);
  const recordedErrors: unknown[] = [];
  const session = createSearchSession({
    searchEngine,
    searchHistory,
    clock: phone.services.clock,
    recordError: (error) => recordedErrors.push(error),
  });
  addCleanup(bindSessionToRuntime(session, runtime));

  const { getState } = session.store;
  const waitForSearch = () => waitUntil(() => getState().phase !== 'searching');

  function getResults() {
    const results = getCurrentResults(getState());
    if (!results) {
      throw new Error(`Session has no results: phase=${getState().phase}`);
    }
    return results;
  }

  return {
    session,
    runtime,
    phone,
    storage,
    searchEngine,
    recordedErrors,
    getState,
    getResults,
    waitForSearch,
    listNames: () => getResults().items.map((item) => item.name),
    /** The query texts of the result sets that have not been released. */
    listOpenQueries: () => [...openResultSets].map((resultSet) => resultSet.query.text),
    updateIndex: () => runJobToCompletion(engine.indexer, 'update'),
    searchFor: (text: string, options?: Partial<SearchQuery>) => {
      session.submitQuery({ text, ...options });
      return waitForSearch();
    },
  };
}

function trackResultSets(searchEngine: SearchEngine, openResultSets: Set<ResultSet>): SearchEngine {
  return {
    ...searchEngine,
    async runSearch(query, options) {
      const resultSet = await searchEngine.runSearch(query, options);
      openResultSets.add(resultSet);
      return {
        ...resultSet,
        release() {
          openResultSets.delete(resultSet);
          return resultSet.release();
        },
      };
    },
  };
}
