import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../state/RuntimeContext';
import { useHistoryRemoval } from '../../../state/useHistoryRemoval';
import { useStorageAccess } from '../../../state/useStorageAccess';
import { AppText, Icon, iconSizes, ListGroup, ListItem, spacing } from '../../../ui';

export function PrivacyControls() {
  return (
    <ListGroup>
      <StorageAccessItem />
      <ClearHistoryItem />
    </ListGroup>
  );
}

function StorageAccessItem() {
  const { isGranted, requestAccess } = useStorageAccess();
  return (
    <ListItem
      icon={FolderOpen}
      title="Access to all files"
      value={
        <View style={styles.value}>
          <AppText color="onSurfaceVariant">{isGranted ? 'On' : 'Off'}</AppText>
          <Icon icon={ExternalLink} size={iconSizes.button} />
        </View>
      }
      onPress={requestAccess}
    />
  );
}

function ClearHistoryItem() {
  const { searchHistory } = useRuntime();
  const entries = useStore(searchHistory.store);
  const { clearEntries } = useHistoryRemoval();
  return (
    <ListItem
      icon={Trash}
      title="Clear search history"
      isDisabled={entries.length === 0}
      onPress={() => clearEntries('Search history cleared')}
    />
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
