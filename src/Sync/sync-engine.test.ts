import { addDays } from 'date-fns/addDays';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { startPhoneOnFakeBackend, startPhoneWithContact } from '../../tests/sync/simulated-phone';
import { selectRecords } from '../Storage/cached-records';

jest.useFakeTimers();

function readTable(phone, table) {
  return selectRecords(phone.session.database, table);
}

function createTenantWithEvent(dayOffset) {
  const tenant = createTestTenant();
  const event = tenant.addEvent({ startsAt: addDays(new Date(), dayOffset).toISOString() });
  tenant.addRegistration({ eventId: event.id });
  return tenant;
}

describe('a sync', () => {
  test("caches the contacts, the user's tasks and the event list at sign-in", async () => {
    const tenant = createTestTenant();
    const [contact, task, event] = [tenant.addContact(), tenant.addTask(), tenant.addEvent()];

    const { phone } = await startPhoneOnFakeBackend(tenant);

    expect(await readTable(phone, 'contacts')).toEqual([contact]);
    expect(await readTable(phone, 'tasks')).toEqual([task]);
    expect(await readTable(phone, 'events')).toEqual([event]);
  });

  test.each([
    ['caches', 'today', 0, 1],
    ['caches', 'tomorrow', 1, 1],
    ['does not cache', 'in two days', 2, 0],
  ])('%s the registrations of an event %s', async (_verb, _day, dayOffset, expectedCount) => {
    const { phone } = await startPhoneOnFakeBackend(createTenantWithEvent(dayOffset));

    expect(await readTable(phone, 'registrations')).toHaveLength(expectedCount);
  });

  test('deletes a past event with its registrations', async () => {
    const { phone } = await startPhoneOnFakeBackend(createTenantWithEvent(0));
    jest.setSystemTime(addDays(new Date(), 2));

    await phone.syncNow();

    expect(await readTable(phone, 'events')).toEqual([]);
    expect(await readTable(phone, 'registrations')).toEqual([]);
  });

  test("updates the tenant's settings", async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    tenant.records.tenant.paymentsEnabled = false;

    await phone.syncNow();

    expect(phone.state.session.profile.tenant.paymentsEnabled).toBe(false);
  });

  test('runs at launch', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    const contact = tenant.addContact();

    await phone.restartApp();
    await phone.waitForSync();

    expect(await phone.searchContacts('')).toEqual([contact]);
  });

  test('runs at reconnect', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    phone.network.setCondition('offline');
    const contact = tenant.addContact();

    await phone.reconnectNetwork();

    expect(await phone.searchContacts('')).toEqual([contact]);
  });

  test('uploads before it downloads', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.setCondition('offline');
    await phone.addNote(contact.id, 'First');
    await phone.addNote(contact.id, 'Second');
    await jest.advanceTimersByTimeAsync(0);
    const earlierRequestCount = phone.network.getRequests(/./).length;

    await phone.reconnectNetwork();

    const requests = phone.network.getRequests(/./).slice(earlierRequestCount);
    expect(requests.map(request => request.method).join(' ')).toMatch(/^POST POST( GET)+$/);
  });

  test('is repeated after a download fails', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    tenant.addTask();
    phone.network.injectFault('GET /tasks', { status: 500 });
    await phone.syncNow();

    await jest.advanceTimersByTimeAsync(2_000);

    expect(await phone.readTasks()).toHaveLength(1);
  });

  test("caches today's registrations while the contact download hangs", async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    tenant.addRegistration({ eventId: tenant.addEvent().id });
    phone.network.injectFault('GET /contacts/changes', 'hang-request');

    void phone.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(await readTable(phone, 'registrations')).toHaveLength(1);
  });
});

describe('the sync status', () => {
  test('is offline in airplane mode', async () => {
    const { phone } = await startPhoneOnFakeBackend();

    phone.network.setCondition('offline');

    expect(phone.state.sync.isOnline).toBe(false);
  });

  test('is offline behind a captive portal', async () => {
    const { phone } = await startPhoneOnFakeBackend();
    phone.network.setCondition('captive-portal');

    await phone.syncNow();

    expect(phone.state.sync.isOnline).toBe(false);
  });

  test('returns to online without a connectivity event or a pending action', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.setCondition('captive-portal');
    await expect(phone.openContact(contact.id)).rejects.toThrow();
    phone.network.setCondition('online');

    await jest.advanceTimersByTimeAsync(2_000);

    expect(phone.state.sync.isOnline).toBe(true);
  });

  test('keeps the time of the last complete sync through an offline launch', async () => {
    const { phone } = await startPhoneOnFakeBackend();
    const syncedAt = new Date().toISOString();
    phone.network.setCondition('offline');
    await jest.advanceTimersByTimeAsync(60_000);

    await phone.restartApp();
    await phone.waitForSync();

    expect(phone.state.sync.lastSyncedAt).toBe(syncedAt);
  });
});
