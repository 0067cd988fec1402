import { addHours } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import {
  insertEvent,
  insertRegistration,
  insertRegistrations,
  insertTicketType,
} from '../../tests/support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../../tests/support/test-server.js';

const STATUSES = ['cancelled', 'checked_in', 'pending_payment', 'registered'];

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

async function listEvents() {
  return (await staff.api.get('/events')).body.items;
}

async function insertEventWithEachStatus() {
  const ticketType = await insertTicketType(staff);
  await insertRegistrations(
    staff,
    ticketType,
    STATUSES.map(status => ({ status })),
  );
  return ticketType.eventId;
}

test('lists the events from 24 hours ago onward, by start time', async () => {
  for (const hourOffset of [500, -25, 2, -23]) {
    await insertEvent(staff, {
      name: `${hourOffset} h`,
      startsAt: addHours(new Date(), hourOffset),
    });
  }

  expect((await listEvents()).map(event => event.name)).toEqual(['-23 h', '2 h', '500 h']);
});

test('returns zero counts and no ticket types for an empty event', async () => {
  const { id, startsAt } = await insertEvent(staff, { location: 'Civic Center' });

  expect(await listEvents()).toEqual([
    {
      id,
      tenantId: staff.tenantId,
      name: 'January Luncheon',
      startsAt,
      location: 'Civic Center',
      ticketTypes: [],
      registeredCount: 0,
      checkedInCount: 0,
    },
  ]);
});

test('counts neither cancelled nor unpaid registrations', async () => {
  await insertEventWithEachStatus();

  expect(await listEvents()).toMatchObject([{ registeredCount: 2, checkedInCount: 1 }]);
});

test("counts each event's registrations separately", async () => {
  await insertRegistration(staff);
  await insertRegistration(staff);

  expect((await listEvents()).map(event => event.registeredCount)).toEqual([1, 1]);
});

test('lists ticket types by price, with unpriced ones last', async () => {
  const event = await insertEvent(staff);
  for (const priceCents of [null, 2500, 0]) {
    await insertTicketType(staff, { eventId: event.id, priceCents });
  }

  const [{ ticketTypes }] = await listEvents();

  expect(ticketTypes.map(ticketType => ticketType.priceCents)).toEqual([0, 2500, null]);
});

test("lists an event's own registrations in every status", async () => {
  const eventId = await insertEventWithEachStatus();
  await insertRegistration(staff);

  const response = await staff.api.get(`/events/${eventId}/registrations`);

  expect(response.body.items.map(registration => registration.status).sort()).toEqual(STATUSES);
});

test.each(['a+b/c==', 'https://tickets.example/t?id=1&v=2', '012345678901234567890'])(
  'returns the code %s unchanged',
  async qrCode => {
    const { eventId } = await insertRegistration(staff, { qrCode });

    const response = await staff.api.get(`/events/${eventId}/registrations`);

    expect(response.body.items[0].qrCode).toBe(qrCode);
  },
);
