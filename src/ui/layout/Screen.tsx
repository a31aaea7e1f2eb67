import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';

/**
 * The tinted window, clear of the status bar and side cutouts. Content extends under the system
 * navigation bar, so a screen ends in a `Footer`, a bottom bar or a `BottomInset`.
 */
export function Screen({ children }: { readonly children?: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceContainer },
}));
