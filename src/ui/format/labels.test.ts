import { formatBadgeLabel, formatPageLabel, joinDetails } from './labels';

test('absent details leave no separator', () => {
  expect(joinDetails('Grep', null, '', false, 'Match case')).toBe('Grep · Match case');
});

test.each([
  { pageKind: 'slide', pageCount: undefined, expected: 'Slide 3' },
  { pageKind: 'page', pageCount: 1200, expected: 'Page 3 of 1,200' },
] as const)('a page label is "$expected"', ({ pageKind, pageCount, expected }) => {
  expect(formatPageLabel(pageKind, 3, pageCount)).toBe(expected);
});

test.each([
  { fileName: 'Letter.DOCX', expected: 'DOC' },
  { fileName: 'book.epub', expected: 'EPUB' },
  { fileName: 'README', expected: 'FILE' },
  { fileName: 'a.constructor', expected: 'FILE' },
])('the badge of $fileName is $expected', ({ fileName, expected }) => {
  expect(formatBadgeLabel(fileName)).toBe(expected);
});
