/**
 * What a row loads once it is rendered. A query loses its last observer when the row scrolls away,
 * and react-query then aborts its signal.
 */

import { skipToken, useQuery } from '@tanstack/react-query';

import { findFormat } from '../../../engine/extraction/formatRegistry';
import type { ResultItem, ResultSet, Snippet } from '../../../engine/search/SearchEngine';
import { useRuntime } from '../../../state/RuntimeContext';
import { formatPageTitle } from '../../../ui/format';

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
export function useSnippets({ id, query }: ResultSet, item: ResultItem): readonly Snippet[] {
  const { searchEngine } = useRuntime().engine;
  const { contentId, hitCount, snippet } = item;
  const { data: loadedSnippets = [] } = useQuery({
    queryKey: ['snippets', id, contentId],
    queryFn:
      contentId === null || hitCount === snippet?.highlights.length
        ? skipToken
        : ({ signal }) => searchEngine.listSnippets(contentId, query, signal),
  });
  return loadedSnippets.length === 0 && snippet ? [snippet] : loadedSnippets;
}

/** Returns the title of each snippet's page, or `null` in a format without pages. */
export function usePageTitles(
  { id }: ResultSet,
  { name, contentId }: ResultItem,
  snippets: readonly Snippet[],
): (string | null)[] {
  const { indexReader } = useRuntime().engine;
  const pageKind = findFormat(name)?.pageKind ?? null;
  const pageNumbers = snippets.flatMap((snippet) => snippet.documentPageNumber ?? []);
  const { data: labels } = useQuery({
    queryKey: ['pageLabels', id, contentId, pageNumbers],
    queryFn:
      contentId === null || pageKind === null
        ? skipToken
        : () => indexReader.findPageLabels(contentId, pageNumbers),
  });
  return snippets.map(({ documentPageNumber: pageNumber }) =>
    pageKind === null || pageNumber === null
      ? null
      : formatPageTitle(pageKind, pageNumber, labels?.get(pageNumber) ?? null),
  );
}
