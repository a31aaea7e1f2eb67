/** Feeds slices of XML to saxen, cut where it can resume. */

import type { Parser } from 'saxen';

import { checkCharacterCount } from '../limits';

/** Between these delimiters, a tag is only text. */
const LITERAL_SECTIONS = [
  { start: '<!--', end: '-->' },
  { start: '<![CDATA[', end: ']]>' },
];

/**
 * Removes markup that has no effect on the text, before saxen spends time on each of its characters.
 * It is only an optimization. `xml` holds whole tags, and no comment or CDATA.
 */
export type XmlFilter = (xml: string) => string;

export interface XmlWriter {
  /** `xml` can end anywhere. */
  readonly write: (xml: string) => void;
  /** An incomplete document is an error. A document without any markup is accepted as empty. */
  readonly end: () => void;
}

/** `getElementCount` counts the elements that `parser` has opened so far. */
export function createXmlWriter(
  parser: Parser,
  getElementCount: () => number,
  filterXml?: XmlFilter,
): XmlWriter {
  const filterInput = filterXml && bypassLiteralSections(filterXml);
  let pendingXml = '';
  /** An upper bound of what saxen holds back and scans again, such as an unfinished comment. */
  let unparsedLength = 0;

  return {
    write(xml) {
      // saxen misreads a tag that is cut inside an attribute value, so cut only before a `<`.
      const cutIndex = xml.lastIndexOf('<');
      // Waiting until the new input outweighs the unparsed input keeps the total cost linear.
      if (cutIndex === -1 || pendingXml.length + cutIndex < unparsedLength) {
        pendingXml += xml;
        checkCharacterCount(unparsedLength + pendingXml.length);
        return;
      }
      const unfilteredInput = pendingXml + xml.slice(0, cutIndex);
      const input = filterInput?.(unfilteredInput) ?? unfilteredInput;
      const previousElementCount = getElementCount();
      parser.write(input);
      pendingXml = xml.slice(cutIndex);
      unparsedLength = getElementCount() > previousElementCount ? 0 : unparsedLength + input.length;
    },
    end() {
      if (pendingXml.trim() !== '') {
        parser.write(pendingXml).end();
      }
    },
  };
}

/** Applies `filterXml` only to the slices that no comment or CDATA section can overlap. */
function bypassLiteralSections(filterXml: XmlFilter): XmlFilter {
  let openSections: typeof LITERAL_SECTIONS = [];
  return (xml) => {
    if (openSections.length === 0 && !xml.includes('<!')) {
      return filterXml(xml);
    }
    const continuedXml = openSections.map(({ start }) => start).join('') + xml;
    openSections = LITERAL_SECTIONS.filter(
      ({ start, end }) => continuedXml.lastIndexOf(start) > continuedXml.lastIndexOf(end),
    );
    return xml;
  };
}
