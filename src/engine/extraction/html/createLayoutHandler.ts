import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';

import type { TextBuffer } from '../createTextBuffer';
import { ELEMENT_LAYOUTS, type ElementLayout } from './htmlElements';

/** The types of `<input>` that do not display their value. */
const VALUELESS_INPUT_TYPE = /^(checkbox|color|file|hidden|image|password|radio|range)$/i;

type Attributes = Partial<Record<string, string>>;

export interface HtmlOptions {
  /** A browser shows `<title>` in its tab. A book reader does not show it. */
  readonly includesTitle: boolean;
}

/** Element names are lowercase. Entities in text and attribute values are not decoded yet. */
interface LayoutHandler {
  readonly onopentag: (name: string, attributes: Attributes) => void;
  readonly onclosetag: (name: string) => void;
  readonly ontext: (text: string) => void;
}

/** Returns parser listeners that write the lines that a browser displays to `buffer`. */
export function createLayoutHandler(
  buffer: TextBuffer,
  { includesTitle }: HtmlOptions,
): LayoutHandler {
  let hiddenDepth = 0;
  let preformattedDepth = 0;

  function handleTag(name: string, depthChange: 1 | -1): void {
    const layout = name === 'title' && !includesTitle ? 'hidden' : ELEMENT_LAYOUTS.get(name);
    if (layout === 'hidden') {
      hiddenDepth += depthChange;
    } else if (layout && hiddenDepth === 0) {
      preformattedDepth += layout === 'preformatted' ? depthChange : 0;
      separateText(buffer, layout);
    } else if (name === 'sup') {
      buffer.setSuperscript(depthChange === 1);
    }
  }

  return {
    onopentag(name, attributes) {
      handleTag(name, 1);
      if (name === 'input' && hiddenDepth === 0) {
        buffer.appendCollapsibleText(decodeHTMLAttribute(getInputText(attributes)));
      }
    },
    onclosetag: (name) => handleTag(name, -1),
    ontext(text) {
      if (hiddenDepth === 0) {
        const appendText = preformattedDepth > 0 ? buffer.appendText : buffer.appendCollapsibleText;
        appendText(text.includes('&') ? decodeHTML(text) : text);
      }
    },
  };
}

function separateText(buffer: TextBuffer, layout: Exclude<ElementLayout, 'hidden'>): void {
  switch (layout) {
    case 'block':
    case 'preformatted':
      buffer.endParagraph();
      break;
    case 'row':
      buffer.endLine();
      break;
    case 'cell':
      buffer.endCell();
      break;
    case 'inline-box':
      buffer.endWord();
      break;
  }
}

function getInputText(attributes: Attributes): string {
  const { type = 'text', value = '', placeholder = '' } = attributes;
  return VALUELESS_INPUT_TYPE.test(type) ? '' : value || placeholder;
}
