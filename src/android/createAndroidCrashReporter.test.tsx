import type { CrashReport } from '../ports/CrashReporter';
import { createAndroidCrashReporter } from './createAndroidCrashReporter';

const REPORT: CrashReport = {
  errorType: 'TypeError',
  stackFrames: ['at openFile (address at index.android.bundle:1:420)'],
};

const mockExtra = { isFirebaseConfigured: true };
const mockSdk = {
  // Like the real function, it installs a global handler of its own.
  getCrashlytics: jest.fn(() => ErrorUtils.setGlobalHandler(jest.fn())),
  recordError: jest.fn<undefined, [unknown, Error]>(),
};

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('@react-native-firebase/crashlytics', () => mockSdk);

const platformHandler = jest.fn<undefined, [unknown, boolean?]>();
const recordError = jest.fn();
const enablePromiseRejectionTracker = jest.fn<
  undefined,
  [{ onUnhandled: (rejectionId: number, reason: unknown) => void }]
>();

function createReleaseReporter({ isFirebaseConfigured = true } = {}) {
  jest.clearAllMocks();
  mockExtra.isFirebaseConfigured = isFirebaseConfigured;
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  ErrorUtils.setGlobalHandler(platformHandler);

  const crashReporter = createAndroidCrashReporter();
  crashReporter.setUncaughtErrorHandlers({ recordError, sanitizeFatalError: () => REPORT });
  return crashReporter;
}

test('without a Firebase configuration the SDK is not started', async () => {
  const crashReporter = createReleaseReporter({ isFirebaseConfigured: false });

  await crashReporter.recordReport(REPORT);

  expect(crashReporter.isAvailable).toBe(false);
  expect(mockSdk.getCrashlytics).not.toHaveBeenCalled();
});

test('a report reaches the SDK as an error with only its type and frames', async () => {
  await createReleaseReporter().recordReport(REPORT);

  expect(mockSdk.recordError.mock.lastCall?.[1]).toMatchObject({
    message: 'TypeError',
    stack: 'TypeError\n    at openFile (address at index.android.bundle:1:420)',
  });
});

test('the global handler that the SDK installs is removed', async () => {
  const crashReporter = createReleaseReporter();
  const expectedHandler = ErrorUtils.getGlobalHandler();

  await crashReporter.recordReport(REPORT);

  expect(mockSdk.getCrashlytics).toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(expectedHandler);
});

test('a fatal error still ends the process, without its message', () => {
  createReleaseReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('path=/storage/emulated/0/Diary.txt'), true);

  expect(platformHandler.mock.calls).toEqual([[new Error('TypeError'), true]]);
});

test('an unhandled rejection is passed to recordError', () => {
  createReleaseReporter();
  const reason = new Error('rejected');

  enablePromiseRejectionTracker.mock.lastCall?.[0].onUnhandled(1, reason);

  expect(recordError).toHaveBeenCalledWith(reason);
});

test('a failure of the SDK is silent', async () => {
  const crashReporter = createReleaseReporter();
  mockSdk.getCrashlytics.mockImplementationOnce(() => {
    throw new Error('No Firebase App has been created');
  });

  await expect(crashReporter.recordReport(REPORT)).resolves.toBeUndefined();
});
