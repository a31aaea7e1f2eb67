import type { HistoryEntry } from '../user-data/createSearchHistory';
import { useRuntime } from './RuntimeContext';
import { useShowSnackbar } from './SnackbarContext';
import { useRunAction } from './useRunAction';

/** Returns event handlers that remove history entries, and then show `message` with Undo. */
export function useHistoryRemoval() {
  const { searchHistory } = useRuntime();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();

  function offerUndo(message: string, removedEntries: readonly HistoryEntry[]): void {
    const onPress = () => runAction(() => searchHistory.restoreEntries(removedEntries));
    showSnackbar({ message, action: { label: 'Undo', onPress } });
  }

  return {
    removeEntry: (entry: HistoryEntry, message: string) =>
      runAction(async () => {
        await searchHistory.removeEntry(entry);
        offerUndo(message, [entry]);
      }),
    clearEntries: (message: string) =>
      runAction(async () => {
        const entries = searchHistory.store.getState();
        await searchHistory.clearEntries();
        offerUndo(message, entries);
      }),
  };
}
