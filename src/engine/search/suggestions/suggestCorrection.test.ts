import { createIndexedEngine } from '../../../../test/support/createIndexedEngine';
import type { FileTree } from '../../../../test/support/createTestStorage';
import { buildQuery, type QuerySyntax } from '../../query/SearchQuery';

async function correctQuery(files: FileTree, text: string, syntax: QuerySyntax = 'simple') {
  const { engine } = await createIndexedEngine(files);
  const query = buildQuery(text, { syntax });
  return engine.searchEngine.suggestCorrection(query);
}

test.each([
  { text: 'warrenty', expectedText: 'warranty' },
  { text: 'warenty', expectedText: 'warranty' },
  { text: 'qarranty', expectedText: 'warranty' },
  { text: 'arranty', expectedText: 'warranty' },
  { text: 'wraranty', expectedText: 'warranty' },
  { text: 'дагавор', expectedText: 'договор' },
  { text: 'resmue', expectedText: 'résumé' },
])('$text is corrected to $expectedText', async ({ text, expectedText }) => {
  const suggestion = await correctQuery({ 'a.txt': 'warranty договор résumé' }, text);

  expect(suggestion).toEqual({ text: expectedText, fileCount: 1 });
});

test.each([
  { text: 'lodnon', expectedText: 'london' },
  { text: 'Lodnon', expectedText: 'London' },
])(
  'the correction of $text has capitals only if the typed word has',
  async ({ text, expectedText }) => {
    expect(await correctQuery({ 'a.txt': 'London' }, text)).toMatchObject({ text: expectedText });
  },
);

test('the nearer word wins over the word in more files', async () => {
  const files = { 'a.txt': 'contract', 'b.txt': 'contact', 'c.txt': 'contact' };

  expect(await correctQuery(files, 'contrakt')).toMatchObject({ text: 'contract' });
});

test('of two equally near words, the one in more files wins', async () => {
  const files = { 'a.txt': 'least', 'b.txt': 'lease', 'c.txt': 'lease' };

  expect(await correctQuery(files, 'leasx')).toEqual({ text: 'lease', fileCount: 2 });
});

test('a rarer word is chosen if only it occurs with the other words', async () => {
  const files = { 'a.txt': 'least squares', 'b.txt': 'lease', 'c.txt': 'lease' };

  expect(await correctQuery(files, 'leasx squares')).toMatchObject({ text: 'least squares' });
});

test('operators, quotes and known words are kept as typed', async () => {
  const files = { 'a.txt': 'any boiler warranty' };

  const suggestion = await correctQuery(files, '"Boiler warrenty" AND (boyler)', 'logical');

  expect(suggestion?.text).toBe('"Boiler warranty" AND (boiler)');
});

test.each([
  { description: 'a known word', text: 'warranty' },
  { description: 'a word that resembles none', text: 'wardrobe' },
  { description: 'a number', text: '2042' },
  { description: 'a prefix', text: 'warrenty*' },
  { description: 'a correction that finds no file', text: 'warrenty boiler' },
])('there is no suggestion for $description', async ({ text }) => {
  expect(await correctQuery({ 'a.txt': 'warranty 2041', 'b.txt': 'boiler' }, text)).toBeNull();
});

test('a pattern is not corrected', async () => {
  expect(await correctQuery({ 'a.txt': 'warranty' }, 'warrenty', 'regex')).toBeNull();
});
