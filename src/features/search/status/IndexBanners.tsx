import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useRootNavigation } from '../../../state/routes';
import { useRuntime } from '../../../state/RuntimeContext';
import { useIndexStatistics } from '../../../state/useIndexStatistics';
import { useJobCommands } from '../../../state/useJobCommands';
import { useStorageAccess } from '../../../state/useStorageAccess';
import { AccessBanner, Banner, IndexResetBanner, IndexStatusBar } from '../../../ui';
import { useDelayedValue } from '../useDelayedValue';
import { findJobNotice, hasVisibleProgress, type JobNoticeKind } from './indexStatusRules';

/** An update that reads only a few files ends sooner, and the bar would only shift the list. */
const STATUS_BAR_DELAY_MS = 600;

const JOB_NOTICES = {
  'disk-full': {
    tone: 'error',
    icon: HardDrive,
    title: 'Indexing ran out of space',
    message: 'Files read so far are searchable. Free up some space, then try again.',
    actionLabel: 'Try again',
  },
  failed: {
    tone: 'error',
    icon: TriangleAlert,
    title: 'Indexing didn’t finish',
    message: 'Files read so far are searchable. Try again to add the rest.',
    actionLabel: 'Try again',
  },
  incomplete: {
    tone: 'info',
    icon: CirclePause,
    title: 'The index isn’t complete',
    message: 'Indexing was stopped early, so a search can miss some files.',
    actionLabel: 'Finish indexing',
  },
} as const;

/** The only part of the screen that renders on a job's progress. */
export function IndexBanners() {
  const { engine, indexManager } = useRuntime();
  const navigation = useRootNavigation();
  const { startUpdate, pauseJob } = useJobCommands();
  const { isGranted, requestAccess } = useStorageAccess();
  const { hasIndex, wasIndexReset } = useStore(indexManager.store);
  const job = useStore(engine.indexer.jobStore);
  const statistics = useIndexStatistics();

  const hasProgress = hasVisibleProgress(job, statistics);
  const isStatusBarVisible = useDelayedValue(hasProgress, hasProgress ? STATUS_BAR_DELAY_MS : 0);
  // Without an index, the pane itself says that indexing is still to do.
  const noticeKind = findJobNotice(job, hasIndex ? statistics : undefined);

  if (!isGranted) {
    return <AccessBanner onRequestAccess={requestAccess} />;
  }
  return (
    <>
      {wasIndexReset && <IndexResetBanner onDismiss={() => indexManager.dismissResetNotice()} />}
      {noticeKind && <JobNotice key={noticeKind} kind={noticeKind} />}
      {isStatusBarVisible && (
        <IndexStatusBar
          job={job}
          onOpen={() => navigation.navigate('IndexProgress')}
          onPause={pauseJob}
          onResume={startUpdate}
        />
      )}
    </>
  );
}

/** A dismissal lasts until the next job, which unmounts the notice. */
function JobNotice({ kind }: { readonly kind: JobNoticeKind }) {
  const { startUpdate } = useJobCommands();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) {
    return null;
  }

  const { actionLabel, ...bannerProps } = JOB_NOTICES[kind];
  return (
    <Banner
      {...bannerProps}
      action={{ label: actionLabel, onPress: startUpdate }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
