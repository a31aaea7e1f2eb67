import type { TextBuffer } from '../createTextBuffer';
import {
  shareRule,
  SKIPPED_ELEMENT,
  type ElementRules,
  type GetAttribute,
} from '../xml/ElementRule';

/** A longer run of spaces is shortened to this. */
const MAX_SPACE_COUNT = 1000;

/** Notes, comments and shapes. They are anchored in a paragraph or a cell, and are not part of it. */
export const ANCHORED_ELEMENTS = [
  'text:note',
  'office:annotation',
  'officeooo:annotation',
  ...'caption circle connector custom-shape ellipse frame g line measure path polygon polyline rect regular-polygon'
    .split(' ')
    .map((shapeName) => `draw:${shapeName}`),
];

const SKIPPED_ELEMENTS = [
  // Deleted text.
  'text:tracked-changes',
  'table:tracked-changes',
  // Ruby readings, note numbers and descriptions.
  'text:ruby-text',
  'text:note-citation',
  'svg:title',
  'svg:desc',
  'math:annotation',
  'math:annotation-xml',
];

const FORM_CONTROLS = [
  'button',
  'checkbox',
  'combobox',
  'fixed-text',
  'formatted-text',
  'frame',
  'radio',
  'text',
  'textarea',
].map((controlName) => `form:${controlName}`);

/** Reads the text markup that all OpenDocument formats share. */
export function createOdfTextRules(buffer: TextBuffer): ElementRules {
  return {
    ...shareRule(SKIPPED_ELEMENTS, SKIPPED_ELEMENT),
    ...shareRule(['text:p', 'text:h'], {
      onText: buffer.appendCollapsibleText,
      onClose: buffer.endParagraph,
    }),
    'text:s': {
      onOpen: (getAttribute) =>
        buffer.appendText(
          ' '.repeat(Math.min(parseCount(getAttribute('text:c')), MAX_SPACE_COUNT)),
        ),
    },
    'text:tab': { onOpen: () => buffer.appendText('\t') },
    'text:line-break': { onOpen: buffer.endParagraph },
    ...shareRule(['text:number', 'math:mi', 'math:mn', 'math:mo', 'math:mtext'], {
      onText: buffer.appendCollapsibleText,
      onClose: buffer.endWord,
    }),
    'table:table-row': { onOpen: buffer.endLine, onClose: buffer.endLine },
    'table:table-cell': { onClose: buffer.endCell },
    ...shareRule(ANCHORED_ELEMENTS, {
      onOpen: buffer.beginAside,
      onText: ignoreText,
      onClose: buffer.endAside,
    }),
    ...shareRule(FORM_CONTROLS, {
      onOpen: (getAttribute) => buffer.appendText(getControlText(getAttribute)),
      onClose: buffer.endParagraph,
    }),
  };
}

/** Outside its paragraphs, an anchored element holds only metadata and encoded pictures. */
export function ignoreText(): void {}

/** Parses a repeat count, which is 1 if it is absent or invalid. */
export function parseCount(value: string | undefined): number {
  const count = Number(value);
  return Number.isInteger(count) && count > 0 ? count : 1;
}

function getControlText(getAttribute: GetAttribute): string {
  return getAttribute('form:label') ?? getAttribute('form:current-value') ?? '';
}
