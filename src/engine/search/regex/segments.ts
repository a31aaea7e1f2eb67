/**
 * A segment is a maximal run of a pattern's alphabet that contains a factor. Every hit lies inside
 * one. Grep's alphabet has no line feed.
 */

import { alignToCodePoint } from '../../analysis/characterClasses';
import type { TextRange } from '../../analysis/TextChunk';
import type { Pattern } from './compilePattern';

/** Returns the first segment, or the rest of one, from `startOffset` on. */
export function findSegment(pattern: Pattern, text: string, startOffset: number): TextRange | null {
  const factorOffset = findFactor(pattern, text, startOffset);
  if (factorOffset === null) {
    return null;
  }
  const { start, end } = findAlphabetRun(pattern, text, factorOffset);
  return { start: Math.max(startOffset, start), end };
}

/** Whether a hit that a prefilter sees in `text` can include its first character. */
export function canHitReachStart(pattern: Pattern, text: string): boolean {
  return hasPrefilterFactor(pattern, text.slice(0, findAlphabetRun(pattern, text, 0).end));
}

/** Whether a hit that a prefilter sees in `text` can end at or after `offset`. */
export function canHitReachOffset(pattern: Pattern, text: string, offset: number): boolean {
  const { start } = findAlphabetRun(pattern, text, alignToCodePoint(text, Math.max(offset, 0)));
  return hasPrefilterFactor(pattern, text.slice(start));
}

function hasPrefilterFactor(pattern: Pattern, text: string): boolean {
  return (
    findFactor(pattern, text, 0) !== null ||
    (pattern.prefilters.length > 1 && pattern.secondFactorRegExp.test(text))
  );
}

function findFactor({ factorRegExp }: Pattern, text: string, startOffset: number): number | null {
  factorRegExp.lastIndex = startOffset;
  return factorRegExp.exec(text)?.index ?? null;
}

function findAlphabetRun({ segmentRegExp }: Pattern, text: string, offset: number): TextRange {
  segmentRegExp.lastIndex = offset;
  const [textAfter = '', textBefore = ''] = segmentRegExp.exec(text) ?? [];
  return { start: offset - textBefore.length, end: offset + textAfter.length };
}
