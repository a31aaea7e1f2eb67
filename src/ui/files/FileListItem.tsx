import { StyleSheet, View } from 'react-native';

import { ListItem, type ListItemProps } from '../lists/ListItem';
import { DIRECTORY_BADGE_SIZE } from './DirectoryBadge';
import { FileNameText } from './FileNameText';
import { FileTypeBadge } from './FileTypeBadge';

interface FileListItemProps extends Omit<ListItemProps, 'title' | 'icon' | 'leading'> {
  readonly name: string;
}

/** A file's row, whose name aligns with the names in directory rows. */
export function FileListItem({ name, ...itemProps }: FileListItemProps) {
  return (
    <ListItem
      {...itemProps}
      title={<FileNameText name={name} variant="listTitle" />}
      leading={
        <View style={styles.badge}>
          <FileTypeBadge fileName={name} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { width: DIRECTORY_BADGE_SIZE, alignItems: 'center' },
});
