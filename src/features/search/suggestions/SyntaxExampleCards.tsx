import { View } from 'react-native';

import type { SearchQuery } from '../../../engine/query/SearchQuery';
import {
  AppText,
  createThemedStyles,
  gutters,
  HighlightedText,
  radii,
  RipplePressable,
  spacing,
  useHasLargeText,
} from '../../../ui';

type ExampleQuery = Pick<SearchQuery, 'text' | 'syntax'>;

interface SyntaxExample {
  readonly title: string;
  readonly query: ExampleQuery;
  readonly snippet: string;
  readonly hits: readonly string[];
}

const EXAMPLES: readonly SyntaxExample[] = [
  {
    title: 'Exact phrase',
    query: { text: '"due date"', syntax: 'phrase' },
    snippet: '…the due date is the first of May…',
    hits: ['due date'],
  },
  {
    title: 'Words close by',
    query: { text: 'oven repair ~3', syntax: 'proximity' },
    snippet: '…the oven needs a repair soon…',
    hits: ['oven', 'repair'],
  },
  {
    title: 'Either word',
    query: { text: 'train OR ferry', syntax: 'logical' },
    snippet: '…take the early ferry to the island…',
    hits: ['ferry'],
  },
  {
    title: 'Symbols too',
    query: { text: '#A-2291', syntax: 'simple' },
    snippet: '…order #A-2291 is ready to collect…',
    hits: ['#A-2291'],
  },
];

interface SyntaxExampleCardsProps {
  readonly onSelect: (query: ExampleQuery) => void;
}

export function SyntaxExampleCards({ onSelect }: SyntaxExampleCardsProps) {
  const styles = useStyles();
  const isSingleColumn = useHasLargeText();
  return (
    <View style={styles.grid}>
      {EXAMPLES.map(({ title, query, snippet, hits }) => (
        <RipplePressable
          key={title}
          aria-label={`${title}, for example ${query.text}`}
          onPress={() => onSelect(query)}
          style={[styles.card, isSingleColumn && styles.wideCard]}
        >
          <AppText variant="labelLarge">{title}</AppText>
          <AppText variant="code" color="primary" style={styles.query}>
            {query.text}
          </AppText>
          <HighlightedText text={snippet} highlights={hits.map((hit) => findRange(snippet, hit))} />
        </RipplePressable>
      ))}
    </View>
  );
}

function findRange(text: string, substring: string) {
  const start = text.indexOf(substring);
  return { start, end: start + substring.length };
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: gutters.row,
  },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceContainerLow,
  },
  wideCard: { flexBasis: '100%' },
  query: { marginBottom: spacing.sm },
}));
