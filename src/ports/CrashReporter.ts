/** Everything that the app passes on about one error. It never holds the error's message. */
export interface CrashReport {
  readonly errorType: string;
  readonly stackFrames: readonly string[];
}

export type CrashAttributeName = 'indexState' | 'entitlementLevel';

export interface UncaughtErrorHandlers {
  /** Receives unhandled rejections, and uncaught errors that the process survives. */
  readonly recordError: (error: unknown) => void;
  /** A fatal error ends the process with a native crash, which holds only the returned report. */
  readonly sanitizeFatalError: (error: unknown) => CrashReport;
}

/** Queues reports on the device and uploads them later. No method throws or rejects. */
export interface CrashReporter {
  /** `false` in a build without a Firebase configuration, where the methods do nothing. */
  readonly isAvailable: boolean;

  setCollectionEnabled(isEnabled: boolean): Promise<void>;
  deleteUnsentReports(): Promise<void>;
  setAttribute(name: CrashAttributeName, value: string): Promise<void>;
  recordReport(report: CrashReport): Promise<void>;

  /** Replaces the previous handlers. They stay installed until the process ends. */
  setUncaughtErrorHandlers(handlers: UncaughtErrorHandlers): void;
}
