/** The session's actions that bring its results up to date with the index. */

import type { StoreApi } from 'zustand/vanilla';

import type { SearchEngine } from '../../../engine/search/SearchEngine';
import type { ResultUpdater } from './createResultUpdater';
import type { SearchRunner } from './createSearchRunner';
import { findResultChanges } from './findResultChanges';
import { repeatSearches } from './loadResults';
import { getCurrentResults, type SearchState } from './SearchState';

interface IndexSyncDependencies {
  readonly searchEngine: SearchEngine;
  readonly store: StoreApi<SearchState>;
  readonly runner: SearchRunner;
  readonly updater: ResultUpdater;
}

export function createIndexSync({ searchEngine, store, runner, updater }: IndexSyncDependencies) {
  let checkController = new AbortController();

  function cancelCheck(): void {
    checkController.abort();
    checkController = new AbortController();
  }

  function refreshResults(): void {
    const { resultStack } = store.getState();
    runner.startSearch(0, (signal) => repeatSearches(searchEngine, resultStack, { signal }));
  }

  async function syncResults(): Promise<void> {
    // A check compares counts that the sync is about to change.
    cancelCheck();
    // A running search can have read the index before the change.
    await runner.waitUntilIdle();
    await updater.syncEntries();
  }

  async function checkForChanges(): Promise<void> {
    await syncResults();
    const { resultStack } = store.getState();
    cancelCheck();
    const { signal } = checkController;
    // The user did not ask for this search, and the results stay usable without it.
    const changes = await findResultChanges(searchEngine, resultStack, signal).catch(() => null);
    const results = getCurrentResults(store.getState());
    if (signal.aborted || results?.resultSet !== resultStack.at(-1)?.resultSet) {
      return;
    }
    const isListEmpty = results?.counts.totalCount === 0;
    if (changes && isListEmpty && store.getState().phase === 'ready') {
      refreshResults();
    } else {
      store.setState({ pendingChanges: changes });
    }
  }

  return { refreshResults, syncResults, checkForChanges, cancelCheck };
}
