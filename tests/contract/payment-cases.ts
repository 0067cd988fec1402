import type { CardOutcome } from '../../dev/services/present-card';
import * as Api from '../../src/Api/generated';
import { zPayment, zPaymentConflict, zPaymentIntent } from '../../src/Api/generated/zod.gen';
import type { Connection } from './backends';
import {
  buildError,
  buildValidationError,
  type ContractCase,
  NOT_FOUND,
  UNKNOWN_ID,
} from './contract-case';

/** Starts a $5 payment, presents a card for it, and returns the payment's id. */
async function collectCard(
  { client, presentCard }: Connection,
  outcome: CardOutcome,
  links: Partial<Api.PaymentIntentRequest> = {},
) {
  const { data: intent } = await Api.createPaymentIntent({
    client,
    body: { amountCents: 500, ...links },
  });
  await presentCard(intent.clientSecret, outcome);
  return intent.id;
}

async function addInvoice({ tenant }: Connection, totalCents: number) {
  const contact = await tenant.addContact();
  return tenant.addInvoice({ contactId: contact.id, number: 'INV-1042', totalCents });
}

async function addUnpaidWalkUp({ tenant }: Connection, priceCents: number) {
  const event = await tenant.addEvent({ name: 'Winter Mixer', ticketTypes: [{ priceCents }] });
  return tenant.addRegistration({
    eventId: event.id,
    name: 'Omar Bashir',
    status: 'pending_payment',
  });
}

function buildPaymentResponse(fields: object) {
  return { status: 200, schema: zPayment, fields };
}

