/**
 * Parses and compiles a pattern with re2js, and gives types to the tree and the instructions, which
 * re2js declares as `any`. It does not export their constants either. The property tests compare
 * the search with built-in `RegExp`, and fail if an upgrade changes them.
 */

import { RE2Set } from 're2js';

import { QueryError } from '../../query/QueryError';

/** Compiling cannot be interrupted, and takes about 10 ms per 1,000 nodes on Hermes. */
const MAX_EXPANDED_SIZE = 10_000;

export const NODE_OPERATOR = {
  literal: 2,
  characterClass: 3,
  anyExceptLineFeed: 4,
  any: 5,
  star: 13,
  plus: 14,
  question: 15,
  alternation: 18,
};

export const FOLD_CASE_FLAG = 1;

/** Counted repetitions are expanded. */
export interface Re2Node {
  readonly op: number;
  readonly flags: number;
  readonly subs: readonly Re2Node[];
  /** A literal's code points, or the first and last code point of each range of a class. */
  readonly runes: ArrayLike<number>;
}

/** Every other instruction consumes a character for which `matchRune` holds. */
export const OPCODE = { branch: 1, capture: 3, assert: 4, match: 6, skip: 7 };

/** The bits of an `assert` instruction's `arg`. */
export const ASSERTION = {
  lineStart: 1,
  lineEnd: 2,
  textStart: 4,
  textEnd: 8,
  wordBoundary: 16,
  noWordBoundary: 32,
};

export interface Instruction {
  readonly op: number;
  /** The index of the next instruction. */
  readonly out: number;
  /** For `branch`, the index of the less preferred next instruction. */
  readonly arg: number;
  matchRune(codePoint: number): boolean;
}

export interface Program {
  readonly parseTree: Re2Node;
  readonly instructions: readonly Instruction[];
  readonly startIndex: number;
}

/** `source` must be valid. Throws `QueryError` if its repetitions expand too far. */
export function compileProgram(source: string, flags: number): Program {
  const { patternSet, parseTree } = parseSource(source, flags);
  if (exceedsMaxSize(parseTree)) {
    throw new QueryError('invalid-regex', { regexReason: 'too-complex' });
  }
  patternSet.compile();
  const instructions = patternSet.prog.inst as Instruction[];
  return { parseTree, instructions, startIndex: patternSet.prog.start };
}

/** Throws `RE2JSSyntaxException`. `RE2Set` is the only class that parses without compiling. */
export function parseSource(source: string, flags = 0) {
  const patternSet = new RE2Set(RE2Set.UNANCHORED, flags);
  return { patternSet, parseTree: patternSet.regexps[patternSet.add(source)] as Re2Node };
}

function exceedsMaxSize(root: Re2Node): boolean {
  const stack = [root];
  let size = 0;
  for (let node = stack.pop(); node && size <= MAX_EXPANDED_SIZE; node = stack.pop()) {
    size += node.op === NODE_OPERATOR.literal ? node.runes.length : 1;
    stack.push(...node.subs);
  }
  return size > MAX_EXPANDED_SIZE;
}
