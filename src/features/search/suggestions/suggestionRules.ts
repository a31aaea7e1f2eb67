import {
  isPatternSyntax,
  LOGICAL_OPERATORS,
  type SearchQuery,
} from '../../../engine/query/SearchQuery';
import type { HistoryEntry } from '../../../user-data/createSearchHistory';

const WORD_SEPARATOR = /[^\p{L}\p{M}\p{N}]/u;
const MIN_PREFIX_LENGTH = 2;

/** Returns the word that the query ends in, or `null` if it is not one to complete. */
export function findWordPrefix({ text, syntax }: Pick<SearchQuery, 'text' | 'syntax'>) {
  const prefix = text.split(WORD_SEPARATOR).at(-1) ?? '';
  const isOperator = syntax === 'logical' && LOGICAL_OPERATORS.includes(prefix);
  const isTokenGap = /~\d+$/.test(text);
  if (isPatternSyntax(syntax) || isOperator || isTokenGap || prefix.length < MIN_PREFIX_LENGTH) {
    return null;
  }
  return { leadingText: text.slice(0, -prefix.length), prefix };
}

export function filterHistoryByPrefix(
  entries: readonly HistoryEntry[],
  prefix: string,
): HistoryEntry[] {
  const lowerCasePrefix = prefix.toLowerCase();
  return entries.filter((entry) => entry.query.text.toLowerCase().startsWith(lowerCasePrefix));
}
