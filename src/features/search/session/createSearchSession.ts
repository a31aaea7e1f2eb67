/** Invariant: a result set is released as soon as it leaves the result stack. */

import { differenceBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';

import { isPatternSyntax, type SearchQuery } from '../../../engine/query/SearchQuery';
import { DEFAULT_VIEW } from '../../../engine/search/ResultView';
import type { SearchEngine } from '../../../engine/search/SearchEngine';
import type { Clock } from '../../../ports/Clock';
import type { SearchHistory } from '../../../user-data/createSearchHistory';
import { createIndexSync } from './createIndexSync';
import { createResultUpdater } from './createResultUpdater';
import { createSearchRunner } from './createSearchRunner';
import { releaseResults, searchFiles } from './loadResults';
import type { QueryOptions, SearchSession } from './SearchSession';
import { INITIAL_SEARCH_STATE, type SearchState } from './SearchState';

interface SearchSessionDependencies {
  readonly searchEngine: SearchEngine;
  readonly searchHistory: Pick<SearchHistory, 'addEntry'>;
  readonly clock: Clock;
  readonly recordError: (error: unknown) => void;
}

export function createSearchSession({
  searchEngine,
  searchHistory,
  clock,
  recordError,
}: SearchSessionDependencies): SearchSession {
  const store = createStore(() => INITIAL_SEARCH_STATE);
  const runner = createSearchRunner(store, recordError);
  const updater = createResultUpdater(store, recordError);
  const { cancelCheck, ...syncActions } = createIndexSync({ searchEngine, store, runner, updater });
  store.subscribe(releaseDroppedResults);

  function interruptSearch(changes: Partial<SearchState>): void {
    runner.cancelSearch();
    store.setState({ phase: 'ready', queryError: null, ...changes });
  }

  function mergeQuery(changes: Partial<SearchQuery>): SearchQuery {
    return { ...store.getState().query, ...changes };
  }

  function submitQuery(changes: Partial<SearchQuery> = {}): void {
    const query = mergeQuery(changes);
    if (isEmptyQuery(query)) {
      return;
    }
    const queryError = searchEngine.validateQuery(query);
    if (queryError) {
      interruptSearch({ query, queryError });
    } else {
      store.setState({ query });
      startSearch(trimQuery(query));
    }
  }

  function startSearch(query: SearchQuery): void {
    const { mode, resultStack, scopeDepth } = store.getState();
    // A filter that outlived its text would hide results of an unrelated search.
    const replacedResults = resultStack[scopeDepth];
    const view =
      replacedResults?.resultSet.query.text === query.text ? replacedResults.view : DEFAULT_VIEW;
    const request = { query, view, parent: resultStack[scopeDepth - 1] };
    runner.startSearch(scopeDepth, async (signal) => [
      await searchFiles(searchEngine, request, { signal }),
    ]);

    // Recording the entry any sooner would reorder the suggestions that are still on screen.
    const entry = { query, mode, searchedAtMs: clock.getCurrentTimeMs() };
    runner
      .waitUntilIdle()
      .then(() => searchHistory.addEntry(entry))
      .catch(recordError);
  }

  function changeOptions(changes: Partial<QueryOptions>): void {
    const { query: previousQuery, phase } = store.getState();
    const query = mergeQuery(changes);
    store.setState({ query });
    if (phase !== 'editing' && !isEqual(query, previousQuery)) {
      submitQuery();
    }
  }

  function clearQueryAtDepth(scopeDepth: number): void {
    interruptSearch({
      query: mergeQuery({ text: '' }),
      resultStack: store.getState().resultStack.slice(0, scopeDepth),
      scopeDepth,
      pendingChanges: null,
    });
  }

  function returnToResults(stackIndex: number): void {
    const { resultStack, pendingChanges } = store.getState();
    const results = resultStack[stackIndex];
    if (results) {
      interruptSearch({
        query: results.resultSet.query,
        resultStack: resultStack.slice(0, stackIndex + 1),
        scopeDepth: stackIndex,
        pendingChanges: results === resultStack.at(-1) ? pendingChanges : null,
      });
    }
  }

  function resetResults(): void {
    cancelCheck();
    interruptSearch({ resultStack: [], scopeDepth: 0, pendingChanges: null });
  }

  return {
    store,
    editQuery: (changes) => interruptSearch({ query: mergeQuery(changes), phase: 'editing' }),
    submitQuery,
    startNewSearch(query, mode) {
      resetResults();
      store.setState({ mode });
      submitQuery(query);
    },
    changeOptions,
    setMode: (mode) => store.setState({ mode }),
    stopSearch: () => interruptSearch({ phase: 'stopped' }),
    retrySearch: () =>
      isEmptyQuery(store.getState().query) ? syncActions.refreshResults() : submitQuery(),
    clearQuery: () => clearQueryAtDepth(store.getState().scopeDepth),
    narrowScope: () => clearQueryAtDepth(store.getState().resultStack.length),
    returnToResults,
    changeView: (changes) => runner.waitUntilIdle().then(() => updater.changeView(changes)),
    loadNextPage: updater.loadNextPage,
    ...syncActions,
    resetResults,
  };
}

function releaseDroppedResults(state: SearchState, previousState: SearchState): void {
  differenceBy(previousState.resultStack, state.resultStack, (entry) => entry.resultSet).forEach(
    releaseResults,
  );
}

function isEmptyQuery(query: SearchQuery): boolean {
  return query.text.trim() === '';
}

/** A space at either end of a pattern is part of it. */
function trimQuery(query: SearchQuery): SearchQuery {
  return isPatternSyntax(query.syntax) ? query : { ...query, text: query.text.trim() };
}
