/** Rewrites `\w` and `\s`, which are ASCII-only in RE2, so that they work in every script. */

import { tokenizePattern, type PatternToken } from './tokenizePattern';

/** The members of a class, valid both in RE2 and in a built-in `RegExp` with the `u` flag. */
export const WORD_CHARACTERS = '\\p{L}\\p{M}\\p{N}\\p{Pc}';

/**
 * RE2 classes do not nest, so each complement is spelled out. Each entry ends in a class escape,
 * so that a hyphen after it, as in `[\s-.]`, does not form a range.
 */
const MEMBERS_BY_SHORTHAND = new Map([
  ['\\w', WORD_CHARACTERS],
  ['\\W', '\\p{Pd}\\p{Ps}\\p{Pe}\\p{Pi}\\p{Pf}\\p{Po}\\p{S}\\p{Z}\\p{C}'],
  ['\\s', '\\s\\p{Z}'],
  [
    '\\S',
    '\\x00-\\x08\\x0b\\x0e-\\x1f\\x21-\\x9f\\xa1-\\x{167f}\\x{1681}-\\x{1fff}\\x{200b}-\\x{2027}\\x{202a}-\\x{202e}\\x{2030}-\\x{205e}\\x{2060}-\\x{2fff}\\x{3001}-\\x{10ffff}\\d',
  ],
]);

/** Matches a class of only shorthands and ASCII punctuation, such as `[\w.-]`. */
const CASELESS_CLASS = /^\[(?:\\[wWsSd]|\\?[ -,./:-@^_])*-?\]$/;

/** `source` must be valid. */
export function expandShorthands(source: string): string {
  return tokenizePattern(source).map(expandToken).join('');
}

/** The shorthands hold both cases already, and folding them is half of the compile time. */
function expandToken({ text }: PatternToken): string {
  const classText = MEMBERS_BY_SHORTHAND.has(text) ? `[${text}]` : text;
  if (!classText.startsWith('[')) {
    return text;
  }
  const expandedText = classText.replace(
    /\\[^]/g,
    (escape) => MEMBERS_BY_SHORTHAND.get(escape) ?? escape,
  );
  return CASELESS_CLASS.test(classText) ? `(?-i:${expandedText})` : expandedText;
}
