/**
 * Translates leaves to FTS5 expressions.
 *
 * Invariant: the row of every chunk in which a match is anchored satisfies the expression. Terms hold
 * no ASCII symbol and are quoted, so no query text is read as FTS5 syntax.
 */

import { orderBy, takeWhile } from 'es-toolkit/array';

import { BOUNDARY_TOKEN_COUNT, TOKENLESS_CHUNK_TERM } from '../../analysis/createBoundaryStage';
import { foldCase } from '../../analysis/foldText';
import { listIndexedSymbols, listTerms, toIndexForm } from '../../analysis/indexForm';
import {
  countPhraseTokens,
  hasSymbols,
  type LeafNode,
  type PhraseNode,
  type ProximityNode,
  type Segment,
} from '../../query/QueryNode';
import type { Term } from '../../storage/search/LeafSelector';
import { countsKoreanWords } from './findProximityHits';

/** The most consecutive tokens that are sure to be in one column of one row. */
const MAX_INDEXED_SPAN = BOUNDARY_TOKEN_COUNT + 1;
/** Each optional hyphen doubles a phrase's spellings. */
const MAX_SPELLING_COUNT = 16;

/** Two instances of a doubled character, or of a mark on one base, can be a single hit. */
const SELF_OVERLAPPING_RUN = /^(?:(.)\1$|\p{M})/u;

interface MatchExpression {
  /** `null` if the index cannot narrow the chunks, as for `=>`. */
  readonly text: string | null;
  /** Every file with a matching row has a match, letter case aside. */
  readonly isExact: boolean;
}

type Spelling = readonly Term[];

export function buildMatchExpression(leaf: LeafNode): MatchExpression {
  return leaf.kind === 'phrase' ? buildPhraseExpression(leaf) : buildProximityExpression(leaf);
}

/** Returns the term whose instances are the hits of `leaf`, one for one, if there is such a term. */
export function findCountedTerm(leaf: LeafNode): Term | null {
  if (leaf.kind !== 'phrase' || hasSymbols(leaf)) {
    return null;
  }
  const [term, ...otherTerms] = dropImpliedTerm(listPhraseTerms(leaf), leaf);
  const canOverlapItself = leaf.segments.some(
    ({ text, isUnspaced }) => isUnspaced && SELF_OVERLAPPING_RUN.test(text),
  );
  return term && otherTerms.length === 0 && !canOverlapItself ? term : null;
}

/** Whether one token can be part of occurrences of two of `phrases`. */
export function canShareToken(phrases: readonly PhraseNode[]): boolean {
  const terms = phrases.flatMap((phrase, phraseIndex) =>
    listSpellings(phrase)
      .flat()
      .map((term) => ({ ...term, phraseIndex })),
  );
  // In this order, the terms that a term covers come directly after it.
  const sortedTerms = orderBy(terms, ['text', 'isPrefix'], ['asc', 'desc']);
  return sortedTerms.some((term, index) =>
    takeWhile(sortedTerms.slice(index + 1), (other) => coversTerm(term, other)).some(
      (other) => other.phraseIndex !== term.phraseIndex,
    ),
  );
}

function coversTerm(term: Term, other: Term): boolean {
  return term.isPrefix ? other.text.startsWith(term.text) : other.text === term.text;
}

function buildPhraseExpression(phrase: PhraseNode): MatchExpression {
  if (phrase.segments.length === 0) {
    const [firstSymbol = ''] = phrase.leadingGap.symbolRuns.join('');
    const isIndexed = listIndexedSymbols(firstSymbol).length > 0;
    return { text: isIndexed ? `"${firstSymbol}"` : null, isExact: false };
  }
  const alternatives = listSpellings(phrase).map((spelling) => {
    const terms = dropImpliedTerm(spelling, phrase).slice(0, MAX_INDEXED_SPAN);
    return terms.length === 1 ? `body : ${formatSpelling(terms)}` : formatSpelling(terms);
  });
  return {
    text: alternatives.join(' OR '),
    isExact: !hasSymbols(phrase) && countPhraseTokens(phrase) <= MAX_INDEXED_SPAN,
  };
}

