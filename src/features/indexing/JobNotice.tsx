import type { LucideIcon } from 'lucide-react-native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';

import type { IndexJobErrorCode } from '../../engine/indexing/IndexJob';
import { useRuntime } from '../../state/RuntimeContext';
import { Banner, IndexResetBanner } from '../../ui';
import { describeFailure } from './jobMessages';

const FAILURE_ICONS: Record<IndexJobErrorCode, LucideIcon> = {
  'disk-full': HardDrive,
  'access-revoked': Lock,
  'corrupt-index': DatabaseBackup,
  other: TriangleAlert,
};

interface JobNoticeProps {
  readonly errorCode: IndexJobErrorCode | null;
  readonly indexedFileCount: number | undefined;
}

/** Says why the job failed, or why it started over. */
export function JobNotice({ errorCode, indexedFileCount }: JobNoticeProps) {
  const { indexManager } = useRuntime();
  const wasIndexReset = useStore(indexManager.store, (state) => state.wasIndexReset);

  if (errorCode !== null) {
    return (
      <Banner
        tone="error"
        icon={FAILURE_ICONS[errorCode]}
        {...describeFailure(errorCode, indexedFileCount)}
      />
    );
  }
  return wasIndexReset && <IndexResetBanner onDismiss={() => indexManager.dismissResetNotice()} />;
}
