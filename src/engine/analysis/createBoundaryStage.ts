import { listTerms, TERM_CHARACTERS } from './indexForm';
import type { AnalyzedChunk } from './TextChunk';

/** The tokens on each side of a boundary: the largest gap of a proximity query, and one term. */
export const BOUNDARY_TOKEN_COUNT = 51;

/** Marks a chunk without tokens, whose `boundary` does not show the tokens that follow it. */
export const TOKENLESS_CHUNK_TERM = '∅';

export interface ChunkWithBody extends Omit<AnalyzedChunk, 'boundary'> {
  readonly symbols: readonly string[];
}

const TERM = `[${TERM_CHARACTERS}]+`;
const SEPARATOR = `[^${TERM_CHARACTERS}]`;
const BOUNDARY_SIDE = `${TERM}(?:${SEPARATOR}+${TERM}){${BOUNDARY_TOKEN_COUNT - 1}}`;
const FIRST_TERMS = new RegExp(`^${SEPARATOR}*(${BOUNDARY_SIDE})`);
/** A lookbehind matches from right to left, so it reads only the end of a text. */
const LAST_TERMS = new RegExp(`(?<=(${BOUNDARY_SIDE})${SEPARATOR}*)`, 'y');

interface OpenBoundary {
  readonly chunk: ChunkWithBody;
  readonly lastTerms: string;
  followingTerms: string;
  isComplete: boolean;
}

/** Returns a function that holds each chunk back until the tokens of its `boundary` are known. */
export function createBoundaryStage() {
  const queue: OpenBoundary[] = [];
  let incompleteBoundaries: OpenBoundary[] = [];

  function addChunk(chunk: ChunkWithBody): void {
    const { firstTerms, lastTerms } = getEdgeTerms(chunk.body);
    incompleteBoundaries.forEach((boundary) => appendTerms(boundary, firstTerms));
    // A chunk without tokens does not wait for the next ones, because any number of such can follow.
    const boundary = { chunk, lastTerms, followingTerms: '', isComplete: lastTerms === '' };
    queue.push(boundary);
    incompleteBoundaries = [...incompleteBoundaries, boundary].filter(
      ({ isComplete }) => !isComplete,
    );
  }

  return (chunks: readonly ChunkWithBody[], isDocumentEnd: boolean): AnalyzedChunk[] => {
    chunks.forEach(addChunk);
    const incompleteIndex = isDocumentEnd ? -1 : queue.findIndex(({ isComplete }) => !isComplete);
    return queue.splice(0, incompleteIndex < 0 ? queue.length : incompleteIndex).map(closeBoundary);
  };
}

function getEdgeTerms(body: string): { firstTerms: string; lastTerms: string } {
  const firstTerms = FIRST_TERMS.exec(body)?.[1] ?? listTerms(body).join(' ');
  LAST_TERMS.lastIndex = body.length;
  return { firstTerms, lastTerms: LAST_TERMS.exec(body)?.[1] ?? firstTerms };
}

function appendTerms(boundary: OpenBoundary, terms: string): void {
  const allTerms = `${boundary.followingTerms} ${terms}`.trim();
  const completeTerms = FIRST_TERMS.exec(allTerms)?.[1];
  boundary.followingTerms = completeTerms ?? allTerms;
  boundary.isComplete = completeTerms !== undefined;
}

function closeBoundary({ chunk, lastTerms, followingTerms }: OpenBoundary): AnalyzedChunk {
  const { symbols, ...columns } = chunk;
  const terms = followingTerms === '' ? [] : [lastTerms, followingTerms];
  const markers = lastTerms === '' ? [TOKENLESS_CHUNK_TERM] : [];
  return { ...columns, boundary: [...terms, ...markers, ...symbols].join(' ') };
}
