import { beforeEach, expect, test } from 'vitest';
import { captureIntent } from '../../dev/stripe-simulator/payment-intents.js';
import { runPaymentJob } from '../../src/payments/payment-job.js';
import { countRows, insertInvoice } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import {
  backdatePayments,
  confirmPayment,
  createAuthorizedPayment,
  createCancelingPayment,
  createCapturingPayment,
  getIntent,
  getRow,
  startPayment,
  sumCapturedCents,
} from './payment-steps.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  // The job covers every tenant, so an earlier test's payments would consume injected failures.
  await server.pool.query('DELETE FROM payments');
  server.stripeSimulator.releaseFailures();
  staff = await signInToNewTenant(server);
});

function runJob() {
  return runPaymentJob(server.dependencies);
}

async function getStatus(payment) {
  return (await getRow(staff, 'payments', payment)).status;
}

test('captures a payment that was interrupted before its capture', async () => {
  const payment = await createCapturingPayment(server, staff);

  await runJob();

  expect(await getStatus(payment)).toBe('succeeded');
  expect(sumCapturedCents(server, staff)).toBe(4000);
});

test('records a payment that was interrupted after its capture', async () => {
  const payment = await createCapturingPayment(server, staff);
  captureIntent(getIntent(server, staff, payment));

  await runJob();

  expect(await getRow(staff, 'transactions', payment)).toMatchObject({
    amount_cents: 4000,
    last4: '4242',
  });
});

test('applies a payment once when several jobs run concurrently', async () => {
  const invoice = await insertInvoice(staff);
  await createCapturingPayment(server, staff, { invoiceId: invoice.id });

  await Promise.all([runJob(), runJob(), runJob()]);

  expect(await countRows(staff, 'transactions')).toBe(1);
  expect(await getRow(staff, 'invoices', invoice)).toMatchObject({ paid_cents: 4000 });
});

test('finishes an interrupted cancellation', async () => {
  const payment = await createCancelingPayment(server, staff);

  await runJob();

  expect(await getStatus(payment)).toBe('failed');
  expect(getIntent(server, staff, payment).status).toBe('canceled');
});

test('releases an authorization that has been idle for 30 minutes', async () => {
  const payment = await createAuthorizedPayment(server, staff);
  await backdatePayments(staff, 31);

  await runJob();

  expect(await getRow(staff, 'payments', payment)).toMatchObject({
    status: 'failed',
    failure_code: 'expired',
  });
  expect(getIntent(server, staff, payment).status).toBe('canceled');
});

test('neither captures nor releases a more recent authorization', async () => {
  const payment = await createAuthorizedPayment(server, staff);
  await backdatePayments(staff, 28);

  await runJob();

  expect(getIntent(server, staff, payment).status).toBe('requires_capture');
});

test.each([
  ['confirm', payment => confirmPayment(staff, payment)],
  ['repeated create', ({ id }) => startPayment(staff, { id })],
])('measures the idle period from the latest %s', async (_requestName, sendRequest) => {
  const payment = await startPayment(staff);
  await backdatePayments(staff, 31);
  await sendRequest(payment);

  await runJob();

  expect(await getStatus(payment)).toBe('open');
});

test('keeps an idle payment that is resumed after the job has listed it', async () => {
  const idlePayment = await startPayment(staff);
  await backdatePayments(staff, 31);
  await createCapturingPayment(server, staff);
  const capture = server.stripeSimulator.injectFailure('captureIntent', 'hang_before');
  const job = runJob();
  await capture.triggered;

  await startPayment(staff, { id: idlePayment.id });
  capture.release();
  await job;

  expect(await getStatus(idlePayment)).toBe('open');
});

test('continues after a payment that it cannot finish', async () => {
  const olderPayment = await createCapturingPayment(server, staff);
  await createCancelingPayment(server, staff);
  server.stripeSimulator.injectFailure('cancelIntent', 'error_before');

  await runJob();

  expect(await getStatus(olderPayment)).toBe('succeeded');
});

test('logs the id of a payment that it cannot finish', async () => {
  const payment = await startPayment(staff);
  await backdatePayments(staff, 31);
  server.stripeSimulator.injectFailure('cancelIntent', 'error_before');

  await runJob();

  expect(server.logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      msg: 'The payment job could not finish a payment',
      paymentId: payment.id,
    }),
  );
});
