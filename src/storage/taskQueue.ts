export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that rejects does not affect later ones. */
export function createTaskQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
