/** Lays out a sheet as `grid` text, in which lines and tabs give each cell's row and column. */

import { GRID_NOTE_PREFIX } from './Format';
import { checkCharacterCount } from './limits';

/** Longer gaps are shortened to these, so that a stray cell at XFD1048576 costs nothing. */
const MAX_EMPTY_ROW_COUNT = 10_000;
const MAX_EMPTY_CELL_COUNT = 256;

const GRID_SEPARATORS = /[\t\n\r\f]+/g;

export interface GridBuffer {
  readonly skipCells: (cellCount: number) => void;
  readonly appendCell: (text: string, repeatCount?: number) => void;
  readonly skipRows: (rowCount: number) => void;
  readonly endRow: (repeatCount?: number) => void;
  /** Removes and returns the finished rows. Empty cells and rows at the end are never written. */
  readonly takeText: () => string;
}

export function createGridBuffer(): GridBuffer {
  let finishedRows = '';
  let row = '';
  let emptyRowCount = 0;
  let emptyCellCount = 0;

  return {
    skipCells(cellCount) {
      emptyCellCount += cellCount;
    },
    appendCell(text, repeatCount = 1) {
      if (text === '') {
        emptyCellCount += repeatCount;
        return;
      }
      const cell = text.replace(GRID_SEPARATORS, ' ');
      checkCharacterCount(row.length + (cell.length + 1) * repeatCount);
      const tabCount = Math.min(emptyCellCount, MAX_EMPTY_CELL_COUNT) + (row === '' ? 0 : 1);
      row += '\t'.repeat(tabCount) + cell;
      if (repeatCount > 1) {
        row += `\t${cell}`.repeat(repeatCount - 1);
      }
      emptyCellCount = 0;
    },
    skipRows(rowCount) {
      emptyRowCount += rowCount;
    },
    endRow(repeatCount = 1) {
      emptyCellCount = 0;
      if (row === '') {
        emptyRowCount += repeatCount;
        return;
      }
      checkCharacterCount(finishedRows.length + (row.length + 1) * repeatCount);
      finishedRows += '\n'.repeat(Math.min(emptyRowCount, MAX_EMPTY_ROW_COUNT));
      finishedRows += `${row}\n`.repeat(repeatCount);
      row = '';
      emptyRowCount = 0;
    },
    takeText() {
      const text = finishedRows;
      finishedRows = '';
      return text;
    },
  };
}

/** Lays out a sheet's name, or other text that is not in a cell, as lines that are not rows. */
export function formatGridNotes(text: string): string {
  return text
    .split(/[\r\n]/)
    .filter((line) => line.trim() !== '')
    .map((line) => `${GRID_NOTE_PREFIX}${line}\n`)
    .join('');
}
