import { StyleSheet, View } from 'react-native';

import { AppText, Breadcrumb, Button, gutters, spacing, useHasLargeText } from '../../../ui';
import { useSearchSession, useSearchState } from '../SearchSessionContext';

/** The chain of queries of a search in results. Renders nothing outside one. */
export function ScopeBar() {
  const { returnToResults } = useSearchSession();
  const resultStack = useSearchState((state) => state.resultStack);
  const isScoped = useSearchState((state) => state.scopeDepth > 0);
  const hasLargeText = useHasLargeText();
  if (!isScoped) {
    return null;
  }

  const segments = resultStack.map(({ resultSet, counts }) => ({
    label: resultSet.query.text,
    count: counts.totalCount,
  }));
  return (
    <View style={styles.bar}>
      {!hasLargeText && (
        <AppText color="onSurfaceVariant" style={styles.label}>
          Within
        </AppText>
      )}
      <Breadcrumb
        variant="query"
        segments={segments}
        onSelect={(_segment, stackIndex) => returnToResults(stackIndex)}
      />
      <Button
        label="Exit"
        aria-label="Exit search in results"
        variant="text"
        onPress={() => returnToResults(0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingBottom: spacing.xs,
    paddingEnd: spacing.sm,
  },
  label: { paddingStart: gutters.row, paddingEnd: spacing.xs },
});
