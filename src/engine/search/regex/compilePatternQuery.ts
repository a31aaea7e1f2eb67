import type { Database } from '../../../ports/Database';
import type { SearchQuery } from '../../query/SearchQuery';
import type { CompiledQuery } from '../CompiledQuery';
import { collectPatternMatches } from './collectPatternMatches';
import { compilePattern } from './compilePattern';
import { createDeadline } from './createDeadline';
import { readFirstHits, readHits } from './readPatternHits';
import type { Scan } from './scanChunks';
import { findNameHits } from './scanText';

export const PATTERN_TIMEOUT_MS = 5000;

/**
 * Compiles a Regex or Grep query, or throws `QueryError`. The search for files stops after
 * `timeoutMs` with what it has found. One file's hits are read to the end, so that their count is
 * exact; only `signal` stops that.
 */
export function compilePatternQuery(
  database: Database,
  query: SearchQuery,
  timeoutMs = PATTERN_TIMEOUT_MS,
): CompiledQuery {
  const pattern = compilePattern(query);
  const knownCandidates: Scan['knownCandidates'] = new Map();

  function startScan(signal: AbortSignal | undefined, durationMs = timeoutMs): Scan {
    return { database, pattern, knownCandidates, deadline: createDeadline(durationMs, signal) };
  }

  return {
    async collectMatches(writer, signal) {
      const scan = startScan(signal);
      await collectPatternMatches(scan, writer);
      return { isPartial: scan.deadline.hasExpired };
    },
    findNameHits: (name) => findNameHits(pattern, name),
    readFirstHits: (locations, signal) => readFirstHits(startScan(signal), locations),
    readHits: (contentId, signal) => readHits(startScan(signal, Infinity), contentId),
  };
}
