import FolderX from 'lucide-react-native/icons/folder-x';
import Plus from 'lucide-react-native/icons/plus';

import type { IndexScope } from '../../../engine/indexing/indexScope';
import { useShowSnackbar } from '../../../state/SnackbarContext';
import { useDirectoryPicker } from '../../../state/useDirectoryPicker';
import { useVolumes } from '../../../state/useVolumes';
import { ListGroup, ListItem } from '../../../ui';
import { DirectoryItem } from './DirectoryItem';
import { describeLocation, findExclusionError, formatDirectoryName } from './scopeMessages';

interface ExclusionGroupProps {
  readonly scope: IndexScope;
  readonly onAdd: (path: string) => void;
  readonly onRemove: (path: string) => void;
}

export function ExclusionGroup({ scope, onAdd, onRemove }: ExclusionGroupProps) {
  const volumes = useVolumes();
  const pickDirectory = useDirectoryPicker();
  const showSnackbar = useShowSnackbar();

  async function pickExclusion(): Promise<void> {
    const path = await pickDirectory({ title: 'Exclude a folder', confirmLabel: 'Exclude folder' });
    if (path === null) {
      return;
    }
    const message = findExclusionError(path, scope, volumes);
    if (message === null) {
      onAdd(path);
    } else {
      showSnackbar({ message });
    }
  }

  return (
    <ListGroup>
      {scope.excludedPaths.map((path) => (
        <DirectoryItem
          key={path}
          icon={FolderX}
          name={formatDirectoryName(path, volumes)}
          description={describeLocation(path, volumes)}
          removeLabel={`Stop excluding ${formatDirectoryName(path, volumes)}`}
          onRemove={() => onRemove(path)}
        />
      ))}
      <ListItem
        icon={Plus}
        color="primary"
        title="Exclude a folder"
        onPress={() => void pickExclusion()}
      />
    </ListGroup>
  );
}
