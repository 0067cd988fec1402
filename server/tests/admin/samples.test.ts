import { beforeAll, expect, test } from 'vitest';
import { insertTenantWithStaff } from '../support/factories.js';
import { setUpTestServer } from '../support/test-server.js';
import { createAdmin, findRow, listRows, SAMPLE_RECORD_TYPES } from './admin-steps.js';

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

beforeAll(async () => {
  staff = await insertTenantWithStaff(server.pool);
  await admin.importSamples(staff);
});

function getContact(sourceId) {
  return findRow(staff, 'contacts', 'source_id', sourceId);
}

async function listRegistrations(eventName) {
  const event = await findRow(staff, 'events', 'name', eventName);
  const registrations = await listRows(staff, 'registrations', 'name');
  return registrations.filter(registration => registration.event_id === event.id);
}

function listImportedRows() {
  const tables = ['contacts', 'invoices', 'events', 'ticket_types', 'registrations'];
  return Promise.all(tables.map(table => listRows(staff, table)));
}

test.each([
  [12, 'contacts'],
  [4, 'invoices'],
  [2, 'events'],
  [4, 'ticket_types'],
  [9, 'registrations'],
])('stores %i %s', async (expectedCount, table) => {
  expect(await listRows(staff, table)).toHaveLength(expectedCount);
});

test.each([
  ['101', 'active'],
  ['102', 'lapsed'],
  ['103', 'prospect'],
  ['104', 'none'],
])('gives organization %s the status %s', async (sourceId, expectedStatus) => {
  expect((await getContact(sourceId)).membership_status).toBe(expectedStatus);
});

test("stores an organization's name as its lastName and company", async () => {
  expect(await getContact('104')).toMatchObject({
    first_name: '',
    last_name: 'Café Olé',
    company: 'Café Olé',
  });
});

test('joins the address columns', async () => {
  expect((await getContact('102')).address).toBe('400 Foundry Road, Riverbend, MN 55001');
});

test('links a person to the organization in Primary Business Id', async () => {
  expect((await getContact('201')).organization_contact_id).toBe((await getContact('101')).id);
});

test("gives a person the organization's name and status", async () => {
  expect(await getContact('202')).toMatchObject({
    company: 'Acme Tool, Inc.',
    membership_status: 'lapsed',
  });
});

test('warns once about the people file, for the phone n/a', async () => {
  const summary = await admin.importSamples(staff, ['growthzone-people.csv']);

  expect(summary).toContain('Warnings (1):\n  Row 4, column "Default Phone": "n/a"');
});

test('reads the Wild Apricot layout', async () => {
  expect(await getContact('50010001')).toMatchObject({
    first_name: 'Grace',
    last_name: 'Kim',
    company: 'First River Bank',
    email: 'grace@firstriver.example',
    phone: '555 010 0105',
    membership_status: 'active',
  });
});

test.each([
  ['101', 10_000],
  ['102', 146_850],
])('gives organization %s a balance of %i cents', async (sourceId, expectedCents) => {
  expect((await getContact(sourceId)).balance_cents).toBe(expectedCents);
});

test("ignores GrowthZone's Payment column in favor of the balance", async () => {
  expect((await findRow(staff, 'invoices', 'number', '6502')).status).toBe('paid');
});

test('makes an invoice without a due date due on its Excel invoice date', async () => {
  expect((await findRow(staff, 'invoices', 'number', '6931')).due_date).toBe('2026-11-15');
});

test("reads the luncheon's start in the tenant's time zone", async () => {
  const event = await findRow(staff, 'events', 'name', 'January Luncheon');

  expect(event.starts_at).toBe('2030-01-17T17:30:00.000Z');
});

test('registers six attendees for the luncheon, one of them cancelled', async () => {
  const registrations = await listRegistrations('January Luncheon');

  expect(registrations.map(({ name, status }) => `${name} ${status}`)).toEqual([
    'Ana Ruiz registered',
    'Guest registered',
    'Guest registered',
    'José Peña cancelled',
    'Marcus Lee registered',
    'Priya Shah registered',
  ]);
});

test("keeps the mixer's 21-digit codes intact", async () => {
  const registrations = await listRegistrations('Winter Mixer');

  expect(registrations.map(registration => registration.qr_code)).toEqual([
    '900000011700000021001',
    '900000011700000022001',
    '900000012700000023001',
  ]);
});

test.each(Object.keys(SAMPLE_RECORD_TYPES))(
  'changes nothing when %s is imported again',
  async fileName => {
    const rowsBefore = await listImportedRows();

    const summary = await admin.importSamples(staff, [fileName]);

    expect(summary).toContain(' 0 created, 0 updated');
    expect(await listImportedRows()).toEqual(rowsBefore);
  },
);
