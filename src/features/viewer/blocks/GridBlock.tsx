import { View } from 'react-native';

import { AppText, createThemedStyles, fontFamilies, getTextAlignment } from '../../../ui';
import {
  containsOffset,
  type BlockOfKind,
  type GridColumn,
  type GridRow,
} from '../layout/DocumentBlock';
import {
  CELL_PADDING,
  isNumber,
  positionCells,
  type HorizontalBounds,
} from '../layout/gridColumns';
import { GRID_ROW_HEIGHT } from '../layout/groupRows';
import { getColumnBounds, getGutterWidth } from './blockWidths';
import { useDocument, useHorizontalScroll } from './contexts';
import { PinnedView } from './PinnedView';
import { SpanContent } from './SpanContent';
import { SpanMarker, TargetMarker, type TargetProps } from './TargetMarker';

export function GridBlock({
  block,
  target,
}: TargetProps & { readonly block: BlockOfKind<'grid'> }) {
  const styles = useStyles();
  const view = useDocument();
  const { isNearViewport } = useHorizontalScroll();
  const columnBounds = getColumnBounds(block, view);

  return (
    <View>
      {columnBounds.filter(isNearViewport).map(({ left, width }) => (
        <View
          key={left}
          style={[styles.columnLine, { left: getGutterWidth(view) + left + width - 1 }]}
        />
      ))}
      {block.rows.map((row) => (
        <GridRowView
          key={row.start}
          row={row}
          columns={block.columns}
          columnBounds={columnBounds}
          target={target && containsOffset(row, target.offset) ? target : null}
        />
      ))}
    </View>
  );
}

interface GridRowViewProps extends TargetProps {
  readonly row: GridRow;
  readonly columns: readonly GridColumn[];
  readonly columnBounds: readonly HorizontalBounds[];
}

function GridRowView({ row, columns, columnBounds, target }: GridRowViewProps) {
  const styles = useStyles();
  const view = useDocument();
  const { isNearViewport } = useHorizontalScroll();
  const isHeader = row.lineNumber === 1 && !row.cells.some((cell) => isNumber(cell.text));
  const targetCell = target && row.cells.find((cell) => containsOffset(cell, target.offset));
  // A cell that can wrap stays mounted, so that the row keeps its height.
  const mountedCells = positionCells(row.cells, columnBounds, view.fontScale).filter(
    (position) => isNearViewport(position) || position.canWrap || position.cell === targetCell,
  );

  return (
    <View role="row" style={styles.row}>
      <PinnedView style={[styles.rowNumber, { width: getGutterWidth(view) }]}>
        <AppText variant="labelMedium" color="onSurfaceVariant">
          {row.isContinuation ? '' : row.lineNumber}
        </AppText>
      </PinnedView>
      {mountedCells.map(({ cell, left, width, canWrap }, index) => {
        const previous = mountedCells[index - 1] ?? { left: 0, width: 0 };
        const marginStart = left - previous.left - previous.width;
        const isNumeric = isHeader
          ? columns[cell.columnIndex]?.isNumeric && row.cells.length > 1
          : isNumber(cell.text);
        return (
          <View key={cell.start} role="cell" style={[styles.cell, { marginStart, width }]}>
            <AppText
              selectable
              style={[
                styles.cellText,
                isHeader && styles.headerText,
                { textAlign: isNumeric ? 'right' : getTextAlignment(cell.text) },
              ]}
            >
              <SpanContent span={cell} variant="bodyMedium" />
            </AppText>
            <SpanMarker span={cell} target={target} isSingleLine={!canWrap} />
          </View>
        );
      })}
      {target && !targetCell && <TargetMarker target={target} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columnLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.outlineVariant,
  },
  row: {
    minHeight: GRID_ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  rowNumber: {
    alignItems: 'center',
    paddingTop: 12,
    borderEndWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLow,
  },
  // The background covers the column lines under a cell that extends over its neighbors.
  cell: { borderEndWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  cellText: { paddingHorizontal: CELL_PADDING, paddingVertical: 10 },
  headerText: { fontFamily: fontFamilies.sansSemiBold },
}));
