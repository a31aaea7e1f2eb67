import type { QueryError } from '../../../engine/query/QueryError';
import { buildQuery, type SearchQuery } from '../../../engine/query/SearchQuery';
import type { ResultMode } from '../../../engine/search/ResultView';
import type { LoadedResults } from './loadResults';

/** The results are on screen only in `ready`. Every other phase keeps them, to return to. */
export type SearchPhase = 'ready' | 'editing' | 'searching' | 'stopped' | 'failed';

/** How the results would differ if their query ran again. */
export interface ResultChanges {
  readonly addedCount: number;
  readonly removedCount: number;
}

export interface SearchState {
  /** The field's text and options, which can differ from those of the results. */
  readonly query: SearchQuery;
  readonly queryError: QueryError | null;
  readonly mode: ResultMode;
  readonly phase: SearchPhase;
  /** Each entry was searched within the one before it. The last one is shown. */
  readonly resultStack: readonly LoadedResults[];
  /** How many entries of `resultStack` restrict the next search. At 0 it covers all files. */
  readonly scopeDepth: number;
  readonly pendingChanges: ResultChanges | null;
}

export const INITIAL_SEARCH_STATE: SearchState = {
  query: buildQuery(''),
  queryError: null,
  mode: 'full',
  phase: 'ready',
  resultStack: [],
  scopeDepth: 0,
  pendingChanges: null,
};

export function getCurrentResults(state: SearchState): LoadedResults | undefined {
  return state.resultStack.at(-1);
}

/** Returns the results that the next search is restricted to. */
export function getScopeResults(state: SearchState): LoadedResults | undefined {
  return state.resultStack[state.scopeDepth - 1];
}

/** Returns the index in `resultStack` that system Back returns to, or `null` if there is none. */
export function findBackIndex({ phase, resultStack, scopeDepth }: SearchState): number | null {
  const hasCoveredResults = phase !== 'ready' && resultStack.length > scopeDepth;
  if (hasCoveredResults) {
    return scopeDepth;
  }
  return scopeDepth > 0 ? scopeDepth - 1 : null;
}
