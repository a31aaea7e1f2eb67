import { resolve } from 'node:path';

import * as v from 'valibot';

import { DEFAULT_TOKEN_GAP, QUERY_SYNTAXES } from '../../src/engine/query/SearchQuery';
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

export async function answerSearchRequest(searchEngine: SearchEngine, request: SearchRequest) {
  const startTimeMs = performance.now();
  const { text, syntax, caseSensitive, directoryPrefix } = request;
  const query = { text, syntax, caseSensitive, maxTokenGap: DEFAULT_TOKEN_GAP };
  const filter = {
    ...EMPTY_FILTER,
    directoryPrefix: directoryPrefix ? resolve(directoryPrefix) : null,
  };

  async function getHitCount({ hitCount, contentId }: ResultItem): Promise<number> {
    return hitCount ?? (contentId === null ? 0 : searchEngine.countHits(contentId, query));
  }

  const resultSet = await searchEngine.runSearch(query);
  try {
    const { totalCount } = await resultSet.countResults(filter);
    const items = [];
    for (const item of await resultSet.getPage(
      { sort: DEFAULT_SORT, filter },
      request.resultPageNumber,
    )) {
      const hitCount = request.includeHitCounts ? await getHitCount(item) : null;
      items.push({ path: item.path, score: item.score, hitCount, snippet: item.snippet });
    }
    const elapsedMs = Number((performance.now() - startTimeMs).toFixed(2));
    return { totalCount, isPartial: resultSet.isPartial, elapsedMs, items };
  } finally {
    await resultSet.release();
  }
}
