/**
 * The states of an index job. Leaving `scanning` or `extracting` aborts that phase. The next phase
 * starts through `runTask`, so it waits until the aborted one has finished its writes.
 */

import { assign, fromPromise, setup } from 'xstate';

import type { RunTask } from '../../database/createTaskQueue';
import { DatabaseError } from '../../ports/Database';
import { throwIfAborted } from '../scheduling';
import type { JobPhases } from './createJobPhases';
import type { AbortableTask } from './runConcurrently';

interface JobInput {
  readonly runTask: RunTask;
  readonly phases: JobPhases;
}

interface JobContext extends JobInput {
  readonly isScanComplete: boolean;
  /** The running time before `phaseStartMs`. */
  readonly elapsedMs: number;
  readonly phaseStartMs: number | null;
  readonly error: unknown;
}

type JobEvent =
  | { readonly type: 'start'; readonly phases: JobPhases }
  | { readonly type: 'pause' }
  | { readonly type: 'resume' }
  | { readonly type: 'cancel' }
  | { readonly type: 'settingsChanged' }
  | { readonly type: 'indexReset' };

const NEW_JOB = { isScanComplete: false, elapsedMs: 0, phaseStartMs: null, error: undefined };

export function getElapsedMs({ elapsedMs, phaseStartMs }: JobContext): number {
  return elapsedMs + (phaseStartMs === null ? 0 : performance.now() - phaseStartMs);
}

const FINISHED_TRANSITIONS = { start: { target: 'scanning', actions: 'beginJob' } } as const;

const UNFINISHED_TRANSITIONS = {
  cancel: 'cancelled',
  indexReset: { target: 'failed', actions: 'setCorruptionError' },
} as const;

const RUNNING_TRANSITIONS = {
  ...UNFINISHED_TRANSITIONS,
  pause: 'paused',
  settingsChanged: {
    target: 'scanning',
    reenter: true,
    actions: ['resetScan', 'markScanIncomplete'],
  },
} as const;

export const indexJobMachine = setup({
  types: { input: {} as JobInput, context: {} as JobContext, events: {} as JobEvent },
  actors: {
    runPhase: fromPromise<unknown, { runTask: RunTask; phase: AbortableTask }>(
      ({ input, signal }) =>
        input.runTask(() => {
          throwIfAborted(signal);
          return input.phase(signal);
        }),
    ),
  },
  actions: {
    beginJob: assign(({ event }) =>
      event.type === 'start' ? { ...NEW_JOB, phases: event.phases } : {},
    ),
    startTimer: assign({ phaseStartMs: () => performance.now() }),
    stopTimer: assign(({ context }) => ({ elapsedMs: getElapsedMs(context), phaseStartMs: null })),
    resetScan: ({ context }) => context.phases.resetScan(),
    markScanIncomplete: assign({ isScanComplete: false }),
    markScanComplete: assign({ isScanComplete: true }),
    setError: assign((_, failure: { error: unknown }) => ({ error: failure.error })),
    setCorruptionError: assign({ error: () => new DatabaseError('corrupt', 'index reset') }),
  },
}).createMachine({
  id: 'indexJob',
  initial: 'idle',
  context: ({ input }) => ({ ...input, ...NEW_JOB }),
  states: {
    idle: { on: FINISHED_TRANSITIONS },
    scanning: {
      entry: 'startTimer',
      exit: 'stopTimer',
      on: RUNNING_TRANSITIONS,
      invoke: {
        src: 'runPhase',
        input: ({ context }) => ({ runTask: context.runTask, phase: context.phases.runScan }),
        onDone: { target: 'extracting', actions: 'markScanComplete' },
        onError: {
          target: 'failed',
          actions: { type: 'setError', params: ({ event }) => event },
        },
      },
    },
    extracting: {
      entry: 'startTimer',
      exit: 'stopTimer',
      on: RUNNING_TRANSITIONS,
      invoke: {
        src: 'runPhase',
        input: ({ context }) => ({ runTask: context.runTask, phase: context.phases.runExtraction }),
        onDone: 'done',
        onError: {
          target: 'failed',
          actions: { type: 'setError', params: ({ event }) => event },
        },
      },
    },
    paused: {
      on: {
        ...UNFINISHED_TRANSITIONS,
        resume: [
          { guard: ({ context }) => context.isScanComplete, target: 'extracting' },
          { target: 'scanning' },
        ],
        settingsChanged: { actions: ['resetScan', 'markScanIncomplete'] },
      },
    },
    done: { on: FINISHED_TRANSITIONS },
    cancelled: { on: FINISHED_TRANSITIONS },
    failed: { on: FINISHED_TRANSITIONS },
  },
});
