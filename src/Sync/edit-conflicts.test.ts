import { startPhoneWithContact } from '../../tests/sync/simulated-phone';

jest.useFakeTimers();

async function startOfflinePhoneWithContact() {
  const context = await startPhoneWithContact({ company: 'Original Co', phone: '555-010-0000' });
  context.phone.network.setCondition('offline');
  return context;
}

/** The user and a colleague both change the company, along with `localValues` and `serverValues`. */
async function startPhoneWithConflict(localValues = {}, serverValues = {}) {
  const context = await startOfflinePhoneWithContact();
  const { phone, tenant, contact } = context;
  await phone.editContact(contact.id, { company: 'Local Co', ...localValues });
  tenant.updateContact(contact.id, {
    company: 'Server Co',
    updatedByName: 'Chris Wu',
    ...serverValues,
  });
  await phone.reconnectNetwork();
  const [action] = await phone.readPendingActions();
  return { ...context, action };
}

describe('without a prompt', () => {
  test('an edit sends only the changed fields, with the loaded updatedAt', async () => {
    const { phone, contact } = await startOfflinePhoneWithContact();

    await phone.editContact(contact.id, { ...contact, company: 'Local Co' });
    await phone.reconnectNetwork();

    expect(phone.network.getRequests(/^PATCH/).at(-1).body).toEqual({
      company: 'Local Co',
      updatedAt: contact.updatedAt,
    });
  });

  test('an edit that changes nothing is not queued', async () => {
    const { phone, contact } = await startOfflinePhoneWithContact();

    await phone.editContact(contact.id, { company: ' Original Co ', email: '' });

    expect(await phone.readPendingActions()).toEqual([]);
  });

  test('a cleared field becomes null', async () => {
    const { phone, tenant, contact } = await startOfflinePhoneWithContact();

    await phone.editContact(contact.id, { phone: '' });
    await phone.reconnectNetwork();

    expect(tenant.records.contacts).toMatchObject([{ phone: null }]);
  });

  test('two offline edits to different fields both apply', async () => {
    const { phone, tenant, contact } = await startOfflinePhoneWithContact();
    await phone.editContact(contact.id, { company: 'Local Co' });
    await phone.editContact(contact.id, { phone: '555-010-1111' });

    await phone.reconnectNetwork();

    expect(tenant.records.contacts).toMatchObject([{ company: 'Local Co', phone: '555-010-1111' }]);
  });

  test('two offline edits to one field end with the second value', async () => {
    const { phone, tenant, contact } = await startOfflinePhoneWithContact();
    await phone.editContact(contact.id, { company: 'First Co' });
    await phone.editContact(contact.id, { company: 'Second Co' });

    await phone.reconnectNetwork();

    expect(tenant.records.contacts).toMatchObject([{ company: 'Second Co' }]);
  });

  test("an edit merges with a colleague's change to another field", async () => {
    const { phone, tenant, contact } = await startOfflinePhoneWithContact();
    await phone.editContact(contact.id, { company: 'Local Co' });
    tenant.updateContact(contact.id, { phone: '555-010-2222' });

    await phone.reconnectNetwork();

    expect(tenant.records.contacts).toMatchObject([{ company: 'Local Co', phone: '555-010-2222' }]);
  });

  test('a colleague who entered the same value causes no conflict', async () => {
    const { phone } = await startPhoneWithConflict({}, { company: 'Local Co' });

    expect(await phone.readPendingActions()).toEqual([]);
  });

  test("replaying an edit whose response was lost keeps a colleague's later value", async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    phone.network.injectFault(/^PATCH/, 'lose-response');
    await phone.editContact(contact.id, { company: 'Local Co' });
    await jest.advanceTimersByTimeAsync(0);
    tenant.updateContact(contact.id, { company: 'Server Co' });

    await phone.syncNow();

    expect(await phone.readContact(contact.id)).toMatchObject({ company: 'Server Co' });
  });
});

describe('when a colleague changed the same field', () => {
  test('the action holds both values', async () => {
    const { action } = await startPhoneWithConflict();

    expect(action).toMatchObject({
      status: 'conflict',
      conflicts: [
        {
          field: 'company',
          localValue: 'Local Co',
          serverValue: 'Server Co',
          changedByName: 'Chris Wu',
        },
      ],
    });
  });

  test('the conflict survives a restart', async () => {
    const { phone, action } = await startPhoneWithConflict();

    await phone.restartApp();
    await phone.waitForSync();

    expect(await phone.readPendingActions()).toEqual([action]);
  });

  test.each([
    ['local', 'Local Co'],
    ['server', 'Server Co'],
  ])('choosing the %s value leaves it on the server and the phone', async (choice, company) => {
    const { phone, tenant, contact, action } = await startPhoneWithConflict();

    await phone.resolveConflict(action.id, 'company', choice);
    await jest.advanceTimersByTimeAsync(0);

    expect(tenant.records.contacts).toMatchObject([{ company }]);
    expect(await phone.readContact(contact.id)).toMatchObject({ company });
  });

  test("choosing the server value still applies the edit's other fields", async () => {
    const { phone, tenant, action } = await startPhoneWithConflict({ phone: '555-010-1111' });

    await phone.resolveConflict(action.id, 'company', 'server');
    await jest.advanceTimersByTimeAsync(0);

    expect(tenant.records.contacts).toMatchObject([
      { company: 'Server Co', phone: '555-010-1111' },
    ]);
  });

  test('the edit waits until every conflicting field is decided', async () => {
    const { phone, action } = await startPhoneWithConflict(
      { phone: '555-010-1111' },
      { phone: null },
    );

    await phone.resolveConflict(action.id, 'company', 'local');
    await jest.advanceTimersByTimeAsync(0);

    expect(await phone.readPendingActions()).toMatchObject([{ conflicts: [{ field: 'phone' }] }]);
  });

  test('a further change made during the prompt is a new conflict', async () => {
    const { phone, tenant, contact, action } = await startPhoneWithConflict();
    tenant.updateContact(contact.id, { company: 'Third Co' });

    await phone.resolveConflict(action.id, 'company', 'local');
    await jest.advanceTimersByTimeAsync(0);

    expect(await phone.readPendingActions()).toMatchObject([
      { conflicts: [{ serverValue: 'Third Co' }] },
    ]);
  });

  test("an edit made while the colleague's value was hidden does not overwrite it", async () => {
    const { phone, tenant, contact, action } = await startPhoneWithConflict();
    await phone.editContact(contact.id, { company: 'Local Company' });

    await phone.resolveConflict(action.id, 'company', 'server');
    await jest.advanceTimersByTimeAsync(0);

    expect(tenant.records.contacts).toMatchObject([{ company: 'Server Co' }]);
  });
});
