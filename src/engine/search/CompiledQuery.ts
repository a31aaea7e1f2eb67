/**
 * What a syntax supplies: matching files and hits. Result sets, pages, snippets and hit counts are
 * built on it, once for words and patterns.
 *
 * All callers share one reader connection, so an implementation opens no transaction. It keeps its
 * statements short and checks `signal` between them.
 */

import type { TextChunk, TextRange } from '../analysis/TextChunk';
import type { ResultWriter } from '../storage/search/ResultWriter';

export interface ChunkLocation {
  readonly contentId: number;
  readonly sequence: number;
}

export interface HitBatch {
  /** At least one hit, as document offsets. Hits ascend and are disjoint, across batches too. */
  readonly hits: readonly TextRange[];
  /** One or more consecutive chunks at or near the hits. Snippets read others as they need them. */
  readonly chunks: readonly TextChunk[];
}

export interface CompiledQuery {
  /** Adds each matching file to `writer`. `isPartial` means that a timeout ended the search. */
  collectMatches(writer: ResultWriter, signal?: AbortSignal): Promise<{ isPartial: boolean }>;

  /** Returns offsets into `name`, ascending and disjoint. */
  findNameHits(name: string): TextRange[];

  /**
   * Reads the hits for the first snippets of a result page, in as few database calls as possible.
   * Each location is a match's `firstSequence`. Its batch starts with the document's first hit and
   * needs to reach no further than the first snippet. It is `null` if the content is gone.
   */
  readFirstHits(
    locations: readonly ChunkLocation[],
    signal?: AbortSignal,
  ): Promise<(HitBatch | null)[]>;

  /** Returns the number of a content's hits, or `null` if that takes reading its text. */
  lookUpHitCount?(contentId: number): Promise<number | null>;

  /** Yields all hits of a content in order, whether or not its file is a result. */
  readHits(contentId: number, signal?: AbortSignal): AsyncIterable<HitBatch>;
}
