import { decodeText } from '../decoding/decodeText';
import type { Extractor } from '../Format';
import { toSections } from '../toSections';
import { convertHtmlToText, HTML_ENCODING_DECLARATION } from './convertHtmlToText';

export const extractHtml: Extractor = (file, { fileSystem }, signal) => {
  const htmlSlices = decodeText(
    (offset, maxLength) => fileSystem.readBytes(file.path, offset, maxLength),
    { declarationPattern: HTML_ENCODING_DECLARATION, signal },
  );
  return toSections(convertHtmlToText(htmlSlices, { includesTitle: true }));
};
