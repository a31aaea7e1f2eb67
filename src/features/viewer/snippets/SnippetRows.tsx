import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { findFormat } from '../../../engine/extraction/formatRegistry';
import type { Snippet } from '../../../engine/search/SearchEngine';
import type { DocumentOutline } from '../../../engine/storage/IndexReader';
import {
  AppText,
  createThemedStyles,
  gutters,
  MIN_TOUCH_TARGET,
  RipplePressable,
  SnippetText,
  spacing,
} from '../../../ui';
import { formatCount, formatNumber, joinDetails } from '../../../ui/format';
import { findPageTitle } from '../pages/pageLabels';

export interface SnippetRowsProps {
  readonly fileName: string;
  readonly outline: DocumentOutline;
  readonly snippets: readonly Snippet[];
  /** `null` while the hits are being counted. */
  readonly hitCount: number | null;
  /** The rows do not open the full text. */
  readonly isLocked: boolean;
  readonly onSelectHit: (hitIndex: number) => void;
}

export function SnippetRows({
  fileName,
  outline,
  snippets,
  hitCount,
  isLocked,
  onSelectHit,
}: SnippetRowsProps) {
  const styles = useStyles();
  const format = findFormat(fileName);
  const shownHitCount = sumBy(snippets, (snippet) => snippet.highlights.length);
  const remainingHitCount = (hitCount ?? 0) - shownHitCount;

  function renderRow(hitIndex: number, content: ReactNode) {
    return isLocked ? (
      <View key={hitIndex} accessible style={styles.row}>
        {content}
      </View>
    ) : (
      <RipplePressable key={hitIndex} onPress={() => onSelectHit(hitIndex)} style={styles.row}>
        {content}
      </RipplePressable>
    );
  }

  function renderSnippet(snippet: Snippet) {
    const label = joinDetails(
      findPageTitle(outline, format?.pageKind ?? null, snippet.documentPageNumber),
      snippet.lineNumber !== null && `Line ${formatNumber(snippet.lineNumber)}`,
    );
    return (
      <>
        {label !== '' && (
          <AppText variant="labelMedium" color="onSurfaceVariant" numberOfLines={1}>
            {label}
          </AppText>
        )}
        <SnippetText snippet={snippet} variant={format?.layout === 'code' ? 'code' : 'snippet'} />
      </>
    );
  }

  return (
    <ScrollView testID="document-snippets">
      {snippets.map((snippet) => renderRow(snippet.firstHitIndex, renderSnippet(snippet)))}
      {remainingHitCount > 0 &&
        renderRow(
          shownHitCount,
          <AppText variant="labelLarge" color={isLocked ? 'onSurfaceVariant' : 'primary'}>
            {`${formatCount(remainingHitCount, 'more match', 'more matches')} in the full text`}
          </AppText>,
        )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    gap: spacing.xs,
    paddingHorizontal: gutters.document,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
}));
