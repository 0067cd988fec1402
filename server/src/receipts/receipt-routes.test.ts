import { beforeEach, describe, expect, test } from 'vitest';
import {
  createAuthorizedPayment,
  createSucceededPayment,
  disablePayments,
  getPayment,
  postTransaction,
  updateRow,
} from '../../tests/payments/payment-steps.js';
import { insertInvoice } from '../../tests/support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../../tests/support/test-server.js';

const EMAIL = 'ana@bakery.example';

const server = await setUpTestServer();
const { messages } = server.smtpSink;
let staff;
let transaction;

beforeEach(async () => {
  messages.length = 0;
  staff = await signInToNewTenant(server, {
    name: 'Riverbend Chamber',
    timeZone: 'America/Chicago',
  });
  ({ transaction } = await createSucceededPayment(server, staff, {
    amountCents: 111_850,
    description: 'Gala table',
  }));
});

function postReceipt(fields = {}) {
  return staff.api
    .post('/receipts')
    .send({ transactionId: transaction.id, email: EMAIL, ...fields });
}

async function sendReceipt({ id }) {
  await postReceipt({ transactionId: id }).expect(204);
  return messages.at(-1);
}

test('sends one message to the given address', async () => {
  await sendReceipt(transaction);

  expect(messages).toMatchObject([
    { recipients: [EMAIL], subject: 'Your $1,118.50 receipt from Riverbend Chamber' },
  ]);
});

test('trims the address', async () => {
  await postReceipt({ email: ` ${EMAIL} ` }).expect(204);

  expect(messages).toMatchObject([{ recipients: [EMAIL] }]);
});

test('stores the recipient of the latest receipt', async () => {
  await postReceipt().expect(204);

  await postReceipt({ email: 'books@bakery.example' }).expect(204);

  const payment = await getPayment(staff, transaction);
  expect(payment.transaction.receiptEmail).toBe('books@bakery.example');
});

test("advances the transaction's updatedAt", async () => {
  await postReceipt().expect(204);

  const { updatedAt } = (await getPayment(staff, transaction)).transaction;
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(transaction.updatedAt));
});

describe.each(['text', 'html'])('the %s part', partName => {
  test.each([
    ["the organization's name", 'Riverbend Chamber'],
    ['the amount', '$1,118.50'],
    ['the description', 'Gala table'],
    ['the card details', 'Visa ending in 4242'],
    ['application_preferred_name', 'VISA CREDIT'],
    ['dedicated_file_name', 'A0000000031010'],
  ])('contains %s', async (_description, expected) => {
    const mail = await sendReceipt(transaction);

    expect(mail[partName]).toContain(expected);
  });

  test("contains the time in the tenant's zone", async () => {
    await updateRow(staff, 'transactions', transaction, "created_at = '2027-01-09T01:42:00Z'");

    const mail = await sendReceipt(transaction);

    expect(mail[partName]).toMatch(/January 8, 2027 at 7:42\sPM CST/);
  });
});

test('escapes markup in the HTML part only', async () => {
  const { body: cash } = await postTransaction(staff, { description: '<b>Q&A</b> café' });

  const mail = await sendReceipt(cash);

  expect(mail.html).toContain('&lt;b&gt;Q&amp;A&lt;/b&gt; café');
  expect(mail.text).toContain('For: <b>Q&A</b> café');
});

test.each([
  ['Cash', { method: 'cash' }],
  ['Check', { method: 'check' }],
  ['Check 0417', { method: 'check', checkNumber: '0417' }],
])('names the method "%s"', async (expected, fields) => {
  const mail = await sendReceipt((await postTransaction(staff, fields)).body);

  expect(mail.text).toContain(`Paid with: ${expected}\n`);
});

test('omits card and chip fields that Stripe did not report', async () => {
  await updateRow(
    staff,
    'transactions',
    transaction,
    'card_brand = NULL, last4 = NULL, application_preferred_name = NULL, dedicated_file_name = NULL',
  );

  const mail = await sendReceipt(transaction);

  expect(mail.text).toContain('Paid with: Card\nReceived by: Dana Cole');
});

test("contains an invoice's number and remaining balance", async () => {
  const invoice = await insertInvoice(staff, { number: '1042' });

  const mail = await sendReceipt((await postTransaction(staff, { invoiceId: invoice.id })).body);

  expect(mail.text).toContain('Invoice: 1042\nRemaining balance: $60.00');
});

test('contains the refunded amount', async () => {
  await updateRow(staff, 'transactions', transaction, 'refunded_cents = 1850');

  const mail = await sendReceipt(transaction);

  expect(mail.text).toContain('Refunded: $18.50');
});

test.each(['', 'ana', `${EMAIL}, bo@bakery.example`, `${EMAIL}\r\nBcc: bo@bakery.example`])(
  'returns 400 for the email %j',
  async email => {
    const response = await postReceipt({ email });

    expect(response).toMatchObject({ status: 400, body: { field: 'email' } });
    expect(messages).toEqual([]);
  },
);

test.each([
  ['an uncaptured payment', () => createAuthorizedPayment(server, staff)],
  [
    "another tenant's transaction",
    async () => createSucceededPayment(server, await signInToNewTenant(server)),
  ],
])('returns 404 for %s', async (_description, createPayment) => {
  const response = await postReceipt({ transactionId: (await createPayment()).id });

  expect(response.status).toBe(404);
  expect(messages).toEqual([]);
});

test("returns 404 for another tenant's transaction to a tenant without payments", async () => {
  staff = await signInToNewTenant(server, { paymentsEnabled: false });

  const response = await postReceipt();

  expect(response.status).toBe(404);
});

test('returns 403 once payments are disabled', async () => {
  await disablePayments(staff);

  const response = await postReceipt();

  expect(response).toMatchObject({ status: 403, body: { code: 'payments_disabled' } });
});

describe('when the SMTP server refuses the message', () => {
  let response;

  beforeEach(async () => {
    server.smtpSink.injectFailure('reject');
    response = await postReceipt();
  });

  test('returns 502', () => {
    expect(response).toMatchObject({ status: 502, body: { code: 'receipt_not_sent' } });
  });

  test('leaves the transaction unchanged', async () => {
    expect(await getPayment(staff, transaction)).toMatchObject({
      status: 'succeeded',
      transaction,
    });
  });

  test('sends the receipt on retry', async () => {
    await postReceipt().expect(204);

    expect(messages).toHaveLength(1);
  });
});
