import { decodeText } from '../decoding/decodeText';
import type { Extractor } from '../Format';
import { toSections } from '../toSections';
import { convertHtmlToText } from './convertHtmlToText';

export const extractHtml: Extractor = (file, { fileSystem }, signal) => {
  const htmlSlices = decodeText(
    (offset, maxLength) => fileSystem.readBytes(file.path, offset, maxLength),
    signal,
  );
  return toSections(convertHtmlToText(htmlSlices, { includesTitle: true }));
};
