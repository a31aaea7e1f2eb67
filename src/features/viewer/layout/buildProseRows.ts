import { HIDDEN_CHARACTER, type ProseRow, type TextSpan } from './DocumentBlock';
import { joinWrappedLines } from './joinWrappedLines';
import { countColumns, splitLines, splitLongSpan } from './textSpans';

/**
 * A nested `Text` has no layout on Android, so a hit's position is interpolated within its row. At
 * this length the error is about one line.
 */
export const MAX_PROSE_ROW_LENGTH = 1000;

/** Consecutive lines that fit a phone's width are a list, an address or a verse. */
const MAX_SHORT_LINE_COLUMN_COUNT = 40;
const MAX_INDENT_LENGTH = 8;
/** A bullet, an item number or a currency sign in a table cell of its own. */
const TABBED_MARKER_PATTERN = /(^\s*(?:[•◦▪●○■·*–-]|\(?\w{1,3}[.)])|\t\p{Sc})\t/gu;
const EM_SPACE = '\u2003';

/** `minWrapColumnCount` is `null` for a format in which every line break is deliberate. */
export function buildProseRows(span: TextSpan, minWrapColumnCount: number | null): ProseRow[] {
  const lines = splitLines(span);
  const paragraphs = (
    minWrapColumnCount === null ? lines : joinWrappedLines(lines, minWrapColumnCount)
  ).filter((paragraph) => paragraph.text.trim() !== '');
  if (paragraphs.length === 0) {
    return [{ ...span, text: '', hasGapAfter: false }];
  }

  return paragraphs.flatMap((paragraph, index) => {
    const nextParagraph = paragraphs[index + 1];
    // Blank lines belong to the paragraph before them, or else to the first one.
    const start = index === 0 ? span.start : paragraph.start;
    const end = nextParagraph?.start ?? span.end;
    const text =
      HIDDEN_CHARACTER.repeat(paragraph.start - start) +
      limitIndent(paragraph.text).replace(TABBED_MARKER_PATTERN, '$1 ');
    const hasGap = end > paragraph.end || isLong(paragraph) || isLong(nextParagraph);

    return splitLongSpan({ start, end, text: text.trimEnd() }, MAX_PROSE_ROW_LENGTH).map((row) => ({
      ...row,
      hasGapAfter: hasGap && row.end === end,
    }));
  });
}

function isLong(paragraph: TextSpan | undefined): boolean {
  return countColumns(paragraph?.text ?? '') > MAX_SHORT_LINE_COLUMN_COUNT;
}

/** A deep indent centers text on a page, and would only push it off a phone's line. */
function limitIndent(text: string): string {
  return text.replace(/^\s+/, (indent) =>
    indent.length > MAX_INDENT_LENGTH
      ? HIDDEN_CHARACTER.repeat(indent.length)
      : indent.replaceAll('\t', EM_SPACE),
  );
}
