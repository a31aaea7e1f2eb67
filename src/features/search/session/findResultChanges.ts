import type { SearchEngine } from '../../../engine/search/SearchEngine';
import { releaseResults, repeatSearches, searchFiles, type LoadedResults } from './loadResults';
import type { ResultChanges } from './SearchState';

/** Compares the last entry of `resultStack` with the current index. `null` means no difference. */
export async function findResultChanges(
  searchEngine: SearchEngine,
  resultStack: readonly LoadedResults[],
  signal: AbortSignal,
): Promise<ResultChanges | null> {
  const results = resultStack.at(-1);
  // Two searches that time out differ even if the index is unchanged.
  if (!results || results.resultSet.isPartial) {
    return null;
  }

  const options = { pageCount: 0, signal };
  const newStack = await repeatSearches(searchEngine, resultStack, options);
  newStack.forEach(releaseResults);

  // Totals alone would miss one file that starts to match while another stops.
  const request = { query: results.resultSet.query, view: results.view, parent: results };
  const retainedResults = await searchFiles(searchEngine, request, options);
  releaseResults(retainedResults);

  const retainedCount = retainedResults.counts.totalCount;
  const addedCount = (newStack.at(-1)?.counts.totalCount ?? 0) - retainedCount;
  const removedCount = results.counts.totalCount - retainedCount;
  return addedCount > 0 || removedCount > 0 ? { addedCount, removedCount } : null;
}
