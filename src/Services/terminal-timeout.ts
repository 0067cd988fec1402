import { TerminalError } from './card-terminal';

/**
 * Settles as `operation` does, unless `timeoutMs` elapses first. A native SDK call may never return,
 * and it keeps running after this rejects.
 */
export function rejectOnTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TerminalError('timeout', `The terminal did not respond in ${timeoutMs} ms`));
    }, timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Settles as `operation` does, unless `signal` aborts first. `operation` then keeps running. */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      reject(new TerminalError('canceled', 'The operation was aborted'));
    }

    signal.addEventListener('abort', handleAbort);
    void operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
    if (signal.aborted) {
      handleAbort();
    }
  });
}
