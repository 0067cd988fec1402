import type Stripe from 'stripe';
import request from 'supertest';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createStripeClient } from '../../src/payments/stripe-client.js';
import {
  SIMULATOR_SECRET_KEY,
  startStripeSimulator,
  type StripeSimulator,
} from './stripe-simulator.js';

const ACCOUNT = { stripeContext: 'acct_first', maxNetworkRetries: 0 };

let simulator: StripeSimulator;
let stripe: Stripe;

beforeEach(async () => {
  simulator = await startStripeSimulator();
  stripe = createStripeClient(SIMULATOR_SECRET_KEY, simulator.address);
});

afterEach(() => simulator.close());

function createIntent({ amount = 500, ...options } = {}) {
  return stripe.paymentIntents.create(
    {
      amount,
      currency: 'usd',
      capture_method: 'manual',
      allowed_payment_method_types: ['card_present'],
    },
    { ...ACCOUNT, ...options },
  );
}

test.each([
  ['success', 'requires_capture'],
  ['timeout', 'requires_capture'],
  ['decline', 'requires_payment_method'],
])('POST /test/present-card with outcome %s results in status %s', async (outcome, status) => {
  const intent = await createIntent();

  await request(simulator.url)
    .post('/test/present-card')
    .send({ clientSecret: intent.client_secret, outcome })
    .expect(200);

  expect(await stripe.paymentIntents.retrieve(intent.id, {}, ACCOUNT)).toMatchObject({ status });
});

test('gives clients the host that it listens on', async () => {
  const { address, close } = await startStripeSimulator(0, 'localhost');
  onTestFinished(close);

  expect(address.host).toBe('localhost');
});

test('POST /test/present-card allows cross-origin requests', async () => {
  const response = await request(simulator.url).options('/test/present-card');

  expect(response.headers['access-control-allow-origin']).toBe('*');
});

test("returns resource_missing for another account's intent", async () => {
  const intent = await createIntent();

  const retrieval = stripe.paymentIntents.retrieve(intent.id, {}, { stripeContext: 'acct_second' });

  await expect(retrieval).rejects.toMatchObject({ code: 'resource_missing' });
});

test('refuses to capture an intent without an authorization', async () => {
  const intent = await createIntent();

  const capture = stripe.paymentIntents.capture(intent.id, {}, ACCOUNT);

  await expect(capture).rejects.toMatchObject({ code: 'payment_intent_unexpected_state' });
});

test('returns latest_charge as an id unless it is expanded', async () => {
  const intent = await createIntent();
  simulator.presentCard({ clientSecret: intent.client_secret, outcome: 'success' });

  const captured = await stripe.paymentIntents.capture(intent.id, {}, ACCOUNT);

  expect(captured.latest_charge).toMatch(/^ch_/);
});

test('replays a successful response for a repeated idempotency key', async () => {
  const first = await createIntent({ idempotencyKey: 'key' });

  const second = await createIntent({ idempotencyKey: 'key' });

  expect(second.id).toBe(first.id);
});

test('replays a 500 for a repeated idempotency key', async () => {
  simulator.injectFailure('createIntent', 'error_before', 1);
  await expect(createIntent({ idempotencyKey: 'key' })).rejects.toThrow();

  await expect(createIntent({ idempotencyKey: 'key' })).rejects.toMatchObject({ statusCode: 500 });
});

test('refuses a repeated idempotency key with different parameters', async () => {
  await createIntent({ idempotencyKey: 'key' });

  const creation = createIntent({ idempotencyKey: 'key', amount: 600 });

  await expect(creation).rejects.toMatchObject({ type: 'StripeIdempotencyError' });
});
