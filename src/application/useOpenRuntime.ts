import { useEffect, useState } from 'react';

import type { Services } from '../ports/Services';
import type { Runtime } from '../state/RuntimeContext';
import { openRuntime } from './openRuntime';

type LaunchOutcome = { readonly runtime: Runtime | null } | { readonly error: unknown };

/** A restart waits for this, so that two runtimes never write to the databases at once. */
let previousRuntimeClosed: Promise<void> = Promise.resolve();

/** Keeps a runtime open while the component is mounted. Throws if the launch fails. */
export function useOpenRuntime(services: Services): Runtime | null {
  const [outcome, setOutcome] = useState<LaunchOutcome>({ runtime: null });

  useEffect(() => {
    const launch = previousRuntimeClosed.then(() => openRuntime(services));
    launch.then(
      (runtime) => setOutcome({ runtime }),
      (error: unknown) => setOutcome({ error }),
    );
    return () => {
      previousRuntimeClosed = launch.then((runtime) => runtime.close()).catch(() => undefined);
    };
  }, [services]);

  if ('error' in outcome) {
    throw outcome.error;
  }
  return outcome.runtime;
}
