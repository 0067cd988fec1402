import { createFakeBackend } from '../../dev/fake-backend/fake-backend';
import { createTestTenant } from '../../tests/support/fake-tenant';
import { createFakeBackendPhone } from '../../tests/support/test-phones';
import {
  SimulatedPhone,
  startPhoneOnFakeBackend,
  startPhoneWithContact,
} from '../../tests/sync/simulated-phone';
import { openUserDatabase } from '../Storage/database';
import { storeRecords } from '../Sync/cache-updates';

jest.useFakeTimers();

function createSignedOutPhone() {
  const tenant = createTestTenant();
  const phone = new SimulatedPhone(createFakeBackendPhone(createFakeBackend(tenant.records)));
  return { phone, tenant };
}

/** Returns the names of the non-empty tables in the file of a user who is signed out. */
async function listNonEmptyTables(phone, staffUser) {
  const database = await openUserDatabase(phone.services.sqlite, staffUser.id);
  const tables = await database.execute(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
  );
  const rowSets = await Promise.all(
    tables.map(({ name }) => database.execute(`SELECT 1 FROM ${name}`)),
  );
  return tables.filter((_, index) => rowSets[index].length > 0).map(({ name }) => name);
}

async function signOutWithPendingNote() {
  const context = await startPhoneWithContact();
  const { phone, contact } = context;
  phone.network.setCondition('offline');
  await phone.addNote(contact.id, 'Renewing in May');
  await phone.signOut();
  phone.network.setCondition('online');
  return context;
}

describe('sign-in', () => {
  test('reports a wrong password', async () => {
    const { phone, tenant } = createSignedOutPhone();

    const failure = await phone.signIn({ ...tenant.credentials, password: 'incorrect' });

    expect(failure).toBe('invalidCredentials');
  });

  test.each(['offline', 'captive-portal'])('reports no connection when %s', async condition => {
    const { phone, tenant } = createSignedOutPhone();
    phone.network.setCondition(condition);

    expect(await phone.signIn(tenant.credentials)).toBe('noConnection');
  });

  test.each([
    [400, 'organization_required', 'organizationRequired'],
    [429, 'rate_limited', 'rateLimited'],
    [503, 'membership_system_unavailable', 'membershipSystemUnavailable'],
    [500, 'internal_error', 'unexpected'],
  ])('reports %i %s as %s', async (status, code, expectedFailure) => {
    const { phone, tenant } = createSignedOutPhone();
    phone.network.injectFault('POST /auth/login', { status, body: { code, message: code } });

    expect(await phone.signIn(tenant.credentials)).toBe(expectedFailure);
  });

  test('can be repeated after the keychain fails', async () => {
    const { phone, tenant } = createSignedOutPhone();
    jest.spyOn(phone.services.keychain, 'writeSecret').mockRejectedValueOnce(new Error('Locked'));

    expect(await phone.signIn(tenant.credentials)).toBe('unexpected');
    expect(await phone.signIn(tenant.credentials)).toBeNull();
  });
});

describe('launch', () => {
  test('in airplane mode restores the session with its cache', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.setCondition('offline');

    await phone.restartApp();

    expect(phone.state.session.status).toBe('signedIn');
    expect(await phone.searchContacts('')).toEqual([contact]);
  });

  test('does not wait for a server that hangs', async () => {
    const { phone } = await startPhoneOnFakeBackend();
    phone.network.setCondition('hanging');

    await phone.restartApp();

    expect(phone.state.session.status).toBe('signedIn');
  });

  test('without tokens ends signed out', async () => {
    const { phone } = createSignedOutPhone();

    await phone.restartApp();

    expect(phone.state.session.status).toBe('signedOut');
  });

  test('after a reinstall ignores the tokens that the keychain kept', async () => {
    const { phone, backend } = await startPhoneOnFakeBackend();
    const { keychain } = phone.services;
    const reinstalledPhone = new SimulatedPhone({ ...createFakeBackendPhone(backend), keychain });

    await reinstalledPhone.restartApp();

    expect(reinstalledPhone.state.session.status).toBe('signedOut');
  });
});

