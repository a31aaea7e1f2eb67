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
  isWrappingLineBreak,
  skipClass,
} from './characterClasses';
import { foldCase, isAscii, STABLE_WORD_RANGES } from './foldText';

/** The code units after a text that can complete its last bigram: a line break and a character. */
export const LOOKAHEAD_LENGTH = 3;

const UNCLASSIFIED_RUN = new RegExp(`[^\\x00-\\x7f${STABLE_WORD_RANGES}]+`, 'g');
const TERM = /[a-zA-Z0-9\u0080-\uffff]+/g;
const TYPICAL_TERM_LENGTH = 7;

/** Returns the tokens that start in `text`, in index form. All three texts are folded. */
export function toIndexForm(text: string, precedingText: string, followingText: string): string {
  const continuesToken = getClassBefore(precedingText, precedingText.length) === 'word';
  const ownText = continuesToken ? text.slice(skipClass(text, 0, 'word')) : text;
  if (isAscii(ownText)) {
    return ownText;
  }
  const lowercaseText = foldCase(ownText);
  const extendedText = lowercaseText + followingText;
  return lowercaseText.replace(UNCLASSIFIED_RUN, (run, start: number) =>
    rewriteRun(extendedText, start, start + run.length),
  );
}

function rewriteRun(text: string, start: number, end: number): string {
  const parts: string[] = [];
  let word = '';
  for (let offset = start; offset < end;) {
    const nextOffset = getNextOffset(text, offset);
    const characterClass = getClassAt(text, offset);
    if (characterClass === 'word') {
      word += text.slice(offset, nextOffset);
    } else {
      // The first and the last part join the adjacent text, so they stay even when empty.
      if (word !== '' || parts.length === 0) {
        parts.push(word);
        word = '';
      }
      if (characterClass === 'unspaced') {
        parts.push(getUnspacedTerm(text, offset, nextOffset));
      }
    }
    offset = nextOffset;
  }
  parts.push(word);
  return parts.join(' ');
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

export function listTerms(indexForm: string): string[] {
  return indexForm.match(TERM) ?? [];
}

/** Returns up to `maxCount` terms from one end of `indexForm`, without splitting all of it. */
export function listEdgeTerms(
  indexForm: string,
  edge: 'start' | 'end',
  maxCount: number,
): string[] {
  for (let length = (maxCount + 1) * TYPICAL_TERM_LENGTH; ; length *= 2) {
    const terms = listTerms(
      edge === 'start' ? indexForm.slice(0, length) : indexForm.slice(-length),
    );
    // The slice can cut its innermost term, so that one does not count.
    if (terms.length > maxCount || length >= indexForm.length) {
      return edge === 'start' ? terms.slice(0, maxCount) : terms.slice(-maxCount);
    }
  }
}
