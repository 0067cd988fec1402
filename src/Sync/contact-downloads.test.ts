import { startPhoneOnFakeBackend, startPhoneWithContact } from '../../tests/sync/simulated-phone';
import { downloadContactMatches } from './contact-downloads';

const CHANGE_FEED = 'GET /contacts/changes';

jest.useFakeTimers();

async function countCachedContacts(phone) {
  const [row] = await phone.session.database.execute('SELECT count(*) AS rowCount FROM contacts');
  return row.rowCount;
}

/** The first of two pages has arrived, and the request for the second one hangs. */
async function startPhoneWithPartialDownload() {
  const { phone, tenant } = await startPhoneOnFakeBackend();
  const contacts = Array.from({ length: 501 }, () => tenant.addContact());
  const releaseFirstPage = phone.network.holdNextResponse(CHANGE_FEED);
  phone.network.injectFault(CHANGE_FEED, 'hang-request');
  void phone.syncNow();
  releaseFirstPage();
  await jest.advanceTimersByTimeAsync(0);
  return { phone, contacts };
}

describe('an interrupted download', () => {
  test('reports its progress', async () => {
    const { phone } = await startPhoneWithPartialDownload();

    expect(phone.state.sync).toMatchObject({ isSyncing: true, downloadedContactCount: 500 });
  });

  test('leaves the downloaded contacts searchable', async () => {
    const { phone } = await startPhoneWithPartialDownload();

    expect(await phone.searchContacts('ruiz')).toHaveLength(50);
  });

  test('does not delay an upload', async () => {
    const { phone, contacts } = await startPhoneWithPartialDownload();

    await phone.addNote(contacts[0].id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(0);

    expect(await phone.readPendingActions()).toEqual([]);
  });

  test('resumes at its cursor after a restart', async () => {
    const { phone } = await startPhoneWithPartialDownload();

    await phone.restartApp();
    await phone.waitForSync();

    const [interruptedRequest, resumedRequest] = phone.network.getRequests(CHANGE_FEED).slice(-2);
    expect(resumedRequest.query).toEqual(interruptedRequest.query);
    expect(await countCachedContacts(phone)).toBe(501);
  });

  test('does not advance the cursor past a page that SQLite could not store', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    const { database } = phone.session;
    tenant.addContact();
    await database.execute(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON contacts BEGIN SELECT raise(ABORT, 'disk full'); END`,
    );
    await phone.syncNow();
    await database.execute('DROP TRIGGER fail_insert');

    await phone.syncNow();

    expect(await countCachedContacts(phone)).toBe(1);
  });
});

describe('downloads and local state', () => {
  test('a queued edit stays visible on top of a newer download', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    phone.network.injectFault(/^PATCH/, { status: 429 }, Infinity);
    await phone.editContact(contact.id, { company: 'Bright Bakery' });
    tenant.updateContact(contact.id, { phone: '555-010-2222' });

    await phone.syncNow();

    expect(await phone.readContact(contact.id)).toMatchObject({
      company: 'Bright Bakery',
      phone: '555-010-2222',
    });
  });

  test('a queued task update stays visible after a download', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    const task = tenant.addTask();
    phone.network.injectFault(/^PATCH/, { status: 429 }, Infinity);
    await phone.updateTask(task.id, { done: true });

    await phone.syncNow();

    expect(await phone.readTasks()).toMatchObject([{ title: task.title, done: true }]);
  });

  test('a slow response does not replace a newer contact', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact({ company: 'Old Co' });
    const releaseResponse = phone.network.holdNextResponse(`GET /contacts/${contact.id}`);
    const slowDownload = phone.openContact(contact.id);
    await jest.advanceTimersByTimeAsync(0);
    tenant.updateContact(contact.id, { company: 'New Co' });
    await phone.syncNow();

    releaseResponse();

    expect(await slowDownload).toMatchObject({ contact: { company: 'New Co' } });
  });

  test('a slow response does not replace a newer invoice', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    const invoice = tenant.addInvoice({ contactId: contact.id });
    const releaseResponse = phone.network.holdNextResponse(/invoices$/);
    const slowDownload = phone.openContact(contact.id);
    await jest.advanceTimersByTimeAsync(0);
    tenant.updateInvoice(invoice.id, { paidCents: 4000 });
    await phone.openContact(contact.id);

    releaseResponse();

    expect(await slowDownload).toMatchObject({ invoices: [{ paidCents: 4000 }] });
  });
});

describe("a contact's history", () => {
  test('is marked as not downloaded until the contact is opened', async () => {
    const { phone, contact } = await startPhoneWithContact();

    expect(await phone.readContactRecord(contact.id)).toMatchObject({ isDownloaded: false });
  });

  test('is available offline once the contact has been opened', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    const contactId = contact.id;
    const notes = [tenant.addNote({ contactId })];
    const invoices = [tenant.addInvoice({ contactId })];
    const transactions = [tenant.addTransaction({ contactId })];
    await phone.openContact(contactId);

    phone.network.setCondition('offline');
    await phone.restartApp();

    expect(await phone.readContactRecord(contactId)).toMatchObject({
      notes,
      invoices,
      transactions,
      isDownloaded: true,
    });
  });

  test('is downloaded again by a sync that changes the balance', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    const invoice = tenant.addInvoice({ contactId: contact.id, totalCents: 10_000 });
    await phone.openContact(contact.id);
    tenant.updateInvoice(invoice.id, { paidCents: 10_000, status: 'paid' });

    await phone.syncNow();

    expect(await phone.readContactRecord(contact.id)).toMatchObject({
      contact: { balanceCents: 0 },
      invoices: [],
    });
  });

  test('is not downloaded again by a sync that leaves the balance unchanged', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    tenant.addInvoice({ contactId: contact.id, totalCents: 10_000, paidCents: 4000 });
    tenant.addInvoice({ contactId: contact.id, status: 'void' });
    await phone.openContact(contact.id);

    await phone.syncNow();

    expect(phone.network.getRequests(/invoices$/)).toHaveLength(1);
  });

  test('is not downloaded by a sync before the contact is opened', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    tenant.addInvoice({ contactId: contact.id });

    await phone.syncNow();

    expect(phone.network.getRequests(/invoices$/)).toEqual([]);
  });

  test('loses an invoice that an import moved to another contact', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    const invoice = tenant.addInvoice({ contactId: contact.id });
    await phone.openContact(contact.id);
    tenant.updateInvoice(invoice.id, { contactId: tenant.addContact().id });

    expect(await phone.openContact(contact.id)).toMatchObject({ invoices: [] });
  });

  test("includes the current balance of the person's organization", async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    const organization = tenant.addContact({ firstName: '', lastName: 'Bright Bakery' });
    const person = tenant.addContact({ organizationContactId: organization.id });
    tenant.addInvoice({ contactId: organization.id, totalCents: 10_000 });

    expect(await phone.openContact(person.id)).toMatchObject({
      organization: { balanceCents: 10_000 },
    });
  });

  test('is complete without a request for a contact created offline', async () => {
    const { phone } = await startPhoneOnFakeBackend();
    phone.network.setCondition('offline');
    const contactId = await phone.createContact({ lastName: 'Ruiz' });

    expect(await phone.openContact(contactId)).toMatchObject({ isDownloaded: true });
  });
});

describe("the server's search matches", () => {
  test('are merged with the cached ones', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    const uncachedContact = tenant.addContact({ firstName: 'Berta' });

    await downloadContactMatches(phone.session, 'ruiz');

    expect(await phone.searchContacts('ruiz')).toEqual([contact, uncachedContact]);
  });

  test('are requested for at most 254 characters of a pasted query', async () => {
    const { phone } = await startPhoneOnFakeBackend();

    await downloadContactMatches(phone.session, `${'a'.repeat(253)}🎉`);

    expect(phone.network.getRequests('GET /contacts')).toMatchObject([
      { query: { q: 'a'.repeat(253) } },
    ]);
  });
});
