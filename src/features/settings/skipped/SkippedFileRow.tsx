import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { exceedsSizeLimit } from '../../../engine/indexing/IndexSettings';
import { getParentPath } from '../../../engine/paths';
import type { IndexedFile } from '../../../engine/storage/IndexReader';
import { useFileActions } from '../../../state/FileActionsContext';
import { useRootNavigation } from '../../../state/routes';
import { useOpenViewer } from '../../../state/useOpenViewer';
import { useVolumes } from '../../../state/useVolumes';
import {
  AppText,
  FileListItem,
  Icon,
  iconSizes,
  MenuButton,
  PathText,
  SKIP_REASON_ICONS,
  spacing,
  type MenuItem,
} from '../../../ui';
import { formatDirectoryPath, formatSkipReason } from '../../../ui/format';

interface SkippedFileRowProps {
  readonly file: IndexedFile;
  readonly maxFileSizeMb: number;
}

export const SkippedFileRow = memo(function SkippedFileRow(props: SkippedFileRowProps) {
  const { file, maxFileSizeMb } = props;
  const openViewer = useOpenViewer();
  const menuItems = useMenuItems(props);
  const directoryLabel = formatDirectoryPath(getParentPath(file.path), useVolumes());
  const skipReason = file.skipReason ?? 'unreadable';
  const reasonLabel = formatSkipReason(skipReason, { sizeBytes: file.sizeBytes, maxFileSizeMb });

  return (
    <FileListItem
      name={file.name}
      aria-label={`${file.name}, ${reasonLabel}, in ${directoryLabel}`}
      description={
        <View style={styles.details}>
          <View style={styles.reason}>
            <Icon icon={SKIP_REASON_ICONS[skipReason]} size={14} color="onSurface" />
            <AppText style={styles.reasonLabel}>{reasonLabel}</AppText>
          </View>
          <PathText path={directoryLabel} />
        </View>
      }
      action={
        <MenuButton
          label={`Actions for ${file.name}`}
          color="onSurfaceVariant"
          iconSize={iconSizes.medium}
          items={menuItems}
        />
      }
      onPress={() => openViewer({ path: file.path })}
    />
  );
});

function useMenuItems({ file, maxFileSizeMb }: SkippedFileRowProps): MenuItem[] {
  const navigation = useRootNavigation();
  const { deleteFiles, openExternally, shareFiles, showInDirectory } = useFileActions();
  const sizeLimitItem = {
    icon: HardDrive,
    label: 'Change size limit',
    onPress: () => navigation.navigate('MaxFileSizeSheet'),
  };

  return [
    ...(exceedsSizeLimit(file.sizeBytes, maxFileSizeMb) ? [sizeLimitItem] : []),
    {
      icon: SquareArrowOutUpRight,
      label: 'Open externally',
      onPress: () => void openExternally(file),
    },
    { icon: FolderSearch, label: 'Show in folder', onPress: () => void showInDirectory(file) },
    { icon: Share2, label: 'Share', onPress: () => void shareFiles([file]) },
    { icon: Trash, label: 'Delete', isDestructive: true, onPress: () => void deleteFiles([file]) },
  ];
}

const styles = StyleSheet.create({
  details: { gap: spacing.xxs },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.inline },
  reasonLabel: { flex: 1 },
});
