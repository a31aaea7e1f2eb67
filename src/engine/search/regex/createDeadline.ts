import { yieldIfDue } from '../../scheduling';

export interface Deadline {
  /** Whether `checkExpired` has returned `true`, which means that some work was left undone. */
  readonly hasExpired: boolean;

  /** Call it before each step. It yields to the event loop if due, and throws `AbortError`. */
  checkExpired(): Promise<boolean>;
}

export function createDeadline(timeoutMs: number, signal: AbortSignal | undefined): Deadline {
  const endMs = performance.now() + timeoutMs;
  const deadline = {
    hasExpired: false,
    async checkExpired() {
      await yieldIfDue(signal);
      deadline.hasExpired = performance.now() >= endMs;
      return deadline.hasExpired;
    },
  };
  return deadline;
}
