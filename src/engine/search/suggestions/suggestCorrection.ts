import type { Database } from '../../../ports/Database';
import { getNextOffset, skipClass } from '../../analysis/characterClasses';
import { foldCase, foldText, getOriginalRange } from '../../analysis/foldText';
import type { TextRange } from '../../analysis/TextChunk';
import { isPatternSyntax, LOGICAL_OPERATORS, type SearchQuery } from '../../query/SearchQuery';
import { throwIfAborted } from '../../scheduling';
import { countTermFiles } from '../../storage/search/vocabulary';
import type { Suggestion } from '../SearchEngine';
import { findSimilarTerms } from './findSimilarTerms';
import { findSpellings } from './findSpellings';

/** A shorter word resembles too many others, and a number one digit off is a different number. */
const CORRECTABLE_WORD = /^\P{Nd}{3,40}$/u;
const CAPITAL_LETTER = /\p{Lu}/u;
const MAX_UNKNOWN_WORD_COUNT = 4;

/** Each attempt runs a search. A later one helps where the nearest word is in the wrong files. */
const MAX_ATTEMPT_COUNT = 3;

/** `start` and `end` are offsets in the query text. */
interface QueryToken extends TextRange {
  readonly term: string;
}

interface Correction extends TextRange {
  /** The most likely first. */
  readonly replacements: readonly string[];
}

/** Replaces the words of `query` that no file holds, if `countFiles` finds files for the result. */
export async function suggestCorrection(
  database: Database,
  query: SearchQuery,
  countFiles: (query: SearchQuery) => Promise<number>,
  signal?: AbortSignal,
): Promise<Suggestion | null> {
  if (isPatternSyntax(query.syntax)) {
    return null;
  }
  const corrections = await findCorrections(database, query, signal);
  const attemptCount = Math.max(0, ...corrections.map(({ replacements }) => replacements.length));
  for (let rank = 0; rank < attemptCount; rank += 1) {
    const text = applyCorrections(query.text, corrections, rank);
    const fileCount = await countFiles({ ...query, text });
    if (fileCount > 0) {
      return { text, fileCount };
    }
  }
  return null;
}

function listCorrectableTokens(query: SearchQuery): QueryToken[] {
  const foldedText = foldText(query.text);
  const { text } = foldedText;
  const tokens: QueryToken[] = [];
  let start = 0;
  while (start < text.length) {
    const end = skipClass(text, start, 'word');
    const word = text.slice(start, end);
    const isOperator = query.syntax === 'logical' && LOGICAL_OPERATORS.includes(word);
    const isPrefix = text[end] === '*';
    if (CORRECTABLE_WORD.test(word) && !isOperator && !isPrefix) {
      tokens.push({ term: foldCase(word), ...getOriginalRange(foldedText, { start, end }) });
    }
    start = getNextOffset(text, end);
  }
  return tokens;
}

async function findCorrections(
  database: Database,
  query: SearchQuery,
  signal: AbortSignal | undefined,
): Promise<Correction[]> {
  const tokens = listCorrectableTokens(query);
  const counts = await countTermFiles(database, [...new Set(tokens.map(({ term }) => term))]);
  throwIfAborted(signal);
  const knownTerms = new Set(counts.map(({ term }) => term));
  const unknownTokens = tokens.filter(({ term }) => !knownTerms.has(term));

  const corrections: Correction[] = [];
  for (const { term, start, end } of unknownTokens.slice(0, MAX_UNKNOWN_WORD_COUNT)) {
    const terms = (await findSimilarTerms(database, term, signal)).slice(0, MAX_ATTEMPT_COUNT);
    const spellings = await findSpellings(database, terms, signal);
    const keepsCapitals = query.caseSensitive || CAPITAL_LETTER.test(query.text.slice(start, end));
    const replacements = terms
      .map((similarTerm) => spellings.get(similarTerm) ?? similarTerm)
      .map((spelling) => (keepsCapitals ? spelling : spelling.toLowerCase()));
    corrections.push({ start, end, replacements });
  }
  return corrections;
}

/** Uses each word's replacement at `rank`, or else its best one. */
function applyCorrections(text: string, corrections: readonly Correction[], rank: number): string {
  return corrections.reduceRight(
    (result, { start, end, replacements }) =>
      result.slice(0, start) +
      (replacements[rank] ?? replacements[0] ?? result.slice(start, end)) +
      result.slice(end),
    text,
  );
}
