/** Runs `task` once every earlier task has settled, and settles as `task` does. */
export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
