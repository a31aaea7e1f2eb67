import {
  buildDocx,
  buildDocxFromXml,
  buildWordParagraph,
  buildWordRun,
} from '../../../../test/documents/buildDocx';
import { editEachPart, editZip } from '../../../../test/documents/buildZip';
import { buildChartPart, buildSmartArtParts } from '../../../../test/documents/ooxmlGraphics';
import { buildPartXml, type OoxmlPart } from '../../../../test/documents/ooxmlPackage';
import { extractWholeText } from '../../../../test/support/extractDocument';

function extractBody(bodyXml: string, relatedParts?: readonly OoxmlPart[]): Promise<string> {
  return extractWholeText('a.docx', buildDocxFromXml(bodyXml, relatedParts));
}

function extractParagraph(...childrenXml: string[]): Promise<string> {
  return extractBody(`<w:p>${childrenXml.join('\n')}</w:p>`);
}

function buildStoryPart(
  relationshipType: string,
  text: string,
  name = 'word/story.xml',
): OoxmlPart {
  return { name, relationshipType, content: buildPartXml('w:hdr', buildWordParagraph(text)) };
}

function buildField(codeXml: string, result: string): string {
  return `<w:r><w:fldChar w:fldCharType="begin"/></w:r>${codeXml}
    <w:r><w:fldChar w:fldCharType="separate"/></w:r>${buildWordRun(result)}
    <w:r><w:fldChar w:fldCharType="end"/></w:r>`;
}

describe('paragraphs', () => {
  test('each paragraph with text is a line', async () => {
    expect(await extractWholeText('a.docx', buildDocx(['One', '', 'Two']))).toBe('One\nTwo\n');
  });

  test('a word split across runs is whole', async () => {
    expect(
      await extractParagraph(buildWordRun('con'), '<w:proofErr/>', buildWordRun('tract')),
    ).toBe('contract\n');
  });

  test.each([
    { element: '<w:tab/>', expectedText: 'a\tb\n' },
    { element: '<w:br/>', expectedText: 'a\nb\n' },
    { element: '<w:drawing><wp:inline/></w:drawing>', expectedText: 'a b\n' },
    { element: '<w:drawing><wp:anchor/></w:drawing>', expectedText: 'ab\n' },
    { element: '<w:noBreakHyphen/>', expectedText: 'a-b\n' },
    { element: '<w:softHyphen/>', expectedText: 'ab\n' },
    { element: '<w:sym w:font="Symbol" w:char="F06D"/>', expectedText: 'aμb\n' },
    { element: '<w:sym w:font="Symbol" w:char="F0B1"/>', expectedText: 'a±b\n' },
    { element: '<w:sym w:font="Symbol" w:char="F0F2"/>', expectedText: 'a∫b\n' },
    { element: '<w:sym w:font="Wingdings" w:char="F04A"/>', expectedText: 'a b\n' },
  ])('$element is read as it is displayed', async ({ element, expectedText }) => {
    expect(await extractParagraph(`<w:r><w:t>a</w:t>${element}<w:t>b</w:t></w:r>`)).toBe(
      expectedText,
    );
  });

  test('a tab stop is not a tab', async () => {
    const tabStop = '<w:pPr><w:tabs><w:tab w:pos="720"/></w:tabs></w:pPr>';

    expect(await extractParagraph(tabStop, buildWordRun('Text'))).toBe('Text\n');
  });

  test.each(['w:ins', 'w:moveTo', 'w:hyperlink', 'w:sdtContent', 'w:smartTag', 'w:fldSimple'])(
    'text inside %s is read',
    async (name) => {
      expect(await extractParagraph(`<${name}>${buildWordRun('Text')}</${name}>`)).toBe('Text\n');
    },
  );

  test.each(['w:del', 'w:moveFrom', 'w:rt'])('text inside %s is left out', async (name) => {
    const element = `<${name} w:id="1">${buildWordRun('old')}</${name}>`;

    expect(await extractParagraph(element, buildWordRun('new'))).toBe('new\n');
  });

  test('a field gives its result and not its code', async () => {
    const field = buildField('<w:r><w:instrText>DATE</w:instrText></w:r>', '1 May');

    expect(await extractParagraph(field)).toBe('1 May\n');
  });

  test('the result of a field inside the code of another is left out', async () => {
    expect(await extractParagraph(buildField(buildField('', 'female'), 'Dear Madam'))).toBe(
      'Dear Madam\n',
    );
  });

  test('a field that is never closed does not hide the next paragraph', async () => {
    const unclosedField = '<w:p><w:r><w:fldChar w:fldCharType="begin"/></w:r></w:p>';

    expect(await extractBody(unclosedField + buildWordParagraph('Text'))).toBe('Text\n');
  });

  test('a drop-down field gives its selected entry', async () => {
    const dropDown =
      '<w:ddList><w:result w:val="1"/><w:listEntry w:val="No"/><w:listEntry w:val="Yes"/></w:ddList>';

    expect(await extractParagraph(dropDown)).toBe('Yes\n');
  });

  test('the parts of an equation are separate words', async () => {
    const fraction = `<m:oMath><m:f>
      <m:num><m:r><m:t>distance</m:t></m:r></m:num><m:den><m:r><m:t>time</m:t></m:r></m:den>
    </m:f></m:oMath>`;

    expect(await extractParagraph(fraction)).toBe('distance time\n');
  });

  test('a table row is a line of cells', async () => {
    const row = `<w:tr><w:tc>${buildWordParagraph('a')}</w:tc><w:tc>${buildWordParagraph('b')}</w:tc></w:tr>`;

    expect(await extractBody(`<w:tbl>${row}${row}</w:tbl>`)).toBe('a\tb\na\tb\n');
  });
});

