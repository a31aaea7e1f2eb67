/**
 * A proximity match is one occurrence of each phrase, in any order and no two at the same offset,
 * with at most `maxTokenGap` words between the first and the last. Every occurrence that is part of
 * a match is a hit.
 */

import {
  containsHangul,
  getClassAt,
  getNextOffset,
  skipClass,
} from '../../analysis/characterClasses';
import type { TextRange } from '../../analysis/TextChunk';
import type { ProximityNode } from '../../query/QueryNode';
import { findOccurrences, type Occurrence } from './findOccurrences';

interface PhraseOccurrence extends Occurrence {
  readonly phraseIndex: number;
}

interface ProximityHits {
  /** Ordered by anchor. They can overlap. */
  readonly hits: readonly TextRange[];
  /** The offset up to which an occurrence could have been part of a match. */
  readonly maxAnchorOffset: number;
}

/**
 * A word is a token, so each unspaced character is one. Korean does put spaces between its words,
 * so a query in Korean counts those. The index has no such positions.
 */
export function countsKoreanWords({ phrases }: ProximityNode): boolean {
  return phrases.some(({ segments }) => segments.some((segment) => containsHangul(segment.text)));
}

/** Finds the hits of the matches whose first occurrence is anchored in `range` of folded `text`. */
export function findProximityHits(
  text: string,
  range: TextRange,
  node: ProximityNode,
): ProximityHits {
  const occurrences = node.phrases
    .flatMap((phrase, phraseIndex) =>
      findOccurrences(text, phrase).map(({ start, end, anchorOffset }) => ({
        start,
        end,
        anchorOffset,
        phraseIndex,
      })),
    )
    .filter(({ anchorOffset }) => anchorOffset >= range.start)
    .sort((left, right) => left.anchorOffset - right.anchorOffset || right.end - left.end);
  const isKorean = countsKoreanWords(node);

  const hits: TextRange[] = [];
  let firstUnreportedIndex = 0;
  let maxAnchorOffset = range.end - 1;
  for (const [index, first] of occurrences.entries()) {
    if (first.anchorOffset >= range.end) {
      break;
    }
    const limit = skipWords(text, first.end, node.maxTokenGap, isKorean);
    maxAnchorOffset = Math.max(maxAnchorOffset, limit);
    const nearbyOccurrences = sliceUpToOffset(occurrences, index, limit);
    const newHits = nearbyOccurrences.slice(Math.max(firstUnreportedIndex - index, 0));
    if (newHits.length > 0 && includesEveryPhrase(nearbyOccurrences, node.phrases.length)) {
      newHits.forEach((hit) => hits.push(hit));
      firstUnreportedIndex = index + nearbyOccurrences.length;
    }
  }
  return { hits, maxAnchorOffset };
}

/** Returns the start of the word that follows `wordCount` words after `start`. */
function skipWords(text: string, start: number, wordCount: number, isKorean: boolean): number {
  // A Korean match can end inside a word, before its particle.
  let offset = skipClass(text, isKorean ? skipClass(text, start, 'unspaced') : start, 'separator');
  for (let count = 0; count < wordCount && offset < text.length; count += 1) {
    const tokenEnd =
      getClassAt(text, offset) === 'word'
        ? skipClass(text, offset, 'word')
        : getNextOffset(text, offset);
    const wordEnd = isKorean ? skipClass(text, tokenEnd, 'unspaced') : tokenEnd;
    offset = skipClass(text, wordEnd, 'separator');
  }
  return offset;
}

function sliceUpToOffset(
  occurrences: readonly PhraseOccurrence[],
  firstIndex: number,
  maxAnchorOffset: number,
): PhraseOccurrence[] {
  let endIndex = firstIndex;
  while ((occurrences[endIndex]?.anchorOffset ?? Infinity) <= maxAnchorOffset) {
    endIndex += 1;
  }
  return occurrences.slice(firstIndex, endIndex);
}

/** Whether each phrase has an offset of its own. The phrase with the fewest offsets chooses first. */
function includesEveryPhrase(
  occurrences: readonly PhraseOccurrence[],
  phraseCount: number,
): boolean {
  if (occurrences.length < phraseCount) {
    return false;
  }
  if (
    occurrences.every(
      ({ anchorOffset }, index) => anchorOffset !== occurrences[index + 1]?.anchorOffset,
    )
  ) {
    return new Set(occurrences.map(({ phraseIndex }) => phraseIndex)).size === phraseCount;
  }
  const offsetsByPhrase = Array.from({ length: phraseCount }, (): number[] => []);
  for (const { phraseIndex, anchorOffset } of occurrences) {
    offsetsByPhrase[phraseIndex]?.push(anchorOffset);
  }
  const usedOffsets = new Set<number>();
  for (const offsets of offsetsByPhrase.sort((left, right) => left.length - right.length)) {
    const unusedOffset = offsets.find((offset) => !usedOffsets.has(offset));
    if (unusedOffset === undefined) {
      return false;
    }
    usedOffsets.add(unusedOffset);
  }
  return true;
}
