import type { QueryError, QueryErrorDetails } from '../../../engine/query/QueryError';
import {
  MAX_NESTING_DEPTH,
  MAX_QUERY_LENGTH,
  MAX_TOKEN_GAP,
  MIN_TOKEN_GAP,
} from '../../../engine/query/SearchQuery';
import { findCharacterBoundary, formatNumber } from '../../../ui/format';

const MAX_FRAGMENT_LENGTH = 16;

export function formatQueryError({ code, details }: QueryError): string {
  const location = formatLocation(details);
  switch (code) {
    case 'query-too-long':
      return `This search is too long. Shorten it to ${formatNumber(MAX_QUERY_LENGTH)} characters.`;
    case 'nesting-too-deep':
      return `Parentheses are nested more than ${MAX_NESTING_DEPTH} deep${location}. Remove some.`;
    case 'missing-operand':
      return `A word is missing ${details.side ?? 'after'} ${formatFragment(details)}.`;
    case 'missing-closing-parenthesis':
    case 'missing-opening-parenthesis':
      return formatPatternError({ ...details, regexReason: code });
    case 'missing-closing-quote':
      return `The phrase that starts${location} is missing its closing quote.`;
    case 'invalid-token-gap':
      return `The distance ${formatFragment(details)} must be a number from ${MIN_TOKEN_GAP} to ${MAX_TOKEN_GAP}.`;
    case 'invalid-regex':
      return formatPatternError(details);
  }
}

function formatPatternError(details: QueryErrorDetails): string {
  const location = formatLocation(details);
  const fragment = formatFragment(details);
  switch (details.regexReason) {
    case 'missing-closing-bracket':
      return `The “[”${location} needs a closing bracket “]”.`;
    case 'missing-closing-parenthesis':
      return `The “(”${location} is missing its closing “)”.`;
    case 'missing-opening-parenthesis':
      return `The “)”${location} is missing its opening “(”.`;
    case 'invalid-range':
      return `${fragment} isn’t a range of characters. Write one from low to high, like “a-z”.`;
    case 'invalid-escape':
      return `${fragment} isn’t a known escape. To find a backslash, type “\\\\”.`;
    case 'invalid-repetition':
      return details.fragment?.startsWith('{')
        ? `${fragment} needs something to repeat, and counts from low to high, up to 1,000.`
        : `${fragment} has nothing to repeat. Use “.*” for any text, or “\\” before a symbol.`;
    case 'lookaround':
      return `Lookahead and lookbehind aren’t supported. Remove ${fragment}.`;
    case 'backreference':
      return `Backreferences aren’t supported. Remove ${fragment}.`;
    case 'too-complex':
      return 'This pattern is too complex. Shorten it, or use smaller repeat counts.';
    case 'other':
    case undefined:
      return `This pattern isn’t valid. Check ${fragment}.`;
  }
}

/** " at character 7", or nothing if the error has no offset. */
function formatLocation({ offset }: QueryErrorDetails): string {
  return offset === undefined || offset < 0 ? '' : ` at character ${offset + 1}`;
}

/** "“AND” at character 7" */
function formatFragment(details: QueryErrorDetails): string {
  const { fragment } = details;
  if (fragment === undefined) {
    return 'this part';
  }
  const text =
    fragment.length > MAX_FRAGMENT_LENGTH
      ? `${fragment.slice(0, findCharacterBoundary(fragment, MAX_FRAGMENT_LENGTH))}…`
      : fragment;
  return `“${text}”${formatLocation(details)}`;
}
