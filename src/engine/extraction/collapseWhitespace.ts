/** Han, kana, and their punctuation and full-width forms. Korean has spaces between words. */
const UNSPACED_CHARACTER = '[\\u3001-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\uFF01-\\uFF9F]';

const LINE_BREAK_IN_UNSPACED_TEXT = new RegExp(
  `(${UNSPACED_CHARACTER})[ \\t]*[\\r\\n][ \\t\\r\\n]*(?=${UNSPACED_CHARACTER})`,
  'g',
);

// On Hermes, these two passes take less than half the time of one pattern with alternatives.
const CONTROL_WHITESPACE = /[\t\r\n\f][ \t\r\n\f]*/g;
const REPEATED_SPACE = / [ ]+/g;

/**
 * Replaces each run of whitespace with one space. A source line break inside Chinese or Japanese
 * text is removed instead, because a space there would split a word.
 */
export function collapseWhitespace(text: string): string {
  const joinedText = text.includes('\n') ? text.replace(LINE_BREAK_IN_UNSPACED_TEXT, '$1') : text;
  return joinedText.replace(CONTROL_WHITESPACE, ' ').replace(REPEATED_SPACE, ' ');
}
