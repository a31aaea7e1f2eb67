/** Narrows the chunks to scan to those that the index shows to hold a required term. */

import { CHUNK_SEQUENCE_BITS, getChunkId } from '../../storage/indexSchema';
import {
  listChunkIdsWithTerms,
  type CandidateContent,
} from '../../storage/search/patternCandidates';
import { lookUpTerms, type TermLookup } from '../../storage/search/termBlocks';
import type { ChunkQueue, Scan } from './scanChunks';

/** Each term costs a seek in every index segment. With more terms, scanning the text is faster. */
const MAX_TERM_COUNT = 300;

export interface QueuedContent {
  readonly content: CandidateContent;
  readonly queue: ChunkQueue;
}

/** Returns terms of which every hit overlaps one, or `null` if the index cannot narrow the scan. */
export async function findRequiredTerms(scan: Scan): Promise<TermLookup | null> {
  if (!scan.pattern.termGlobs) {
    return null;
  }
  const terms: string[] = [];
  let lastContentId = Infinity;
  for (const termGlob of scan.pattern.termGlobs) {
    const lookup = await lookUpTerms(scan.database, termGlob, MAX_TERM_COUNT - terms.length);
    if (!lookup || (await scan.deadline.checkExpired())) {
      return null;
    }
    terms.push(...lookup.terms);
    lastContentId = Math.min(lastContentId, lookup.lastContentId);
  }
  return { terms, lastContentId };
}

/** `contents` ascend by content ID. Those without a candidate chunk are omitted. */
export async function listChunkQueues(
  scan: Scan,
  contents: readonly CandidateContent[],
  requiredTerms: TermLookup | null,
): Promise<QueuedContent[]> {
  const narrowedQueues =
    requiredTerms && (await queueChunksWithTerms(scan, contents, requiredTerms));
  const lastNarrowedId = requiredTerms?.lastContentId ?? 0;
  return contents
    .map((content) => ({
      content,
      queue:
        content.contentId <= lastNarrowedId
          ? (narrowedQueues?.get(content.contentId) ?? [])
          : queueAllChunks(content.contentId, content.chunkCount),
    }))
    .filter(({ queue }) => queue.length > 0);
}

export function queueAllChunks(contentId: number, chunkCount: number): ChunkQueue {
  const firstId = getChunkId(contentId, 0);
  return Array.from({ length: chunkCount }, (_, sequence) => firstId + sequence);
}

async function queueChunksWithTerms(
  scan: Scan,
  contents: readonly CandidateContent[],
  { terms }: TermLookup,
): Promise<Map<number, ChunkQueue>> {
  const contentIds = { first: contents[0]?.contentId ?? 0, last: contents.at(-1)?.contentId ?? 0 };
  const queuesByContentId = new Map<number, ChunkQueue>();
  for (const chunkId of await listChunkIdsWithTerms(scan.database, terms, contentIds)) {
    const contentId = Math.floor(chunkId / 2 ** CHUNK_SEQUENCE_BITS);
    const queue = queuesByContentId.get(contentId) ?? [];
    queue.push(chunkId);
    queuesByContentId.set(contentId, queue);
  }
  return queuesByContentId;
}
