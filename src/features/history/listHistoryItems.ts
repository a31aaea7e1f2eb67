import { groupBy } from 'es-toolkit/array';

import { formatDayHeading } from '../../ui/format';
import { getHistoryEntryKey, type HistoryEntry } from '../../user-data/createSearchHistory';

type HistoryItem =
  | { readonly kind: 'heading'; readonly key: string; readonly label: string }
  | { readonly kind: 'entry'; readonly key: string; readonly entry: HistoryEntry };

/** Puts a heading before the entries of each local day. */
export function listHistoryItems(
  entries: readonly HistoryEntry[],
  currentTimeMs: number,
): HistoryItem[] {
  const entriesByDay = groupBy(entries, (entry) =>
    formatDayHeading(entry.searchedAtMs, currentTimeMs),
  );
  return Object.entries(entriesByDay).flatMap(([label, dayEntries]): HistoryItem[] => [
    { kind: 'heading', key: label, label },
    ...dayEntries.map((entry): HistoryItem => ({
      kind: 'entry',
      key: getHistoryEntryKey(entry),
      entry,
    })),
  ]);
}
