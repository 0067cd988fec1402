import { afterAll, expect, test, vi } from 'vitest';
import { postLogin } from '../../tests/support/sign-in.js';
import { setUpTestServer } from '../../tests/support/test-server.js';
import { contactFieldsSchema } from '../../src/contacts/contact-schemas.js';
import { DEMO_TICKET_CODES } from './demo-events.js';
import { seedDemoTenants } from './demo-tenants.js';

// The date is frozen, so that midnight cannot pass between seeding and an assertion.
vi.setSystemTime(new Date());
afterAll(() => vi.useRealTimers());

const server = await setUpTestServer();
await seedDatabase();

function seedDatabase() {
  return seedDemoTenants(server.pool, server.membershipSystem.tokenUrl);
}

async function listItems(path, username = 'dana@riverbend.example') {
  const { body: session } = await postLogin(server, { username });
  return (await server.api.get(path).auth(session.accessToken, { type: 'bearer' })).body.items;
}

async function listTodaysEvents() {
  const events = await listItems('/events');
  return events.filter(
    event => new Date(event.startsAt).toDateString() === new Date().toDateString(),
  );
}

test('gives Ana Ruiz an open invoice of $100', async () => {
  const [contact] = await listItems('/contacts?q=ana+ruiz');

  expect(await listItems(`/contacts/${contact.id}/invoices`)).toMatchObject([
    { totalCents: 10_000, paidCents: 0, status: 'open' },
  ]);
});

test('inserts only contacts that the contact form accepts', async () => {
  const contacts = await listItems('/contacts/changes');

  expect(contacts.filter(contact => !contactFieldsSchema.safeParse(contact).success)).toEqual([]);
});

test.each([
  [DEMO_TICKET_CODES.valid, 'registered'],
  [DEMO_TICKET_CODES.lapsedMember, 'registered'],
  [DEMO_TICKET_CODES.checkedIn, 'checked_in'],
  [DEMO_TICKET_CODES.cancelled, 'cancelled'],
])("gives the code %s the status %s at today's event", async (qrCode, status) => {
  const [event] = await listTodaysEvents();

  expect(await listItems(`/events/${event.id}/registrations`)).toContainEqual(
    expect.objectContaining({ qrCode, status }),
  );
});

test.each(['/contacts', '/events', '/tasks'])('leaves %s empty in the empty tenant', async path => {
  expect(await listItems(path, 'sam@newtown.example')).toEqual([]);
});

test.each(['/contacts', '/events'])('leaves %s unchanged when it runs again', async path => {
  const items = await listItems(path);

  await seedDatabase();

  expect(await listItems(path)).toEqual(items);
});

test('adds an event for today when the previous one has passed', async () => {
  await server.pool.query("UPDATE events SET starts_at = starts_at - interval '2 days'");

  await seedDatabase();

  expect(await listTodaysEvents()).toMatchObject([{ registeredCount: 379 }]);
});
