/** Finds the files that a pattern matches. A file is a result as soon as it has one hit. */

import {
  listContentCandidates,
  listNameCandidates,
  type CandidateContent,
  type CandidateFile,
} from '../../storage/search/patternCandidates';
import type { FileMatch, ResultWriter } from '../../storage/search/ResultWriter';
import { NAME_BONUS } from '../../storage/search/selectRankedFiles';
import { lookUpTerms, type TermLookup } from '../../storage/search/termBlocks';
import { MAX_CHUNKS_PER_READ } from '../textWindows';
import type { ChunkWindow } from './addContext';
import { findTextHits, findWindowHits, readNextWindows, type Scan } from './scanChunks';
import { createWholeWindow } from './scanText';

/** Scales a modification time to less than `NAME_BONUS`, and keeps milliseconds distinct. */
const SCORE_PER_MS = 1e-14;

/** Each term costs a seek in every index segment. With more terms, scanning the text is faster. */
const MAX_TERM_COUNT = 300;

const NO_REQUIRED_TERMS: TermLookup = { terms: [], lastContentId: 0 };

interface TextMatch {
  readonly file: CandidateFile;
  readonly firstSequence: number;
}

export async function collectPatternMatches(scan: Scan, writer: ResultWriter): Promise<void> {
  const { database, deadline } = scan;
  const nameMatchIds = await collectNameMatches(scan, writer);
  const requiredTerms = await findRequiredTerms(scan);
  for await (const contents of listContentCandidates(
    database,
    writer.scopeCondition,
    requiredTerms,
  )) {
    const matches = await findTextMatches(scan, contents);
    await writer.addMatches(
      matches.map(({ file, firstSequence }) => ({
        ...buildFileMatch(file, nameMatchIds.has(file.fileId)),
        firstSequence,
      })),
    );
    if (deadline.hasExpired) {
      return;
    }
  }
}

/** Returns terms of which every hit overlaps one, for the contents that the index can narrow. */
async function findRequiredTerms({ database, pattern, deadline }: Scan): Promise<TermLookup> {
  if (!pattern.termGlobs) {
    return NO_REQUIRED_TERMS;
  }
  const terms: string[] = [];
  let lastContentId = Number.MAX_SAFE_INTEGER;
  for (const termGlob of pattern.termGlobs) {
    const lookup = await lookUpTerms(database, termGlob, MAX_TERM_COUNT - terms.length);
    if (!lookup || (await deadline.checkExpired())) {
      return NO_REQUIRED_TERMS;
    }
    terms.push(...lookup.terms);
    lastContentId = Math.min(lastContentId, lookup.lastContentId);
  }
  return { terms, lastContentId };
}

/** Returns the IDs of the files that it added to `writer`. */
async function collectNameMatches(scan: Scan, writer: ResultWriter): Promise<Set<number>> {
  const { database, pattern, deadline } = scan;
  const fileIds = new Set<number>();
  for await (const files of listNameCandidates(
    database,
    writer.scopeCondition,
    pattern.textGlobs,
  )) {
    if (await deadline.checkExpired()) {
      break;
    }
    const matches: FileMatch[] = [];
    for (const file of files) {
      const [hit] = await findTextHits(scan, createWholeWindow(file.name), 1);
      if (hit) {
        fileIds.add(file.fileId);
        matches.push(buildFileMatch(file, true));
      }
    }
    await writer.addMatches(matches);
  }
  return fileIds;
}

/** Reads a few chunks of many files in each call, and stops reading a file at its first hit. */
async function findTextMatches(scan: Scan, contents: CandidateContent[]): Promise<TextMatch[]> {
  const matches: TextMatch[] = [];
  for (
    let maxCount = 1;
    contents.length > 0 && !(await scan.deadline.checkExpired());
    maxCount *= 4
  ) {
    const batch = contents.splice(0, MAX_CHUNKS_PER_READ);
    const countPerFile = Math.min(maxCount, Math.floor(MAX_CHUNKS_PER_READ / batch.length));
    const queues = batch.map(({ chunkIds }) => chunkIds);
    const allWindows = await readNextWindows(scan, queues, countPerFile);
    for (const content of batch) {
      const windows = allWindows.filter(({ chunk }) => chunk.contentId === content.contentId);
      const window = await findFirstMatchingWindow(scan, windows);
      if (window) {
        const readIds = windows.slice(windows.indexOf(window)).map(({ chunk }) => chunk.id);
        scan.knownCandidateIds.set(content.contentId, readIds.concat(content.chunkIds));
        matches.push({ file: content, firstSequence: window.chunk.sequence });
      } else if (content.chunkIds.length > 0) {
        // It goes last, so that one large file cannot use up the time of all others.
        contents.push(content);
      }
    }
  }
  return matches;
}

async function findFirstMatchingWindow(
  scan: Scan,
  windows: readonly ChunkWindow[],
): Promise<ChunkWindow | null> {
  for (const window of windows) {
    const [hit] = await findWindowHits(scan, window, { maxCount: 1 });
    if (hit) {
      return window;
    }
  }
  return null;
}

/** The score ranks name matches first, and then the newest files. */
function buildFileMatch(file: CandidateFile, isNameMatch: boolean): FileMatch {
  return {
    fileId: file.fileId,
    contentId: file.contentId,
    score: (isNameMatch ? NAME_BONUS : 0) + file.modifiedAtMs * SCORE_PER_MS,
    firstSequence: null,
    hitCount: file.contentId === null ? 0 : null,
  };
}
