export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after the previous one has resolved or rejected. */
export function createSerialQueue(): EnqueueTask {
  let lastRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = lastRun.then(task, task);
    lastRun = run;
    return run;
  };
}
