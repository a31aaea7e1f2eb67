import History from 'lucide-react-native/icons/history';
import { StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../state/RuntimeContext';
import { AppText, fontFamilies } from '../../../ui';
import { SYNTAX_LABELS } from '../../../ui/format';
import { getHistoryEntryKey, type HistoryEntry } from '../../../user-data/createSearchHistory';
import { useSearchSession } from '../SearchSessionContext';
import { SuggestionRow } from './SuggestionRow';
import { filterHistoryByPrefix } from './suggestionRules';

interface RecentSearchesProps {
  /** Only the queries that start with it are listed. */
  readonly prefix: string;
  readonly maxCount: number;
  readonly onFocusField: () => void;
}

export function RecentSearches({ prefix, maxCount, onFocusField }: RecentSearchesProps) {
  const { editQuery, submitQuery, setMode } = useSearchSession();
  const allEntries = useStore(useRuntime().searchHistory.store);
  const entries = filterHistoryByPrefix(allEntries, prefix).slice(0, maxCount);

  function runEntry({ query, mode }: HistoryEntry): void {
    setMode(mode);
    submitQuery(query);
  }

  function insertEntry({ query }: HistoryEntry): void {
    editQuery(query);
    onFocusField();
  }

  return entries.map((entry) => {
    const { text, syntax } = entry.query;
    return (
      <SuggestionRow
        key={getHistoryEntryKey(entry)}
        icon={History}
        text={text}
        detail={syntax === 'simple' ? undefined : SYNTAX_LABELS[syntax]}
        onSearch={() => runEntry(entry)}
        onInsert={() => insertEntry(entry)}
      >
        <AppText variant="bodyLarge" numberOfLines={1} style={styles.text}>
          <Text style={styles.prefix}>{text.slice(0, prefix.length)}</Text>
          {text.slice(prefix.length)}
        </AppText>
      </SuggestionRow>
    );
  });
}

const styles = StyleSheet.create({
  text: { textAlign: 'left' },
  prefix: { fontFamily: fontFamilies.sansSemiBold },
});
