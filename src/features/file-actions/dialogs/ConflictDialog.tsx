import Files from 'lucide-react-native/icons/files';
import { useState } from 'react';
import { View } from 'react-native';

import {
  canReplace,
  type ConflictDecision,
  type ConflictResolution,
  type NameConflict,
} from '../../../domain/file-operations/NameConflict';
import type { DirectoryEntry } from '../../../ports/FileSystem';
import {
  AppText,
  Button,
  Checkbox,
  createThemedStyles,
  Dialog,
  MIN_TOUCH_TARGET,
  radii,
  RipplePressable,
  spacing,
  useIsCompact,
} from '../../../ui';
import { formatFullDate, formatSize, formatTime, joinDetails } from '../../../ui/format';
import { BATCH_VERBS, type BatchDescription } from '../formatBatchResult';

export interface ConflictDialogProps {
  readonly batch: BatchDescription;
  readonly conflict: NameConflict;
  readonly onRespond: (decision: ConflictDecision | null) => void;
}

export function ConflictDialog({ batch, conflict, onRespond }: ConflictDialogProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const [appliesToRest, setAppliesToRest] = useState(false);
  const { sourceEntry, existingEntry, freeName } = conflict;
  // The time tells the newer of two files that were saved on one day.
  const showsTime =
    formatFullDate(sourceEntry.modifiedAtMs) === formatFullDate(existingEntry.modifiedAtMs);

  function chooseResolution(resolution: ConflictResolution): void {
    onRespond({ resolution, appliesToRest });
  }

  return (
    <Dialog
      icon={Files}
      title="That name is taken"
      message={
        <>
          {`${formatConflictCause(batch, conflict)}\n`}
          <AppText variant="titleMedium">{existingEntry.name}</AppText>.
        </>
      }
      onRequestClose={() => onRespond(null)}
      actions={
        <>
          <Button variant="text" label="Skip" onPress={() => chooseResolution('skip')} />
          {canReplace(conflict) && (
            <Button variant="text" label="Replace" onPress={() => chooseResolution('replace')} />
          )}
          <Button
            size={isCompact ? 'small' : 'medium'}
            label="Keep both"
            onPress={() => chooseResolution('keep-both')}
          />
        </>
      }
    >
      <View style={styles.details}>
        {canReplace(conflict) && (
          <View style={styles.cards}>
            <FileVersionCard
              label={BATCH_VERBS[batch.kind].progressive}
              entry={sourceEntry}
              showsTime={showsTime}
            />
            <FileVersionCard label="Already there" entry={existingEntry} showsTime={showsTime} />
          </View>
        )}
        <AppText color="onSurfaceVariant">{`Keep both saves the new one as\n${freeName}.`}</AppText>
        {!conflict.isLastFile && (
          <RipplePressable
            role="checkbox"
            aria-checked={appliesToRest}
            onPress={() => setAppliesToRest(!appliesToRest)}
            style={styles.checkboxRow}
          >
            <Checkbox isChecked={appliesToRest} />
            <AppText variant="bodyLarge" style={styles.checkboxLabel}>
              Do the same for the rest
            </AppText>
          </RipplePressable>
        )}
      </View>
    </Dialog>
  );
}

function formatConflictCause(batch: BatchDescription, conflict: NameConflict): string {
  const { directoryName = 'This folder' } = batch;
  switch (conflict.kind) {
    case 'file':
      return `${directoryName} already has a file called`;
    case 'selected-file':
      return 'Another file you selected is also called';
    case 'same-file':
      return `${directoryName} already has the original`;
    case 'non-file':
      return `${directoryName} already has a folder called`;
  }
}

interface FileVersionCardProps {
  readonly label: string;
  readonly entry: DirectoryEntry;
  readonly showsTime: boolean;
}

function FileVersionCard({ label, entry, showsTime }: FileVersionCardProps) {
  const styles = useStyles();
  const dateVariant = useIsCompact() ? 'labelLarge' : 'titleMedium';
  return (
    <View accessible style={styles.card}>
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.cardLabel}>
        {label}
      </AppText>
      <AppText variant={dateVariant}>{formatFullDate(entry.modifiedAtMs)}</AppText>
      <AppText color="onSurfaceVariant">
        {joinDetails(showsTime && formatTime(entry.modifiedAtMs), formatSize(entry.sizeBytes))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: { gap: spacing.md },
  cards: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceContainer,
  },
  cardLabel: { marginBottom: spacing.xs },
  checkboxRow: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.groupItem,
  },
  checkboxLabel: { flex: 1 },
}));
