import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SearchQuery } from '../../../engine/query/SearchQuery';
import { useRuntime } from '../../../state/RuntimeContext';
import { useIndexStatistics } from '../../../state/useIndexStatistics';
import { AppText, gutters, Headline, Icon, iconSizes, SectionLabel, spacing } from '../../../ui';
import { formatCount, formatDateTime, formatNumber, joinDetails } from '../../../ui/format';
import { useSearchSession } from '../SearchSessionContext';
import { RecentSearches } from './RecentSearches';
import { SyntaxExampleCards } from './SyntaxExampleCards';

const MAX_RECENT_COUNT = 4;

export function IdlePane({ onFocusField }: { readonly onFocusField: () => void }) {
  const { editQuery } = useSearchSession();
  const hasHistory = useStore(useRuntime().searchHistory.store, (entries) => entries.length > 0);

  function insertExample(query: Partial<SearchQuery>): void {
    editQuery(query);
    onFocusField();
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Headline text={'Which words do you\u00A0remember?'} highlightedText="words" />
        <IndexSummary />
      </View>
      {hasHistory && <SectionLabel placement="pane">Recent searches</SectionLabel>}
      <RecentSearches prefix="" maxCount={MAX_RECENT_COUNT} onFocusField={onFocusField} />
      <SectionLabel placement="pane" style={hasHistory && styles.labelAfterRows}>
        Ways to search
      </SectionLabel>
      <SyntaxExampleCards onSelect={insertExample} />
    </ScrollView>
  );
}

function IndexSummary() {
  const { clock } = useRuntime().services;
  const statistics = useIndexStatistics();
  if (!statistics) {
    return <View style={styles.summary} />;
  }

  const { indexedCount, pendingCount, updatedAtMs } = statistics;
  const isComplete = pendingCount === 0 && updatedAtMs !== null;
  return (
    <View style={styles.summary}>
      <Icon
        icon={isComplete ? CircleCheck : CircleDashed}
        size={iconSizes.small}
        color={isComplete ? 'tertiary' : 'onSurfaceVariant'}
      />
      <AppText color="onSurfaceVariant" style={styles.summaryText}>
        {joinDetails(
          indexedCount > 0 ? `${formatCount(indexedCount, 'file')} ready` : 'File names ready',
          isComplete && `updated ${formatDateTime(updatedAtMs, clock.getCurrentTimeMs())}`,
          pendingCount > 0 && `${formatNumber(pendingCount)} still to read`,
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  header: { gap: spacing.inline, paddingHorizontal: gutters.row },
  summary: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.inline },
  summaryText: { flex: 1 },
  labelAfterRows: { paddingTop: spacing.lg },
});
