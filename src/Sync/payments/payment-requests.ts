import {
  cancelPayment,
  confirmPayment,
  createPaymentIntent,
  createTransaction,
  getPayment,
  type ManualMethod,
  type CardMethod,
  type PaymentIntent,
  type PaymentIntentRequest,
} from '../../Api/generated';
import type { UnfinishedPayment } from '../../Storage/unfinished-payments';
import type { SyncContext } from '../cache-updates';
import {
  getErrorCode,
  getErrorOutcome,
  getPaymentOutcome,
  isRefusal,
  type PaymentOutcome,
} from './payment-outcome';
import { isCardMethod } from './reader-state';

const UNKNOWN_OUTCOME: PaymentOutcome = { status: 'unknown' };

const CANCELED_OUTCOME: PaymentOutcome = {
  status: 'notCharged',
  problem: { code: 'canceled' },
  isFinal: true,
};

function buildRequestBody(payment: UnfinishedPayment): Omit<PaymentIntentRequest, 'method'> {
  const { id, amountCents, description, contactId, invoiceId, registrationId } = payment;
  return { id, amountCents, description, contactId, invoiceId, registrationId };
}

/** Creates the payment's intent, or returns the one that its id already has. Rejects on any error. */
export async function requestIntent(
  { client }: SyncContext,
  payment: UnfinishedPayment,
  method: CardMethod,
): Promise<PaymentIntent> {
  const { data } = await createPaymentIntent({
    client,
    body: { ...buildRequestBody(payment), method },
  });
  return data;
}

/** Has the server capture the payment if its card is authorized. It is safe to repeat. */
export async function requestCapture(
  { client }: SyncContext,
  payment: UnfinishedPayment,
  method: CardMethod,
): Promise<PaymentOutcome> {
  try {
    const { data } = await confirmPayment({ client, body: { paymentId: payment.id, method } });
    return getPaymentOutcome(data);
  } catch {
    return UNKNOWN_OUTCOME;
  }
}

/** Records cash or a check. It is safe to repeat. */
export async function requestTransaction(
  { client }: SyncContext,
  payment: UnfinishedPayment,
  method: ManualMethod,
): Promise<PaymentOutcome> {
  try {
    const body = { ...buildRequestBody(payment), method, checkNumber: payment.checkNumber };
    const { data } = await createTransaction({ client, body });
    return { status: 'succeeded', transaction: data };
  } catch (error) {
    return isRefusal(error) ? getErrorOutcome(error) : UNKNOWN_OUTCOME;
  }
}

/** The outcome is `notCharged` only if the server reports the payment `failed` or does not have it. */
export async function requestCancellation(
  { client }: SyncContext,
  { id }: UnfinishedPayment,
): Promise<PaymentOutcome> {
  try {
    const { data } = await cancelPayment({ client, path: { id } });
    return data.status === 'pending' ? UNKNOWN_OUTCOME : getPaymentOutcome(data);
  } catch (error) {
    return getErrorCode(error) === 'not_found' ? CANCELED_OUTCOME : UNKNOWN_OUTCOME;
  }
}

/** Reads the payment's state without starting a capture. */
export async function requestStatus(
  { client }: SyncContext,
  { id, method }: UnfinishedPayment,
): Promise<PaymentOutcome> {
  try {
    const { data } = await getPayment({ client, path: { id } });
    return getPaymentOutcome(data);
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') {
      return UNKNOWN_OUTCOME;
    }
    // Staff may be holding cash or a check whose request never arrived.
    return isCardMethod(method) ? CANCELED_OUTCOME : { status: 'awaitingDecision' };
  }
}
