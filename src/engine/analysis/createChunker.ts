/**
 * Turns a document's sections into chunks with their index columns, as the sections arrive.
 *
 * Invariants: each token is in the `body` of the chunk in which it starts. Any
 * `BOUNDARY_TOKEN_COUNT + 1` consecutive tokens are also consecutive in the `body` or the `boundary`
 * of the chunk that holds the first of them, however many chunks they span.
 */

import type { TextSection } from '../extraction/Format';
import { createTextSplitter } from './createTextSplitter';
import { foldText, type FoldedText } from './foldText';
import { listEdgeTerms, LOOKAHEAD_LENGTH, toIndexForm } from './indexForm';
import type { AnalyzedChunk, TextChunk } from './TextChunk';

/** The largest token gap of a proximity query, and one term. */
export const BOUNDARY_TOKEN_COUNT = 51;

/** A chunk is returned once the tokens after it are known, so either method can return none. */
export interface Chunker {
  addSection(section: TextSection): AnalyzedChunk[];
  finishDocument(): AnalyzedChunk[];
}

interface FoldedChunk {
  readonly chunk: TextChunk;
  readonly foldedText: FoldedText;
}

type ChunkWithBody = Omit<AnalyzedChunk, 'boundary'>;

/** A step that holds items back until it has seen enough of the following ones. */
type Stage<Input, Output> = (inputs: readonly Input[], isDocumentEnd: boolean) => Output[];

export function createChunker(): Chunker {
  const splitter = createTextSplitter();
  const addBodies = createBodyStage();
  const addBoundaries = createBoundaryStage();
  return {
    addSection: (section) => addBoundaries(addBodies(splitter.addSection(section), false), false),
    finishDocument: () => addBoundaries(addBodies(splitter.finishDocument(), true), true),
  };
}

function createBodyStage(): Stage<TextChunk, ChunkWithBody> {
  const queue: FoldedChunk[] = [];
  let precedingText = '';

  return (chunks, isDocumentEnd) => {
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

interface OpenBoundary {
  readonly chunk: ChunkWithBody;
  readonly terms: string[];
  missingTermCount: number;
}

function createBoundaryStage(): Stage<ChunkWithBody, AnalyzedChunk> {
  const queue: OpenBoundary[] = [];
  let incompleteBoundaries: OpenBoundary[] = [];

  function extendBoundaries(body: string): void {
    const firstTerms = listEdgeTerms(body, 'start', BOUNDARY_TOKEN_COUNT);
    for (const boundary of incompleteBoundaries) {
      const terms = firstTerms.slice(0, boundary.missingTermCount);
      boundary.terms.push(...terms);
      boundary.missingTermCount -= terms.length;
    }
  }

  return (chunks, isDocumentEnd) => {
    for (const chunk of chunks) {
      extendBoundaries(chunk.body);
      const terms = listEdgeTerms(chunk.body, 'end', BOUNDARY_TOKEN_COUNT);
      // No match starts in a chunk without tokens, so it needs no boundary.
      const missingTermCount = terms.length > 0 ? BOUNDARY_TOKEN_COUNT : 0;
      const boundary = { chunk, terms, missingTermCount };
      queue.push(boundary);
      incompleteBoundaries = [...incompleteBoundaries, boundary].filter(isIncomplete);
    }
    const incompleteIndex = isDocumentEnd ? -1 : queue.findIndex(isIncomplete);
    return queue.splice(0, incompleteIndex < 0 ? queue.length : incompleteIndex).map(closeBoundary);
  };
}

function isIncomplete(boundary: OpenBoundary): boolean {
  return boundary.missingTermCount > 0;
}

function closeBoundary({ chunk, terms, missingTermCount }: OpenBoundary): AnalyzedChunk {
  const hasFollowingTerms = missingTermCount < BOUNDARY_TOKEN_COUNT;
  return { ...chunk, boundary: hasFollowingTerms ? terms.join(' ') : '' };
}
