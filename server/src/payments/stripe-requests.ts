import pTimeout, { TimeoutError } from 'p-timeout';
import Stripe from 'stripe';
import { ApiError } from '../http/errors.js';
import type { PaymentRow } from './payment-queries.js';

/** Bounds all the Stripe requests of one API request, inside the app's 15 s timeout. */
const PROCESSOR_TIMEOUT_MS = 10_000;

const EXPAND_CHARGE = { expand: ['latest_charge'] };

type FinalAction = 'capture' | 'cancel';

/** The statuses in which repeating the action cannot change the intent. */
const SETTLED_STATUSES: Record<FinalAction, Stripe.PaymentIntent.Status[]> = {
  capture: ['succeeded', 'canceled', 'requires_payment_method'],
  cancel: ['succeeded', 'canceled'],
};

/** Identifies a PaymentIntent on a connected account. */
export interface IntentReference {
  processorAccountId: string;
  processorPaymentId: string;
}

export function hasIntent(payment: PaymentRow): payment is PaymentRow & IntentReference {
  return payment.processorPaymentId !== null;
}

export function requireStripe(stripe: Stripe | null): Stripe {
  if (stripe === null) {
    throw new ApiError('processor_not_configured', 'STRIPE_SECRET_KEY is not set on the server');
  }
  return stripe;
}

/**
 * Returns the result of `work`, or throws `processor_unavailable` if Stripe fails or is too slow.
 * After a timeout `work` continues in the background.
 */
export async function waitForProcessor<Result>(work: Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(work, { milliseconds: PROCESSOR_TIMEOUT_MS });
  } catch (cause) {
    if (cause instanceof TimeoutError || cause instanceof Stripe.errors.StripeError) {
      const message = 'A request to Stripe failed or timed out';
      throw new ApiError('processor_unavailable', message, {}, { cause });
    }
    throw cause;
  }
}

export async function createConnectionToken(stripe: Stripe, accountId: string): Promise<string> {
  const token = await stripe.terminal.connectionTokens.create({}, { stripeContext: accountId });
  return token.secret;
}

export function createIntent(stripe: Stripe, payment: PaymentRow): Promise<Stripe.PaymentIntent> {
  // With receipt_email, Stripe would send a second receipt.
  return stripe.paymentIntents.create(
    {
      amount: payment.amountCents,
      currency: 'usd',
      allowed_payment_method_types: ['card_present'],
      capture_method: 'manual',
      description: payment.description,
      metadata: { lapel_payment_id: payment.id },
    },
    { stripeContext: payment.processorAccountId, idempotencyKey: payment.intentIdempotencyKey },
  );
}

export function retrieveIntent(
  stripe: Stripe,
  { processorAccountId, processorPaymentId }: IntentReference,
): Promise<Stripe.PaymentIntent> {
  return stripe.paymentIntents.retrieve(processorPaymentId, EXPAND_CHARGE, {
    stripeContext: processorAccountId,
  });
}

/**
 * Captures or cancels the intent and returns its resulting state. An error does not reveal that
 * state: the request, or a concurrent one, may have been applied. The intent is then retrieved, and
 * the error is thrown only if `action` has to be repeated.
 */
export async function finalizeIntent(
  stripe: Stripe,
  reference: IntentReference,
  action: FinalAction,
): Promise<Stripe.PaymentIntent> {
  try {
    // The client's own retry reuses its idempotency key, which would only replay the error.
    return await stripe.paymentIntents[action](reference.processorPaymentId, EXPAND_CHARGE, {
      stripeContext: reference.processorAccountId,
      maxNetworkRetries: 0,
    });
  } catch (error) {
    const intent = await retrieveIntent(stripe, reference);
    if (!SETTLED_STATUSES[action].includes(intent.status)) {
      throw error;
    }
    return intent;
  }
}

/** Returns whether Stripe would answer every request with the same idempotency key by `error`. */
export function isReplayedError(error: unknown): boolean {
  // A 409 means that another request with the key is still in progress.
  return (
    error instanceof Stripe.errors.StripeError &&
    error.statusCode !== undefined &&
    error.statusCode !== 409
  );
}

export function isMissingResourceError(error: unknown): boolean {
  return error instanceof Stripe.errors.StripeError && error.code === 'resource_missing';
}
