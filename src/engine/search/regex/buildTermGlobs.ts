/** Derives from a pattern's factors the terms that the index must hold wherever it matches. */

import { maxBy } from 'es-toolkit/array';

import { normalizeName } from '../../analysis/fileNames';
import { extendsCluster } from '../../analysis/foldCluster';
import { listTerms, toIndexForm } from '../../analysis/indexForm';
import type { Factor } from './analyzePattern';
import { countCharacters, listCharacters, type CharacterSet } from './CharacterSet';

/** The most case variants that one letter has. */
const MAX_VARIANT_COUNT = 4;

/** A following mark does not change how these fold, as it turns `и` into `й`. */
const NON_COMPOSING_CHARACTER = /[\0-\x7f\p{Script=Han}]/u;

/** Returns one glob per factor, or `null` if some factor requires no term. */
export function buildTermGlobs(factors: readonly Factor[]): string[] | null {
  const globs = factors.map((factor) => selectLongest(listLiterals(factor).flatMap(listTermGlobs)));
  return globs.includes('') ? null : [...new Set(globs)];
}

/** Lists the runs of `factor` that have the same folded form in every occurrence. */
function listLiterals(factor: Factor): string[] {
  const foldedSets = factor.map(foldSet);
  const literals: string[] = [];
  let literal = '';
  foldedSets.forEach((foldedSet, index) => {
    const canPrecedeMark = typeof foldedSets[index + 1] !== 'string';
    if (foldedSet === null || (canPrecedeMark && !NON_COMPOSING_CHARACTER.test(foldedSet))) {
      literals.push(literal);
      literal = '';
    } else {
      literal += foldedSet;
    }
  });
  return [...literals, literal];
}

/** Returns the text to which every character of `set` folds on its own, if there is one. */
function foldSet(set: CharacterSet): string | null {
  const characters = countCharacters(set) <= MAX_VARIANT_COUNT ? listCharacters(set) : [];
  const [foldedText = null, ...otherTexts] = new Set(characters.map(normalizeName));
  return otherTexts.length > 0 || characters.some(extendsCluster) ? null : foldedText;
}

/** A token at either end of `literal` can continue outside it. */
function listTermGlobs(literal: string): string[] {
  return listTerms(toIndexForm(literal, '', '')).map(
    (term) => (literal.startsWith(term) ? '*' : '') + term + (literal.endsWith(term) ? '*' : ''),
  );
}

function selectLongest(globs: readonly string[]): string {
  return maxBy(globs, (glob) => glob.replaceAll('*', '').length) ?? '';
}
