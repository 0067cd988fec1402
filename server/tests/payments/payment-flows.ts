import { expect, vi } from 'vitest';
import { authorizeCard, postIntent, postTransaction } from './payment-steps.js';

/** Repeats a request until it gets a response below 500 that satisfies `isFinal`. */
export function retryRequest(sendRequest, isFinal = () => true) {
  return vi.waitFor(
    async () => {
      const response = await sendRequest();
      if (response.status >= 500 || !isFinal(response.body)) {
        throw new Error(`The latest response is ${response.status} ${response.text}`);
      }
      return response;
    },
    { timeout: 50_000, interval: 20 },
  );
}

async function retryUntilFinalStatus(sendRequest) {
  const response = await retryRequest(sendRequest, payment => payment.status !== 'pending');
  expect(response.status).toBe(200);
  return response.body.status;
}

/** Returns the created record, or null if its invoice cannot accept the amount. */
async function retryCreate(sendRequest) {
  const response = await retryRequest(sendRequest);
  if (response.body.code === 'not_payable') {
    return null;
  }
  expect(response.status).toBe(201);
  return response.body;
}

function postConfirm(staff, paymentId) {
  return staff.api.post('/payments/confirm').send({ paymentId });
}

function createCardFlow(finishAuthorizedPayment) {
  return async (server, staff, fields) => {
    const payment = await retryCreate(() => postIntent(staff, fields));
    if (payment === null) {
      return 'failed';
    }
    authorizeCard(server, payment);
    return finishAuthorizedPayment(staff, payment.id);
  };
}

/**
 * The request sequences of a phone, with its retries. Each takes `(server, staff, fields)`, where
 * `fields` includes the payment's `id`, and returns the last status that the phone knows.
 */
export const PAYMENT_FLOWS = {
  payByCard: createCardFlow((staff, id) => retryUntilFinalStatus(() => postConfirm(staff, id))),
  cancelAfterConfirm: createCardFlow(async (staff, id) => {
    await postConfirm(staff, id);
    return retryUntilFinalStatus(() => staff.api.post(`/payments/${id}/cancel`));
  }),
  exitAfterAuthorization: createCardFlow(() => 'pending'),
  exitAfterConfirm: createCardFlow((staff, id) => postConfirm(staff, id).then(() => 'pending')),
  async payInCash(_server, staff, fields) {
    const transaction = await retryCreate(() => postTransaction(staff, fields));
    return transaction?.status ?? 'failed';
  },
};
