import { buildOds } from '../../../../test/documents/buildOds';
import { buildOdfPackage, buildOdfXml } from '../../../../test/documents/odfPackage';
import {
  extractPages,
  extractWholeText,
  findSkipReason,
} from '../../../../test/support/extractDocument';

function buildSheet(rowsXml: string): Uint8Array {
  return buildOdfPackage('spreadsheet', `<table:table table:name="Sheet">${rowsXml}</table:table>`);
}

function buildRow(cellsXml: string, repeatCount = 1): string {
  return `<table:table-row table:number-rows-repeated="${repeatCount}">${cellsXml}</table:table-row>`;
}

function buildCell(childrenXml: string, repeatCount = 1): string {
  return `<table:table-cell table:number-columns-repeated="${repeatCount}">${childrenXml}</table:table-cell>`;
}

const TEXT = '<text:p>x</text:p>';

test('each sheet is a page of rows, followed by its name', async () => {
  const ods = buildOds([
    { name: 'Costs', rows: [['Item', 'Cost'], [], [null, 120]] },
    { name: 'Empty', rows: [] },
  ]);

  expect(await extractPages('a.ods', ods)).toEqual([
    { label: 'Costs', text: 'Item\tCost\n\n\t120\n\fCosts\n' },
    { label: 'Empty', text: '\fEmpty\n' },
  ]);
});

test('sheets that span many slices keep all their rows', async () => {
  const rows = Array.from({ length: 1000 }, (_, index) => [index]);
  const ods = buildOds([
    { name: 'A', rows },
    { name: 'B', rows },
  ]);

  expect(await extractPages('a.ods', ods)).toEqual([
    { label: 'A', text: `${rows.join('\n')}\n\fA\n` },
    { label: 'B', text: `${rows.join('\n')}\n\fB\n` },
  ]);
});

test('repeated cells and rows with text are written out', async () => {
  const ods = buildSheet(buildRow(buildCell(TEXT, 2), 2));

  expect(await extractWholeText('a.ods', ods)).toBe('x\tx\nx\tx\n\fSheet\n');
});

test('a million repeated empty rows add no text', async () => {
  const ods = buildSheet(buildRow(buildCell(TEXT)) + buildRow(buildCell('', 16_384), 1_048_575));

  expect(await extractWholeText('a.ods', ods)).toBe('x\n\fSheet\n');
});

test('text repeated past the character limit is too large', async () => {
  const ods = buildSheet(buildRow(buildCell(TEXT, 16_384), 1_048_576));

  expect(await findSkipReason('a.ods', ods)).toBe('too large');
});

test('a covered cell counts as a column', async () => {
  const ods = buildSheet(buildRow(`<table:covered-table-cell/>${buildCell(TEXT)}`));

  expect(await extractWholeText('a.ods', ods)).toBe('\tx\n\fSheet\n');
});

test.each([
  { childrenXml: '<text:p>88.9%</text:p>', expectedText: '88.9%' },
  { childrenXml: '', expectedText: '0.889' },
])(
  'a number cell with the children "$childrenXml" gives $expectedText',
  async ({ childrenXml, expectedText }) => {
    const cell = `<table:table-cell office:value-type="percentage" office:value="0.889">${childrenXml}</table:table-cell>`;

    expect(await extractWholeText('a.ods', buildSheet(buildRow(cell)))).toBe(
      `${expectedText}\n\fSheet\n`,
    );
  },
);

test('a comment is a note, not part of its cell', async () => {
  const comment = '<office:annotation><text:p>Check</text:p></office:annotation>';
  const ods = buildSheet(buildRow(buildCell(comment + TEXT)));

  expect(await extractWholeText('a.ods', ods)).toBe('x\n\fSheet\n\fCheck\n');
});

test('a table inside a shape is not a sheet', async () => {
  const shape = `<draw:frame><table:table>${buildRow(buildCell(TEXT))}</table:table></draw:frame>`;

  expect(await extractPages('a.ods', buildSheet(shape))).toEqual([
    { label: 'Sheet', text: '\fSheet\n\fx\n' },
  ]);
});

test('a sheet has the footer of its page style', async () => {
  const ods = buildOdfPackage(
    'spreadsheet',
    `<style:style style:name="ta1" style:master-page-name="Report"/>
    <table:table table:name="Sheet" table:style-name="ta1"/>`,
    {
      'styles.xml': buildOdfXml(
        'office:document-styles',
        '<style:master-page style:name="Report"><style:footer><text:p>Acme</text:p></style:footer></style:master-page>',
      ),
    },
  );

  expect(await extractWholeText('a.ods', ods)).toBe('\fSheet\n\fAcme\n');
});
