import { getClassAt, skipClass } from '../analysis/characterClasses';
import { foldCase, foldText } from '../analysis/foldText';
import type { Gap, PhraseNode, Segment } from './QueryNode';
import { removeQuotes, WORD_ENDING } from './splitQuery';

export const MIN_INSIDE_NAME_LENGTH = 3;

/** Replaces a prefix's `*`, which elsewhere is a symbol. Folding removes it from all other text. */
const PREFIX_MARKER = '\u2062';

const FINAL_WORD_ENDING = new RegExp(`${WORD_ENDING}$`, 'u');
const ENDS_IN_LETTER = /[\p{L}\p{M}]$/u;
const STARTS_WITH_LETTER = /^\p{L}/u;

interface PhraseOptions {
  readonly caseSensitive: boolean;
  readonly isQuoted: boolean;
}

/** Returns `null` if `text` has only quotes, whitespace and invisible characters. */
export function parsePhrase(text: string, options: PhraseOptions): PhraseNode | null {
  const foldedText = foldText(removeQuotes(text)).text.trim();
  if (foldedText === '') {
    return null;
  }
  const words = (options.caseSensitive ? foldedText : foldCase(foldedText)).split(/\s+/);
  const phraseText = words.map(rewriteWordEnding).join(' ');
  const firstSegmentOffset = skipClass(phraseText, 0, 'separator');
  const characterCount = Array.from(phraseText.replace(PREFIX_MARKER, '')).length;
  return {
    kind: 'phrase',
    leadingGap: parseGap(phraseText, 0, firstSegmentOffset),
    segments: parseSegments(phraseText, firstSegmentOffset),
    matchesInsideName: !options.isQuoted && characterCount >= MIN_INSIDE_NAME_LENGTH,
  };
}

/** Drops sentence punctuation and marks a prefix. A word of symbols stays as it is. */
function rewriteWordEnding(word: string): string {
  return skipClass(word, 0, 'separator') < word.length
    ? word.replace(FINAL_WORD_ENDING, (ending) => (ending.startsWith('*') ? PREFIX_MARKER : ''))
    : word;
}

function parseSegments(text: string, firstOffset: number): Segment[] {
  const segments: Segment[] = [];
  let start = firstOffset;
  while (start < text.length) {
    const isUnspaced = getClassAt(text, start) === 'unspaced';
    const end = skipClass(text, start, isUnspaced ? 'unspaced' : 'word');
    const gapEnd = skipClass(text, end, 'separator');
    segments.push({
      text: text.slice(start, end),
      isUnspaced,
      isPrefix: !isUnspaced && text[end] === PREFIX_MARKER,
      gapAfter: parseGap(text, end, gapEnd),
    });
    start = gapEnd;
  }
  return segments;
}

function parseGap(text: string, start: number, end: number): Gap {
  const gapText = text.slice(start, end).replaceAll(PREFIX_MARKER, '');
  // Where the script changes inside a word, as in `2024年`, many writers put a space.
  const isScriptChange = gapText === '' && start > 0 && end < text.length;
  return {
    symbolRuns: isScriptChange ? ['', ''] : gapText.split(' '),
    isOptionalHyphen:
      gapText === '-' &&
      ENDS_IN_LETTER.test(text.slice(0, start)) &&
      STARTS_WITH_LETTER.test(text.slice(end)),
  };
}
