import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { PATTERN_TIMEOUT_MS } from '../../../engine/search/regex/compilePatternQuery';
import {
  AppText,
  Banner,
  Button,
  gutters,
  iconSizes,
  radii,
  shadows,
  spacing,
  useEntranceStyle,
  useTheme,
} from '../../../ui';
import { formatCount, formatNumber } from '../../../ui/format';
import { useSearchSession, useSearchState } from '../SearchSessionContext';
import { countPages, type LoadedResults } from '../session/loadResults';

export const PARTIAL_RESULTS_MESSAGE = `The search stopped after ${PATTERN_TIMEOUT_MS / 1000} seconds. Add a plain word to narrow it down.`;

export function PartialResultsBanner() {
  return (
    <Banner
      icon={Timer}
      title="Partial results"
      message={PARTIAL_RESULTS_MESSAGE}
      style={styles.banner}
    />
  );
}

/** Floats above the list, so that its arrival moves no row. */
export function RefreshButton() {
  const { refreshResults } = useSearchSession();
  const changes = useSearchState((state) => state.pendingChanges);
  const entranceStyle = useEntranceStyle('scale');
  if (!changes) {
    return null;
  }

  const label =
    changes.addedCount > 0
      ? `Show ${formatCount(changes.addedCount, 'new result')}`
      : 'Refresh results';
  return (
    <Animated.View aria-live="polite" style={[styles.refreshButton, entranceStyle]}>
      <Button icon={RefreshCw} label={label} onPress={refreshResults} />
    </Animated.View>
  );
}

export function NextPageFooter({ results }: { readonly results: LoadedResults }) {
  const { colors } = useTheme();
  const { loadNextPage } = useSearchSession();
  const hasRefreshButton = useSearchState((state) => state.pendingChanges !== null);
  const { items, counts, hasPageError } = results;
  if (items.length >= counts.totalCount) {
    // An empty footer lets the last row scroll clear of the button.
    return hasRefreshButton ? <View style={styles.footer} /> : null;
  }

  const pageNumber = formatNumber(countPages(items.length) + 1);
  if (hasPageError) {
    return (
      <View collapsable={false} aria-live="polite" style={styles.footer}>
        <AppText color="onSurfaceVariant">{`Page ${pageNumber} didn’t load.`}</AppText>
        <Button
          label="Try again"
          variant="tonal"
          size="small"
          onPress={() => void loadNextPage()}
        />
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      <ActivityIndicator aria-hidden size={iconSizes.medium} color={colors.primary} />
      <AppText color="onSurfaceVariant">
        {`Loading page ${pageNumber} of ${formatNumber(countPages(counts.totalCount))}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.xs, marginBottom: spacing.xs },
  refreshButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.full,
    boxShadow: shadows.snackbar,
  },
  footer: {
    minHeight: 80,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: gutters.row,
  },
});
