import { useCallback } from 'react';

import { DatabaseError } from '../ports/Database';
import { useShowSnackbar } from './SnackbarContext';

const SAVE_FAILURE_MESSAGE = 'That change wasn’t saved. Try again.';
const DISK_FULL_MESSAGE = 'Your phone is out of space. Free some up and try again.';

/** Returns a function that starts an action from an event handler, and shows its failure. */
export function useRunAction() {
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (action: () => Promise<unknown>, failureMessage = SAVE_FAILURE_MESSAGE): void => {
      action().catch((error: unknown) => {
        const isDiskFull = error instanceof DatabaseError && error.code === 'disk-full';
        showSnackbar({ message: isDiskFull ? DISK_FULL_MESSAGE : failureMessage });
      });
    },
    [showSnackbar],
  );
}
