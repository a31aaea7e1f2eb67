import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '../controls/Button';
import { formatCount, formatNumber, formatSize, joinDetails } from '../format';
import { spacing, useEntranceStyle } from '../theme';
import { TopAppBar } from './TopAppBar';

interface SelectionTopBarProps {
  readonly selectedCount: number;
  readonly totalCount: number;
  readonly selectedSizeBytes: number;
  readonly onSelectAll: () => void;
  readonly onDeselectAll: () => void;
  readonly onClose: () => void;
}

export function SelectionTopBar({
  selectedCount,
  totalCount,
  selectedSizeBytes,
  onSelectAll,
  onDeselectAll,
  onClose,
}: SelectionTopBarProps) {
  const entranceStyle = useEntranceStyle('fade');
  const hasSelection = selectedCount > 0;
  const action =
    hasSelection && selectedCount >= totalCount
      ? { label: 'Deselect all', onPress: onDeselectAll }
      : { label: 'Select all', onPress: onSelectAll };
  return (
    <Animated.View aria-live="polite" style={entranceStyle}>
      <TopAppBar
        navigationKind="cancelSelection"
        onNavigate={onClose}
        title={`${formatNumber(selectedCount)} selected`}
        subtitle={joinDetails(
          `of ${formatCount(totalCount, 'file')}`,
          hasSelection && formatSize(selectedSizeBytes),
        )}
        actions={<Button {...action} variant="text" />}
        style={styles.bar}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 72, paddingEnd: spacing.sm },
});
