/** Keeps long work from blocking the JavaScript thread, and makes it cancellable. */

import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

/** A quarter of a frame at 60 Hz, which leaves room for the step that crosses the limit. */
const TIME_SLICE_MS = 4;

/** One time slice is shared by all callers, because they share one thread. */
let timeSliceStartMs = performance.now();

export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('Operation aborted: signal.aborted=true');
  }
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AbortError();
  }
}

/**
 * Yields to the event loop if the time slice is used up, and throws `AbortError` if `signal` is
 * aborted. Call it between steps that take a few milliseconds at most on the phone.
 */
export async function yieldIfDue(signal?: AbortSignal): Promise<void> {
  if (performance.now() - timeSliceStartMs >= TIME_SLICE_MS) {
    await yieldToEventLoop();
    timeSliceStartMs = performance.now();
  }
  throwIfAborted(signal);
}

/**
 * On Android `setTimeout(0)` waits for the next frame, and stops in the background. A task of
 * React's scheduler runs as soon as input and rendering are served.
 */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    unstable_scheduleCallback(unstable_LowPriority, () => resolve());
  });
}
