import { StyleSheet, View } from 'react-native';

import { AppText, getTextAlignment, gutters, spacing } from '../../../ui';
import { listOverlappingHits } from '../hits/hitRanges';
import type { BlockOfKind, TextSpan } from '../layout/DocumentBlock';
import { removeHiddenCharacters } from '../layout/textSpans';
import { findPage } from '../pages/pageLabels';
import { useDocument, useHits } from './contexts';
import { PinnedView } from './PinnedView';
import { SpanContent } from './SpanContent';
import { SpanMarker, type TargetProps } from './TargetMarker';

/** The text of a sheet that is in no cell: its name, and then its comments, charts and the like. */
export function NotesBlock({
  block,
  target,
}: TargetProps & { readonly block: BlockOfKind<'notes'> }) {
  const { outline, viewportWidth } = useDocument();
  const { hits } = useHits();
  const sheetName = findPage(outline, block.pageNumber)?.label;
  const [firstRow] = block.rows;
  const nameRow =
    firstRow && removeHiddenCharacters(firstRow.text).trim() === sheetName ? firstRow : null;
  const noteRows = block.rows.filter((row) => row !== nameRow);
  // The toolbar already has the name, so it is repeated only for a hit or for a sheet without cells.
  const isNameShown =
    nameRow && (block.isPageStart || listOverlappingHits(hits, nameRow).length > 0);

  function renderHeading(title: string) {
    return (
      <AppText role="heading" variant="labelMedium" color="onSurfaceVariant" style={styles.heading}>
        {title}
      </AppText>
    );
  }

  function renderRow(row: TextSpan) {
    return (
      <View key={row.start}>
        <AppText
          selectable
          variant="snippet"
          style={[styles.noteText, { textAlign: getTextAlignment(row.text) }]}
        >
          <SpanContent span={row} variant="snippet" />
        </AppText>
        <SpanMarker span={row} target={target} />
      </View>
    );
  }

  return (
    <PinnedView style={[styles.block, { width: viewportWidth }]}>
      {isNameShown && renderHeading(block.isPageStart ? 'Sheet without cells' : 'Sheet name')}
      {isNameShown && renderRow(nameRow)}
      {nameRow && noteRows.length > 0 && renderHeading('Notes and other text')}
      {noteRows.map(renderRow)}
    </PinnedView>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: spacing.xxs, paddingHorizontal: gutters.document },
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  noteText: { paddingVertical: spacing.xxs },
});
