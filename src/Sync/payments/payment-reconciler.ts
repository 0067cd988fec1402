import {
  deleteUnfinishedPayment,
  listUnfinishedPayments,
  type UnfinishedPayment,
} from '../../Storage/unfinished-payments';
import { type BackoffTimer, createBackoffTimer } from '../backoff-timer';
import type { SyncContext } from '../cache-updates';
import type { PaymentOutcome } from './payment-outcome';
import { requestCancellation, requestStatus } from './payment-requests';

export interface ReconciledPayment {
  payment: UnfinishedPayment;
  outcome: PaymentOutcome;
}

/**
 * Asks the server about the stored payments that no flow is showing. It cancels the abandoned ones
 * and reports the others to `onChange`. It never captures: staff may have taken the money another way.
 */
export class PaymentReconciler {
  private readonly retryTimer: BackoffTimer;
  private readonly deferredIds = new Set<string>();
  private pauseCount = 0;
  /** A run reports only while it is the latest, so a finished payment cannot be reported again. */
  private latestRunId = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly onChange: (payments: ReconciledPayment[]) => void,
  ) {
    this.retryTimer = createBackoffTimer(context.signal, () => void this.reconcilePayments());
  }

  /** Repeats with backoff while an outcome is unknown. Never rejects. */
  async reconcilePayments(): Promise<void> {
    if (this.pauseCount > 0) {
      return;
    }
    this.latestRunId += 1;
    const isComplete = await this.runReconciliation(this.latestRunId).catch(() => false);
    if (isComplete) {
      this.retryTimer.resetDelay();
    } else {
      this.retryTimer.scheduleRetry();
    }
  }

  /** Stops reconciliation, for a flow that owns a payment, until the returned function is called. */
  pauseReconciliation(): () => Promise<void> {
    this.pauseCount += 1;
    this.latestRunId += 1;
    this.reportPayments(this.latestRunId, []);
    return () => {
      this.pauseCount -= 1;
      return this.reconcilePayments();
    };
  }

  /** Skips a payment until the next launch. One whose row cannot be written would reopen forever. */
  deferPayment(paymentId: string): void {
    this.deferredIds.add(paymentId);
  }

  /** Resolves to whether every outcome is known. */
  private async runReconciliation(runId: number): Promise<boolean> {
    const storedPayments = await listUnfinishedPayments(this.context.database);
    const payments = storedPayments.filter(({ id }) => !this.deferredIds.has(id));
    this.reportPayments(
      runId,
      payments.map(payment => ({ payment, outcome: { status: 'unknown' } })),
    );
    const results = await Promise.all(
      payments.map(async payment => ({ payment, outcome: await this.reconcilePayment(payment) })),
    );
    this.reportPayments(runId, results);
    return results.every(({ outcome }) => outcome.status !== 'unknown');
  }

  private async reconcilePayment(payment: UnfinishedPayment): Promise<PaymentOutcome> {
    if (!payment.isAbandoned) {
      return requestStatus(this.context, payment);
    }
    const outcome = await requestCancellation(this.context, payment);
    if (outcome.status === 'notCharged') {
      await deleteUnfinishedPayment(this.context.database, payment.id);
    }
    return outcome;
  }

  private reportPayments(runId: number, results: ReconciledPayment[]): void {
    if (runId === this.latestRunId && !this.context.signal.aborted) {
      this.onChange(
        results.filter(
          ({ payment, outcome }) => !payment.isAbandoned || outcome.status === 'succeeded',
        ),
      );
    }
  }
}
