import { beforeEach, describe, expect, test } from 'vitest';
import { insertContact, insertEvent, insertTicketType } from '../support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../support/test-server.js';
import { createAdmin, findRow, listRows } from './admin-steps.js';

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

test.each([
  ['Registered', 'registered'],
  ['Attending', 'registered'],
  ['Attended', 'registered'],
  ['Checked In', 'registered'],
  ['No Show', 'registered'],
  ['', 'registered'],
  ['Canceled', 'cancelled'],
  ['Cancelled', 'cancelled'],
  ['Declined', 'cancelled'],
  ['Not Attending', 'cancelled'],
  ['Waiting List', 'cancelled'],
])('reads the status "%s" as %s', async (word, expectedStatus) => {
  await importRegistrations('Name,Status', `Ana Ruiz,${word}`);

  expect(await listRegistrations()).toMatchObject([{ status: expectedStatus }]);
});

test.each(['000123', 'a+b/c==', 'https://tickets.example/t?id=1'])(
  'keeps the code %s as text',
  async code => {
    await importRegistrations('Name,QR code', `Ana Ruiz,${code}`);

    expect(await listRegistrations()).toMatchObject([{ qr_code: code }]);
  },
);

test('generates a distinct code for each row without one', async () => {
  await importRegistrations('Name,QR code', 'Guest,', 'Guest,');

  const [first, second] = await listRegistrations();
  expect(first.qr_code).toMatch(/^\w{20,}$/);
  expect(first.qr_code).not.toBe(second.qr_code);
});

test("gives a seat without a name its company's name, with a warning", async () => {
  const summary = await importRegistrations('Name,Company', ',First River Bank');

  expect(summary).toContain('Warnings (1):\n  Row 2, column "Company"');
  expect(await listRegistrations()).toMatchObject([{ name: 'First River Bank' }]);
});

describe('the event', () => {
  const HEADER = 'Name,Event name,Event start date';

  function importWithoutEventOption(...lines) {
    return admin.importCsv(staff, 'registrations', lines);
  }

  test('is that of --event, whatever the row names', async () => {
    await importRegistrations(HEADER, 'Ana Ruiz,Annual Gala 2030,1/1/2030');

    expect(await listRegistrations()).toMatchObject([{ event_id: event.id }]);
  });

  test('is otherwise the one with that name and local date', async () => {
    await insertEvent(staff, { name: 'Gala', startsAt: '2030-01-18T18:00:00Z' });

    await importWithoutEventOption(HEADER, 'Ana Ruiz,Gala,1/17/2030');

    expect(await listRegistrations()).toMatchObject([{ event_id: event.id }]);
  });

  test('must exist', async () => {
    await expect(importWithoutEventOption(HEADER, 'Ana Ruiz,Picnic,1/17/2030')).rejects.toThrow(
      'Row 2, column "Event name": "Picnic" is not an event on 2030-01-17',
    );
  });

  test('must be the only one with that name and date', async () => {
    await insertEvent(staff, { name: 'Gala', startsAt: '2030-01-17T18:00:00Z' });

    await expect(importWithoutEventOption(HEADER, 'Ana Ruiz,Gala,1/17/2030')).rejects.toThrow(
      'names several events',
    );
  });

  test('must come from --event when the file has no event columns', async () => {
    await expect(importWithoutEventOption('Name', 'Ana Ruiz')).rejects.toThrow(
      '--event is required',
    );
  });

  test("cannot be another tenant's", async () => {
    event = await insertEvent(await signInToNewTenant(server));

    await expect(importRegistrations('Name', 'Ana Ruiz')).rejects.toThrow(
      '--event: no event has the id',
    );
  });
});

describe('the contact', () => {
  const HEADER = 'Name,Contact ID,Email';

  test('is found by id before email', async () => {
    const contact = await insertContact(staff, { sourceId: '201' });
    await insertContact(staff, { email: 'ana@bright.example' });

    await importRegistrations(HEADER, 'Ana Ruiz,201,ana@bright.example');

    expect(await listRegistrations()).toMatchObject([{ contact_id: contact.id }]);
  });

  test('is found by email in any letter case', async () => {
    const contact = await insertContact(staff, { email: 'ana@bright.example' });

    await importRegistrations(HEADER, 'A. Ruiz,,ANA@bright.example');

    expect(await listRegistrations()).toMatchObject([{ contact_id: contact.id }]);
  });

  test('is found by name among those that share the email', async () => {
    await insertContact(staff, { firstName: 'Luis', email: 'office@bright.example' });
    const contact = await insertContact(staff, { email: 'office@bright.example' });

    await importRegistrations(HEADER, 'Ana Ruiz,,office@bright.example');

    expect(await listRegistrations()).toMatchObject([{ contact_id: contact.id }]);
  });

  test('must exist when the row has an id', async () => {
    await expect(importRegistrations(HEADER, 'Ana Ruiz,999,')).rejects.toThrow(
      'Row 2, column "Contact ID": "999" is not the id of any contact',
    );
  });
});

describe('a ticket type', () => {
  const HEADER = 'Name,Ticket type,Ticket price';

  test('that the file introduces without a price is refused to a walk-up', async () => {
    await importRegistrations(HEADER, 'Ana Ruiz,Speaker,');
    const { id: ticketTypeId } = await findRow(staff, 'ticket_types', 'name', 'Speaker');

    const response = await staff.api
      .post(`/events/${event.id}/walk-ups`)
      .send({ name: 'Tom Becker', ticketTypeId });

    expect(response.status).toBe(400);
  });

  test('that the file introduces takes the highest price in the file', async () => {
    await importRegistrations(HEADER, 'Ana Ruiz,VIP,0', 'Marcus Lee,VIP,80', 'Joy Walker,VIP,60');

    expect(await listRows(staff, 'ticket_types')).toMatchObject([{ price_cents: 8000 }]);
  });

  test("that exists keeps its price despite an attendee's discount", async () => {
    await insertTicketType(staff, { eventId: event.id, name: 'Member', priceCents: 2500 });

    await importRegistrations(HEADER, 'Ana Ruiz,Member,0');

    expect(await listRows(staff, 'ticket_types')).toMatchObject([{ price_cents: 2500 }]);
  });
});
