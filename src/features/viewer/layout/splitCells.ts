import { maxBy } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';

import { HIDDEN_CHARACTER } from './DocumentBlock';

const DELIMITERS = ['\t', ';', ','];
const QUOTED_FIELD_PATTERN = /^ *"[^"]*(?:""[^"]*)*"/;

/** Each cell keeps its length, and one character separates it from the next. */
export type CellSplitter = (line: string) => string[];

export function splitSheetLine(line: string): string[] {
  return line.split('\t');
}

/**
 * Chooses the delimiter of a CSV or TSV file from `sampleText`, its start. Returns `null` if the
 * file has one column, or if its lines are not its records.
 */
export function detectCellSplitter(sampleText: string): CellSplitter | null {
  const lines = sampleText.split('\n').filter((line) => line !== '');
  const candidates = DELIMITERS.map((delimiter) => {
    const records = lines.map((line) => splitDelimitedLine(line, delimiter));
    return { delimiter, records, columnCount: median(records.map((cells) => cells.length)) };
  });
  const best = maxBy(
    candidates.filter(({ columnCount }) => columnCount > 1),
    // Decimal commas can outnumber the semicolons, but not in the header too.
    ({ records, columnCount }) => Math.min(columnCount, records[0]?.length ?? 0),
  );
  const hasOpenQuote = best?.records.flat().some((cell) => cell.startsWith('"'));
  if (!best || hasOpenQuote || !sampleText.includes('\n')) {
    return null;
  }
  return (line) => splitDelimitedLine(line, best.delimiter);
}

/** A CSV parser would not do, because highlights need the offset of every character. */
function splitDelimitedLine(line: string, delimiter: string): string[] {
  const cells: string[] = [];
  for (let start = 0; start <= line.length;) {
    const quotedText = QUOTED_FIELD_PATTERN.exec(line.slice(start))?.[0] ?? '';
    const quoteEnd = start + quotedText.length;
    const delimiterOffset = line.indexOf(delimiter, quoteEnd);
    const end = delimiterOffset < 0 ? line.length : delimiterOffset;
    cells.push(hideQuotes(quotedText) + line.slice(quoteEnd, end));
    start = end + 1;
  }
  return cells;
}

function hideQuotes(quotedText: string): string {
  return quotedText
    .replace(/^ *"|"$/g, (quote) => HIDDEN_CHARACTER.repeat(quote.length))
    .replaceAll('""', `"${HIDDEN_CHARACTER}`);
}
