import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';

import { BottomBar, BottomBarItem } from './BottomBar';

interface SelectionActionBarProps {
  /** Set while no file is selected. */
  readonly isDisabled?: boolean;
  readonly onCopy: () => void;
  readonly onMove: () => void;
  readonly onShare: () => void;
  readonly onDelete: () => void;
}

/** Replaces the `NavigationBar` while files are being selected. */
export function SelectionActionBar({
  isDisabled = false,
  onCopy,
  onMove,
  onShare,
  onDelete,
}: SelectionActionBarProps) {
  const itemProps = { color: 'onSurface', disabled: isDisabled } as const;
  return (
    <BottomBar role="toolbar" aria-label="Selected files">
      <BottomBarItem {...itemProps} icon={Copy} label="Copy" onPress={onCopy} />
      <BottomBarItem {...itemProps} icon={FolderInput} label="Move" onPress={onMove} />
      <BottomBarItem {...itemProps} icon={Share2} label="Share" onPress={onShare} />
      <BottomBarItem {...itemProps} icon={Trash} label="Delete" color="error" onPress={onDelete} />
    </BottomBar>
  );
}
