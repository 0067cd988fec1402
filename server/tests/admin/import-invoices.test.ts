import { beforeEach, describe, expect, test } from 'vitest';
import {
  createSucceededPayment,
  postEvent,
  postTransaction,
  refundPayment,
} from '../payments/payment-steps.js';
import { readFeedToEnd } from '../support/change-feed.js';
import { insertContact } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { createAdmin, findRow, listRows } from './admin-steps.js';

const HEADER = 'Invoice number,Contact ID,Total,Balance';

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  await insertContact(staff, { sourceId: '101' });
  await importBalance(100);
});

function importInvoices(lines, ...options) {
  return admin.importCsv(staff, 'invoices', lines, ...options);
}

/** Imports the $100 invoice 7014 with a balance of `dollars`. */
function importBalance(dollars) {
  return importInvoices([HEADER, `7014,101,100,${dollars}`]);
}

function getInvoice(number = '7014') {
  return findRow(staff, 'invoices', 'number', number);
}

async function getBalanceCents(sourceId = '101') {
  return (await findRow(staff, 'contacts', 'source_id', sourceId)).balance_cents;
}

async function payInApp(amountCents) {
  await postTransaction(staff, { invoiceId: (await getInvoice()).id, amountCents }).expect(201);
}

test('matches an invoice by its number', async () => {
  await importInvoices([HEADER, '7014,101,120,120']);

  expect(await listRows(staff, 'invoices')).toMatchObject([{ total_cents: 12_000 }]);
});

test('reads the plain layout with a Paid column', async () => {
  await importInvoices([
    'Invoice number,Contact ID,Total,Paid,Due date,Status',
    '0042,101,"$1,118.50",18.5,2/3/2027,Open',
  ]);

  expect(await getInvoice('0042')).toMatchObject({
    total_cents: 111_850,
    paid_cents: 1850,
    due_date: '2027-02-03',
    status: 'open',
  });
});

test('voids an invoice whose status is Void', async () => {
  await importInvoices([`${HEADER},Status`, '7014,101,100,100,Void']);

  expect((await getInvoice()).status).toBe('void');
  expect(await getBalanceCents()).toBe(0);
});

test('leaves the paid amount alone when the file has no column for it', async () => {
  await importBalance(70);

  await importInvoices(['Invoice number,Contact ID,Total', '7014,101,100']);

  expect(await getBalanceCents()).toBe(7000);
});

describe('a file without a Paid or Balance column', () => {
  function importStatus(word) {
    return importInvoices(['Invoice number,Contact ID,Total,Status', `7015,101,100,${word}`]);
  }

  test.each([
    ['', 0],
    ['Open', 0],
    ['Paid', 10_000],
  ])('creates an invoice of status "%s" with %i cents paid', async (word, expectedCents) => {
    await importStatus(word);

    expect((await getInvoice('7015')).paid_cents).toBe(expectedCents);
  });

  test('warns that new invoices are unpaid', async () => {
    expect(await importStatus('')).toContain('Warnings (1):\n  The file has no Paid or Balance');
  });

  test('reopens a paid invoice whose status is Open again', async () => {
    await importStatus('Paid');

    await importStatus('Open');

    expect(await getInvoice('7015')).toMatchObject({ status: 'open', paid_cents: 0 });
  });

  test('refuses a partially paid invoice', async () => {
    await expect(importStatus('Partially paid')).rejects.toThrow('needs a Paid or Balance column');
  });
});

describe('a file of only invoice numbers and balances', () => {
  test('updates a known invoice', async () => {
    await importInvoices(['Invoice number,Balance', '7014,30']);

    expect(await getInvoice()).toMatchObject({ total_cents: 10_000, paid_cents: 7000 });
  });

  test('cannot create an invoice', async () => {
    await expect(importInvoices(['Invoice number,Balance', '7015,30'])).rejects.toThrow(
      'Row 2 is a new record.\nNo column for contactId',
    );
  });
});

test('reads a credit balance as paid in full', async () => {
  await importBalance('($5.00)');

  expect((await getInvoice()).status).toBe('paid');
});

test('moves the balance with an invoice that changes contact', async () => {
  await insertContact(staff, { sourceId: '102' });

  await importInvoices([HEADER, '7014,102,100,100']);

  expect([await getBalanceCents('101'), await getBalanceCents('102')]).toEqual([0, 10_000]);
});

test('puts a changed balance in the contact change feed', async () => {
  const { cursor } = await readFeedToEnd(staff, '/contacts/changes');

  await importBalance(70);

  expect((await readFeedToEnd(staff, '/contacts/changes', cursor)).items).toMatchObject([
    { balanceCents: 7000 },
  ]);
});

