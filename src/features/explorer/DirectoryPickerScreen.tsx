import { useEffect } from 'react';

import type { RootScreenProps } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { resolveDirectoryRequest } from '../../state/useDirectoryPicker';
import { Button, FileListItem, Footer, Screen, TopAppBar } from '../../ui';
import { formatDate, formatSize, joinDetails } from '../../ui/format';
import { DirectoryPane } from './browser/DirectoryPane';
import { LocationBar } from './browser/LocationBar';
import { NewDirectoryButton } from './browser/NewDirectoryButton';
import { useDirectoryBrowser } from './browser/useDirectoryBrowser';

export function DirectoryPickerScreen({ navigation, route }: RootScreenProps<'DirectoryPicker'>) {
  const { title, confirmLabel, initialPath } = route.params;
  const { clock } = useRuntime().services;
  const browser = useDirectoryBrowser({ initialPath });

  useEffect(
    () => navigation.addListener('beforeRemove', () => resolveDirectoryRequest(null)),
    [navigation],
  );

  function closePicker(directoryPath: string | null): void {
    // A second press during the closing transition would also close the screen below.
    if (navigation.isFocused()) {
      resolveDirectoryRequest(directoryPath);
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <TopAppBar
        title={title}
        navigationKind="close"
        onNavigate={() => closePicker(null)}
        actions={<NewDirectoryButton browser={browser} onCreated={browser.openDirectory} />}
      />
      <LocationBar browser={browser} />
      <DirectoryPane
        browser={browser}
        renderFile={({ name, sizeBytes, modifiedAtMs }) => (
          <FileListItem
            name={name}
            description={joinDetails(
              formatSize(sizeBytes),
              formatDate(modifiedAtMs, clock.getCurrentTimeMs()),
            )}
            isDisabled
          />
        )}
      />
      <Footer>
        <Button size="footer" variant="outlined" label="Cancel" onPress={() => closePicker(null)} />
        <Button
          size="footer"
          label={confirmLabel}
          isDisabled={!browser.isAccessible}
          onPress={() => closePicker(browser.directoryPath ?? null)}
        />
      </Footer>
    </Screen>
  );
}
