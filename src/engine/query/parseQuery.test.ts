import { parseQuery, type WordQuery } from './parseQuery';

function getParseError(text: string, syntax: WordQuery['syntax'], maxTokenGap = 5): unknown {
  try {
    parseQuery({ text, syntax, caseSensitive: false, maxTokenGap });
    return null;
  } catch (error) {
    return error;
  }
}

test.each([
  { text: 'a AND', offset: 2, fragment: 'AND', side: 'after' },
  { text: 'OR a', offset: 0, fragment: 'OR', side: 'before' },
  { text: 'a OR AND b', offset: 2, fragment: 'OR', side: 'after' },
  { text: '(a NOT) b', offset: 3, fragment: 'NOT', side: 'after' },
  { text: 'a ()', offset: 2, fragment: '(', side: 'after' },
  { text: 'a AND ""', offset: 2, fragment: 'AND', side: 'after' },
])('$text lacks an operand $side $fragment', ({ text, ...details }) => {
  expect(getParseError(text, 'logical')).toMatchObject({ code: 'missing-operand', details });
});

test.each([
  { text: 'a (b OR (c)', code: 'missing-closing-parenthesis', offset: 2 },
  { text: '(', code: 'missing-closing-parenthesis', offset: 0 },
  { text: 'a OR b) c', code: 'missing-opening-parenthesis', offset: 6 },
  { text: ')', code: 'missing-opening-parenthesis', offset: 0 },
  { text: 'a “b c', code: 'missing-closing-quote', offset: 2 },
])('$text is rejected with $code at offset $offset', ({ text, code, offset }) => {
  expect(getParseError(text, 'logical')).toMatchObject({ code, details: { offset } });
});

test('32 levels of nesting are accepted', () => {
  expect(getParseError(`${'('.repeat(32)}a${')'.repeat(32)}`, 'logical')).toBeNull();
});

test.each(['(', 'NOT '])('33 levels of "%s" are rejected', (level) => {
  expect(getParseError(`${level.repeat(33)}a`, 'logical')).toMatchObject({
    code: 'nesting-too-deep',
  });
});

test.each(['~1', '~50', '～５'])('the token gap %s is accepted', (suffix) => {
  expect(getParseError(`a b ${suffix}`, 'proximity')).toBeNull();
});

test.each(['~0', '~51', '~-1', '~1.5', '~'])('the token gap %s is rejected', (fragment) => {
  expect(getParseError(`a b ${fragment}`, 'proximity')).toMatchObject({
    code: 'invalid-token-gap',
    details: { offset: 4, fragment },
  });
});

test('a maxTokenGap out of range is rejected', () => {
  expect(getParseError('a b', 'proximity', 51)).toMatchObject({ code: 'invalid-token-gap' });
});
