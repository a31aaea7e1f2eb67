import { isRightToLeft, splitByHighlights } from './textSegments';

test('ranges are clipped to the text and keep their indexes', () => {
  const highlights = [
    { start: -9, end: -4 },
    { start: -2, end: 2 },
    { start: 4, end: 9 },
    { start: 12, end: 14 },
  ];

  expect(splitByHighlights('abcdef', highlights)).toEqual([
    { text: 'ab', startOffset: 0, highlightIndex: 1 },
    { text: 'cd', startOffset: 2, highlightIndex: null },
    { text: 'ef', startOffset: 4, highlightIndex: 2 },
  ]);
});

test.each([
  { text: '…12 שלום world', expected: true },
  { text: 'مرحبا', expected: true },
  { text: 'hello שלום', expected: false },
  { text: '123', expected: false },
])('isRightToLeft is $expected for "$text"', ({ text, expected }) => {
  expect(isRightToLeft(text)).toBe(expected);
});
