import { takeRightWhile } from 'es-toolkit/array';

import type { TextChunk } from '../../../engine/analysis/TextChunk';
import type { IndexReader } from '../../../engine/storage/IndexReader';

/** Bounds the text that is read to find the column in which a chunk starts. */
const MAX_LINE_PREFIX_CHUNK_COUNT = 64;

const MAX_RECENT_CHUNK_COUNT = 24;

/** A chunk with its neighbors on the same page. */
export interface ChunkContext {
  readonly previousChunk: TextChunk | undefined;
  readonly chunk: TextChunk;
  readonly nextChunk: TextChunk | undefined;
}

export interface ChunkSource {
  readonly readChunkAt: (offset: number) => Promise<ChunkContext>;
  /** Returns the part of the chunk's first line that lies in earlier chunks. */
  readonly readLinePrefix: (context: ChunkContext) => Promise<string>;
}

export function startsMidLine({ previousChunk }: ChunkContext): boolean {
  return previousChunk?.text.endsWith('\n') === false;
}

export function createChunkSource(indexReader: IndexReader, contentId: number): ChunkSource {
  let recentChunks: readonly TextChunk[] = [];

  /** Scrolling asks for a neighbor of a recent chunk, whose sequence needs no query. */
  async function findSequence(offset: number): Promise<number> {
    const recentChunk = recentChunks.find(
      ({ startOffset, text }) => startOffset <= offset && offset < startOffset + text.length,
    );
    return recentChunk?.sequence ?? indexReader.findChunkSequence(contentId, offset);
  }

  return {
    async readChunkAt(offset) {
      const sequence = await findSequence(offset);
      const chunks = await indexReader.readChunks(contentId, Math.max(0, sequence - 1), 3);
      recentChunks = [...chunks, ...recentChunks].slice(0, MAX_RECENT_CHUNK_COUNT);
      const chunk = chunks.find((candidate) => candidate.sequence === sequence);
      if (!chunk) {
        throw new Error(`Chunk not found: contentId=${contentId}, offset=${offset}`);
      }
      const pageChunks = chunks.filter(({ pageNumber }) => pageNumber === chunk.pageNumber);
      const index = pageChunks.indexOf(chunk);
      return { previousChunk: pageChunks[index - 1], chunk, nextChunk: pageChunks[index + 1] };
    },

    async readLinePrefix(context) {
      if (!startsMidLine(context)) {
        return '';
      }
      const { sequence } = context.chunk;
      const chunkCount = Math.min(sequence, MAX_LINE_PREFIX_CHUNK_COUNT);
      const chunks = await indexReader.readChunks(contentId, sequence - chunkCount, chunkCount);
      // A chunk that has a line break ends with one, so a longer line starts where a chunk starts.
      const texts = chunks.map((chunk) => chunk.text);
      return takeRightWhile(texts, (text) => !text.endsWith('\n')).join('');
    },
  };
}
