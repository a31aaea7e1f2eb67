import { sumBy } from 'es-toolkit/math';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { findFormat } from '../../../engine/extraction/formatRegistry';
import type { ResultItem, ResultSet, Snippet } from '../../../engine/search/SearchEngine';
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
} from '../../../ui';
import { formatCount, formatPageLabel } from '../../../ui/format';
import { ResultSnippet } from './ResultSnippet';
import { useSnippets } from './rowQueries';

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
  const { snippets, isLoading } = useSnippets(resultSet, item);
  const shownHitCount = sumBy(snippets, (snippet) => snippet.highlights.length);
  const remainingHitCount = isLoading || hitCount === null ? 0 : hitCount - shownHitCount;

  return (
    <View style={styles.list}>
      {snippets.map((snippet, index) => {
        const pageLabel = findPageLabel(item.name, snippet);
        return (
          <RipplePressable
            // Index keys let a recycled row reuse its views.
            key={index}
            onPress={() => onPressHit(snippet.firstHitIndex)}
            onLongPress={onLongPress}
            style={[styles.item, snippet.lineNumber !== null && styles.lineItem]}
          >
            {pageLabel !== null && (
              <AppText variant="labelMedium" color="onSurfaceVariant">
                {pageLabel}
              </AppText>
            )}
            <ResultSnippet snippet={snippet} />
          </RipplePressable>
        );
      })}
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
    </View>
  );
}

function findPageLabel(fileName: string, { documentPageNumber }: Snippet): string | null {
  const pageKind = findFormat(fileName)?.pageKind;
  return pageKind && documentPageNumber !== null
    ? formatPageLabel(pageKind, documentPageNumber)
    : null;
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
