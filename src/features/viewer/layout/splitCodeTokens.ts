/**
 * Colors what the C family, the scripting languages and JSON have in common. It reads one line at a
 * time, because the text before a block is not loaded.
 */

import { getExtension } from '../../../engine/paths';
import type { TextSpan } from './DocumentBlock';
import { createSpan } from './textSpans';

const KEYWORDS =
  'async await break case catch class const continue def elif else enum except export extends ' +
  'false False finally fn for from fun func function if import interface let new nil None null ' +
  'package private protected public raise return static struct switch throw true True try val ' +
  'var void while yield';

const KEYWORD_SOURCE = `\\b(?:${KEYWORDS.replaceAll(' ', '|')})\\b`;
const STRING_PATTERN = /"(?:[^"\\]|\\.)*"|\B'(?:[^'\\]|\\.)*'\B|`[^`]*`/;

const LANGUAGE_FAMILIES = [
  {
    extensions:
      'c h cc cpp hpp cs go rs swift java kt kts scala gradle dart php js mjs cjs jsx ts tsx json',
    commentPattern: /\/\/.*|\/\*.*?(?:\*\/|$)|^\s*\*(?:\/|\s.*|$)/,
  },
  { extensions: 'py pyi rb sh bash zsh', commentPattern: /(?:^|\s)#.*/ },
];

const TOKEN_PATTERNS_BY_EXTENSION = new Map(
  LANGUAGE_FAMILIES.flatMap(({ extensions, commentPattern }) => {
    const source = `(${commentPattern.source})|(${STRING_PATTERN.source})|(${KEYWORD_SOURCE})`;
    const pattern = new RegExp(source, 'g');
    return extensions.split(' ').map((extension) => [extension, pattern] as const);
  }),
);

/** In the order of a token pattern's groups. */
const TOKEN_KINDS = ['comment', 'string', 'keyword'] as const;

interface CodeToken extends TextSpan {
  readonly kind?: (typeof TOKEN_KINDS)[number];
}

/** Concatenating the tokens reproduces the text of `line`. */
export function splitCodeTokens(line: TextSpan, fileName: string): CodeToken[] {
  const pattern = TOKEN_PATTERNS_BY_EXTENSION.get(getExtension(fileName));
  const tokens: CodeToken[] = [];
  let offset = 0;

  function appendToken(endOffset: number, kind?: CodeToken['kind']): void {
    if (endOffset > offset) {
      tokens.push({ ...createSpan(line.start + offset, line.text.slice(offset, endOffset)), kind });
      offset = endOffset;
    }
  }

  for (const match of pattern ? line.text.matchAll(pattern) : []) {
    const kind = TOKEN_KINDS.find((_kind, index) => match[index + 1] !== undefined);
    appendToken(match.index);
    appendToken(match.index + match[0].length, kind);
  }
  appendToken(line.text.length);
  return tokens;
}
