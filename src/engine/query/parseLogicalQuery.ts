/**
 * A recursive descent parser for:
 *
 *     or      = and ("OR" and)*
 *     and     = operand ("AND"? operand)*
 *     operand = "NOT" operand | "(" or ")" | word | quoted
 */

import { parseLexeme } from './parseLexeme';
import { QueryError, type QueryErrorCode } from './QueryError';
import type { QueryNode } from './QueryNode';
import { MAX_NESTING_DEPTH } from './SearchQuery';
import { splitQuery, type Lexeme } from './splitQuery';

interface ParsedLexeme extends Lexeme {
  /** Set for a word and for quoted text. */
  readonly node?: QueryNode;
}

interface Cursor {
  readonly lexemes: readonly ParsedLexeme[];
  index: number;
}

export function parseLogicalQuery(text: string, caseSensitive: boolean): QueryNode | null {
  const lexemes = splitQuery(text, 'logical').flatMap((lexeme) =>
    attachNode(lexeme, caseSensitive),
  );
  if (lexemes.length === 0) {
    return null;
  }
  const cursor = { lexemes, index: 0 };
  const node = parseOr(cursor, 0);
  const unparsedLexeme = lexemes[cursor.index];
  if (unparsedLexeme) {
    throw createError('missing-opening-parenthesis', unparsedLexeme);
  }
  return node;
}

/** Drops a lexeme without searchable text, such as `""`. */
function attachNode(lexeme: Lexeme, caseSensitive: boolean): ParsedLexeme[] {
  if (lexeme.kind === 'unclosed-quote') {
    throw createError('missing-closing-quote', lexeme);
  }
  if (lexeme.kind !== 'word' && lexeme.kind !== 'quoted') {
    return [lexeme];
  }
  const node = parseLexeme(lexeme, caseSensitive);
  return node ? [{ ...lexeme, node }] : [];
}

function parseOr(cursor: Cursor, depth: number): QueryNode {
  const operands = [parseAnd(cursor, depth)];
  while (skipOperator(cursor, 'OR')) {
    operands.push(parseAnd(cursor, depth));
  }
  return { kind: 'or', operands };
}

function parseAnd(cursor: Cursor, depth: number): QueryNode {
  const operands = [parseOperand(cursor, depth)];
  while (skipOperator(cursor, 'AND') || startsOperand(cursor.lexemes[cursor.index])) {
    operands.push(parseOperand(cursor, depth));
  }
  return { kind: 'and', operands };
}

function parseOperand(cursor: Cursor, depth: number): QueryNode {
  const lexeme = cursor.lexemes[cursor.index];
  if (!lexeme || !startsOperand(lexeme)) {
    throw explainMissingOperand(cursor.lexemes[cursor.index - 1], lexeme);
  }
  cursor.index += 1;
  if (lexeme.node) {
    return lexeme.node;
  }
  if (depth === MAX_NESTING_DEPTH) {
    throw createError('nesting-too-deep', lexeme);
  }
  if (lexeme.kind === 'operator') {
    return { kind: 'not', operand: parseOperand(cursor, depth + 1) };
  }
  const node = parseOr(cursor, depth + 1);
  if (cursor.lexemes[cursor.index]?.kind !== 'close') {
    throw createError('missing-closing-parenthesis', lexeme);
  }
  cursor.index += 1;
  return node;
}

function startsOperand(lexeme: ParsedLexeme | undefined): boolean {
  return lexeme?.node !== undefined || lexeme?.kind === 'open' || lexeme?.text === 'NOT';
}

function skipOperator(cursor: Cursor, operator: 'AND' | 'OR'): boolean {
  const isPresent = cursor.lexemes[cursor.index]?.text === operator;
  if (isPresent) {
    cursor.index += 1;
  }
  return isPresent;
}

function explainMissingOperand(previous: Lexeme | undefined, next: Lexeme | undefined): QueryError {
  if (previous?.kind === 'operator') {
    return createError('missing-operand', previous, 'after');
  }
  if (next?.kind === 'operator') {
    return createError('missing-operand', next, 'before');
  }
  if (previous && next) {
    return createError('missing-operand', previous, 'after');
  }
  return previous
    ? createError('missing-closing-parenthesis', previous)
    : createError('missing-opening-parenthesis', next);
}

function createError(code: QueryErrorCode, lexeme?: Lexeme, side?: 'before' | 'after'): QueryError {
  return new QueryError(code, { offset: lexeme?.offset, fragment: lexeme?.text, side });
}
