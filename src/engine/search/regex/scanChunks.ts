/** Matches a pattern against stored chunks, in steps that a deadline can stop. */

import type { Database } from '../../../ports/Database';
import { getNextOffset } from '../../analysis/characterClasses';
import type { TextRange } from '../../analysis/TextChunk';
import { readMatchingChunks } from '../../storage/search/readChunks';
import { addContext, type ChunkWindow } from './addContext';
import type { Pattern } from './compilePattern';
import type { Deadline } from './createDeadline';
import { scanText, type ScanWindow } from './scanText';

/** The pairs of chunk and glob that one statement tests. */
const MAX_GLOB_TEST_COUNT = 4096;

/** The chunks to scan are those of `chunkIds` that match one of `globs`. */
interface Candidates {
  readonly chunkIds: readonly number[];
  readonly globs: readonly string[];
}

export interface Scan {
  readonly database: Database;
  readonly pattern: Pattern;
  readonly deadline: Deadline;
  /** By content ID, the candidates from the first hit on. A content's text never changes. */
  readonly knownCandidates: Map<number, Candidates>;
}

/**
 * Reads the next candidates of each queue of ascending chunk IDs, and removes the IDs that it tested
 * from the queue.
 */
export async function readNextWindows(
  scan: Scan,
  queues: readonly number[][],
  globs: readonly string[],
  maxCountPerList: number,
): Promise<ChunkWindow[]> {
  const idCount = Math.ceil(MAX_GLOB_TEST_COUNT / Math.max(1, globs.length) / queues.length);
  const chunkIdLists = queues.map((queue) => queue.slice(0, idCount));
  const chunks = await readMatchingChunks(scan.database, { chunkIdLists, globs, maxCountPerList });
  const readIds = new Set(chunks.map((chunk) => chunk.id));
  for (const queue of queues) {
    const idAtLimit = queue.slice(0, idCount).filter((id) => readIds.has(id))[maxCountPerList - 1];
    queue.splice(0, idAtLimit === undefined ? idCount : queue.indexOf(idAtLimit) + 1);
  }
  return addContext(scan, chunks);
}

/** Returns the hits of `window` in order, until there are `maxCount` or the deadline expires. */
export async function findTextHits(
  { pattern, deadline }: Scan,
  window: ScanWindow,
  maxCount = Infinity,
): Promise<TextRange[]> {
  const hits: TextRange[] = [];
  if (await deadline.checkExpired()) {
    return hits;
  }
  for (const hit of scanText(pattern, window)) {
    if (hit) {
      hits.push(hit);
    }
    if (hit ? hits.length === maxCount : await deadline.checkExpired()) {
      break;
    }
  }
  return hits;
}

interface WindowLimits {
  /** The first document offset at which a hit can start. By default, the start of the context. */
  readonly startOffset?: number;
  /** The document offset before which a hit must start. By default, the end of the chunk. */
  readonly endOffset?: number;
  readonly maxCount?: number;
}

/**
 * Returns hits as document offsets. They can start before the chunk, because a chunk is a candidate
 * if it holds a hit's factor, wherever the hit starts.
 */
export async function findWindowHits(
  scan: Scan,
  { chunk, text, startOffset: textOffset, isTruncated }: ChunkWindow,
  limits: WindowLimits,
): Promise<TextRange[]> {
  // Inside a document, the first character only tells `^` and `\b` what precedes the second.
  const minStart = textOffset > 0 ? getNextOffset(text, 0) : 0;
  const hitStartRange = {
    start: Math.max(minStart, (limits.startOffset ?? 0) - textOffset),
    end: (limits.endOffset ?? chunk.startOffset + chunk.text.length) - textOffset,
  };
  const hits = await findTextHits(scan, { text, hitStartRange, isTruncated }, limits.maxCount);
  return hits.map(({ start, end }) => ({ start: textOffset + start, end: textOffset + end }));
}
