/** A function here that rejects has released every result set that it created. */

import type { SearchQuery } from '../../../engine/query/SearchQuery';
import { RESULT_PAGE_SIZE, type ResultView } from '../../../engine/search/ResultView';
import type {
  ResultCounts,
  ResultItem,
  ResultSet,
  SearchEngine,
} from '../../../engine/search/SearchEngine';

export interface LoadedResults {
  readonly resultSet: ResultSet;
  readonly view: ResultView;
  readonly counts: ResultCounts;
  /** The pages loaded so far, from the first one on. */
  readonly items: readonly ResultItem[];
  readonly hasPageError: boolean;
}

interface SearchRequest {
  readonly query: SearchQuery;
  readonly view: ResultView;
  readonly parent: LoadedResults | undefined;
}

interface LoadOptions {
  /** The default is 1. With 0, only the counts are loaded. */
  readonly pageCount?: number;
  readonly signal?: AbortSignal;
}

export function countPages(resultCount: number): number {
  return Math.ceil(resultCount / RESULT_PAGE_SIZE);
}

export async function loadResults(
  resultSet: ResultSet,
  view: ResultView,
  { pageCount = 1, signal }: LoadOptions = {},
): Promise<LoadedResults> {
  const counts = await resultSet.countResults(view.filter);
  const lastPageNumber = Math.min(pageCount, countPages(counts.totalCount));
  const items: ResultItem[] = [];
  for (let pageNumber = 1; pageNumber <= lastPageNumber; pageNumber += 1) {
    items.push(...(await resultSet.getPage(view, pageNumber, signal)));
  }
  return { resultSet, view, counts, items, hasPageError: false };
}

export async function searchFiles(
  searchEngine: SearchEngine,
  { query, view, parent }: SearchRequest,
  options: LoadOptions,
): Promise<LoadedResults> {
  const resultSet = await searchEngine.runSearch(query, {
    parent: parent && { resultSet: parent.resultSet, filter: parent.view.filter },
    signal: options.signal,
  });
  try {
    return await loadResults(resultSet, view, options);
  } catch (error) {
    releaseResults({ resultSet });
    throw error;
  }
}

/** Runs each query of `resultStack` again with its view, within the new results before it. */
export async function repeatSearches(
  searchEngine: SearchEngine,
  resultStack: readonly LoadedResults[],
  options: LoadOptions,
): Promise<LoadedResults[]> {
  const newStack: LoadedResults[] = [];
  try {
    for (const { resultSet, view } of resultStack) {
      const request = { query: resultSet.query, view, parent: newStack.at(-1) };
      newStack.push(await searchFiles(searchEngine, request, options));
    }
    return newStack;
  } catch (error) {
    newStack.forEach(releaseResults);
    throw error;
  }
}

export function releaseResults({ resultSet }: Pick<LoadedResults, 'resultSet'>): void {
  // Releasing fails on a closed connection, whose temporary rows are gone already.
  resultSet.release().catch(() => undefined);
}
