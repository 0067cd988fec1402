import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { countRows, insertContact, insertTicketType } from '../../tests/support/factories.js';
import { getTenantClock } from '../../tests/support/tenant-clock.js';
import { setUpTestServer, signInToNewTenant } from '../../tests/support/test-server.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

async function postWalkUp({ priceCents = 0, ...fields } = {}) {
  const { id: ticketTypeId, eventId } = await insertTicketType(staff, { priceCents });
  return staff.api
    .post(`/events/${eventId}/walk-ups`)
    .send({ name: 'Marcus Lee', ticketTypeId, ...fields });
}

test('checks a walk-up with a free ticket in at once', async () => {
  const response = await postWalkUp({ company: 'Acme Tool', email: 'marcus@acme.example' });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    name: 'Marcus Lee',
    company: 'Acme Tool',
    email: 'marcus@acme.example',
    contactId: null,
    walkUp: true,
    status: 'checked_in',
    checkedInByName: 'Dana Cole',
  });
});

test('leaves a walk-up with a priced ticket in status pending_payment', async () => {
  const response = await postWalkUp({ priceCents: 2500 });

  expect(response.body).toMatchObject({ status: 'pending_payment', checkedInAt: null });
});

test('links the given contact', async () => {
  const contact = await insertContact(staff);

  const response = await postWalkUp({ contactId: contact.id });

  expect(response.body.contactId).toBe(contact.id);
});

test("uses the registration's id as its checkInId, which an offline phone can undo", async () => {
  const id = randomUUID();

  const response = await postWalkUp({ id });

  expect(response.body).toMatchObject({ id, checkInId: id });
});

test("subtracts elapsedMs from the server's time to get checkedInAt", async () => {
  const response = await postWalkUp({ elapsedMs: 600_000 });

  expect(Date.parse(response.body.checkedInAt)).toBe((await getTenantClock(staff)) - 600_000);
});

test('returns 409 when the id is taken', async () => {
  const { body: registration } = await postWalkUp();

  const response = await postWalkUp({ id: registration.id });

  expect(response.body.code).toBe('duplicate_id');
  expect(await countRows(staff, 'registrations')).toBe(1);
});

test('returns 400 for a ticket type without a price', async () => {
  const response = await postWalkUp({ priceCents: null });

  expect(response.body).toMatchObject({ code: 'validation_failed', field: 'ticketTypeId' });
});

test("returns 404 for another event's ticket type", async () => {
  const otherTicketType = await insertTicketType(staff);

  const response = await postWalkUp({ ticketTypeId: otherTicketType.id });

  expect(response.status).toBe(404);
});

describe('in a tenant without payments', () => {
  beforeEach(async () => {
    staff = await signInToNewTenant(server, { paymentsEnabled: false });
  });

  test('accepts a free ticket', async () => {
    expect((await postWalkUp()).status).toBe(201);
  });

  test('returns 403 for a priced ticket', async () => {
    const response = await postWalkUp({ priceCents: 2500 });

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('payments_disabled');
    expect(await countRows(staff, 'registrations')).toBe(0);
  });
});
