import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertContact, insertInvoice, insertRegistration } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import {
  cancelPayment,
  createAuthorizedPayment,
  createSucceededPayment,
  getRow,
  listIntents,
  postIntent,
  postTransaction,
  startPayment,
} from './payment-steps.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

async function postIntentDuringFailure(operation, mode, fields) {
  const failure = server.stripeSimulator.injectFailure(operation, mode);
  const response = await postIntent(staff, fields);
  failure.release();
  return response;
}

test('returns 201 with a pending payment and its secrets', async () => {
  const response = await postIntent(staff, { id: undefined });

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    id: expect.any(String),
    status: 'pending',
    pendingState: 'awaiting_card',
    isAuthorized: false,
    failureCode: null,
    declineCode: null,
    payableCents: null,
    transaction: null,
    clientSecret: listIntents(server, staff)[0].client_secret,
    connectionToken: expect.stringMatching(/^pst_test_/),
  });
});

test("creates a manual-capture card_present intent on the tenant's account", async () => {
  const payment = await startPayment(staff, { amountCents: 500, description: 'Raffle tickets' });

  expect(listIntents(server, staff)).toMatchObject([
    {
      amount: 500,
      currency: 'usd',
      capture_method: 'manual',
      allowed_payment_method_types: ['card_present'],
      description: 'Raffle tickets',
      metadata: { lapel_payment_id: payment.id },
    },
  ]);
});

describe('with a repeated id', () => {
  test('returns the same intent', async () => {
    const first = await startPayment(staff);

    const second = await startPayment(staff, { id: first.id });

    expect(second.clientSecret).toBe(first.clientSecret);
    expect(listIntents(server, staff)).toHaveLength(1);
  });

  test('returns a new connection token', async () => {
    const first = await startPayment(staff);

    const second = await startPayment(staff, { id: first.id });

    expect(second.connectionToken).not.toBe(first.connectionToken);
  });

  test('creates one intent for concurrent requests', async () => {
    const id = randomUUID();

    const payments = await Promise.all([1, 2, 3].map(() => startPayment(staff, { id })));

    expect(new Set(payments.map(payment => payment.clientSecret)).size).toBe(1);
    expect(listIntents(server, staff)).toHaveLength(1);
  });

  test('stores a change from tap to reader', async () => {
    const payment = await startPayment(staff, { method: 'tap' });

    await startPayment(staff, { id: payment.id, method: 'reader' });

    expect(await getRow(staff, 'payments', payment)).toMatchObject({ method: 'reader' });
  });

  test('reports an existing authorization', async () => {
    const { id } = await createAuthorizedPayment(server, staff);

    expect(await startPayment(staff, { id })).toMatchObject({
      status: 'pending',
      isAuthorized: true,
    });
  });

  test('reports success after the payment has settled its invoice', async () => {
    const fields = { invoiceId: (await insertInvoice(staff)).id, amountCents: 10_000 };
    const { id } = await createSucceededPayment(server, staff, fields);

    const payment = await startPayment(staff, { id, ...fields });

    expect(payment).toMatchObject({ status: 'succeeded', transaction: { id } });
  });

  test('does not reopen a canceled payment', async () => {
    const { id } = await cancelPayment(staff, await startPayment(staff));

    expect(await startPayment(staff, { id })).toMatchObject({ status: 'failed' });
  });

  test.each([
    ['amountCents', async () => 4001],
    ['contactId', async () => (await insertContact(staff)).id],
    ['invoiceId', async () => (await insertInvoice(staff)).id],
    ['registrationId', async () => (await insertRegistration(staff)).id],
  ])('returns 409 when %s differs', async (field, createValue) => {
    const { id } = await startPayment(staff);

    const response = await postIntent(staff, { id, [field]: await createValue() });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('duplicate_id');
  });

  test('returns 409 when the id belongs to a cash transaction', async () => {
    const { body: transaction } = await postTransaction(staff);

    const response = await postIntent(staff, { id: transaction.id });

    expect(response.status).toBe(409);
    expect(listIntents(server, staff)).toEqual([]);
  });
});

describe('when Stripe fails', () => {
  test('returns 503', async () => {
    const response = await postIntentDuringFailure('createIntent', 'error_before', {});

    expect(response.status).toBe(503);
    expect(response.body.code).toBe('processor_unavailable');
  });

  test('succeeds on retry although Stripe replays the 500 for its idempotency key', async () => {
    const id = randomUUID();
    await postIntentDuringFailure('createIntent', 'error_before', { id });

    const response = await postIntent(staff, { id });

    expect(response.status).toBe(201);
  });

  test('reuses the intent on retry when only the connection token failed', async () => {
    const id = randomUUID();
    await postIntentDuringFailure('createConnectionToken', 'error_before', { id });

    await startPayment(staff, { id });

    expect(listIntents(server, staff)).toHaveLength(1);
  });

  test('allows the payment to be canceled without an intent', async () => {
    const id = randomUUID();
    await postIntentDuringFailure('createIntent', 'error_before', { id });

    expect(await cancelPayment(staff, { id })).toMatchObject({ status: 'failed' });
  });

  test('creates no intent on retry once the payment is canceled', async () => {
    const id = randomUUID();
    await postIntentDuringFailure('createIntent', 'error_before', { id });
    await cancelPayment(staff, { id });

    const response = await postIntent(staff, { id });

    expect(response.status).toBe(409);
    expect(listIntents(server, staff)).toEqual([]);
  });
});

describe("when Stripe's create response was lost", () => {
  let payment;

  beforeEach(async () => {
    payment = await startPayment(staff);
    await server.pool.query('UPDATE payments SET processor_payment_id = NULL WHERE id = $1', [
      payment.id,
    ]);
  });

  test('recovers the intent through its idempotency key', async () => {
    const retry = await startPayment(staff, { id: payment.id });

    expect(retry.clientSecret).toBe(payment.clientSecret);
  });

  test('accepts a retry with another description', async () => {
    const response = await postIntent(staff, { id: payment.id, description: 'Sponsorship' });

    expect(response.status).toBe(201);
  });
});
