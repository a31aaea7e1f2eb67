import { ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { isJobRunning } from '../../engine/indexing/IndexJob';
import { useRuntime } from '../../state/RuntimeContext';
import { useIndexStatistics } from '../../state/useIndexStatistics';
import {
  ListGroup,
  Screen,
  ScreenHeading,
  spacing,
  useAnnouncement,
  useEntranceStyle,
} from '../../ui';
import { getProgressPercent } from '../../ui/format';
import { CurrentPathItem } from './CurrentPathItem';
import { IndexProgressIndicator } from './IndexProgressIndicator';
import { JobCounters } from './JobCounters';
import { JobFooter } from './JobFooter';
import { describeJob } from './jobMessages';
import { JobNotice } from './JobNotice';
import { CancellationSummary, CompletionSummary } from './jobSummaries';
import { NoFilesFound } from './NoFilesFound';

const ANNOUNCED_PERCENTS = [75, 50, 25];

export function IndexProgressScreen() {
  const job = useStore(useRuntime().engine.indexer.jobStore);
  const statistics = useIndexStatistics();
  const entranceStyle = useEntranceStyle('fade');
  const percent = getProgressPercent(job);
  const indexedFileCount = statistics?.indexedCount;
  useProgressAnnouncements(isJobRunning(job) ? percent : 0);

  if (job.state === 'done' && job.scannedCount === 0) {
    return <NoFilesFound />;
  }
  return (
    <Screen>
      <ScrollView>
        <ScreenHeading {...describeJob(job, indexedFileCount)} />
        <ListGroup style={styles.card}>
          <IndexProgressIndicator state={job.state} percent={percent} />
          <JobCounters job={job} />
          {(isJobRunning(job) || job.state === 'paused') && <CurrentPathItem job={job} />}
        </ListGroup>
        <Animated.View key={job.state} style={entranceStyle}>
          <JobNotice errorCode={job.errorCode} indexedFileCount={indexedFileCount} />
          {job.state === 'done' && statistics && (
            <CompletionSummary job={job} statistics={statistics} />
          )}
          {job.state === 'cancelled' && statistics && (
            <CancellationSummary statistics={statistics} />
          )}
        </Animated.View>
      </ScrollView>
      <JobFooter state={job.state} />
    </Screen>
  );
}

/** The heading announces each change of state, and this hook the progress in between. */
function useProgressAnnouncements(percent: number): void {
  const announcedPercent = ANNOUNCED_PERCENTS.find((threshold) => percent >= threshold);
  useAnnouncement(
    announcedPercent === undefined ? null : `Indexing has passed ${announcedPercent}%`,
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xl, marginBottom: spacing.md },
});
