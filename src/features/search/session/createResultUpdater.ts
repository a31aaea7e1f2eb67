/**
 * Changes entries of the result stack without searching again. Updates run one at a time, so a page
 * is never appended to rows of another order or of an earlier state of the set. None rejects.
 */

import { isEqual } from 'es-toolkit/predicate';
import type { StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../../../database/createTaskQueue';
import type { ResultView } from '../../../engine/search/ResultView';
import type { ResultSet } from '../../../engine/search/SearchEngine';
import { countPages, loadResults, type LoadedResults } from './loadResults';
import { getCurrentResults, type SearchState } from './SearchState';

type Update = (results: LoadedResults) => Promise<LoadedResults>;

export type ResultUpdater = ReturnType<typeof createResultUpdater>;

export function createResultUpdater(
  store: StoreApi<SearchState>,
  recordError: (error: unknown) => void,
) {
  const runTask = createTaskQueue();

  function findEntry(resultSet: ResultSet): LoadedResults | undefined {
    return store.getState().resultStack.find((entry) => entry.resultSet === resultSet);
  }

  function replaceEntry(results: LoadedResults): void {
    store.setState(({ resultStack }) => ({
      resultStack: resultStack.map((entry) =>
        entry.resultSet === results.resultSet ? results : entry,
      ),
    }));
  }

  function updateEntry({ resultSet }: LoadedResults, update: Update): Promise<void> {
    return runTask(async () => {
      const results = findEntry(resultSet);
      if (results) {
        replaceEntry(await update(results));
      }
    }).catch((error: unknown) => {
      if (findEntry(resultSet)) {
        recordError(error);
        store.setState(({ phase }) => ({ phase: phase === 'ready' ? 'failed' : phase }));
      }
    });
  }

  async function updateCurrentEntry(update: Update): Promise<void> {
    const results = getCurrentResults(store.getState());
    if (results) {
      await updateEntry(results, update);
    }
  }

  return {
    loadNextPage: () => updateCurrentEntry(appendNextPage),

    changeView: (changes: Partial<ResultView>) =>
      updateCurrentEntry(async (results) => {
        const view = { ...results.view, ...changes };
        return isEqual(view, results.view) ? results : loadResults(results.resultSet, view);
      }),

    syncEntries: () =>
      Promise.all(store.getState().resultStack.map((entry) => updateEntry(entry, syncEntry))),
  };
}

async function appendNextPage(results: LoadedResults): Promise<LoadedResults> {
  const { resultSet, view, counts, items } = results;
  if (items.length >= counts.totalCount) {
    return results;
  }
  try {
    const pageItems = await resultSet.getPage(view, countPages(items.length) + 1);
    return { ...results, items: [...items, ...pageItems], hasPageError: false };
  } catch {
    return { ...results, hasPageError: true };
  }
}

/** Loads as many pages as before, so that the list keeps its scroll position. */
async function syncEntry({ resultSet, view, items }: LoadedResults): Promise<LoadedResults> {
  await resultSet.syncWithIndex();
  return loadResults(resultSet, view, { pageCount: Math.max(countPages(items.length), 1) });
}
