import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** Follows the system's color scheme, and needs no provider. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles of both themes once, and returns a hook that selects the current ones. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
