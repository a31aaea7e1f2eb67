import { rmSync } from 'node:fs';

import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { buildQuery } from '../../src/engine/query/SearchQuery';
import type { ResultItem } from '../../src/engine/search/SearchEngine';
import { createIndexedEngine } from '../support/createIndexedEngine';
import { readFirstPage, searchDocument, searchFiles } from './searchFiles';

type Texts = Readonly<Record<string, string>>;

const TEXTS = {
  'a.txt': 'red fox red hen',
  'b.txt': 'a red fox ran over the long hill',
  'c.txt': 'red wine',
  'd.txt': 'nothing here',
};

function computeBm25(texts: Texts, text: string, term: string): number {
  const corpus = Object.values(texts);
  const matchCount = corpus.filter((other) => other.split(' ').includes(term)).length;
  const idf = Math.log(1 + (corpus.length - matchCount + 0.5) / (matchCount + 0.5));
  const frequency = text.split(' ').filter((word) => word === term).length;
  const relativeLength = text.length / (corpus.join('').length / corpus.length);
  return (idf * frequency * 2.2) / (frequency + 1.2 * (0.25 + 0.75 * relativeLength));
}

function expectRedFoxScores(items: readonly ResultItem[], texts: Texts): void {
  expect(items).toHaveLength(2);
  for (const { name, score } of items) {
    const text = texts[name] ?? '';
    expect(score).toBeCloseTo(
      computeBm25(texts, text, 'red') + computeBm25(texts, text, 'fox'),
      10,
    );
  }
}

test('the score is the sum of BM25 over the words', async () => {
  expectRedFoxScores(await searchFiles(TEXTS, buildQuery('red fox')), TEXTS);
});

test('scores follow the formula after files were updated and deleted', async () => {
  const { engine, storage } = await createIndexedEngine({
    ...TEXTS,
    'b.txt': 'fox '.repeat(500),
    'e.txt': 'red '.repeat(900),
  });
  storage.writeFile('b.txt', TEXTS['b.txt']);
  rmSync(storage.resolvePath('e.txt'));
  await runJobToCompletion(engine.indexer, 'update');

  expectRedFoxScores(await readFirstPage(engine, buildQuery('red fox')), TEXTS);
});

test('the name bonus is added once, however many words the name has', async () => {
  const files = { 'red fox.txt': 'red fox', 'other.txt': 'red fox' };

  const [first, second] = await searchFiles(files, buildQuery('red fox'));

  expect(first?.score).toBeCloseTo((second?.score ?? NaN) + 2, 10);
});

test('equal scores are ordered by path', async () => {
  const items = await searchFiles({ 'b/1.txt': 'fox', 'a/2.txt': 'fox' }, buildQuery('fox'));

  expect(items.map((item) => item.name)).toEqual(['2.txt', '1.txt']);
});

test('a very frequent word has its exact hit count after the first page', async () => {
  const outcome = await searchDocument('fox hen '.repeat(30_000), buildQuery('fox he*'));

  expect([outcome.item?.hitCount, outcome.hitCount]).toEqual([null, 60_000]);
});

test.each([
  { query: '"red fox"', once: 'red fox red hen', twice: 'red fox red fox' },
  { query: '数据库', once: '数据库，数据表', twice: '数据库，数据库' },
  { query: 'C++', once: 'C++ C--', twice: 'C++ C++' },
])('the file with more hits of $query ranks first', async ({ query, once, twice }) => {
  const items = await searchFiles({ '1.txt': once, '2.txt': twice }, buildQuery(query));

  expect(items.map((item) => item.name)).toEqual(['2.txt', '1.txt']);
});

test('a phrase in very many chunks has its exact hit count after the first page', async () => {
  const text = `${'red-fox'.padEnd(2000)}\n`.repeat(200);

  const outcome = await searchDocument(text, buildQuery('red-fox'));

  expect([outcome.item?.hitCount, outcome.hitCount]).toEqual([null, 200]);
});
