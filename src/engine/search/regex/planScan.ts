import { countChunksWithTerms } from '../../storage/search/patternCandidates';
import { lookUpTerms, type TermLookup } from '../../storage/search/termBlocks';
import type { Prefilter } from './compilePattern';
import type { Scan } from './scanChunks';

/** Each term costs a seek in every index segment. With more terms, scanning the text is faster. */
const MAX_TERM_COUNT = 300;

/** Scanning this many chunks takes as long as looking up the terms of another prefilter. */
const CHUNKS_PER_TERM_LOOKUP = 150;

const NO_REQUIRED_TERMS: TermLookup = { terms: [], lastContentId: 0 };

interface ScanPlan {
  readonly textGlobs: readonly string[];
  /** Every hit overlaps one of these terms. */
  readonly requiredTerms: TermLookup;
}

/** Chooses the prefilter that leaves fewer chunks. Only the index knows that for `huge.*right`. */
export async function planScan(scan: Scan): Promise<ScanPlan> {
  const [firstPrefilter, secondPrefilter] = scan.pattern.prefilters;
  const firstPlan = await buildPlan(scan, firstPrefilter);
  if (!secondPrefilter) {
    return firstPlan;
  }
  const firstChunkCount = await countCandidates(scan, firstPlan);
  if (firstChunkCount <= CHUNKS_PER_TERM_LOOKUP) {
    return firstPlan;
  }
  const secondPlan = await buildPlan(scan, secondPrefilter);
  return (await countCandidates(scan, secondPlan)) < firstChunkCount ? secondPlan : firstPlan;
}

async function buildPlan(scan: Scan, { textGlobs, termGlobs }: Prefilter): Promise<ScanPlan> {
  const requiredTerms = termGlobs ? await findRequiredTerms(scan, termGlobs) : NO_REQUIRED_TERMS;
  return { textGlobs, requiredTerms };
}

async function countCandidates({ database }: Scan, { requiredTerms }: ScanPlan): Promise<number> {
  return requiredTerms === NO_REQUIRED_TERMS
    ? Infinity
    : countChunksWithTerms(database, requiredTerms.terms);
}

async function findRequiredTerms(
  { database, deadline }: Scan,
  termGlobs: readonly string[],
): Promise<TermLookup> {
  const terms: string[] = [];
  let lastContentId = Number.MAX_SAFE_INTEGER;
  for (const termGlob of termGlobs) {
    const lookup = await lookUpTerms(database, termGlob, MAX_TERM_COUNT - terms.length);
    if (!lookup || (await deadline.checkExpired())) {
      return NO_REQUIRED_TERMS;
    }
    terms.push(...lookup.terms);
    lastContentId = Math.min(lastContentId, lookup.lastContentId);
  }
  return { terms, lastContentId };
}
