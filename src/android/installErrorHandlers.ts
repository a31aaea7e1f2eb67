import type { CrashReport, UncaughtErrorHandlers } from '../ports/CrashReporter';

/** React Native declares this global without its members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

/** Returns an error whose message is only the report's error type. */
export function toError({ errorType, stackFrames }: CrashReport): Error {
  const error = new Error(errorType);
  error.stack = [errorType, ...stackFrames].join('\n    ');
  return error;
}

/** `platformHandler` is React Native's own global handler. */
export function installErrorHandlers(
  { recordError, sanitizeFatalError }: UncaughtErrorHandlers,
  platformHandler: (error: unknown, isFatal: boolean) => void,
): void {
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (isFatal) {
      // React Native rethrows the message in a Java exception, which Crashlytics records natively.
      platformHandler(toError(sanitizeFatalError(error)), true);
    } else {
      recordError(error);
    }
  });

  // Crashlytics' own tracker observes only the `promise` package, which is unused on Hermes.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => recordError(reason),
  });
}
