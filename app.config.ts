import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

const GOOGLE_SERVICES_FILE = './google-services.json';
const FIREBASE_PLUGINS = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

/** The theme's `primary` and `surfaceContainer`, for the views that Android draws itself. */
const PRIMARY_COLORS = { light: '#24409A', dark: '#B4C4FF' };
const WINDOW_COLORS = { light: '#F2F1EC', dark: '#1D2027' };

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // react-native.config.js unlinks the Firebase packages under the same condition.
  const isFirebaseConfigured = existsSync(join(projectRoot, GOOGLE_SERVICES_FILE));

  return {
    name: 'File Content Search',
    slug: 'file-content-search',
    platforms: ['android'],
    icon: './assets/app-icon.png',
    primaryColor: PRIMARY_COLORS.light,
    userInterfaceStyle: 'automatic',
    extra: { isFirebaseConfigured },
    android: {
      package: 'app.filecontentsearch',
      googleServicesFile: isFirebaseConfigured ? GOOGLE_SERVICES_FILE : undefined,
      allowBackup: false,
      softwareKeyboardLayoutMode: 'resize',
      adaptiveIcon: {
        foregroundImage: './assets/app-icon-foreground.png',
        monochromeImage: './assets/app-icon-monochrome.png',
        backgroundColor: PRIMARY_COLORS.light,
      },
      permissions: ['android.permission.MANAGE_EXTERNAL_STORAGE'],
      // Expo's template and libraries request these, and the app needs none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      // All-files access exists from Android 11.
      ['expo-build-properties', { android: { minSdkVersion: 30 } }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: WINDOW_COLORS.light,
          dark: { backgroundColor: WINDOW_COLORS.dark },
        },
      ],
      'expo-iap',
      './plugins/withoutDataExtraction.ts',
      './plugins/withoutLayoutMirroring.ts',
      ['./plugins/withThemeColors.ts', { accent: PRIMARY_COLORS, window: WINDOW_COLORS }],
      ...(isFirebaseConfigured ? FIREBASE_PLUGINS : []),
    ],
  };
}
