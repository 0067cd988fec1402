import { v4 as generateUuid } from 'uuid';

import {
  deleteUnfinishedPayment,
  type PaymentTerms,
  saveUnfinishedPayment,
  type UnfinishedPayment,
} from '../../Storage/unfinished-payments';
import { storeRecords } from '../cache-updates';
import type { SyncEngine } from '../sync-engine';
import { captureCardPayment, collectCardPayment } from './card-payment';
import { downloadLinkedRecords } from './payment-downloads';
import {
  isCancelable,
  type PaymentOutcome,
  type ProblemCode,
  type ProgressListener,
  type ProgressStatus,
} from './payment-outcome';
import type { PaymentReconciler, ReconciledPayment } from './payment-reconciler';
import { requestCancellation, requestTransaction } from './payment-requests';
import type { ReaderConnection } from './reader-connection';
import { isCardMethod } from './reader-state';

/** How long a payment waits for the queued edits before it, and for the downloads after it. */
const SYNC_TIMEOUT_MS = 1_500;

/** A card payment keeps its id while these are unchanged. */
const IDENTITY_FIELDS = [
  'amountCents',
  'description',
  'contactId',
  'invoiceId',
  'registrationId',
] as const;

export interface PaymentServices {
  reader: ReaderConnection;
  paymentReconciler: PaymentReconciler;
}

export type PaymentStep = (PaymentOutcome | { status: ProgressStatus }) & { terms: PaymentTerms };

function canReusePayment(payment: UnfinishedPayment, terms: PaymentTerms): boolean {
  return (
    !payment.isAbandoned &&
    isCardMethod(payment.method) &&
    isCardMethod(terms.method) &&
    IDENTITY_FIELDS.every(field => payment[field] === terms[field])
  );
}

function createFailure(code: ProblemCode): PaymentOutcome {
  return { status: 'notCharged', problem: { code }, isFinal: false };
}

/**
 * One visit to the payment screens. It owns at most one payment, stores it before its first request,
 * and takes a new id only after the server has ended the previous payment.
 */
export class PaymentFlow {
  /** Null while the amount form is shown. */
  private step: PaymentStep | null = null;
  private payment: UnfinishedPayment | null = null;
  private collection = new AbortController();
  private resumeReconciliation: (() => Promise<void>) | null = null;

  constructor(
    private readonly context: SyncEngine & PaymentServices,
    private readonly onStepChange: (step: PaymentStep | null) => void,
  ) {}

  /** Starts an attempt. It is ignored unless the previous attempt is known not to be charged. */
  async submitPayment(terms: PaymentTerms): Promise<void> {
    if (this.isNotCharged()) {
      await this.runOperation(terms, onProgress => this.runAttempt(terms, onProgress));
    }
  }

  /** Continues an interrupted payment from the outcome that reconciliation found. */
  resumePayment({ payment, outcome }: ReconciledPayment): Promise<void> {
    this.payment = payment;
    return this.runOperation(payment, async onProgress => {
      onProgress('checking');
      return outcome;
    });
  }

  /** Captures or records the payment under its own id, so a repeat cannot charge twice. */
  completePayment(): Promise<void> {
    return this.runDecision(async (payment, onProgress) => {
      const { method } = payment;
      onProgress('checking');
      return isCardMethod(method)
        ? captureCardPayment(this.context, { payment, method, onProgress })
        : requestTransaction(this.context, payment, method);
    });
  }

  cancelPayment(): Promise<void> {
    return this.runDecision(async (payment, onProgress) => {
      onProgress('canceling');
      return this.abandonPayment(payment);
    });
  }

  /** Repeats the request whose outcome is unknown. */
  recheckPayment(): Promise<void> {
    return this.payment?.isAbandoned ? this.cancelPayment() : this.completePayment();
  }

  /** Returns to the amount form, unless the card has already been read. */
  cancelCollection(): void {
    if (this.step !== null && isCancelable(this.step.status)) {
      this.collection.abort();
    }
  }

  returnToForm(): void {
    if (this.step?.status === 'notCharged') {
      this.setStep(null);
    }
  }

  /** Hands a payment that has not succeeded to reconciliation, which cancels it if it is not charged. */
  async closeFlow(): Promise<void> {
    const { payment, resumeReconciliation } = this;
    this.resumeReconciliation = null;
    this.cancelCollection();
    if (payment !== null) {
      await this.releasePayment(payment).catch(() =>
        this.context.paymentReconciler.deferPayment(payment.id),
      );
    }
    await resumeReconciliation?.();
  }

