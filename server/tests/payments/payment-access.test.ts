import { beforeEach, describe, expect, test } from 'vitest';
import { countRows } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import {
  cancelPayment,
  confirmPayment,
  createAuthorizedPayment,
  disablePayments,
  getIntent,
  postIntent,
  postTransaction,
  startPayment,
} from './payment-steps.js';

const server = await setUpTestServer();
const serverWithoutStripe = await server.startInstance({ stripe: null, stripeWebhook: null });
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

function postConnectionToken({ api }) {
  return api.post('/payments/connection-token');
}

test('each request for a connection token returns a new one', async () => {
  const first = await postConnectionToken(staff).expect(200);

  const second = await postConnectionToken(staff).expect(200);

  expect(second.body.connectionToken).not.toBe(first.body.connectionToken);
});

describe('once payments are disabled', () => {
  test.each([
    ['a connection token', postConnectionToken],
    ['a card payment', postIntent],
    ['a cash payment', postTransaction],
  ])('%s is refused', async (_description, sendRequest) => {
    await disablePayments(staff);

    const response = await sendRequest(staff);

    expect(response).toMatchObject({ status: 403, body: { code: 'payments_disabled' } });
    expect(await countRows(staff, 'payments')).toBe(0);
    expect(await countRows(staff, 'transactions')).toBe(0);
  });

  test("an open payment's secrets are not issued again", async () => {
    const { id } = await startPayment(staff);
    await disablePayments(staff);

    const response = await postIntent(staff, { id });

    expect(response.status).toBe(403);
  });

  test.each([
    ['confirmed', confirmPayment, 'succeeded'],
    ['canceled', cancelPayment, 'failed'],
  ])('an authorized payment can still be %s', async (_action, finishPayment, status) => {
    const payment = await createAuthorizedPayment(server, staff);
    await disablePayments(staff);

    expect(await finishPayment(staff, payment)).toMatchObject({ status });
  });

  test('a repeated cash payment still returns its transaction', async () => {
    const { body: transaction } = await postTransaction(staff);
    await disablePayments(staff);

    const response = await postTransaction(staff, { id: transaction.id });

    expect(response.body).toEqual(transaction);
  });
});

describe('on a server without Stripe keys', () => {
  beforeEach(async () => {
    staff = await signInToNewTenant(serverWithoutStripe);
  });

  test.each([
    ['a connection token', postConnectionToken],
    ['a card payment', postIntent],
    ['a webhook event', ({ api }) => api.post('/webhooks/stripe').send({})],
  ])('%s is refused', async (_description, sendRequest) => {
    const response = await sendRequest(staff);

    expect(response).toMatchObject({ status: 503, body: { code: 'processor_not_configured' } });
    expect(await countRows(staff, 'payments')).toBe(0);
  });

  test('a cash payment is recorded', async () => {
    const response = await postTransaction(staff);

    expect(response.status).toBe(201);
  });
});

describe("with another tenant's payment id", () => {
  let payment;
  let otherStaff;

  beforeEach(async () => {
    payment = await createAuthorizedPayment(server, staff);
    otherStaff = await signInToNewTenant(server);
  });

  test.each([
    ['get', id => otherStaff.api.get(`/payments/${id}`)],
    ['confirm', paymentId => otherStaff.api.post('/payments/confirm').send({ paymentId })],
    ['cancel', id => otherStaff.api.post(`/payments/${id}/cancel`)],
  ])('%s returns 404 and leaves the intent unchanged', async (_action, sendRequest) => {
    const response = await sendRequest(payment.id);

    expect(response.status).toBe(404);
    expect(getIntent(server, staff, payment).status).toBe('requires_capture');
  });

  test('create starts an unrelated payment', async () => {
    const otherPayment = await startPayment(otherStaff, { id: payment.id });

    expect(otherPayment.clientSecret).not.toBe(payment.clientSecret);
  });
});
