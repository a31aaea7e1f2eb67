import { createChunker } from '../analysis/createChunker';
import type { AnalyzedChunk } from '../analysis/TextChunk';
import { ExtractionError, type SkipReason } from '../extraction/ExtractionError';
import { extractText } from '../extraction/extractText';
import type { ExtractionServices } from '../extraction/Format';
import type { FileMetadata } from '../FileMetadata';
import type { BatchWriter } from './createBatchWriter';
import { createOutlineBuilder } from './createOutlineBuilder';

type ContentResult =
  | { readonly contentId: number; readonly skipReason: null }
  | { readonly contentId: null; readonly skipReason: SkipReason };

/** Streams the text of `file` into a new content of `writer`, without linking it to an entry. */
export async function extractContent(
  file: FileMetadata,
  services: ExtractionServices,
  writer: BatchWriter,
  signal?: AbortSignal,
): Promise<ContentResult> {
  const contentId = writer.createContent();
  const chunker = createChunker();
  const outlineBuilder = createOutlineBuilder();

  function addChunks(chunks: readonly AnalyzedChunk[]): Promise<void> {
    outlineBuilder.addChunks(chunks);
    return writer.addChunks(contentId, chunks);
  }

  try {
    for await (const section of extractText(file, services, signal)) {
      outlineBuilder.addSection(section);
      await addChunks(chunker.addSection(section));
    }
  } catch (error) {
    writer.releaseContent(contentId);
    if (error instanceof ExtractionError) {
      return { contentId: null, skipReason: error.skipReason };
    }
    throw error;
  }

  await addChunks(chunker.finishDocument());
  writer.addOutline(outlineBuilder.buildOutline(contentId));
  return { contentId, skipReason: null };
}
