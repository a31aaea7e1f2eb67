import type { BatchResult, FailureReason } from '../../domain/file-operations/Batch';
import type { TransferKind } from '../../domain/file-operations/createFileTransferrer';
import { FILE_ERROR_MESSAGES, formatCount, formatNumber } from '../../ui/format';

export type BatchKind = TransferKind | 'delete';

export interface BatchDescription {
  readonly kind: BatchKind;
  readonly totalCount: number;
  /** The display name of a transfer's target directory. */
  readonly directoryName?: string;
}

export const BATCH_VERBS = {
  copy: { imperative: 'Copy', progressive: 'Copying', past: 'Copied' },
  move: { imperative: 'Move', progressive: 'Moving', past: 'Moved' },
  delete: { imperative: 'Delete', progressive: 'Deleting', past: 'Deleted' },
} satisfies Record<BatchKind, unknown>;

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  missing: FILE_ERROR_MESSAGES['not-found'],
  unreachable: 'The file can’t be reached. Check that its storage is connected',
  'target-unreachable': 'The folder is no longer there. Choose another one',
  'permission-denied': 'Android doesn’t allow this change here',
  'disk-full': FILE_ERROR_MESSAGES['disk-full'],
  'invalid-name': 'That storage doesn’t allow this file name',
  'source-changed': 'Another app was changing it. Try again when it’s done',
  'source-not-deleted': 'It was copied, but the original couldn’t be removed. You have both',
  other: FILE_ERROR_MESSAGES.other,
};

/** "Moved 3 files to Archive", "Copied 1 of 3 files to Archive. 2 skipped" */
export function formatBatchResult(
  { kind, totalCount, directoryName }: BatchDescription,
  { completedCount, skippedCount, isCancelled, isIndexStale }: BatchResult,
): string {
  const { past } = BATCH_VERBS[kind];
  const fraction = completedCount < totalCount ? `${formatNumber(completedCount)} of ` : '';
  const target = directoryName === undefined ? '' : ` to ${directoryName}`;
  const sentences = [
    isCancelled && 'Stopped',
    completedCount === 0
      ? `Nothing was ${past.toLowerCase()}`
      : `${past} ${fraction}${formatCount(totalCount, 'file')}${target}`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
    isIndexStale && 'Search will catch up at the next index update',
  ];
  return sentences.filter(Boolean).join('. ');
}
