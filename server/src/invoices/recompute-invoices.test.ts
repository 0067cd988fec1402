import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRow, updateRow } from '../../tests/payments/payment-steps.js';
import {
  insertContact,
  insertInvoice,
  insertTenantWithStaff,
} from '../../tests/support/factories.js';
import { setUpTestDatabase } from '../../tests/support/test-database.js';
import { runTenantWrite } from '../database/tenant-write.js';
import { recordRefund, recordTransaction } from '../payments/record-transaction.js';
import { recomputeInvoices } from './recompute-invoices.js';

const { pool } = await setUpTestDatabase();
const staff = await insertTenantWithStaff(pool);

function runWrite(callback) {
  return runTenantWrite(pool, staff.tenantId, callback);
}

/** Skips the payable check, as the recording of a finished capture does. */
async function addTransaction(invoice, amountCents) {
  const transaction = {
    id: randomUUID(),
    invoiceId: invoice.id,
    amountCents,
    description: 'Dues',
    method: 'cash',
    createdBy: staff.staffUserId,
  };
  await runWrite(write => recordTransaction(write, transaction));
  return transaction;
}

function addRefund(transaction, refundedCents) {
  return runWrite(write => recordRefund(write, transaction.id, refundedCents));
}

async function changeInvoice(invoice, assignments, formerContactIds = []) {
  await updateRow(staff, 'invoices', invoice, assignments);
  await runWrite(write => recomputeInvoices(write, [invoice.id], formerContactIds));
}

async function addPostedTransaction(invoice, amountCents) {
  const transaction = await addTransaction(invoice, amountCents);
  await updateRow(staff, 'transactions', transaction, 'posted_at = now()');
  await changeInvoice(invoice, `imported_paid_cents = ${amountCents}`);
  return transaction;
}

function getInvoice(invoice) {
  return getRow(staff, 'invoices', invoice);
}

function getContact({ contactId }) {
  return getRow(staff, 'contacts', { id: contactId });
}

async function getUnappliedCents(transaction) {
  return (await getRow(staff, 'transactions', transaction)).unapplied_cents;
}

test('adds unposted transactions, less their refunds, to the imported paid amount', async () => {
  const invoice = await insertInvoice(staff, { importedPaidCents: 3000 });

  await addRefund(await addTransaction(invoice, 4000), 500);

  expect(await getInvoice(invoice)).toMatchObject({ paid_cents: 6500, status: 'open' });
});

test('counts a posted transaction once', async () => {
  const invoice = await insertInvoice(staff);

  await addPostedTransaction(invoice, 4000);

  expect(await getInvoice(invoice)).toMatchObject({ paid_cents: 4000 });
});

test("leaves a posted transaction's refund to the next import", async () => {
  const invoice = await insertInvoice(staff);

  await addRefund(await addPostedTransaction(invoice, 4000), 4000);

  expect(await getInvoice(invoice)).toMatchObject({ paid_cents: 4000 });
});

test('assigns an excess to the newest transaction', async () => {
  const invoice = await insertInvoice(staff);

  const older = await addTransaction(invoice, 7000);
  const newer = await addTransaction(invoice, 7000);

  expect(await getUnappliedCents(older)).toBe(0);
  expect(await getUnappliedCents(newer)).toBe(4000);
});

test('applies an excess once an older transaction is refunded', async () => {
  const invoice = await insertInvoice(staff);
  const older = await addTransaction(invoice, 7000);
  const newer = await addTransaction(invoice, 7000);

  await addRefund(older, 7000);

  expect(await getUnappliedCents(newer)).toBe(0);
});

test('keeps a void invoice void', async () => {
  const invoice = await insertInvoice(staff, { status: 'void' });

  await addTransaction(invoice, 10_000);

  expect(await getInvoice(invoice)).toMatchObject({ status: 'void' });
});

test('marks a closed invoice paid', async () => {
  const invoice = await insertInvoice(staff);

  await changeInvoice(invoice, 'closed_at = updated_at');

  expect(await getInvoice(invoice)).toMatchObject({ paid_cents: 10_000, status: 'paid' });
});

test('does not apply a transaction that is recorded after its invoice was closed', async () => {
  const invoice = await insertInvoice(staff);
  await changeInvoice(invoice, 'closed_at = updated_at');

  const transaction = await addTransaction(invoice, 4000);

  expect(await getUnappliedCents(transaction)).toBe(4000);
});

test("sums only open invoices into the contact's balance", async () => {
  const { contactId } = await insertInvoice(staff, { importedPaidCents: 4000 });
  await insertInvoice(staff, { contactId, totalCents: 250 });
  await insertInvoice(staff, { contactId, status: 'void' });

  expect(await getContact({ contactId })).toMatchObject({ balance_cents: 6250 });
});

test("clears the balance of an invoice's former contact", async () => {
  const invoice = await insertInvoice(staff);
  const newContact = await insertContact(staff);

  await changeInvoice(invoice, `contact_id = '${newContact.id}'`, [invoice.contactId]);

  expect(await getContact(invoice)).toMatchObject({ balance_cents: 0 });
});

test('does not advance updated_at when no amount changes', async () => {
  const invoice = await insertInvoice(staff);
  await addTransaction(invoice, 4000);
  const expectedRows = [await getInvoice(invoice), await getContact(invoice)];

  await runWrite(write => recomputeInvoices(write, [invoice.id]));

  expect([await getInvoice(invoice), await getContact(invoice)]).toEqual(expectedRows);
});

test('accounts for each received cent as paid, unapplied or refunded', async () => {
  const centsArbitrary = fc.integer({ min: 1, max: 99_999_999 });
  const paymentArbitrary = centsArbitrary.chain(amountCents =>
    fc.record({ amountCents: fc.constant(amountCents), refundedCents: fc.nat(amountCents) }),
  );
  const invoiceArbitrary = fc.record({
    totalCents: fc.nat(400_000_000),
    importedPaidCents: fc.nat(100_000_000),
  });

  await fc.assert(
    fc.asyncProperty(
      invoiceArbitrary,
      fc.array(paymentArbitrary, { minLength: 1, maxLength: 6 }),
      async (invoiceFields, payments) => {
        const invoice = await insertInvoice(staff, invoiceFields);
        let netCents = Math.min(invoice.importedPaidCents, invoice.totalCents);
        for (const { amountCents, refundedCents } of payments) {
          await addRefund(await addTransaction(invoice, amountCents), refundedCents);
          netCents += amountCents - refundedCents;
        }

        const paidCents = Math.min(netCents, invoice.totalCents);
        const { rows } = await pool.query(
          'SELECT sum(unapplied_cents) FROM transactions WHERE invoice_id = $1',
          [invoice.id],
        );
        expect(rows[0].sum).toBe(netCents - paidCents);
        expect((await getInvoice(invoice)).paid_cents).toBe(paidCents);
        expect((await getContact(invoice)).balance_cents).toBe(invoice.totalCents - paidCents);
      },
    ),
    { seed: 20270108, numRuns: 50 },
  );
});