describe('sign-out', () => {
  test('deletes the tokens, also offline', async () => {
    const { phone } = await signOutWithPendingNote();

    expect(await phone.services.keychain.readSecret()).toBeNull();
  });

  test('revokes the refresh token', async () => {
    const { phone } = await startPhoneOnFakeBackend();
    const { refreshToken } = phone.session;

    await phone.signOut();

    expect(phone.network.getRequests('POST /auth/logout')).toMatchObject([
      { body: { refreshToken } },
    ]);
  });

  test('empties every table except pending_actions', async () => {
    const tenant = createTestTenant();
    const contactId = tenant.addContact().id;
    const eventId = tenant.addEvent().id;
    tenant.addNote({ contactId });
    tenant.addInvoice({ contactId });
    tenant.addTransaction({ contactId });
    tenant.addTask({ contactId });
    tenant.addRaffleDraw({ eventId, registrationId: tenant.addRegistration({ eventId }).id });
    const { phone } = await startPhoneOnFakeBackend(tenant);
    await phone.openContact(contactId);
    phone.network.setCondition('offline');
    await phone.addNote(contactId, 'Renewing in May');

    await phone.signOut();

    expect(await listNonEmptyTables(phone, tenant.staffUser)).toEqual(['pending_actions']);
  });

  test('rejects a cache write that starts while the cache is being cleared', async () => {
    const { phone, contact } = await startPhoneWithContact();
    const signOut = phone.signOut();

    const write = storeRecords(phone.session, { contacts: [contact] });

    await expect(write).rejects.toThrow('The session ended');
    await signOut;
  });

  test('removes member data from the store', async () => {
    const { phone } = await startPhoneWithContact();
    await phone.searchContacts('');

    await phone.signOut();

    expect(JSON.stringify(phone.state)).not.toContain('Ruiz');
  });

  test('keeps a pending action until its user signs in again', async () => {
    const { phone, tenant } = await signOutWithPendingNote();

    await phone.signIn(tenant.credentials);

    expect(tenant.records.notes).toMatchObject([{ body: 'Renewing in May' }]);
  });
});

describe('another account', () => {
  test("neither sees nor sends the previous user's pending action", async () => {
    const { phone, tenant } = await signOutWithPendingNote();

    await phone.signIn(tenant.getCredentials(tenant.addStaffUser()));

    expect(await phone.readPendingActions()).toEqual([]);
    expect(tenant.records.notes).toEqual([]);
  });

  test("gets nothing from the previous user's late response, which is stored nowhere", async () => {
    const { phone, tenant, backend } = await startPhoneOnFakeBackend();
    const otherTenant = createTestTenant();
    backend.addTenant(otherTenant.records);
    tenant.addContact();
    const releaseResponse = phone.network.holdNextResponse('GET /contacts/changes');
    const lateSync = phone.syncNow();
    await jest.advanceTimersByTimeAsync(0);
    await phone.signOut();
    await phone.signIn(otherTenant.credentials);

    releaseResponse();
    await lateSync;

    expect(await phone.searchContacts('')).toEqual([]);
    expect(await listNonEmptyTables(phone, tenant.staffUser)).toEqual([]);
  });

  test("is not signed out by the refusal of the previous user's refresh", async () => {
    const { phone, tenant, backend } = await startPhoneOnFakeBackend();
    backend.auth.revokeSessions();
    const releaseResponse = phone.network.holdNextResponse('POST /auth/refresh');
    const lateSync = phone.syncNow();
    await jest.advanceTimersByTimeAsync(0);
    await phone.signOut();
    await phone.signIn(tenant.getCredentials(tenant.addStaffUser()));

    releaseResponse();
    await lateSync;
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.state.session.status).toBe('signedIn');
  });
});

describe('a refresh', () => {
  test('that the server refuses signs the user out', async () => {
    const { phone, backend } = await startPhoneOnFakeBackend();
    backend.auth.revokeSessions();

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.state.session).toMatchObject({ status: 'signedOut', isExpired: true });
  });

  test('that the server refuses keeps the action that caused it', async () => {
    const { phone, tenant, backend, contact } = await startPhoneWithContact();
    backend.auth.revokeSessions();
    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(0);

    await phone.signIn(tenant.credentials);

    expect(tenant.records.notes).toMatchObject([{ body: 'Renewing in May' }]);
  });

  test('that gets no response leaves the user signed in', async () => {
    const { phone, backend } = await startPhoneOnFakeBackend();
    backend.auth.expireAccessTokens();
    phone.network.injectFault('POST /auth/refresh', 'drop-request', Infinity);

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(phone.state.session.status).toBe('signedIn');
  });
});
