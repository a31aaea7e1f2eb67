/**
 * Index form is text that FTS5's `ascii` tokenizer splits into our terms. That tokenizer takes ASCII
 * letters, ASCII digits and all other code points above U+007F as token characters, so only
 * non-ASCII separators and unspaced runs need rewriting.
 *
 * The term of an unspaced character is the bigram that it starts, or the character alone at the end
 * of its run.
 */

import {
  getClassAt,
  getClassBefore,
  getNextOffset,
  getPreviousOffset,
  isWrappingLineBreak,
  skipClass,
} from './characterClasses';
import { foldCase, isAscii, STABLE_UNSPACED_RANGES, STABLE_WORD_RANGES } from './foldText';

/** The code units after a text that can complete its last bigram: a line break and a character. */
export const LOOKAHEAD_LENGTH = 3;

/** A run of frequent unspaced characters, or any other character that may need rewriting. */
const UNSPACED_RUN_OR_CHARACTER = new RegExp(
  `[^\\x00-\\x7f${STABLE_WORD_RANGES}]` +
    `(?:[\\udc00-\\udfff]|(?<=[${STABLE_UNSPACED_RANGES}])[${STABLE_UNSPACED_RANGES}]+)?`,
  'g',
);

/** Currency signs, arrows, mathematical symbols and emoji, which SQL is slowest to scan for. */
const INDEXED_SYMBOL = /[\u00a1-\u00bf×÷\u2020-\u2bff\ud83c-\ud83e][\udc00-\udfff]?/g;

export const TERM_CHARACTERS = 'a-zA-Z0-9\\u0080-\\uffff';
const TERM = new RegExp(`[${TERM_CHARACTERS}]+`, 'g');

/** Returns the tokens that start in `text`, in index form. All three texts are folded. */
export function toIndexForm(text: string, precedingText: string, followingText: string): string {
  const continuesToken = getClassBefore(precedingText, precedingText.length) === 'word';
  const ownText = continuesToken ? text.slice(skipClass(text, 0, 'word')) : text;
  if (isAscii(ownText)) {
    return ownText;
  }
  const lowercaseText = foldCase(ownText);
  const extendedText = lowercaseText + followingText;
  return lowercaseText.replace(UNSPACED_RUN_OR_CHARACTER, (match, start: number) => {
    const characterClass = getClassAt(match, 0);
    if (characterClass === 'unspaced') {
      return rewriteUnspacedRun(extendedText, start, start + match.length);
    }
    return characterClass === 'word' ? match : ' ';
  });
}

/** Only the run's last character can be a surrogate pair. */
function rewriteUnspacedRun(text: string, start: number, end: number): string {
  const lastOffset = getPreviousOffset(text, end);
  let terms = ' ';
  for (let offset = start; offset < lastOffset; offset += 1) {
    terms += text.slice(offset, offset + 2) + ' ';
  }
  return terms + getUnspacedTerm(text, lastOffset, end) + ' ';
}

function getUnspacedTerm(text: string, start: number, end: number): string {
  if (getClassAt(text, end) === 'unspaced') {
    return text.slice(start, getNextOffset(text, end));
  }
  const character = text.slice(start, end);
  return isWrappingLineBreak(text, end)
    ? character + text.slice(end + 1, getNextOffset(text, end + 1))
    : character;
}

/** Returns the distinct symbols of folded `text` that are terms, without a position, in the index. */
export function listIndexedSymbols(text: string): string[] {
  const characters = isAscii(text) ? [] : [...new Set(text.match(INDEXED_SYMBOL))];
  return characters.filter((character) => getClassAt(character, 0) === 'separator');
}

export function listTerms(indexForm: string): string[] {
  return indexForm.match(TERM) ?? [];
}
