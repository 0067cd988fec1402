import type Stripe from 'stripe';
import type { Queryable } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { findPayment } from './payment-queries.js';
import type { Payment } from './payment-schemas.js';
import { findTransaction } from './transaction-queries.js';

const DEFAULT_FIELDS = {
  pendingState: null,
  isAuthorized: false,
  failureCode: null,
  declineCode: null,
  payableCents: null,
  transaction: null,
};

/** Describes the payment's stored state. `intent`, if known, adds the card's state while `open`. */
export async function buildPaymentResponse(
  database: Queryable,
  tenantId: string,
  id: string,
  intent: Stripe.PaymentIntent | null,
): Promise<Payment> {
  const payment = await findPayment(database, tenantId, id);
  // Cash and checks have a transaction but no row in `payments`.
  if (payment === null || payment.status === 'succeeded') {
    const transaction = requireRecord(await findTransaction(database, tenantId, id), 'Payment', id);
    return { ...DEFAULT_FIELDS, id, status: 'succeeded', transaction };
  }

  const { failureCode, payableCents } = payment;
  const fields = { ...DEFAULT_FIELDS, id, failureCode, payableCents };
  switch (payment.status) {
    case 'open':
      return { ...fields, status: 'pending', ...describeCardState(intent) };
    case 'capturing':
      return { ...fields, status: 'pending', pendingState: 'capturing', isAuthorized: true };
    case 'canceling':
      return { ...fields, status: 'pending', pendingState: 'canceling' };
    case 'failed':
      return { ...fields, status: 'failed' };
  }
}

function describeCardState(intent: Stripe.PaymentIntent | null): Partial<Payment> {
  if (intent?.status === 'requires_capture') {
    return { pendingState: 'authorized', isAuthorized: true };
  }
  if (intent?.status !== 'requires_payment_method' && intent?.status !== 'requires_confirmation') {
    return { pendingState: 'unknown' };
  }
  const error = intent.last_payment_error;
  return {
    pendingState: 'awaiting_card',
    failureCode: error ? 'card_declined' : null,
    declineCode: error?.decline_code ?? error?.code ?? null,
  };
}
