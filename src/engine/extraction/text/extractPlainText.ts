import { decodeText } from '../decoding/decodeText';
import type { Extractor } from '../Format';
import { toSections } from '../toSections';

/** Plain text, source code and CSV keep their text as it was saved. */
export const extractPlainText: Extractor = (file, { fileSystem }, signal) =>
  toSections(
    decodeText((offset, maxLength) => fileSystem.readBytes(file.path, offset, maxLength), {
      signal,
    }),
  );
