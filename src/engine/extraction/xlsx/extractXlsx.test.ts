import { buildXlsx, buildXlsxFromXml } from '../../../../test/documents/buildXlsx';
import { buildChartPart } from '../../../../test/documents/ooxmlGraphics';
import {
  buildDrawingParagraph,
  buildPartXml,
  type OoxmlPart,
} from '../../../../test/documents/ooxmlPackage';
import { escapeXml } from '../../../../test/documents/xml';
import { extractPages, extractWholeText } from '../../../../test/support/extractDocument';

const SHEET_NAME_LINE = '\fSheet\n';

/** Returns the text before the sheet's name. */
async function extractRows(rowsXml: string, options?: Parameters<typeof buildXlsxFromXml>[1]) {
  const xlsx = buildXlsxFromXml(
    [{ name: 'Sheet', xml: `<sheetData>${rowsXml}</sheetData>` }],
    options,
  );
  return (await extractWholeText('a.xlsx', xlsx)).split(SHEET_NAME_LINE)[0];
}

/** Returns the text after the sheet's name. */
async function extractNotes(xml: string, relatedParts: readonly OoxmlPart[] = []) {
  const xlsx = buildXlsxFromXml([{ name: 'Sheet', xml, relatedParts }]);
  return (await extractWholeText('a.xlsx', xlsx)).split(SHEET_NAME_LINE)[1];
}

/** Cell style 1 has `format`, which is a built-in ID or a format code. */
function buildStylesPart(format: number | string): OoxmlPart {
  return {
    name: 'xl/styles.xml',
    relationshipType: 'styles',
    content: buildPartXml(
      'styleSheet',
      `<numFmts><numFmt numFmtId="164" formatCode="${escapeXml(String(format))}"/></numFmts>
      <cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="${typeof format === 'number' ? format : 164}"/></cellXfs>`,
    ),
  };
}

function buildCommentsPart(text: string): OoxmlPart {
  return {
    name: 'xl/comments1.xml',
    relationshipType: 'comments',
    content: buildPartXml(
      'comments',
      `<commentList><comment ref="A1"><text><r><t>${text}</t></r></text></comment></commentList>`,
    ),
  };
}

describe('layout', () => {
  test('each sheet is a page of rows, followed by its name', async () => {
    const xlsx = buildXlsx([
      {
        name: 'R&D',
        rows: [
          ['Item', 'Cost'],
          ['Desk', 120],
        ],
      },
      { name: 'Empty', rows: [] },
    ]);

    expect(await extractPages('a.xlsx', xlsx)).toEqual([
      { label: 'R&D', text: 'Item\tCost\nDesk\t120\n\fR&D\n' },
      { label: 'Empty', text: '\fEmpty\n' },
    ]);
  });

  test('a cell keeps its row and column', async () => {
    expect(await extractRows('<row r="3"><c r="AB3"><v>7</v></c></row>')).toBe(
      `\n\n${'\t'.repeat(27)}7\n`,
    );
  });

  test('gaps are capped at 10,000 rows and 256 cells', async () => {
    const rows = await extractRows('<row r="1048576"><c r="XFD1048576"><v>7</v></c></row>');

    expect(rows).toBe(`${'\n'.repeat(10_000)}${'\t'.repeat(256)}7\n`);
  });

  test('a line break or a tab inside a cell becomes a space', async () => {
    expect(await extractRows('<row><c t="str"><v>a_x000D_\nb\tc</v></c></row>')).toBe('a b c\n');
  });
});

