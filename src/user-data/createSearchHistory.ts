import { differenceBy } from 'es-toolkit/array';
import * as v from 'valibot';

import {
  MAX_QUERY_LENGTH,
  MAX_TOKEN_GAP,
  MIN_TOKEN_GAP,
  QUERY_SYNTAXES,
  type SearchQuery,
} from '../engine/query/SearchQuery';
import type { ReadonlyStore } from '../engine/ReadonlyStore';
import { RESULT_MODES, type ResultMode } from '../engine/search/ResultView';
import type { UserData } from './openUserData';
import type { RecordDefinition } from './PersistedRecord';

export const MAX_HISTORY_LENGTH = 100;

export interface HistoryEntry {
  readonly query: SearchQuery;
  readonly mode: ResultMode;
  readonly searchedAtMs: number;
}

export interface SearchHistory {
  /** Newest first. */
  readonly store: ReadonlyStore<readonly HistoryEntry[]>;

  /** Puts `entry` at the top, in place of an entry with the same text and syntax. */
  addEntry(entry: HistoryEntry): Promise<void>;

  removeEntry(entry: HistoryEntry): Promise<void>;

  /** Undoes a removal. A query that has been searched again since keeps its newer entry. */
  restoreEntries(entries: readonly HistoryEntry[]): Promise<void>;

  clearEntries(): Promise<void>;
}

const historyEntrySchema = v.object({
  query: v.object({
    text: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_QUERY_LENGTH)),
    syntax: v.picklist(QUERY_SYNTAXES),
    caseSensitive: v.boolean(),
    maxTokenGap: v.pipe(
      v.number(),
      v.integer(),
      v.minValue(MIN_TOKEN_GAP),
      v.maxValue(MAX_TOKEN_GAP),
    ),
  }),
  mode: v.picklist(RESULT_MODES),
  searchedAtMs: v.number(),
});

const HISTORY_RECORD: RecordDefinition<readonly HistoryEntry[]> = {
  key: 'history',
  // One invalid entry does not discard the others.
  schema: v.pipe(
    v.array(v.unknown()),
    v.transform((entries) => entries.filter((entry) => v.is(historyEntrySchema, entry))),
  ),
  defaultValue: [],
};

/** Identifies an entry within the history. */
export function getHistoryEntryKey({ query }: HistoryEntry): string {
  return `${query.syntax}:${query.text}`;
}

export function createSearchHistory(userData: UserData): SearchHistory {
  const record = userData.openRecord(HISTORY_RECORD);

  return {
    store: record.store,
    addEntry: (entry) =>
      record.updateValue((entries) =>
        [entry, ...omitEntries(entries, [entry])].slice(0, MAX_HISTORY_LENGTH),
      ),
    removeEntry: (entry) => record.updateValue((entries) => omitEntries(entries, [entry])),
    restoreEntries: (restoredEntries) =>
      record.updateValue((entries) =>
        [...entries, ...omitEntries(restoredEntries, entries)]
          .sort((first, second) => second.searchedAtMs - first.searchedAtMs)
          .slice(0, MAX_HISTORY_LENGTH),
      ),
    clearEntries: () => record.updateValue(() => []),
  };
}

function omitEntries(
  entries: readonly HistoryEntry[],
  omittedEntries: readonly HistoryEntry[],
): HistoryEntry[] {
  return differenceBy(entries, omittedEntries, getHistoryEntryKey);
}
