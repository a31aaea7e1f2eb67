/** Everything that the app passes on about one error. It never holds the error's message. */
export interface CrashReport {
  readonly errorType: string;
  readonly stackFrames: readonly string[];
}

export type CrashAttributeName = 'indexState' | 'entitlementLevel';

/** Queues reports on the device and uploads them later. No method throws or rejects. */
export interface CrashReporter {
  /** `false` in a build without a Firebase configuration, where the methods do nothing. */
  readonly isAvailable: boolean;

  setCollectionEnabled(isEnabled: boolean): Promise<void>;
  deleteUnsentReports(): Promise<void>;
  setAttribute(name: CrashAttributeName, value: string): Promise<void>;
  recordReport(report: CrashReport): Promise<void>;

  /** Calls `listener` for uncaught errors and unhandled rejections. Returns its removal function. */
  addUncaughtErrorListener(listener: (error: unknown) => void): () => void;
}
