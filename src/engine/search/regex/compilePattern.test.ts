import { buildPatternQuery } from '../../../../test/support/searchPattern';
import { compilePattern } from './compilePattern';

function getCompileError(text: string): unknown {
  try {
    compilePattern(buildPatternQuery(text));
    return null;
  } catch (error) {
    return error;
  }
}

test.each([
  { text: 'x[abc', regexReason: 'missing-closing-bracket', offset: 1, fragment: '[abc' },
  { text: '(a)(b[)]', regexReason: 'missing-closing-parenthesis', offset: 3, fragment: '(' },
  { text: '\\(a)b', regexReason: 'missing-opening-parenthesis', offset: 3, fragment: ')' },
  { text: 'z-a[z-a]', regexReason: 'invalid-range', offset: 4, fragment: 'z-a' },
  { text: '\\w\\y\\\\y', regexReason: 'invalid-escape', offset: 2, fragment: '\\y' },
  { text: '\\d\\', regexReason: 'invalid-escape', offset: 2, fragment: '\\' },
  { text: '*.pdf.*', regexReason: 'invalid-repetition', offset: 0, fragment: '*' },
  { text: 'c++', regexReason: 'invalid-repetition', offset: 1, fragment: '++' },
  { text: 'a{1001}', regexReason: 'invalid-repetition', offset: 1, fragment: '{1001}' },
  { text: 'a(?=b)', regexReason: 'lookaround', offset: 1, fragment: '(?=' },
  { text: '(?<!a)b', regexReason: 'lookaround', offset: 0, fragment: '(?<!' },
  { text: '(a)\\1', regexReason: 'backreference', offset: 3, fragment: '\\1' },
  { text: '(?<n>a)\\k<n>', regexReason: 'backreference', offset: 7, fragment: '\\k' },
  { text: 'a(?>b)', regexReason: 'other', offset: 1, fragment: '(?>' },
])('$text is rejected as $regexReason at offset $offset', ({ text, ...details }) => {
  expect(getCompileError(text)).toMatchObject({ code: 'invalid-regex', details });
});

test.each([
  { description: 'a long group repeated 1,000 times', text: `(${'ab'.repeat(400)}){1000}` },
  { description: '51 Unicode classes', text: '\\w'.repeat(51) },
])('a pattern with $description is too complex', ({ text }) => {
  expect(getCompileError(text)).toMatchObject({ details: { regexReason: 'too-complex' } });
});

test('the 33rd nested group is rejected', () => {
  const text = `${'('.repeat(33)}a${')'.repeat(33)}`;

  expect(getCompileError(text)).toMatchObject({
    code: 'nesting-too-deep',
    details: { offset: 32 },
  });
});

test.each(['[(?=]', '\\(?=', '\\\\1', '\\Q(?=\\1', '[]a]', '[\\w-.]', '.{0,1000}a.{0,1000}'])(
  '%s is valid',
  (text) => {
    expect(getCompileError(text)).toBeNull();
  },
);
