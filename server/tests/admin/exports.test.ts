import { beforeEach, describe, expect, test } from 'vitest';
import {
  createSucceededPayment,
  postEvent,
  postTransaction,
  refundPayment,
  updateRow,
} from '../payments/payment-steps.js';
import {
  insertContact,
  insertEvent,
  insertInvoice,
  insertRegistration,
} from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { createAdmin, listContactValues } from './admin-steps.js';

const RECORD_TYPES = ['transactions', 'contacts', 'notes', 'registrations'];

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

async function addNote(body) {
  const contact = await insertContact(staff, { sourceId: '201' });
  await staff.api.post('/notes').send({ contactId: contact.id, body }).expect(201);
}

describe('transactions', () => {
  let invoice;

  beforeEach(async () => {
    const contact = await insertContact(staff, { sourceId: '101' });
    invoice = await insertInvoice(staff, { contactId: contact.id, number: '7014' });
  });

  function exportTransactions(...options) {
    return admin.exportRecords(staff, 'transactions', ...options);
  }

  async function recordSaleAt(timestamp) {
    const { body } = await postTransaction(staff).expect(201);
    await updateRow(staff, 'transactions', body, `created_at = '${timestamp}'`);
  }

  test('gives the invoice number, source contact id, method and staff', async () => {
    await postTransaction(staff, { invoiceId: invoice.id, method: 'check', checkNumber: '1042' });

    expect(await exportTransactions()).toMatchObject([
      {
        'Invoice number': '7014',
        'Contact ID': '101',
        Amount: '40.00',
        Method: 'check',
        'Check number': '1042',
        Staff: 'Dana Cole',
      },
    ]);
  });

  test('gives the refunded amount', async () => {
    const payment = await createSucceededPayment(server, staff);
    await postEvent(server, refundPayment(server, staff, payment, 1505));

    expect(await exportTransactions()).toMatchObject([{ Amount: '40.00', Refunded: '15.05' }]);
  });

  test('gives the amount that the invoice could not accept', async () => {
    await postTransaction(staff, { invoiceId: invoice.id });
    await admin.importCsv(staff, 'invoices', [
      'Invoice number,Contact ID,Total,Paid',
      '7014,101,30,0',
    ]);

    expect(await exportTransactions()).toMatchObject([{ Unapplied: '10.00' }]);
  });

  test("gives times in the tenant's time zone", async () => {
    await recordSaleAt('2027-01-09T02:30:00Z');

    expect(await exportTransactions()).toMatchObject([{ Date: '2027-01-08 20:30:00' }]);
  });

  test("starts --since at midnight in the tenant's time zone", async () => {
    await recordSaleAt('2027-01-09T05:59:59Z');
    await recordSaleAt('2027-01-09T06:00:00Z');

    expect(await exportTransactions('--since', '2027-01-09')).toMatchObject([
      { Date: '2027-01-09 00:00:00' },
    ]);
  });

  test('refuses a --since that is not a date', async () => {
    await expect(exportTransactions('--since', 'yesterday')).rejects.toThrow(
      "'yesterday' is invalid",
    );
  });
});

test('exports a multiline note with its contact and author', async () => {
  await addNote('Said "yes",\nwill renew');

  expect(await admin.exportRecords(staff, 'notes')).toMatchObject([
    { 'Contact ID': '201', Name: 'Ana Ruiz', Note: 'Said "yes",\nwill renew', Staff: 'Dana Cole' },
  ]);
});

test('exports a registration with its check-in', async () => {
  const event = await insertEvent(staff, { name: 'Gala' });
  await insertRegistration(staff, {
    eventId: event.id,
    status: 'checked_in',
    checkedInAt: '2030-01-17T16:42:00Z',
    walkUp: true,
  });

  expect(await admin.exportRecords(staff, 'registrations')).toMatchObject([
    {
      'Event name': 'Gala',
      Status: 'checked_in',
      'Walk-up': 'yes',
      'Checked in at': '2030-01-17 10:42:00',
      'Checked in by': 'Dana Cole',
    },
  ]);
});

test('starts with the byte order mark that Excel needs for accents', async () => {
  expect(await admin.runForTenant(staff, 'export', 'contacts')).toMatch(/^\uFEFFContact ID,/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'keeps the cell %j as text',
  async body => {
    await addNote(body);

    expect(await admin.exportRecords(staff, 'notes')).toMatchObject([{ Note: `'${body}` }]);
  },
);

describe.each(RECORD_TYPES)('the export of %s', recordType => {
  beforeEach(async () => {
    await addNote('Visited');
    await postTransaction(staff).expect(201);
    await insertRegistration(staff);
  });

  test("omits another tenant's records", async () => {
    expect(await admin.exportRecords(await signInToNewTenant(server), recordType)).toEqual([]);
  });

  test.each([
    ['2000-01-01', 1],
    ['2999-01-01', 0],
  ])('with --since %s has %i rows', async (date, expectedCount) => {
    expect(await admin.exportRecords(staff, recordType, '--since', date)).toHaveLength(
      expectedCount,
    );
  });
});

describe('an exported contacts file', () => {
  let csv;

  beforeEach(async () => {
    await admin.importSamples(staff, ['growthzone-organizations.xlsx', 'growthzone-people.csv']);
    await insertContact(staff, {
      firstName: 'Cher',
      lastName: '',
      company: '@Home; "East"',
      phone: '+44 20 7946 0958',
      address: '7 Main Street\nRiverbend',
    });
    await insertContact(staff, { firstName: '', lastName: "'t Hart", phone: '555.010.014' });
    csv = await admin.runForTenant(staff, 'export', 'contacts');
  });

  test('imports into an empty tenant with the same values, phones that start with + included', async () => {
    const otherStaff = await signInToNewTenant(server);

    await admin.importCsv(otherStaff, 'contacts', csv);

    expect(await listContactValues(otherStaff)).toEqual(await listContactValues(staff));
  });

  test('imports into its own tenant without changing a value', async () => {
    const valuesBefore = await listContactValues(staff);

    await admin.importCsv(staff, 'contacts', csv);

    expect(await listContactValues(staff)).toEqual(valuesBefore);
  });
});
