import { getExtension } from '../../paths';
import { decodeText } from '../decoding/decodeText';
import type { Extractor } from '../Format';
import { toSections } from '../toSections';
import { removeEscapeCodes } from './removeEscapeCodes';

/** Plain text, source code and CSV keep their delimiters, quotes and tags. */
export const extractPlainText: Extractor = (file, { fileSystem }, signal) => {
  const slices = decodeText(
    (offset, maxLength) => fileSystem.readBytes(file.path, offset, maxLength),
    signal,
  );
  return toSections(getExtension(file.name) === 'log' ? removeEscapeCodes(slices) : slices);
};
