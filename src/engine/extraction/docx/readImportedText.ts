import { getExtension } from '../../paths';
import type { Archive } from '../archive/Archive';
import { convertHtmlToText } from '../html/convertHtmlToText';
import { checkCharacterCount } from '../limits';
import { splitText } from '../splitText';
import { findMhtmlPage } from './findMhtmlPage';

const HTML_OPTIONS = { includesTitle: false };

/** Yields the lines of a `w:altChunk`: a file that Word merges into the document on opening it. */
export async function* readImportedText(archive: Archive, partName: string): AsyncIterable<string> {
  switch (getExtension(partName)) {
    case 'htm':
    case 'html':
    case 'xhtml':
      yield* convertHtmlToText(archive.readPart(partName), HTML_OPTIONS);
      break;
    case 'mht':
    case 'mhtml': {
      const html = findMhtmlPage(await readWholePart(archive, partName));
      yield* convertHtmlToText(splitText(html), HTML_OPTIONS);
      break;
    }
    case 'txt':
      yield* archive.readPart(partName);
      yield '\n';
      break;
  }
}

async function readWholePart(archive: Archive, partName: string): Promise<string> {
  let text = '';
  for await (const slice of archive.readPart(partName)) {
    text += slice;
    checkCharacterCount(text.length);
  }
  return text;
}
