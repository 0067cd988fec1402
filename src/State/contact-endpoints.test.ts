import { createTestTenant } from '../../tests/support/fake-tenant';
import { startPhoneOnFakeBackend, startPhoneWithContact } from '../../tests/sync/simulated-phone';
import { contactApi, duplicateApi } from './contact-endpoints';
import { downloadApi } from './download-endpoints';

const { getContactRecord, getRecentContacts, recordContactView, searchContacts } =
  contactApi.endpoints;

jest.useFakeTimers();

/** Every contact has the same name, so only the id separates the pages. */
async function startPhoneWithContacts(contactCount) {
  const tenant = createTestTenant();
  const contactIds = Array.from({ length: contactCount }, () => tenant.addContact().id);
  return { ...(await startPhoneOnFakeBackend(tenant)), contactIds };
}

describe('searchContacts', () => {
  test('loads one page of a long list', async () => {
    const { phone } = await startPhoneWithContacts(120);

    expect(await phone.searchContacts('')).toHaveLength(50);
  });

  test('returns each contact once across its pages', async () => {
    const { phone, contactIds } = await startPhoneWithContacts(120);

    await phone.store.dispatch(searchContacts.initiate(''));
    await phone.store.dispatch(searchContacts.initiate('', { direction: 'forward' }));
    await phone.store.dispatch(searchContacts.initiate('', { direction: 'forward' }));

    const { data, hasNextPage } = searchContacts.select('')(phone.state);
    expect(data.pages.flat().map(contact => contact.id)).toEqual(contactIds.sort());
    expect(hasNextPage).toBe(false);
  });

  test('refreshes after a download', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    await phone.store.dispatch(searchContacts.initiate(''));
    const contact = tenant.addContact();

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(searchContacts.select('')(phone.state).data.pages).toEqual([[contact]]);
  });

  test('is not read again after a download that changed nothing', async () => {
    const { phone } = await startPhoneWithContact();
    const { requestId } = await phone.store.dispatch(searchContacts.initiate('ruiz'));

    await phone.store.dispatch(downloadApi.endpoints.downloadContactMatches.initiate('ruiz'));
    await jest.advanceTimersByTimeAsync(0);

    expect(searchContacts.select('ruiz')(phone.state).requestId).toBe(requestId);
  });
});

describe('getContactRecord', () => {
  test('lists notes newest first', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    tenant.addNote({
      contactId: contact.id,
      body: 'Second',
      createdAt: '2020-02-01T00:00:00.000Z',
    });
    tenant.addNote({ contactId: contact.id, body: 'First', createdAt: '2020-01-01T00:00:00.000Z' });
    await phone.openContact(contact.id);
    phone.network.setCondition('offline');
    await phone.addNote(contact.id, 'Third');

    const { notes } = await phone.readContactRecord(contact.id);

    expect(notes.map(note => note.body)).toEqual(['Third', 'Second', 'First']);
  });

  test('lists only open invoices', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    for (const status of ['open', 'paid', 'void']) {
      tenant.addInvoice({ contactId: contact.id, status });
    }

    expect(await phone.openContact(contact.id)).toMatchObject({ invoices: [{ status: 'open' }] });
  });

  test('shows a new note while a download hangs', async () => {
    const { phone, contact } = await startPhoneWithContact();
    await phone.store.dispatch(getContactRecord.initiate(contact.id));
    phone.network.setCondition('hanging');
    void phone.store.dispatch(downloadApi.endpoints.downloadContactRecord.initiate(contact.id));

    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(0);

    expect(getContactRecord.select(contact.id)(phone.state).data.notes).toHaveLength(1);
  });

  test('shows an edit that was stored during its first read', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.setCondition('offline');
    const edit = { original: contact, values: { company: 'Bright Bakery' } };

    void phone.store.dispatch(getContactRecord.initiate(contact.id));
    await phone.store.dispatch(contactApi.endpoints.editContact.initiate(edit));
    await jest.advanceTimersByTimeAsync(0);

    expect(getContactRecord.select(contact.id)(phone.state).data.contact).toMatchObject(
      edit.values,
    );
  });
});

describe('findDuplicateContact', () => {
  const email = 'ana@brightbakery.example';

  function findDuplicate(phone) {
    const { initiate } = duplicateApi.endpoints.findDuplicateContact;
    return phone.store.dispatch(initiate({ email })).unwrap();
  }

  test('finds a contact that a colleague created after the last sync', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    const contact = tenant.addContact({ email });

    expect(await findDuplicate(phone)).toEqual(contact);
  });

  test('answers from the cache after 1 second when the server hangs', async () => {
    const { phone, contact } = await startPhoneWithContact({ email });
    phone.network.setCondition('hanging');

    const duplicate = findDuplicate(phone);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await duplicate).toEqual(contact);
  });
});

test('getRecentContacts returns the last five distinct contacts, most recent first', async () => {
  const { phone, contactIds } = await startPhoneWithContacts(6);
  for (const index of [0, 1, 2, 3, 4, 5, 3]) {
    await phone.store.dispatch(recordContactView.initiate(contactIds[index]));
  }

  const contacts = await phone.store.dispatch(getRecentContacts.initiate()).unwrap();

  expect(contacts.map(contact => contactIds.indexOf(contact.id))).toEqual([3, 5, 4, 2, 1]);
});
