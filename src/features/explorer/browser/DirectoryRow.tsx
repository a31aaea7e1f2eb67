import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useStore } from 'zustand';

import type { SortedEntry } from '../../../domain/file-operations/listSortedEntries';
import { findCoveringExclusion } from '../../../engine/indexing/indexScope';
import { STORAGE_QUERY_SCOPE } from '../../../state/queryKeys';
import { useRuntime } from '../../../state/RuntimeContext';
import { DirectoryBadge, FileNameText, ListItem } from '../../../ui';
import { formatCount, formatDate, joinDetails } from '../../../ui/format';
import { rowStyles } from './rowStyles';

interface DirectoryRowProps {
  readonly directory: SortedEntry;
  readonly isHighlighted: boolean;
  readonly isDisabled: boolean;
  readonly onOpen: (path: string) => void;
}

export const DirectoryRow = memo(function DirectoryRow({
  directory: { path, name, modifiedAtMs },
  isHighlighted,
  isDisabled,
  onOpen,
}: DirectoryRowProps) {
  const { indexManager, services } = useRuntime();
  const entryCount = useEntryCount(path);
  const isExcluded = useStore(
    indexManager.store,
    ({ settings }) => findCoveringExclusion(path, settings) !== undefined,
  );

  return (
    <ListItem
      title={<FileNameText name={name} variant="listTitle" />}
      description={joinDetails(
        entryCount !== null && (entryCount === 0 ? 'Empty' : formatCount(entryCount, 'item')),
        isExcluded
          ? 'Excluded from search'
          : formatDate(modifiedAtMs, services.clock.getCurrentTimeMs()),
      )}
      leading={<DirectoryBadge />}
      hasChevron
      isSelected={isHighlighted}
      isDisabled={isDisabled}
      onPress={() => onOpen(path)}
      style={isHighlighted && [rowStyles.highlighted, rowStyles.highlightedDirectory]}
    />
  );
});

/** Returns `null` while the count loads, and for a directory that cannot be listed. */
function useEntryCount(directoryPath: string): number | null {
  const { fileSystem } = useRuntime().services;
  const { data: entryCounts } = useQuery({
    queryKey: [STORAGE_QUERY_SCOPE, 'entryCount', directoryPath],
    queryFn: () => fileSystem.countDirectoryEntries([directoryPath]),
    staleTime: 0,
  });
  return entryCounts?.[0] ?? null;
}
