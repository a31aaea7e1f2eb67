import type { TextRange } from '../../analysis/TextChunk';
import type { HitsByLeaf } from './matchLeaves';

/**
 * Combines the leaves' hits, chunk after chunk, into ascending and disjoint ones. Of one leaf's
 * overlapping hits the first counts, so `aa` occurs twice in `aaaa`. Overlapping hits of different
 * leaves become one.
 */
export interface HitMerger {
  addHits(hitsByLeaf: HitsByLeaf): void;
  /** Removes and returns the hits that end at or before `offset`. */
  takeHits(offset?: number): TextRange[];
}

export function createHitMerger(): HitMerger {
  const lastEndsByLeaf: number[] = [];
  let pendingHits: TextRange[] = [];

  function dropOverlaps(hits: readonly TextRange[], leafIndex: number): TextRange[] {
    return hits.filter((hit) => {
      const isDisjoint = hit.start >= (lastEndsByLeaf[leafIndex] ?? 0);
      if (isDisjoint) {
        lastEndsByLeaf[leafIndex] = hit.end;
      }
      return isDisjoint;
    });
  }

  return {
    addHits(hitsByLeaf) {
      pendingHits = hitsByLeaf.map(dropOverlaps).reduce(uniteRanges, pendingHits);
    },
    takeHits(offset = Infinity) {
      const hits = pendingHits;
      pendingHits = hits.splice(hits.findLastIndex((hit) => hit.end <= offset) + 1);
      return hits;
    },
  };
}

export function mergeHits(hitsByChunk: readonly HitsByLeaf[]): TextRange[] {
  const merger = createHitMerger();
  hitsByChunk.forEach((hitsByLeaf) => merger.addHits(hitsByLeaf));
  return merger.takeHits();
}

function uniteRanges(leftRanges: TextRange[], rightRanges: TextRange[]): TextRange[] {
  const ranges = leftRanges.concat(rightRanges);
  if ((leftRanges.at(-1)?.end ?? 0) <= (rightRanges[0]?.start ?? Infinity)) {
    return ranges;
  }
  const unitedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = unitedRanges.at(-1);
    if (!previous || range.start >= previous.end) {
      unitedRanges.push(range);
    } else if (range.end > previous.end) {
      unitedRanges[unitedRanges.length - 1] = { start: previous.start, end: range.end };
    }
  }
  return unitedRanges;
}
