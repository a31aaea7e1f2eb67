import type { TextChunk } from '../../../engine/analysis/TextChunk';
import type { CodeRow } from './DocumentBlock';
import { createSpan, splitLines, splitLongSpan } from './textSpans';

/** A longer line continues in further rows, which bounds the width of a view. */
const MAX_CODE_ROW_LENGTH = 240;

export function buildCodeRows(chunk: TextChunk, startsMidLine: boolean): CodeRow[] {
  return splitLines(createSpan(chunk.startOffset, chunk.text)).flatMap((line, lineIndex) =>
    splitLongSpan(line, MAX_CODE_ROW_LENGTH).map((row) => ({
      ...row,
      lineNumber: chunk.startLine + lineIndex,
      isContinuation: row.start > line.start || (lineIndex === 0 && startsMidLine),
    })),
  );
}
