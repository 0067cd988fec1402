import { downloadRegistrations } from '../../src/Sync/event-downloads';
import { createTestTenant } from '../support/fake-tenant';
import {
  freezeTimers,
  readAttendeePage,
  readCounts,
  scanCode,
  startPhoneAtEvent,
} from './event-phones';
import { startPhoneOnFakeBackend } from './simulated-phone';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

beforeEach(freezeTimers);

function buildTickets(ticketCount) {
  return Array.from({ length: ticketCount }, (_, index) => ({ qrCode: `TICKET-${index + 1}` }));
}

/** Returns how SQLite accesses the `registrations` table in the statements that `action` runs. */
async function listRegistrationAccesses({ session: { database } }, action) {
  const executeSpy = jest.spyOn(database, 'execute');
  await action();
  const statements = [...executeSpy.mock.calls];
  const plans = await Promise.all(
    statements.map(([sql, parameters]) =>
      database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  const accesses = plans
    .flat()
    .filter(({ detail }) => /^(SCAN|SEARCH) registrations\b/.test(detail));
  return [...new Set(accesses.map(({ detail }) => detail.replace(/^SEARCH [^(]*/, '')))].sort();
}

describe('counts', () => {
  test('exclude cancelled and unpaid registrations', async () => {
    const statuses = ['registered', 'checked_in', 'cancelled', 'pending_payment'];
    const { phone, event } = await startPhoneAtEvent(statuses.map(status => ({ status })));

    expect(await readCounts(phone, event)).toEqual({ checkedInCount: 1, registeredCount: 2 });
  });

  test('include a queued check-in', async () => {
    const { phone, event } = await startPhoneAtEvent(buildTickets(2));
    phone.network.setCondition('offline');

    await scanCode(phone, event, 'TICKET-1');

    expect(await readCounts(phone, event)).toEqual({ checkedInCount: 1, registeredCount: 2 });
  });

  test('include a check-in once when it is both queued and downloaded', async () => {
    const { phone, event } = await startPhoneAtEvent(buildTickets(2));
    phone.network.injectFault(/check-in$/, 'lose-response', Infinity);
    await scanCode(phone, event, 'TICKET-1');

    await downloadRegistrations(phone.session, event.id);

    expect(await readCounts(phone, event)).toEqual({ checkedInCount: 1, registeredCount: 2 });
  });

  test('come from the event list until the registrations are downloaded', async () => {
    const tenant = createTestTenant();
    const event = tenant.addEvent({ startsAt: new Date(Date.now() + WEEK_MS).toISOString() });
    tenant.addRegistration({ eventId: event.id });
    const { phone } = await startPhoneOnFakeBackend(tenant);

    expect(await readCounts(phone, event)).toEqual({ checkedInCount: 0, registeredCount: 1 });
  });

  test('of a later event follow the server after it was opened once', async () => {
    const tenant = createTestTenant();
    const event = tenant.addEvent({ startsAt: new Date(Date.now() + WEEK_MS).toISOString() });
    const { phone } = await startPhoneOnFakeBackend(tenant);
    await downloadRegistrations(phone.session, event.id);
    tenant.addRegistration({ eventId: event.id });

    await phone.syncNow();

    expect(await readCounts(phone, event)).toEqual({ checkedInCount: 0, registeredCount: 1 });
  });
});

describe('search', () => {
  test.each([
    ['acme', ['Erin O’Neil', 'José Peña']],
    ['PENA jose', ['José Peña']],
    ["o'neil acme", ['Erin O’Neil']],
    ['%', []],
  ])('for %s finds %j', async (query, expectedNames) => {
    const { phone, event } = await startPhoneAtEvent([
      { name: 'José Peña', company: 'Acme Tool' },
      { name: 'Erin O’Neil', company: 'Acme Roofing' },
      { name: 'Ana Ruiz', company: null },
    ]);

    const attendees = await readAttendeePage(phone, event, query);

    expect(attendees.map(attendee => attendee.name)).toEqual(expectedNames);
  });

  test('pages through attendees with equal names without gaps or repeats', async () => {
    const { phone, event, registrations } = await startPhoneAtEvent(buildTickets(70));
    phone.network.setCondition('offline');
    await scanCode(phone, event, 'TICKET-7');

    const firstPage = await readAttendeePage(phone, event);
    const secondPage = await readAttendeePage(phone, event, '', firstPage.at(-1));

    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(
      registrations.map(({ id }) => id).sort(),
    );
  });
});

describe('at 5,000 registrations', () => {
  test('ticket 4,999 is found offline', async () => {
    const { phone, event } = await startPhoneAtEvent(buildTickets(5000));
    phone.network.setCondition('offline');

    expect(await scanCode(phone, event, 'TICKET-4999')).toMatchObject({ kind: 'admitted' });
  });

  test('an offline scan and its counts read registrations only by key', async () => {
    const { phone, event } = await startPhoneAtEvent(buildTickets(5000));
    phone.network.setCondition('offline');

    const accesses = await listRegistrationAccesses(phone, async () => {
      await scanCode(phone, event, 'TICKET-4999');
      await readCounts(phone, event);
    });

    expect(accesses).toEqual(['(event_id=? AND qr_code=?)', '(id=?)']);
  });

  test('a page of attendees is read from its cursor in index order', async () => {
    const { phone, event } = await startPhoneAtEvent(buildTickets(5000));

    const accesses = await listRegistrationAccesses(phone, () => readAttendeePage(phone, event));

    expect(accesses).toEqual(['(event_id=? AND (search_text,id)>(?,?))', '(id=?)']);
  });

  test('a poll without changes reports no cache change', async () => {
    const { phone, event } = await startPhoneAtEvent(buildTickets(5000));
    const onCacheChange = jest.fn();

    await downloadRegistrations({ ...phone.session, onCacheChange }, event.id);

    expect(onCacheChange).not.toHaveBeenCalled();
  });
});
