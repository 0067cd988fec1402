import type Stripe from 'stripe';
import { z } from 'zod';
import { runTenantWrite } from '../database/tenant-write.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { idParamsSchema } from '../http/field-schemas.js';
import { defineOperation, type Operation } from '../http/operation.js';
import { insertCancellation } from './cancellation-queries.js';
import { findPayment, type PaymentRow } from './payment-queries.js';
import { buildPaymentResponse } from './payment-response.js';
import {
  confirmRequestSchema,
  intentRequestSchema,
  paymentConflictSchema,
  paymentIntentSchema,
  paymentSchema,
  type Payment,
} from './payment-schemas.js';
import { cancelPayment, confirmPayment, reconcilePayment } from './payment-state-machine.js';
import { requirePaymentsEnabled } from './payment-terms.js';
import { startPayment } from './start-payment.js';
import { createConnectionToken, requireStripe, waitForProcessor } from './stripe-requests.js';

/** Runs `step` and returns the payment's state, which stays `pending` if Stripe is unavailable. */
async function advancePayment(
  { pool, logger }: AppDependencies,
  tenantId: string,
  paymentId: string,
  step: (payment: PaymentRow) => Promise<Stripe.PaymentIntent | null>,
): Promise<Payment> {
  const payment = await findPayment(pool, tenantId, paymentId);
  let intent: Stripe.PaymentIntent | null = null;
  try {
    intent = payment && (await waitForProcessor(step(payment)));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'processor_unavailable')) {
      throw error;
    }
    logger.warn({ err: error, tenantId, paymentId }, 'The payment remains pending');
  }
  return buildPaymentResponse(pool, tenantId, paymentId, intent);
}

// Only the operations that return secrets require paymentsEnabled, so a started payment can finish.
export const paymentOperations: Operation[] = [
  defineOperation(
    {
      operationId: 'createConnectionToken',
      summary: 'Create a single-use token for the Stripe Terminal SDK',
      method: 'post',
      path: '/payments/connection-token',
      response: z.object({ connectionToken: z.string() }),
      errors: ['payments_disabled', 'processor_unavailable', 'processor_not_configured'],
    },
    async ({ caller }, { pool, stripe }) => {
      const accountId = await requirePaymentsEnabled(pool, caller.tenantId);
      const tokenRequest = createConnectionToken(requireStripe(stripe), accountId);
      return { connectionToken: await waitForProcessor(tokenRequest) };
    },
  ),

  defineOperation(
    {
      operationId: 'createPaymentIntent',
      summary: 'Start a card payment; the same id returns the same intent',
      method: 'post',
      path: '/payments/intents',
      body: intentRequestSchema,
      status: 201,
      response: paymentIntentSchema,
      errors: [
        'payments_disabled',
        'not_found',
        'not_payable',
        'duplicate_id',
        'processor_unavailable',
        'processor_not_configured',
      ],
      conflict: paymentConflictSchema,
    },
    ({ body, caller }, dependencies) => startPayment(dependencies, caller, body),
  ),

  defineOperation(
    {
      operationId: 'confirmPayment',
      summary: 'Capture the payment if its card is authorized and its link is still payable',
      method: 'post',
      path: '/payments/confirm',
      body: confirmRequestSchema,
      response: paymentSchema,
      errors: ['not_found', 'processor_not_configured'],
    },
    ({ body, caller }, dependencies) =>
      advancePayment(dependencies, caller.tenantId, body.paymentId, payment =>
        confirmPayment(dependencies, payment, body.method),
      ),
  ),

  defineOperation(
    {
      operationId: 'getPayment',
      summary: 'Get the state of a payment of any method, without starting a capture',
      method: 'get',
      path: '/payments/:id',
      params: idParamsSchema,
      response: paymentSchema,
      errors: ['processor_not_configured'],
    },
    ({ params, caller }, dependencies) =>
      advancePayment(dependencies, caller.tenantId, params.id, payment =>
        reconcilePayment(dependencies, payment),
      ),
  ),

  defineOperation(
    {
      operationId: 'cancelPayment',
      summary: 'Cancel the payment, unless its capture has started',
      method: 'post',
      path: '/payments/:id/cancel',
      params: idParamsSchema,
      response: paymentSchema,
      errors: ['processor_not_configured'],
    },
    async ({ params: { id }, caller: { tenantId } }, dependencies) => {
      // A 404 tells the phone that nothing was recorded, so a delayed create must be refused.
      await runTenantWrite(dependencies.pool, tenantId, write => insertCancellation(write, id));
      return advancePayment(dependencies, tenantId, id, payment =>
        cancelPayment(dependencies, payment),
      );
    },
  ),
];
