import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { PAYMENT_FLOWS, retryRequest } from '../payments/payment-flows.js';
import { getRow, sumCapturedCents } from '../payments/payment-steps.js';
import { insertInvoice } from '../support/factories.js';
import { signInToNewTenant } from '../support/test-server.js';
import { connectStaff } from './server-process.js';

const AMOUNT_CENTS = 100;

/**
 * Starts six clients that write notes, cash payments and card payments. Each repeats a write until
 * it is acknowledged, and never afterwards. Each request goes to the result of `getInstance()`.
 */
export async function startWriteLoad(server, getInstance) {
  const tenantStaff = await signInToNewTenant(server);
  const invoice = await insertInvoice(tenantStaff, { totalCents: 99_000_000 });
  const statuses = new Set();
  const staff = {
    ...tenantStaff,
    get api() {
      return connectStaff(tenantStaff, getInstance()).api.on('response', ({ status }) =>
        statuses.add(status),
      );
    },
  };
  const acknowledged = { noteBodies: [], transactionIds: [], paidCents: 0, capturedCents: 0 };
  let writeCount = 0;
  let isRunning = true;

  async function writeNote(id) {
    const note = { contactId: invoice.contactId, body: id };
    const response = await retryRequest(() =>
      staff.api.post('/notes').set('Idempotency-Key', id).send(note),
    );
    expect(response.status).toBe(201);
    acknowledged.noteBodies.push(id);
  }

  async function writePayment(id, runFlow) {
    const status = await runFlow(server, staff, {
      id,
      invoiceId: invoice.id,
      amountCents: AMOUNT_CENTS,
    });
    expect(status).toBe('succeeded');
    acknowledged.transactionIds.push(id);
    acknowledged.paidCents += AMOUNT_CENTS;
  }

  function writeCashPayment(id) {
    return writePayment(id, PAYMENT_FLOWS.payInCash);
  }

  async function writeCardPayment(id) {
    await writePayment(id, PAYMENT_FLOWS.payByCard);
    acknowledged.capturedCents += AMOUNT_CENTS;
  }

  async function runClient(writeRecord) {
    while (isRunning) {
      await writeRecord(randomUUID());
      writeCount += 1;
    }
  }

  const writers = [writeNote, writeCashPayment, writeCardPayment];
  const completion = Promise.all([...writers, ...writers].map(runClient));

  async function stopClients() {
    isRunning = false;
    await completion;
  }

  onTestFinished(stopClients);
  return {
    /** The HTTP status codes received so far. */
    statuses,
    async waitForWrites(additionalCount) {
      const expectedCount = writeCount + additionalCount;
      await expect.poll(() => writeCount).toBeGreaterThanOrEqual(expectedCount);
    },
    /** Returns what the clients were told and what was applied, in the same shape. */
    async finishLoad() {
      await stopClients();
      acknowledged.noteBodies.sort();
      acknowledged.transactionIds.sort();
      return { acknowledged, applied: await getAppliedWrites(server, tenantStaff, invoice) };
    },
  };
}

async function getAppliedWrites(server, staff, invoice) {
  const notes = await staff.api.get(`/contacts/${invoice.contactId}/notes`);
  const transactions = await staff.api.get(`/contacts/${invoice.contactId}/transactions`);
  return {
    noteBodies: notes.body.items.map(note => note.body).sort(),
    transactionIds: transactions.body.items.map(transaction => transaction.id).sort(),
    paidCents: (await getRow(staff, 'invoices', invoice)).paid_cents,
    capturedCents: sumCapturedCents(server, staff),
  };
}
