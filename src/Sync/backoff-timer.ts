const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 30_000;

export interface BackoffTimer {
  /** Starts the timer unless it is running. Each start doubles the next delay, up to 30 s. */
  scheduleRetry(): void;
  /** Restores the initial delay, and leaves a running timer running. */
  resetDelay(): void;
  /** Stops the timer and restores the initial delay. */
  resetTimer(): void;
}

/** Returns a timer that calls `onRetry`, and that stops for good when `signal` is aborted. */
export function createBackoffTimer(signal: AbortSignal, onRetry: () => void): BackoffTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    if (timer !== undefined || signal.aborted) {
      return;
    }
    timer = setTimeout(() => {
      timer = undefined;
      onRetry();
    }, delayMs);
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
  }

  function resetDelay(): void {
    delayMs = INITIAL_DELAY_MS;
  }

  function resetTimer(): void {
    clearTimeout(timer);
    timer = undefined;
    resetDelay();
  }

  signal.addEventListener('abort', resetTimer);
  return { scheduleRetry, resetDelay, resetTimer };
}
