import { buildQuery } from '../../src/engine/query/SearchQuery';
import { searchDocument, searchFiles } from './searchFiles';

const FILES = {
  '1.txt': 'train coast',
  '2.txt': 'train airport',
  '3.txt': 'ferry coast, vitamin C',
  '4.txt': 'coast ferry, print() in C++',
  '5.jpg': '',
};

test.each([
  { text: 'train coast', expectedNames: ['1.txt'] },
  { text: 'airport OR ferry AND coast', expectedNames: ['2.txt', '3.txt', '4.txt'] },
  { text: '(airport OR ferry) AND coast', expectedNames: ['3.txt', '4.txt'] },
  { text: 'NOT train AND coast', expectedNames: ['3.txt', '4.txt'] },
  { text: 'NOT coast', expectedNames: ['2.txt', '5.jpg'] },
  { text: 'NOT(train OR ferry)', expectedNames: ['5.jpg'] },
  { text: 'airport OR "ferry coast"', expectedNames: ['2.txt', '3.txt'] },
  { text: 'ferry NOT C++', expectedNames: ['3.txt'] },
  { text: '(print() OR airport)', expectedNames: ['2.txt', '4.txt'] },
  { text: 'train or ferry', expectedNames: [] },
])('$text finds $expectedNames', async ({ text, expectedNames }) => {
  const items = await searchFiles(FILES, buildQuery(text, { syntax: 'logical' }));

  expect(items.map((item) => item.name).sort()).toEqual(expectedNames);
});

test.each([
  { text: 'train OR NOT coast', hitTexts: ['train'] },
  { text: 'NOT NOT coast', hitTexts: ['coast'] },
  { text: 'NOT ferry', hitTexts: [] },
])('only the words that $text asks for are hits', async ({ text, hitTexts }) => {
  const outcome = await searchDocument('train coast', buildQuery(text, { syntax: 'logical' }));

  expect(outcome).toMatchObject({ isMatch: true, hitCount: hitTexts.length, hitTexts });
});
