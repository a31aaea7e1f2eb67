import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';

import { useIndexStatistics } from '../../../state/useIndexStatistics';
import { AppText, Button, gutters, ProgressBar, SkeletonRow, spacing } from '../../../ui';
import { formatCount } from '../../../ui/format';
import { useSearchSession, useSearchState } from '../SearchSessionContext';
import { getScopeResults } from '../session/SearchState';

const SKELETON_ROW_COUNT = 7;

export function LoadingPane() {
  const { stopSearch } = useSearchSession();
  const scopeResults = useSearchState(getScopeResults);
  const statistics = useIndexStatistics();
  const fileCount = scopeResults?.counts.totalCount ?? statistics?.indexedCount;

  return (
    <>
      <View collapsable={false} aria-live="polite" style={styles.header}>
        <AppText variant="titleMedium" style={styles.title}>
          {fileCount ? `Searching ${formatCount(fileCount, 'file')}…` : 'Searching…'}
        </AppText>
        <Button label="Stop" variant="text" onPress={stopSearch} />
      </View>
      <ProgressBar label="Searching" style={styles.progressBar} />
      {range(SKELETON_ROW_COUNT).map((index) => (
        <SkeletonRow key={index} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.inline,
    paddingStart: gutters.row,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
  progressBar: { marginHorizontal: gutters.row, marginBottom: spacing.inline },
});
