import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';

import type { FileSelection } from '../../../domain/file-operations/createFileSelection';
import type { ResultMode } from '../../../engine/search/ResultView';
import type { ResultItem, ResultSet } from '../../../engine/search/SearchEngine';
import { useIsFileSelected } from '../../../state/useFileSelection';
import { useOpenViewer } from '../../../state/useOpenViewer';
import { createThemedStyles, haptics, IconButton, spacing } from '../../../ui';
import { ResultSummary } from './ResultSummary';
import { useHitCount } from './rowQueries';
import { SnippetList } from './SnippetList';

/** A later row with more hits starts collapsed, so that it does not fill several screens. */
const MAX_INITIALLY_EXPANDED_HIT_COUNT = 5;

interface ResultRowProps {
  readonly item: ResultItem;
  readonly resultSet: ResultSet;
  readonly mode: ResultMode;
  readonly selection: FileSelection;
  readonly isSelecting: boolean;
  readonly isFirst: boolean;
  /** `undefined` until the user presses the row's chevron. */
  readonly isExpandedByUser: boolean | undefined;
  readonly onExpandedChange: (fileId: number, isExpanded: boolean) => void;
}

export const ResultRow = memo(function ResultRow({
  item,
  resultSet,
  mode,
  selection,
  isSelecting,
  isFirst,
  isExpandedByUser,
  onExpandedChange,
}: ResultRowProps) {
  const styles = useStyles();
  const openViewer = useOpenViewer();
  const isSelected = useIsFileSelected(selection, item.path);
  const hitCount = useHitCount(resultSet, item);
  const isExpandable = mode === 'brief' && item.snippet !== null;
  const hasFewHits = hitCount !== null && hitCount <= MAX_INITIALLY_EXPANDED_HIT_COUNT;
  const isExpanded = isExpandable && (isExpandedByUser ?? (isFirst || hasFewHits));

  function handlePress(target: { mode: ResultMode; hitIndex?: number }): void {
    if (isSelecting) {
      selection.toggleFile(item);
    } else {
      Keyboard.dismiss();
      openViewer({ path: item.path, query: resultSet.query, ...target });
    }
  }

  function handleLongPress(): void {
    haptics.playLongPress();
    selection.toggleFile(item);
  }

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <ResultSummary
        item={item}
        hitCount={hitCount}
        hasSnippet={!isExpanded}
        hasEndControl={isSelecting || isExpandable}
        isChecked={isSelecting ? isSelected : undefined}
        onPress={() => handlePress({ mode })}
        onLongPress={handleLongPress}
      />
      {isExpandable && !isSelecting && (
        <View style={styles.chevron}>
          <IconButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={isExpanded ? 'Hide excerpts' : 'Show excerpts'}
            color="onSurfaceVariant"
            onPress={() => onExpandedChange(item.fileId, !isExpanded)}
          />
        </View>
      )}
      {isExpanded && (
        <SnippetList
          item={item}
          resultSet={resultSet}
          hitCount={hitCount}
          onPressHit={(hitIndex) => handlePress({ mode: 'full', hitIndex })}
          onLongPress={handleLongPress}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  selectedRow: { borderBottomColor: colors.surface, backgroundColor: colors.secondaryContainer },
  chevron: { position: 'absolute', top: spacing.inline, end: spacing.xs },
}));
