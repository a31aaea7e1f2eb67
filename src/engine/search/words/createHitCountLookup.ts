import type { Database } from '../../../ports/Database';
import { countTermInstances, limitCountedTerms } from '../../storage/search/leafSelections';
import type { LeafQuery, LeafSelector } from '../../storage/search/LeafSelector';

/** The count is one statement, which cannot be cancelled. This keeps it near a second. */
const MAX_COUNTED_INSTANCE_COUNT = 2_500_000;

type HitCounts = Partial<Record<number, number>>;

/**
 * Implements `CompiledQuery.lookUpHitCount` for words that are too frequent to be counted before the
 * first page. FTS5 can list a term's instances only for all files at once, which still takes less time
 * than reading the text of one page of results. A content never changes, so the counts stay valid.
 */
export function createHitCountLookup(database: Database, query: LeafQuery) {
  let pendingCounts: Promise<HitCounts> | null = null;
  return async (contentId: number): Promise<number | null> => {
    pendingCounts ??= readHitCounts(database, query).catch((error: unknown) => {
      pendingCounts = null;
      throw error;
    });
    return (await pendingCounts)[contentId] ?? null;
  };
}

async function readHitCounts(database: Database, query: LeafQuery): Promise<HitCounts> {
  const selectors = query.selectors.filter((selector) => selector.isPositive);
  const isCountable =
    query.hasDisjointHits &&
    areCounted(selectors) &&
    areCounted(await limitCountedTerms(database, selectors, MAX_COUNTED_INSTANCE_COUNT));
  return isCountable ? countTermInstances(database, selectors) : {};
}

function areCounted(selectors: readonly LeafSelector[]): boolean {
  return selectors.length > 0 && selectors.every((selector) => selector.countedTerm !== null);
}
