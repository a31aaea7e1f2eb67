/** Invariant: the reporter receives no report and no attribute until the user opts in. */

import type { IndexJobState } from '../../engine/indexing/IndexJob';
import type { ReadonlyStore } from '../../engine/ReadonlyStore';
import type { CrashReporter } from '../../ports/CrashReporter';
import { CRASH_REPORT_OPT_IN_RECORD } from '../../user-data/crashReportOptInRecord';
import type { UserData } from '../../user-data/openUserData';
import type { SubscriptionLevel } from '../subscription/levelCapabilities';
import { sanitizeError } from './sanitizeError';

export interface CrashReporting {
  /** `false` in a build without a Firebase configuration. */
  readonly isAvailable: boolean;
  readonly optInStore: ReadonlyStore<boolean>;

  /** Rejects if the choice cannot be saved, and then changes nothing. */
  readonly setOptIn: (isOptedIn: boolean) => Promise<void>;

  /** Records the type and stack frames of `error` if the user has opted in. Never throws. */
  readonly recordError: (error: unknown) => void;

  dispose(): void;
}

interface CrashReportingOptions {
  readonly crashReporter: CrashReporter;
  readonly jobStore: ReadonlyStore<{ readonly state: IndexJobState }>;
  readonly subscriptionStore: ReadonlyStore<{ readonly level: SubscriptionLevel }>;
  readonly userData: UserData;
}

/**
 * Protects the launch, until `createCrashReporting` knows the opt-in. The native SDK remembers it
 * from an earlier launch, and would upload the message of a fatal error.
 */
export function installLaunchErrorHandlers(crashReporter: CrashReporter): void {
  crashReporter.setUncaughtErrorHandlers({
    recordError: () => undefined,
    sanitizeFatalError: sanitizeError,
  });
}

export function createCrashReporting({
  crashReporter,
  jobStore,
  subscriptionStore,
  userData,
}: CrashReportingOptions): CrashReporting {
  const optInRecord = userData.openRecord(CRASH_REPORT_OPT_IN_RECORD);
  const optInStore = optInRecord.store;

  function applyOptIn(): void {
    void crashReporter.setCollectionEnabled(optInStore.getState());
    updateAttributes();
  }

  // A native crash never passes through `recordError`, so the attributes are always kept current.
  function updateAttributes(): void {
    if (optInStore.getState()) {
      void crashReporter.setAttribute('indexState', jobStore.getState().state);
      void crashReporter.setAttribute('entitlementLevel', subscriptionStore.getState().level);
    }
  }

  async function setOptIn(isOptedIn: boolean): Promise<void> {
    if (isOptedIn) {
      // Native crashes are stored while collection is off, and would be uploaded once it is on.
      await crashReporter.deleteUnsentReports();
    }
    await optInRecord.updateValue(() => isOptedIn);
    applyOptIn();
  }

  function recordError(error: unknown): void {
    if (optInStore.getState()) {
      void crashReporter.recordReport(sanitizeError(error));
    }
  }

  crashReporter.setUncaughtErrorHandlers({ recordError, sanitizeFatalError: sanitizeError });
  applyOptIn();
  const removeLevelListener = subscriptionStore.subscribe(updateAttributes);
  const removeJobListener = jobStore.subscribe((job, previousJob) => {
    if (job.state !== previousJob.state) {
      updateAttributes();
    }
  });

  return {
    isAvailable: crashReporter.isAvailable,
    optInStore,
    setOptIn,
    recordError,
    dispose() {
      removeJobListener();
      removeLevelListener();
    },
  };
}
