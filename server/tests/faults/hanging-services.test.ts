// The production timeouts take 10 s, so the tests share one period in which every service hangs.
import { beforeAll, expect, test } from 'vitest';
import { createAuthorizedPayment, postIntent, postTransaction } from '../payments/payment-steps.js';
import { postLogin } from '../support/sign-in.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { setUpServerProcesses } from './server-process.js';

/** Exceeds the pool's size, so a route that held a connection while it waits would block the rest. */
const CALLER_COUNT = 11;

const server = await setUpTestServer();
const { membershipSystem, smtpSink, stripeSimulator } = server;
const { startProcess } = await setUpServerProcesses(server);
let instance;
let responsesByCaller;

async function createCaller() {
  const staff = await signInToNewTenant(instance, { tokenUrl: membershipSystem.tokenUrl });
  const payment = await createAuthorizedPayment(server, staff);
  const { body: transaction } = await postTransaction(staff);
  return { staff, paymentId: payment.id, transactionId: transaction.id };
}

/** Returns the promised responses, once the payment requests have reached Stripe. */
async function sendHangingRequests({ staff, paymentId, transactionId }) {
  const { api, username } = staff;
  membershipSystem.injectFailure('hang');
  smtpSink.injectFailure('hang');
  const creation = stripeSimulator.injectFailure('createIntent', 'hang_before', 1);
  const capture = stripeSimulator.injectFailure('captureIntent', 'hang_before', 1);

  // A supertest request is sent when it is converted to a promise.
  const responses = {
    '/auth/login': Promise.resolve(postLogin(instance, staff)),
    '/receipts': Promise.resolve(api.post('/receipts').send({ transactionId, email: username })),
    '/payments/intents': Promise.resolve(postIntent(staff)),
    '/payments/confirm': Promise.resolve(api.post('/payments/confirm').send({ paymentId })),
  };
  await Promise.all([creation.triggered, capture.triggered]);
  return responses;
}

beforeAll(async () => {
  instance = await startProcess();
  const callers = await Promise.all(Array.from({ length: CALLER_COUNT }, createCaller));
  const pendingCallers = callers.map(sendHangingRequests);
  // The payment job repeats each capture, and would otherwise complete it before confirm responds.
  stripeSimulator.injectFailure('captureIntent', 'hang_before');
  responsesByCaller = await Promise.all(pendingCallers);
  stripeSimulator.injectFailure('retrieveIntent', 'hang_before');
});

test('a route that needs none of the services succeeds meanwhile', async () => {
  await expect.poll(() => membershipSystem.requests).toHaveLength(CALLER_COUNT);
  await expect.poll(() => smtpSink.countQueuedFailures()).toBe(0);

  const response = await postTransaction(await signInToNewTenant(instance));

  expect(response.status).toBe(201);
});

test.each([
  ['/auth/login', 503, { code: 'membership_system_unavailable' }],
  ['/receipts', 502, { code: 'receipt_not_sent' }],
  ['/payments/intents', 503, { code: 'processor_unavailable' }],
  ['/payments/confirm', 200, { status: 'pending', pendingState: 'capturing' }],
])('POST %s returns %i although its service never responds', async (path, status, body) => {
  for (const responses of responsesByCaller) {
    expect(await responses[path]).toMatchObject({ status, body });
  }
});
