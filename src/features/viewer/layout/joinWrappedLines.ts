/**
 * PDFs and many text files break their lines at the width of a page. On a narrower screen each such
 * line would wrap again and leave a short remainder, so the lines of a paragraph are joined.
 */

import { median } from 'es-toolkit/math';

import { HIDDEN_CHARACTER, type TextSpan } from './DocumentBlock';
import { countColumns } from './textSpans';

/** A longer line is a whole paragraph, or lines of a PDF that were joined at their hyphens. */
const MAX_WRAP_COLUMN_COUNT = 160;
/** The part of the wrap width that a full line reaches. It allows for proportional fonts. */
const FULL_LINE_FRACTION = 0.8;
const MIN_FULL_LINE_COUNT = 3;

const LIST_ITEM_PATTERN = /^\s*(?:[•◦▪●○■–—#>|\uE000-\uF8FF]|[-*+]\s|\(?(?:\d{1,3}|[a-z])[.)]\s)/;
const UNWRAPPED_LINE_PATTERN = /^#|\S\t|\S {4}|\. ?\. ?\. ?\.|[-=_*]{4}|[{}|]$/;
const SENTENCE_END_PATTERN = /[.!?:…؟।。．！？：]["'”’»)」』]?$/;
const LOWERCASE_START_PATTERN = /^\s*[("“‘]?\p{Ll}/u;
const UNCAPITALIZED_START_PATTERN = /^\s*[\p{Ll}\p{Lo}]/u;
const UNSPACED_END_PATTERN = /(?:[\u0E00-\u0EFF\u2E80-\uA4CF\uFF00-\uFF60]|\p{L}-)$/u;

/** A line of fewer than `minColumnCount` columns always ends its paragraph. */
export function joinWrappedLines(lines: readonly TextSpan[], minColumnCount: number): TextSpan[] {
  const texts = lines.map((line) => line.text.trimEnd());
  const fullColumnCount = findFullColumnCount(texts);

  function isWrapped(text: string, nextText: string): boolean {
    const columnCount = countColumns(text);
    const endsSentence = SENTENCE_END_PATTERN.test(text);
    if (columnCount < minColumnCount || (columnCount > MAX_WRAP_COLUMN_COUNT && endsSentence)) {
      return false;
    }
    if (nextText === '' || LIST_ITEM_PATTERN.test(nextText) || UNWRAPPED_LINE_PATTERN.test(text)) {
      return false;
    }
    return (
      LOWERCASE_START_PATTERN.test(nextText) || (columnCount >= fullColumnCount && !endsSentence)
    );
  }

  const paragraphs: TextSpan[] = [];
  lines.forEach((line, index) => {
    const paragraph = isWrapped(texts[index - 1] ?? '', texts[index] ?? '') && paragraphs.pop();
    paragraphs.push(paragraph ? appendLine(paragraph, line) : line);
  });
  return paragraphs;
}

/** Returns `Infinity` unless several full lines continue mid-sentence, as a list's lines do not. */
function findFullColumnCount(texts: readonly string[]): number {
  const columnCounts = texts
    .filter((text, index) => text && UNCAPITALIZED_START_PATTERN.test(texts[index + 1] ?? ''))
    .map(countColumns)
    .filter((count) => count <= MAX_WRAP_COLUMN_COUNT);
  const fullColumnCount = median(columnCounts) * FULL_LINE_FRACTION;
  const fullLineCount = columnCounts.filter((count) => count >= fullColumnCount).length;
  return fullLineCount >= MIN_FULL_LINE_COUNT ? fullColumnCount : Infinity;
}

/** The whitespace around the line break becomes one space, or none in an unspaced script. */
function appendLine(paragraph: TextSpan, line: TextSpan): TextSpan {
  const head = paragraph.text.trimEnd();
  const tail = line.text.trimStart();
  const tailOffset = line.start + line.text.length - tail.length - paragraph.start;
  const separator = UNSPACED_END_PATTERN.test(head.slice(-2)) ? '' : ' ';
  const text = (head + separator).padEnd(tailOffset, HIDDEN_CHARACTER) + tail;
  return { start: paragraph.start, end: line.end, text };
}
