import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { BatchResult } from '../../../domain/file-operations/Batch';
import { Button, Dialog } from '../../../ui';
import { formatCount } from '../../../ui/format';
import {
  BATCH_VERBS,
  FAILURE_MESSAGES,
  formatBatchResult,
  type BatchDescription,
} from '../formatBatchResult';
import { DialogFileList } from './DialogFileList';

const MAX_LISTED_FAILURE_COUNT = 50;

export interface FailureDialogProps {
  readonly batch: BatchDescription;
  readonly result: BatchResult;
  readonly onClose: () => void;
}

export function FailureDialog({ batch, result, onClose }: FailureDialogProps) {
  const { failures } = result;
  const verb = BATCH_VERBS[batch.kind].imperative.toLowerCase();
  return (
    <Dialog
      isDestructive
      icon={TriangleAlert}
      title={`Couldn’t ${verb} ${formatCount(failures.length, 'file')}`}
      message={`${formatBatchResult(batch, result)}.`}
      onRequestClose={onClose}
      actions={<Button label="OK" onPress={onClose} />}
    >
      <DialogFileList
        items={failures
          .slice(0, MAX_LISTED_FAILURE_COUNT)
          .map(({ file, reason }) => ({ file, description: FAILURE_MESSAGES[reason] }))}
        totalCount={failures.length}
      />
    </Dialog>
  );
}
