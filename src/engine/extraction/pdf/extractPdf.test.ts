import { buildEncryptedPdf, buildPdf } from '../../../../test/documents/buildPdf';
import {
  extractPages,
  extractWholeText,
  findSkipReason,
} from '../../../../test/support/extractDocument';

async function extractPageTexts(pdf: Uint8Array): Promise<string[]> {
  return (await extractPages('a.pdf', pdf)).map((page) => page.text);
}

test('each page of a long document has its own text', async () => {
  const pageTexts = Array.from({ length: 40 }, (_, index) => `Page ${index + 1}\n`);

  expect(await extractPageTexts(await buildPdf(pageTexts))).toEqual(pageTexts);
});

test('a page without text is counted', async () => {
  expect(await extractPageTexts(await buildPdf(['', 'Text', '']))).toEqual(['', 'Text\n', '']);
});

test('a word hyphenated at a line end is joined', async () => {
  const pdf = await buildPdf(['The quar-\nterly report\nis due']);

  expect(await extractWholeText('a.pdf', pdf)).toBe('The quarterly report\nis due\n');
});

test('a scan has no text layer', async () => {
  expect(await findSkipReason('a.pdf', await buildPdf(['', ' ']))).toBe('no text layer');
});

test('a PDF that needs a password is encrypted', async () => {
  expect(await findSkipReason('a.pdf', await buildEncryptedPdf())).toBe('encrypted');
});

test('an error page that was saved as a PDF is corrupt', async () => {
  expect(await findSkipReason('a.pdf', '<html>Not found</html>')).toBe('corrupt');
});
