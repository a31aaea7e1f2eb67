import { Text, View } from 'react-native';

import { AppText, createThemedStyles, fontFamilies, spacing } from '../../../ui';
import { containsOffset, type BlockOfKind, type CodeRow } from '../layout/DocumentBlock';
import { splitCodeTokens } from '../layout/splitCodeTokens';
import { getBlockWidth, getCodeWidth, getGutterWidth } from './blockWidths';
import { useDocument, useHits } from './contexts';
import { PinnedView } from './PinnedView';
import { SpanContent } from './SpanContent';
import { TargetMarker, type MarkedTarget, type TargetProps } from './TargetMarker';

/** A wrapped row would shift the line numbers, so the text has room for wider fallback glyphs. */
const TEXT_WIDTH_FACTOR = 2;

/** All rows are one text, so that a selection can span lines. They have equal heights. */
export function CodeBlock({
  block,
  target,
}: TargetProps & { readonly block: BlockOfKind<'code'> }) {
  const styles = useStyles();
  const view = useDocument();
  const { activeHit } = useHits();
  const { rows } = block;
  const activeRow = activeHit && rows.find((row) => containsOffset(row, activeHit.start));
  const activeRowTint = activeRow && (
    <View style={[styles.activeRow, getRowBounds(rows, activeRow)]} />
  );

  return (
    <View style={[styles.block, block.isPageStart && styles.firstBlock]}>
      {activeRowTint}
      <PinnedView aria-hidden style={[styles.gutter, { width: getGutterWidth(view) }]}>
        {activeRowTint}
        <AppText variant="code" color="onSurfaceVariant" style={styles.lineNumbers}>
          {rows.map((row, index) => (
            <Text key={row.start} style={row === activeRow && styles.activeLineNumber}>
              {index > 0 && '\n'}
              {row.isContinuation ? ' ' : row.lineNumber}
            </Text>
          ))}
        </AppText>
      </PinnedView>
      <AppText
        selectable
        variant="code"
        style={[styles.code, { minWidth: getBlockWidth(block, view) * TEXT_WIDTH_FACTOR }]}
      >
        {rows.map((row, index) => (
          <Text key={row.start}>
            {index > 0 && '\n'}
            <CodeRowContent row={row} />
          </Text>
        ))}
      </AppText>
      {target && <CodeMarker rows={rows} target={target} />}
    </View>
  );
}

function CodeRowContent({ row }: { readonly row: CodeRow }) {
  const styles = useStyles();
  const { fileName } = useDocument();
  // A continuation can start inside a string.
  if (row.isContinuation) {
    return <SpanContent span={row} variant="code" />;
  }
  return splitCodeTokens(row, fileName).map((token) => (
    <Text key={token.start} style={token.kind && styles[token.kind]}>
      <SpanContent span={token} variant="code" />
    </Text>
  ));
}

function CodeMarker({
  rows,
  target,
}: {
  readonly rows: readonly CodeRow[];
  readonly target: MarkedTarget;
}) {
  const view = useDocument();
  const { activeHit } = useHits();
  const row = rows.find((candidate) => containsOffset(candidate, target.offset));
  if (!row) {
    return null;
  }
  const start = target.offset - row.start;
  const end = (activeHit?.end ?? target.offset) - row.start;
  const left = getGutterWidth(view) + spacing.sm + getCodeWidth(row.text.slice(0, start), view);
  const width = Math.max(1, getCodeWidth(row.text.slice(start, end), view));
  return (
    <TargetMarker target={target} position={{ top: getRowBounds(rows, row).top, left, width }} />
  );
}

function getRowBounds(rows: readonly CodeRow[], row: CodeRow) {
  const rowPercent = 100 / rows.length;
  return { top: `${rows.indexOf(row) * rowPercent}%`, height: `${rowPercent}%` } as const;
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { flexDirection: 'row', overflow: 'hidden' },
  firstBlock: { marginTop: spacing.sm },
  activeRow: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.surfaceContainer },
  gutter: { backgroundColor: colors.surface },
  lineNumbers: { paddingEnd: spacing.inline, textAlign: 'right' },
  comment: { color: colors.onSurfaceVariant },
  string: { color: colors.tertiary },
  keyword: { fontFamily: fontFamilies.monoSemiBold, color: colors.primary },
  activeLineNumber: { fontFamily: fontFamilies.monoSemiBold, color: colors.onSurface },
  code: { paddingStart: spacing.sm, textAlign: 'left', writingDirection: 'ltr' },
}));
