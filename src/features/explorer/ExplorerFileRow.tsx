import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share2 from 'lucide-react-native/icons/share-2';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';

import type { FileSelection } from '../../domain/file-operations/createFileSelection';
import type { FileMetadata } from '../../engine/FileMetadata';
import { getParentPath } from '../../engine/paths';
import { useFileActions } from '../../state/FileActionsContext';
import { INDEX_QUERY_SCOPE } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeContext';
import { useIsFileSelected } from '../../state/useFileSelection';
import { useOpenViewer } from '../../state/useOpenViewer';
import { FileListItem, haptics, iconSizes, MenuButton } from '../../ui';
import { formatDate, formatSize, joinDetails } from '../../ui/format';
import { rowStyles } from './browser/rowStyles';

interface ExplorerFileRowProps {
  readonly file: FileMetadata;
  readonly selection: FileSelection;
  readonly isSelecting: boolean;
  readonly isHighlighted: boolean;
}

export const ExplorerFileRow = memo(function ExplorerFileRow({
  file,
  selection,
  isSelecting,
  isHighlighted,
}: ExplorerFileRowProps) {
  const openViewer = useOpenViewer();
  const description = useFileDescription(file);
  const isSelected = useIsFileSelected(selection, file.path);

  function handleLongPress(): void {
    haptics.playLongPress();
    selection.toggleFile(file);
  }

  if (isSelecting) {
    return (
      <FileListItem
        name={file.name}
        description={description}
        control="checkbox"
        isChecked={isSelected}
        isSelected={isSelected}
        onPress={() => selection.toggleFile(file)}
        // Without a handler, releasing the long press that began the selection would be a press.
        onLongPress={handleLongPress}
      />
    );
  }
  return (
    <FileListItem
      name={file.name}
      description={description}
      action={<FileMenuButton file={file} />}
      isSelected={isHighlighted}
      onPress={() => openViewer({ path: file.path })}
      onLongPress={handleLongPress}
      style={isHighlighted && rowStyles.highlighted}
    />
  );
});

function useFileDescription({ path, sizeBytes, modifiedAtMs }: FileMetadata): string {
  const { engine, services } = useRuntime();
  const directoryPath = getParentPath(path);
  // The rows share one query. It omits unsupported types, so a photo keeps its date.
  const { data: isNameOnly } = useQuery({
    queryKey: [INDEX_QUERY_SCOPE, 'nameOnlyPaths', directoryPath],
    queryFn: () => engine.indexReader.listNameOnlyPaths(directoryPath),
    select: (nameOnlyPaths) => nameOnlyPaths.includes(path),
    // Only the name-only rows then render again when the paths arrive.
    placeholderData: [],
  });
  return joinDetails(
    formatSize(sizeBytes),
    isNameOnly
      ? 'Searchable by name only'
      : formatDate(modifiedAtMs, services.clock.getCurrentTimeMs()),
  );
}

function FileMenuButton({ file }: { readonly file: FileMetadata }) {
  const { copyFiles, deleteFiles, moveFiles, openExternally, shareFiles } = useFileActions();
  return (
    <MenuButton
      label={`Actions for ${file.name}`}
      color="onSurfaceVariant"
      iconSize={iconSizes.medium}
      items={[
        {
          icon: SquareArrowOutUpRight,
          label: 'Open externally',
          onPress: () => void openExternally(file),
        },
        { icon: Share2, label: 'Share', onPress: () => void shareFiles([file]) },
        { icon: Copy, label: 'Copy', onPress: () => void copyFiles([file]) },
        { icon: FolderInput, label: 'Move', onPress: () => void moveFiles([file]) },
        {
          icon: Trash,
          label: 'Delete',
          isDestructive: true,
          onPress: () => void deleteFiles([file]),
        },
      ]}
    />
  );
}
