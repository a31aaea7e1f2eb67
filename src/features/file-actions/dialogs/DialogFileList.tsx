import { StyleSheet, View } from 'react-native';

import type { FileMetadata } from '../../../engine/FileMetadata';
import { AppText, FileNameText, FileTypeBadge, spacing } from '../../../ui';
import { formatNumber } from '../../../ui/format';

interface DialogFileListProps {
  readonly items: readonly { readonly file: FileMetadata; readonly description?: string }[];
  /** The files beyond `items` are shown as a count. */
  readonly totalCount: number;
}

export function DialogFileList({ items, totalCount }: DialogFileListProps) {
  const unlistedCount = totalCount - items.length;
  return (
    <View style={styles.list}>
      {items.map(({ file, description }) => (
        <View key={file.path} accessible style={styles.row}>
          <FileTypeBadge fileName={file.name} />
          <View style={styles.texts}>
            <FileNameText name={file.name} />
            {description !== undefined && <AppText color="onSurfaceVariant">{description}</AppText>}
          </View>
        </View>
      ))}
      {unlistedCount > 0 && (
        <AppText color="onSurfaceVariant">{`and ${formatNumber(unlistedCount)} more`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center' },
});
