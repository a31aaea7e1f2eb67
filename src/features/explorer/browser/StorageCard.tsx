import { View } from 'react-native';

import type { StorageVolume } from '../../../ports/FileSystem';
import {
  AppText,
  createThemedStyles,
  Icon,
  iconSizes,
  ProgressBar,
  radii,
  RipplePressable,
  spacing,
  useIsCompact,
  VOLUME_ICONS,
} from '../../../ui';
import { formatSize, formatVolumeName } from '../../../ui/format';

interface StorageCardProps {
  readonly volume: StorageVolume;
  readonly isSelected: boolean;
  /** `false` for a phone's only volume, whose card then looks and reads as plain information. */
  readonly isSelectable: boolean;
  readonly onPress: () => void;
}

export function StorageCard({ volume, isSelected, isSelectable, onPress }: StorageCardProps) {
  const styles = useStyles();
  return isSelectable ? (
    <RipplePressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <VolumeSummary volume={volume} />
    </RipplePressable>
  ) : (
    <View accessible style={styles.card}>
      <VolumeSummary volume={volume} />
    </View>
  );
}

function VolumeSummary({ volume }: { readonly volume: StorageVolume }) {
  const styles = useStyles();
  const nameVariant = useIsCompact() ? 'labelLarge' : 'titleSmall';
  const { totalBytes, freeBytes } = volume;
  const usedBytes = totalBytes - freeBytes;
  return (
    <>
      <View style={styles.header}>
        <Icon icon={VOLUME_ICONS[volume.kind]} size={iconSizes.medium} color="primary" />
        <AppText variant={nameVariant} style={styles.name}>
          {formatVolumeName(volume)}
        </AppText>
      </View>
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.usage}>
        {`${formatSize(usedBytes)} of ${formatSize(totalBytes)} used`}
      </AppText>
      <View aria-hidden>
        <ProgressBar label="Used" percent={(100 * usedBytes) / Math.max(totalBytes, 1)} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 14,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.surfaceBright,
    backgroundColor: colors.surfaceBright,
  },
  selectedCard: { borderColor: colors.primary },
  header: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  usage: { marginTop: spacing.inline, marginBottom: 10 },
}));
