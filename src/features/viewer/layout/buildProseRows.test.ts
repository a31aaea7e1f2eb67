import { buildProseRows, MAX_PROSE_ROW_LENGTH } from './buildProseRows';
import { createSpan, removeHiddenCharacters } from './textSpans';

const FULL_LINE = 'the river runs past the old mill and on through the meadow';
const JAPANESE_LINE = '川は古い水車小屋のそばを流れて草原を抜けていき';

function listRowTexts(lines: readonly string[], minWrapColumnCount: number | null = 30): string[] {
  const rows = buildProseRows(createSpan(0, lines.join('\n')), minWrapColumnCount);
  return rows.map((row) => removeHiddenCharacters(row.text));
}

test.each([
  {
    kind: 'a triple-length line',
    lines: [FULL_LINE, FULL_LINE.repeat(3), 'to the sea.'],
    separator: ' ',
  },
  { kind: 'a lowercase word', lines: [FULL_LINE, 'to the sea.'], separator: ' ' },
  {
    kind: 'a name',
    lines: [FULL_LINE, FULL_LINE, FULL_LINE, FULL_LINE, 'Anna owns.'],
    separator: ' ',
  },
  {
    kind: 'Japanese',
    lines: [JAPANESE_LINE, JAPANESE_LINE, JAPANESE_LINE, 'ます。'],
    separator: '',
  },
])('hard-wrapped lines that continue with $kind are joined', ({ lines, separator }) => {
  expect(listRowTexts(lines)).toEqual([lines.join(separator)]);
});

test.each([
  { kind: 'a heading', lines: ['The river', FULL_LINE] },
  { kind: 'list items', lines: [`- ${FULL_LINE}`, `- ${FULL_LINE}`, `a) ${FULL_LINE}`] },
  {
    kind: 'log entries',
    lines: ['09:01', '09:02', '09:03', '09:04'].map((time) => `${time} ${FULL_LINE}`),
  },
  { kind: 'table rows', lines: [`one\t${FULL_LINE}`, `two\t${FULL_LINE}`] },
])('the line breaks of $kind are kept', ({ lines }) => {
  expect(listRowTexts(lines)).toEqual(lines);
});

test('a tab after a bullet becomes a space, and one between cells stays', () => {
  expect(listRowTexts(['•\tRent\t$\t1,850'])).toEqual(['• Rent\t$ 1,850']);
});

test('a format without hard wrapping keeps all line breaks', () => {
  expect(listRowTexts([FULL_LINE, FULL_LINE], null)).toEqual([FULL_LINE, FULL_LINE]);
});

test('short lines are separated by a gap only at a blank line', () => {
  const rows = buildProseRows(createSpan(0, 'Milk\nEggs\n\n\nSoap'), null);

  expect(rows.map((row) => row.hasGapAfter)).toEqual([false, true, false]);
});

test.each([
  { boundary: 'a sentence', unit: 'The river runs past the mill. ' },
  { boundary: 'a word', unit: 'meadow ' },
  { boundary: 'a whole character', unit: '😀\uFE0F' },
])('a long paragraph is cut after $boundary', ({ unit }) => {
  const texts = listRowTexts([`A ${unit.repeat(MAX_PROSE_ROW_LENGTH)}`]);

  expect(texts.length).toBeGreaterThan(1);
  expect(texts.slice(0, -1).filter((text) => !text.endsWith(unit))).toEqual([]);
});
