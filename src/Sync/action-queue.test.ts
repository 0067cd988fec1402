import { startPhoneOnFakeBackend, startPhoneWithContact } from '../../tests/sync/simulated-phone';
import { listPendingActions } from '../Storage/pending-actions';

const TEN_MINUTES_MS = 600_000;

jest.useFakeTimers();

function listNoteBodies(tenant) {
  return tenant.records.notes.map(note => note.body);
}

describe('storing an action', () => {
  test('shows an offline note at once, marked as pending', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.setCondition('offline');

    await phone.addNote(contact.id, 'Renewing in May');

    const { notes } = await phone.readContactRecord(contact.id);
    expect(notes).toMatchObject([
      { body: 'Renewing in May', authorName: 'Dana Whitfield', isPending: true },
    ]);
  });

  test('rejects when SQLite cannot write, and sends nothing', async () => {
    const { phone, contact } = await startPhoneWithContact();
    await phone.session.database.execute('PRAGMA query_only = ON');

    await expect(phone.addNote(contact.id, 'Renewing in May')).rejects.toEqual({
      kind: 'internal',
      message: 'attempt to write a readonly database',
    });

    expect(phone.network.getRequests('POST /notes')).toEqual([]);
  });

  test.each([
    ['emoji', 'Ribbon cutting 👩🏽‍🍳🎉', 'Ribbon cutting 👩🏽‍🍳🎉'],
    ['other scripts', '東京 Привет مرحبا', '東京 Привет مرحبا'],
    ['NUL and other control characters', 'Call\u0000 back\u0007', 'Call back'],
    ['a lone surrogate', 'Truncated \ud83c', 'Truncated'],
    ['Windows line ends', 'One\r\nTwo', 'One\nTwo'],
    ['SQL and JSON syntax', `'); DROP TABLE notes; "\\u0000"`, `'); DROP TABLE notes; "\\u0000"`],
  ])('syncs a note with %s', async (_description, typedText, expectedBody) => {
    const { phone, contact } = await startPhoneWithContact();

    await phone.addNote(contact.id, typedText);
    await phone.syncNow();

    const { notes } = await phone.readContactRecord(contact.id);
    expect(notes).toMatchObject([{ body: expectedBody, isPending: false }]);
  });
});

describe('replay', () => {
  test('sends an action without waiting for a sync', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();

    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(0);

    expect(listNoteBodies(tenant)).toEqual(['Renewing in May']);
  });

  test('follows insertion order when the clock is set back', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    phone.network.setCondition('offline');
    await phone.addNote(contact.id, 'First');
    jest.setSystemTime(Date.now() - TEN_MINUTES_MS);
    await phone.addNote(contact.id, 'Second');

    await phone.reconnectNetwork();

    expect(listNoteBodies(tenant)).toEqual(['First', 'Second']);
  });

  test('has one request in flight however often a sync is requested', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.holdNextResponse('POST /notes');

    await phone.addNote(contact.id, 'First');
    await phone.addNote(contact.id, 'Second');
    void phone.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.network.getRequests('POST /notes')).toHaveLength(1);
  });

  test('sends the action id as the idempotency key', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.setCondition('offline');
    await phone.addNote(contact.id, 'Renewing in May');
    const [action] = await phone.readPendingActions();

    await phone.reconnectNetwork();

    expect(phone.network.getRequests('POST /notes').at(-1).idempotencyKey).toBe(action.id);
  });

  test('dates a note by when it was written', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    const writtenAt = new Date().toISOString();
    phone.network.setCondition('offline');
    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    await phone.reconnectNetwork();

    expect(tenant.records.notes).toMatchObject([{ createdAt: writtenAt }]);
  });

  test('stores one note when the response is lost', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    phone.network.injectFault('POST /notes', 'lose-response');

    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(listNoteBodies(tenant)).toEqual(['Renewing in May']);
    expect(await phone.readPendingActions()).toEqual([]);
  });

  test('shows a note once when it is downloaded while its action is pending', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.holdNextResponse('POST /notes');
    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(0);

    const { notes } = await phone.openContact(contact.id);

    expect(notes).toMatchObject([{ body: 'Renewing in May', isPending: false }]);
  });

  test('treats duplicate_id as an earlier success', async () => {
    const { phone, contact } = await startPhoneWithContact();
    const body = { code: 'duplicate_id', message: 'id is taken' };
    phone.network.injectFault('POST /notes', { status: 409, body }, Infinity);

    await phone.addNote(contact.id, 'Renewing in May');
    await phone.syncNow();

    expect(await phone.readPendingActions()).toEqual([]);
  });

  test('keeps the action when the app is killed during its request', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.setCondition('hanging');
    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(0);

    await phone.restartApp();

    expect(await phone.readPendingActions()).toMatchObject([{ content: 'Renewing in May' }]);
  });

  test('stores one note when the app is killed after the server commits', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    phone.network.injectFault('POST /notes', 'hang-response');
    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(0);

    await phone.restartApp();
    await phone.waitForSync();

    expect(listNoteBodies(tenant)).toEqual(['Renewing in May']);
    expect(await phone.readPendingActions()).toEqual([]);
  });

  test('keeps the action when SQLite cannot store its response', async () => {
    const { phone, contact } = await startPhoneWithContact();
    await phone.session.database.execute(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON notes BEGIN SELECT raise(ABORT, 'disk full'); END`,
    );

    await phone.addNote(contact.id, 'Renewing in May');
    await phone.syncNow();

    const { notes } = await phone.readContactRecord(contact.id);
    expect(notes).toMatchObject([{ body: 'Renewing in May', isPending: true }]);
  });

  test('uploads a contact that was created, edited and given a note and a task offline', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    phone.network.setCondition('offline');
    const contactId = await phone.createContact({ firstName: 'Ana', lastName: 'Ruiz' });
    await phone.editContact(contactId, { company: 'Bright Bakery' });
    await phone.addNote(contactId, 'Met at the expo');
    await phone.createTask({ title: 'Send the packet', contactId });

    await phone.reconnectNetwork();

    expect(tenant.records).toMatchObject({
      contacts: [{ id: contactId, lastName: 'Ruiz', company: 'Bright Bakery' }],
      notes: [{ contactId, body: 'Met at the expo' }],
      tasks: [{ contactId, title: 'Send the packet' }],
    });
  });
});

describe('transient failures', () => {
  test.each([
    'drop-request',
    'hang-request',
    ...[401, 429, 502, 503, 504].map(status => ({ status })),
    { status: 503, body: { code: 'database_unavailable', message: 'PostgreSQL is unreachable' } },
  ])('%j is not an attempt', async fault => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.injectFault('POST /notes', fault, Infinity);

    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(await listPendingActions(phone.session.database)).toMatchObject([{ attempts: 0 }]);
  });

  test('the retry delay doubles from 2 seconds up to 30', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.injectFault('POST /notes', { status: 429 }, 6);

    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    const requests = phone.network.getRequests('POST /notes');
    expect(requests.map(({ body }) => body.elapsedMs / 1000)).toEqual([0, 2, 6, 14, 30, 60, 90]);
  });

  test('a captive portal does not clear the action', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.setCondition('captive-portal');

    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(await listPendingActions(phone.session.database)).toMatchObject([{ attempts: 0 }]);
  });

  test('the action is sent when Wi-Fi regains internet without a connectivity event', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    phone.network.setCondition('captive-portal');
    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    phone.network.setCondition('online');
    await jest.advanceTimersByTimeAsync(30_000);

    expect(listNoteBodies(tenant)).toEqual(['Renewing in May']);
  });
});
