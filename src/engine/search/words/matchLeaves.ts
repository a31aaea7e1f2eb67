/** The one matcher of word queries: verification, snippets, hit counts and the Viewer all use it. */

import {
  getClassBefore,
  getPreviousOffset,
  skipClass,
  skipClassBackward,
} from '../../analysis/characterClasses';
import { foldCase, foldText, getOriginalRange } from '../../analysis/foldText';
import type { TextChunk, TextRange } from '../../analysis/TextChunk';
import {
  countPhraseTokens,
  listPhrases,
  type LeafNode,
  type PhraseNode,
} from '../../query/QueryNode';
import type { MissingContext, TextWindow } from '../textWindows';
import { findOccurrences, getAnchor } from './findOccurrences';
import { findProximityHits } from './findProximityHits';

export interface LeafMatcher {
  readonly leaves: readonly LeafNode[];
  readonly caseSensitive: boolean;
}

/** For each leaf, its hits in the original text, in order. They can overlap. */
export type HitsByLeaf = readonly (readonly TextRange[])[];

/** Matches a text that stands alone, such as a file name. */
export function matchText(
  { leaves, caseSensitive }: LeafMatcher,
  originalText: string,
): HitsByLeaf {
  const foldedText = foldText(originalText);
  const text = caseSensitive ? foldedText.text : foldCase(foldedText.text);
  return leaves.map((leaf) => {
    const hits =
      leaf.kind === 'phrase'
        ? findOccurrences(text, leaf, leaf.matchesInsideName)
        : findProximityHits(text, { start: 0, end: text.length }, leaf).hits;
    return hits.map((hit) => getOriginalRange(foldedText, hit));
  });
}

/**
 * Finds the matches that are anchored in `chunk`, as document offsets. Their hits can lie in the
 * other chunks of `window`. If text outside `window` could change them, it asks for that text.
 */
export function matchChunk(
  { leaves, caseSensitive }: LeafMatcher,
  chunk: TextChunk,
  window: TextWindow,
): HitsByLeaf | MissingContext {
  const foldedWindow = foldText(window.text);
  const text = caseSensitive ? foldedWindow.text : foldCase(foldedWindow.text);
  const chunkOffset = chunk.startOffset - window.startOffset;
  const range = {
    start: foldText(window.text.slice(0, chunkOffset)).text.length,
    end: text.length - foldText(window.text.slice(chunkOffset + chunk.text.length)).text.length,
  };

  const hitsByLeaf: TextRange[][] = [];
  for (const leaf of leaves) {
    const phrases = listPhrases(leaf);
    if (window.startOffset > 0 && phrases.some((phrase) => canCrossStart(text, range, phrase))) {
      return 'preceding-text';
    }
    const { hits, maxAnchorOffset } = findLeafHits(text, range, leaf);
    if (
      !window.isAtDocumentEnd &&
      phrases.some((phrase) => canCrossEnd(text, maxAnchorOffset, phrase))
    ) {
      return 'following-text';
    }
    hitsByLeaf.push(hits.map((hit) => getOriginalRange(foldedWindow, hit, window.startOffset)));
  }
  return hitsByLeaf;
}

function findLeafHits(text: string, range: TextRange, leaf: LeafNode) {
  if (leaf.kind === 'proximity') {
    return findProximityHits(text, range, leaf);
  }
  const hits = findOccurrences(text, leaf).filter(
    ({ anchorOffset }) => anchorOffset >= range.start && anchorOffset < range.end,
  );
  return { hits, maxAnchorOffset: range.end - 1 };
}

/** Whether the first token of `text` is an anchor in `range` that depends on the text before it. */
function canCrossStart(text: string, range: TextRange, phrase: PhraseNode): boolean {
  const hasLeadingSymbols = phrase.leadingGap.symbolRuns[0] !== '' && phrase.segments.length > 0;
  const offset = hasLeadingSymbols ? skipClass(text, 0, 'separator') : 0;
  return offset >= range.start && text.startsWith(getAnchor(phrase), offset);
}

/** Whether an occurrence that is anchored up to `maxAnchorOffset` can reach the end of `text`. */
function canCrossEnd(text: string, maxAnchorOffset: number, phrase: PhraseNode): boolean {
  if (maxAnchorOffset >= text.length) {
    return true;
  }
  const anchor = getAnchor(phrase);
  const anchorOffset =
    phrase.segments.length === 0
      ? text.indexOf(anchor.charAt(0), findLastSymbols(text, phrase.leadingGap.symbolRuns))
      : text.indexOf(anchor, findLastTokens(text, countUndecidedTokens(text, phrase)));
  return anchorOffset >= 0 && anchorOffset <= maxAnchorOffset;
}

/** Returns how many tokens at the end of `text` can start an occurrence that is not complete in it. */
function countUndecidedTokens(text: string, phrase: PhraseNode): number {
  const hasTrailingSymbols = phrase.segments.at(-1)?.gapAfter.symbolRuns.join('') !== '';
  const isLastTokenOpen = hasTrailingSymbols || getClassBefore(text, text.length) === 'word';
  return countPhraseTokens(phrase) - (isLastTokenOpen ? 0 : 1);
}

/** Returns the offset at which the last `tokenCount` tokens start. */
function findLastTokens(text: string, tokenCount: number): number {
  let offset = text.length;
  for (let count = 0; count < tokenCount && offset > 0; count += 1) {
    offset = skipClassBackward(text, offset, 'separator');
    offset =
      getClassBefore(text, offset) === 'unspaced'
        ? getPreviousOffset(text, offset)
        : skipClassBackward(text, offset, 'word');
  }
  return offset;
}

/** Returns the offset from which `text` is too short for `symbolRuns`, whitespace aside. */
function findLastSymbols(text: string, symbolRuns: readonly string[]): number {
  let offset = text.length;
  for (let count = symbolRuns.join('').length - 1; count > 0 && offset > 0; count -= 1) {
    offset = text.slice(0, offset).trimEnd().length - 1;
  }
  return offset;
}
