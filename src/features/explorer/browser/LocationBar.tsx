import { StyleSheet, View } from 'react-native';

import { getFileName, getParentPath } from '../../../engine/paths';
import type { StorageVolume } from '../../../ports/FileSystem';
import { Breadcrumb, gutters, spacing } from '../../../ui';
import { formatVolumeName } from '../../../ui/format';
import { StorageCard } from './StorageCard';
import type { DirectoryBrowser } from './useDirectoryBrowser';

interface PathSegment {
  readonly label: string;
  readonly path: string;
}

/** Shows the volumes at a volume's root, and the breadcrumb in any other directory. */
export function LocationBar({ browser }: { readonly browser: DirectoryBrowser }) {
  const { volumes, volume, directoryPath, openDirectory } = browser;
  if (volume === undefined || directoryPath === undefined) {
    return null;
  }
  if (directoryPath !== volume.path) {
    return (
      <Breadcrumb
        segments={listPathSegments(directoryPath, volume)}
        onSelect={(segment) => openDirectory(segment.path)}
      />
    );
  }
  return (
    <View collapsable={false} role="radiogroup" aria-label="Storage" style={styles.cards}>
      {volumes.map((listedVolume) => (
        <StorageCard
          key={listedVolume.path}
          volume={listedVolume}
          isSelected={listedVolume === volume}
          isSelectable={volumes.length > 1}
          onPress={() => openDirectory(listedVolume.path)}
        />
      ))}
    </View>
  );
}

function listPathSegments(path: string, volume: StorageVolume): PathSegment[] {
  return path === volume.path
    ? [{ label: formatVolumeName(volume), path }]
    : [...listPathSegments(getParentPath(path), volume), { label: getFileName(path), path }];
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: gutters.card,
    paddingBottom: spacing.md,
  },
});
