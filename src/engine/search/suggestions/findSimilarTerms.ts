/**
 * Finds the terms that a misspelled word was probably meant to be. Reading the whole vocabulary is
 * too slow, so a term either shares the word's first letters or differs only by one edit in them.
 */

import measureDistance from 'damerau-levenshtein';
import { range } from 'es-toolkit/math';

import type { Database } from '../../../ports/Database';
import { getClassAt } from '../../analysis/characterClasses';
import { normalizeName } from '../../analysis/fileNames';
import { yieldIfDue } from '../../scheduling';
import { countTermFiles, listSimilarTerms } from '../../storage/search/vocabulary';

/** The short prefix reads about ten times as many postings, so it is the second attempt. */
const LONG_PREFIX_LENGTH = 2;
const SHORT_PREFIX_LENGTH = 1;

const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MAX_CANDIDATE_COUNT = 1000;
const MAX_SIMILAR_TERM_COUNT = 10;

/** The basic letters of an alphabet lie within this many code points of each other. */
const ALPHABET_SPAN = 40;

/** Returns terms of live files: the nearest first, and then those in the most files. */
export async function findSimilarTerms(
  database: Database,
  word: string,
  signal: AbortSignal | undefined,
): Promise<string[]> {
  const terms = await findTermsByPrefix(database, word, LONG_PREFIX_LENGTH, signal);
  return terms.length > 0 ? terms : findTermsByPrefix(database, word, SHORT_PREFIX_LENGTH, signal);
}

async function findTermsByPrefix(
  database: Database,
  word: string,
  prefixLength: number,
  signal: AbortSignal | undefined,
): Promise<string[]> {
  const letters = Array.from(word);
  const maxDistance = letters.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const prefix = letters.slice(0, prefixLength).join('');
  const filter = { exactTerms: listPrefixEdits(letters, prefixLength), prefix, word, maxDistance };

  const distances = new Map<string, number>();
  for (const term of await listSimilarTerms(database, filter, MAX_CANDIDATE_COUNT)) {
    await yieldIfDue(signal);
    const { steps } = measureDistance(word, term);
    if (steps <= maxDistance) {
      distances.set(term, steps);
    }
  }

  const compareDistances = (left: string, right: string) =>
    (distances.get(left) ?? 0) - (distances.get(right) ?? 0);
  const nearestTerms = [...distances.keys()]
    .sort(compareDistances)
    .slice(0, MAX_SIMILAR_TERM_COUNT);
  const counts = await countTermFiles(database, nearestTerms);
  return counts.map(({ term }) => term).sort(compareDistances);
}

/** Lists each deletion, transposition, substitution and insertion within the prefix. */
function listPrefixEdits(letters: readonly string[], prefixLength: number): string[] {
  return letters.slice(0, prefixLength).flatMap((letter, index) => {
    const head = letters.slice(0, index).join('');
    const nextLetter = letters[index + 1] ?? '';
    const tail = letters.slice(index + 2).join('');
    const replacements = listAlphabet(letter).flatMap((other) => [other, other + letter]);
    return [
      head + nextLetter + letter + tail,
      ...['', ...replacements].map((replacement) => head + replacement + nextLetter + tail),
    ];
  });
}

/** Lists the characters near `letter` that can occur in a term. */
function listAlphabet(letter: string): string[] {
  const firstCodePoint = Math.max(0, (letter.codePointAt(0) ?? 0) - ALPHABET_SPAN);
  return range(firstCodePoint, firstCodePoint + 2 * ALPHABET_SPAN + 1)
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter(
      (character) => getClassAt(character, 0) === 'word' && normalizeName(character) === character,
    );
}
