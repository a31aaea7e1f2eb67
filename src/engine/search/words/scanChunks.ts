import type { Database } from '../../../ports/Database';
import { readChunksById, type StoredChunk } from '../../storage/search/readChunks';
import { evaluateWindows } from '../textWindows';
import { matchChunk, type HitsByLeaf, type LeafMatcher } from './matchLeaves';

export interface ScannedChunk {
  readonly chunk: StoredChunk;
  readonly hitsByLeaf: HitsByLeaf;
}

/** Runs `matcher` on stored chunks, in the order of their IDs. A chunk that is gone is left out. */
export async function scanChunks(
  database: Database,
  matcher: LeafMatcher,
  chunkIds: readonly number[],
  signal?: AbortSignal,
): Promise<ScannedChunk[]> {
  const chunks = await readChunksById(database, chunkIds);
  return evaluateWindows(
    database,
    chunks.map((chunk) => ({
      contentId: chunk.contentId,
      chunks: [chunk],
      evaluate(window) {
        const hitsByLeaf = matchChunk(matcher, chunk, window);
        return typeof hitsByLeaf === 'string' ? hitsByLeaf : { chunk, hitsByLeaf };
      },
    })),
    signal,
  );
}

export function hasHits(hitsByLeaf: HitsByLeaf): boolean {
  return hitsByLeaf.some((hits) => hits.length > 0);
}
