import { chunk as splitArray } from 'es-toolkit/array';

import type { Database } from '../../../ports/Database';
import type {
  Candidate,
  CountedText,
  LeafMatchTable,
} from '../../storage/search/createLeafMatchTable';
import { MAX_CHUNKS_PER_READ } from '../textWindows';
import { mergeHits } from './createHitMerger';
import type { LeafMatcher } from './matchLeaves';
import type { QueryPlan } from './planQuery';
import { hasHits, scanChunks, type ScannedChunk } from './scanChunks';

/** Gives BM25 the true frequency of the leaves that the postings cannot count, where that is cheap. */
export async function countCandidateHits(
  database: Database,
  table: LeafMatchTable,
  { leaves, caseSensitive }: QueryPlan,
  signal?: AbortSignal,
): Promise<void> {
  const candidates = await table.listCountableTexts();
  for (const [leafIndex, leaf] of leaves.entries()) {
    const leafCandidates = candidates.filter((candidate) => candidate.leafIndex === leafIndex);
    if (leafCandidates.length > 0) {
      const matcher = { leaves: [leaf], caseSensitive };
      await table.saveHitCounts(await countHits(database, matcher, leafCandidates, signal));
    }
  }
}

async function countHits(
  database: Database,
  matcher: LeafMatcher,
  candidates: readonly Candidate[],
  signal?: AbortSignal,
): Promise<CountedText[]> {
  const allChunkIds = candidates.flatMap(({ chunkIds }) => chunkIds);
  const matchingChunks = new Map<number, ScannedChunk>();
  for (const chunkIds of splitArray(allChunkIds, MAX_CHUNKS_PER_READ)) {
    for (const scannedChunk of await scanChunks(database, matcher, chunkIds, signal)) {
      if (hasHits(scannedChunk.hitsByLeaf)) {
        matchingChunks.set(scannedChunk.chunk.id, scannedChunk);
      }
    }
  }
  return candidates.map(({ rowId, chunkIds }) => {
    const chunks = chunkIds.flatMap((chunkId) => matchingChunks.get(chunkId) ?? []);
    const hits = mergeHits(chunks.map(({ hitsByLeaf }) => hitsByLeaf));
    return { rowId, firstChunkId: chunks[0]?.chunk.id ?? null, hitCount: hits.length };
  });
}
