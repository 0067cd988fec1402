import { setTimeout } from 'node:timers/promises';
import type { AppDependencies } from '../dependencies.js';
import { listPaymentsToFinish } from './payment-queries.js';
import { finishAbandonedPayment } from './payment-state-machine.js';

const JOB_INTERVAL_MS = 15_000;

type JobDependencies = Pick<AppDependencies, 'pool' | 'stripe' | 'logger'>;

/**
 * Finishes interrupted captures and cancellations, and cancels idle payments. It needs no lock of
 * its own on several instances, because each transition is safe to run concurrently.
 */
export async function runPaymentJob(
  dependencies: JobDependencies,
  signal?: AbortSignal,
): Promise<void> {
  for (const payment of await listPaymentsToFinish(dependencies.pool)) {
    if (signal?.aborted) {
      return;
    }
    try {
      await finishAbandonedPayment(dependencies, payment);
    } catch (error) {
      const fields = { err: error, tenantId: payment.tenantId, paymentId: payment.id };
      dependencies.logger.error(fields, 'The payment job could not finish a payment');
    }
  }
}

/** Runs the job now and after each interval. `stop` waits for the payment in progress. */
export function startPaymentJob(dependencies: JobDependencies): { stop: () => Promise<void> } {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await runPaymentJob(dependencies, signal).catch((error: unknown) =>
        dependencies.logger.error({ err: error }, 'The payment job could not list payments'),
      );
      // The timer rejects only when `signal` aborts, which also ends the loop.
      await setTimeout(JOB_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilStopped();
  return {
    stop: () => {
      controller.abort();
      return completion;
    },
  };
}
