import { DatabaseError } from '../../ports/Database';
import { createChunker } from '../analysis/createChunker';
import type { AnalyzedChunk } from '../analysis/TextChunk';
import { ExtractionError, type SkipReason } from '../extraction/ExtractionError';
import { extractText } from '../extraction/extractText';
import type { ExtractionServices } from '../extraction/Format';
import type { FileMetadata } from '../FileMetadata';
import { AbortError } from '../scheduling';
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
    await addChunks(chunker.finishDocument());
  } catch (error) {
    writer.releaseContent(contentId);
    if (error instanceof AbortError || error instanceof DatabaseError) {
      throw error;
    }
    // An unexpected error in one file must not fail every job. An unreadable file is retried.
    const skipReason = error instanceof ExtractionError ? error.skipReason : 'unreadable';
    return { contentId: null, skipReason };
  }

  writer.addOutline(outlineBuilder.buildOutline(contentId));
  return { contentId, skipReason: null };
}
