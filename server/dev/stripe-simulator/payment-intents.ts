import { randomBytes } from 'node:crypto';

import type Stripe from 'stripe';
import { z } from 'zod';

export interface SimulatedCharge extends Pick<
  Stripe.Charge,
  'id' | 'object' | 'amount' | 'amount_refunded' | 'captured' | 'payment_intent'
> {
  payment_method_details: typeof TEST_CARD_DETAILS;
}

export interface SimulatedIntent extends Pick<
  Stripe.PaymentIntent,
  'id' | 'object' | 'amount' | 'amount_received' | 'description' | 'metadata' | 'status'
> {
  client_secret: string;
  latest_charge: SimulatedCharge | null;
  last_payment_error: Stripe.PaymentIntent.LastPaymentError | null;
}

/** Becomes the `error` object of a Stripe error response. */
export class SimulatedError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const TEST_CARD_DETAILS = {
  type: 'card_present',
  card_present: {
    brand: 'visa',
    last4: '4242',
    receipt: { application_preferred_name: 'VISA CREDIT', dedicated_file_name: 'A0000000031010' },
  },
};

const createParametersSchema = z.strictObject({
  amount: z.coerce.number().int().min(50).max(99_999_999),
  currency: z.literal('usd'),
  capture_method: z.literal('manual'),
  allowed_payment_method_types: z.tuple([z.literal('card_present')]),
  description: z.string().min(1).max(1000).nullable().default(null),
  metadata: z.record(z.string(), z.string()).default({}),
});

export function createObjectId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

export function createIntent(parameters: unknown): SimulatedIntent {
  const id = createObjectId('pi');
  return {
    ...createParametersSchema.parse(parameters),
    id,
    object: 'payment_intent',
    amount_received: 0,
    client_secret: createObjectId(`${id}_secret`),
    status: 'requires_payment_method',
    latest_charge: null,
    last_payment_error: null,
  };
}

export function authorizeIntent(intent: SimulatedIntent): void {
  assertStatus(intent, ['requires_payment_method']);
  intent.status = 'requires_capture';
  intent.last_payment_error = null;
  intent.latest_charge = {
    id: createObjectId('ch'),
    object: 'charge',
    amount: intent.amount,
    amount_refunded: 0,
    captured: false,
    payment_intent: intent.id,
    payment_method_details: structuredClone(TEST_CARD_DETAILS),
  };
}

export function declineIntent(intent: SimulatedIntent, declineCode: string): void {
  assertStatus(intent, ['requires_payment_method']);
  intent.last_payment_error = {
    type: 'card_error',
    code: 'card_declined',
    decline_code: declineCode,
  };
}

export function captureIntent(intent: SimulatedIntent, amountCents = intent.amount): void {
  assertStatus(intent, ['requires_capture']);
  intent.status = 'succeeded';
  intent.amount_received = amountCents;
  getCharge(intent).captured = true;
}

export function cancelIntent(intent: SimulatedIntent): void {
  assertStatus(intent, ['requires_payment_method', 'requires_capture']);
  intent.status = 'canceled';
}

/** Returns a snapshot of the charge after the refund, as a `charge.refunded` event carries it. */
export function refundIntent(intent: SimulatedIntent, amountCents: number): SimulatedCharge {
  assertStatus(intent, ['succeeded']);
  const charge = getCharge(intent);
  charge.amount_refunded += amountCents;
  return structuredClone(charge);
}

function getCharge(intent: SimulatedIntent): SimulatedCharge {
  if (!intent.latest_charge) {
    throw new Error(`PaymentIntent ${intent.id} has no charge in status ${intent.status}`);
  }
  return intent.latest_charge;
}

function assertStatus(intent: SimulatedIntent, expected: SimulatedIntent['status'][]): void {
  if (!expected.includes(intent.status)) {
    throw new SimulatedError(
      400,
      'payment_intent_unexpected_state',
      `PaymentIntent ${intent.id} has status ${intent.status}; expected ${expected.join(' or ')}`,
    );
  }
}
