import { findHermesViolations } from './findHermesViolations';

test.each([
  'new TextDecoder().decode(new Uint8Array(1));',
  'let element: HTMLElement;',
  'const document = { title: "" }; document.title;',
  'const View = () => <View />;',
])('%s is accepted', (text) => {
  expect(findHermesViolations({ path: 'src/example.tsx', text })).toEqual([]);
});

test.each([
  { text: 'Buffer.from("a");', expectedCause: 'Buffer' },
  { text: 'document.title;', expectedCause: 'document' },
  { text: 'WebAssembly.validate;', expectedCause: 'WebAssembly' },
  { text: 'new SharedArrayBuffer(1);', expectedCause: 'SharedArrayBuffer' },
  { text: '[2, 1].toSorted();', expectedCause: 'toSorted' },
  { text: 'new Intl.Segmenter();', expectedCause: 'Intl.Segmenter' },
  { text: '/a/v.test("a");', expectedCause: 'regular expression flag' },
])('$text is a violation', ({ text, expectedCause }) => {
  expect(findHermesViolations({ path: 'src/example.ts', text })).toEqual([
    expect.stringContaining(expectedCause),
  ]);
});
