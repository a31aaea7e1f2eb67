import { Parser } from 'htmlparser2';

import { createTextBuffer, takeLines } from '../createTextBuffer';
import { createLayoutHandler, type HtmlOptions } from './createLayoutHandler';

/** The start of an entity that the next slice can continue. */
const INCOMPLETE_ENTITY = /&[#\w]*$/;
const MAX_ENTITY_LENGTH = '&CounterClockwiseContourIntegral;'.length;

/** Yields the lines that a browser displays for HTML or XHTML, well-formed or not. */
export async function* convertHtmlToText(
  htmlSlices: AsyncIterable<string> | Iterable<string>,
  options: HtmlOptions,
): AsyncIterable<string> {
  const buffer = createTextBuffer();
  // With `decodeEntities`, the parser visits each character of the text instead of using `indexOf`.
  const parser = new Parser(createLayoutHandler(buffer, options), {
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
