import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import Share2 from 'lucide-react-native/icons/share-2';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import Trash from 'lucide-react-native/icons/trash';
import { useWindowDimensions } from 'react-native';

import type { FileMetadata } from '../../engine/FileMetadata';
import { getFileName, getParentPath } from '../../engine/paths';
import { useFileActions } from '../../state/FileActionsContext';
import { useRootNavigation } from '../../state/routes';
import { useVolumes } from '../../state/useVolumes';
import {
  FileNameText,
  IconButton,
  MenuButton,
  MIN_TOUCH_TARGET,
  PathText,
  TopAppBar,
  useHasLargeText,
} from '../../ui';
import { formatDirectoryPath, formatSize } from '../../ui/format';

/** In a narrower window Share is in the menu, which leaves room for the file's name. */
const MIN_WIDTH_FOR_SHARE_BUTTON = 380;
/** Back and three actions. */
const BUTTONS_WIDTH = 4 * MIN_TOUCH_TARGET;

interface ViewerTopBarProps {
  readonly path: string;
  /** `null` hides the actions. */
  readonly file: FileMetadata | null;
}

export function ViewerTopBar({ path, file }: ViewerTopBarProps) {
  const navigation = useRootNavigation();
  const directoryLabel = formatDirectoryPath(getParentPath(path), useVolumes());
  return (
    <TopAppBar
      title={<FileNameText name={getFileName(path)} variant="titleMedium" />}
      subtitle={
        <PathText
          path={directoryLabel}
          details={file ? formatSize(file.sizeBytes) : ''}
          reservedWidth={BUTTONS_WIDTH}
        />
      }
      onNavigate={() => navigation.goBack()}
      actions={file && <FileActionButtons file={file} />}
    />
  );
}

function FileActionButtons({ file }: { readonly file: FileMetadata }) {
  const actions = useFileActions();
  const hasLargeText = useHasLargeText();
  const hasShareButton = useWindowDimensions().width >= MIN_WIDTH_FOR_SHARE_BUTTON && !hasLargeText;
  const shareAction = {
    icon: Share2,
    label: 'Share',
    onPress: () => void actions.shareFiles([file]),
  };
  return (
    <>
      <IconButton
        icon={SquareArrowOutUpRight}
        label="Open externally"
        onPress={() => void actions.openExternally(file)}
      />
      {hasShareButton && <IconButton {...shareAction} />}
      <MenuButton
        label="More actions"
        items={[
          ...(hasShareButton ? [] : [shareAction]),
          { icon: Copy, label: 'Copy', onPress: () => void actions.copyFiles([file]) },
          { icon: FolderInput, label: 'Move', onPress: () => void actions.moveFiles([file]) },
          {
            icon: FolderSearch,
            label: 'Show in folder',
            onPress: () => void actions.showInDirectory(file),
          },
          {
            icon: Trash,
            label: 'Delete',
            isDestructive: true,
            onPress: () => void actions.deleteFiles([file]),
          },
        ]}
      />
    </>
  );
}
