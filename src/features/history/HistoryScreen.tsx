import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';

import { Button, ContentPane, EmptyState, Screen, SectionLabel, TabHeader } from '../../ui';
import { MAX_HISTORY_LENGTH } from '../../user-data/createSearchHistory';
import { HistoryRow } from './HistoryRow';
import { useHistory } from './useHistory';

export function HistoryScreen() {
  const { items, runEntry, deleteEntry, clearEntries, openSearchTab } = useHistory();
  const isEmpty = items.length === 0;

  return (
    <Screen>
      <TabHeader
        title="History"
        actions={!isEmpty && <Button variant="text" label="Clear all" onPress={clearEntries} />}
      />
      <ContentPane>
        {isEmpty ? (
          <EmptyState
            icon={History}
            title="No searches yet"
            message={`Your last ${MAX_HISTORY_LENGTH} searches will be here, ready to run again with one tap.`}
            action={{ variant: 'tonal', label: 'Start a search', onPress: openSearchTab }}
          />
        ) : (
          <FlashList
            data={items}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.kind}
            // A new search is inserted at the top, where it must be in view.
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) =>
              item.kind === 'heading' ? (
                <SectionLabel placement="pane">{item.label}</SectionLabel>
              ) : (
                <HistoryRow entry={item.entry} onRun={runEntry} onDelete={deleteEntry} />
              )
            }
          />
        )}
      </ContentPane>
    </Screen>
  );
}
