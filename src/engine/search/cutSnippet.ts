import { alignToCodePoint } from '../analysis/characterClasses';
import { countLineBreaks } from '../analysis/createTextSplitter';
import { isInsideCluster } from '../analysis/foldText';
import type { TextRange } from '../analysis/TextChunk';
import type { Snippet } from './SearchEngine';
import type { TextWindow } from './textWindows';

const CONTEXT_LENGTH = 60;

/** Merging stops here, or a frequent word would make one snippet of a whole document. */
export const MAX_SNIPPET_LENGTH = 500;

/** A longer hit is clipped. */
const MAX_HIGHLIGHT_LENGTH = 2000;

/** A `line` snippet is the hit's whole line, unless that is longer than `MAX_SNIPPET_LENGTH`. */
export type SnippetStyle = 'context' | 'line';

export interface SnippetSource {
  readonly style: SnippetStyle;
  /** The document's hits from the first one on, at least to the end of the snippet. */
  readonly hits: readonly TextRange[];
}

/** Returns the text that `cutSnippet` can need for a snippet that starts with `hit`. */
export function getRequiredRange(hit: TextRange, style: SnippetStyle): TextRange {
  const maxEnd = Math.max(hit.start + MAX_SNIPPET_LENGTH, getClippedEnd(hit) + CONTEXT_LENGTH);
  const minStart = hit.start - (style === 'line' ? MAX_SNIPPET_LENGTH : CONTEXT_LENGTH);
  // One more character on each side shows whether the snippet is clipped there.
  return { start: Math.max(minStart - 1, 0), end: maxEnd + 1 };
}

/** Cuts the snippet that starts with `firstHit`, and merges those that overlap it into it. */
export function cutSnippet(
  window: TextWindow,
  firstHit: TextRange,
  { style, hits }: SnippetSource,
): Snippet {
  const firstHitIndex = hits.indexOf(firstHit);
  const bounds = style === 'line' ? findLine(window, firstHit) : getWindowRange(window);
  const isWholeLine = style === 'line' && bounds.end - bounds.start <= MAX_SNIPPET_LENGTH;
  const contextLength = isWholeLine ? MAX_SNIPPET_LENGTH : CONTEXT_LENGTH;

  let lastHit = {
    start: firstHit.start,
    end: alignCut(window, getClippedEnd(firstHit), firstHit.end),
  };
  let range = addContext(lastHit, contextLength, bounds);
  let nextHit = hits[firstHitIndex + 1];
  const ownHits = [lastHit];
  while (
    nextHit &&
    nextHit.end <= bounds.end &&
    canMerge(range, addContext(nextHit, contextLength, bounds))
  ) {
    lastHit = nextHit;
    ownHits.push(lastHit);
    range = addContext({ start: firstHit.start, end: lastHit.end }, contextLength, bounds);
    nextHit = hits[firstHitIndex + ownHits.length];
  }

  // Where merging stopped, the context ends before the neighbor's hit, which has no highlight here.
  const previousHit = hits[firstHitIndex - 1];
  const start = alignCut(window, Math.max(range.start, previousHit?.end ?? 0), firstHit.start);
  const end = alignCut(window, Math.min(range.end, nextHit?.start ?? Infinity), lastHit.end);
  const { pageNumber, lineNumber } = locateOffset(window, firstHit.start);
  return {
    text: window.text.slice(start - window.startOffset, end - window.startOffset),
    highlights: ownHits.map((hit) => ({ start: hit.start - start, end: hit.end - start })),
    firstHitIndex,
    documentPageNumber: pageNumber,
    lineNumber: style === 'line' ? lineNumber : null,
    isStartClipped: start > (style === 'line' ? bounds.start : 0),
    isEndClipped: end < bounds.end,
  };
}

function getClippedEnd({ start, end }: TextRange): number {
  return Math.min(end, start + MAX_HIGHLIGHT_LENGTH);
}

function addContext(range: TextRange, contextLength: number, bounds: TextRange): TextRange {
  return {
    start: Math.max(range.start - contextLength, bounds.start),
    end: Math.min(range.end + contextLength, bounds.end),
  };
}

function canMerge(range: TextRange, nextRange: TextRange): boolean {
  return nextRange.start < range.end && nextRange.end - range.start <= MAX_SNIPPET_LENGTH;
}

function getWindowRange({ text, startOffset }: TextWindow): TextRange {
  return { start: startOffset, end: startOffset + text.length };
}

/** Returns the part of the hit's line that is in `window`, without its line break. */
function findLine({ text, startOffset }: TextWindow, hit: TextRange): TextRange {
  const hitOffset = hit.start - startOffset;
  const lineEnd = text.indexOf('\n', hitOffset);
  return {
    start: startOffset + text.lastIndexOf('\n', hitOffset) + 1,
    end: startOffset + (lineEnd < 0 ? text.length : lineEnd),
  };
}

/** Moves a cut toward `limit` until it splits no surrogate pair and no letter from its marks. */
function alignCut({ text, startOffset }: TextWindow, offset: number, limit: number): number {
  let cut = offset;
  while (cut !== limit && splitsCharacter(text, cut - startOffset)) {
    cut += Math.sign(limit - cut);
  }
  return cut;
}

function splitsCharacter(text: string, offset: number): boolean {
  return alignToCodePoint(text, offset) !== offset || isInsideCluster(text, offset);
}

function locateOffset({ chunks }: TextWindow, offset: number) {
  const chunk = chunks.findLast(({ startOffset }) => startOffset <= offset);
  if (!chunk) {
    throw new RangeError(`offset must be inside the window, received ${offset}`);
  }
  const precedingText = chunk.text.slice(0, offset - chunk.startOffset);
  return {
    pageNumber: chunk.pageNumber,
    lineNumber: chunk.startLine + countLineBreaks(precedingText),
  };
}
