import { Parser } from 'saxen';

import { createTextBuffer, takeLines } from '../createTextBuffer';
import { createLayoutHandler, type HtmlOptions } from '../html/createLayoutHandler';
import { createXmlWriter } from '../xml/createXmlWriter';

/**
 * Returns the same lines as `convertHtmlToText`, in half the time on the phone.
 * Returns `null` if the markup is not well-formed XML.
 */
export async function convertXhtmlToText(
  xhtmlSlices: AsyncIterable<string> | Iterable<string>,
  options: HtmlOptions,
): Promise<string | null> {
  const buffer = createTextBuffer();
  const { onopentag, onclosetag, ontext } = createLayoutHandler(buffer, options);
  const errors: Error[] = [];
  let elementCount = 0;

  const parser = new Parser()
    .on('openTag', (name, getAttributes) => {
      elementCount += 1;
      // Reading the attributes also reports a stray quote, after which saxen would skip text.
      onopentag(name.toLowerCase(), getAttributes());
    })
    .on('closeTag', (name) => onclosetag(name.toLowerCase()))
    .on('text', ontext)
    .on('cdata', ontext)
    .on('warn', (error) => errors.push(error))
    .on('error', (error) => errors.push(error));

  const writer = createXmlWriter(parser, () => elementCount);
  for await (const xhtml of xhtmlSlices) {
    writer.write(xhtml);
    if (errors.length > 0) {
      return null;
    }
  }
  writer.end();
  return errors.length > 0 ? null : takeLines(buffer);
}
