import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii } from '../theme';

/** The rounded surface that fills the rest of a `Screen`. */
export function ContentPane({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.pane, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.pane,
    borderTopRightRadius: radii.pane,
    backgroundColor: colors.surface,
  },
}));
