import { beforeEach, describe, expect, test } from 'vitest';
import { captureIntent } from '../../dev/stripe-simulator/payment-intents.js';
import { insertInvoice } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import {
  createCapturingPayment,
  createSucceededPayment,
  getIntent,
  getRow,
  postEvent,
  refundPayment,
} from './payment-steps.js';

const server = await setUpTestServer();
let staff;
let invoice;
let payment;

beforeEach(async () => {
  server.stripeSimulator.releaseFailures();
  staff = await signInToNewTenant(server);
  invoice = await insertInvoice(staff, { totalCents: 4000 });
  payment = await createSucceededPayment(server, staff, {
    invoiceId: invoice.id,
    amountCents: 4000,
  });
});

function createRefundEvent(amountCents) {
  return refundPayment(server, staff, payment, amountCents);
}

function getTransaction() {
  return getRow(staff, 'transactions', payment);
}

test.each([
  [1500, 'succeeded'],
  [4000, 'refunded'],
])(
  'a refund of %i of 4000 cents leaves the transaction in status %s',
  async (amountCents, status) => {
    await postEvent(server, createRefundEvent(amountCents)).expect(200);

    expect(await getTransaction()).toMatchObject({ refunded_cents: amountCents, status });
  },
);

test('a refund reopens the invoice', async () => {
  await postEvent(server, createRefundEvent(1500));

  expect(await getRow(staff, 'invoices', invoice)).toMatchObject({
    status: 'open',
    paid_cents: 2500,
  });
});

test("a refund advances the transaction's updatedAt", async () => {
  await postEvent(server, createRefundEvent(1500));

  const { updated_at: updatedAt } = await getTransaction();
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(payment.transaction.updatedAt));
});

test('a repeated event is applied once', async () => {
  const event = createRefundEvent(1500);

  await Promise.all([1, 2, 3].map(() => postEvent(server, event).expect(200)));

  expect(await getTransaction()).toMatchObject({ refunded_cents: 1500 });
});

test.each([
  ['in order', [0, 1]],
  ['out of order', [1, 0]],
])('two refunds add up when their events arrive %s', async (_description, indexes) => {
  const events = [createRefundEvent(1000), createRefundEvent(500)];

  for (const index of indexes) {
    await postEvent(server, events[index]).expect(200);
  }

  expect(await getTransaction()).toMatchObject({ refunded_cents: 1500 });
});

describe('an event that precedes the recording of its capture', () => {
  beforeEach(async () => {
    payment = await createCapturingPayment(server, staff);
    captureIntent(getIntent(server, staff, payment));
  });

  test('records the transaction with its refund', async () => {
    await postEvent(server, createRefundEvent(1500));

    expect(await getTransaction()).toMatchObject({ amount_cents: 4000, refunded_cents: 1500 });
  });

  test('gets 503, and so a redelivery, while the intent cannot be retrieved', async () => {
    server.stripeSimulator.injectFailure('retrieveIntent', 'error_before');

    const response = await postEvent(server, createRefundEvent(1500));

    expect(response.status).toBe(503);
  });
});

test.each([
  ['another connected account', { account: 'acct_other' }],
  ['the platform account', { account: undefined }],
  ['live mode on a server in test mode', { livemode: true }],
  ['another type', { type: 'charge.updated' }],
])('an event of %s is acknowledged and ignored', async (_description, eventFields) => {
  await postEvent(server, { ...createRefundEvent(1500), ...eventFields }).expect(200);

  expect(await getTransaction()).toMatchObject({ refunded_cents: 0 });
});

test('an event of test mode on a server in live mode is acknowledged and ignored', async () => {
  const stripeWebhook = { ...server.dependencies.stripeWebhook, isLiveMode: true };
  const liveServer = await server.startInstance({ stripeWebhook });

  await postEvent(liveServer, createRefundEvent(1500)).expect(200);

  expect(await getTransaction()).toMatchObject({ refunded_cents: 0 });
});

test.each([
  { payment_intent: 'pi_of_other_software' },
  { payment_intent: null },
  { captured: false },
])('a charge with %j is acknowledged and ignored', async chargeFields => {
  const event = createRefundEvent(1500);
  Object.assign(event.data.object, chargeFields);

  await postEvent(server, event).expect(200);

  expect(await getTransaction()).toMatchObject({ refunded_cents: 0 });
});

test.each([
  ['another secret', { secret: 'whsec_other' }],
  ['another body', { payload: '{}' }],
  ['an expired timestamp', { timestamp: 1_700_000_000 }],
])('a signature with %s gets 400', async (_description, signatureOptions) => {
  const response = await postEvent(server, createRefundEvent(1500), signatureOptions);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_signature' } });
  expect(await getTransaction()).toMatchObject({ refunded_cents: 0 });
});

test('a request without a signature gets 400', async () => {
  const response = await server.api.post('/webhooks/stripe').send(createRefundEvent(1500));

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_signature' } });
});
