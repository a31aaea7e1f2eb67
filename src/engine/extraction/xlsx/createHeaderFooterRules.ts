import type { TextBuffer } from '../createTextBuffer';
import { decodeEscapes } from '../ooxml/decodeEscapes';
import type { ElementRules } from '../xml/ElementRule';

/** A font, a color, a size, or one character: a section, a field, a style or an ampersand. */
const FORMATTING_CODE = /&("[^"]*"|K[0-9A-Fa-f+-]{6}|\d{1,3}|.)/g;

const SECTION_CODES = ['L', 'C', 'R'];
/** The page number, date, file name and so on, which are filled in when the sheet is printed. */
const FIELD_CODES = ['A', 'D', 'F', 'G', 'N', 'P', 'T', 'Z'];

export function createHeaderFooterRules(buffer: TextBuffer): ElementRules {
  return {
    'x:headerFooter': {
      onText(text) {
        const codedText = decodeEscapes(text);
        buffer.appendText(
          codedText.replace(FORMATTING_CODE, (_, code: string) => getCodeText(code)),
        );
        buffer.endParagraph();
      },
    },
  };
}

function getCodeText(code: string): string {
  if (code === '&') {
    return '&';
  }
  if (SECTION_CODES.includes(code)) {
    return '\n';
  }
  return FIELD_CODES.includes(code) ? ' ' : '';
}
