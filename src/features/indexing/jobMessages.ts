/** The wording of each state of an index job. `indexedFileCount` covers the whole index. */

import type { IndexJob, IndexJobErrorCode } from '../../engine/indexing/IndexJob';
import { formatCount, formatNumber } from '../../ui/format';

type JobOutcome = Pick<IndexJob, 'state' | 'errorCode' | 'indexedCount' | 'skippedCount'>;

interface JobHeading {
  readonly title: string;
  readonly subtitle: string;
}

interface FailureMessages {
  readonly title: string;
  readonly cause: string;
  readonly nextStep: string;
}

const FAILURE_MESSAGES: Record<IndexJobErrorCode, FailureMessages> = {
  'disk-full': {
    title: 'Your phone is full',
    cause: 'Not enough free space',
    nextStep: 'Free up some space, then try again.',
  },
  'access-revoked': {
    title: 'File access is off',
    cause: 'Your files can’t be read',
    nextStep: 'Turn access back on to finish.',
  },
  'corrupt-index': {
    title: 'The index was reset',
    cause: 'The saved index was damaged',
    nextStep: 'Your files, settings and history are safe. Restart your phone, then try again.',
  },
  other: {
    title: 'That didn’t work',
    cause: 'An unexpected error occurred',
    nextStep: 'Try again, or restart your phone.',
  },
};

export function describeJob(job: JobOutcome, indexedFileCount: number | undefined): JobHeading {
  switch (job.state) {
    case 'scanning':
      return { title: 'Looking for files', subtitle: 'Keep the app open until this finishes.' };
    case 'extracting':
      return { title: 'Reading your files', subtitle: 'Keep the app open until this finishes.' };
    case 'paused':
      return { title: 'Paused', subtitle: 'Your progress is saved. Resume any time.' };
    case 'idle':
    case 'cancelled':
      return { title: 'Indexing cancelled', subtitle: 'You can finish it later from Settings.' };
    case 'failed':
      return {
        title: FAILURE_MESSAGES[job.errorCode ?? 'other'].title,
        subtitle: 'Indexing stopped before it could finish.',
      };
    case 'done':
      return describeCompletedJob(job, indexedFileCount);
  }
}

function describeCompletedJob(job: JobOutcome, indexedFileCount: number | undefined): JobHeading {
  if (job.indexedCount > 0) {
    return { title: 'Ready to search', subtitle: 'New files are added when the app opens.' };
  }
  return indexedFileCount === 0
    ? { title: 'Ready to search by name', subtitle: 'No text was read from these files.' }
    : { title: 'Already up to date', subtitle: 'There was no new text to read.' };
}

export function describeFailure(errorCode: IndexJobErrorCode, indexedFileCount = 0) {
  const { cause, nextStep } = FAILURE_MESSAGES[errorCode];
  const indexedFiles = formatCount(indexedFileCount, 'indexed file');
  return {
    title: cause,
    message:
      indexedFileCount === 0 ? nextStep : `${nextStep} You can already search the ${indexedFiles}.`,
  };
}

export function formatCancelWarning(indexedFileCount: number): string {
  return indexedFileCount === 0
    ? 'No text has been read yet. You can finish later from Settings.'
    : `You can still search the ${formatCount(indexedFileCount, 'file')} read so far, and finish later from Settings.`;
}

/** The one-line summary of a job that is `done` or `failed`. */
export function formatJobOutcome({ state, indexedCount, skippedCount }: JobOutcome): string {
  if (state === 'failed') {
    return 'Indexing stopped early';
  }
  const counts = [
    indexedCount > 0 && `${formatCount(indexedCount, 'file')} read`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
  ].filter(Boolean);
  return counts.length === 0 ? 'The index is up to date' : `Index updated: ${counts.join(', ')}`;
}
