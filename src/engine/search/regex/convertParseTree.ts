/**
 * Converts the parse tree of re2js to the few node kinds that the prefilter needs.
 *
 * Invariant: the result matches every string that the pattern matches. It can match more, because
 * assertions are dropped and large sets are approximated.
 */

import { RE2JS } from 're2js';

import {
  ANY_CHARACTER,
  approximateSet,
  createCharacterSet,
  removeLineFeed,
  unionSets,
  type CharacterSet,
} from './CharacterSet';
import { FOLD_CASE_FLAG, NODE_OPERATOR, parseSource, type Re2Node } from './compileProgram';

export type PatternNode =
  | { readonly kind: 'character'; readonly set: CharacterSet }
  /** Any string, the empty one included, of characters in `set`. */
  | { readonly kind: 'optional'; readonly set: CharacterSet }
  | { readonly kind: 'one-or-more'; readonly operand: PatternNode }
  | { readonly kind: 'sequence'; readonly operands: readonly PatternNode[] }
  | { readonly kind: 'alternation'; readonly operands: readonly PatternNode[] };

export function convertParseTree(node: Re2Node): PatternNode {
  switch (node.op) {
    case NODE_OPERATOR.star:
    case NODE_OPERATOR.question:
      return { kind: 'optional', set: unionSets(listDescendants(node).flatMap(listOwnSets)) };
    case NODE_OPERATOR.plus:
      return { kind: 'one-or-more', operand: convertSequence(node) };
    case NODE_OPERATOR.alternation:
      return { kind: 'alternation', operands: node.subs.map(convertParseTree) };
    default:
      return convertSequence(node);
  }
}

/** Covers concatenations, groups, literals and classes. An assertion is the empty sequence. */
function convertSequence(node: Re2Node): PatternNode {
  const characters = listOwnSets(node).map((set): PatternNode => ({ kind: 'character', set }));
  return { kind: 'sequence', operands: [...characters, ...node.subs.map(convertParseTree)] };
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
    case NODE_OPERATOR.literal:
      return Array.from(
        node.runes,
        node.flags & FOLD_CASE_FLAG ? findCaseVariants : createCharacterSet,
      );
    case NODE_OPERATOR.characterClass:
      return [approximateSet(readClass(node))];
    case NODE_OPERATOR.anyExceptLineFeed:
      return [removeLineFeed(ANY_CHARACTER)];
    case NODE_OPERATOR.any:
      return [ANY_CHARACTER];
    default:
      return [];
  }
}

/** Asks re2js, so that the prefilter folds case exactly as the matcher does: `k` includes U+212A. */
function findCaseVariants(codePoint: number): CharacterSet {
  // The last code point is a sentinel. Without it, the parser reduces the class to a literal.
  const source = `[\\x{${codePoint.toString(16)}}\\x{10ffff}]`;
  const variants = readClass(parseSource(source, RE2JS.CASE_INSENSITIVE).parseTree).slice(0, -1);
  return unionSets([variants, createCharacterSet(codePoint)]);
}

function readClass({ runes }: Re2Node): CharacterSet {
  return Array.from({ length: runes.length / 2 }, (_, index) => [
    runes[2 * index] ?? 0,
    runes[2 * index + 1] ?? 0,
  ]);
}
