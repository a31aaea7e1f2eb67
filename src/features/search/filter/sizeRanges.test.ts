import { formatSizeTexts, parseSizeRange } from './sizeRanges';

test.each([
  { text: '', expectedBytes: null },
  { text: '0', expectedBytes: 0 },
  { text: ' 2 ', expectedBytes: 2_097_152 },
  { text: '1.5', expectedBytes: 1_572_864 },
  { text: '1,5', expectedBytes: 1_572_864 },
  { text: ',5', expectedBytes: 524_288 },
  { text: '1.', expectedBytes: 1_048_576 },
])('"$text" MB is $expectedBytes bytes', ({ text, expectedBytes }) => {
  expect(parseSizeRange({ min: text, max: '' }).range?.minSizeBytes).toBe(expectedBytes);
});

test.each(['-1', '.', '1.2.3', '1e3', '1 000', 'ten'])('"%s" is an error in its field', (text) => {
  expect(parseSizeRange({ min: '', max: text })).toEqual({
    range: null,
    errors: { max: 'Enter a number, like 2.5' },
  });
});

test.each([
  { max: '1.9', expectedErrors: { max: 'Enter 2 or more' } },
  { max: '2', expectedErrors: {} },
])('with a minimum of 2, a maximum of $max has the errors $expectedErrors', (row) => {
  expect(parseSizeRange({ min: '2', max: row.max }).errors).toEqual(row.expectedErrors);
});

test('a parsed range is shown again as it was typed', () => {
  const texts = { min: '0.1', max: '12.345' };

  const { range } = parseSizeRange(texts);

  expect(range && formatSizeTexts(range)).toEqual(texts);
});
