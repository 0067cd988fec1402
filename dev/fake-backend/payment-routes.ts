import { v4 as generateUuid } from 'uuid';

import type * as Api from '../../src/Api/generated';
import {
  zConfirmPaymentRequest,
  zListTransactionsQuery,
  zPaymentIntentRequest,
  zReceiptRequest,
  zTransactionRequest,
} from '../../src/Api/generated/zod.gen';
import { type CardPayment, describePayment } from './card-payments';
import { defineRoute, type RouteContext, RouteError } from './routing';
import { advanceClock, getRecord, sortNewestFirst, updateRecord } from './tenant-records';
import {
  assertPayable,
  assertPaymentsEnabled,
  findRefusal,
  type PaymentTerms,
  recordTransaction,
} from './transactions';

/** The contact of an invoice or registration follows from that link, so one link is enough. */
function serializeTerms({
  amountCents,
  invoiceId,
  registrationId,
  contactId,
}: PaymentTerms): string {
  return JSON.stringify([amountCents, invoiceId ?? registrationId ?? contactId]);
}

/** Returns whether `terms` repeats a stored request. Throws if its id has other terms. */
function isRepeatedRequest(storedRequests: PaymentTerms[], terms: PaymentTerms): boolean {
  const storedRequest = storedRequests.find(({ id }) => id === terms.id);
  if (storedRequest !== undefined && serializeTerms(storedRequest) !== serializeTerms(terms)) {
    throw new RouteError(409, 'duplicate_id');
  }
  return storedRequest !== undefined;
}

function capturePayment(context: RouteContext, payment: CardPayment): void {
  const refusal = findRefusal(context.records, payment);
  if (refusal === null) {
    recordTransaction(context, payment);
    payment.state = { status: 'succeeded' };
  } else {
    payment.state = {
      status: 'failed',
      failureCode: refusal.reason,
      payableCents: refusal.payableCents,
    };
  }
}

export const paymentRoutes = [
  defineRoute<Api.ListContactInvoicesResponse>(
    'GET /contacts/{id}/invoices',
    200,
    ({ records, id }) => {
      const contact = getRecord(records.contacts, id);
      return { items: records.invoices.filter(({ contactId }) => contactId === contact.id) };
    },
  ),

  defineRoute<Api.ListContactTransactionsResponse>(
    'GET /contacts/{id}/transactions',
    200,
    ({ records, id }) => {
      const contact = getRecord(records.contacts, id);
      const transactions = records.transactions.filter(({ contactId }) => contactId === contact.id);
      return { items: sortNewestFirst(transactions) };
    },
  ),

  defineRoute<Api.CreateConnectionTokenResponse>(
    'POST /payments/connection-token',
    200,
    ({ records }) => {
      assertPaymentsEnabled(records);
      return { connectionToken: `pst_test_${generateUuid()}` };
    },
  ),

  defineRoute<Api.PaymentIntent>('POST /payments/intents', 201, ({ records, body }) => {
    const terms: PaymentTerms = {
      id: generateUuid(),
      method: 'tap',
      ...zPaymentIntentRequest.parse(body),
    };
    const clientSecret = `pi_${terms.id}_secret`;
    if (!isRepeatedRequest(records.payments, terms)) {
      assertPayable(records, terms);
      records.payments.push({ ...terms, clientSecret, state: { pendingState: 'awaiting_card' } });
    }
    const connectionToken = `pst_test_${generateUuid()}`;
    return { ...describePayment(records, terms.id), clientSecret, connectionToken };
  }),

  defineRoute<Api.Payment>('POST /payments/confirm', 200, context => {
    const { paymentId, method } = zConfirmPaymentRequest.parse(context.body);
    if (describePayment(context.records, paymentId).isAuthorized) {
      const payment = getRecord(context.records.payments, paymentId);
      payment.method = method ?? payment.method;
      capturePayment(context, payment);
    }
    return describePayment(context.records, paymentId);
  }),

  defineRoute<Api.Payment>('GET /payments/{id}', 200, ({ records, id }) =>
    describePayment(records, id),
  ),

  defineRoute<Api.Payment>('POST /payments/{id}/cancel', 200, ({ records, id }) => {
    if (describePayment(records, id).status === 'pending') {
      getRecord(records.payments, id).state = { status: 'failed', failureCode: 'canceled' };
    }
    return describePayment(records, id);
  }),

  defineRoute<Api.Transaction>('POST /transactions', 201, context => {
    const terms = { id: generateUuid(), ...zTransactionRequest.parse(context.body) };
    if (isRepeatedRequest(context.records.transactions, terms)) {
      return getRecord(context.records.transactions, terms.id);
    }
    assertPayable(context.records, terms);
    return recordTransaction(context, terms);
  }),

  defineRoute<Api.ListTransactionsResponse>('GET /transactions', 200, ({ records, query }) => {
    const { startTime, endTime } = zListTransactionsQuery.parse(query);
    const transactions = records.transactions.filter(({ createdAt }) => {
      const timeMs = Date.parse(createdAt);
      return timeMs >= Date.parse(startTime) && timeMs < Date.parse(endTime);
    });
    return { items: sortNewestFirst(transactions) };
  }),

  defineRoute<void>('POST /receipts', 204, ({ records, body }) => {
    const receipt = zReceiptRequest.parse(body);
    updateRecord(records.transactions, receipt.transactionId, {
      receiptEmail: receipt.email,
      updatedAt: advanceClock(records),
    });
    records.sentReceipts.push(receipt);
  }),
];
