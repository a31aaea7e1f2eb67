import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { IndexJobState } from '../../engine/indexing/IndexJob';
import { useRootNavigation } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { useIndexStatistics } from '../../state/useIndexStatistics';
import { useJobCommands } from '../../state/useJobCommands';
import { useStorageAccess } from '../../state/useStorageAccess';
import { Button, ConfirmDialog, Footer, type ButtonProps } from '../../ui';
import { formatCancelWarning } from './jobMessages';

export function JobFooter({ state }: { readonly state: IndexJobState }) {
  const navigation = useRootNavigation();
  const { pauseJob } = useJobCommands();
  const hasIndex = useStore(useRuntime().indexManager.store, (manager) => manager.hasIndex);

  const openSearch = () => navigation.popTo('Tabs', { screen: 'Search' });
  const searchLink = hasIndex ? { label: 'Search what’s ready', onPress: openSearch } : undefined;

  switch (state) {
    case 'scanning':
    case 'extracting':
      return (
        <Footer link={searchLink}>
          <CancelButton dismissLabel="Keep going" />
          <Button size="footer" variant="tonal" icon={Pause} label="Pause" onPress={pauseJob} />
        </Footer>
      );
    case 'paused':
      return (
        <Footer link={searchLink}>
          <CancelButton dismissLabel="Stay paused" />
          <ContinueButton icon={Play} label="Resume" />
        </Footer>
      );
    case 'failed':
      return (
        <Footer link={searchLink ?? { label: 'Not now', onPress: openSearch }}>
          <ContinueButton label="Try again" />
        </Footer>
      );
    case 'idle':
    case 'cancelled':
      return (
        <Footer>
          <ContinueButton variant="outlined" label="Finish now" />
          <Button size="footer" label="Go to Search" onPress={openSearch} />
        </Footer>
      );
    case 'done':
      return (
        <Footer>
          <Button size="footer" icon={Search} label="Start searching" onPress={openSearch} />
        </Footer>
      );
  }
}

/** Continues a paused, cancelled or failed job. Without storage access, it asks for that first. */
function ContinueButton({ variant, ...content }: Pick<ButtonProps, 'icon' | 'label' | 'variant'>) {
  const { startUpdate } = useJobCommands();
  const { isGranted, requestAccess } = useStorageAccess();
  const action = isGranted
    ? { ...content, onPress: startUpdate }
    : { label: 'Turn on access', onPress: requestAccess };
  return <Button size="footer" variant={variant} {...action} />;
}

/** Unmounts when the job ends, which also closes its confirmation. */
function CancelButton({ dismissLabel }: { readonly dismissLabel: string }) {
  const { cancelJob } = useJobCommands();
  const [isConfirming, setIsConfirming] = useState(false);
  const jobIndexedCount = useStore(useRuntime().engine.indexer.jobStore, (job) => job.indexedCount);
  // The statistics cover earlier jobs too, but refresh less often than the job's counter.
  const indexedFileCount = Math.max(useIndexStatistics()?.indexedCount ?? 0, jobIndexedCount);

  return (
    <>
      <Button
        size="footer"
        variant="outlined"
        label="Cancel"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={CircleStop}
        title="Cancel indexing?"
        message={formatCancelWarning(indexedFileCount)}
        cancelLabel={dismissLabel}
        confirmLabel="Cancel indexing"
        onCancel={() => setIsConfirming(false)}
        onConfirm={cancelJob}
      />
    </>
  );
}
