import { StyleSheet, View } from 'react-native';

import { AppText, getTextAlignment, gutters, spacing, typography } from '../../../ui';
import type { BlockOfKind } from '../layout/DocumentBlock';
import { SpanContent } from './SpanContent';
import { SpanMarker, type TargetProps } from './TargetMarker';

/** Keeps lines readable on a tablet or in landscape. */
const MAX_PROSE_WIDTH = 680;

export function ProseBlock({
  block,
  target,
}: TargetProps & { readonly block: BlockOfKind<'prose'> }) {
  return (
    <View style={[styles.block, block.isPageStart && styles.firstBlock]}>
      {block.rows.map((row) => (
        <View key={row.start} style={[styles.row, row.hasGapAfter && styles.rowWithGap]}>
          <AppText
            selectable
            variant="documentBody"
            style={{ textAlign: getTextAlignment(row.text) }}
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
});
