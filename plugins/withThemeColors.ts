/**
 * Sets light and dark colors on the native theme. The accent colors the date picker dialog, the
 * text cursor and the selection handles. The window color shows until React has rendered.
 * The date picker's own plugin is not used, because it forces a light dialog in dark mode.
 */

import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;

interface ColorVariants {
  readonly light: string;
  readonly dark: string;
}

interface ThemeColors {
  readonly accent: ColorVariants;
  readonly window: ColorVariants;
}

interface ThemeColor {
  readonly attributeName: string;
  readonly resourceName: string;
  readonly variants: ColorVariants;
}

const withThemeColor: ConfigPlugin<ThemeColor> = (
  config,
  { attributeName, resourceName, variants },
) => {
  function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
    return (modConfig) => ({
      ...modConfig,
      modResults: Colors.assignColorValue(modConfig.modResults, { name: resourceName, value }),
    });
  }

  config = withAndroidColors(config, createColorMod(variants.light));
  config = withAndroidColorsNight(config, createColorMod(variants.dark));
  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: attributeName,
      value: `@color/${resourceName}`,
    }),
  }));
};

const withThemeColors: ConfigPlugin<ThemeColors> = (config, colors) => {
  config = withThemeColor(config, {
    attributeName: 'colorAccent',
    resourceName: 'accent',
    variants: colors.accent,
  });
  return withThemeColor(config, {
    attributeName: 'android:windowBackground',
    resourceName: 'window_background',
    variants: colors.window,
  });
};

export default withThemeColors;
