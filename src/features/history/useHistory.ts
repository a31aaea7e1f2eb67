import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useRootNavigation } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { useShowSnackbar } from '../../state/SnackbarContext';
import { useRunAction } from '../../state/useRunAction';
import type { HistoryEntry } from '../../user-data/createSearchHistory';
import { listHistoryItems } from './listHistoryItems';

export function useHistory() {
  const { searchHistory, services } = useRuntime();
  const navigation = useRootNavigation();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();
  const entries = useStore(searchHistory.store);
  // Renders again whenever the tab opens, so that "Today" is right after midnight.
  useIsFocused();

  function offerUndo(message: string, removedEntries: readonly HistoryEntry[]): void {
    const onPress = () => runAction(() => searchHistory.restoreEntries(removedEntries));
    showSnackbar({ message, action: { label: 'Undo', onPress } });
  }

  return {
    items: listHistoryItems(entries, services.clock.getCurrentTimeMs()),
    openSearchTab: () => navigation.popTo('Tabs', { screen: 'Search' }),
    runEntry: ({ query, mode }: HistoryEntry) =>
      navigation.popTo('Tabs', { screen: 'Search', params: { query, mode } }),
    deleteEntry: (entry: HistoryEntry) =>
      runAction(async () => {
        await searchHistory.removeEntry(entry);
        offerUndo('Search deleted', [entry]);
      }),
    clearEntries: () =>
      runAction(async () => {
        await searchHistory.clearEntries();
        offerUndo('History cleared', entries);
      }),
  };
}
