export interface Mutex {
  /** Runs `task` after all earlier tasks have settled. Not reentrant. */
  runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