describe('shapes', () => {
  const textBox = `<w:txbxContent>${buildWordParagraph('Box')}</w:txbxContent>`;

  test('a text box with a fallback copy is read once', async () => {
    const alternatives = `<mc:AlternateContent>
      <mc:Choice Requires="wps">${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback>
    </mc:AlternateContent>`;

    expect(await extractParagraph(alternatives)).toBe('Box\n');
  });

  test('a text box does not split the word in which it is anchored', async () => {
    expect(await extractParagraph(buildWordRun('con'), textBox, buildWordRun('tract'))).toBe(
      'contract\nBox\n',
    );
  });

  test('a watermark is read', async () => {
    expect(await extractParagraph('<v:shape><v:textpath string="DRAFT"/></v:shape>')).toBe(
      'DRAFT\n',
    );
  });

  test('SmartArt is read once', async () => {
    expect(await extractBody('', buildSmartArtParts('Director'))).toBe('Director\n');
  });

  test('a chart gives its title and each category once, and no plotted values', async () => {
    const series = `<c:ser>
      <c:cat><c:strRef><c:f>Sheet1!A2</c:f><c:strCache><c:pt><c:v>March</c:v></c:pt></c:strCache></c:strRef></c:cat>
      <c:val><c:numLit><c:pt><c:v>4.3</c:v></c:pt></c:numLit></c:val>
    </c:ser>`;

    expect(await extractBody('', [buildChartPart('Sales', series + series)])).toBe(
      'Sales\nMarch\n',
    );
  });

  test.each([
    { format: '', expectedText: '48,213\n' },
    { format: '<c:numFmt formatCode="0.0" sourceLinked="1"/>', expectedText: '48,213\n' },
    { format: '<c:numFmt formatCode="0.0" sourceLinked="0"/>', expectedText: '48213.0\n' },
  ])(
    'a data label with the format $format displays $expectedText',
    async ({ format, expectedText }) => {
      const series = `<c:ser><c:dLbls>${format}<c:showVal val="1"/></c:dLbls><c:val><c:numLit>
      <c:formatCode>#,##0</c:formatCode><c:pt><c:v>48213</c:v></c:pt>
    </c:numLit></c:val></c:ser>`;

      expect(await extractBody('', [buildChartPart('', series)])).toBe(expectedText);
    },
  );

  test('a date category of a chart is formatted', async () => {
    const series = `<c:ser><c:cat><c:numLit>
      <c:formatCode>mmm yyyy</c:formatCode><c:pt><c:v>45000</c:v></c:pt>
    </c:numLit></c:cat></c:ser>`;

    expect(await extractBody('', [buildChartPart('', series)])).toBe('Mar 2023\n');
  });
});

