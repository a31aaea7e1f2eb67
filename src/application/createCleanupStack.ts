type Cleanup = () => Promise<void> | void;

export interface CleanupStack {
  readonly addCleanup: (cleanup: Cleanup) => void;
  /** Runs each cleanup once, the newest first. Never rejects. */
  readonly runCleanups: () => Promise<void>;
}

/** Hermes has no `AsyncDisposableStack`. */
export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];

  return {
    addCleanup(cleanup) {
      cleanups.push(cleanup);
    },
    async runCleanups() {
      for (const cleanup of cleanups.splice(0).reverse()) {
        try {
          await cleanup();
        } catch {
          // A resource that fails to close must not keep the remaining ones open.
        }
      }
    },
  };
}
