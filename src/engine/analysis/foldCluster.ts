/**
 * The rules for which spellings are equal. A cluster is a character with the marks and invisible
 * characters that follow it. Folding keeps letter case, so that Match case uses the same rules.
 */

import { getClassAt, getClassBefore } from './characterClasses';

/** U+0640 only stretches an Arabic word, and PDFium writes U+FFFE for a hyphen at a line end. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u0640\ufffe]/gu;
/** Marks, half-width voicing marks, and the vowels and final consonants of decomposed Hangul. */
const COMBINING = /[\p{M}\uff9e\uff9f\u1160-\u11ff]/u;

const APOSTROPHE = /[‘’‚‛ʹʻʼʽ´\u1ffd′׳՚]/g;
const DASH = /[\p{Pd}−⁃]/gu;

export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** These annotate a word. Their compatibility forms would become a part of it. */
const SUPERSCRIPT_SYMBOL = new RegExp(`^[${SUPERSCRIPT_DIGITS}™℠]`);
/** Circled letters spell a word, and a subscript is a part of one, as in `H₂O`. */
const STANDALONE_SYMBOL = /^(?![\p{Alphabetic}₀-₉])[\p{S}\p{No}]/u;

/** Other Cyrillic marks make a letter of their own, as in `й` and `ї`. */
const ACCENTED_LETTER =
  /([\p{Script=Latin}\p{Script=Greek}\p{Script=Arabic}\p{Script=Hebrew}еЕ])\p{M}+/gu;
/** Accents that compose with nothing, such as a Cyrillic stress mark or an emoji keycap. */
const UNCOMPOSED_ACCENT = /(?=\p{M})[\u02ff-\u06ff\u1dbf-\u20ff]/gu;

/** Letters that Unicode gives no decomposition. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  ẞ: 'SS',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  đ: 'd',
  Đ: 'D',
  ð: 'd',
  Ð: 'D',
  ħ: 'h',
  Ħ: 'H',
  ı: 'i',
  ȷ: 'j',
  ł: 'l',
  Ł: 'L',
  ø: 'o',
  Ø: 'O',
  ŧ: 't',
  Ŧ: 'T',
  ς: 'σ',
  '\u0671': '\u0627',
  // Persian yeh and kaf, which Arabic keyboards and older files write with the Arabic letters.
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
  // Historic shapes, which Unicode counts as case variants of these letters.
  '\u1c80': 'в',
  '\u1c81': 'д',
  '\u1c82': 'о',
  '\u1c83': 'с',
  '\u1c84': 'т',
  '\u1c85': 'т',
  '\u1c86': 'ъ',
};

/** Whether `character` belongs to the cluster of the character before it. */
export function extendsCluster(character: string): boolean {
  return COMBINING.test(character) || character.replace(INVISIBLE, '') === '';
}

export function foldCluster(cluster: string): string {
  const visibleText = cluster.replace(INVISIBLE, '');
  if (SUPERSCRIPT_SYMBOL.test(visibleText)) {
    return visibleText;
  }
  // `´` decomposes to a space and an accent, and `ŉ` to an apostrophe and a letter.
  const decomposedText = foldPunctuation(foldPunctuation(visibleText).normalize('NFKD'));
  const foldedText = removeAccents(decomposedText);
  return STANDALONE_SYMBOL.test(visibleText) ? separateFromNeighbors(foldedText) : foldedText;
}

function foldPunctuation(text: string): string {
  return text.replace(APOSTROPHE, "'").replace(DASH, '-').replace('⁄', '/');
}

function removeAccents(decomposedText: string): string {
  const characters = decomposedText
    .replace(ACCENTED_LETTER, '$1')
    .normalize('NFC')
    .replace(UNCOMPOSED_ACCENT, '');
  return Array.from(characters, (character) => BASE_LETTERS[character] ?? character).join('');
}

/** Keeps a symbol that folds to letters or digits, such as `①` or `½`, out of adjacent words. */
function separateFromNeighbors(text: string): string {
  const prefix = getClassAt(text, 0) === 'word' ? ' ' : '';
  const suffix = getClassBefore(text, text.length) === 'word' ? ' ' : '';
  return prefix + text + suffix;
}
