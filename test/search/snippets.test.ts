import { MAX_CHUNK_LENGTH } from '../../src/engine/analysis/createTextSplitter';
import { buildQuery } from '../../src/engine/query/SearchQuery';
import { buildPptx } from '../documents/buildPptx';
import { searchDocument } from './searchFiles';

function buildPadding(length: number): string {
  return '.'.repeat(length);
}

test.each([100, MAX_CHUNK_LENGTH - 10, MAX_CHUNK_LENGTH + 10])(
  'a snippet has 60 characters on each side of a hit at offset %d',
  async (offset) => {
    const { item } = await searchDocument(
      `${buildPadding(offset)}fox${buildPadding(100)}`,
      buildQuery('fox'),
    );

    expect(item?.snippet).toMatchObject({
      text: `${buildPadding(60)}fox${buildPadding(60)}`,
      highlights: [{ start: 60, end: 63 }],
      isStartClipped: true,
      isEndClipped: true,
    });
  },
);

test('a snippet of a whole document is not clipped', async () => {
  const { snippets } = await searchDocument('a red fox', buildQuery('red'));

  expect(snippets).toMatchObject([
    { text: 'a red fox', isStartClipped: false, isEndClipped: false },
  ]);
});

test('a snippet does not split a surrogate pair', async () => {
  const { snippets } = await searchDocument(
    `${'🚀'.repeat(50)} fox ${'🚀'.repeat(50)}`,
    buildQuery('fox'),
  );

  expect(snippets[0]?.text).toMatch(/^🚀+ fox 🚀+$/u);
});

test('a snippet does not separate a letter from its marks', async () => {
  const { snippets } = await searchDocument(
    `${'कि'.repeat(50)} fox ${'कि'.repeat(50)}`,
    buildQuery('fox'),
  );

  expect(snippets[0]?.text).toMatch(/^(कि)+ fox (कि)+$/);
});

test.each([
  { distance: 119, expectedHighlightCounts: [2] },
  { distance: 120, expectedHighlightCounts: [1, 1] },
])(
  'snippets merge only where they overlap, at distance $distance',
  async ({ distance, expectedHighlightCounts }) => {
    const { snippets } = await searchDocument(`fox${buildPadding(distance)}fox`, buildQuery('fox'));

    expect(snippets.map((snippet) => snippet.highlights.length)).toEqual(expectedHighlightCounts);
  },
);

test('dense hits are spread over snippets of at most 500 characters', async () => {
  const { snippets } = await searchDocument('fox '.repeat(400), buildQuery('fox'));

  expect(snippets.flatMap((snippet) => snippet.highlights)).toHaveLength(400);
  expect(Math.max(...snippets.map((snippet) => snippet.text.length))).toBeLessThanOrEqual(500);
});

test('a file has at most 20 snippets, each with the index of its first hit', async () => {
  const { snippets } = await searchDocument(
    `fox fox${buildPadding(900)}`.repeat(30),
    buildQuery('fox'),
  );

  const expectedIndexes = Array.from({ length: 20 }, (_value, index) => index * 2);
  expect(snippets.map((snippet) => snippet.firstHitIndex)).toEqual(expectedIndexes);
});

test('a snippet names the page of its first hit', async () => {
  const content = buildPptx([{ paragraphs: ['intro'] }, { paragraphs: ['fox'] }]);

  const { item } = await searchDocument(content, buildQuery('fox'), 'a.pptx');

  expect(item?.snippet?.documentPageNumber).toBe(2);
});

describe('Grep', () => {
  const query = buildQuery('fox', { syntax: 'grep' });

  test('a snippet is a whole line with its number', async () => {
    const line = `fox${buildPadding(300)}fox`;

    const { snippets } = await searchDocument(`${'\n'.repeat(5000)}${line}\nred fox\nend`, query);

    expect(snippets).toMatchObject([
      { text: line, lineNumber: 5001, isStartClipped: false, isEndClipped: false },
      { text: 'red fox', lineNumber: 5002, firstHitIndex: 2 },
    ]);
  });

  test('a very long line is clipped around the hit', async () => {
    const { snippets } = await searchDocument(
      `\n${buildPadding(9000)}fox${buildPadding(9000)}`,
      query,
    );

    expect(snippets).toMatchObject([
      {
        text: `${buildPadding(60)}fox${buildPadding(60)}`,
        lineNumber: 2,
        isStartClipped: true,
        isEndClipped: true,
      },
    ]);
  });
});
