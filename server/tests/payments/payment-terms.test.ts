import { beforeEach, describe, expect, test } from 'vitest';
import {
  countRows,
  insertContact,
  insertInvoice,
  insertRegistration,
} from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { listIntents, postIntent, postTransaction } from './payment-steps.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

async function expectRefusal(response, status, body) {
  expect(response).toMatchObject({ status, body });
  expect(await countRows(staff, 'payments')).toBe(0);
  expect(await countRows(staff, 'transactions')).toBe(0);
  expect(listIntents(server, staff)).toEqual([]);
}

function insertUnpaidWalkUp(owner) {
  return insertRegistration(owner, { status: 'pending_payment', priceCents: 4000 });
}

describe.each([
  ['POST /payments/intents', postIntent],
  ['POST /transactions', postTransaction],
])('%s', (_route, postPayment) => {
  test.each([50, 1_000_000])('accepts an ad hoc sale of %i cents', async amountCents => {
    const response = await postPayment(staff, { amountCents });

    expect(response.status).toBe(201);
  });

  test.each([-500, 0, 49, 1_000_001, 2 ** 31, 500.5, '500', null])(
    'refuses an ad hoc sale with amountCents %j',
    async amountCents => {
      const response = await postPayment(staff, { amountCents });

      await expectRefusal(response, 400, { code: 'validation_failed', field: 'amountCents' });
    },
  );

  test('accepts an invoice payment above the ad hoc limit', async () => {
    const invoice = await insertInvoice(staff, { totalCents: 2_500_000 });

    const response = await postPayment(staff, { invoiceId: invoice.id, amountCents: 2_500_000 });

    expect(response.status).toBe(201);
  });

  test("refuses an amount above the invoice's balance", async () => {
    const invoice = await insertInvoice(staff, { totalCents: 10_000, importedPaidCents: 4000 });

    const response = await postPayment(staff, { invoiceId: invoice.id, amountCents: 6001 });

    await expectRefusal(response, 409, {
      code: 'not_payable',
      message: 'amountCents 6001 exceeds the payable balance of 6000',
      reason: 'exceeds_balance',
      payableCents: 6000,
    });
  });

  test.each([
    ['invoice_void', { status: 'void' }],
    ['invoice_paid', { importedPaidCents: 10_000 }],
  ])('refuses an invoice with reason %s', async (reason, invoiceFields) => {
    const invoice = await insertInvoice(staff, invoiceFields);

    const response = await postPayment(staff, { invoiceId: invoice.id });

    await expectRefusal(response, 409, { code: 'not_payable', reason });
  });

  test("refuses a contactId that differs from the invoice's", async () => {
    const invoice = await insertInvoice(staff);
    const contact = await insertContact(staff);

    const response = await postPayment(staff, { invoiceId: invoice.id, contactId: contact.id });

    await expectRefusal(response, 400, { field: 'contactId' });
  });

  test.each([3999, 4001])('refuses %i cents for a ticket of 4000', async amountCents => {
    const { id: registrationId } = await insertUnpaidWalkUp(staff);

    const response = await postPayment(staff, { registrationId, amountCents });

    await expectRefusal(response, 409, { reason: 'ticket_price_mismatch', payableCents: 4000 });
  });

  test.each([
    ['registered', 'registration_paid'],
    ['checked_in', 'registration_paid'],
    ['cancelled', 'registration_cancelled'],
  ])('refuses a registration in status %s', async (status, reason) => {
    const registration = await insertRegistration(staff, { status, priceCents: 4000 });

    const response = await postPayment(staff, { registrationId: registration.id });

    await expectRefusal(response, 409, { code: 'not_payable', reason });
  });

  test('refuses invoiceId together with registrationId', async () => {
    const { id: invoiceId } = await insertInvoice(staff);
    const { id: registrationId } = await insertUnpaidWalkUp(staff);

    const response = await postPayment(staff, { invoiceId, registrationId });

    await expectRefusal(response, 400, { field: 'registrationId' });
  });

  test.each([
    ['contactId', insertContact],
    ['invoiceId', insertInvoice],
    ['registrationId', insertUnpaidWalkUp],
  ])("refuses another tenant's %s", async (field, insertRecord) => {
    const record = await insertRecord(await signInToNewTenant(server));

    const response = await postPayment(staff, { [field]: record.id });

    await expectRefusal(response, 404, { code: 'not_found' });
  });
});

test.each([1, 49])(
  'refuses a card payment of %i cents on an invoice, naming the minimum',
  async amountCents => {
    const invoice = await insertInvoice(staff);

    const response = await postIntent(staff, { invoiceId: invoice.id, amountCents });

    await expectRefusal(response, 400, {
      message: "amountCents: The processor's minimum for a card is 50 cents",
    });
  },
);

test('accepts 1 cent in cash on an invoice', async () => {
  const invoice = await insertInvoice(staff);

  const response = await postTransaction(staff, { invoiceId: invoice.id, amountCents: 1 });

  expect(response.status).toBe(201);
});
