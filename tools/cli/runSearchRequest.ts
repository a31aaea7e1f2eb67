import { resolve } from 'node:path';

import * as v from 'valibot';

import {
  buildQuery,
  isPatternSyntax,
  QUERY_SYNTAXES,
  type SearchQuery,
} from '../../src/engine/query/SearchQuery';
import { AbortError } from '../../src/engine/scheduling';
import { PATTERN_TIMEOUT_MS } from '../../src/engine/search/regex/compilePatternQuery';
import { DEFAULT_SORT, EMPTY_FILTER } from '../../src/engine/search/ResultView';
import type { ResultItem, SearchEngine } from '../../src/engine/search/SearchEngine';

export const searchRequestSchema = v.object({
  text: v.string(),
  syntax: v.optional(v.picklist(QUERY_SYNTAXES), 'simple'),
  caseSensitive: v.optional(v.boolean(), false),
  resultPageNumber: v.optional(v.pipe(v.number(), v.safeInteger(), v.minValue(1)), 1),
  directoryPrefix: v.nullish(v.string(), null),
  includeHitCounts: v.optional(v.boolean(), true),
});

type SearchRequest = v.InferOutput<typeof searchRequestSchema>;

export async function runSearchRequest(searchEngine: SearchEngine, request: SearchRequest) {
  const startTimeMs = performance.now();
  const { text, syntax, caseSensitive, directoryPrefix } = request;
  const query = buildQuery(text, { syntax, caseSensitive });
  const filter = {
    ...EMPTY_FILTER,
    directoryPrefix: directoryPrefix ? resolve(directoryPrefix) : null,
  };
  // The timeout of a pattern covers the whole response.
  const signal = isPatternSyntax(syntax) ? AbortSignal.timeout(PATTERN_TIMEOUT_MS) : undefined;

  const resultSet = await searchEngine.runSearch(query);
  try {
    const { totalCount } = await resultSet.countResults(filter);
    const items = [];
    for (const item of await resultSet.getPage(
      { sort: DEFAULT_SORT, filter },
      request.resultPageNumber,
    )) {
      const hitCount = request.includeHitCounts
        ? await getHitCount(searchEngine, item, query, signal)
        : null;
      items.push({ path: item.path, score: item.score, hitCount, snippet: item.snippet });
    }
    const lacksHitCount = request.includeHitCounts && items.some((item) => item.hitCount === null);
    const elapsedMs = Number((performance.now() - startTimeMs).toFixed(2));
    return { totalCount, isPartial: resultSet.isPartial || lacksHitCount, elapsedMs, items };
  } finally {
    await resultSet.release();
  }
}

/** Returns `null` if `signal` aborts the count. */
async function getHitCount(
  searchEngine: SearchEngine,
  { hitCount, contentId }: ResultItem,
  query: SearchQuery,
  signal: AbortSignal | undefined,
): Promise<number | null> {
  try {
    return (
      hitCount ?? (contentId === null ? 0 : await searchEngine.countHits(contentId, query, signal))
    );
  } catch (error) {
    if (error instanceof AbortError) {
      return null;
    }
    throw error;
  }
}
