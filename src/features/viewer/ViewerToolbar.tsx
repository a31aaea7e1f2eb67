import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  AppText,
  createThemedStyles,
  gutters,
  Icon,
  iconSizes,
  MIN_TOUCH_TARGET,
  spacing,
  useHasLargeText,
} from '../../ui';

interface ViewerToolbarProps {
  /** The query, or a note about it. With large text, the title takes its place. */
  readonly queryLabel: string | undefined;
  readonly children: ReactNode;
}

export function ViewerToolbar({ queryLabel, children }: ViewerToolbarProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.toolbar}>
      <View style={styles.title}>{children}</View>
      {queryLabel !== undefined && !hasLargeText && (
        <View style={styles.query}>
          <Icon icon={Search} size={iconSizes.small} />
          <AppText color="onSurfaceVariant" numberOfLines={1} style={styles.shrinkingText}>
            {queryLabel}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function ToolbarTitle({ children }: { readonly children: string }) {
  const styles = useStyles();
  return (
    <AppText variant="labelLarge" numberOfLines={1} style={styles.shrinkingText}>
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    minHeight: MIN_TOUCH_TARGET + 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingStart: gutters.document,
    paddingEnd: gutters.document,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  title: { flex: 1, flexDirection: 'row' },
  query: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: spacing.inline },
  shrinkingText: { flexShrink: 1 },
}));
