import { RE2JS } from 're2js';

import type { SearchQuery } from '../../query/SearchQuery';
import { analyzePattern, type Factor } from './analyzePattern';
import { buildTermGlobs } from './buildTermGlobs';
import { buildTextGlobs } from './buildTextGlobs';
import { formatRegExpClass } from './CharacterSet';
import { compileProgram, type Program } from './compileProgram';
import { convertParseTree } from './convertParseTree';
import { expandShorthands } from './expandShorthands';
import { validatePattern } from './validatePattern';

/** Conditions that SQL can test. */
export interface Prefilter {
  /** A text that holds a hit matches one of these. */
  readonly textGlobs: readonly string[];
  /** A text that holds a hit has a term that matches one of these; `null` if none is required. */
  readonly termGlobs: readonly string[] | null;
}

/**
 * A compiled Regex or Grep query. The built-in `RegExp` members only locate the text that is worth
 * matching. They hold no repetition that can backtrack, so their cost is linear.
 */
export interface Pattern {
  readonly isGrep: boolean;
  readonly program: Program;
  /** One for the factors, and one for the second factors if they require terms. A scan uses either. */
  readonly prefilters: readonly [Prefilter, ...Prefilter[]];
  /** Global. Matches an occurrence of any factor. */
  readonly factorRegExp: RegExp;
  readonly secondFactorRegExp: RegExp;
  readonly prefixRegExp: RegExp;
  /** Sticky. Captures the alphabet's run before an offset, and matches its run after it. */
  readonly segmentRegExp: RegExp;
}

/** Throws `QueryError` if `query.text` is not a valid pattern. */
export function compilePattern(query: Omit<SearchQuery, 'maxTokenGap'>): Pattern {
  validatePattern(query.text);
  const isGrep = query.syntax === 'grep';
  const flags = RE2JS.MULTILINE | (query.caseSensitive ? 0 : RE2JS.CASE_INSENSITIVE);
  const program = compileProgram(expandShorthands(query.text), flags);
  const { factors, secondFactors, prefixes, alphabet } = analyzePattern(
    convertParseTree(program.parseTree),
    isGrep,
  );
  const alphabetClass = formatRegExpClass(alphabet);
  const secondPrefilter = buildPrefilter(secondFactors);

  return {
    isGrep,
    program,
    prefilters: [buildPrefilter(factors), ...(secondPrefilter.termGlobs ? [secondPrefilter] : [])],
    factorRegExp: new RegExp(formatFactors(factors), 'gu'),
    secondFactorRegExp: new RegExp(formatFactors(secondFactors), 'u'),
    prefixRegExp: new RegExp(formatFactors(prefixes), 'u'),
    segmentRegExp: new RegExp(`(?<=(${alphabetClass}*))${alphabetClass}*`, 'yu'),
  };
}

function buildPrefilter(factors: readonly Factor[]): Prefilter {
  return { textGlobs: buildTextGlobs(factors), termGlobs: buildTermGlobs(factors) };
}

function formatFactors(factors: readonly Factor[]): string {
  return factors.map((factor) => factor.map(formatRegExpClass).join('')).join('|');
}