describe('cells', () => {
  test('a shared string joins its runs and leaves out phonetic ones', async () => {
    const sharedStrings = {
      name: 'xl/strings.xml',
      relationshipType: 'sharedStrings',
      content: buildPartXml(
        'sst',
        '<si/><si><r><t>東</t></r><r><t>京</t></r><rPh><t>トウキョウ</t></rPh></si>',
      ),
    };

    expect(
      await extractRows('<row><c t="s"><v>1</v></c></row>', { relatedParts: [sharedStrings] }),
    ).toBe('東京\n');
  });

  test.each([
    { cell: '<c><f>SUM(B1:B9)</f><v>45</v></c>', expectedText: '45' },
    { cell: '<c t="b"><v>1</v></c>', expectedText: 'TRUE' },
    { cell: '<c t="e"><v>#DIV/0!</v></c>', expectedText: '#DIV/0!' },
    { cell: '<c t="inlineStr"><is><t>_x005F_x0041_</t></is></c>', expectedText: '_x0041_' },
  ])('$cell displays $expectedText', async ({ cell, expectedText }) => {
    expect(await extractRows(`<row>${cell}</row>`)).toBe(`${expectedText}\n`);
  });

  test.each([
    { value: '15000', format: 3, expectedText: '15,000' },
    { value: '0.889', format: '0.0%', expectedText: '88.9%' },
    { value: '1234.5', format: '"$"#,##0.00_)', expectedText: '$1,234.50' },
    { value: '45000', format: 14, expectedText: '3/15/2023' },
    { value: '45000.75', format: 'd mmmm yyyy h:mm', expectedText: '15 March 2023 18:00' },
    { value: '0.30000000000000004', format: 0, expectedText: '0.3' },
    { value: '4111111111111111', format: 0, expectedText: '4111111111111111' },
    { value: '4111111111111111', format: 1, expectedText: '4111111111111111' },
    { value: '4.111111111111111E15', format: 0, expectedText: '4111111111111111' },
    { value: '9.40011189922E+21', format: 0, expectedText: '9400111899220000000000' },
    { value: '1.2E-7', format: 0, expectedText: '0.00000012' },
    { value: '123456789012', format: '[$-409]General_)', expectedText: '123456789012' },
    { value: '6222021234567890123', format: '0_ ', expectedText: '6222021234567890123' },
    { value: '2345.5', format: '#,##0.00 [$€-407]', expectedText: '2,345.50 €' },
    { value: '1.23456789012E+17', format: 49, expectedText: '123456789012000000' },
    { value: '12.5', format: '0;0;0;0;0;[', expectedText: '12.5' },
  ])('$value in format $format displays $expectedText', async ({ value, format, expectedText }) => {
    const rows = await extractRows(`<row><c s="1"><v>${value}</v></c></row>`, {
      relatedParts: [buildStylesPart(format)],
    });

    expect(rows).toBe(`${expectedText}\n`);
  });

  test('the same number is displayed in the format of each cell', async () => {
    const rows = await extractRows('<row><c><v>1</v></c><c s="1"><v>1</v></c></row>', {
      relatedParts: [buildStylesPart('0%')],
    });

    expect(rows).toBe('1\t100%\n');
  });

  test('dates count from 1904 if the workbook says so', async () => {
    const rows = await extractRows('<row><c s="1"><v>1</v></c></row>', {
      isEpoch1904: true,
      relatedParts: [buildStylesPart('yyyy-mm-dd')],
    });

    expect(rows).toBe('1904-01-02\n');
  });

  test('an ISO 8601 date is formatted', async () => {
    const rows = await extractRows('<row><c t="d" s="1"><v>2023-03-15T18:30:00</v></c></row>', {
      relatedParts: [buildStylesPart(22)],
    });

    expect(rows).toBe('3/15/2023 18:30\n');
  });
});

describe('text outside cells', () => {
  test('each line of a comment is a note', async () => {
    expect(await extractNotes('', [buildCommentsPart('Ann:\nCheck')])).toBe('\fAnn:\n\fCheck\n');
  });

  test('a comment thread replaces its copy for older versions', async () => {
    const thread = {
      name: 'xl/threadedComments/threadedComment1.xml',
      relationshipType: 'threadedComment',
      content: `<ThreadedComments xmlns="http://schemas.microsoft.com/office/spreadsheetml/2018/threadedcomments">
        <threadedComment ref="A1"><text>Approved</text></threadedComment>
      </ThreadedComments>`,
    };

    expect(await extractNotes('', [buildCommentsPart('[Threaded comment] Approved'), thread])).toBe(
      '\fApproved\n',
    );
  });

  test('text boxes and charts are notes', async () => {
    const drawing = {
      name: 'xl/drawings/drawing1.xml',
      relationshipType: 'drawing',
      content: buildPartXml('xdr:wsDr', `<xdr:txBody>${buildDrawingParagraph('Box')}</xdr:txBody>`),
      relatedParts: [buildChartPart('Sales')],
    };

    expect(await extractNotes('', [drawing])).toBe('\fBox\n\fSales\n');
  });

  test('a header loses its formatting codes', async () => {
    const header = escapeXml('&L&"Arial,Bold"&12R&&D&C&KFF0000Con&Bfidential&R&P');

    expect(
      await extractNotes(`<headerFooter><oddHeader>${header}</oddHeader></headerFooter>`),
    ).toBe('\fR&D\n\fConfidential\n');
  });
});
