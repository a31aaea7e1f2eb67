import { buildQuery, type SearchQuery } from '../../src/engine/query/SearchQuery';
import type { HistoryEntry } from '../../src/user-data/createSearchHistory';

type EntryOverrides = Partial<SearchQuery & Omit<HistoryEntry, 'query'>>;

export function buildHistoryEntry(
  text: string,
  { mode = 'full', searchedAtMs = 0, ...queryOverrides }: EntryOverrides = {},
): HistoryEntry {
  return { query: buildQuery(text, queryOverrides), mode, searchedAtMs };
}
