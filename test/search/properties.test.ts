import fc from 'fast-check';

import { buildQuery, MAX_QUERY_LENGTH } from '../../src/engine/query/SearchQuery';
import { createIndexedEngine } from '../support/createIndexedEngine';
import { documentArbitrary, QUERY_ARBITRARIES, searchNaively } from './naiveSearch';
import { readFirstPage, searchFiles } from './searchFiles';

const SEED = 1;

async function indexGeneratedDocuments() {
  const documents = fc
    .sample(documentArbitrary, { seed: SEED, numRuns: 30 })
    .map((document, index) => ({ ...document, name: `${index}.txt` }));
  const { engine } = await createIndexedEngine(
    Object.fromEntries(documents.map(({ name, text }) => [name, text])),
  );
  return { engine, documents };
}

test.each(Object.entries(QUERY_ARBITRARIES))(
  '%s queries give the files, hit counts and offsets of a naive scan',
  async (_syntax, queryArbitrary) => {
    const { engine, documents } = await indexGeneratedDocuments();

    const property = fc.asyncProperty(queryArbitrary, async (naiveQuery) => {
      const { query } = naiveQuery;
      const expectedEntries = documents.flatMap((document) => {
        const hits = searchNaively(document, naiveQuery);
        return hits ? [[document.name, { hits, hitCount: hits.length }] as const] : [];
      });

      const actualResults: Record<string, unknown> = {};
      for (const { name, contentId, hitCount } of await readFirstPage(engine, query)) {
        const hits = await engine.searchEngine.listHits(contentId ?? NaN, query);
        actualResults[name] = { hits, hitCount: hitCount ?? hits.length };
      }

      expect(actualResults).toEqual(Object.fromEntries(expectedEntries));
    });
    await fc.assert(property, { seed: SEED, numRuns: 40 });
  },
);

test('the snippet of a result is the first of its file', async () => {
  const { engine } = await indexGeneratedDocuments();

  const property = fc.asyncProperty(
    fc.oneof(...Object.values(QUERY_ARBITRARIES)),
    async ({ query }) => {
      for (const { contentId, snippet } of await readFirstPage(engine, query)) {
        const [expectedSnippet] = await engine.searchEngine.listSnippets(contentId ?? NaN, query);
        expect(snippet).toEqual(expectedSnippet);
      }
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

test('a text is found by itself as a query, whatever its characters', async () => {
  const characterArbitrary = fc.oneof(
    fc.constantFrom(...Array.from('aZ7 "\'*?[]^-+:(){}%_\\.,;éßİς山ｶﾞ한½™\u0301\u200d')),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const texts = fc
    .sample(fc.string({ unit: characterArbitrary }), { seed: SEED, numRuns: 300 })
    .map((text, index) => `${text} id${index}`);
  const { engine } = await createIndexedEngine(
    Object.fromEntries(texts.map((text, index) => [`${index}.txt`, text])),
  );

  for (const [index, text] of texts.entries()) {
    const query = buildQuery(text, {
      syntax: index % 2 ? 'simple' : 'phrase',
      caseSensitive: index % 3 === 0,
    });
    const names = (await readFirstPage(engine, query)).map((item) => item.name);
    expect({ query, names }).toEqual({ query, names: [`${index}.txt`] });
  }
});

test('no query text causes a database error', async () => {
  const { engine } = await createIndexedEngine({ 'a.txt': 'a 山 € *' });
  const fragmentArbitrary = fc.constantFrom(
    ...Array.from('a山€"*^-+:(){}[]% \0'),
    ' ',
    ' ~2',
    ' OR ',
    ' NOT ',
  );
  const queryArbitrary = fc
    .tuple(
      fc.string({ unit: fragmentArbitrary }),
      fc.constantFrom('simple', 'logical', 'phrase', 'proximity'),
    )
    .map(([text, syntax]) => buildQuery(text, { syntax }))
    .filter((query) => engine.searchEngine.validateQuery(query) === null);

  const property = fc.asyncProperty(queryArbitrary, async (query) => {
    await expect(readFirstPage(engine, query)).resolves.toBeDefined();
  });
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

test('a query over the length limit is rejected', async () => {
  const { engine } = await createIndexedEngine({});

  const error = engine.searchEngine.validateQuery(buildQuery('a'.repeat(MAX_QUERY_LENGTH + 1)));

  expect(error?.code).toBe('query-too-long');
});

test.each([
  { description: 'nothing', text: '' },
  { description: 'quotes and invisible characters', text: '"" \u200b' },
  { description: 'NUL and a lone surrogate', text: '\0 \ud800' },
])('a query of $description has no results', async ({ text }) => {
  expect(await searchFiles({ 'a.txt': 'fox' }, buildQuery(text))).toEqual([]);
});

test.each(['simple', 'logical', 'phrase'] as const)(
  'the longest %s query stays within the limits of SQLite',
  async (syntax) => {
    const words = Array.from({ length: MAX_QUERY_LENGTH / 2 }, (_word, index) =>
      String.fromCodePoint(0x4e00 + index),
    );
    const text = words.join(' ');

    expect(await searchFiles({ 'a.txt': text }, buildQuery(text, { syntax }))).toHaveLength(1);
  },
);
