import type * as CrashlyticsSdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from '../ports/CrashReporter';
import { installErrorHandlers, toError } from './installErrorHandlers';

type SdkCall = (sdk: typeof CrashlyticsSdk, instance: CrashlyticsSdk.Crashlytics) => unknown;

export function createAndroidCrashReporter(): CrashReporter {
  const isAvailable = Constants.expoConfig?.extra?.isFirebaseConfigured === true;
  const platformHandler = ErrorUtils.getGlobalHandler();

  async function callSdk(call: SdkCall): Promise<void> {
    if (!isAvailable) {
      return;
    }
    try {
      const sdk = loadSdk();
      await call(sdk, getInstance(sdk));
    } catch {
      // A failure to report must neither reach the user nor cause another report.
    }
  }

  return {
    isAvailable,
    setCollectionEnabled: (isEnabled) =>
      callSdk((sdk, instance) => sdk.setCrashlyticsCollectionEnabled(instance, isEnabled)),
    deleteUnsentReports: () => callSdk((sdk, instance) => sdk.deleteUnsentReports(instance)),
    setAttribute: (name, value) =>
      callSdk((sdk, instance) => sdk.setAttribute(instance, name, value)),
    recordReport: (report) =>
      callSdk((sdk, instance) => sdk.recordError(instance, toError(report))),
    setUncaughtErrorHandlers(handlers) {
      // A debug build collects nothing, and keeps LogBox with the original messages.
      if (isAvailable && !__DEV__) {
        installErrorHandlers(handlers, platformHandler);
      }
    },
  };
}

function loadSdk(): typeof CrashlyticsSdk {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A build without Firebase has no native module, and must not evaluate the package.
  return require('@react-native-firebase/crashlytics') as typeof CrashlyticsSdk;
}

/** The first `getCrashlytics` call installs a global handler that uploads raw error messages. */
function getInstance(sdk: typeof CrashlyticsSdk): CrashlyticsSdk.Crashlytics {
  const globalHandler = ErrorUtils.getGlobalHandler();
  try {
    return sdk.getCrashlytics();
  } finally {
    ErrorUtils.setGlobalHandler(globalHandler);
  }
}