function buildProximityExpression(node: ProximityNode): MatchExpression {
  const { phrases, maxTokenGap } = node;
  const phraseExpressions = phrases.flatMap((phrase) => buildPhraseExpression(phrase).text ?? []);
  if (phraseExpressions.length < phrases.length) {
    return { text: buildSymbolProximityExpression(node), isExact: false };
  }
  const [longest = 0, secondLongest = 0] = phrases
    .map(countPhraseTokens)
    .sort((left, right) => right - left);
  const spellingsByPhrase = phrases.map(listSpellings);
  const combinationCount = spellingsByPhrase.reduce((count, { length }) => count * length, 1);
  if (
    longest + maxTokenGap + secondLongest > MAX_INDEXED_SPAN ||
    combinationCount >= MAX_SPELLING_COUNT ||
    phrases.some((phrase) => phrase.segments.length === 0) ||
    countsKoreanWords(node)
  ) {
    // NEAR could miss a match, and any of the phrases can be its first.
    return { text: phraseExpressions.join(' OR '), isExact: false };
  }

  // NEAR lets one token satisfy two phrases, and measures from the end of a nested phrase.
  const sharesToken = canShareToken(phrases);
  const distance = sharesToken ? maxTokenGap + longest - 1 : maxTokenGap;
  const groups = spellingsByPhrase.reduce(
    (prefixes, spellings) =>
      prefixes.flatMap((prefix) => spellings.map((terms) => `${prefix} ${formatSpelling(terms)}`)),
    [''],
  );
  return {
    text: groups.map((group) => `NEAR(${group}, ${distance})`).join(' OR '),
    isExact: !sharesToken && !phrases.some(hasSymbols),
  };
}

/**
 * A phrase without postings can be the first of a match. The row of its chunk still holds the match's
 * first token, in one of its columns, unless the chunk has no tokens.
 */
function buildSymbolProximityExpression(node: ProximityNode): string | null {
  const firstTerms = node.phrases.flatMap(listSpellings).flatMap((terms) => terms.slice(0, 1));
  if (firstTerms.length === 0 || countsKoreanWords(node)) {
    return null;
  }
  const terms = [...firstTerms, { text: TOKENLESS_CHUNK_TERM, isPrefix: false }];
  return terms.map((term) => formatSpelling([term])).join(' OR ');
}

/** Lists the term sequences that start an occurrence: `e-mail` is two terms or one. */
function listSpellings({ segments }: PhraseNode): Spelling[] {
  let spellings: Spelling[] = [[]];
  for (const [index, segment] of segments.entries()) {
    const previous = segments[index - 1];
    const canJoin =
      previous?.gapAfter.isOptionalHyphen && !previous.isUnspaced && !segment.isUnspaced;
    if (canJoin && spellings.length >= MAX_SPELLING_COUNT) {
      return spellings.map((spelling) => extendLastTerm(spelling, { text: '', isPrefix: true }));
    }
    const terms = listSegmentTerms(segment);
    const joinedSpellings = canJoin
      ? terms.flatMap((term) => spellings.map((spelling) => extendLastTerm(spelling, term)))
      : [];
    spellings = [...spellings.map((spelling) => [...spelling, ...terms]), ...joinedSpellings];
  }
  return spellings;
}

function extendLastTerm(spelling: Spelling, suffix: Term): Spelling {
  return [
    ...spelling.slice(0, -1),
    { ...suffix, text: (spelling.at(-1)?.text ?? '') + suffix.text },
  ];
}

function listPhraseTerms(phrase: PhraseNode): Term[] {
  return phrase.segments.flatMap(listSegmentTerms);
}

/** The last unspaced character is a prefix, because in a document its run can continue. */
function listSegmentTerms(segment: Segment): Term[] {
  const terms = listTerms(toIndexForm(foldCase(segment.text), '', ''));
  return terms.map((text, index) => ({
    text,
    isPrefix: index === terms.length - 1 && (segment.isPrefix || segment.isUnspaced),
  }));
}

/** A final bigram implies the character that ends it, and prefix terms are the slowest to read. */
function dropImpliedTerm(spelling: Spelling, { segments }: PhraseNode): Spelling {
  const lastSegment = segments.at(-1);
  const endsInBigram = lastSegment !== undefined && listSegmentTerms(lastSegment).length > 1;
  return endsInBigram && spelling.length > 1 ? spelling.slice(0, -1) : spelling;
}

function formatSpelling(spelling: Spelling): string {
  return spelling.map(({ text, isPrefix }) => `"${text}"${isPrefix ? '*' : ''}`).join(' + ');
}
