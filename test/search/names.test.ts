import { buildQuery } from '../../src/engine/query/SearchQuery';
import { searchFiles, sliceRanges } from './searchFiles';

test.each([
  { query: 'budg', name: 'MyBudget2024.jpg', expectedHits: ['Budg'] },
  { query: 'my', name: 'my_budget.jpg', expectedHits: ['my'] },
  { query: 'bu*', name: 'my budget.jpg', expectedHits: ['budget'] },
  { query: '"my budget"', name: 'my_budget.jpg', expectedHits: ['my_budget'] },
  { query: 'resume', name: 'Re\u0301sume\u0301.jpg', expectedHits: ['Re\u0301sume\u0301'] },
  { query: '报', name: '年度报告.jpg', expectedHits: ['报'] },
  { query: '2024年', name: '计划2024年.jpg', expectedHits: ['2024年'] },
  { query: 'e-mail', name: 'emails.jpg', expectedHits: ['email'] },
  { query: '100%', name: '100%.jpg', expectedHits: ['100%'] },
  { query: 'tax 2024 ~1', name: '2024 income tax.jpg', expectedHits: ['2024', 'tax'] },
])('$query finds the name $name', async ({ query, name, expectedHits }) => {
  const items = await searchFiles({ [name]: '' }, buildQuery(query));

  expect(items.map((item) => sliceRanges(name, item.nameHighlights))).toEqual([expectedHits]);
});

test.each([
  { query: 'my', name: 'MyBudget.jpg' },
  { query: 'да', name: 'дача.jpg' },
  { query: '"budg"', name: 'budget.jpg' },
  { query: 'c++', name: 'c.jpg' },
  { query: 'a_c', name: 'abc.jpg' },
  { query: 'photos', name: 'photos/a.jpg' },
])('$query does not find $name', async ({ query, name }) => {
  expect(await searchFiles({ [name]: '' }, buildQuery(query))).toEqual([]);
});

test('Match case applies to names', async () => {
  const files = { 'IMG_1.jpg': '', 'img_2.jpg': '' };

  const items = await searchFiles(files, buildQuery('IMG', { caseSensitive: true }));

  expect(items).toMatchObject([{ name: 'IMG_1.jpg' }]);
});

test('one word can be in the name and another in the text', async () => {
  const items = await searchFiles(
    { 'budget.txt': 'quarterly totals' },
    buildQuery('budget quarterly'),
  );

  expect(items).toMatchObject([{ name: 'budget.txt', hitCount: 1 }]);
});

test('a match in the name alone has no hits and no snippet', async () => {
  const items = await searchFiles({ 'budget.txt': 'totals' }, buildQuery('budget'));

  expect(items).toMatchObject([{ hitCount: 0, snippet: null }]);
});