test.each([
  ['1,999,100,100', 'Row 2, column "Contact ID": "999" is not the id of any contact'],
  [',101,100,100', 'Row 2, column "Invoice number": "" is blank'],
  ['1,101,ten,100', 'Row 2, column "Total": "ten" is not an amount'],
  ['1,101,-100,0', 'Row 2, column "Total": "-100" is negative'],
  ['1,101,100,120', 'Row 2, column "Balance": "120" exceeds the total'],
  ['1,101,100,', 'Row 2, column "Balance": "" is blank'],
])('refuses the row %s', async (row, expectedMessage) => {
  await expect(importInvoices([HEADER, row])).rejects.toThrow(expectedMessage);
});

describe('an open invoice that the file omits', () => {
  const OTHER_INVOICES = [HEADER, '7015,101,20,20'];

  test('is listed for review', async () => {
    expect(await importInvoices(OTHER_INVOICES)).toContain('To review (1):\n  Invoice 7014');
  });

  test('stays open', async () => {
    await importInvoices(OTHER_INVOICES);

    expect((await getInvoice()).status).toBe('open');
  });

  test('is marked paid with --close-missing', async () => {
    await importInvoices(OTHER_INVOICES, '--close-missing');

    expect((await getInvoice()).status).toBe('paid');
    expect(await getBalanceCents()).toBe(2000);
  });

  test('reopens when a later file lists it', async () => {
    await importInvoices(OTHER_INVOICES, '--close-missing');

    await importBalance(100);

    expect((await getInvoice()).status).toBe('open');
  });
});

describe('after $40 was paid in the app', () => {
  beforeEach(() => payInApp(4000));

  test.each([
    { fileBalances: [100], expectedCents: 6000 },
    { fileBalances: [60], expectedCents: 6000 },
    { fileBalances: [60, 60], expectedCents: 6000 },
    { fileBalances: [70], expectedCents: 3000 },
    { fileBalances: [70, 70], expectedCents: 3000 },
    { fileBalances: [70, 30], expectedCents: 3000 },
    { fileBalances: [70, 60], expectedCents: 6000 },
    { fileBalances: [50], expectedCents: 5000 },
    { fileBalances: [0], expectedCents: 0 },
    { fileBalances: [60, 100], expectedCents: 6000 },
    { fileBalances: [60, 100, 60], expectedCents: 6000 },
  ])(
    'file balances of $fileBalances dollars leave $expectedCents cents',
    async ({ fileBalances, expectedCents }) => {
      for (const dollars of fileBalances) {
        await importBalance(dollars);
      }

      expect(await getBalanceCents()).toBe(expectedCents);
    },
  );

  test.each([70, 50])('a file balance of %i dollars is listed for review', async dollars => {
    expect(await importBalance(dollars)).toMatch(/To review \(1\):\n.*invoice 7014/);
  });

  test.each([100, 60])('a file balance of %i dollars needs no review', async dollars => {
    expect(await importBalance(dollars)).not.toContain('To review');
  });

  test('posts the oldest payment first', async () => {
    await payInApp(4000);

    await importBalance(60);

    expect(await listRows(staff, 'transactions', 'created_at')).toMatchObject([
      { posted_at: expect.any(String) },
      { posted_at: null },
    ]);
  });

  test('counts a later payment on top of the posted one', async () => {
    await importBalance(60);

    await payInApp(1000);

    expect(await getBalanceCents()).toBe(5000);
  });

  test('caps paidCents at a lowered total', async () => {
    await importInvoices([HEADER, '7014,101,30,30']);

    expect(await getInvoice()).toMatchObject({ paid_cents: 3000, status: 'paid' });
  });

  test('lists the invoice for review when the file voids it', async () => {
    const summary = await importInvoices([`${HEADER},Status`, '7014,101,100,0,Void']);

    expect(summary).toContain('invoice 7014 is void, but $40.00 was paid on it');
  });
});

describe('after $40 was paid by card and $15 of it refunded', () => {
  async function payByCard() {
    return createSucceededPayment(server, staff, { invoiceId: (await getInvoice()).id });
  }

  function refundFifteenDollars(payment) {
    return postEvent(server, refundPayment(server, staff, payment, 1500));
  }

  test.each([100, 75])('a file balance of %i dollars leaves 7500 cents', async dollars => {
    await refundFifteenDollars(await payByCard());

    await importBalance(dollars);

    expect(await getBalanceCents()).toBe(7500);
  });

  test('counts the refund of a posted payment once', async () => {
    const payment = await payByCard();
    await importBalance(60);
    await refundFifteenDollars(payment);

    await importBalance(75);

    expect(await getBalanceCents()).toBe(7500);
  });
});
