/** Conditions that SQL can test, and that every chunk or name with a match satisfies. */

import { foldCase } from '../../analysis/foldText';
import { listPhrases, type LeafNode, type PhraseNode } from '../../query/QueryNode';
import type { NameFilter, TextFilter } from '../../storage/search/LeafSelector';

const MAX_LITERAL_LENGTH = 32;

/** Narrows chunks by what the index does not store: symbols and letter case. */
export function buildTextFilter(leaf: LeafNode, caseSensitive: boolean): TextFilter | null {
  const literal = leaf.kind === 'phrase' ? getUnbreakableStart(leaf) : '';
  const characters = Array.from(literal).slice(0, MAX_LITERAL_LENGTH);
  const casesByCharacter = characters.map((character) =>
    caseSensitive ? [character] : [...new Set([character, character.toUpperCase()])],
  );
  // A GLOB that starts with a class is 20 times slower.
  const firstIndex = casesByCharacter.findIndex((cases) => cases.length === 1);
  if (firstIndex < 0) {
    return null;
  }
  const requiredCharacters = casesByCharacter.slice(firstIndex);
  const singleCaseCharacters = requiredCharacters.filter((cases) => cases.length === 1);
  return {
    literalGlob: `*${requiredCharacters.map(formatGlobSet).join('')}*`,
    anyCharacterGlob: `*${formatGlobSet([...new Set(requiredCharacters.flat())])}*`,
    characterGlobs: [...new Set(singleCaseCharacters.map((cases) => `*${formatGlobSet(cases)}*`))],
  };
}

/** Returns the text around the anchor that no line break can split. */
function getUnbreakableStart({ leadingGap, segments }: PhraseNode): string {
  let text = leadingGap.symbolRuns.at(segments.length === 0 ? 0 : -1) ?? '';
  for (const [index, segment] of segments.entries()) {
    const [symbols = '', ...laterRuns] = segment.gapAfter.symbolRuns;
    if (segment.isUnspaced) {
      return text;
    }
    text += segment.text;
    if (segment.isPrefix || segment.gapAfter.isOptionalHyphen || segments[index + 1]?.isUnspaced) {
      return text;
    }
    if (symbols.includes('-') || laterRuns.length > 0) {
      return text + symbols.replace(/-.*/, '-');
    }
    text += symbols;
  }
  return text;
}

/** In a GLOB class, `]` is literal only at the start, `-` only at the end, and `^` not at the start. */
function formatGlobSet(characters: readonly string[]): string {
  const text = characters.join('');
  if (characters.length === 1 && !'*?['.includes(text)) {
    return text;
  }
  const [bracket = '', caret = '', hyphen = ''] = [']', '^', '-'].map((symbol) =>
    text.includes(symbol) ? symbol : '',
  );
  const start = bracket + text.replace(/[\]^-]/g, '');
  return start === '' ? '[-^]' : `[${start}${caret}${hyphen}]`;
}

export function buildNameFilter(leaf: LeafNode, caseSensitive: boolean): NameFilter {
  if (leaf.kind === 'phrase' && isPlainSubstring(leaf)) {
    const parts = leaf.segments.flatMap(({ text, gapAfter }) => [text, ...gapAfter.symbolRuns]);
    const substring = foldCase([...leaf.leadingGap.symbolRuns, ...parts].join(''));
    return { substring, glob: '*', isExact: !caseSensitive };
  }
  const parts = listPhrases(leaf).flatMap(({ leadingGap, segments }) => [
    ...leadingGap.symbolRuns,
    ...segments.map((segment) => segment.text),
  ]);
  const longestPart = parts.reduce((longest, part) =>
    part.length > longest.length ? part : longest,
  );
  return { substring: foldCase(longestPart), glob: buildFirstTokenGlob(leaf), isExact: false };
}

function isPlainSubstring({ leadingGap, segments, matchesInsideName }: PhraseNode): boolean {
  const gaps = [leadingGap, ...segments.map((segment) => segment.gapAfter)];
  return (
    gaps.every((gap) => gap.symbolRuns.length === 1 && !gap.isOptionalHyphen) &&
    (matchesInsideName || segments.every((segment) => segment.isUnspaced))
  );
}

/** Most names contain a word as short as `a`, but few have it as a token. */
function buildFirstTokenGlob(leaf: LeafNode): string {
  const segment = leaf.kind === 'phrase' && !leaf.matchesInsideName ? leaf.segments[0] : undefined;
  if (!segment || segment.isUnspaced) {
    return '*';
  }
  const canContinue = segment.isPrefix || segment.gapAfter.isOptionalHyphen;
  return `*[^a-z0-9]${foldCase(segment.text)}${canContinue ? '' : '[^a-z0-9]'}*`;
}
