import { addExclusion, removeExclusion } from '../../domain/indexing/settingsUpdates';
import { useVolumes } from '../../state/useVolumes';
import { ExclusionGroup } from './scope/ExclusionGroup';
import { formatDirectoryName } from './scope/scopeMessages';
import { SettingsPage } from './SettingsPage';
import { useIndexSettings } from './useIndexSettings';

export function ExcludedDirectoriesScreen() {
  const { settings, saveChange } = useIndexSettings();
  const volumes = useVolumes();

  function saveAddition(path: string): void {
    saveChange({
      update: addExclusion(path),
      undo: removeExclusion(path),
      message: `${formatDirectoryName(path, volumes)} is now excluded`,
    });
  }

  function saveRemoval(path: string): void {
    saveChange({
      update: removeExclusion(path),
      undo: addExclusion(path),
      message: `${formatDirectoryName(path, volumes)} is no longer excluded`,
    });
  }

  return (
    <SettingsPage
      title="Excluded folders"
      description={
        settings.excludedPaths.length === 0
          ? 'Nothing is excluded. Choose a folder to keep its files out of search.'
          : 'Files in these folders never show up in search.'
      }
      footnote="Excluding a folder takes it out of the index straight away. The files themselves aren’t changed."
    >
      <ExclusionGroup scope={settings} onAdd={saveAddition} onRemove={saveRemoval} />
    </SettingsPage>
  );
}
