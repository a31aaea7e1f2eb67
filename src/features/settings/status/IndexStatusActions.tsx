import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../../state/routes';
import { useJobCommands } from '../../../state/useJobCommands';
import { Button, ConfirmDialog, spacing, useIsCompact, type ButtonProps } from '../../../ui';
import type { IndexStatus } from './indexStatus';

interface IndexStatusActionsProps {
  readonly status: IndexStatus;
}

export const IndexStatusActions = memo(function IndexStatusActions({
  status,
}: IndexStatusActionsProps) {
  const navigation = useRootNavigation();
  const { startRebuild } = useJobCommands();
  const [isConfirmingRebuild, setIsConfirmingRebuild] = useState(false);
  const [primaryAction, secondaryAction] = useActions(status, () => setIsConfirmingRebuild(true));
  const buttonStyle = useIsCompact() ? styles.compactButton : styles.button;

  function confirmRebuild(): void {
    setIsConfirmingRebuild(false);
    startRebuild(() => navigation.navigate('IndexProgress'));
  }

  return (
    <View style={styles.row}>
      <Button {...primaryAction} style={buttonStyle} />
      {secondaryAction && <Button {...secondaryAction} variant="tonal" style={buttonStyle} />}
      <ConfirmDialog
        isVisible={isConfirmingRebuild && status !== 'no-access'}
        icon={RefreshCw}
        title="Rebuild the index?"
        message="Every file is read again, which can take a few minutes. Your files aren’t changed."
        confirmLabel="Rebuild"
        onConfirm={confirmRebuild}
        onCancel={() => setIsConfirmingRebuild(false)}
      />
    </View>
  );
});

function useActions(
  status: IndexStatus,
  onRebuild: () => void,
): [primary: ButtonProps, secondary?: ButtonProps] {
  const navigation = useRootNavigation();
  const { startUpdate, pauseJob } = useJobCommands();
  const updateAction = { icon: RefreshCw, label: 'Update now', onPress: startUpdate };
  const rebuildAction = { label: 'Rebuild', onPress: onRebuild };
  const progressAction = {
    label: 'Show progress',
    onPress: () => navigation.navigate('IndexProgress'),
  };

  switch (status) {
    case 'no-access':
      return [
        { ...updateAction, isDisabled: true },
        { ...rebuildAction, isDisabled: true },
      ];
    case 'running':
      // Pause comes second, so that a double tap on Update now does not pause the job.
      return [progressAction, { icon: Pause, label: 'Pause', onPress: pauseJob }];
    case 'paused':
      return [{ icon: Play, label: 'Resume', onPress: startUpdate }, progressAction];
    case 'failed':
      return [{ ...updateAction, label: 'Try again' }, rebuildAction];
    case 'never-built':
      return [{ label: 'Build index', onPress: () => navigation.navigate('IndexSetup') }];
    case 'incomplete':
      return [{ label: 'Finish indexing', onPress: startUpdate }, rebuildAction];
    case 'stopped':
    case 'up-to-date':
      return [updateAction, rebuildAction];
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flex: 1 },
  // Sized by their labels, so the buttons stack before a label wraps.
  compactButton: { flexGrow: 1 },
});
