import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';

/**
 * The tinted window, clear of the status bar and side cutouts. Content extends under the system
 * navigation bar, so a screen ends in a `Footer`, a bottom bar or a `BottomInset`.
 */
export function Screen({ children }: { readonly children?: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  // A window can lack a status bar, as in the lower half of a split screen.
  const paddingTop = Math.max(top, spacing.md);
  return (
    <View style={[styles.screen, { paddingTop, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceContainer },
}));
