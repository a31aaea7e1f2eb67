import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Database from 'lucide-react-native/icons/database';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { IndexJob } from '../../../engine/indexing/IndexJob';
import type { IndexStatistics } from '../../../engine/storage/IndexReader';
import { useRuntime } from '../../../state/RuntimeContext';
import { useIndexStatistics } from '../../../state/useIndexStatistics';
import { useStorageAccess } from '../../../state/useStorageAccess';
import { AppText, IconBadge, ListGroup, ListGroupSection, ProgressBar, spacing } from '../../../ui';
import {
  formatCount,
  formatDateTime,
  formatJobStatus,
  formatSize,
  getProgressPercent,
  joinDetails,
} from '../../../ui/format';
import { findStatusNote, getIndexStatus, type IndexStatus } from './indexStatus';
import { IndexStatusActions } from './IndexStatusActions';

const BADGES: Record<IndexStatus, ComponentProps<typeof IconBadge>> = {
  'no-access': { icon: Lock, tone: 'neutral' },
  running: { icon: RefreshCw, tone: 'tonal' },
  paused: { icon: Pause, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'error' },
  'never-built': { icon: Database, tone: 'neutral' },
  incomplete: { icon: Pause, tone: 'neutral' },
  stopped: { icon: Pause, tone: 'neutral' },
  'up-to-date': { icon: Check, tone: 'success' },
};

/** The only part of Settings that renders on a job's progress. */
export function IndexStatusCard() {
  const { engine, indexManager } = useRuntime();
  const job = useStore(engine.indexer.jobStore);
  const { hasIndex, isStoppedByUser } = useStore(indexManager.store);
  const { isGranted: isAccessGranted } = useStorageAccess();
  const statistics = useIndexStatistics();

  const input = { job, statistics, hasIndex, isAccessGranted, isStoppedByUser };
  const status = getIndexStatus(input);
  const note = findStatusNote(input);
  const hasProgress = status === 'running' || status === 'paused';

  return (
    <ListGroup>
      <ListGroupSection style={styles.card}>
        <View style={styles.row}>
          <AppText role="heading" variant="headlineSmall" style={styles.title}>
            {hasIndex ? formatTitle(statistics) : 'No index yet'}
          </AppText>
          <IconBadge {...BADGES[status]} size={32} />
        </View>
        {hasProgress && <JobProgressLine job={job} />}
        {!hasProgress && hasIndex && statistics && <StatisticsLine statistics={statistics} />}
        {note !== null && (
          <View collapsable={false} aria-live="polite">
            <AppText color={status === 'failed' ? 'error' : 'onSurfaceVariant'}>{note}</AppText>
          </View>
        )}
        <IndexStatusActions status={status} />
      </ListGroupSection>
    </ListGroup>
  );
}

function formatTitle(statistics: IndexStatistics | undefined): string {
  return statistics ? `${formatCount(statistics.indexedCount, 'file')} indexed` : 'Your index';
}

function StatisticsLine({ statistics }: { readonly statistics: IndexStatistics }) {
  const { clock } = useRuntime().services;
  const { updatedAtMs, sizeOnDiskBytes } = statistics;
  return (
    <AppText color="onSurfaceVariant">
      {joinDetails(
        updatedAtMs !== null && `Updated ${formatDateTime(updatedAtMs, clock.getCurrentTimeMs())}`,
        `${formatSize(sizeOnDiskBytes)} on this phone`,
      )}
    </AppText>
  );
}

/** As high as `StatisticsLine`, so that a short update does not move the rows below the card. */
function JobProgressLine({ job }: { readonly job: IndexJob }) {
  return (
    <View style={styles.row}>
      <AppText color="onSurfaceVariant" style={styles.progressLabel}>
        {formatJobStatus(job)}
      </AppText>
      <ProgressBar
        label="Indexing progress"
        percent={job.state === 'scanning' ? null : getProgressPercent(job)}
        style={styles.progressBar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  progressLabel: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  progressBar: { flex: 1, minWidth: 48 },
});
