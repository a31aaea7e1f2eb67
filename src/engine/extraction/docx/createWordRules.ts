import type { TextBuffer } from '../createTextBuffer';
import { createDrawingRules } from '../ooxml/createDrawingRules';
import {
  FORMATTING_ELEMENT,
  shareRule,
  SKIPPED_ELEMENT,
  type ElementRules,
} from '../xml/ElementRule';
import { decodeCodePoint, decodeSymbol } from './symbols';

const SKIPPED_ELEMENTS = [
  // Tracked deletions, and the origin of moved text.
  'w:del',
  'w:moveFrom',
  // Ruby readings.
  'w:rt',
  // The formatting before a tracked change.
  'w:rPrChange',
];

/** A `w:tab` in here is a tab stop, not a character. */
const FORMATTING_ELEMENTS = ['w:pPr', 'w:tblPr', 'w:tcPr'];

/** Reads WordprocessingML: the body, a header, a footer, notes or comments. */
export function createWordRules(buffer: TextBuffer): ElementRules {
  return {
    ...createDrawingRules(buffer),
    ...createRunTextRules(buffer),
    ...createSuperscriptRules(buffer),
    ...createDropDownRules(buffer),
    ...shareRule(SKIPPED_ELEMENTS, SKIPPED_ELEMENT),
    ...shareRule(FORMATTING_ELEMENTS, FORMATTING_ELEMENT),
    ...shareRule(['w:tab', 'w:ptab'], { onOpen: () => buffer.appendText('\t') }),
    ...shareRule(['w:br', 'w:cr'], { onOpen: buffer.endParagraph }),
    'w:noBreakHyphen': { onOpen: () => buffer.appendText('-') },
    'w:sym': {
      onOpen: (getAttribute) =>
        buffer.appendText(decodeSymbol(getAttribute('w:font'), getAttribute('w:char'))),
    },
    'w16se:symEx': {
      onOpen: (getAttribute) => buffer.appendText(decodeCodePoint(getAttribute('w16se:char'))),
    },
    // A picture or an object in the line. A floating one can be anchored inside a word.
    ...shareRule(['wp:inline', 'w:object'], { onOpen: buffer.endWord }),
    'w:tc': { onClose: buffer.endCell },
    'w:tr': { onOpen: buffer.endLine, onClose: buffer.endLine },
    ...shareRule(['w:txbxContent', 'a:txBody'], {
      onOpen: buffer.beginAside,
      onClose: buffer.endAside,
    }),
    // WordArt and watermarks.
    'v:textpath': {
      onOpen(getAttribute) {
        buffer.beginAside();
        buffer.appendText(getAttribute('string') ?? '');
      },
      onClose: buffer.endAside,
    },
  };
}

/**
 * A field runs from `begin` over its code to `separate`, and over its result to `end`. Its code is
 * mostly `w:instrText`, which has no rule, but the result of a field nested in the code is `w:t`.
 */
function createRunTextRules(buffer: TextBuffer): ElementRules {
  /** Per open field, whether the text at this point belongs to its code or to an outer field's. */
  const openFields: boolean[] = [];
  return {
    'w:t': {
      onText(text) {
        if (openFields.at(-1) !== true) {
          buffer.appendText(text);
        }
      },
    },
    'w:fldChar': {
      onOpen(getAttribute) {
        const type = getAttribute('w:fldCharType');
        if (type !== 'begin') {
          openFields.pop();
        }
        if (type !== 'end') {
          openFields.push(type === 'begin' || openFields.at(-1) === true);
        }
      },
    },
    'w:p': {
      onClose() {
        // A field that is never closed must not hide the rest of the document.
        openFields.length = 0;
        buffer.endParagraph();
      },
    },
  };
}

function createSuperscriptRules(buffer: TextBuffer): ElementRules {
  return {
    'w:rPr': { isRemovable: (contentXml) => !contentXml.includes('superscript') },
    'w:vertAlign': {
      onOpen: (getAttribute) => buffer.setSuperscript(getAttribute('w:val') === 'superscript'),
    },
    ...shareRule(['w:r', 'm:r'], { onOpen: () => buffer.setSuperscript(false) }),
  };
}

/** A drop-down form field has no result run. It shows the list entry at the index `w:result`. */
function createDropDownRules(buffer: TextBuffer): ElementRules {
  let entries: string[] = [];
  let selectedIndex = 0;
  return {
    'w:ddList': {
      onOpen() {
        entries = [];
        selectedIndex = 0;
      },
      onClose: () => buffer.appendText(entries[selectedIndex] ?? ''),
    },
    'w:result': {
      onOpen(getAttribute) {
        selectedIndex = Number(getAttribute('w:val'));
      },
    },
    'w:listEntry': { onOpen: (getAttribute) => entries.push(getAttribute('w:val') ?? '') },
  };
}
