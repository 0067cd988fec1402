import { beforeEach, describe, expect, test } from 'vitest';
import { cancelIntent } from '../../dev/stripe-simulator/payment-intents.js';
import { insertInvoice } from '../support/factories.js';
import { setUpTestServer, signInColleague, signInToNewTenant } from '../support/test-server.js';
import {
  confirmPayment,
  createAuthorizedPayment,
  createCapturingPayment,
  createSucceededPayment,
  getIntent,
  getPayment,
  getRow,
  listIntents,
  postTransaction,
  updateRow,
} from './payment-steps.js';

const server = await setUpTestServer();
let staff;
let invoice;
let partialAmount;
let fullAmount;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  invoice = await insertInvoice(staff, { number: '1042', totalCents: 10_000 });
  partialAmount = { invoiceId: invoice.id, amountCents: 4000 };
  fullAmount = { invoiceId: invoice.id, amountCents: 10_000 };
});

test('a partial payment leaves the invoice open', async () => {
  await createSucceededPayment(server, staff, partialAmount);

  expect(await getRow(staff, 'invoices', invoice)).toMatchObject({
    status: 'open',
    paid_cents: 4000,
  });
});

test('a payment of the balance marks the invoice paid', async () => {
  await createSucceededPayment(server, staff, fullAmount);

  expect(await getRow(staff, 'invoices', invoice)).toMatchObject({
    status: 'paid',
    paid_cents: 10_000,
  });
});

test("a payment puts the contact's new balance in the change feed", async () => {
  const { cursor } = (await staff.api.get('/contacts/changes')).body;

  await createSucceededPayment(server, staff, partialAmount);

  const response = await staff.api.get('/contacts/changes').query({ cursor });
  expect(response.body.items).toMatchObject([{ id: invoice.contactId, balanceCents: 6000 }]);
});

test("a payment advances the invoice's updatedAt", async () => {
  const { transaction } = await createSucceededPayment(server, staff, partialAmount);

  expect(await getRow(staff, 'invoices', invoice)).toMatchObject({
    updated_at: transaction.createdAt,
  });
});

test('the transaction takes its contact and description from the invoice', async () => {
  const { transaction } = await createSucceededPayment(server, staff, partialAmount);

  expect(transaction).toMatchObject({
    contactId: invoice.contactId,
    invoiceId: invoice.id,
    description: 'Invoice 1042',
    invoiceBalanceCents: 6000,
  });
});

test('of two concurrent payments of the full balance, one is captured and one is released', async () => {
  const colleague = await signInColleague(server, staff);
  const first = await createAuthorizedPayment(server, staff, fullAmount);
  const second = await createAuthorizedPayment(server, colleague, fullAmount);

  await Promise.all([confirmPayment(staff, first), confirmPayment(colleague, second)]);

  const statuses = listIntents(server, staff).map(intent => intent.status);
  expect(statuses.toSorted()).toEqual(['canceled', 'succeeded']);
});

test.each([
  ['invoice_void', 0, () => updateRow(staff, 'invoices', invoice, "status = 'void'")],
  ['invoice_paid', 0, () => postTransaction(staff, fullAmount)],
  ['exceeds_balance', 6000, () => postTransaction(staff, partialAmount)],
])(
  'a change to the invoice during collection releases the authorization with %s',
  async (failureCode, payableCents, changeInvoice) => {
    const payment = await createAuthorizedPayment(server, staff, fullAmount);
    await changeInvoice();

    const result = await confirmPayment(staff, payment);

    expect(result).toMatchObject({ status: 'failed', failureCode, payableCents });
    expect(getIntent(server, staff, payment).status).toBe('canceled');
  },
);

describe('a capturing payment', () => {
  test('reserves its amount against another card', async () => {
    const otherPayment = await createAuthorizedPayment(server, staff, fullAmount);
    await createCapturingPayment(server, staff, partialAmount);

    const result = await confirmPayment(staff, otherPayment);

    expect(result).toMatchObject({
      status: 'failed',
      failureCode: 'payment_in_progress',
      payableCents: 6000,
    });
  });

  test('reserves its amount against cash', async () => {
    await createCapturingPayment(server, staff, partialAmount);

    const response = await postTransaction(staff, fullAmount);

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ reason: 'payment_in_progress', payableCents: 6000 });
  });

  test('leaves the rest of the balance payable', async () => {
    await createCapturingPayment(server, staff, partialAmount);

    const response = await postTransaction(staff, { invoiceId: invoice.id, amountCents: 6000 });

    expect(response.status).toBe(201);
  });

  test('releases its reservation when it fails', async () => {
    const payment = await createCapturingPayment(server, staff, fullAmount);
    cancelIntent(getIntent(server, staff, payment));
    await getPayment(staff, payment);

    const response = await postTransaction(staff, fullAmount);

    expect(response.status).toBe(201);
  });

  test.each([
    [4000, "status = 'void'"],
    [1500, 'imported_paid_cents = 7500'],
    [1000, 'total_cents = 3000'],
  ])(
    'is recorded with %i cents unapplied after the invoice changes to %s',
    async (unappliedCents, assignment) => {
      const payment = await createCapturingPayment(server, staff, partialAmount);
      await updateRow(staff, 'invoices', invoice, assignment);

      await confirmPayment(staff, payment);

      expect(await getRow(staff, 'transactions', payment)).toMatchObject({
        amount_cents: 4000,
        unapplied_cents: unappliedCents,
      });
    },
  );
});
