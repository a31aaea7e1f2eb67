import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BatchProgress } from '../../../domain/file-operations/Batch';
import { AppText, Button, Dialog, FileNameText, ProgressBar, spacing } from '../../../ui';
import { formatCount, formatNumber } from '../../../ui/format';
import { BATCH_VERBS, type BatchDescription } from '../formatBatchResult';

/** Also the delay before the dialog appears, so a short batch shows none. */
const POLL_INTERVAL_MS = 300;

const ICONS = { copy: Copy, move: FolderInput, delete: Trash };

export interface ProgressDialogProps {
  readonly batch: BatchDescription;
  readonly getProgress: () => BatchProgress | null;
  readonly onStop: () => void;
}

export function ProgressDialog({ batch, getProgress, onStop }: ProgressDialogProps) {
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const [isStopping, setIsStopping] = useState(false);

  useEffect(() => {
    const interval = setInterval(() => setProgress(getProgress()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getProgress]);

  function stopBatch(): void {
    setIsStopping(true);
    onStop();
  }

  if (progress === null) {
    return null;
  }
  const { processedCount, totalCount, currentFile } = progress;
  const title = `${BATCH_VERBS[batch.kind].progressive} ${formatCount(totalCount, 'file')}`;
  return (
    <Dialog
      icon={ICONS[batch.kind]}
      title={title}
      message="Keep the app open until it’s done."
      // A stray press on the scrim must not stop the batch.
      onRequestClose={() => undefined}
      actions={
        <Button
          variant="tonal"
          label={isStopping ? 'Stopping' : 'Stop'}
          isBusy={isStopping}
          onPress={stopBatch}
        />
      }
    >
      <View style={styles.progress}>
        <View style={styles.status}>
          <FileNameText name={currentFile.name} />
          <AppText color="onSurfaceVariant" style={styles.count}>
            {`${formatNumber(processedCount + 1)} of ${formatNumber(totalCount)}`}
          </AppText>
        </View>
        <ProgressBar
          label={title}
          percent={processedCount === 0 ? null : (100 * processedCount) / totalCount}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  status: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  count: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
