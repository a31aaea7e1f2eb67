/** The horizontal geometry of a grid, in dp. Text widths are estimates, and a cell wraps if needed. */

import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { clamp, range, sum, sumBy } from 'es-toolkit/math';

import type { BlockOfKind, GridCell, GridColumn, GridRow } from './DocumentBlock';
import { countColumns, removeHiddenCharacters } from './textSpans';

export const CELL_PADDING = 8;

const CHARACTER_WIDTH = 8;
/** How much classes of characters differ from `CHARACTER_WIDTH` in the semibold cell font. */
const WIDTH_ADJUSTMENTS = [
  { pattern: /[ilIj .,:;!'|]/, width: -4.2 },
  { pattern: /[frt1()/-]/, width: -2.3 },
  { pattern: /[\d\u0400-\u04FF]/, width: 0.7 },
  { pattern: /\p{Lu}/u, width: 1.8 },
  { pattern: /[mwMW%@]/, width: 3.8 },
];
/** Covers the cell's border and the error of the estimate. */
const CELL_WIDTH_MARGIN = 4;
const MIN_COLUMN_WIDTH = 48;
const DEFAULT_COLUMN_WIDTH = 112;
const MAX_COLUMN_WIDTH = 220;
const WRAPPED_CELL_FRACTION = 0.05;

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

const estimateCharacterWidth = memoize((character: string): number => {
  const adjustments = WIDTH_ADJUSTMENTS.filter(({ pattern }) => pattern.test(character));
  return countColumns(character) * CHARACTER_WIDTH + sumBy(adjustments, ({ width }) => width);
});

function estimateCellWidth({ text }: GridCell): number {
  const textWidth = sumBy(text.split(''), (character) => estimateCharacterWidth(character));
  return Math.ceil(textWidth) + 2 * CELL_PADDING + CELL_WIDTH_MARGIN;
}

/** Fits every single word or number. The longest few phrases wrap rather than widen the column. */
function chooseColumnWidth(cells: readonly GridCell[]): number {
  const widths = cells.map(estimateCellWidth).sort((first, second) => second - first);
  const unbreakableCells = cells.filter(({ text }) => !text.includes(' ') || isNumber(text));
  return Math.max(
    widths[Math.floor(widths.length * WRAPPED_CELL_FRACTION)] ?? 0,
    ...unbreakableCells.map(estimateCellWidth),
  );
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
    return {
      width: clamp(chooseColumnWidth(columnCells), MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH),
      isNumeric: columnCells.filter((cell) => isNumber(cell.text)).length >= columnCells.length / 2,
    };
  });
}

function countGridColumns(rows: readonly GridRow[]): number {
  return Math.max(0, ...rows.map((row) => row.cells.at(-1)?.columnIndex ?? 0)) + 1;
}

/** Stretches a narrow sheet to `availableWidth`, or narrows its widest column if that makes it fit. */
function fitWidths(widths: readonly number[], availableWidth: number): readonly number[] {
  const totalWidth = sum(widths);
  if (totalWidth <= availableWidth) {
    return widths.map((width) => (width * availableWidth) / totalWidth);
  }
  const maxWidth = Math.max(...widths);
  const narrowedWidth = maxWidth - (totalWidth - availableWidth);
  const widestIndex = widths.indexOf(maxWidth);
  return narrowedWidth < DEFAULT_COLUMN_WIDTH
    ? widths
    : widths.map((width, index) => (index === widestIndex ? narrowedWidth : width));
}

/** Returns the bounds of each column of a block. */
export function positionColumns(
  { columns, rows }: Pick<BlockOfKind<'grid'>, 'columns' | 'rows'>,
  availableWidth: number,
  fontScale: number,
): HorizontalBounds[] {
  const widths = fitWidths(
    columns.map((column) => column.width * fontScale),
    availableWidth,
  );
  let right = 0;
  return range(Math.max(columns.length, countGridColumns(rows))).map((columnIndex) => {
    const left = Math.round(right);
    right += widths[columnIndex] ?? DEFAULT_COLUMN_WIDTH * fontScale;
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
    return { cell, left: ownColumn?.left ?? 0, width, canWrap: contentWidth > width };
  });
}
