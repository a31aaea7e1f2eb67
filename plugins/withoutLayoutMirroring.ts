/**
 * Keeps the layout left to right, because the interface is English. Expo's template mirrors it on a
 * phone that is set to Arabic or Hebrew. Text in those scripts still runs right to left.
 */

import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const withoutLayoutMirroring: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    // Without this, a library that declares `true` fails the manifest merge.
    application.$['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });

export default withoutLayoutMirroring;
