/** Starts `task` once every task that was queued before it has settled. */
export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): RunTask {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the next task runs regardless.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
