/** Finds the files that a pattern matches. A file is a result as soon as it has one hit. */

import {
  listContents,
  listNameCandidates,
  type CandidateFile,
} from '../../storage/search/patternCandidates';
import type { ChunkWindow } from '../../storage/search/readChunkWindows';
import type { FileMatch, ResultWriter } from '../../storage/search/ResultWriter';
import { findRequiredTerms, listChunkQueues, type QueuedContent } from './listChunkQueues';
import {
  findTextHits,
  findWindowHits,
  MAX_WINDOW_COUNT,
  readNextWindows,
  type Scan,
} from './scanChunks';
import { createWholeWindow } from './scanText';

const NAME_BONUS = 2;

/** Scales a modification time to less than `NAME_BONUS`, and keeps milliseconds distinct. */
const SCORE_PER_MS = 1e-14;

/** Candidates after a file's first hit are read in vain, so each statement takes few per file. */
const MAX_WINDOWS_PER_FILE = 4;

interface TextMatch {
  readonly file: CandidateFile;
  readonly firstSequence: number;
}

export async function collectPatternMatches(scan: Scan, writer: ResultWriter): Promise<void> {
  const nameMatchIds = await collectNameMatches(scan, writer);
  const requiredTerms = await findRequiredTerms(scan);
  for await (const contents of listContents(scan.database, writer.scopeCondition)) {
    if (contents.length === 0 || (await scan.deadline.checkExpired())) {
      return;
    }
    const queuedContents = await listChunkQueues(scan, contents, requiredTerms);
    const matches = await findTextMatches(scan, queuedContents);
    await writer.addMatches(
      matches.map(({ file, firstSequence }) => ({
        ...buildFileMatch(file, nameMatchIds.has(file.fileId)),
        firstSequence,
      })),
    );
  }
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

async function findTextMatches(scan: Scan, pendingContents: QueuedContent[]): Promise<TextMatch[]> {
  const matches: TextMatch[] = [];
  while (pendingContents.length > 0 && !(await scan.deadline.checkExpired())) {
    const batch = pendingContents.splice(0, MAX_WINDOW_COUNT);
    const windowLists = await readNextWindows(
      scan,
      batch.map(({ queue }) => queue),
      Math.min(MAX_WINDOWS_PER_FILE, Math.floor(MAX_WINDOW_COUNT / batch.length)),
    );
    for (const [index, { content, queue }] of batch.entries()) {
      const windows = windowLists[index] ?? [];
      const window = await findFirstMatchingWindow(scan, windows);
      if (window) {
        const readIds = windows.slice(windows.indexOf(window)).map(({ chunkId }) => chunkId);
        scan.knownCandidateIds.set(content.contentId, readIds.concat(queue));
        matches.push({ file: content, firstSequence: window.sequence });
      } else if (queue.length > 0) {
        // It goes last, so that one large file cannot use up the time of all others.
        pendingContents.push({ content, queue });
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
