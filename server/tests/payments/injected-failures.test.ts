import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { runPaymentJob } from '../../src/payments/payment-job.js';
import { insertInvoice } from '../support/factories.js';
import { setUpTestServer, signInStaff, signInToNewTenant } from '../support/test-server.js';
import { startFailingInstance } from './failing-instance.js';
import { PAYMENT_FLOWS } from './payment-flows.js';
import { backdatePayments, getRow, listIntents, sumCapturedCents } from './payment-steps.js';

const INVOICE_CENTS = 10_000;

const CARD_PAYMENT_STEPS = [
  'the commit of open',
  'the creation of the intent',
  'the creation of the connection token',
  "the commit of the intent's id",
  'the retrieval of the intent',
  'the commit of capturing',
  'the capture',
  'the commit of succeeded',
];

const server = await setUpTestServer();
const instances = await Promise.all([1, 2, 3, 4].map(() => startFailingInstance(server)));

/** Runs each attempt through an instance of its own, then lets the job finish what they left. */
async function runAttempts(attempts) {
  const staff = await signInToNewTenant(server);
  const invoice = await insertInvoice(staff, { totalCents: INVOICE_CENTS });

  const outcomes = await Promise.all(
    attempts.map(async ({ flowName, amountCents, failure }, index) => {
      const id = randomUUID();
      const instanceStaff = await signInStaff(instances[index], staff);
      instances[index].injectFailure(failure);
      const status = await PAYMENT_FLOWS[flowName](server, instanceStaff, {
        id,
        invoiceId: invoice.id,
        amountCents,
      });
      return { id, status };
    }),
  );
  await backdatePayments(staff, 31);
  await runPaymentJob(server.dependencies);

  const { body } = await staff.api.get(`/contacts/${invoice.contactId}/transactions`);
  return { staff, invoice, outcomes, transactions: body.items };
}

function sumAmounts(transactions) {
  return transactions.reduce((sum, transaction) => sum + transaction.amountCents, 0);
}

test('CARD_PAYMENT_STEPS has an entry for each step of a card payment', async () => {
  await runAttempts([
    { flowName: 'payByCard', amountCents: 4000, failure: { stepIndex: 0, stepCount: 0 } },
  ]);

  expect(instances[0].countSteps()).toBe(CARD_PAYMENT_STEPS.length);
});

describe.each(['before', 'after'])(
  'a card payment is charged and recorded once with a failure %s',
  timing => {
    test.each(CARD_PAYMENT_STEPS)('%s', async stepName => {
      const failure = { stepIndex: CARD_PAYMENT_STEPS.indexOf(stepName), stepCount: 1, timing };

      const { staff, transactions } = await runAttempts([
        { flowName: 'payByCard', amountCents: 4000, failure },
      ]);

      expect(sumCapturedCents(server, staff)).toBe(4000);
      expect(transactions).toMatchObject([{ amountCents: 4000 }]);
    });
  },
);

const attemptArbitrary = fc.record({
  flowName: fc.constantFrom(...Object.keys(PAYMENT_FLOWS)),
  amountCents: fc.oneof(
    fc.constantFrom(INVOICE_CENTS / 2, INVOICE_CENTS),
    fc.integer({ min: 50, max: INVOICE_CENTS }),
  ),
  failure: fc.record({
    stepIndex: fc.nat(CARD_PAYMENT_STEPS.length - 1),
    stepCount: fc.integer({ min: 1, max: 3 }),
    timing: fc.constantFrom('before', 'after'),
  }),
});

test(
  'concurrent payments with failures record what is captured and never overpay',
  { timeout: 300_000 },
  async () => {
    const attemptsArbitrary = fc.array(attemptArbitrary, {
      minLength: 2,
      maxLength: instances.length,
    });

    await fc.assert(
      fc.asyncProperty(attemptsArbitrary, async attempts => {
        const { staff, invoice, outcomes, transactions } = await runAttempts(attempts);

        const cardTransactions = transactions.filter(({ method }) => method !== 'cash');
        expect(sumAmounts(cardTransactions)).toBe(sumCapturedCents(server, staff));
        expect(sumAmounts(transactions)).toBeLessThanOrEqual(INVOICE_CENTS);
        expect((await getRow(staff, 'invoices', invoice)).paid_cents).toBe(
          sumAmounts(transactions),
        );
        expect(listIntents(server, staff).map(intent => intent.status)).not.toContain(
          'requires_capture',
        );
        for (const { id, status } of outcomes) {
          const isRecorded = transactions.some(transaction => transaction.id === id);
          expect(status).toBeOneOf(['pending', isRecorded ? 'succeeded' : 'failed']);
        }
      }),
      // The seed fixes the attempts but not their interleaving, so shrinking would be unreliable.
      { seed: 20270108, numRuns: 100, endOnFailure: true },
    );
  },
);
