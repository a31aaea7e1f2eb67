import type { TextRange } from '../../src/engine/analysis/TextChunk';
import { buildQuery, type SearchQuery } from '../../src/engine/query/SearchQuery';
import { DEFAULT_SORT, EMPTY_FILTER, type ResultFilter } from '../../src/engine/search/ResultView';
import type { ResultItem, SearchEngine } from '../../src/engine/search/SearchEngine';

export function buildPatternQuery(text: string, overrides: Partial<SearchQuery> = {}): SearchQuery {
  return buildQuery(text, { syntax: 'regex', ...overrides });
}

/** Returns the first page of results by relevance, each with all hits in its text. */
export async function searchPattern(
  searchEngine: SearchEngine,
  query: SearchQuery,
  filter: Partial<ResultFilter> = {},
): Promise<(ResultItem & { hits: TextRange[] })[]> {
  const resultSet = await searchEngine.runSearch(query);
  const items = await resultSet.getPage(
    { sort: DEFAULT_SORT, filter: { ...EMPTY_FILTER, ...filter } },
    1,
  );
  await resultSet.release();
  return Promise.all(
    items.map(async (item) => ({
      ...item,
      hits: item.contentId === null ? [] : await searchEngine.listHits(item.contentId, query),
    })),
  );
}
