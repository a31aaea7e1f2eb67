import { SUPERSCRIPT_DIGITS } from '../analysis/foldCluster';
import { parsePhrase } from './parsePhrase';
import type { QueryNode } from './QueryNode';
import type { Lexeme } from './splitQuery';

const EXPONENT = new RegExp(`(?<=[a-z])[\\d${SUPERSCRIPT_DIGITS}]$`, 'i');

/**
 * Parses a word or a quoted text that is an operand of its own. Returns `null` if it has no
 * searchable text.
 *
 * Folding keeps a superscript out of its word, so that `liability` finds `liability²`. For `m2` and
 * `m²` to match each other regardless, such a word expands to both spellings.
 */
export function parseLexeme({ kind, text }: Lexeme, caseSensitive: boolean): QueryNode | null {
  const spellings = new Set([text, text.replace(EXPONENT, toggleSuperscript)]);
  const operands = [...spellings].flatMap(
    (spelling) => parsePhrase(spelling, { caseSensitive, isQuoted: kind === 'quoted' }) ?? [],
  );
  return operands.length > 1 ? { kind: 'or', operands } : (operands[0] ?? null);
}

function toggleSuperscript(digit: string): string {
  return SUPERSCRIPT_DIGITS[Number(digit)] ?? String(SUPERSCRIPT_DIGITS.indexOf(digit));
}
