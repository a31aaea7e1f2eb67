import { StyleSheet, View } from 'react-native';

import { AppText, fontFamilies, getTextAlignment, gutters, spacing, typography } from '../../../ui';
import type { BlockOfKind } from '../layout/DocumentBlock';
import { findTitleRow } from '../pages/pageLabels';
import { useDocument } from './contexts';
import { SpanContent } from './SpanContent';
import { SpanMarker, type TargetProps } from './TargetMarker';

/** Keeps lines readable on a tablet or in landscape. */
const MAX_PROSE_WIDTH = 680;

export function ProseBlock({
  block,
  target,
}: TargetProps & { readonly block: BlockOfKind<'prose'> }) {
  const { outline, pageKind } = useDocument();
  const titleRow = findTitleRow(outline, block);

  return (
    <View style={[styles.block, block.isPageStart && styles.firstBlock]}>
      {block.rows.map((row) => (
        <View
          key={row.start}
          style={[
            styles.row,
            (row.hasGapAfter || row === titleRow) && styles.rowWithGap,
            pageKind === 'slide' && styles.slideRow,
          ]}
        >
          <AppText
            selectable
            variant="documentBody"
            style={[{ textAlign: getTextAlignment(row.text) }, row === titleRow && styles.title]}
          >
            <SpanContent span={row} variant="documentBody" />
          </AppText>
          <SpanMarker span={row} target={target} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    width: '100%',
    maxWidth: MAX_PROSE_WIDTH,
    alignSelf: 'center',
    paddingStart: gutters.document,
    paddingEnd: gutters.document + spacing.md,
  },
  firstBlock: { paddingTop: spacing.xl },
  row: { minHeight: typography.documentBody.lineHeight },
  rowWithGap: { marginBottom: typography.documentBody.lineHeight / 2 },
  // The lines of a slide are list items, long or short.
  slideRow: { marginBottom: spacing.sm },
  title: { fontFamily: fontFamilies.serifSemiBold },
});
