import { throwIfAborted } from '../scheduling';

export type AbortableTask = (signal: AbortSignal) => Promise<void>;

/** The first failure aborts the other tasks, and is thrown once all of them have settled. */
export async function runConcurrently(
  tasks: readonly AbortableTask[],
  signal: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortTasks = () => controller.abort();
  signal.addEventListener('abort', abortTasks);

  const runningTasks = tasks.map((task) => task(controller.signal));
  try {
    await Promise.all(runningTasks);
  } finally {
    abortTasks();
    signal.removeEventListener('abort', abortTasks);
    await Promise.allSettled(runningTasks);
  }
}
