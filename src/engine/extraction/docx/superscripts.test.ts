import { buildDocxFromXml, buildWordRun } from '../../../../test/documents/buildDocx';
import { extractWholeText } from '../../../../test/support/extractDocument';

function buildAlignedRun(text: string, alignment = 'superscript'): string {
  return `<w:r><w:rPr><w:vertAlign w:val="${alignment}"/></w:rPr><w:t>${text}</w:t></w:r>`;
}

test.each([
  {
    rule: 'a typed footnote marker is not part of its word',
    runs: [buildWordRun('liabili'), buildWordRun('ty'), buildAlignedRun('2')],
    expectedText: 'liability 2\n',
  },
  {
    rule: 'an exponent is part of its unit',
    runs: [buildWordRun('5 km'), buildAlignedRun('2')],
    expectedText: '5 km2\n',
  },
  {
    rule: 'a subscript is part of its word',
    runs: [buildWordRun('NaHCO'), buildAlignedRun('3', 'subscript')],
    expectedText: 'NaHCO3\n',
  },
  {
    rule: 'a superscript word that is split across runs is whole',
    runs: [buildAlignedRun('con'), buildAlignedRun('tract')],
    expectedText: 'contract\n',
  },
  {
    rule: 'an empty superscript run does not split a word',
    runs: [buildWordRun('con'), buildAlignedRun(''), buildWordRun('tract')],
    expectedText: 'contract\n',
  },
])('$rule', async ({ runs, expectedText }) => {
  const docx = buildDocxFromXml(`<w:p>${runs.join('')}</w:p>`);

  expect(await extractWholeText('a.docx', docx)).toBe(expectedText);
});
