/** Runs one search at a time. Only the latest one can change the state. */

import type { StoreApi } from 'zustand/vanilla';

import { releaseResults, type LoadedResults } from './loadResults';
import type { SearchState } from './SearchState';

type Search = (signal: AbortSignal) => Promise<readonly LoadedResults[]>;

export interface SearchRunner {
  /** The results of `search` replace the entries of the result stack from `startIndex` on. */
  startSearch(startIndex: number, search: Search): void;
  cancelSearch(): void;
  waitUntilIdle(): Promise<void>;
}

export function createSearchRunner(
  store: StoreApi<SearchState>,
  recordError: (error: unknown) => void,
): SearchRunner {
  let controller = new AbortController();
  let latestRun = Promise.resolve();

  function cancelSearch(): void {
    controller.abort();
    controller = new AbortController();
  }

  async function runSearch(startIndex: number, search: Search, signal: AbortSignal): Promise<void> {
    try {
      const newEntries = await search(signal);
      if (signal.aborted) {
        newEntries.forEach(releaseResults);
        return;
      }
      store.setState(({ resultStack }) => ({
        phase: 'ready',
        resultStack: [...resultStack.slice(0, startIndex), ...newEntries],
        pendingChanges: null,
      }));
    } catch (error) {
      if (!signal.aborted) {
        recordError(error);
        store.setState({ phase: 'failed' });
      }
    }
  }

  return {
    startSearch(startIndex, search) {
      cancelSearch();
      store.setState({ phase: 'searching', queryError: null });
      latestRun = runSearch(startIndex, search, controller.signal);
    },
    cancelSearch,
    async waitUntilIdle() {
      let awaitedRun;
      while (awaitedRun !== latestRun) {
        awaitedRun = latestRun;
        await awaitedRun;
      }
    },
  };
}
