import { TerminalError } from './card-terminal';

/**
 * Settles as `operation` does, unless `timeoutMs` elapses or `signal` aborts first. A native SDK
 * call may never return, and it keeps running after this rejects.
 */
export function waitForTerminal<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new TerminalError('timeout', `The terminal did not respond in ${timeoutMs} ms`));
    }, timeoutMs);

    function rejectAsCanceled(): void {
      clearTimeout(timer);
      reject(new TerminalError('canceled', 'The terminal operation was aborted'));
    }

    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
    signal?.addEventListener('abort', rejectAsCanceled);
    if (signal?.aborted) {
      rejectAsCanceled();
    }
  });
}
