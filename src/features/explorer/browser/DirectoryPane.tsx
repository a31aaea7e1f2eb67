import { FlashList } from '@shopify/flash-list';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SortedEntry } from '../../../domain/file-operations/listSortedEntries';
import { isWithinDirectory } from '../../../engine/paths';
import { useStorageAccess } from '../../../state/useStorageAccess';
import { AccessBanner, ContentPane, EmptyState, spacing } from '../../../ui';
import { DirectoryRow } from './DirectoryRow';
import { ListingError } from './ListingError';
import { ListingSkeleton } from './ListingSkeleton';
import type { DirectoryBrowser } from './useDirectoryBrowser';

/** The rows that stay visible above the entry at which a list opens. */
const LEADING_ROW_COUNT = 4;

interface DirectoryPaneProps {
  readonly browser: DirectoryBrowser;
  readonly canOpenDirectories?: boolean;
  readonly renderFile: (file: SortedEntry, isHighlighted: boolean) => ReactElement;
}

/** The entries of the browser's directory, or the reason why there are none. */
export function DirectoryPane(props: DirectoryPaneProps) {
  const { isGranted, requestAccess } = useStorageAccess();
  return (
    <>
      {!isGranted && <AccessBanner onRequestAccess={requestAccess} />}
      <ContentPane>
        {isGranted ? (
          <DirectoryContent key={props.browser.location.id} {...props} />
        ) : (
          <EmptyState
            icon={FolderLock}
            title="Folders are locked"
            message="Turn on file access to browse them here."
          />
        )}
      </ContentPane>
    </>
  );
}

function DirectoryContent(props: DirectoryPaneProps) {
  const { browser } = props;
  const { entries, listing } = browser;
  if (entries === null) {
    return listing.isError ? <ListingError browser={browser} /> : <ListingSkeleton />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={FolderOpen}
        title="This folder is empty"
        message={'Files you copy or move here\nwill show up in this list.'}
      />
    );
  }
  return <EntryList {...props} entries={entries} />;
}

function EntryList({
  browser: { location, openDirectory },
  entries,
  canOpenDirectories = true,
  renderFile,
}: DirectoryPaneProps & { readonly entries: readonly SortedEntry[] }) {
  const [initialScrollIndex] = useState(() => findInitialScrollIndex(entries, location.anchorPath));

  function renderEntry(entry: SortedEntry): ReactElement {
    const isHighlighted = location.isAnchorHighlighted && entry.path === location.anchorPath;
    return entry.kind === 'file' ? (
      renderFile(entry, isHighlighted)
    ) : (
      <DirectoryRow
        directory={entry}
        isHighlighted={isHighlighted && canOpenDirectories}
        isDisabled={!canOpenDirectories}
        onOpen={openDirectory}
      />
    );
  }

  return (
    <FlashList
      testID="entry-list"
      data={entries}
      keyExtractor={(entry) => entry.path}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) => renderEntry(entry)}
      initialScrollIndex={initialScrollIndex}
      // Otherwise a new first entry would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.listContent}
    />
  );
}

function findInitialScrollIndex(
  entries: readonly SortedEntry[],
  anchorPath: string,
): number | null {
  const anchorIndex = entries.findIndex((entry) => isWithinDirectory(anchorPath, entry.path));
  return anchorIndex > LEADING_ROW_COUNT ? anchorIndex - LEADING_ROW_COUNT : null;
}

const styles = StyleSheet.create({
  listContent: { paddingVertical: spacing.sm },
});
