/** Returns `runSerially(task)`, which starts each task after the previous one has settled. */
export function createSerialExecutor() {
  let lastResult = Promise.resolve();
  return function runSerially(task) {
    const result = lastResult.then(task);
    lastResult = Promise.allSettled([result]);
    return result;
  };
}

/**
 * Wraps `task` so that one run is in flight at a time. All calls made meanwhile share the next
 * run, so each caller gets the result of a run that started after its call.
 */
export function coalesceRuns(task) {
  const runSerially = createSerialExecutor();
  let nextRun = null;
  return function requestRun() {
    nextRun ??= runSerially(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

/** Resolves to whether `promise` was fulfilled. For work that is safe to leave undone. */
export function suppressError(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}
