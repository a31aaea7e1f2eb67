const REPLACEMENTS: Readonly<Record<string, string>> = {
  // PDFium's mark for a hyphen at a line end. It has already joined the two lines.
  '\uFFFE': '',
  '\uFB00': 'ff',
  '\uFB01': 'fi',
  '\uFB02': 'fl',
  '\uFB03': 'ffi',
  '\uFB04': 'ffl',
  '\uFB05': 'st',
  '\uFB06': 'st',
};

const REPLACED_CHARACTER = /[\uFFFE\uFB00-\uFB06]/g;

/** Turns the glyphs that PDFium reports for a page into the words that a reader sees. */
export function cleanPageText(pageText: string): string {
  return pageText.replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? '').trim();
}