describe('parts', () => {
  test.each(['header', 'footer', 'footnotes', 'endnotes', 'comments'])(
    'a %s part follows the body',
    async (type) => {
      expect(await extractBody(buildWordParagraph('Body'), [buildStoryPart(type, 'More')])).toBe(
        'Body\nMore\n',
      );
    },
  );

  test('a header that several sections repeat is read once', async () => {
    const headers = ['word/h1.xml', 'word/h2.xml'].map((name) =>
      buildStoryPart('header', 'Acme', name),
    );

    expect(await extractBody('', headers)).toBe('Acme\n');
  });

  test.each([
    { name: 'import.html', content: '<title>Export</title><p>Caf&eacute;</p>' },
    { name: 'import.txt', content: 'Café' },
    {
      name: 'import.mht',
      content: [
        'Content-Type: multipart/related; boundary="B"',
        '',
        '--B',
        'Content-Type: text/html',
        'Content-Transfer-Encoding: quoted-printable',
        '',
        '<p id=3D"a">Ca=',
        'f=C3=A9</p>',
        '--B--',
      ].join('\r\n'),
    },
    {
      name: 'import.mhtml',
      content: 'Content-Type: text/html\nContent-Transfer-Encoding: base64\n\nQ2Fmw6k=',
    },
  ])('the altChunk $name is read', async ({ name, content }) => {
    expect(
      await extractBody('<w:altChunk r:id="rId1"/>', [
        { name, relationshipType: 'aFChunk', content },
      ]),
    ).toBe('Café\n');
  });

  test('a relationship to a missing part is ignored', async () => {
    const docx = buildDocxFromXml(buildWordParagraph('Body'), [buildStoryPart('header', 'Acme')]);

    const editedDocx = editEachPart(docx, (xml) => xml.replace('story.xml', 'missing.xml'));

    expect(await extractWholeText('a.docx', editedDocx)).toBe('Body\n');
  });

  test.each([
    { target: 'word/document2.xml', partName: 'word/document2.xml' },
    { target: './Word/Main.XML', partName: 'word/main.xml' },
    { target: 'my%20text.xml', partName: 'my text.xml' },
    { target: '/text/main.xml', partName: 'text\\main.xml' },
  ])('the target $target leads to the main part $partName', async ({ target, partName }) => {
    const docx = editZip(buildDocx(['Text']), (parts) => ({
      '_rels/.rels': parts['_rels/.rels']?.replace('/word/document.xml', target) ?? '',
      [partName]: parts['word/document.xml'] ?? '',
    }));

    expect(await extractWholeText('a.docx', docx)).toBe('Text\n');
  });

  test('Strict OOXML is read', async () => {
    const docx = editEachPart(buildDocx(['Text']), (xml) =>
      xml.replace(
        /schemas\.openxmlformats\.org\/(wordprocessingml|officeDocument)\/2006/g,
        'purl.oclc.org/ooxml/$1',
      ),
    );

    expect(await extractWholeText('a.docx', docx)).toBe('Text\n');
  });

  test('XML in UTF-16 is read', async () => {
    const docx = editEachPart(buildDocx(['Café']), (xml) =>
      Buffer.from(`\uFEFF${xml.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
    );

    expect(await extractWholeText('a.docx', docx)).toBe('Café\n');
  });
});
