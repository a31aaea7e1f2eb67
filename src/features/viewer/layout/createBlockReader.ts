import { once } from 'es-toolkit/function';

import type { DocumentOutline, IndexReader } from '../../../engine/storage/IndexReader';
import { chooseChunkLayout } from './chooseChunkLayout';
import { createChunkSource } from './createChunkSource';
import { containsOffset, type DocumentBlock } from './DocumentBlock';
import { groupRows } from './groupRows';

const MAX_CACHED_CHUNK_COUNT = 4;

/** Returns the block that holds `offset`. An offset always gives a block with the same range. */
export type BlockReader = (offset: number) => Promise<DocumentBlock>;

export function createBlockReader(
  indexReader: IndexReader,
  outline: DocumentOutline,
  fileName: string,
): BlockReader {
  const source = createChunkSource(indexReader, outline.contentId);
  const getChunkLayout = once(() => chooseChunkLayout(fileName, outline, source));
  let cachedBlocksByChunk: DocumentBlock[][] = [];

  async function loadBlock(offset: number, chunkOffset: number): Promise<DocumentBlock> {
    const [layOutChunk, context] = await Promise.all([
      getChunkLayout(),
      source.readChunkAt(chunkOffset),
    ]);
    const { chunk, previousChunk } = context;
    const blocks = (await layOutChunk(context)).flatMap(groupRows).map((group, index) => ({
      ...group,
      pageNumber: chunk.pageNumber,
      isPageStart: index === 0 && !previousChunk,
    }));
    cachedBlocksByChunk = [blocks, ...cachedBlocksByChunk].slice(0, MAX_CACHED_CHUNK_COUNT);

    const block = blocks.find((candidate) => containsOffset(candidate, offset));
    if (block) {
      return block;
    }
    if (previousChunk && offset === chunkOffset) {
      // The first row of a prose chunk is laid out with the previous chunk.
      return loadBlock(offset, previousChunk.startOffset);
    }
    throw new RangeError(`No block holds offset=${offset}, textLength=${outline.textLength}`);
  }

  return async (offset) =>
    cachedBlocksByChunk.flat().find((block) => containsOffset(block, offset)) ??
    loadBlock(offset, offset);
}
