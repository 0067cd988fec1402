import { beforeEach, expect, test } from 'vitest';
import { countRows, insertTenantWithStaff } from '../support/factories.js';
import { setUpTestServer } from '../support/test-server.js';
import { createAdmin, listRows } from './admin-steps.js';

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;

beforeEach(async () => {
  staff = await insertTenantWithStaff(server.pool);
});

function importEvents(...rows) {
  return admin.importCsv(staff, 'events', [
    'Event ID,Event name,Starts at,Ticket type,Price',
    ...rows,
  ]);
}

test('creates one event with a ticket type per row', async () => {
  await importEvents(',Gala,2030-01-17 18:00,Member,$25', ',Gala,2030-01-17 18:00,Guest,0');

  const [event] = await listRows(staff, 'events');
  expect(await listRows(staff, 'ticket_types', 'name')).toMatchObject([
    { event_id: event.id, name: 'Guest', price_cents: 0 },
    { event_id: event.id, name: 'Member', price_cents: 2500 },
  ]);
});

test('reschedules the event that has the same Event ID', async () => {
  await importEvents('E1,Gala,2030-01-17 18:00,,');

  await importEvents('E1,Gala,2030-02-01 18:00,,');

  expect(await listRows(staff, 'events')).toMatchObject([
    { starts_at: '2030-02-02T00:00:00.000Z' },
  ]);
});

test('reschedules an event from a file of only Event ID and Starts at', async () => {
  await importEvents('E1,Gala,2030-01-17 18:00,,');

  await admin.importCsv(staff, 'events', ['Event ID,Starts at', 'E1,2030-02-01 18:00']);

  expect(await listRows(staff, 'events')).toMatchObject([
    { name: 'Gala', starts_at: '2030-02-02T00:00:00.000Z' },
  ]);
});

test.each(['E1', ''])('refuses a new event of ID "%s" without a Starts at column', async id => {
  await expect(
    admin.importCsv(staff, 'events', ['Event ID,Event name', `${id},Gala`]),
  ).rejects.toThrow('Row 2 is a new record.\nNo column for startsAt');
});

test('reads the price Free as 0', async () => {
  await importEvents(',Gala,2030-01-17 18:00,Member,Free');

  expect(await listRows(staff, 'ticket_types')).toMatchObject([{ price_cents: 0 }]);
});

test('matches by name and local date, although the UTC date differs', async () => {
  await importEvents(',Gala,2030-01-17 17:00,,');

  await importEvents(',Gala,2030-01-17 19:00,,');

  expect(await listRows(staff, 'events')).toMatchObject([
    { starts_at: '2030-01-18T01:00:00.000Z' },
  ]);
});

test('creates a second event for the same name on another date', async () => {
  await importEvents(',Gala,2030-01-17 18:00,,');

  await importEvents(',Gala,2031-01-17 18:00,,');

  expect(await countRows(staff, 'events')).toBe(2);
});

test('updates the price of an existing ticket type', async () => {
  await importEvents(',Gala,2030-01-17 18:00,Member,25');

  await importEvents(',Gala,2030-01-17 18:00,MEMBER,30');

  expect(await listRows(staff, 'ticket_types')).toMatchObject([{ price_cents: 3000 }]);
});

test('leaves the location alone when its column is absent', async () => {
  await admin.importCsv(staff, 'events', [
    'Event name,Starts at,Location',
    'Gala,2030-01-17 18:00,Grand Hotel',
  ]);

  await importEvents(',Gala,2030-01-17 18:30,,');

  expect(await listRows(staff, 'events')).toMatchObject([{ location: 'Grand Hotel' }]);
});

test('refuses two start times for one event', async () => {
  await expect(
    importEvents(',Gala,2030-01-17 18:00,Member,25', ',Gala,2030-01-17 19:00,Guest,0'),
  ).rejects.toThrow('Row 3, column "Starts at": "2030-01-17 19:00" differs from row 2');
});

test('refuses a whole file whose slash dates are day first', async () => {
  await expect(
    importEvents(',Gala,02/01/2030 18:00,,', ',Mixer,24/01/2030 18:00,,'),
  ).rejects.toThrow('Row 3, column "Starts at": "24/01/2030 18:00" is not a date');

  expect(await countRows(staff, 'events')).toBe(0);
});

test("events list prints each event's ids and local start time", async () => {
  await importEvents('E1,Gala,2030-01-17 18:00,,');
  const [event] = await listRows(staff, 'events');

  const output = await admin.runForTenant(staff, 'events', 'list');

  expect(output).toMatch(new RegExp(`${event.id} +E1 +2030-01-17 18:00 +Gala +0`));
});
