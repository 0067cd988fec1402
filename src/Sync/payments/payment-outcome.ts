import { classifyFailure } from '../../Api/failure';
import type { ErrorCode, NotPayableReason, Payment, Transaction } from '../../Api/generated';
import { zPaymentConflict } from '../../Api/generated/zod.gen';
import { TerminalError, type TerminalErrorCode } from '../../Services/card-terminal';

export type ProblemCode =
  | TerminalErrorCode
  | NotPayableReason
  | 'expired'
  | 'payments_disabled'
  | 'processor_unavailable'
  | 'record_not_found'
  | 'cancellation_unconfirmed'
  | 'storage_failed';

/** Why a payment or a reader operation failed. */
export interface PaymentProblem {
  code: ProblemCode;
  declineCode?: string | null;
  payableCents?: number | null;
}

interface NotChargedOutcome {
  status: 'notCharged';
  problem: PaymentProblem;
  /** The server has ended or refused the payment, so another attempt needs a new id. */
  isFinal: boolean;
}

/**
 * - `awaitingDecision`: a card is authorized but not captured, or cash or a check is not recorded.
 * - `unknown`: the money may have been taken, so it must not be taken another way.
 */
export type PaymentOutcome =
  | { status: 'succeeded'; transaction: Transaction }
  | NotChargedOutcome
  | { status: 'awaitingDecision' }
  | { status: 'unknown' };

export type ProgressStatus =
  'preparing' | 'collecting' | 'authorizing' | 'checking' | 'recording' | 'canceling';

export type ProgressListener = (status: ProgressStatus) => void;

const PROBLEM_CODES = new Map<ErrorCode | null, ProblemCode>([
  ['payments_disabled', 'payments_disabled'],
  ['processor_unavailable', 'processor_unavailable'],
  ['processor_not_configured', 'processor_not_configured'],
  ['not_found', 'record_not_found'],
]);

/** The server read the request and stored nothing. Any other error leaves that open. */
const REFUSAL_CODES = new Set<ErrorCode | null>([
  'validation_failed',
  'payments_disabled',
  'not_found',
  'not_payable',
  'duplicate_id',
]);

/** Returns whether no card has been read yet, so that stopping cannot leave a charge behind. */
export function isCancelable(status: ProgressStatus | PaymentOutcome['status']): boolean {
  return status === 'preparing' || status === 'collecting';
}

export function getErrorCode(error: unknown): ErrorCode | null {
  const failure = classifyFailure(error);
  return failure.kind === 'response' ? failure.code : null;
}

export function isRefusal(error: unknown): boolean {
  return REFUSAL_CODES.has(getErrorCode(error));
}

export function getErrorProblem(error: unknown): PaymentProblem {
  if (error instanceof TerminalError) {
    return { code: error.code, declineCode: error.declineCode };
  }
  const failure = classifyFailure(error);
  if (failure.kind !== 'response') {
    return { code: failure.kind === 'unreachable' ? 'network' : 'unknown' };
  }
  const conflict = zPaymentConflict.safeParse(failure.body).data;
  return {
    code: conflict?.reason ?? PROBLEM_CODES.get(failure.code) ?? 'unknown',
    payableCents: conflict?.payableCents,
  };
}

/** Returns the outcome of an `error` that is known to have moved no money. */
export function getErrorOutcome(error: unknown): NotChargedOutcome {
  return { status: 'notCharged', problem: getErrorProblem(error), isFinal: isRefusal(error) };
}

/** Interprets the server's state of a payment. */
export function getPaymentOutcome(payment: Payment): PaymentOutcome {
  const { transaction, pendingState, declineCode, payableCents } = payment;
  if (transaction !== null) {
    return { status: 'succeeded', transaction };
  }
  const isFinal = payment.status === 'failed' || pendingState === 'canceling';
  if (isFinal || pendingState === 'awaiting_card') {
    const problem = { code: getProblemCode(payment), declineCode, payableCents };
    return { status: 'notCharged', problem, isFinal };
  }
  return { status: pendingState === 'authorized' ? 'awaitingDecision' : 'unknown' };
}

function getProblemCode({ failureCode }: Payment): ProblemCode {
  switch (failureCode) {
    case 'card_declined':
      return 'declined';
    case 'processor_canceled':
    case null:
      return 'canceled';
    default:
      return failureCode;
  }
}
