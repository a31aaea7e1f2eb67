import { range, sumBy } from 'es-toolkit/math';

import { MAX_CODE_POINT } from '../../analysis/characterClasses';

/** An inclusive range of code points. */
type CodePointRange = readonly [first: number, last: number];

/** Ascending, disjoint ranges. */
export type CharacterSet = readonly CodePointRange[];

const LINE_FEED = 0x0a;
const MAX_ASCII = 0x7f;

/** GLOB and Hermes test the ranges of a class one by one, and `\w` has 800. */
const MAX_NON_ASCII_RANGE_COUNT = 8;

export const ANY_CHARACTER: CharacterSet = [[0, MAX_CODE_POINT]];

export function createCharacterSet(codePoint: number): CharacterSet {
  return [[codePoint, codePoint]];
}

export function unionSets(sets: readonly CharacterSet[]): CharacterSet {
  const union: [number, number][] = [];
  for (const [first, last] of sets.flat().sort(([left], [right]) => left - right)) {
    const previous = union.at(-1);
    if (previous && first <= previous[1] + 1) {
      previous[1] = Math.max(previous[1], last);
    } else {
      union.push([first, last]);
    }
  }
  return union;
}

/** Returns a superset that has the same ASCII characters and few other ranges. */
export function approximateSet(set: CharacterSet): CharacterSet {
  const asciiRanges = set.filter(([first]) => first <= MAX_ASCII);
  return set.length - asciiRanges.length <= MAX_NON_ASCII_RANGE_COUNT
    ? set
    : unionSets([asciiRanges, [[MAX_ASCII + 1, MAX_CODE_POINT]]]);
}

export function hasLineFeed(set: CharacterSet): boolean {
  return set.some(([first, last]) => first <= LINE_FEED && LINE_FEED <= last);
}

export function removeLineFeed(set: CharacterSet): CharacterSet {
  return set
    .flatMap(([first, last]): CodePointRange[] => [
      [first, Math.min(last, LINE_FEED - 1)],
      [Math.max(first, LINE_FEED + 1), last],
    ])
    .filter(([first, last]) => first <= last);
}

export function countCharacters(set: CharacterSet): number {
  return sumBy(set, ([first, last]) => last - first + 1);
}

export function listCharacters(set: CharacterSet): string[] {
  return set.flatMap(([first, last]) =>
    range(first, last + 1).map((codePoint) => String.fromCodePoint(codePoint)),
  );
}

/** Returns a class for a built-in `RegExp` with the `u` flag. */
export function formatRegExpClass(set: CharacterSet): string {
  const ranges = set.map((bounds) => bounds.map((bound) => `\\u{${bound.toString(16)}}`).join('-'));
  return `[${ranges.join('')}]`;
}
