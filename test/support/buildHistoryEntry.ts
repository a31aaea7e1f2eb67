import { DEFAULT_TOKEN_GAP, type SearchQuery } from '../../src/engine/query/SearchQuery';
import type { HistoryEntry } from '../../src/user-data/createSearchHistory';

type EntryOverrides = Partial<SearchQuery & Omit<HistoryEntry, 'query'>>;

export function buildHistoryEntry(
  text: string,
  { mode = 'full', searchedAtMs = 0, ...queryOverrides }: EntryOverrides = {},
): HistoryEntry {
  const query: SearchQuery = {
    text,
    syntax: 'simple',
    caseSensitive: false,
    maxTokenGap: DEFAULT_TOKEN_GAP,
    ...queryOverrides,
  };
  return { query, mode, searchedAtMs };
}
