import { FORMATS, getFileType } from './formatRegistry';

test.each([
  { fileName: 'Report.PDF', expectedType: 'pdf' },
  { fileName: 'macros.docm', expectedType: 'word' },
  { fileName: 'budget.ods', expectedType: 'excel' },
  { fileName: 'export.csv', expectedType: 'excel' },
  { fileName: 'talk.odp', expectedType: 'powerpoint' },
  { fileName: 'main.test.ts', expectedType: 'code' },
  { fileName: 'README', expectedType: 'text' },
  { fileName: 'Makefile', expectedType: 'text' },
  { fileName: 'photo.jpg', expectedType: 'other' },
  { fileName: 'a.constructor', expectedType: 'other' },
])('$fileName has the type $expectedType', ({ fileName, expectedType }) => {
  expect(getFileType(fileName)).toBe(expectedType);
});

test('no extension belongs to two formats', () => {
  const extensions = FORMATS.flatMap((format) => format.extensions);

  expect([...new Set(extensions)]).toEqual(extensions);
});
