/** The horizontal geometry of a grid, in dp. Text widths are estimates, and a cell wraps if needed. */

import { groupBy } from 'es-toolkit/array';
import { clamp, range, sumBy } from 'es-toolkit/math';

import type { BlockOfKind, GridCell, GridColumn, GridRow } from './DocumentBlock';
import { countColumns, removeHiddenCharacters } from './textSpans';

export const CELL_PADDING = 8;

const CHARACTER_WIDTH = 7;
/** Added for each digit or capital. */
const WIDE_CHARACTER_EXTRA_WIDTH = 2.4;
const MIN_COLUMN_WIDTH = 48;
const DEFAULT_COLUMN_WIDTH = 112;
const MAX_COLUMN_WIDTH = 220;

const NUMBER_PATTERN = /^[-+−(]?\p{Sc}? ?[-−(]?\d[\d.,'\s]*(?:e[-+]?\d+)?[%\p{Sc}]?\)?$/iu;

export interface HorizontalBounds {
  readonly left: number;
  readonly width: number;
}

export interface PositionedCell extends HorizontalBounds {
  readonly cell: GridCell;
  /** The text may take several lines, and so decide the row's height. */
  readonly canWrap: boolean;
}

export function isNumber(text: string): boolean {
  return NUMBER_PATTERN.test(removeHiddenCharacters(text).trim());
}

/** 0 is "A", and 26 is "AA". */
export function formatColumnName(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : formatColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

function estimateCellWidth({ text }: GridCell): number {
  const extraWidth =
    (text.match(/[\d\p{Lu}mw%@\u0400-\u04FF]/gu)?.length ?? 0) * WIDE_CHARACTER_EXTRA_WIDTH;
  return Math.ceil((countColumns(text) + 1) * CHARACTER_WIDTH + extraWidth) + 2 * CELL_PADDING;
}

export function measureColumns(sampleRows: readonly GridRow[]): GridColumn[] {
  // A row of one cell is a title, which extends over its empty neighbors instead.
  const tableRows = sampleRows.filter(
    ({ cells }) => cells.length > 1 || cells.some((cell) => isNumber(cell.text)),
  );
  const cells = (tableRows.length > 0 ? tableRows : sampleRows).flatMap((row) => row.cells);
  const cellsByColumn = groupBy(cells, (cell) => cell.columnIndex);

  return range(countGridColumns(sampleRows)).map((columnIndex) => {
    const columnCells = cellsByColumn[columnIndex] ?? [];
    const contentWidth = Math.max(0, ...columnCells.map(estimateCellWidth));
    return {
      width: clamp(contentWidth, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH),
      isNumeric: columnCells.filter((cell) => isNumber(cell.text)).length >= columnCells.length / 2,
    };
  });
}

function countGridColumns(rows: readonly GridRow[]): number {
  return Math.max(0, ...rows.map((row) => row.cells.at(-1)?.columnIndex ?? 0)) + 1;
}

/** Returns the bounds of each column of `block`. Narrow sheets are stretched to `minWidth`. */
export function positionColumns(
  { columns, rows }: Pick<BlockOfKind<'grid'>, 'columns' | 'rows'>,
  minWidth: number,
  fontScale: number,
): HorizontalBounds[] {
  const scale = Math.max(fontScale, minWidth / sumBy(columns, (column) => column.width));
  let right = 0;
  return range(Math.max(columns.length, countGridColumns(rows))).map((columnIndex) => {
    const left = Math.round(right);
    right += (columns[columnIndex]?.width ?? DEFAULT_COLUMN_WIDTH) * scale;
    return { left, width: Math.round(right) - left };
  });
}

/** As in a spreadsheet app, text that is too long for its cell extends over empty cells after it. */
export function positionCells(
  cells: readonly GridCell[],
  columnBounds: readonly HorizontalBounds[],
  fontScale: number,
): PositionedCell[] {
  return cells.map((cell, index) => {
    const [ownColumn, ...emptyColumns] = columnBounds.slice(
      cell.columnIndex,
      cells[index + 1]?.columnIndex,
    );
    const contentWidth = estimateCellWidth(cell) * fontScale;
    let width = ownColumn?.width ?? 0;
    for (const emptyColumn of emptyColumns) {
      if (width >= Math.min(contentWidth, MAX_COLUMN_WIDTH) - 1 || isNumber(cell.text)) {
        break;
      }
      width += emptyColumn.width;
    }
    return { cell, left: ownColumn?.left ?? 0, width, canWrap: contentWidth >= width };
  });
}
