import { useEffect, useState, type ReactNode } from 'react';

import { useRuntime } from '../../state/RuntimeContext';
import { SearchSessionContext } from './SearchSessionContext';
import { bindSessionToRuntime } from './session/bindSessionToRuntime';
import { createSearchSession } from './session/createSearchSession';

/** Belongs above the root stack, because the sheets are routes beside the tabs. */
export function SearchSessionProvider({ children }: { readonly children: ReactNode }) {
  const runtime = useRuntime();
  const [session] = useState(() =>
    createSearchSession({
      searchEngine: runtime.engine.searchEngine,
      searchHistory: runtime.searchHistory,
      clock: runtime.services.clock,
      recordError: runtime.crashReporting.recordError,
    }),
  );

  useEffect(() => bindSessionToRuntime(session, runtime), [session, runtime]);

  return <SearchSessionContext value={session}>{children}</SearchSessionContext>;
}
