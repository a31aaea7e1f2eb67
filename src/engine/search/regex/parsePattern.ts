/**
 * Converts the parse tree of re2js to the few node kinds that the prefilter needs.
 *
 * Invariant: the result matches every string that the pattern matches. It can match more, because
 * assertions are dropped and large sets are approximated.
 */

import { RE2JS, RE2Set } from 're2js';

import {
  ANY_CHARACTER,
  approximateSet,
  createCharacterSet,
  removeLineFeed,
  unionSets,
  type CharacterSet,
} from './CharacterSet';

export type PatternNode =
  | { readonly kind: 'character'; readonly set: CharacterSet }
  /** Any string, the empty one included, of characters in `set`. */
  | { readonly kind: 'optional'; readonly set: CharacterSet }
  | { readonly kind: 'one-or-more'; readonly operand: PatternNode }
  | { readonly kind: 'sequence'; readonly operands: readonly PatternNode[] }
  | { readonly kind: 'alternation'; readonly operands: readonly PatternNode[] };

/** An element of `RE2Set.regexps`, which re2js declares as `any`. Counted repetitions are expanded. */
interface Re2Node {
  readonly op: number;
  readonly flags: number;
  readonly subs: readonly Re2Node[];
  /** A literal's code points, or the first and last code point of each range of a class. */
  readonly runes: ArrayLike<number>;
}

/** re2js does not export these values. The prefilter's tests fail if an upgrade changes them. */
const RE2_OPERATOR = {
  literal: 2,
  characterClass: 3,
  anyExceptLineFeed: 4,
  any: 5,
  star: 13,
  plus: 14,
  question: 15,
  alternation: 18,
};
const RE2_FOLD_CASE_FLAG = 1;

export function parsePattern(source: string, flags: number): PatternNode {
  return convertNode(parseWithRe2(source, flags));
}

function parseWithRe2(source: string, flags: number): Re2Node {
  const patternSet = new RE2Set(RE2Set.UNANCHORED, flags);
  return patternSet.regexps[patternSet.add(source)] as Re2Node;
}

function convertNode(node: Re2Node): PatternNode {
  switch (node.op) {
    case RE2_OPERATOR.star:
    case RE2_OPERATOR.question:
      return { kind: 'optional', set: unionSets(listDescendants(node).flatMap(listOwnSets)) };
    case RE2_OPERATOR.plus:
      return { kind: 'one-or-more', operand: convertSequence(node) };
    case RE2_OPERATOR.alternation:
      return { kind: 'alternation', operands: node.subs.map(convertNode) };
    default:
      return convertSequence(node);
  }
}

/** Covers concatenations, groups, literals and classes. An assertion is the empty sequence. */
function convertSequence(node: Re2Node): PatternNode {
  const characters = listOwnSets(node).map((set): PatternNode => ({ kind: 'character', set }));
  return { kind: 'sequence', operands: [...characters, ...node.subs.map(convertNode)] };
}

/** Iterative, because the expansion of `a{0,1000}` is 2,000 levels deep. */
function listDescendants(root: Re2Node): Re2Node[] {
  const nodes = new Set([root]);
  for (const node of nodes) {
    node.subs.forEach((sub) => nodes.add(sub));
  }
  return [...nodes];
}

/** Returns one set for each character that `node` itself consumes. */
function listOwnSets(node: Re2Node): CharacterSet[] {
  switch (node.op) {
    case RE2_OPERATOR.literal:
      return Array.from(
        node.runes,
        node.flags & RE2_FOLD_CASE_FLAG ? findCaseVariants : createCharacterSet,
      );
    case RE2_OPERATOR.characterClass:
      return [approximateSet(readClass(node))];
    case RE2_OPERATOR.anyExceptLineFeed:
      return [removeLineFeed(ANY_CHARACTER)];
    case RE2_OPERATOR.any:
      return [ANY_CHARACTER];
    default:
      return [];
  }
}

/** Asks re2js, so that the prefilter folds case exactly as the matcher does: `k` includes U+212A. */
function findCaseVariants(codePoint: number): CharacterSet {
  // The last code point is a sentinel. Without it, the parser reduces the class to a literal.
  const source = `[\\x{${codePoint.toString(16)}}\\x{10ffff}]`;
  const variants = readClass(parseWithRe2(source, RE2JS.CASE_INSENSITIVE)).slice(0, -1);
  return unionSets([variants, createCharacterSet(codePoint)]);
}

function readClass({ runes }: Re2Node): CharacterSet {
  return Array.from({ length: runes.length / 2 }, (_, index) => [
    runes[2 * index] ?? 0,
    runes[2 * index + 1] ?? 0,
  ]);
}
