import type { SearchQuery } from '../../../engine/query/SearchQuery';
import type { ReadonlyStore } from '../../../engine/ReadonlyStore';
import type { ResultMode, ResultView } from '../../../engine/search/ResultView';
import type { SearchState } from './SearchState';

export type QueryOptions = Omit<SearchQuery, 'text'>;

/** The state of the Search tab and its sheets. No action rejects: a failure becomes state. */
export interface SearchSession {
  readonly store: ReadonlyStore<SearchState>;

  /** Changes the field without searching, and cancels a running search. */
  readonly editQuery: (changes: Partial<SearchQuery>) => void;
  /** An empty query does nothing, and an invalid one sets `queryError` and keeps the results. */
  readonly submitQuery: (changes?: Partial<SearchQuery>) => void;
  /** Searches all files, without a sort or a filter. */
  readonly startNewSearch: (query: SearchQuery, mode: ResultMode) => void;
  /** Searches again, unless the text is still being edited. */
  readonly changeOptions: (changes: Partial<QueryOptions>) => void;
  readonly setMode: (mode: ResultMode) => void;
  readonly stopSearch: () => void;
  /** Follows a stopped or failed search. */
  readonly retrySearch: () => void;
  /** Empties the field and drops its results. The scope stays. */
  readonly clearQuery: () => void;

  /** Makes the current results the scope of the next search. */
  readonly narrowScope: () => void;
  /** Shows the entry at `stackIndex` with its query, and drops the entries after it. */
  readonly returnToResults: (stackIndex: number) => void;

  readonly changeView: (changes: Partial<ResultView>) => Promise<void>;
  readonly loadNextPage: () => Promise<void>;

  /** Follows moved, modified and deleted files. Adds no result. */
  readonly syncResults: () => Promise<void>;
  /** Also looks for new results. They fill an empty list, and otherwise set `pendingChanges`. */
  readonly checkForChanges: () => Promise<void>;
  /** Runs the queries of the result stack again, with their sorts and filters. */
  readonly refreshResults: () => void;
  /** Drops all results. The field keeps its text. */
  readonly resetResults: () => void;
}
