import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import type Stripe from 'stripe';
import type { Caller } from '../auth/tokens.js';
import { runTenantWrite, type TenantWrite } from '../database/tenant-write.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import {
  attachIntent,
  findPayment,
  insertPayment,
  rotateIdempotencyKey,
  updatePaymentAttempt,
  type PaymentRow,
} from './payment-queries.js';
import { buildPaymentResponse } from './payment-response.js';
import type { IntentRequest, PaymentWithSecrets } from './payment-schemas.js';
import {
  createDuplicateIdError,
  hasSameTerms,
  requirePaymentsEnabled,
  validateTerms,
} from './payment-terms.js';
import {
  createConnectionToken,
  createIntent,
  hasIntent,
  isReplayedError,
  requireStripe,
  retrieveIntent,
  waitForProcessor,
  type IntentReference,
} from './stripe-requests.js';
import { findTransaction } from './transaction-queries.js';

/** Opens a card payment, or resumes the one that has `request.id`, and returns its secrets. */
export async function startPayment(
  dependencies: AppDependencies,
  caller: Caller,
  request: IntentRequest,
): Promise<PaymentWithSecrets> {
  const { pool } = dependencies;
  const processorAccountId = await requirePaymentsEnabled(pool, caller.tenantId);
  const stripe = requireStripe(dependencies.stripe);
  const payment = await runTenantWrite(pool, caller.tenantId, async write => {
    const existing = request.id && (await findPayment(write.client, write.tenantId, request.id));
    return existing
      ? resumePayment(write, existing, request)
      : openPayment(write, processorAccountId, caller, request);
  });

  const [intent, connectionToken] = await waitForProcessor(
    Promise.all([
      hasIntent(payment)
        ? retrieveIntent(stripe, payment)
        : createAttachedIntent(pool, stripe, payment),
      createConnectionToken(stripe, payment.processorAccountId),
    ]),
  );
  if (intent.client_secret === null) {
    throw new Error(`PaymentIntent ${intent.id} has no client_secret`);
  }
  const response = await buildPaymentResponse(pool, caller.tenantId, payment.id, intent);
  return { ...response, clientSecret: intent.client_secret, connectionToken };
}

async function openPayment(
  write: TenantWrite,
  processorAccountId: string,
  { staffUserId }: Caller,
  request: IntentRequest,
): Promise<PaymentRow> {
  const { id = randomUUID(), method = 'tap' } = request;
  if (await findTransaction(write.client, write.tenantId, id)) {
    throw createDuplicateIdError(id);
  }
  const terms = await validateTerms(write, request);
  return insertPayment(write, { ...terms, id, method, processorAccountId, createdBy: staffUserId });
}

async function resumePayment(
  write: TenantWrite,
  payment: PaymentRow,
  request: IntentRequest,
): Promise<PaymentRow> {
  if (!hasSameTerms(payment, request)) {
    throw createDuplicateIdError(payment.id);
  }
  if (payment.status !== 'open') {
    return requireIntent(payment);
  }
  // Stripe refuses an idempotency key that is repeated with other parameters.
  if (request.description && request.description !== payment.description) {
    await rotateIdempotencyKey(write, payment);
  }
  return updatePaymentAttempt(write, payment.id, request);
}

/**
 * Returns the one intent that is stored on the payment. The client secret of any other intent never
 * leaves the server, so no card can be presented to it.
 */
async function createAttachedIntent(
  pool: Pool,
  stripe: Stripe,
  payment: PaymentRow,
): Promise<Stripe.PaymentIntent> {
  const { tenantId, id } = payment;
  const intent = await createIntent(stripe, payment).catch(async (error: unknown) => {
    if (isReplayedError(error)) {
      await runTenantWrite(pool, tenantId, write => rotateIdempotencyKey(write, payment));
    }
    throw error;
  });
  const stored = requireIntent(
    await runTenantWrite(pool, tenantId, write => attachIntent(write, id, intent.id)),
  );
  return stored.processorPaymentId === intent.id ? intent : retrieveIntent(stripe, stored);
}

function requireIntent(payment: PaymentRow): PaymentRow & IntentReference {
  if (!hasIntent(payment)) {
    throw new ApiError(
      'duplicate_id',
      `Payment ${payment.id} was canceled before it had an intent`,
    );
  }
  return payment;
}
