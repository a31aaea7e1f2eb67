import { MAX_CODE_POINT } from '../../analysis/characterClasses';

/** The characters of the Symbol font from code 0x20, 32 in a row. A space marks an unused code. */
const SYMBOL_FONT_CHARACTERS = [
  ' !∀#∃%&∋()∗+,−./0123456789:;<=>?',
  '≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_',
  ' αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼ ',
  ' '.repeat(32),
  '€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…  ↵',
  'ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓',
  '◊⟨®©™∑           ⟩∫',
].join('');

const FIRST_SYMBOL_CODE = 0x20;

/** Word stores the codes of a symbol font at U+F000 to U+F0FF. */
const PRIVATE_USE_CODE = /^F0[0-9A-F]{2}$/i;
const PICTURE_FONT = /^(Wingdings|Webdings)/i;

/** Returns the character that `w:sym` displays. A picture from a font such as Wingdings is a space. */
export function decodeSymbol(fontName = '', hexCode = ''): string {
  if (fontName === 'Symbol') {
    return SYMBOL_FONT_CHARACTERS[parseInt(hexCode.slice(-2), 16) - FIRST_SYMBOL_CODE] ?? ' ';
  }
  const isPicture = PICTURE_FONT.test(fontName) || PRIVATE_USE_CODE.test(hexCode);
  return isPicture ? ' ' : decodeCodePoint(hexCode);
}

export function decodeCodePoint(hexCode = ''): string {
  const codePoint = parseInt(hexCode, 16);
  return codePoint > 0 && codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : ' ';
}
