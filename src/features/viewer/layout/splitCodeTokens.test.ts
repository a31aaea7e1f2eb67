import { splitCodeTokens } from './splitCodeTokens';
import { createSpan } from './textSpans';

test.each([
  { fileName: 'a.ts', line: 'return iffy;', expectedMarkup: '<keyword:return> iffy;' },
  {
    fileName: 'a.ts',
    line: 'get("http://a") // if',
    expectedMarkup: 'get(<string:"http://a">) <comment:// if>',
  },
  { fileName: 'a.py', line: 'a // b # half', expectedMarkup: 'a // b<comment: # half>' },
  { fileName: 'a.xml', line: 'if "this"', expectedMarkup: 'if "this"' },
])('$line in $fileName is split as $expectedMarkup', ({ fileName, line, expectedMarkup }) => {
  const tokens = splitCodeTokens(createSpan(0, line), fileName);

  expect(tokens.map(({ kind, text }) => (kind ? `<${kind}:${text}>` : text)).join('')).toBe(
    expectedMarkup,
  );
});
