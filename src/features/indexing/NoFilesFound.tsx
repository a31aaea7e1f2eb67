import FolderSearch from 'lucide-react-native/icons/folder-search';

import { useRootNavigation } from '../../state/routes';
import { Button, EmptyState, Footer, Screen, useAnnouncement } from '../../ui';

const TITLE = 'No files found';

export function NoFilesFound() {
  const navigation = useRootNavigation();
  const openSearch = () => navigation.popTo('Tabs', { screen: 'Search' });
  useAnnouncement(TITLE);

  return (
    <Screen>
      <EmptyState
        icon={FolderSearch}
        title={TITLE}
        message="The places you chose are empty or not connected. New files are added each time the app opens."
      />
      <Footer link={{ label: 'Go to Search', onPress: openSearch }}>
        <Button
          size="footer"
          label="Choose other places"
          onPress={() => navigation.navigate('StorageSettings')}
        />
      </Footer>
    </Screen>
  );
}
