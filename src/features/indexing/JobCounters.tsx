import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IndexJob } from '../../engine/indexing/IndexJob';
import { AppText, ListGroupSection, spacing } from '../../ui';
import { formatElapsedTime, formatNumber } from '../../ui/format';

/** The narrowest window, at font scale 1, that fits four counters in a row. */
const MIN_FOUR_COLUMN_WIDTH = 340;

export function JobCounters({ job }: { readonly job: IndexJob }) {
  const { width, fontScale } = useWindowDimensions();
  const columnStyle = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? styles.half : styles.quarter;
  const counters = [
    { label: 'Scanned', value: formatNumber(job.scannedCount) },
    { label: 'Indexed', value: formatNumber(job.indexedCount) },
    { label: 'Skipped', value: formatNumber(job.skippedCount) },
    { label: 'Elapsed', value: formatElapsedTime(job.elapsedMs) },
  ];

  return (
    <ListGroupSection style={styles.section}>
      {counters.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={columnStyle}>
          <AppText variant="headlineSmall" style={styles.value}>
            {value}
          </AppText>
          <AppText color="onSurfaceVariant">{label}</AppText>
        </View>
      ))}
    </ListGroupSection>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  // A minimum, so that a six-digit count widens its column instead of wrapping.
  quarter: { flexGrow: 1, minWidth: '20%' },
  half: { flexGrow: 1, flexBasis: '45%' },
  value: { fontVariant: ['tabular-nums'] },
});
