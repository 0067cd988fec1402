import type { Request } from 'express';
import Stripe from 'stripe';
import { runTenantWrite } from '../database/tenant-write.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { definePublicOperation, type Operation } from '../http/operation.js';
import { findPaymentByIntent } from './payment-queries.js';
import { reconcilePayment } from './payment-state-machine.js';
import { recordRefund } from './record-transaction.js';
import { waitForProcessor } from './stripe-requests.js';

function verifyEvent(request: Request, signingSecret: string): Stripe.Event {
  const signature = request.get('Stripe-Signature') ?? '';
  try {
    return Stripe.webhooks.constructEvent(request.body as Buffer, signature, signingSecret);
  } catch {
    throw new ApiError('invalid_signature', 'Stripe-Signature does not match the request body');
  }
}

async function handleChargeRefunded(
  dependencies: AppDependencies,
  { account, data: { object: charge } }: Stripe.ChargeRefundedEvent,
): Promise<void> {
  const { pool } = dependencies;
  if (account === undefined || typeof charge.payment_intent !== 'string') {
    return;
  }
  const payment = await findPaymentByIntent(pool, account, charge.payment_intent);
  // The account has charges from other software too. An uncaptured charge was only released.
  if (payment === null || charge.captured === false) {
    return;
  }
  // The event can arrive before the capture is recorded. Stripe redelivers it after any error.
  await waitForProcessor(reconcilePayment(dependencies, payment));
  await runTenantWrite(pool, payment.tenantId, write =>
    recordRefund(write, payment.id, charge.amount_refunded),
  );
}

export const webhookOperations: Operation[] = [
  definePublicOperation(
    {
      operationId: 'receiveStripeEvent',
      summary: 'Receive a Stripe Connect event, authenticated by its Stripe-Signature header',
      method: 'post',
      path: '/webhooks/stripe',
      errors: ['invalid_signature', 'processor_unavailable', 'processor_not_configured'],
    },
    async ({ request }, dependencies) => {
      const { stripeWebhook } = dependencies;
      if (stripeWebhook === null) {
        const message = 'STRIPE_WEBHOOK_SECRET is not set on the server';
        throw new ApiError('processor_not_configured', message);
      }
      const event = verifyEvent(request, stripeWebhook.signingSecret);
      // A live Connect endpoint also receives the connected accounts' test events.
      if (event.type === 'charge.refunded' && event.livemode === stripeWebhook.isLiveMode) {
        await handleChargeRefunded(dependencies, event);
      }
    },
  ),
];
