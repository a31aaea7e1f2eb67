import { range } from 'es-toolkit/math';

import type { Database } from '../../../ports/Database';
import { MAX_QUERY_LENGTH } from '../../query/SearchQuery';
import { getChunkId } from '../../storage/indexSchema';
import { listCandidateChunkIds } from '../../storage/search/leafSelections';
import { MAX_SNIPPET_LENGTH } from '../cutSnippet';
import type { ChunkLocation, HitBatch } from '../CompiledQuery';
import { MAX_CHUNKS_PER_READ } from '../textWindows';
import { createHitMerger, mergeHits } from './createHitMerger';
import type { QueryPlan } from './planQuery';
import { hasHits, scanChunks, type ScannedChunk } from './scanChunks';

/** Enough for a list of snippets, whose reader stops early. */
const FIRST_READ_CHUNK_COUNT = 24;

/** Implements `CompiledQuery.readHits`. It reads only the chunks in which a match can be anchored. */
export async function* readWordHits(
  database: Database,
  plan: QueryPlan,
  contentId: number,
  signal?: AbortSignal,
): AsyncGenerator<HitBatch> {
  const matcher = { leaves: plan.positiveLeaves, caseSensitive: plan.caseSensitive };
  const selectors = plan.selectors.filter((selector) => selector.isPositive);
  const chunkIds = await listCandidateChunkIds(database, selectors, contentId);
  const merger = createHitMerger();
  let chunks: HitBatch['chunks'] = [];

  for (
    let chunkCount = FIRST_READ_CHUNK_COUNT;
    chunkIds.length > 0;
    chunkCount = MAX_CHUNKS_PER_READ
  ) {
    const batchChunkIds = chunkIds.splice(0, chunkCount);
    for (const { chunk, hitsByLeaf } of await scanChunks(
      database,
      matcher,
      batchChunkIds,
      signal,
    )) {
      // Leading symbols can put the start of a hit shortly before its chunk.
      const hits = merger.takeHits(chunk.startOffset - MAX_QUERY_LENGTH);
      if (hits.length > 0) {
        yield { hits, chunks };
      }
      merger.addHits(hitsByLeaf);
      chunks = [chunk];
    }
  }
  const hits = merger.takeHits();
  if (hits.length > 0) {
    yield { hits, chunks };
  }
}

interface FirstHitScan {
  readonly contentId: number;
  nextSequence: number;
  /** From the first chunk with a hit on. */
  readonly scannedChunks: ScannedChunk[];
}

/** Implements `CompiledQuery.readFirstHits`. Each call reads on in all unfinished documents. */
export async function readFirstWordHits(
  database: Database,
  plan: QueryPlan,
  locations: readonly ChunkLocation[],
  signal?: AbortSignal,
): Promise<(HitBatch | null)[]> {
  const matcher = { leaves: plan.positiveLeaves, caseSensitive: plan.caseSensitive };
  const scans = locations.map(({ contentId, sequence }): FirstHitScan => ({
    contentId,
    nextSequence: sequence,
    scannedChunks: [],
  }));

  let openScans = scans;
  for (let round = 0; openScans.length > 0; round += 1) {
    const chunkCount = Math.max(round, 1);
    const chunkIds = openScans.flatMap(({ contentId, nextSequence }) =>
      range(chunkCount).map((index) => getChunkId(contentId, nextSequence + index)),
    );
    const scannedChunks = await scanChunks(database, matcher, chunkIds, signal);
    openScans = openScans.filter((scan) => {
      const ownChunks = scannedChunks.filter(({ chunk }) => chunk.contentId === scan.contentId);
      advanceScan(scan, ownChunks);
      return ownChunks.length === chunkCount && !coversFirstSnippet(scan);
    });
  }
  return scans.map(buildBatch);
}

function advanceScan(scan: FirstHitScan, scannedChunks: readonly ScannedChunk[]): void {
  scan.nextSequence += scannedChunks.length;
  for (const scannedChunk of scannedChunks) {
    if (scan.scannedChunks.length > 0 || hasHits(scannedChunk.hitsByLeaf)) {
      scan.scannedChunks.push(scannedChunk);
    }
  }
}

function coversFirstSnippet({ scannedChunks }: FirstHitScan): boolean {
  const firstHitStarts =
    scannedChunks[0]?.hitsByLeaf.map((hits) => hits[0]?.start ?? Infinity) ?? [];
  const snippetEnd = Math.min(...firstHitStarts) + MAX_SNIPPET_LENGTH;
  return scannedChunks.some(({ chunk }) => chunk.startOffset + chunk.text.length >= snippetEnd);
}

function buildBatch({ scannedChunks }: FirstHitScan): HitBatch | null {
  const hits = mergeHits(scannedChunks.map(({ hitsByLeaf }) => hitsByLeaf));
  return hits.length > 0 ? { hits, chunks: scannedChunks.map(({ chunk }) => chunk) } : null;
}
