import fc from 'fast-check';

import { createGridBuffer } from '../createGridBuffer';
import { createXmlParser } from '../xml/createXmlParser';
import type { XmlFilter } from '../xml/createXmlWriter';
import { createCellRules } from './createCellRules';
import { filterSheetXml } from './filterSheetXml';

const SHEET_URI = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const WORKBOOK = { sheets: [], sharedStrings: [], formatCodes: [], isEpoch1904: false };

function generateCell(cellReference: string): fc.Arbitrary<string> {
  const cell = fc.tuple(
    fc.constantFrom('<c', `<c r="${cellReference}"`),
    fc.constantFrom('', ' s="1"'),
    fc.constantFrom(
      '/>',
      '><v>7</v></c>',
      '><f>A1&gt;2</f><v>8</v></c>',
      '><f t="shared" si="0"/><v>9</v></c>',
      '><is><t><![CDATA[<f>text</f>]]></t></is></c>',
    ),
  );
  return fc.option(cell).map((parts) => parts?.join('') ?? '');
}

function generateRow(rowNumber: number): fc.Arbitrary<string> {
  return fc
    .tuple(
      fc.constantFrom('<row', `<row r="${rowNumber}"`),
      fc.constantFrom('>', ' spans="1:4" note="a > b">', ' xmlns="urn:other">'),
      ...['A', 'B', 'C', 'D'].map((column) => generateCell(`${column}${rowNumber}`)),
    )
    .map((parts) => `${parts.join('')}</row>`);
}

function readGrid(slices: readonly string[], filterXml?: XmlFilter): string {
  const grid = createGridBuffer();
  const parser = createXmlParser(createCellRules(grid, WORKBOOK), filterXml);
  slices.forEach((slice) => parser.write(slice));
  parser.end();
  return grid.takeText();
}

test('a row keeps only its number and its values', () => {
  const xml = '<row r="1" ht="18"><c r="A1" s="2"/><c r="B1"><f>3+4</f><v>7</v></c></row>';

  expect(filterSheetXml(xml)).toBe('<row r="1"><c r="B1"><v>7</v></c></row>');
});

test('a filtered sheet gives the same grid as an unfiltered one', () => {
  const sheet = fc
    .tuple(generateRow(1), generateRow(4))
    .map((rows) => `<sheetData xmlns="${SHEET_URI}">${rows.join('')}</sheetData>`);

  fc.assert(
    fc.property(sheet, fc.nat({ max: 400 }), (xml, offset) => {
      const slices = [xml.slice(0, offset), xml.slice(offset)];

      expect(readGrid(slices, filterSheetXml)).toBe(readGrid([xml]));
    }),
    { seed: 1, numRuns: 500 },
  );
});
