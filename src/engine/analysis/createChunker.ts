/**
 * Turns a document's sections into chunks with their index columns, as the sections arrive.
 *
 * Invariants: each token is in the `body` of the chunk in which it starts. Any
 * `BOUNDARY_TOKEN_COUNT + 1` consecutive tokens are also consecutive in the `body` or the `boundary`
 * of the chunk that holds the first of them, however many chunks they span.
 */

import type { TextSection } from '../extraction/Format';
import { createBoundaryStage, type ChunkWithBody } from './createBoundaryStage';
import { createTextSplitter } from './createTextSplitter';
import { foldText, type FoldedText } from './foldText';
import { listIndexedSymbols, LOOKAHEAD_LENGTH, toIndexForm } from './indexForm';
import type { AnalyzedChunk, TextChunk } from './TextChunk';

/** A chunk is returned once the tokens after it are known, so either method can return none. */
export interface Chunker {
  addSection(section: TextSection): AnalyzedChunk[];
  finishDocument(): AnalyzedChunk[];
}

interface FoldedChunk {
  readonly chunk: TextChunk;
  readonly foldedText: FoldedText;
}

export function createChunker(): Chunker {
  const splitter = createTextSplitter();
  const addBodies = createBodyStage();
  const addBoundaries = createBoundaryStage();
  return {
    addSection: (section) => addBoundaries(addBodies(splitter.addSection(section), false), false),
    finishDocument: () => addBoundaries(addBodies(splitter.finishDocument(), true), true),
  };
}

/** Returns a function that holds each chunk back until the text that ends its last term is known. */
function createBodyStage() {
  const queue: FoldedChunk[] = [];
  let precedingText = '';

  return (chunks: readonly TextChunk[], isDocumentEnd: boolean): ChunkWithBody[] => {
    for (const chunk of chunks) {
      queue.push({ chunk, foldedText: foldText(chunk.text) });
    }
    const outputs: ChunkWithBody[] = [];
    for (const { chunk, foldedText } of queue) {
      const followingText = getLookahead(queue, outputs.length + 1);
      if (followingText.length < LOOKAHEAD_LENGTH && !isDocumentEnd) {
        break;
      }
      const { text } = foldedText;
      const hasWholeWords = !splitsWord(precedingText, text) && !splitsWord(text, followingText);
      outputs.push({
        ...chunk,
        body: toIndexForm(text, precedingText, followingText),
        symbols: listIndexedSymbols(text),
        foldedCharacters: hasWholeWords ? listFoldedCharacters(foldedText) : null,
      });
      precedingText = text || precedingText;
    }
    queue.splice(0, outputs.length);
    return outputs;
  };
}

function getLookahead(queue: readonly FoldedChunk[], firstIndex: number): string {
  let text = '';
  for (let index = firstIndex; index < queue.length && text.length < LOOKAHEAD_LENGTH; index += 1) {
    text += queue[index]?.foldedText.text.slice(0, LOOKAHEAD_LENGTH) ?? '';
  }
  return text;
}

function splitsWord(leftText: string, rightText: string): boolean {
  return /^\S\S$/.test(leftText.slice(-1) + rightText.slice(0, 1));
}

function listFoldedCharacters({ text, replacements }: FoldedText): string {
  const foldedClusters = new Set(replacements.map(({ start, end }) => text.slice(start, end)));
  return [...foldedClusters].join('');
}
