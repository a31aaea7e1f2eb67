import { addCleanup } from '../../../../test/support/cleanup';
import { createIndexedEngine, openTestEngine } from '../../../../test/support/createIndexedEngine';
import { createTestStorage, type FileTree } from '../../../../test/support/createTestStorage';
import { buildPatternQuery, searchPattern } from '../../../../test/support/searchPattern';
import { buildPptx } from '../../../../test/documents/buildPptx';
import { MAX_CHUNK_LENGTH } from '../../analysis/createTextSplitter';
import { runJobToCompletion } from '../../indexing/runJobToCompletion';
import type { SearchQuery } from '../../query/SearchQuery';
import { AbortError } from '../../scheduling';
import type { FileMatch, ResultWriter } from '../../storage/search/ResultWriter';
import { compilePatternQuery } from './compilePatternQuery';

async function searchFiles(files: FileTree, pattern: string, overrides?: Partial<SearchQuery>) {
  const { engine } = await createIndexedEngine(files);
  return searchPattern(engine.searchEngine, buildPatternQuery(pattern, overrides));
}

describe('results', () => {
  test('a file without text is found by its name', async () => {
    const results = await searchFiles({ 'IMG_2041.jpg': '', 'IMG_x.jpg': '' }, '_\\d{4}');

    expect(results).toMatchObject([
      { name: 'IMG_2041.jpg', nameHighlights: [{ start: 3, end: 8 }], snippet: null },
    ]);
  });

  test('name matches rank first, and then the newest files', async () => {
    const storage = createTestStorage();
    storage.writeFile('a-old.txt', 'tax', new Date('2021-01-01'));
    storage.writeFile('b-new.txt', 'tax', new Date('2022-01-01'));
    storage.writeFile('tax.txt', 'tax', new Date('2020-01-01'));
    const engine = await openTestEngine(storage);
    await runJobToCompletion(engine.indexer, 'update');

    const results = await searchPattern(engine.searchEngine, buildPatternQuery('tax'));

    expect(results.map(({ name }) => name)).toEqual(['tax.txt', 'b-new.txt', 'a-old.txt']);
  });

  test('the first snippet highlights each of its hits', async () => {
    const [result] = await searchFiles({ 'a.txt': 'color and colour' }, 'colou?r');

    expect(result?.snippet?.highlights).toEqual([
      { start: 0, end: 5 },
      { start: 10, end: 16 },
    ]);
  });

  test.each(['\\x00', '[\\x00-\\x01]z', 'z\\x{d800}', '[^\\x00-\\x{10ffff}]'])(
    '%s, which SQL cannot spell, finds nothing and does not fail',
    async (pattern) => {
      expect(await searchFiles({ 'a.txt': 'zz' }, pattern)).toEqual([]);
    },
  );
});

describe('chunk cuts', () => {
  test('a literal that a cut divides is one hit', async () => {
    const start = MAX_CHUNK_LENGTH - 3;

    const [result] = await searchFiles({ 'a.txt': `${'x'.repeat(start)}needlexx` }, 'needle');

    expect(result?.hits).toEqual([{ start, end: start + 6 }]);
  });

  test('a match of 1,000 characters is found when only its last one follows the cut', async () => {
    const start = MAX_CHUNK_LENGTH - 999;
    const text = `${'x'.repeat(start)}<${'\n'.repeat(998)}>`;

    const [result] = await searchFiles({ 'a.txt': text }, '[<(]\\s*>');

    expect(result?.hits).toEqual([{ start, end: start + 1000 }]);
  });

  test('a match spans several short pages', async () => {
    const slides = ['one', 'two', 'three'].map((title) => ({ title }));

    const [result] = await searchFiles({ 'a.pptx': buildPptx(slides) }, 'one\\s+two\\s+three');

    expect(result?.hits).toHaveLength(1);
  });

  test('a run that is longer than a chunk is one hit', async () => {
    const [result] = await searchFiles({ 'a.txt': 'z'.repeat(20_000) }, 'z+');

    expect(result?.hits).toEqual([{ start: 0, end: 20_000 }]);
  });

  test.each(['^z', 'z$', '(z+)+$', '\\bz', 'z+\\b', '\\Az', 'z\\z'])(
    '%s does not match at a cut inside a word',
    async (pattern) => {
      expect(await searchFiles({ 'a.txt': `a${'z'.repeat(20_000)}a` }, pattern)).toEqual([]);
    },
  );

  test('Grep finds a hit at the end of a 5 MB line', async () => {
    const files = { 'a.txt': `${'word '.repeat(1_000_000)}INV-2041` };

    const [result] = await searchFiles(files, 'INV-\\d+$', { syntax: 'grep' });

    expect(result?.hits).toEqual([{ start: 5_000_000, end: 5_000_008 }]);
  });
});

describe('timeout and cancellation', () => {
  const COSTLY_PATTERN = 'needle|z.{1000}!';
  const COSTLY_TEXT = `${'z'.repeat(200_000)} needle`;

  /** The clock advances 1 ms whenever it is read, so `timeoutMs` limits steps, not real time. */
  async function compileCostlyQuery(files: FileTree, timeoutMs: number) {
    const { storage } = await createIndexedEngine(files);
    const database = await storage.services.databaseProvider.openDatabase('index', 'reader');
    addCleanup(() => database.close());
    let currentTimeMs = performance.now();
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (currentTimeMs += 1));
    addCleanup(() => clock.mockRestore());
    return compilePatternQuery(database, buildPatternQuery(COSTLY_PATTERN), timeoutMs);
  }

  function createRecordingWriter(): ResultWriter & { matches: FileMatch[] } {
    const matches: FileMatch[] = [];
    return {
      matches,
      scopeCondition: 'TRUE',
      addMatches(newMatches) {
        matches.push(...newMatches);
        return Promise.resolve();
      },
      addSelection: () => Promise.reject(new Error('Unexpected call: addSelection')),
    };
  }

  test('a search that times out is partial and keeps the files that it found', async () => {
    const query = await compileCostlyQuery({ 'needle.txt': '', 'b.txt': COSTLY_TEXT }, 200);
    const writer = createRecordingWriter();

    const { isPartial } = await query.collectMatches(writer);

    expect({ isPartial, fileCount: writer.matches.length }).toEqual({
      isPartial: true,
      fileCount: 1,
    });
  });

  test('a search that ends in time is complete', async () => {
    const query = await compileCostlyQuery({ 'a.txt': 'needle' }, 200);

    expect(await query.collectMatches(createRecordingWriter())).toEqual({ isPartial: false });
  });

  test('reading the hits of one file continues past the timeout', async () => {
    const query = await compileCostlyQuery({ 'a.txt': `needle ${'z'.repeat(200)} needle` }, 1);

    const hits = [];
    for await (const batch of query.readHits(1)) {
      hits.push(...batch.hits);
    }

    expect(hits).toEqual([
      { start: 0, end: 6 },
      { start: 208, end: 214 },
    ]);
  });

  test('aborting rejects a running search', async () => {
    const query = await compileCostlyQuery({ 'a.txt': COSTLY_TEXT }, Infinity);
    const controller = new AbortController();

    const search = query.collectMatches(createRecordingWriter(), controller.signal);
    setTimeout(() => controller.abort(), 0);

    await expect(search).rejects.toThrow(AbortError);
  });
});
