import { without } from 'es-toolkit/array';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import { useState } from 'react';

import {
  addRoot,
  findCoveringRoot,
  hasScannedRoot,
  removeRoot,
} from '../../domain/indexing/settingsUpdates';
import { findCoveringExclusion } from '../../engine/indexing/indexScope';
import { isWithinDirectory } from '../../engine/paths';
import { useVolumes } from '../../state/useVolumes';
import { ConfirmDialog, haptics } from '../../ui';
import { RootGroup } from './scope/RootGroup';
import { formatDirectoryName } from './scope/scopeMessages';
import { SettingsPage } from './SettingsPage';
import { useIndexSettings } from './useIndexSettings';

const LAST_ROOT_MESSAGE = 'Choose another place to search before you remove this one.';

export function StorageSettingsScreen() {
  const { settings, saveChange } = useIndexSettings();
  const volumes = useVolumes();
  const [isRemovalRefused, setIsRemovalRefused] = useState(false);
  const [pendingRemovalPath, setPendingRemovalPath] = useState<string | null>(null);

  function saveAddition(path: string): void {
    setIsRemovalRefused(false);
    saveChange({
      update: addRoot(path),
      message: `${formatDirectoryName(path, volumes)} will be searched`,
    });
  }

  function requestRemoval(path: string): void {
    const isLastRoot = !hasScannedRoot({
      ...settings,
      rootPaths: without(settings.rootPaths, path),
    });
    const coveringPath = findCoveringRoot(path, settings) ?? findCoveringExclusion(path, settings);
    setIsRemovalRefused(isLastRoot);
    if (isLastRoot) {
      haptics.playReject();
    } else if (coveringPath === undefined) {
      setPendingRemovalPath(path);
    } else {
      // The index stays the same, so there is nothing to confirm.
      saveChange({
        update: removeRoot(path),
        undo: addRoot(path),
        message: `${formatDirectoryName(path, volumes)} was removed from this list`,
      });
    }
  }

  function confirmRemoval(path: string): void {
    setPendingRemovalPath(null);
    saveChange({
      update: removeRoot(path),
      message: `${formatDirectoryName(path, volumes)} was removed from search`,
    });
  }

  return (
    <SettingsPage
      title="Storage and folders"
      description="Files in these places show up in search."
      footnote="Hidden folders and the private folders of other apps are always left out."
    >
      <RootGroup
        scope={settings}
        errorMessage={isRemovalRefused ? LAST_ROOT_MESSAGE : null}
        onAdd={saveAddition}
        onRemove={requestRemoval}
      />
      {pendingRemovalPath !== null && (
        <ConfirmDialog
          icon={FolderMinus}
          title={`Stop searching ${formatDirectoryName(pendingRemovalPath, volumes)}?`}
          message={formatRemovalWarning(pendingRemovalPath, settings.rootPaths)}
          confirmLabel="Stop searching"
          onConfirm={() => confirmRemoval(pendingRemovalPath)}
          onCancel={() => setPendingRemovalPath(null)}
        />
      )}
    </SettingsPage>
  );
}

function formatRemovalWarning(path: string, rootPaths: readonly string[]): string {
  const hasNestedRoot = without(rootPaths, path).some((root) => isWithinDirectory(root, path));
  const effect = hasNestedRoot
    ? 'Only the single folders you added in it will show up in search.'
    : 'Its files will no longer show up in search.';
  return `${effect} Nothing is deleted from your phone.`;
}
