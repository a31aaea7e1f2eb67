import { createIndexedEngine } from '../../../../test/support/createIndexedEngine';
import type { FileTree } from '../../../../test/support/createTestStorage';
import { buildPatternQuery, searchPattern } from '../../../../test/support/searchPattern';
import { runJobToCompletion } from '../../indexing/runJobToCompletion';

async function completeInFiles(files: FileTree, prefix: string, maxCount = 6) {
  const { engine } = await createIndexedEngine(files);
  return engine.searchEngine.completeWord(prefix, maxCount);
}

test('the word in the most files comes first, not the most frequent one', async () => {
  const files = { 'a.txt': 'depth '.repeat(5000), 'b.txt': 'deposit', 'c.txt': 'deposit dew' };

  expect(await completeInFiles(files, 'dep')).toEqual([
    { text: 'deposit', fileCount: 2 },
    { text: 'depth', fileCount: 1 },
  ]);
});

test('there are at most maxCount completions', async () => {
  expect(await completeInFiles({ 'a.txt': 'deploy depot depth' }, 'dep', 2)).toHaveLength(2);
});

test.each([
  { prefix: 'dep', word: 'deposit' },
  { prefix: 'u', word: 'uk' },
])('the count for $word is the total of a search for it', async ({ prefix, word }) => {
  const { engine } = await createIndexedEngine({
    'a.txt': word,
    [`${word}.txt`]: word,
    [`my ${word}.jpg`]: '',
    [`my${word}s.jpg`]: '',
  });
  const results = await searchPattern(
    engine.searchEngine,
    buildPatternQuery(word, { syntax: 'simple' }),
  );

  const completions = await engine.searchEngine.completeWord(prefix, 6);

  expect(completions).toEqual([{ text: word, fileCount: results.length }]);
});

test.each([
  { prefix: 'RESU', text: 'résumé', expectedText: 'résumé' },
  { prefix: 'lo', text: 'in Łódź', expectedText: 'Łódź' },
  { prefix: 'ел', text: 'ёлка', expectedText: 'ёлка' },
  { prefix: 'dep', text: 'Deposit. Deposit a deposit', expectedText: 'deposit' },
  { prefix: 'off', text: 'oﬃ\u00adcer', expectedText: 'officer' },
])(
  '$prefix completes to $expectedText, as it is written',
  async ({ prefix, text, expectedText }) => {
    expect(await completeInFiles({ 'a.txt': text }, prefix)).toEqual([
      { text: expectedText, fileCount: 1 },
    ]);
  },
);

test.each(['a.txt', 'z.txt'])('one long file, %s, does not decide the spelling', async (name) => {
  const files = { 'm.txt': 'the end of the day', 'n.txt': 'the cat and the dog' };

  const completions = await completeInFiles(
    { ...files, [name]: `thé ${'-'.repeat(3000)}\n`.repeat(10) },
    'th',
  );

  expect(completions).toEqual([{ text: 'the', fileCount: 3 }]);
});

test.each(['', '"', 'a b', 'a*', '合'])('the prefix "%s" has no completions', async (prefix) => {
  expect(await completeInFiles({ 'a.txt': 'a b abc 合同书' }, prefix)).toEqual([]);
});

test('the words of replaced text are not offered', async () => {
  const { engine, storage } = await createIndexedEngine({ 'a.txt': 'deposit' });
  storage.writeFile('a.txt', 'departure');
  await runJobToCompletion(engine.indexer, 'update');

  expect(await engine.searchEngine.completeWord('dep', 6)).toEqual([
    { text: 'departure', fileCount: 1 },
  ]);
});
