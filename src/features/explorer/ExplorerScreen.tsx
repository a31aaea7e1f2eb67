import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileSelection } from '../../domain/file-operations/createFileSelection';
import type { FileMetadata } from '../../engine/FileMetadata';
import type { TabScreenProps } from '../../state/routes';
import {
  useFileSelection,
  useSelectionActionBarProps,
  useSelectionTopBarProps,
} from '../../state/useFileSelection';
import {
  IconButton,
  Screen,
  SelectionActionBar,
  SelectionTopBar,
  spacing,
  TabHeader,
} from '../../ui';
import { DirectoryPane } from './browser/DirectoryPane';
import { LocationBar } from './browser/LocationBar';
import { NewDirectoryButton } from './browser/NewDirectoryButton';
import { useDirectoryBrowser } from './browser/useDirectoryBrowser';
import { ExplorerFileRow } from './ExplorerFileRow';

export function ExplorerScreen({ route: { params } }: TabScreenProps<'Explorer'>) {
  const { selection, isSelecting } = useFileSelection();
  const browser = useDirectoryBrowser({ handlesBack: !isSelecting });
  const { entries, revealEntry } = browser;
  const files = useMemo(() => entries?.filter((entry) => entry.kind === 'file') ?? [], [entries]);

  useLayoutEffect(() => {
    if (params) {
      revealEntry(params.revealedFilePath);
    }
  }, [params, revealEntry]);

  // An action must never apply to selected files of a directory that is no longer shown.
  useLayoutEffect(() => selection.exit(), [selection, browser.directoryPath]);

  return (
    <Screen>
      {isSelecting ? (
        <ExplorerSelectionTopBar selection={selection} files={files} />
      ) : (
        <TabHeader
          title="Explorer"
          actions={
            <>
              <NewDirectoryButton browser={browser} onCreated={revealEntry} />
              <IconButton
                icon={SquareCheckBig}
                label="Select"
                isDisabled={files.length === 0}
                onPress={selection.start}
              />
            </>
          }
        />
      )}
      <LocationBar browser={browser} />
      <DirectoryPane
        browser={browser}
        canOpenDirectories={!isSelecting}
        renderFile={(file, isHighlighted) => (
          <ExplorerFileRow
            file={file}
            selection={selection}
            isSelecting={isSelecting}
            isHighlighted={isHighlighted}
          />
        )}
      />
      {isSelecting && <ExplorerSelectionActionBar selection={selection} />}
    </Screen>
  );
}

interface SelectionBarProps {
  readonly selection: FileSelection;
  readonly files: readonly FileMetadata[];
}

function ExplorerSelectionTopBar({ selection, files }: SelectionBarProps) {
  const barProps = useSelectionTopBarProps(selection, files.length, () => Promise.resolve(files));
  return (
    <View style={styles.selectionTopBar}>
      <SelectionTopBar {...barProps} />
    </View>
  );
}

function ExplorerSelectionActionBar({ selection }: Pick<SelectionBarProps, 'selection'>) {
  const barProps = useSelectionActionBarProps(selection);
  return <SelectionActionBar {...barProps} />;
}

const styles = StyleSheet.create({
  // Matches the height of `TabHeader`, so that rows do not move under the finger.
  selectionTopBar: { marginTop: -spacing.sm },
});
