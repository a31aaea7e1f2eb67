import { openNodeDatabase } from '../../../../test/adapters/openNodeDatabase';
import { buildQuery, type QuerySyntax } from '../../../engine/query/SearchQuery';
import { createSearchEngine } from '../../../engine/search/createSearchEngine';
import { formatQueryError } from './formatQueryError';

async function getErrorMessage(syntax: QuerySyntax, text: string): Promise<string | null> {
  const searchEngine = createSearchEngine(await openNodeDatabase(':memory:'));
  const error = searchEngine.validateQuery(buildQuery(text, { syntax }));
  return error && formatQueryError(error);
}

test.each([
  { text: 'rent AND', expected: 'A word is missing after “AND” at character 6.' },
  { text: 'OR rent', expected: 'A word is missing before “OR” at character 1.' },
  { text: 'a (b OR c', expected: 'The “(” at character 3 is missing its closing “)”.' },
  { text: 'a OR b)', expected: 'The “)” at character 7 is missing its opening “(”.' },
  {
    text: 'a "due date',
    expected: 'The phrase that starts at character 3 is missing its closing quote.',
  },
  {
    text: `${'('.repeat(33)}a`,
    expected: 'Parentheses are nested more than 32 deep at character 33. Remove some.',
  },
])('Logical: $expected', async ({ text, expected }) => {
  expect(await getErrorMessage('logical', text)).toBe(expected);
});

test('Proximity names the distance that is out of range', async () => {
  expect(await getErrorMessage('proximity', 'a b ~51')).toBe(
    'The distance “~51” at character 5 must be a number from 1 to 50.',
  );
});

test.each([
  { text: 'x[abc', expected: 'The “[” at character 2 needs a closing bracket “]”.' },
  { text: 'x(abc', expected: 'The “(” at character 2 is missing its closing “)”.' },
  { text: 'abc)', expected: 'The “)” at character 4 is missing its opening “(”.' },
  { text: '[z-a]', expected: '“z-a” at character 2 isn’t a range of characters.' },
  { text: 'a\\y', expected: '“\\y” at character 2 isn’t a known escape.' },
  { text: '*.pdf', expected: '“*” at character 1 has nothing to repeat.' },
  { text: 'a{3,2}', expected: '“{3,2}” at character 2 needs something to repeat, and counts' },
  { text: 'a(?=b)', expected: 'lookbehind aren’t supported. Remove “(?=” at character 2.' },
  { text: '(a)\\1', expected: 'Backreferences aren’t supported. Remove “\\1” at character 4.' },
  { text: '(?z)a', expected: 'This pattern isn’t valid. Check “(?z” at character 1.' },
  { text: '\\w'.repeat(51), expected: 'This pattern is too complex.' },
  { text: 'a'.repeat(1001), expected: 'This search is too long. Shorten it to 1,000 characters.' },
])('Regex: $expected', async ({ text, expected }) => {
  expect(await getErrorMessage('regex', text)).toContain(expected);
});
