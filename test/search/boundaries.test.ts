import { MAX_CHUNK_LENGTH } from '../../src/engine/analysis/createTextSplitter';
import { buildQuery } from '../../src/engine/query/SearchQuery';
import { buildPptx } from '../documents/buildPptx';
import { describeHits, searchDocument, sliceRanges } from './searchFiles';

/** Pads `text` so that a chunk ends at its `|`. */
function placeAtChunkEnd(text: string, padding: string): string {
  const [before = '', after = ''] = text.split('|');
  return before.padStart(MAX_CHUNK_LENGTH, padding) + after;
}

function buildWords(wordCount: number): string {
  return Array.from({ length: wordCount }, (_word, index) => `w${index}`).join(' ');
}

test.each([
  { query: '"good faith"', text: 'good |faith', padding: ' ', expectedHits: ['good faith'] },
  {
    query: 'faith good ~1',
    text: 'good |old faith',
    padding: ' ',
    expectedHits: ['good', 'faith'],
  },
  {
    query: '"in good" faith ~1',
    text: 'in |good faith',
    padding: ' ',
    expectedHits: ['in good', 'faith'],
  },
  { query: 'e-mail', text: 'e-\n|mail', padding: ' ', expectedHits: ['e-\nmail'] },
  { query: '赔偿', text: '赔|偿', padding: '山', expectedHits: ['赔偿'] },
  { query: '赔偿', text: '赔\n|偿', padding: '山', expectedHits: ['赔\n偿'] },
  { query: 'ガス', text: 'ｶ|ﾞｽ', padding: '山', expectedHits: ['ｶﾞｽ'] },
  { query: 'c++', text: 'c|++', padding: '.', expectedHits: ['c++'] },
  { query: '--all', text: '-|-all', padding: '.', expectedHits: ['--all'] },
  { query: '=>', text: '=|>', padding: '.', expectedHits: ['=>'] },
  { query: '==', text: '===|=', padding: '.', expectedHits: ['==', '=='] },
])(
  '$query matches across a chunk boundary in $text',
  async ({ query, text, padding, expectedHits }) => {
    const outcome = await searchDocument(placeAtChunkEnd(text, padding), buildQuery(query));

    expect(outcome).toMatchObject(describeHits(expectedHits));
  },
);

test('a phrase matches across three pages', async () => {
  const slides = ['one', 'two', 'three', 'four'].map((word) => ({ paragraphs: [word] }));

  const { item } = await searchDocument(
    buildPptx(slides),
    buildQuery('"two three four"'),
    'a.pptx',
  );

  const { text = '', highlights = [] } = item?.snippet ?? {};
  expect(sliceRanges(text, highlights)).toEqual(['two\nthree\nfour']);
});

test('a phrase matches across chunks that hold only separators', async () => {
  const text = `good${' .'.repeat(MAX_CHUNK_LENGTH * 2)} faith`;

  expect(await searchDocument(text, buildQuery('"good faith"'))).toMatchObject(
    describeHits([text]),
  );
});

test.each([
  { lastWord: 'end', isMatch: true },
  { lastWord: 'other', isMatch: false },
])(
  'a phrase of 151 words is compared up to its last word, $lastWord',
  async ({ lastWord, isMatch }) => {
    const text = placeAtChunkEnd(`start |${buildWords(149)} end`, ' ');

    const outcome = await searchDocument(
      text,
      buildQuery(`"start ${buildWords(149)} ${lastWord}"`),
    );

    expect(outcome).toMatchObject({ isMatch, hitCount: Number(isMatch) });
  },
);

test.each([
  { query: 'red big ~50', wordCount: 50, hitCount: 2 },
  { query: 'red big ~50', wordCount: 51, hitCount: 0 },
  { query: 'red "big apple" ~50', wordCount: 50, hitCount: 2 },
  { query: 'red "big apple" ~50', wordCount: 51, hitCount: 0 },
])(
  '$query has $hitCount hits with $wordCount words after the boundary',
  async ({ query, wordCount, hitCount }) => {
    const text = placeAtChunkEnd(`red |${buildWords(wordCount)} big apple`, ' ');

    expect(await searchDocument(text, buildQuery(query))).toMatchObject({
      isMatch: hitCount > 0,
      hitCount,
    });
  },
);

describe('a token that is longer than a chunk', () => {
  const token = placeAtChunkEnd('|tail', 'x');

  test('is not found by the part after the boundary', async () => {
    expect(await searchDocument(token, buildQuery('tail'))).toMatchObject(describeHits([]));
  });

  test('is one hit of a prefix', async () => {
    expect(await searchDocument(token, buildQuery('xx*'))).toMatchObject(describeHits([token]));
  });
});

test.each([
  { position: 'in a chunk without words', text: `=${' '.repeat(9000)}total` },
  { position: '50 words before the term', text: `${'x = '.padStart(4000)}${'y '.repeat(50)}total` },
])('a proximity match can start with a symbol $position', async ({ text }) => {
  const outcome = await searchDocument(text, buildQuery('total = ~50'));

  expect(outcome).toMatchObject(describeHits(['=', 'total']));
});
