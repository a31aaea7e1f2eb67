import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Parser, type Handler } from 'htmlparser2';

import { createTextBuffer, takeLines, type TextBuffer } from '../createTextBuffer';
import { ELEMENT_LAYOUTS, type ElementLayout } from './htmlElements';

/** Matches an XML declaration and both forms of `<meta>`. */
export const HTML_ENCODING_DECLARATION =
  /<(?:\?xml\s[^<>]*encoding|meta\s[^<>]*charset)\s*=\s*["']?([\w:.-]+)/i;

/** The start of an entity that the next slice can continue. */
const INCOMPLETE_ENTITY = /&[#\w]*$/;
const MAX_ENTITY_LENGTH = '&CounterClockwiseContourIntegral;'.length;

/** The types of `<input>` that do not display their value. */
const VALUELESS_INPUT_TYPE = /^(checkbox|color|file|hidden|image|password|radio|range)$/i;

interface HtmlOptions {
  /** A browser shows `<title>` in its tab. A book reader does not show it. */
  readonly includesTitle: boolean;
}

/** Yields the lines that a browser displays for HTML or XHTML, well-formed or not. */
export async function* convertHtmlToText(
  htmlSlices: AsyncIterable<string> | Iterable<string>,
  options: HtmlOptions,
): AsyncIterable<string> {
  const buffer = createTextBuffer();
  // With `decodeEntities`, the parser visits each character of the text instead of using `indexOf`.
  const parser = new Parser(createHandler(buffer, options), {
    decodeEntities: false,
    detachStrings: false,
    recognizeCDATA: true,
    recognizeSelfClosing: true,
  });
  let incompleteEntity = '';
  for await (const slice of htmlSlices) {
    const html = incompleteEntity + slice;
    incompleteEntity = INCOMPLETE_ENTITY.exec(html.slice(-MAX_ENTITY_LENGTH))?.[0] ?? '';
    parser.write(html.slice(0, html.length - incompleteEntity.length));
    yield buffer.takeText();
  }
  parser.end(incompleteEntity);
  yield takeLines(buffer);
}

function createHandler(buffer: TextBuffer, { includesTitle }: HtmlOptions): Partial<Handler> {
  let hiddenDepth = 0;
  let preformattedDepth = 0;

  function handleTag(name: string, depthChange: 1 | -1): void {
    const layout = name === 'title' && !includesTitle ? 'hidden' : ELEMENT_LAYOUTS.get(name);
    if (layout === 'hidden') {
      hiddenDepth += depthChange;
    } else if (layout && hiddenDepth === 0) {
      preformattedDepth += layout === 'preformatted' ? depthChange : 0;
      separateText(buffer, layout);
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

function getInputText(attributes: Partial<Record<string, string>>): string {
  const { type = 'text', value = '', placeholder = '' } = attributes;
  return VALUELESS_INPUT_TYPE.test(type) ? '' : value || placeholder;
}
