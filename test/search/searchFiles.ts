import type { TextRange } from '../../src/engine/analysis/TextChunk';
import type { Engine } from '../../src/engine/Engine';
import type { SearchQuery } from '../../src/engine/query/SearchQuery';
import { DEFAULT_VIEW, type ResultView } from '../../src/engine/search/ResultView';
import type { ResultItem, ResultSet } from '../../src/engine/search/SearchEngine';
import { createIndexedEngine } from '../support/createIndexedEngine';
import type { FileContent, FileTree } from '../support/createTestStorage';

export async function readFirstPage(engine: Engine, query: SearchQuery): Promise<ResultItem[]> {
  const resultSet = await engine.searchEngine.runSearch(query);
  const items = await resultSet.getPage(DEFAULT_VIEW, 1);
  await resultSet.release();
  return items;
}

export async function readNames(
  resultSet: ResultSet,
  view: Partial<ResultView> = {},
  resultPageNumber = 1,
): Promise<string[]> {
  const items = await resultSet.getPage({ ...DEFAULT_VIEW, ...view }, resultPageNumber);
  return items.map((item) => item.name);
}

export async function searchFiles(files: FileTree, query: SearchQuery): Promise<ResultItem[]> {
  const { engine } = await createIndexedEngine(files);
  return readFirstPage(engine, query);
}

export async function getContentId(engine: Engine, path: string): Promise<number> {
  const contentId = (await engine.indexReader.findFile(path))?.contentId;
  if (typeof contentId !== 'number') {
    throw new Error(`File has no content: path=${path}`);
  }
  return contentId;
}

/** Indexes one document, and returns all that the engine reports about it. */
export async function searchDocument(content: FileContent, query: SearchQuery, name = '_.txt') {
  const { engine, storage } = await createIndexedEngine({ [name]: content });
  const { searchEngine, indexReader } = engine;
  const contentId = await getContentId(engine, storage.resolvePath(name));
  const chunks = await indexReader.readChunks(contentId, 0, 1000);
  const text = chunks.map((chunk) => chunk.text).join('');
  const [item] = await readFirstPage(engine, query);
  return {
    item,
    isMatch: item !== undefined,
    hitCount: item?.hitCount ?? (await searchEngine.countHits(contentId, query)),
    hitTexts: sliceRanges(text, await searchEngine.listHits(contentId, query)),
    snippets: await searchEngine.listSnippets(contentId, query),
  };
}

/** What `searchDocument` returns, in part, for a document with exactly these hits. */
export function describeHits(hitTexts: readonly string[]) {
  return { isMatch: hitTexts.length > 0, hitCount: hitTexts.length, hitTexts };
}

export function sliceRanges(text: string, ranges: readonly TextRange[]): string[] {
  return ranges.map(({ start, end }) => text.slice(start, end));
}
