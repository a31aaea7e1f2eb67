import type { IndexJob } from './IndexJob';

type ProgressField = Exclude<
  keyof IndexJob,
  'state' | 'kind' | 'elapsedMs' | 'errorCode' | 'error'
>;

/** A job's counters. Its phases write them freely, and the job runner publishes copies. */
export type JobProgress = { -readonly [Field in ProgressField]: IndexJob[Field] };
