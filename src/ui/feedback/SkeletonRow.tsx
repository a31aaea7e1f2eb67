import { View } from 'react-native';

import { FILE_BADGE_SHAPE } from '../files/FileTypeBadge';
import { createThemedStyles, gutters, radii, spacing } from '../theme';

/** The placeholder of a result row, or without `hasSnippet` of a file row. */
export function SkeletonRow({ hasSnippet = true }: { readonly hasSnippet?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, hasSnippet && styles.dividedRow]}>
      <View style={styles.header}>
        <View style={styles.badge} />
        <View style={styles.headerLines}>
          <View style={[styles.line, styles.name]} />
          <View style={[styles.line, styles.details]} />
        </View>
      </View>
      {hasSnippet && (
        <>
          <View style={styles.line} />
          <View style={[styles.line, styles.lastLine]} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 11, paddingHorizontal: gutters.row, paddingTop: spacing.md, paddingBottom: 14 },
  dividedRow: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { ...FILE_BADGE_SHAPE, backgroundColor: colors.surfaceContainer },
  headerLines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.full, backgroundColor: colors.surfaceContainer },
  name: { width: '55%', height: 14 },
  details: { width: '72%', height: 10 },
  lastLine: { width: '78%' },
}));
