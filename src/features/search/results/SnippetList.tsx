import { sumBy } from 'es-toolkit/math';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Animated from 'react-native-reanimated';

import type { ResultItem, ResultSet } from '../../../engine/search/SearchEngine';
import {
  AppText,
  createThemedStyles,
  gutters,
  Icon,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  RipplePressable,
  spacing,
  useEntranceStyle,
} from '../../../ui';
import { formatCount } from '../../../ui/format';
import { ResultSnippet } from './ResultSnippet';
import { usePageTitles, useSnippets } from './rowQueries';

interface SnippetListProps {
  readonly item: ResultItem;
  readonly resultSet: ResultSet;
  readonly hitCount: number | null;
  readonly onPressHit: (hitIndex: number) => void;
  readonly onLongPress: () => void;
}

export function SnippetList({
  item,
  resultSet,
  hitCount,
  onPressHit,
  onLongPress,
}: SnippetListProps) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('fade');
  const snippets = useSnippets(resultSet, item);
  const pageTitles = usePageTitles(resultSet, item, snippets);
  const shownHitCount = sumBy(snippets, (snippet) => snippet.highlights.length);
  const remainingHitCount = hitCount === null ? 0 : hitCount - shownHitCount;

  return (
    <Animated.View style={[styles.list, entranceStyle]}>
      {snippets.map((snippet, index) => (
        <RipplePressable
          // Index keys let a recycled row reuse its views.
          key={index}
          onPress={() => onPressHit(snippet.firstHitIndex)}
          onLongPress={onLongPress}
          style={[styles.item, snippet.lineNumber !== null && styles.lineItem]}
        >
          {pageTitles[index] !== null && (
            <AppText variant="labelMedium" color="onSurfaceVariant" numberOfLines={1}>
              {pageTitles[index]}
            </AppText>
          )}
          <ResultSnippet snippet={snippet} />
        </RipplePressable>
      ))}
      {remainingHitCount > 0 && (
        <RipplePressable
          onPress={() => onPressHit(shownHitCount)}
          onLongPress={onLongPress}
          style={[styles.item, styles.remainderItem]}
        >
          <AppText variant="labelLarge" color="primary">
            {formatCount(remainingHitCount, 'more match', 'more matches')}
          </AppText>
          <Icon icon={ChevronRight} size={iconSizes.medium} color="primary" />
        </RipplePressable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: spacing.xxs,
    marginHorizontal: gutters.card,
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.chip,
  },
  item: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.groupItem,
    backgroundColor: colors.surfaceContainerLow,
  },
  lineItem: { paddingStart: spacing.xs },
  remainderItem: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
