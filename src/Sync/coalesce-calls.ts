/**
 * Returns a function that runs `task`, one run at a time. The calls made during a run share a single
 * further run, so each caller's result comes from a run that started after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= lastRun.then(startRun, startRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
