/**
 * Translates factors to SQLite GLOB patterns. Unlike LIKE, a GLOB class folds case in any script.
 *
 * SQLite finds a glob's first character with `strcspn`, unless it is a class, which is 30 times
 * slower. So a small first set becomes one glob per character, and a large one is skipped.
 */

import type { Factor } from './analyzePattern';
import { countCharacters, listCharacters, type CharacterSet } from './CharacterSet';

const MATCH_ALL_GLOB = '*';

const LETTER_CASE_COUNT = 2;
const MIN_SELECTIVE_LENGTH = 3;
const MAX_ENUMERATED_SET_SIZE = 10;
const MAX_GLOB_COUNT = 64;

/** SQL text cannot hold NUL or a lone surrogate. */
const UNBINDABLE_CHARACTER = /[\0\ud800-\udfff]/u;
const CLASS_METACHARACTER = /[\]^-]/;

export function buildTextGlobs(factors: readonly Factor[]): string[] {
  const globs = new Set(factors.flatMap(translateFactor));
  return globs.size <= MAX_GLOB_COUNT ? [...globs] : [MATCH_ALL_GLOB];
}

function translateFactor(factor: Factor): string[] {
  const firstIndex = selectFirstIndex(factor);
  const firstSet = factor[firstIndex];
  if (!firstSet) {
    return [MATCH_ALL_GLOB];
  }
  const suffix = factor
    .slice(firstIndex + 1)
    .map(formatSet)
    .join('');
  return listCharacters(firstSet).map((character) => `*${formatCharacter(character)}${suffix}*`);
}

/** Each glob is one pass over the text, so `\d{4}-\d{2}` starts at its hyphen. A space is too frequent. */
function selectFirstIndex(factor: Factor): number {
  const sizes = factor.map(countCharacters);
  const literalIndex = factor.findIndex(
    (set) => countCharacters(set) <= LETTER_CASE_COUNT && !listCharacters(set).includes(' '),
  );
  return literalIndex >= 0 && factor.length - literalIndex >= MIN_SELECTIVE_LENGTH
    ? literalIndex
    : sizes.findIndex((size) => size <= MAX_ENUMERATED_SET_SIZE);
}

function formatCharacter(character: string): string {
  return UNBINDABLE_CHARACTER.test(character) ? '?' : character.replace(/[*?[]/, '[$&]');
}

/** GLOB has no escapes, so a set that it cannot spell becomes the wildcard `?`. */
function formatSet(set: CharacterSet): string {
  if (countCharacters(set) <= 1) {
    return listCharacters(set).map(formatCharacter).join('');
  }
  const ranges = set.map((range) => range.map((codePoint) => String.fromCodePoint(codePoint)));
  const hasSpecialBound = ranges
    .flat()
    .some((bound) => UNBINDABLE_CHARACTER.test(bound) || CLASS_METACHARACTER.test(bound));
  return hasSpecialBound ? '?' : `[${ranges.map((range) => range.join('-')).join('')}]`;
}
