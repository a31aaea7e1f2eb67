import { buildEpub, buildEpubFromXml, buildXhtml } from '../../../../test/documents/buildEpub';
import { editZip } from '../../../../test/documents/buildZip';
import {
  extractPages,
  extractWholeText,
  findSkipReason,
} from '../../../../test/support/extractDocument';

function buildItem(id: string, href = `${id}.xhtml`, attributes = ''): string {
  return `<item id="${id}" href="${href}" media-type="application/xhtml+xml" ${attributes}/>`;
}

const CHAPTER_PARTS = { 'EPUB/a.xhtml': buildXhtml('Alpha'), 'EPUB/b.xhtml': buildXhtml('Beta') };
const CHAPTER_ITEMS = buildItem('a') + buildItem('b');

async function extractLabels(tocItemXml: string, toc: string): Promise<(string | null)[]> {
  const epub = buildEpubFromXml(
    {
      manifestXml: CHAPTER_ITEMS + tocItemXml,
      spineXml: '<itemref idref="a"/><itemref idref="b"/>',
    },
    { ...CHAPTER_PARTS, 'EPUB/toc': toc },
  );
  return (await extractPages('a.epub', epub)).map((page) => page.label);
}

test('each chapter is a page with its title', async () => {
  const epub = buildEpub([
    { title: 'Arrival', paragraphs: ['It rained.'] },
    { title: 'Departure', paragraphs: [] },
  ]);

  expect(await extractPages('a.epub', epub)).toEqual([
    { label: 'Arrival', text: 'Arrival\nIt rained.\n' },
    { label: 'Departure', text: 'Departure\n' },
  ]);
});

test('chapters come in spine order, non-linear ones included', async () => {
  const epub = buildEpubFromXml(
    {
      manifestXml: CHAPTER_ITEMS,
      spineXml: '<itemref idref="b"/><itemref idref="a" linear="no"/>',
    },
    CHAPTER_PARTS,
  );

  expect(await extractWholeText('a.epub', epub)).toBe('Beta\nAlpha\n');
});

test('an entry name with a decomposed accent matches its composed reference', async () => {
  const epub = buildEpubFromXml(
    { manifestXml: buildItem('a', 'caf\u00E9.xhtml'), spineXml: '<itemref idref="a"/>' },
    { 'EPUB/cafe\u0301.xhtml': buildXhtml('Alpha') },
  );

  expect(await extractWholeText('a.epub', epub)).toBe('Alpha\n');
});

test('a relative, percent-encoded path is resolved', async () => {
  const epub = buildEpubFromXml(
    {
      manifestXml: buildItem('a', '../Text/caf%C3%A9%201.xhtml'),
      spineXml: '<itemref idref="a"/>',
    },
    { 'Text/café 1.xhtml': buildXhtml('Alpha') },
  );

  expect(await extractWholeText('a.epub', epub)).toBe('Alpha\n');
});

test('a picture in the spine is replaced by its fallback', async () => {
  const pictureItem = '<item id="p" href="p.png" media-type="image/png" fallback="b"/>';
  const epub = buildEpubFromXml(
    { manifestXml: CHAPTER_ITEMS + pictureItem, spineXml: '<itemref idref="p"/>' },
    CHAPTER_PARTS,
  );

  expect(await extractWholeText('a.epub', epub)).toBe('Beta\n');
});

test('a chapter that is not well-formed is read', async () => {
  const epub = buildEpubFromXml(
    { manifestXml: buildItem('a'), spineXml: '<itemref idref="a"/>' },
    { 'EPUB/a.xhtml': buildXhtml('<p>Tom & Al<br>caf&eacute;') },
  );

  expect(await extractWholeText('a.epub', epub)).toBe('Tom & Al\ncafé\n');
});

test('an EPUB 2 book takes the first label of each chapter from its NCX', async () => {
  const ncx = `<ncx><navMap>
    <navPoint><navLabel><text>One</text></navLabel><content src="a.xhtml"/>
      <navPoint><navLabel><text>Section</text></navLabel><content src="a.xhtml#s"/></navPoint>
    </navPoint>
    <navPoint><navLabel><text>Two</text></navLabel><content src="b.xhtml#top"/></navPoint>
  </navMap></ncx>`;

  expect(
    await extractLabels('<item id="ncx" href="toc" media-type="application/x-dtbncx+xml"/>', ncx),
  ).toEqual(['One', 'Two']);
});

test('a part that is only in the page list continues the chapter before it', async () => {
  const navigation = buildXhtml(`<nav epub:type="page-list"><a href="b.xhtml#p9">9</a></nav>
    <nav epub:type="toc"><a href="a.xhtml">One</a></nav>`);

  expect(await extractLabels(buildItem('nav', 'toc', 'properties="nav"'), navigation)).toEqual([
    'One',
    'One',
  ]);
});

test.each([
  { encryptedPart: 'EPUB/font.otf', expectedReason: null },
  { encryptedPart: 'EPUB/chapter1.xhtml', expectedReason: 'encrypted' },
])(
  'encrypting $encryptedPart gives the skip reason $expectedReason',
  async ({ encryptedPart, expectedReason }) => {
    const epub = editZip(buildEpub([{ title: 'One', paragraphs: [] }]), (parts) => ({
      ...parts,
      'META-INF/encryption.xml': `<encryption><enc:CipherReference URI="${encryptedPart}"/></encryption>`,
    }));

    expect(await findSkipReason('a.epub', epub)).toBe(expectedReason);
  },
);
