import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useRootNavigation } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { useHistoryRemoval } from '../../state/useHistoryRemoval';
import type { HistoryEntry } from '../../user-data/createSearchHistory';
import { listHistoryItems } from './listHistoryItems';

export function useHistory() {
  const { searchHistory, services } = useRuntime();
  const navigation = useRootNavigation();
  const { removeEntry, clearEntries } = useHistoryRemoval();
  const entries = useStore(searchHistory.store);
  // Renders again whenever the tab opens, so that "Today" is right after midnight.
  useIsFocused();

  return {
    items: listHistoryItems(entries, services.clock.getCurrentTimeMs()),
    openSearchTab: () => navigation.popTo('Tabs', { screen: 'Search' }),
    runEntry: ({ query, mode }: HistoryEntry) =>
      navigation.popTo('Tabs', { screen: 'Search', params: { query, mode } }),
    deleteEntry: (entry: HistoryEntry) => removeEntry(entry, 'Search deleted'),
    clearEntries: () => clearEntries('History cleared'),
  };
}
