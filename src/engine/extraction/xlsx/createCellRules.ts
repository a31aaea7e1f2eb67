import type { GridBuffer } from '../createGridBuffer';
import { shareRule, SKIPPED_ELEMENT, type ElementRules } from '../xml/ElementRule';
import { createCellFormatter, type StoredCell } from './createCellFormatter';
import type { Workbook } from './readWorkbook';

const LETTER_COUNT = 26;
const CODE_OF_A = 'A'.charCodeAt(0);

/** Reads a sheet's rows. A row or a cell without a reference follows the previous one. */
export function createCellRules(grid: GridBuffer, workbook: Workbook): ElementRules {
  const formatCell = createCellFormatter(workbook);
  /** 1-based, of the last row and the last cell that were opened. */
  let rowNumber = 0;
  let columnNumber = 0;
  const cell: StoredCell = { type: 'n', styleIndex: 0, value: '' };

  return {
    'x:row': {
      onOpen(getAttribute) {
        const nextRowNumber = Math.max(Number(getAttribute('r')) || 0, rowNumber + 1);
        grid.skipRows(nextRowNumber - rowNumber - 1);
        rowNumber = nextRowNumber;
        columnNumber = 0;
      },
      onClose: () => grid.endRow(),
    },
    'x:c': {
      onOpen(getAttribute) {
        const nextColumnNumber = Math.max(parseColumnNumber(getAttribute('r')), columnNumber + 1);
        grid.skipCells(nextColumnNumber - columnNumber - 1);
        columnNumber = nextColumnNumber;
        cell.type = getAttribute('t') ?? 'n';
        cell.styleIndex = Number(getAttribute('s') ?? 0);
        cell.value = '';
      },
      onClose: () => grid.appendCell(formatCell(cell)),
    },
    ...shareRule(['x:v', 'x:t'], {
      onText(text) {
        cell.value += text;
      },
    }),
    'x:is': {
      onOpen() {
        cell.type = 'inlineStr';
        cell.value = '';
      },
    },
    'x:rPh': SKIPPED_ELEMENT,
  };
}

/** Returns 28 for `AB7`, and 0 if there is no reference. */
function parseColumnNumber(cellReference = ''): number {
  let columnNumber = 0;
  for (let index = 0; index < cellReference.length; index += 1) {
    const letterIndex = cellReference.charCodeAt(index) - CODE_OF_A;
    if (letterIndex < 0 || letterIndex >= LETTER_COUNT) {
      break;
    }
    columnNumber = columnNumber * LETTER_COUNT + letterIndex + 1;
  }
  return columnNumber;
}
