import { StyleSheet } from 'react-native';

import { isPatternSyntax } from '../../engine/query/SearchQuery';
import { AppText, IconBadge, ListItem, SYNTAX_ICONS } from '../../ui';
import { formatTime, joinDetails, RESULT_MODE_LABELS, SYNTAX_LABELS } from '../../ui/format';
import { getHistoryEntryKey, type HistoryEntry } from '../../user-data/createSearchHistory';
import { SwipeableRow } from './SwipeableRow';
import { useSwipeToDelete } from './useSwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  readonly entry: HistoryEntry;
  readonly onRun: (entry: HistoryEntry) => void;
  readonly onDelete: (entry: HistoryEntry) => void;
}

export function HistoryRow({ entry, onRun, onDelete }: HistoryRowProps) {
  const { text, syntax, caseSensitive } = entry.query;
  const isPattern = isPatternSyntax(syntax);
  const swipe = useSwipeToDelete(getHistoryEntryKey(entry), () => onDelete(entry));

  function handlePress(): void {
    // The row moves with the pointer, so releasing a swipe can also count as a press.
    if (swipe.swipeDistance.get() === 0) {
      onRun(entry);
    }
  }

  return (
    <SwipeableRow swipe={swipe}>
      <ListItem
        leading={<IconBadge icon={SYNTAX_ICONS[syntax]} tone="neutral" />}
        title={
          <AppText
            variant={isPattern ? 'patternInput' : 'listTitle'}
            numberOfLines={1}
            style={styles.title}
          >
            {text}
          </AppText>
        }
        description={joinDetails(
          SYNTAX_LABELS[syntax],
          RESULT_MODE_LABELS[entry.mode],
          caseSensitive && 'Match case',
        )}
        value={
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {formatTime(entry.searchedAtMs)}
          </AppText>
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(entry)}
        onPress={handlePress}
      />
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({ title: { textAlign: 'left' } });
