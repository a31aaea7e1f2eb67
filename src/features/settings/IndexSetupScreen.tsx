import { useState } from 'react';
import { ScrollView } from 'react-native';

import type { SettingsUpdate } from '../../domain/indexing/IndexManager';
import {
  addExclusion,
  addRoot,
  hasScannedRoot,
  removeExclusion,
  removeRoot,
  setFileTypeEnabled,
} from '../../domain/indexing/settingsUpdates';
import type { IndexSettings } from '../../engine/indexing/IndexSettings';
import type { RootScreenProps } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { useRunAction } from '../../state/useRunAction';
import { Button, Footer, Screen, ScreenHeading, SectionLabel } from '../../ui';
import { ExclusionGroup } from './scope/ExclusionGroup';
import { FileTypeGroup } from './scope/FileTypeGroup';
import { RootGroup } from './scope/RootGroup';

/** Edits a draft of the settings, which only Build index saves. */
export function IndexSetupScreen({ navigation }: RootScreenProps<'IndexSetup'>) {
  const { indexManager } = useRuntime();
  const runAction = useRunAction();
  const [draft, setDraft] = useState(() => indexManager.store.getState().settings);
  const [isSaving, setIsSaving] = useState(false);
  const errorMessage = findDraftError(draft);

  function updateDraft(update: SettingsUpdate): void {
    setDraft((settings) => ({ ...settings, ...update(settings) }));
  }

  async function buildIndex(): Promise<void> {
    setIsSaving(true);
    await indexManager.completeSetup(draft).finally(() => setIsSaving(false));
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'IndexProgress' }] });
  }

  return (
    <Screen>
      <ScrollView>
        <ScreenHeading
          title="Choose what to search"
          subtitle="You can change this later in Settings."
        />
        <SectionLabel>Storage</SectionLabel>
        <RootGroup
          scope={draft}
          errorMessage={errorMessage}
          onAdd={(path) => updateDraft(addRoot(path))}
          onRemove={(path) => updateDraft(removeRoot(path))}
        />
        <SectionLabel>Excluded folders</SectionLabel>
        <ExclusionGroup
          scope={draft}
          onAdd={(path) => updateDraft(addExclusion(path))}
          onRemove={(path) => updateDraft(removeExclusion(path))}
        />
        <SectionLabel>File types</SectionLabel>
        <FileTypeGroup
          enabledFileTypes={draft.enabledFileTypes}
          onChange={(fileType, isEnabled) => updateDraft(setFileTypeEnabled(fileType, isEnabled))}
        />
      </ScrollView>
      <Footer>
        <Button
          size="footer"
          label={draft.enabledFileTypes.length === 0 ? 'Build index of names only' : 'Build index'}
          isDisabled={errorMessage !== null}
          isBusy={isSaving}
          onPress={() => runAction(buildIndex, 'Your choices weren’t saved. Try again.')}
        />
      </Footer>
    </Screen>
  );
}

function findDraftError(draft: IndexSettings): string | null {
  if (draft.rootPaths.length === 0) {
    return 'Choose at least one place to search.';
  }
  return hasScannedRoot(draft) ? null : 'Choose at least one place that isn’t excluded.';
}
