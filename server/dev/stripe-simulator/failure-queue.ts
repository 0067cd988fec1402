import { EventEmitter, once } from 'node:events';

export type StripeOperation =
  | 'createIntent'
  | 'retrieveIntent'
  | 'captureIntent'
  | 'cancelIntent'
  | 'createConnectionToken'
  | 'createOnboardingLink';

/** `error` responds 500 and `hang` withholds the response, before or after the state changes. */
export type FailureMode = 'error_before' | 'error_after' | 'hang_before' | 'hang_after';

export interface InjectedFailure {
  /** Resolves when the first request reaches the failure. */
  triggered: Promise<unknown>;
  /** Removes the failure and lets the requests that hang on it continue. */
  release(): void;
}

interface QueuedFailure extends InjectedFailure {
  operation: StripeOperation;
  mode: FailureMode;
  remainingCount: number;
  /** Resolves `triggered`, and in a `hang` mode waits for `release`. */
  trigger(): Promise<void>;
}

export class FailureQueue {
  private readonly failures = new Set<QueuedFailure>();

  addFailure(operation: StripeOperation, mode: FailureMode, requestCount: number): InjectedFailure {
    const events = new EventEmitter();
    const released = once(events, 'release');
    const failure: QueuedFailure = {
      operation,
      mode,
      remainingCount: requestCount,
      triggered: once(events, 'trigger'),
      trigger: async () => {
        events.emit('trigger');
        if (mode.startsWith('hang')) {
          await released;
        }
      },
      release: () => {
        this.failures.delete(failure);
        events.emit('release');
      },
    };
    this.failures.add(failure);
    return failure;
  }

  takeFailure(operation: StripeOperation): QueuedFailure | undefined {
    const failure = [...this.failures].find(
      candidate => candidate.operation === operation && candidate.remainingCount > 0,
    );
    if (failure) {
      failure.remainingCount -= 1;
    }
    return failure;
  }

  releaseFailures(): void {
    this.failures.forEach(failure => failure.release());
  }
}
