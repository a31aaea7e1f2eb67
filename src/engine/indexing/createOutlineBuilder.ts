import { countLineBreaks } from '../analysis/createTextSplitter';
import type { TextChunk } from '../analysis/TextChunk';
import type { TextSection } from '../extraction/Format';
import type { DocumentOutline, DocumentPage } from '../storage/IndexReader';

interface OutlineBuilder {
  addSection(section: TextSection): void;
  addChunks(chunks: readonly TextChunk[]): void;
  buildOutline(contentId: number): DocumentOutline;
}

export function createOutlineBuilder(): OutlineBuilder {
  const pages: Omit<DocumentPage, 'startLine'>[] = [];
  /** A page starts where a chunk starts, or else at the end of the text. */
  const linesByChunkOffset = new Map<number, number>();
  let textLength = 0;
  let lastChunk: TextChunk | undefined;

  return {
    addSection({ text, pageNumber, pageLabel }) {
      if (pageNumber !== null && pageNumber !== pages.at(-1)?.pageNumber) {
        pages.push({ pageNumber, label: pageLabel, startOffset: textLength });
      }
      textLength += text.length;
    },

    addChunks(chunks) {
      for (const chunk of chunks) {
        linesByChunkOffset.set(chunk.startOffset, chunk.startLine);
        lastChunk = chunk;
      }
    },

    buildOutline(contentId) {
      const endLine = lastChunk ? lastChunk.startLine + countLineBreaks(lastChunk.text) : 1;
      const hasUnterminatedLine = lastChunk?.text.endsWith('\n') === false;
      return {
        contentId,
        textLength,
        lineCount: hasUnterminatedLine ? endLine : endLine - 1,
        chunkCount: lastChunk ? lastChunk.sequence + 1 : 0,
        pages: pages.map((page) => ({
          ...page,
          startLine: linesByChunkOffset.get(page.startOffset) ?? endLine,
        })),
      };
    },
  };
}
