import { useEffect, useEffectEvent } from 'react';

import type { IndexJob } from '../../engine/indexing/IndexJob';
import { useRootNavigation } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { useShowSnackbar } from '../../state/SnackbarContext';
import { haptics } from '../../ui';
import { formatJobOutcome } from './jobMessages';

/**
 * Reports the end of a job that the user started or is watching, on whichever screen is open.
 * Automatic updates end silently. Call it once, from a route of the root stack that stays mounted.
 */
export function useJobOutcomeFeedback(): void {
  const { engine, indexManager } = useRuntime();
  const navigation = useRootNavigation();
  const showSnackbar = useShowSnackbar();

  const reportOutcome = useEffectEvent((job: IndexJob) => {
    const isProgressVisible = navigation.getState().routes.at(-1)?.name === 'IndexProgress';
    const playHaptic = job.state === 'done' ? haptics.playConfirm : haptics.playReject;
    if (isProgressVisible) {
      playHaptic();
    } else if (indexManager.store.getState().isJobStartedByUser) {
      playHaptic();
      showSnackbar({
        message: formatJobOutcome(job),
        action: { label: 'Details', onPress: () => navigation.navigate('IndexProgress') },
      });
    }
  });

  useEffect(
    () =>
      engine.indexer.jobStore.subscribe((job, previousJob) => {
        if (job.state !== previousJob.state && (job.state === 'done' || job.state === 'failed')) {
          reportOutcome(job);
        }
      }),
    [engine],
  );
}