export const PAYMENT_CASES: ContractCase[] = [
  {
    operationId: 'createConnectionToken',
    condition: 'a tenant with payments',
    expected: { status: 200, schema: zPaymentIntent.pick({ connectionToken: true }) },
  },
  {
    operationId: 'createConnectionToken',
    condition: 'a tenant without payments',
    tenantFields: { paymentsEnabled: false },
    expected: buildError(403, 'payments_disabled'),
  },
  {
    operationId: 'createPaymentIntent',
    condition: 'an unlinked sale',
    arrangeRequest: () => ({ body: { amountCents: 500 } }),
    expected: {
      status: 201,
      schema: zPaymentIntent,
      fields: { status: 'pending', pendingState: 'awaiting_card' },
    },
  },
  {
    operationId: 'createPaymentIntent',
    condition: 'an amount under 50 cents',
    arrangeRequest: () => ({ body: { amountCents: 49 } }),
    expected: buildValidationError('amountCents'),
  },
  {
    operationId: 'createPaymentIntent',
    condition: 'a tenant without payments',
    tenantFields: { paymentsEnabled: false },
    arrangeRequest: () => ({ body: { amountCents: 500 } }),
    expected: buildError(403, 'payments_disabled'),
  },
  {
    operationId: 'createPaymentIntent',
    condition: "more than the invoice's balance",
    async arrangeRequest(connection) {
      const invoice = await addInvoice(connection, 6000);
      return { body: { amountCents: 7000, invoiceId: invoice.id } };
    },
    expected: {
      status: 409,
      schema: zPaymentConflict,
      fields: { code: 'not_payable', reason: 'exceeds_balance', payableCents: 6000 },
    },
  },
  {
    operationId: 'createPaymentIntent',
    condition: 'an existing id with another amount',
    async arrangeRequest(connection) {
      return { body: { id: await collectCard(connection, 'decline'), amountCents: 600 } };
    },
    expected: buildError(409, 'duplicate_id', zPaymentConflict),
  },
  {
    operationId: 'createPaymentIntent',
    condition: 'an existing id with another contact',
    async arrangeRequest(connection) {
      const contact = await connection.tenant.addContact();
      const id = await collectCard(connection, 'decline');
      return { body: { id, amountCents: 500, contactId: contact.id } };
    },
    expected: buildError(409, 'duplicate_id', zPaymentConflict),
  },
  {
    operationId: 'createPaymentIntent',
    condition: 'the id and amount of an authorized payment',
    async arrangeRequest(connection) {
      return { body: { id: await collectCard(connection, 'success'), amountCents: 500 } };
    },
    expected: { status: 201, schema: zPaymentIntent, fields: { isAuthorized: true } },
  },
  {
    operationId: 'confirmPayment',
    condition: 'an authorized invoice payment',
    async arrangeRequest(connection) {
      const { id: invoiceId } = await addInvoice(connection, 10_000);
      return { body: { paymentId: await collectCard(connection, 'success', { invoiceId }) } };
    },
    expected: buildPaymentResponse({
      status: 'succeeded',
      isAuthorized: false,
      transaction: {
        description: 'Invoice INV-1042',
        contactName: 'Ana Ruiz',
        invoiceBalanceCents: 9500,
        cardBrand: 'visa',
        last4: '4242',
      },
    }),
  },
  {
    operationId: 'confirmPayment',
    condition: 'an authorized walk-up payment',
    async arrangeRequest(connection) {
      const { id: registrationId } = await addUnpaidWalkUp(connection, 500);
      return { body: { paymentId: await collectCard(connection, 'success', { registrationId }) } };
    },
    expected: buildPaymentResponse({
      status: 'succeeded',
      transaction: { contactName: 'Omar Bashir', eventName: 'Winter Mixer' },
    }),
  },
  {
    operationId: 'confirmPayment',
    condition: 'a declined card',
    async arrangeRequest(connection) {
      return { body: { paymentId: await collectCard(connection, 'decline') } };
    },
    expected: buildPaymentResponse({
      status: 'pending',
      pendingState: 'awaiting_card',
      failureCode: 'card_declined',
      declineCode: 'insufficient_funds',
    }),
  },
  {
    operationId: 'confirmPayment',
    condition: 'an invoice that was paid during collection',
    async arrangeRequest(connection) {
      const { id: invoiceId } = await addInvoice(connection, 500);
      const paymentId = await collectCard(connection, 'success', { invoiceId });
      await Api.createTransaction({
        client: connection.client,
        body: { invoiceId, amountCents: 500, method: 'cash' },
      });
      return { body: { paymentId } };
    },
    expected: buildPaymentResponse({
      status: 'failed',
      failureCode: 'invoice_paid',
      payableCents: 0,
    }),
  },
  {
    operationId: 'getPayment',
    condition: 'an authorized card',
    async arrangeRequest(connection) {
      return { path: { id: await collectCard(connection, 'success') } };
    },
    expected: buildPaymentResponse({
      status: 'pending',
      pendingState: 'authorized',
      isAuthorized: true,
    }),
  },
  {
    operationId: 'getPayment',
    condition: 'the id of a cash transaction',
    async arrangeRequest({ client }) {
      const { data: transaction } = await Api.createTransaction({
        client,
        body: { amountCents: 500, method: 'cash' },
      });
      return { path: { id: transaction.id } };
    },
    expected: buildPaymentResponse({ status: 'succeeded', transaction: { method: 'cash' } }),
  },
  {
    operationId: 'getPayment',
    condition: 'an unknown id',
    arrangeRequest: () => ({ path: { id: UNKNOWN_ID } }),
    expected: NOT_FOUND,
  },
  {
    operationId: 'cancelPayment',
    condition: 'an authorized card',
    async arrangeRequest(connection) {
      return { path: { id: await collectCard(connection, 'success') } };
    },
    expected: buildPaymentResponse({ status: 'failed', failureCode: 'canceled' }),
  },
  {
    operationId: 'cancelPayment',
    condition: 'an unknown id',
    arrangeRequest: () => ({ path: { id: UNKNOWN_ID } }),
    expected: NOT_FOUND,
  },
  {
    operationId: 'receiveStripeEvent',
    condition: 'a body without a signature',
    arrangeRequest: () => ({ body: { type: 'charge.refunded' } }),
    expected: buildError(400, 'invalid_signature'),
  },
];
