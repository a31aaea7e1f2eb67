import { isEqual } from 'es-toolkit/predicate';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import TextSearch from 'lucide-react-native/icons/text-search';
import { Keyboard, View } from 'react-native';

import { DEFAULT_SORT } from '../../../engine/search/ResultView';
import type { ResultCounts } from '../../../engine/search/SearchEngine';
import { useRootNavigation } from '../../../state/routes';
import { useFeatureGate } from '../../../state/useFeatureGate';
import {
  AppText,
  createThemedStyles,
  DISABLED_OPACITY,
  gutters,
  Icon,
  IconButton,
  iconSizes,
  LockBadge,
  MIN_TOUCH_TARGET,
  radii,
  RipplePressable,
  spacing,
  useHasLargeText,
  useIsCompact,
} from '../../../ui';
import { formatCount, formatNumber, formatPageLabel } from '../../../ui/format';
import { countActiveFilters } from '../filter/activeFilters';
import { useSearchSession } from '../SearchSessionContext';
import { countPages, type LoadedResults } from '../session/loadResults';

/** A larger total is wide enough to need a shorter label beside it. */
const MAX_NARROW_TOTAL = 999;

interface ResultsToolbarProps {
  readonly results: LoadedResults;
  readonly pageNumber: number;
  readonly hasDivider: boolean;
  readonly onFocusField: () => void;
  readonly onSelect: () => void;
}

export function ResultsToolbar({
  results: { counts, view },
  pageNumber,
  hasDivider,
  onFocusField,
  onSelect,
}: ResultsToolbarProps) {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { isAllowed, requireFeature } = useFeatureGate('sortAndFilter');

  function openSheet(routeName: 'SortSheet' | 'FilterSheet'): void {
    Keyboard.dismiss();
    if (requireFeature(counts.totalCount)) {
      navigation.navigate(routeName);
    }
  }

  return (
    <View style={[styles.toolbar, hasDivider && styles.dividedToolbar]}>
      <View accessible style={styles.summary}>
        <AppText variant="titleMedium">{formatCount(counts.totalCount, 'file')}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {formatSubtitle(counts, pageNumber)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <SearchInResultsButton resultCount={counts.totalCount} onFocusField={onFocusField} />
        <IconButton
          icon={ArrowDownUp}
          label="Sort"
          color="onSurfaceVariant"
          isLocked={!isAllowed}
          badgeCount={isEqual(view.sort, DEFAULT_SORT) ? 0 : 1}
          onPress={() => openSheet('SortSheet')}
        />
        <IconButton
          icon={ListFilter}
          label="Filter"
          color="onSurfaceVariant"
          isLocked={!isAllowed}
          badgeCount={countActiveFilters(view.filter)}
          onPress={() => openSheet('FilterSheet')}
        />
        <IconButton
          icon={SquareCheckBig}
          label="Select"
          color="onSurfaceVariant"
          isDisabled={counts.totalCount === 0}
          onPress={onSelect}
        />
      </View>
    </View>
  );
}

function formatSubtitle({ totalCount, unfilteredCount }: ResultCounts, pageNumber: number): string {
  const pageCount = countPages(totalCount);
  return totalCount === 0
    ? `${formatNumber(unfilteredCount)} hidden`
    : formatPageLabel('page', Math.min(pageNumber, pageCount), pageCount);
}

interface SearchInResultsButtonProps {
  readonly resultCount: number;
  readonly onFocusField: () => void;
}

function SearchInResultsButton({ resultCount, onFocusField }: SearchInResultsButtonProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const label = useHasLargeText() ? null : getScopeButtonLabel(resultCount, isCompact);
  const { narrowScope } = useSearchSession();
  const { isAllowed, requireFeature } = useFeatureGate('searchInResults');
  const isDisabled = resultCount === 0;

  function startSearchInResults(): void {
    if (requireFeature(resultCount)) {
      narrowScope();
      onFocusField();
    }
  }

  return (
    <RipplePressable
      aria-label={isAllowed ? 'Search in results' : 'Search in results, locked'}
      disabled={isDisabled}
      onPress={startSearchInResults}
      style={[styles.scopeButton, isDisabled && styles.disabledButton]}
    >
      <Icon icon={TextSearch} size={iconSizes.medium} />
      {label !== null && (
        <AppText
          variant="labelLarge"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {!isAllowed && <LockBadge />}
    </RipplePressable>
  );
}

function getScopeButtonLabel(resultCount: number, isCompact: boolean): string | null {
  if (resultCount > MAX_NARROW_TOTAL) {
    return isCompact ? null : 'In results';
  }
  return isCompact ? 'In results' : 'Search in results';
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
    paddingStart: gutters.row,
    paddingEnd: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.transparent,
  },
  dividedToolbar: { borderBottomColor: colors.outlineVariant },
  summary: { flexGrow: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  scopeButton: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  disabledButton: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
