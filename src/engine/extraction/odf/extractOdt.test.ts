import type { Parts } from '../../../../test/documents/buildZip';
import { buildOdfPackage, buildOdfXml } from '../../../../test/documents/odfPackage';
import { extractWholeText, findSkipReason } from '../../../../test/support/extractDocument';

function extractBody(bodyXml: string, otherParts?: Parts): Promise<string> {
  return extractWholeText('a.odt', buildOdfPackage('text', bodyXml, otherParts));
}

test('headings, paragraphs and list items are lines', async () => {
  const list = '<text:list><text:list-item><text:p>Item</text:p></text:list-item></text:list>';

  expect(await extractBody(`<text:h>Title</text:h><text:p>Body</text:p>${list}`)).toBe(
    'Title\nBody\nItem\n',
  );
});

test.each([
  { position: 'super 58%', expectedText: 'liability 2\n' },
  { position: '33% 58%', expectedText: 'liability 2\n' },
  { position: 'sub 58%', expectedText: 'liability2\n' },
  { position: '0% 100%', expectedText: 'liability2\n' },
])(
  'a digit at the text position $position gives $expectedText',
  async ({ position, expectedText }) => {
    const style = `<style:style style:name="T1">
    <style:text-properties style:text-position="${position}"/></style:style>`;
    const paragraph = '<text:p>liability<text:span text:style-name="T1">2</text:span></text:p>';

    expect(await extractBody(style + paragraph)).toBe(expectedText);
  },
);

test.each([
  { element: '<text:span>-</text:span>', expectedText: 'a-b\n' },
  { element: '<text:s/>', expectedText: 'a b\n' },
  { element: '<text:s text:c="3"/>', expectedText: 'a   b\n' },
  { element: '<text:s text:c="2000000000"/>', expectedText: `a${' '.repeat(1000)}b\n` },
  { element: '<text:tab/>', expectedText: 'a\tb\n' },
  { element: '<text:line-break/>', expectedText: 'a\nb\n' },
  { element: '<text:soft-page-break/>', expectedText: 'ab\n' },
  { element: '<text:ruby-text>reading</text:ruby-text>', expectedText: 'ab\n' },
])('$element is read as it is displayed', async ({ element, expectedText }) => {
  expect(await extractBody(`<text:p>a${element}b</text:p>`)).toBe(expectedText);
});

test.each([
  {
    kind: 'footnote',
    xml: '<text:note><text:note-citation>1</text:note-citation><text:p>Aside</text:p></text:note>',
  },
  {
    kind: 'comment',
    xml: '<office:annotation><dc:date>2024-01-01</dc:date><text:p>Aside</text:p></office:annotation>',
  },
  {
    kind: 'text box',
    xml: '<draw:frame><draw:text-box><text:p>Aside</text:p></draw:text-box></draw:frame>',
  },
])('a $kind follows the paragraph in which it is anchored', async ({ xml }) => {
  expect(await extractBody(`<text:p>con${xml}tract</text:p>`)).toBe('contract\nAside\n');
});

test('tracked deletions are left out', async () => {
  const changes =
    '<text:tracked-changes><text:deletion><text:p>old</text:p></text:deletion></text:tracked-changes>';

  expect(await extractBody(`${changes}<text:p>new</text:p>`)).toBe('new\n');
});

test('an encoded picture is not text', async () => {
  const picture = '<draw:frame><office:binary-data>iVBORw0K</office:binary-data></draw:frame>';

  expect(await extractBody(`<text:p>Logo${picture}</text:p>`)).toBe('Logo\n');
});

test('a table row is a line of cells', async () => {
  const cell = '<table:table-cell><text:p>a</text:p></table:table-cell>';

  expect(await extractBody(`<table:table-row>${cell}${cell}</table:table-row>`)).toBe('a\ta\n');
});

test('form controls give their labels and values', async () => {
  const controls = '<form:checkbox form:label="I agree"/><form:text form:current-value="Alice"/>';

  expect(await extractBody(`<office:forms>${controls}</office:forms>`)).toBe('I agree\nAlice\n');
});

test('displayed headers and footers follow the body', async () => {
  const styles = buildOdfXml(
    'office:document-styles',
    `<style:master-page style:name="Standard">
      <style:header><text:p>Acme</text:p></style:header>
      <style:footer style:display="false"><text:p>Unused</text:p></style:footer>
    </style:master-page>`,
  );

  expect(await extractBody('<text:p>Body</text:p>', { 'styles.xml': styles })).toBe('Body\nAcme\n');
});

test('an embedded chart is read', async () => {
  const chart = buildOdfXml(
    'office:document-content',
    '<chart:title><text:p>Sales</text:p></chart:title>',
  );

  expect(
    await extractBody('<draw:object xlink:href="./Object 1"/>', { 'Object 1/content.xml': chart }),
  ).toBe('Sales\n');
});

test('a password-protected document is encrypted', async () => {
  const odt = buildOdfPackage('text', '', {
    'META-INF/manifest.xml': buildOdfXml(
      'manifest:manifest',
      '<manifest:file-entry manifest:full-path="content.xml"><manifest:encryption-data/></manifest:file-entry>',
    ),
    'content.xml': new Uint8Array([0x8f, 0x00, 0xd3]),
  });

  expect(await findSkipReason('a.odt', odt)).toBe('encrypted');
});
