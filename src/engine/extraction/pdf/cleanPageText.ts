/** PDFium's mark for a hyphen at a line end. It has already joined the two lines. */
const LINE_END_HYPHEN = '\uFFFE';
/** After a hyphen, as in `COVID-19` or `Jean-Pierre`, this is not the rest of a word. */
const COMPOUND_PART_START = /^(\d|\p{Lu}\p{Ll})/u;

const LIGATURES: Readonly<Record<string, string>> = {
  '\uFB00': 'ff',
  '\uFB01': 'fi',
  '\uFB02': 'fl',
  '\uFB03': 'ffi',
  '\uFB04': 'ffl',
  '\uFB05': 'st',
  '\uFB06': 'st',
};

const REPLACED_CHARACTER = /[\uFFFE\uFB00-\uFB06]/g;

const COMBINING_MARKS: Readonly<Record<string, string>> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030A',
  '˝': '\u030B',
  ˇ: '\u030C',
  '¸': '\u0327',
};

const ACCENT_BEFORE_LETTER = /[`´ˆ˜¯˘˙¨˚˝ˇ¸][A-Za-zı]/g;

/** From the character before the accent: `it´s`, a backtick that opens a word, and `/˜user`. */
const PUNCTUATION_CONTEXTS = [/^\w´(s|m|ll|re)\b/, /^\W`\w[\w`]/, /^\W˜/];

/** Turns the glyphs that PDFium reports for a page into the words that a reader sees. */
export function cleanPageText(pageText: string): string {
  const text = pageText.replace(REPLACED_CHARACTER, (character, offset: number) => {
    if (character === LINE_END_HYPHEN) {
      return COMPOUND_PART_START.test(pageText.slice(offset + 1, offset + 3)) ? '-' : '';
    }
    return LIGATURES[character] ?? '';
  });
  return composeAccents(text).trim();
}

/** TeX's default fonts have no `é`, so it draws an accent and then a letter: `r´esum´e`. */
function composeAccents(text: string): string {
  return text.replace(ACCENT_BEFORE_LETTER, (pair, offset: number) => {
    const [accent = '', letter = ''] = pair.replace('ı', 'i');
    const composedLetter = `${letter}${COMBINING_MARKS[accent] ?? ''}`.normalize('NFC');
    // If the font has the composed letter, the accent was typed on purpose, as in `l´été`.
    const isDrawnAccent = composedLetter.length === 1 && !text.includes(composedLetter);
    return isDrawnAccent && !isPunctuation(text, offset) ? composedLetter : pair;
  });
}

function isPunctuation(text: string, accentOffset: number): boolean {
  const context = (text[accentOffset - 1] ?? ' ') + text.slice(accentOffset, accentOffset + 4);
  return PUNCTUATION_CONTEXTS.some((pattern) => pattern.test(context));
}
