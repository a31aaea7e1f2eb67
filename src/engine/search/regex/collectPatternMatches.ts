/** Finds the files that a pattern matches. A file is a result as soon as it has one hit. */

import {
  listContentCandidates,
  listNameCandidates,
  type CandidateContent,
  type CandidateFile,
} from '../../storage/search/patternCandidates';
import type { FileMatch, ResultWriter } from '../../storage/search/ResultWriter';
import { NAME_BONUS } from '../../storage/search/selectRankedFiles';
import { MAX_CHUNKS_PER_READ } from '../textWindows';
import type { ChunkWindow } from './addContext';
import { planScan } from './planScan';
import { findTextHits, findWindowHits, readNextWindows, type Scan } from './scanChunks';
import { createWholeWindow } from './scanText';

/** Scales a modification time to less than `NAME_BONUS`, and keeps milliseconds distinct. */
const SCORE_PER_MS = 1e-14;

interface TextMatch {
  readonly file: CandidateFile;
  readonly firstSequence: number;
}

export async function collectPatternMatches(scan: Scan, writer: ResultWriter): Promise<void> {
  const { database, deadline } = scan;
  const nameMatchIds = await collectNameMatches(scan, writer);
  const { textGlobs, requiredTerms } = await planScan(scan);
  for await (const contents of listContentCandidates(
    database,
    writer.scopeCondition,
    requiredTerms,
  )) {
    const matches = await findTextMatches(scan, contents, textGlobs);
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

/** Returns the IDs of the files that it added to `writer`. */
async function collectNameMatches(scan: Scan, writer: ResultWriter): Promise<Set<number>> {
  const { database, pattern, deadline } = scan;
  const fileIds = new Set<number>();
  for await (const files of listNameCandidates(
    database,
    writer.scopeCondition,
    pattern.prefilters[0].textGlobs,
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
async function findTextMatches(
  scan: Scan,
  contents: CandidateContent[],
  globs: readonly string[],
): Promise<TextMatch[]> {
  const matches: TextMatch[] = [];
  for (
    let maxCount = 1;
    contents.length > 0 && !(await scan.deadline.checkExpired());
    maxCount *= 4
  ) {
    const batch = contents.splice(0, MAX_CHUNKS_PER_READ);
    const countPerFile = Math.min(maxCount, Math.floor(MAX_CHUNKS_PER_READ / batch.length));
    const queues = batch.map(({ chunkIds }) => chunkIds);
    const allWindows = await readNextWindows(scan, queues, globs, countPerFile);
    for (const content of batch) {
      const windows = allWindows.filter(({ chunk }) => chunk.contentId === content.contentId);
      const window = await findFirstMatchingWindow(scan, windows);
      if (window) {
        const readIds = windows.slice(windows.indexOf(window)).map(({ chunk }) => chunk.id);
        const chunkIds = readIds.concat(content.chunkIds);
        scan.knownCandidates.set(content.contentId, { chunkIds, globs });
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
