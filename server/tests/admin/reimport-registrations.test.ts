import { beforeEach, expect, test } from 'vitest';
import { readFeedToEnd } from '../support/change-feed.js';
import { countRows, insertEvent, insertRegistration } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { createAdmin, listRows } from './admin-steps.js';

const server = await setUpTestServer();
const admin = createAdmin(server);
let staff;
let event;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  event = await insertEvent(staff, { name: 'Gala', startsAt: '2030-01-18T01:00:00Z' });
});

function importRegistrations(...lines) {
  return admin.importCsv(staff, 'registrations', lines, '--event', event.id);
}

function listRegistrations() {
  return listRows(staff, 'registrations', 'name, status, id');
}

function checkIn({ id }) {
  return staff.api.post(`/registrations/${id}/check-in`).send({}).expect(200);
}

test('matches by ticket code although the name changed', async () => {
  await importRegistrations('Name,QR code', 'Guest,T1');

  await importRegistrations('Name,QR code', 'Joy Walker,T1');

  expect(await listRegistrations()).toMatchObject([{ name: 'Joy Walker' }]);
});

test('matches a code only within its event', async () => {
  await insertRegistration(staff, { qrCode: 'T1' });

  expect(await importRegistrations('Name,QR code', 'Ana Ruiz,T1')).toContain('1 created');
});

test.each([
  ['Company', 'Acme Tool', 'Cedar Grill'],
  ['Email', 'a@acme.example', 'b@acme.example'],
  ['QR code', 'T1', 'T2'],
])('keeps namesakes apart by %s', async (header, firstCell, secondCell) => {
  await importRegistrations(`Name,${header}`, `Guest,${firstCell}`);

  await importRegistrations(`Name,${header}`, `Guest,${secondCell}`);

  expect(await countRows(staff, 'registrations')).toBe(2);
});

test('adds only the third of three identical rows', async () => {
  await importRegistrations('Name', 'Guest', 'Guest');

  expect(await importRegistrations('Name', 'Guest', 'Guest', 'Guest')).toContain(
    '1 created, 0 updated, 2 unchanged',
  );
});

test('changes nothing when namesakes are sorted differently', async () => {
  const rows = ['Guest,VIP,Registered', 'Guest,Member,Registered', 'Guest,Member,Canceled'];
  await importRegistrations('Name,Ticket type,Status', ...rows);

  expect(await importRegistrations('Name,Ticket type,Status', ...rows.toReversed())).toContain(
    '3 unchanged',
  );
});

test('cancels the identical guest who has not checked in', async () => {
  await importRegistrations('Name', 'Guest', 'Guest');
  await checkIn((await listRegistrations())[1]);

  await importRegistrations('Name,Status', 'Guest,Canceled', 'Guest,Registered');

  expect(await listRegistrations()).toMatchObject([
    { status: 'cancelled' },
    { status: 'checked_in' },
  ]);
});

test.each(['Registered', 'Canceled'])('keeps a check-in when the file says %s', async word => {
  await importRegistrations('Name', 'Ana Ruiz');
  await checkIn((await listRegistrations())[0]);

  await importRegistrations('Name,Ticket type,Status', `Ana Ruiz,VIP,${word}`);

  expect(await listRegistrations()).toMatchObject([{ status: 'checked_in' }]);
});

test('leaves alone the fields whose columns are absent', async () => {
  await importRegistrations(
    'Name,Company,Email,Ticket type,QR code,Status',
    'Ana Ruiz,Bright Bakery,ana@bright.example,VIP,T1,Canceled',
  );

  expect(await importRegistrations('Name', 'Ana Ruiz')).toContain(
    '0 created, 0 updated, 1 unchanged',
  );
});

test('replaces a generated code with one from the file', async () => {
  await importRegistrations('Name', 'Ana Ruiz');

  await importRegistrations('Name,QR code', 'Ana Ruiz,T1');

  expect(await listRegistrations()).toMatchObject([{ qr_code: 'T1' }]);
});

test('matches a walk-up that the office has entered since', async () => {
  await insertRegistration(staff, { eventId: event.id, walkUp: true, status: 'checked_in' });

  expect(await importRegistrations('Name,Ticket type', 'Marcus Lee,Door')).toContain('1 unchanged');
});

test('registers an attendee who also has an unpaid walk-up', async () => {
  await insertRegistration(staff, { eventId: event.id, walkUp: true, status: 'pending_payment' });

  await importRegistrations('Name', 'Marcus Lee');

  expect(await listRegistrations()).toMatchObject([
    { status: 'pending_payment' },
    { status: 'registered' },
  ]);
});

test('puts only the changed registration in the change feed', async () => {
  const feedPath = `/events/${event.id}/registrations`;
  await importRegistrations('Name,Status', 'Ana Ruiz,', 'Marcus Lee,');
  const { cursor } = await readFeedToEnd(staff, feedPath);

  await importRegistrations('Name,Status', 'Ana Ruiz,', 'Marcus Lee,Canceled');

  expect((await readFeedToEnd(staff, feedPath, cursor)).items).toMatchObject([
    { name: 'Marcus Lee', status: 'cancelled' },
  ]);
});
