import { createArchiveExtractor, type Archive } from '../archive/Archive';
import { getPartKey } from '../archive/partNames';
import { ExtractionError } from '../ExtractionError';
import { convertHtmlToText } from '../html/convertHtmlToText';
import { toSections } from '../toSections';
import { convertXhtmlToText } from './convertXhtmlToText';
import { parseLooseXml } from './parseLooseXml';
import { readChapterTitles } from './readChapterTitles';
import { readPackageDocument } from './readPackageDocument';

export const extractEpub = createArchiveExtractor(async function* extractChapters(archive) {
  const { chapterPartNames, tocPartName } = await readPackageDocument(archive);
  await throwIfEncrypted(archive, chapterPartNames);
  const titles = tocPartName === undefined ? null : await readChapterTitles(archive, tocPartName);

  let title: string | null = null;
  for (const [index, partName] of chapterPartNames.entries()) {
    // A part without its own entry continues the chapter before it.
    title = titles?.get(getPartKey(partName)) ?? title;
    yield* toSections(readChapter(archive, partName), index + 1, title);
  }
});

/** A chapter should be XHTML, but book readers also display one that is only HTML. */
async function* readChapter(archive: Archive, partName: string): AsyncIterable<string> {
  const readMarkup = () => archive.readPart(partName);
  const options = { includesTitle: false };
  const text = await convertXhtmlToText(readMarkup(), options);
  yield* text === null ? convertHtmlToText(readMarkup(), options) : [text];
}

/** `encryption.xml` also lists obfuscated fonts, which leave the text readable. */
async function throwIfEncrypted(
  archive: Archive,
  chapterPartNames: readonly string[],
): Promise<void> {
  const chapterKeys = new Set(chapterPartNames.map(getPartKey));
  await parseLooseXml(archive, 'META-INF/encryption.xml', {
    onOpen(name, { uri = '' }) {
      if (name === 'cipherreference' && chapterKeys.has(getPartKey(uri))) {
        throw new ExtractionError('encrypted', `partName=${uri}`);
      }
    },
  });
}
