import { useCallback } from 'react';

import { DatabaseError } from '../ports/Database';
import { useShowSnackbar } from './SnackbarContext';

const SAVE_FAILURE_MESSAGE = 'That change wasn’t saved. Try again.';
const DISK_FULL_MESSAGE = 'Your phone is out of space. Free some up and try again.';

export function formatActionError(error: unknown, failureMessage = SAVE_FAILURE_MESSAGE): string {
  const isDiskFull = error instanceof DatabaseError && error.code === 'disk-full';
  return isDiskFull ? DISK_FULL_MESSAGE : failureMessage;
}

/** Returns a function that starts an action from an event handler, and shows its failure. */
export function useRunAction() {
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (action: () => Promise<unknown>, failureMessage?: string): void => {
      action().catch((error: unknown) => {
        showSnackbar({ message: formatActionError(error, failureMessage) });
      });
    },
    [showSnackbar],
  );
}
