import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { captureIntent } from '../../dev/stripe-simulator/payment-intents.js';
import { countRows } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import {
  cancelPayment,
  confirmPayment,
  createAuthorizedPayment,
  createCancelingPayment,
  createCapturingPayment,
  createSucceededPayment,
  getIntent,
  postIntent,
  postTransaction,
  startPayment,
  sumCapturedCents,
  updateRow,
} from './payment-steps.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  server.stripeSimulator.releaseFailures();
  staff = await signInToNewTenant(server);
});

test('fails a payment that awaits its card', async () => {
  const payment = await startPayment(staff);

  expect(await cancelPayment(staff, payment)).toMatchObject({
    status: 'failed',
    failureCode: 'canceled',
  });
});

test('releases an authorization', async () => {
  const payment = await createAuthorizedPayment(server, staff);

  await cancelPayment(staff, payment);

  expect(getIntent(server, staff, payment).status).toBe('canceled');
});

test('returns the same result when repeated', async () => {
  const first = await cancelPayment(staff, await startPayment(staff));

  expect(await cancelPayment(staff, first)).toEqual(first);
});

test('stays pending until Stripe has canceled the intent', async () => {
  const payment = await createCancelingPayment(server, staff);

  expect(payment).toMatchObject({
    status: 'pending',
    pendingState: 'canceling',
    isAuthorized: false,
  });
});

test('fails the payment if the cancellation was applied before its 500 response', async () => {
  const payment = await createAuthorizedPayment(server, staff);
  server.stripeSimulator.injectFailure('cancelIntent', 'error_after');

  expect(await cancelPayment(staff, payment)).toMatchObject({ status: 'failed' });
});

test('fails a payment whose intent is unknown to Stripe', async () => {
  const payment = await startPayment(staff);
  await updateRow(staff, 'payments', payment, "processor_payment_id = 'pi_of_test_mode'");

  expect(await cancelPayment(staff, payment)).toMatchObject({ status: 'failed' });
});

test('finishes a capture that has started', async () => {
  const payment = await createCapturingPayment(server, staff);

  expect(await cancelPayment(staff, payment)).toMatchObject({ status: 'succeeded' });
});

test('leaves a succeeded payment unchanged', async () => {
  const payment = await createSucceededPayment(server, staff);

  const result = await cancelPayment(staff, payment);

  expect(result).toMatchObject({ status: 'succeeded', transaction: payment.transaction });
});

test("records a payment that was captured in Stripe's dashboard", async () => {
  const payment = await createAuthorizedPayment(server, staff);
  captureIntent(getIntent(server, staff, payment));

  const result = await cancelPayment(staff, payment);

  expect(result).toMatchObject({ status: 'succeeded', transaction: { amountCents: 4000 } });
});

test('prevents a later confirm from capturing', async () => {
  const payment = await createCancelingPayment(server, staff);

  const result = await confirmPayment(staff, payment);

  expect(result.status).toBe('failed');
  expect(sumCapturedCents(server, staff)).toBe(0);
});

test('prevents a capture by a confirm that has already retrieved the authorization', async () => {
  const payment = await createAuthorizedPayment(server, staff);
  const retrieval = server.stripeSimulator.injectFailure('retrieveIntent', 'hang_after', 1);
  server.stripeSimulator.injectFailure('cancelIntent', 'error_before', 1);
  const confirmation = confirmPayment(staff, payment);
  await retrieval.triggered;

  await cancelPayment(staff, payment);
  retrieval.release();

  expect(await confirmation).toMatchObject({ status: 'failed' });
  expect(sumCapturedCents(server, staff)).toBe(0);
});

test.each([
  ['a cash payment', postTransaction, 'transactions'],
  ['a card payment', postIntent, 'payments'],
])('refuses %s that arrives after its cancellation', async (_description, postPayment, table) => {
  const id = randomUUID();
  await staff.api.post(`/payments/${id}/cancel`).expect(404);

  const response = await postPayment(staff, { id });

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
  expect(await countRows(staff, table)).toBe(0);
});

test("ignores another tenant's cancellation of the same id", async () => {
  const id = randomUUID();
  const otherStaff = await signInToNewTenant(server);
  await otherStaff.api.post(`/payments/${id}/cancel`).expect(404);

  const response = await postTransaction(staff, { id });

  expect(response.status).toBe(201);
});
