import type { Database } from '../../ports/Database';
import type { TextRange } from '../analysis/TextChunk';
import type { CompiledQuery, HitBatch } from './CompiledQuery';
import { cutSnippet, getRequiredRange, type SnippetSource, type SnippetStyle } from './cutSnippet';
import type { Snippet } from './SearchEngine';
import { evaluateWindows, type WindowTask } from './textWindows';

const MAX_SNIPPET_COUNT = 20;

export interface SnippetReader {
  readonly database: Database;
  readonly compiledQuery: CompiledQuery;
  readonly style: SnippetStyle;
}

interface FirstSnippetRequest {
  readonly contentId: number;
  readonly firstSequence: number | null;
}

interface ContentSnippet {
  readonly contentId: number;
  readonly snippet: Snippet;
}

/** Returns the first snippet of each content that has a hit, by content ID. */
export async function readFirstSnippets(
  reader: SnippetReader,
  requests: readonly FirstSnippetRequest[],
  signal?: AbortSignal,
): Promise<Map<number, Snippet>> {
  const { database, compiledQuery, style } = reader;
  const locations = requests.flatMap(({ contentId, firstSequence }) =>
    firstSequence === null ? [] : { contentId, sequence: firstSequence },
  );
  const batches = await compiledQuery.readFirstHits(locations, signal);
  const tasks = locations.flatMap(({ contentId }, index) => {
    const { hits = [], chunks = [] } = batches[index] ?? {};
    return hits[0] ? createSnippetTask(contentId, chunks, hits[0], { style, hits }) : [];
  });
  const results = await evaluateWindows(database, tasks, signal);
  const snippets = new Map(results.map(({ contentId, snippet }) => [contentId, snippet]));

  for (const { contentId } of requests.filter((request) => request.firstSequence === null)) {
    const [snippet] = await readSnippets(reader, contentId, signal, 1);
    if (snippet) {
      snippets.set(contentId, snippet);
    }
  }
  return snippets;
}

export async function readSnippets(
  { database, compiledQuery, style }: SnippetReader,
  contentId: number,
  signal?: AbortSignal,
  maxCount = MAX_SNIPPET_COUNT,
): Promise<Snippet[]> {
  const snippets: Snippet[] = [];
  const hits: (TextRange & Pick<HitBatch, 'chunks'>)[] = [];
  let nextHitIndex = 0;

  /** Cuts the snippets that no hit from `knownEndOffset` on can be merged into. */
  async function cutSnippetsUpTo(knownEndOffset: number): Promise<void> {
    let hit = hits[nextHitIndex];
    while (
      hit &&
      snippets.length < maxCount &&
      getRequiredRange(hit, style).end <= knownEndOffset
    ) {
      const task = createSnippetTask(contentId, hit.chunks, hit, { style, hits });
      const [result] = await evaluateWindows(database, [task], signal);
      if (!result) {
        return;
      }
      snippets.push(result.snippet);
      nextHitIndex += result.snippet.highlights.length;
      hit = hits[nextHitIndex];
    }
  }

  for await (const batch of compiledQuery.readHits(contentId, signal)) {
    batch.hits.forEach(({ start, end }) => hits.push({ start, end, chunks: batch.chunks }));
    await cutSnippetsUpTo(batch.hits.at(-1)?.end ?? 0);
    if (snippets.length === maxCount) {
      return snippets;
    }
  }
  await cutSnippetsUpTo(Infinity);
  return snippets;
}

function createSnippetTask(
  contentId: number,
  chunks: HitBatch['chunks'],
  firstHit: TextRange,
  source: SnippetSource,
): WindowTask<ContentSnippet> {
  const requiredRange = getRequiredRange(firstHit, source.style);
  return {
    contentId,
    chunks,
    evaluate(window) {
      if (requiredRange.start < window.startOffset) {
        return 'preceding-text';
      }
      if (requiredRange.end > window.startOffset + window.text.length && !window.isAtDocumentEnd) {
        return 'following-text';
      }
      return { contentId, snippet: cutSnippet(window, firstHit, source) };
    },
  };
}
