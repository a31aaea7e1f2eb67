type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were added earlier. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
}
