import { getExtension } from '../../paths';
import type { Archive } from '../archive/Archive';
import { convertHtmlToText, HTML_ENCODING_DECLARATION } from '../html/convertHtmlToText';

/** Yields the lines of a `w:altChunk`: a file that Word merges into the document on opening it. */
export async function* readImportedText(archive: Archive, partName: string): AsyncIterable<string> {
  switch (getExtension(partName)) {
    case 'htm':
    case 'html':
    case 'xhtml':
      yield* convertHtmlToText(archive.readPart(partName, HTML_ENCODING_DECLARATION), {
        includesTitle: false,
      });
      break;
    case 'txt':
      yield* archive.readPart(partName);
      yield '\n';
      break;
  }
}
