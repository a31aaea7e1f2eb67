/**
 * Finds a phrase in folded text. `indexOf` skips to each possible start, so only the characters
 * around it are examined one by one.
 */

import {
  getClassAt,
  getClassBefore,
  getNextOffset,
  isWrappingLineBreak,
  skipClass,
  skipClassBackward,
} from '../../analysis/characterClasses';
import type { TextRange } from '../../analysis/TextChunk';
import type { Gap, PhraseNode, Segment } from '../../query/QueryNode';

const NO_MATCH = -1;

const OPTIONAL_HYPHEN = /^-?\s*$/;
const HYPHEN_AT_LINE_END = /-[^\S\n]*\n\s*/;
const WHITESPACE_RUN = /\s*/y;
/** A flag is a pair of regional indicators, so an odd number of them precedes its second one. */
const INSIDE_FLAG =
  /(?=[\u{1f1e6}-\u{1f1ff}])(?<=(?<![\u{1f1e6}-\u{1f1ff}])(?:[\u{1f1e6}-\u{1f1ff}]{2})*[\u{1f1e6}-\u{1f1ff}])/uy;

export interface Occurrence extends TextRange {
  /** The offset of the phrase's anchor. An occurrence belongs to the chunk that holds it. */
  readonly anchorOffset: number;
}

/** Returns the text at the start of every occurrence's first token, or else of its first symbols. */
export function getAnchor({ segments, leadingGap }: PhraseNode): string {
  const segment = segments[0];
  if (!segment) {
    return leadingGap.symbolRuns[0] ?? '';
  }
  return segment.isUnspaced ? segment.text.slice(0, getNextOffset(segment.text, 0)) : segment.text;
}

/** Returns the occurrences in order, those that overlap included. */
export function findOccurrences(
  text: string,
  phrase: PhraseNode,
  allowsPartialTokens = false,
): Occurrence[] {
  const anchor = getAnchor(phrase);
  const occurrences: Occurrence[] = [];
  for (let offset = text.indexOf(anchor); offset >= 0; offset = text.indexOf(anchor, offset + 1)) {
    const occurrence =
      phrase.segments.length === 0
        ? matchSymbols(text, offset, phrase.leadingGap)
        : matchPhrase(text, offset, phrase, allowsPartialTokens);
    if (occurrence) {
      occurrences.push(occurrence);
    }
  }
  return occurrences;
}

function matchSymbols(text: string, start: number, { symbolRuns }: Gap): Occurrence | null {
  INSIDE_FLAG.lastIndex = start;
  if (INSIDE_FLAG.test(text)) {
    return null;
  }
  let end = start;
  for (const run of symbolRuns) {
    WHITESPACE_RUN.lastIndex = end;
    WHITESPACE_RUN.test(text);
    if (!text.startsWith(run, WHITESPACE_RUN.lastIndex)) {
      return null;
    }
    end = WHITESPACE_RUN.lastIndex + run.length;
  }
  return { start, end, anchorOffset: start };
}

function matchPhrase(
  text: string,
  anchorOffset: number,
  { leadingGap, segments }: PhraseNode,
  allowsPartialTokens: boolean,
): Occurrence | null {
  if (!allowsPartialTokens && isInsideToken(text, anchorOffset)) {
    return null;
  }
  let offset = anchorOffset;
  let gap: Gap | null = null;
  for (const segment of segments) {
    offset = gap ? matchInnerGap(text, offset, gap) : offset;
    offset = offset === NO_MATCH ? NO_MATCH : matchSegment(text, offset, segment);
    if (offset === NO_MATCH) {
      return null;
    }
    gap = segment.gapAfter;
  }
  if (!gap || (!allowsPartialTokens && isInsideToken(text, offset))) {
    return null;
  }
  const start = matchLeadingGap(text, anchorOffset, leadingGap);
  const end = matchTrailingGap(text, offset, gap);
  return start === NO_MATCH || end === NO_MATCH ? null : { start, end, anchorOffset };
}

function isInsideToken(text: string, offset: number): boolean {
  return getClassAt(text, offset) === 'word' && getClassBefore(text, offset) === 'word';
}

function matchSegment(text: string, start: number, segment: Segment): number {
  if (text.startsWith(segment.text, start)) {
    const end = start + segment.text.length;
    return segment.isPrefix ? skipClass(text, end, 'word') : end;
  }
  return segment.isUnspaced ? matchWrappedRun(text, start, segment.text) : NO_MATCH;
}

function matchWrappedRun(text: string, start: number, run: string): number {
  let end = start;
  for (const character of run) {
    if (isWrappingLineBreak(text, end)) {
      end += 1;
    }
    if (!text.startsWith(character, end)) {
      return NO_MATCH;
    }
    end += character.length;
  }
  return end;
}

/** Returns the start of the next segment. */
function matchInnerGap(text: string, start: number, gap: Gap): number {
  const end = skipClass(text, start, 'separator');
  return acceptsSeparators(text, start, end, gap) ? end : NO_MATCH;
}

function acceptsSeparators(text: string, start: number, end: number, gap: Gap): boolean {
  const { symbolRuns } = gap;
  const separators = text.slice(start, end);
  if (gap.isOptionalHyphen) {
    return OPTIONAL_HYPHEN.test(separators);
  }
  if (symbolRuns.length > 1) {
    // Whitespace in the query stands for any separators, as positions in the index do.
    return (
      (start < end || !isInsideToken(text, start)) &&
      findRunsEnd(separators, symbolRuns) !== NO_MATCH &&
      separators.endsWith(symbolRuns[symbolRuns.length - 1] ?? '')
    );
  }
  // A line can wrap inside a query word after a hyphen, and anywhere in an unspaced script.
  const isUnspaced =
    getClassBefore(text, start) === 'unspaced' || getClassAt(text, end) === 'unspaced';
  const unwrappedSeparators = isUnspaced
    ? separators.replace('\n', '')
    : separators.replace(HYPHEN_AT_LINE_END, '-');
  return unwrappedSeparators === symbolRuns[0];
}

function matchTrailingGap(text: string, start: number, { symbolRuns }: Gap): number {
  if (isEmptyGap(symbolRuns)) {
    return start;
  }
  const length = findRunsEnd(text.slice(start, skipClass(text, start, 'separator')), symbolRuns);
  return length === NO_MATCH ? NO_MATCH : start + length;
}

/** The mirror image of `matchTrailingGap`. */
function matchLeadingGap(text: string, end: number, { symbolRuns }: Gap): number {
  if (isEmptyGap(symbolRuns)) {
    return end;
  }
  const separators = text.slice(skipClassBackward(text, end, 'separator'), end);
  const length = findRunsEnd(reverseText(separators), symbolRuns.map(reverseText).reverse());
  return length === NO_MATCH ? NO_MATCH : end - length;
}

function isEmptyGap(symbolRuns: readonly string[]): boolean {
  return symbolRuns.length === 1 && symbolRuns[0] === '';
}

/** Finds the first run at the start of `separators` and the others in order after it. */
function findRunsEnd(separators: string, symbolRuns: readonly string[]): number {
  let end = 0;
  for (const run of symbolRuns) {
    const offset = separators.indexOf(run, end);
    if (offset < 0) {
      return NO_MATCH;
    }
    end = offset + run.length;
  }
  return separators.startsWith(symbolRuns[0] ?? '') ? end : NO_MATCH;
}

function reverseText(text: string): string {
  return Array.from(text).reverse().join('');
}
