import type { Database } from '../../../ports/Database';
import { yieldIfDue } from '../../scheduling';
import type {
  Candidate,
  Confirmation,
  LeafMatchTable,
} from '../../storage/search/createLeafMatchTable';
import { MAX_CHUNKS_PER_READ } from '../textWindows';
import { matchText, type LeafMatcher } from './matchLeaves';
import type { QueryPlan } from './planQuery';
import { hasHits, scanChunks } from './scanChunks';

/** Confirms the rows of `table` that SQL could not decide. Returns whether there were any. */
export async function verifyCandidates(
  database: Database,
  table: LeafMatchTable,
  { leaves, caseSensitive }: QueryPlan,
  signal?: AbortSignal,
): Promise<boolean> {
  let hasCandidates = false;
  for await (const candidates of table.readCandidates()) {
    hasCandidates = true;
    const confirmations: Confirmation[] = [];
    for (const [leafIndex, leaf] of leaves.entries()) {
      await yieldIfDue(signal);
      const matcher = { leaves: [leaf], caseSensitive };
      const leafCandidates = candidates.filter((candidate) => candidate.leafIndex === leafIndex);
      confirmations.push(
        ...verifyNames(matcher, leafCandidates),
        ...(await verifyTexts(database, matcher, leafCandidates, signal)),
      );
    }
    await table.confirmCandidates(confirmations);
  }
  return hasCandidates;
}

function verifyNames(matcher: LeafMatcher, candidates: readonly Candidate[]): Confirmation[] {
  return candidates
    .filter(({ name }) => name !== null && hasHits(matchText(matcher, name)))
    .map(({ rowId }) => ({ rowId, firstChunkId: null }));
}

/** Reads a few chunks of many files in each call, and stops reading a file at its first hit. */
async function verifyTexts(
  database: Database,
  matcher: LeafMatcher,
  candidates: readonly Candidate[],
  signal?: AbortSignal,
): Promise<Confirmation[]> {
  const confirmations: Confirmation[] = [];
  const queue = candidates.filter(({ chunkIds }) => chunkIds.length > 0);
  for (let maxChunkCount = 1; queue.length > 0; maxChunkCount *= 4) {
    const batch = queue.splice(0, MAX_CHUNKS_PER_READ);
    const chunkCount = Math.min(maxChunkCount, Math.floor(MAX_CHUNKS_PER_READ / batch.length));
    const batchChunkIds = batch.flatMap(({ chunkIds }) => chunkIds.slice(0, chunkCount));
    const matchingChunkIds = new Set(
      (await scanChunks(database, matcher, batchChunkIds, signal))
        .filter(({ hitsByLeaf }) => hasHits(hitsByLeaf))
        .map(({ chunk }) => chunk.id),
    );
    for (const candidate of batch) {
      const firstChunkId = candidate.chunkIds.find((chunkId) => matchingChunkIds.has(chunkId));
      if (firstChunkId !== undefined) {
        confirmations.push({ rowId: candidate.rowId, firstChunkId });
      } else if (candidate.chunkIds.length > chunkCount) {
        queue.push({ ...candidate, chunkIds: candidate.chunkIds.slice(chunkCount) });
      }
    }
  }
  return confirmations;
}