  private async releasePayment(payment: UnfinishedPayment): Promise<void> {
    const { database } = this.context;
    if (this.step?.status === 'succeeded') {
      await deleteUnfinishedPayment(database, payment.id);
    } else if (this.isNotCharged()) {
      await saveUnfinishedPayment(database, { ...payment, isAbandoned: true });
    }
  }

  /** The id is not reused even without a response, because the cancellation may still arrive. */
  private abandonPayment(payment: UnfinishedPayment): Promise<PaymentOutcome> {
    this.payment = { ...payment, isAbandoned: true };
    return requestCancellation(this.context, payment);
  }

  private isNotCharged(): boolean {
    return this.step === null || this.step.status === 'notCharged';
  }

  private async runAttempt(
    terms: PaymentTerms,
    onProgress: ProgressListener,
  ): Promise<PaymentOutcome> {
    const { context } = this;
    if (this.payment !== null && !canReusePayment(this.payment, terms)) {
      onProgress('canceling');
      const outcome = await this.abandonPayment(this.payment);
      if (outcome.status !== 'notCharged') {
        return outcome.status === 'succeeded' ? outcome : createFailure('cancellation_unconfirmed');
      }
    }

    const { method } = terms;
    onProgress(isCardMethod(method) ? 'preparing' : 'recording');
    const payment = await this.storePayment(terms).catch(() => null);
    if (payment === null) {
      return createFailure('storage_failed');
    }
    if (terms.contactId !== undefined) {
      // The contact, or its new email address, may still be in the queue.
      await this.waitForSync(context.queue.replayActions());
    }
    return isCardMethod(method)
      ? collectCardPayment(context, { payment, method, onProgress }, this.collection.signal)
      : requestTransaction(context, payment, method);
  }

  /** Replaces the stored payment, which must be reusable for `terms` or ended on the server. */
  private async storePayment(terms: PaymentTerms): Promise<UnfinishedPayment> {
    const previous = this.payment;
    const id = previous !== null && canReusePayment(previous, terms) ? previous.id : generateUuid();
    const payment = { ...terms, id, isAbandoned: false };
    await this.context.database.runTransaction(async transaction => {
      if (previous !== null) {
        await deleteUnfinishedPayment(transaction, previous.id);
      }
      await saveUnfinishedPayment(transaction, payment);
    });
    this.payment = payment;
    return payment;
  }

  private async runDecision(
    decide: (payment: UnfinishedPayment, onProgress: ProgressListener) => Promise<PaymentOutcome>,
  ): Promise<void> {
    const { payment, step } = this;
    if (payment !== null && (step?.status === 'awaitingDecision' || step?.status === 'unknown')) {
      await this.runOperation(payment, onProgress => decide(payment, onProgress));
    }
  }

  /** `operation` must report progress before it first awaits, which makes a second press a no-op. */
  private async runOperation(
    terms: PaymentTerms,
    operation: (onProgress: ProgressListener) => Promise<PaymentOutcome>,
  ): Promise<void> {
    this.resumeReconciliation ??= this.context.paymentReconciler.pauseReconciliation();
    this.collection = new AbortController();
    const outcome = await operation(status => this.setStep({ status, terms }));
    await this.applyOutcome(terms, outcome);
    const isCanceled = outcome.status === 'notCharged' && this.collection.signal.aborted;
    this.setStep(isCanceled ? null : { ...outcome, terms });
  }

  /** Updates the cache before a final outcome is shown, so that the screen behind it is current. */
  private async applyOutcome(terms: PaymentTerms, outcome: PaymentOutcome): Promise<void> {
    if (outcome.status === 'succeeded') {
      // A failed cache write must not hide the receipt.
      await Promise.allSettled([
        storeRecords(this.context, { transactions: [outcome.transaction] }),
      ]);
      await this.waitForSync(downloadLinkedRecords(this.context, { contactId: terms.contactId }));
    } else if (outcome.status === 'notCharged' && outcome.isFinal) {
      this.payment &&= { ...this.payment, isAbandoned: true };
      await this.waitForSync(downloadLinkedRecords(this.context, terms));
    }
  }

  private waitForSync(sync: Promise<unknown>): Promise<unknown> {
    return this.context.reachability.waitForResponse(sync, SYNC_TIMEOUT_MS);
  }

  private setStep(step: PaymentStep | null): void {
    this.step = step;
    this.onStepChange(step);
  }
}
