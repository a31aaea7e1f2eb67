import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import type { FileAccessModule } from '../../modules/file-access/FileAccessModule';
import type { Services } from '../ports/Services';
import { createAndroidBackButton } from './createAndroidBackButton';
import { createAndroidBillingClient } from './createAndroidBillingClient';
import { createAndroidCrashReporter } from './createAndroidCrashReporter';
import { createAndroidDatabaseProvider } from './createAndroidDatabaseProvider';
import { createAndroidDatePicker } from './createAndroidDatePicker';
import { createAndroidPdfReader, createAndroidZipReader } from './createAndroidDocumentReaders';
import { createAndroidFileSystem } from './createAndroidFileSystem';
import { createAndroidShareClient } from './createAndroidShareClient';
import { createAndroidWakeLock } from './createAndroidWakeLock';
import { readFileRange } from './readFileRange';

export function createAndroidServices(): Services {
  const fileAccess = requireNativeModule<FileAccessModule>('FileAccess');

  return {
    appLifecycle: {
      isForeground: () => AppState.currentState === 'active',
      addListener: addLifecycleListener,
    },
    appVersion: Constants.expoConfig?.version ?? '',
    backButton: createAndroidBackButton(),
    billingClient: createAndroidBillingClient(),
    clock: { getCurrentTimeMs: () => Date.now() },
    crashReporter: createAndroidCrashReporter(),
    databaseProvider: createAndroidDatabaseProvider(fileAccess.noBackupDirectoryPath),
    datePicker: createAndroidDatePicker(),
    fileSystem: createAndroidFileSystem(fileAccess, readFileRange),
    networkMonitor: {
      isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
    },
    pdfReader: createAndroidPdfReader(fileAccess),
    shareClient: createAndroidShareClient(fileAccess),
    storagePermission: {
      isGranted: () => fileAccess.hasStorageAccess(),
      openSettings: () => fileAccess.openStorageAccessSettings(),
    },
    wakeLock: createAndroidWakeLock(),
    zipReader: createAndroidZipReader(fileAccess),
  };
}

function addLifecycleListener(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
