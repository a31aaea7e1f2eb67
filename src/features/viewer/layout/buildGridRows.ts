import type { TextChunk } from '../../../engine/analysis/TextChunk';
import { GRID_NOTE_PREFIX } from '../../../engine/extraction/Format';
import { MAX_PROSE_ROW_LENGTH } from './buildProseRows';
import { HIDDEN_CHARACTER, type GridCell, type GridRow, type TextSpan } from './DocumentBlock';
import type { CellSplitter } from './splitCells';
import { createSpan, splitLines, splitLongSpan } from './textSpans';

interface GridContext {
  readonly splitCells: CellSplitter;
  /** The document line of the sheet's row 1. */
  readonly sheetStartLine: number;
  /** The part of the chunk's first line that lies in earlier chunks. */
  readonly linePrefix: string;
}

export function buildGridRows(
  chunk: TextChunk,
  { splitCells, sheetStartLine, linePrefix }: GridContext,
): { rows: GridRow[]; notes: TextSpan[] } {
  const rows: GridRow[] = [];
  const notes: TextSpan[] = [];

  splitLines(createSpan(chunk.startOffset, chunk.text)).forEach((line, lineIndex) => {
    const prefix = lineIndex === 0 ? linePrefix : '';
    const wholeText = prefix + line.text;
    if (chunk.pageNumber !== null && wholeText.startsWith(GRID_NOTE_PREFIX)) {
      const text = line.text.replace(GRID_NOTE_PREFIX, HIDDEN_CHARACTER);
      notes.push(...splitLongSpan({ ...line, text }, MAX_PROSE_ROW_LENGTH));
    } else {
      rows.push({
        start: line.start,
        end: line.end,
        lineNumber: chunk.startLine + lineIndex - sheetStartLine + 1,
        isContinuation: prefix !== '',
        cells: locateCells(splitCells(wholeText), line.start - prefix.length, line.start),
      });
    }
  });
  return { rows, notes };
}

/** Returns the cells of a line that starts at `lineStart`, without the text before `rowStart`. */
function locateCells(
  cellTexts: readonly string[],
  lineStart: number,
  rowStart: number,
): GridCell[] {
  const cells: GridCell[] = [];
  let cellStart = lineStart;
  cellTexts.forEach((cellText, columnIndex) => {
    const start = Math.max(cellStart, rowStart);
    const text = cellText.slice(start - cellStart);
    if (text !== '') {
      cells.push({ ...createSpan(start, text), columnIndex });
    }
    cellStart += cellText.length + 1;
  });
  return cells;
}
