/** Matches a pattern against stored chunks, in steps that a deadline can stop. */

import type { Database } from '../../../ports/Database';
import { getNextOffset } from '../../analysis/characterClasses';
import type { TextRange } from '../../analysis/TextChunk';
import { readChunkWindows, type ChunkWindow } from '../../storage/search/readChunkWindows';
import type { Pattern } from './compilePattern';
import type { Deadline } from './createDeadline';
import { scanText, type TextWindow } from './scanText';

/** These bound one statement: the pairs of chunk and glob that it tests, and the rows it returns. */
const MAX_GLOB_TEST_COUNT = 4096;
export const MAX_WINDOW_COUNT = 128;

export interface Scan {
  readonly database: Database;
  readonly pattern: Pattern;
  readonly deadline: Deadline;
  /** By content ID, the candidates from the first hit on. A content's text never changes. */
  readonly knownCandidateIds: Map<number, readonly number[]>;
}

/** The IDs of one content's chunks that are yet to be read, ascending. */
export type ChunkQueue = number[];

/** Reads the next candidates of each queue, and removes the IDs that it tested from the queue. */
export async function readNextWindows(
  { database, pattern }: Scan,
  queues: readonly ChunkQueue[],
  maxCountPerList: number,
): Promise<ChunkWindow[][]> {
  const globs = pattern.textGlobs;
  const idCount = Math.ceil(MAX_GLOB_TEST_COUNT / Math.max(1, globs.length) / queues.length);
  const chunkIdLists = queues.map((queue) => queue.slice(0, idCount));
  const windowLists = await readChunkWindows(database, { chunkIdLists, globs, maxCountPerList });
  queues.forEach((queue, index) => {
    const windowAtLimit = windowLists[index]?.[maxCountPerList - 1];
    queue.splice(0, windowAtLimit ? queue.indexOf(windowAtLimit.chunkId) + 1 : idCount);
  });
  return windowLists;
}

/** Returns the hits of `window` in order, until there are `maxCount` or the deadline expires. */
export async function findTextHits(
  { pattern, deadline }: Scan,
  window: TextWindow,
  maxCount: number,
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
 * Returns hits as document offsets. They can start in `textBefore`, because a chunk is a candidate
 * if it holds a hit's factor, wherever the hit starts.
 */
export async function findWindowHits(
  scan: Scan,
  window: ChunkWindow,
  { startOffset = 0, endOffset = getChunkEnd(window), maxCount = Infinity }: WindowLimits,
): Promise<TextRange[]> {
  const text = window.textBefore + window.text + window.textAfter;
  const textOffset = window.startOffset - window.textBefore.length;
  // Inside a document, the first character only tells `^` and `\b` what precedes the second.
  const minStart = textOffset > 0 ? getNextOffset(text, 0) : 0;
  const hitStartRange = {
    start: Math.max(minStart, startOffset - textOffset),
    end: endOffset - textOffset,
  };
  const isTruncated = textOffset + text.length < window.documentLength;
  const hits = await findTextHits(scan, { text, hitStartRange, isTruncated }, maxCount);
  return hits.map(({ start, end }) => ({ start: textOffset + start, end: textOffset + end }));
}

export function getChunkEnd(window: ChunkWindow): number {
  return window.startOffset + window.text.length;
}
