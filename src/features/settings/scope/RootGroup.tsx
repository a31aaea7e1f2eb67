import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet } from 'react-native';

import type { IndexScope } from '../../../engine/indexing/indexScope';
import { useShowSnackbar } from '../../../state/SnackbarContext';
import { useDirectoryPicker } from '../../../state/useDirectoryPicker';
import { useVolumes } from '../../../state/useVolumes';
import { gutters, InlineError, ListGroup, ListItem, spacing, VOLUME_ICONS } from '../../../ui';
import { DirectoryItem } from './DirectoryItem';
import {
  describeRoot,
  findRootError,
  findVolumeAt,
  formatDirectoryName,
  isMounted,
} from './scopeMessages';

interface RootGroupProps {
  readonly scope: IndexScope;
  readonly errorMessage: string | null;
  readonly onAdd: (path: string) => void;
  readonly onRemove: (path: string) => void;
}

/** A checkbox for each mounted volume, and a removable row for every other root. */
export function RootGroup({ scope, errorMessage, onAdd, onRemove }: RootGroupProps) {
  const volumes = useVolumes();
  const pickDirectory = useDirectoryPicker();
  const showSnackbar = useShowSnackbar();
  // Until the volumes are loaded, every root would appear to be unmounted.
  const otherRootPaths =
    volumes.length === 0 ? [] : scope.rootPaths.filter((path) => !findVolumeAt(path, volumes));

  function requestRoot(path: string): void {
    const message = findRootError(path, scope, volumes);
    if (message === null) {
      onAdd(path);
    } else {
      showSnackbar({ message });
    }
  }

  async function pickRoot(): Promise<void> {
    const path = await pickDirectory({ title: 'Add a folder', confirmLabel: 'Add this folder' });
    if (path !== null) {
      requestRoot(path);
    }
  }

  return (
    <>
      <ListGroup>
        {volumes.map(({ path, kind }) => {
          const isRoot = scope.rootPaths.includes(path);
          return (
            <ListItem
              key={path}
              icon={VOLUME_ICONS[kind]}
              title={formatDirectoryName(path, volumes)}
              description={describeRoot(path, scope, volumes)}
              control="checkbox"
              isChecked={isRoot}
              onPress={() => (isRoot ? onRemove(path) : requestRoot(path))}
            />
          );
        })}
        {otherRootPaths.map((path) => (
          <DirectoryItem
            key={path}
            icon={isMounted(path, volumes) ? Folder : Unplug}
            name={formatDirectoryName(path, volumes)}
            description={describeRoot(path, scope, volumes)}
            removeLabel={`Stop searching ${formatDirectoryName(path, volumes)}`}
            onRemove={() => onRemove(path)}
          />
        ))}
        <ListItem
          icon={Plus}
          color="primary"
          title="Add a single folder"
          onPress={() => void pickRoot()}
        />
      </ListGroup>
      {errorMessage !== null && <InlineError message={errorMessage} style={styles.error} />}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.sm, marginHorizontal: gutters.heading },
});
