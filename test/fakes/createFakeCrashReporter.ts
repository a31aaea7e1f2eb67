import type {
  CrashAttributeName,
  CrashReport,
  CrashReporter,
  UncaughtErrorHandlers,
} from '../../src/ports/CrashReporter';

type CrashReporterCall =
  | { readonly method: 'setCollectionEnabled'; readonly isEnabled: boolean }
  | { readonly method: 'deleteUnsentReports' }
  | { readonly method: 'setAttribute'; readonly name: CrashAttributeName; readonly value: string }
  | { readonly method: 'recordReport'; readonly report: CrashReport };

export interface FakeCrashReporter extends CrashReporter {
  /** Everything that the app has passed to the reporter, in order. */
  readonly calls: readonly CrashReporterCall[];

  listReports(): CrashReport[];

  simulateUnhandledRejection(error: unknown): void;

  /** Returns what the native crash would hold. */
  simulateFatalError(error: unknown): unknown;
}

export function createFakeCrashReporter({ isAvailable = true } = {}): FakeCrashReporter {
  const calls: CrashReporterCall[] = [];
  let installedHandlers: UncaughtErrorHandlers | undefined;

  function recordCall(call: CrashReporterCall): Promise<void> {
    calls.push(call);
    return Promise.resolve();
  }

  return {
    isAvailable,
    setCollectionEnabled: (isEnabled) => recordCall({ method: 'setCollectionEnabled', isEnabled }),
    deleteUnsentReports: () => recordCall({ method: 'deleteUnsentReports' }),
    setAttribute: (name, value) => recordCall({ method: 'setAttribute', name, value }),
    recordReport: (report) => recordCall({ method: 'recordReport', report }),
    setUncaughtErrorHandlers(handlers) {
      installedHandlers = handlers;
    },

    calls,
    listReports: () =>
      calls.flatMap((call) => (call.method === 'recordReport' ? [call.report] : [])),
    simulateUnhandledRejection: (error) => installedHandlers?.recordError(error),
    simulateFatalError: (error) => installedHandlers?.sanitizeFatalError(error) ?? error,
  };
}
