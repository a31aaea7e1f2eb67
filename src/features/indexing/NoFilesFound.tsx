import FolderSearch from 'lucide-react-native/icons/folder-search';

import { useRootNavigation } from '../../state/routes';
import { Button, EmptyState, Footer } from '../../ui';

export function NoFilesFound() {
  const navigation = useRootNavigation();
  const openSearch = () => navigation.popTo('Tabs', { screen: 'Search' });
  return (
    <>
      <EmptyState
        icon={FolderSearch}
        title="No files found"
        message="The places you chose are empty or not connected. New files are added each time the app opens."
      />
      <Footer link={{ label: 'Go to Search', onPress: openSearch }}>
        <Button
          size="footer"
          label="Choose other places"
          onPress={() => navigation.navigate('StorageSettings')}
        />
      </Footer>
    </>
  );
}
