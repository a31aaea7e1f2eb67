import { RE2JSSyntaxException } from 're2js';

import { QueryError, type RegexErrorReason } from '../../query/QueryError';
import { MAX_NESTING_DEPTH } from '../../query/SearchQuery';
import { parseSource } from './compileProgram';
import { tokenizePattern, type PatternToken } from './tokenizePattern';

/** Parsing one of these classes takes up to 5 ms on Hermes, and cannot be interrupted. */
const UNICODE_CLASS = /\\[wWpP]/g;
const MAX_UNICODE_CLASS_COUNT = 50;

const UNSUPPORTED_CONSTRUCTS: readonly { regexReason: RegexErrorReason; prefix: RegExp }[] = [
  { regexReason: 'lookaround', prefix: /^\(\?<?[=!]/ },
  // With a second octal digit, RE2 reads the escape as a character code.
  { regexReason: 'backreference', prefix: /^(?:\\[1-7](?![0-7])|\\[89gk]|\(\?P=)/ },
];

/** re2js has no error codes. These are the fixed descriptions that it shares with RE2. */
const REASONS_BY_DESCRIPTION: Readonly<Record<string, RegexErrorReason>> = {
  'missing closing ]': 'missing-closing-bracket',
  'missing closing )': 'missing-closing-parenthesis',
  'unexpected )': 'missing-opening-parenthesis',
  'invalid character class range': 'invalid-range',
  'invalid escape sequence': 'invalid-escape',
  'trailing backslash at end of expression': 'invalid-escape',
  'invalid nested repetition operator': 'invalid-repetition',
  'invalid repeat count': 'invalid-repetition',
  'missing argument to repetition operator': 'invalid-repetition',
  'expression nests too deeply': 'too-complex',
  'expression too large': 'too-complex',
};

/** Throws `QueryError` unless `source` is an RE2 pattern within the limits. */
export function validatePattern(source: string): void {
  const tokens = tokenizePattern(source);
  rejectUnsupportedConstructs(source, tokens);
  const unmatchedParenthesis = matchParentheses(tokens);
  if ((source.match(UNICODE_CLASS)?.length ?? 0) > MAX_UNICODE_CLASS_COUNT) {
    throw new QueryError('invalid-regex', { regexReason: 'too-complex' });
  }

  try {
    parseSource(source);
  } catch (error) {
    if (!(error instanceof RE2JSSyntaxException)) {
      throw error;
    }
    const regexReason = REASONS_BY_DESCRIPTION[error.getDescription()] ?? 'other';
    // For a parenthesis, re2js reports the whole pattern. For a trailing backslash, nothing.
    const { text: fragment, offset } =
      regexReason.endsWith('-parenthesis') && unmatchedParenthesis
        ? unmatchedParenthesis
        : locateFragment(source, tokens, error.getPattern() ?? '\\');
    throw new QueryError('invalid-regex', { regexReason, offset, fragment });
  }
}

function rejectUnsupportedConstructs(source: string, tokens: readonly PatternToken[]): void {
  for (const { offset } of tokens) {
    for (const { regexReason, prefix } of UNSUPPORTED_CONSTRUCTS) {
      const fragment = prefix.exec(source.slice(offset))?.[0];
      if (fragment !== undefined) {
        throw new QueryError('invalid-regex', { regexReason, offset, fragment });
      }
    }
  }
}

/** Returns a parenthesis that has no counterpart, and throws if groups nest too deeply. */
function matchParentheses(tokens: readonly PatternToken[]): PatternToken | undefined {
  const openGroups: PatternToken[] = [];
  for (const token of tokens) {
    if (token.text === ')' && openGroups.pop() === undefined) {
      return token;
    }
    if (token.text.startsWith('(') && !token.text.endsWith(')')) {
      openGroups.push(token);
    }
    if (openGroups.length > MAX_NESTING_DEPTH) {
      throw new QueryError('nesting-too-deep', { offset: token.offset });
    }
  }
  return openGroups.pop();
}

/** re2js names the invalid text without its offset, and the same text can be valid elsewhere. */
function locateFragment(source: string, tokens: readonly PatternToken[], text: string) {
  const invalidToken = tokens.find(
    (token) =>
      token.text.length <= text.length &&
      source.startsWith(text, token.offset) &&
      findInvalidFragment(source.slice(0, token.offset + text.length)) === text,
  );
  return { text, offset: invalidToken?.offset ?? source.lastIndexOf(text) };
}

function findInvalidFragment(source: string): string | null {
  try {
    parseSource(source);
    return null;
  } catch (error) {
    return error instanceof RE2JSSyntaxException ? error.getPattern() : null;
  }
}
