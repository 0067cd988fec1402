import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { countRows, insertContact, insertInvoice } from '../support/factories.js';
import { setUpTestServer, signInColleague, signInToNewTenant } from '../support/test-server.js';
import {
  cancelPayment,
  createAuthorizedPayment,
  createSucceededPayment,
  getPayment,
  getRow,
  postTransaction,
  startPayment,
} from './payment-steps.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

async function recordCash(owner, fields = {}) {
  return (await postTransaction(owner, fields).expect(201)).body;
}

describe('POST /transactions', () => {
  test('records cash without card details', async () => {
    expect(await recordCash(staff, { description: 'Two mugs' })).toMatchObject({
      amountCents: 4000,
      description: 'Two mugs',
      method: 'cash',
      status: 'succeeded',
      processorPaymentId: null,
      last4: null,
      createdByName: 'Dana Cole',
    });
  });

  test('records a check with its number as text', async () => {
    const response = await postTransaction(staff, { method: 'check', checkNumber: '00417' });

    expect(response.body).toMatchObject({ method: 'check', checkNumber: '00417' });
  });

  test.each([
    ['checkNumber', { method: 'cash', checkNumber: '417' }],
    ['method', { method: 'tap' }],
  ])('returns 400 naming %s for %j', async (field, fields) => {
    const response = await postTransaction(staff, fields);

    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  test('returns the first transaction for a repeated id, although the invoice is now paid', async () => {
    const invoice = await insertInvoice(staff, { totalCents: 4000 });
    const first = await recordCash(staff, { invoiceId: invoice.id });

    const second = await recordCash(staff, { id: first.id, invoiceId: invoice.id });

    expect(second).toEqual(first);
  });

  test('applies concurrent requests with one id once', async () => {
    const invoice = await insertInvoice(staff);
    const fields = { id: randomUUID(), invoiceId: invoice.id };

    await Promise.all([recordCash(staff, fields), recordCash(staff, fields)]);

    expect(await getRow(staff, 'invoices', invoice)).toMatchObject({ paid_cents: 4000 });
  });

  test('accepts one of two concurrent payments of the full balance', async () => {
    const { id: invoiceId } = await insertInvoice(staff, { totalCents: 4000 });

    const responses = await Promise.all([1, 2].map(() => postTransaction(staff, { invoiceId })));

    expect(responses.map(response => response.status).toSorted()).toEqual([201, 409]);
  });

  test.each([{ amountCents: 4001 }, { method: 'check' }])(
    'returns 409 for a repeated id with %j',
    async fields => {
      const { id } = await recordCash(staff);

      const response = await postTransaction(staff, { id, ...fields });

      expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
    },
  );

  test('returns 409 for the id of a card payment', async () => {
    const { id } = await startPayment(staff);

    const response = await postTransaction(staff, { id });

    expect(response.status).toBe(409);
    expect(await countRows(staff, 'transactions')).toBe(0);
  });

  test('settles an invoice whose card payment has failed', async () => {
    const { id: invoiceId } = await insertInvoice(staff, { totalCents: 4000 });
    await cancelPayment(staff, await createAuthorizedPayment(server, staff, { invoiceId }));

    expect(await recordCash(staff, { invoiceId })).toMatchObject({ invoiceBalanceCents: 0 });
  });

  test('makes GET /payments/:id report the transaction', async () => {
    const transaction = await recordCash(staff);

    expect(await getPayment(staff, transaction)).toMatchObject({
      status: 'succeeded',
      transaction,
    });
  });
});

describe('GET /transactions', () => {
  function getTransactions(range = {}) {
    return staff.api
      .get('/transactions')
      .query({ startTime: '2000-01-01T00:00:00Z', endTime: '2999-01-01T00:00:00-06:00', ...range });
  }

  test("lists every staff user's transactions by descending createdAt", async () => {
    const { transaction: first } = await createSucceededPayment(server, staff);
    const second = await recordCash(await signInColleague(server, staff));

    const response = await getTransactions();

    expect(response.body.items).toEqual([second, first]);
  });

  test('includes startTime and excludes endTime', async () => {
    await recordCash(staff);
    const second = await recordCash(staff);
    const third = await recordCash(staff);

    const response = await getTransactions({
      startTime: second.createdAt,
      endTime: third.createdAt,
    });

    expect(response.body.items).toEqual([second]);
  });

  test("omits another tenant's transactions", async () => {
    await recordCash(await signInToNewTenant(server));

    const response = await getTransactions();

    expect(response.body.items).toEqual([]);
  });

  test('returns 400 when endTime precedes startTime', async () => {
    const response = await getTransactions({ endTime: '1999-12-31T00:00:00Z' });

    expect(response).toMatchObject({ status: 400, body: { field: 'endTime' } });
  });
});

test("GET /contacts/:id/transactions lists the contact's transactions by descending createdAt", async () => {
  const { id: contactId } = await insertContact(staff);
  const first = await recordCash(staff, { contactId });
  const second = await recordCash(staff, { contactId });
  await recordCash(staff);

  const response = await staff.api.get(`/contacts/${contactId}/transactions`);

  expect(response.body.items).toEqual([second, first]);
});
