/**
 * What a row loads once it is rendered. A query loses its last observer when the row scrolls away,
 * and react-query then aborts its signal.
 */

import { skipToken, useQuery } from '@tanstack/react-query';

import type { ResultItem, ResultSet, Snippet } from '../../../engine/search/SearchEngine';
import { useRuntime } from '../../../state/RuntimeContext';

/** Returns `null` until the count is known. */
export function useHitCount({ id, query }: ResultSet, item: ResultItem): number | null {
  const { searchEngine } = useRuntime().engine;
  const { contentId, hitCount } = item;
  const { data: loadedHitCount } = useQuery({
    queryKey: ['hitCount', id, contentId],
    queryFn:
      contentId === null || hitCount !== null
        ? skipToken
        : ({ signal }) => searchEngine.countHits(contentId, query, signal),
  });
  return hitCount ?? loadedHitCount ?? null;
}

/** Returns only the first snippet until the others are loaded. */
export function useSnippets({ id, query }: ResultSet, item: ResultItem) {
  const { searchEngine } = useRuntime().engine;
  const { contentId, hitCount, snippet } = item;
  const { data: loadedSnippets = [], isLoading } = useQuery({
    queryKey: ['snippets', id, contentId],
    queryFn:
      contentId === null || hitCount === snippet?.highlights.length
        ? skipToken
        : ({ signal }) => searchEngine.listSnippets(contentId, query, signal),
  });
  const snippets: readonly Snippet[] =
    loadedSnippets.length === 0 && snippet ? [snippet] : loadedSnippets;
  return { snippets, isLoading };
}
