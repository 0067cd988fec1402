import { startPhoneOnFakeBackend, startPhoneWithContact } from '../../tests/sync/simulated-phone';
import { discardAction, retryAction } from './action-decisions';

const TEN_MINUTES_MS = 600_000;
const SERVER_ERROR = { status: 500, body: { code: 'internal_error', message: 'Internal error' } };

jest.useFakeTimers();

async function startPhoneWithFlaggedNote(response = SERVER_ERROR) {
  const context = await startPhoneWithContact();
  const { phone, contact } = context;
  phone.network.injectFault('POST /notes', response, 5);
  await phone.addNote(contact.id, 'Renewing in May');
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  const [action] = await phone.readPendingActions();
  return { ...context, action };
}

async function startPhoneWithFlaggedContact() {
  const context = await startPhoneOnFakeBackend();
  const { phone } = context;
  phone.network.injectFault('POST /contacts', SERVER_ERROR, 5);
  const contactId = await phone.createContact({ lastName: 'Ruiz' });
  await phone.addNote(contactId, 'Met at the expo');
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  const [action] = await phone.readPendingActions();
  return { ...context, action };
}

describe('error responses', () => {
  test('four do not flag an action', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    phone.network.injectFault('POST /notes', SERVER_ERROR, 4);

    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(tenant.records.notes).toHaveLength(1);
  });

  test('five flag it, and it keeps its content', async () => {
    const { action } = await startPhoneWithFlaggedNote();

    expect(action).toMatchObject({
      status: 'flagged',
      title: 'Note on Ana Ruiz',
      content: 'Renewing in May',
    });
  });

  test.each([
    [500, 'internal_error', 'The server had a problem saving it.'],
    [404, 'not_found', "The server couldn't find the record it belongs to."],
    [400, 'validation_failed', "The server didn't accept it (body: Too long)."],
  ])('status %i has its own reason', async (status, code, expectedReason) => {
    const body = { code, message: 'body: Too long' };

    const { action } = await startPhoneWithFlaggedNote({ status, body });

    expect(action.reason).toBe(expectedReason);
  });

  test('storing other actions does not use up the attempts of a failing one', async () => {
    const { phone, contact } = await startPhoneWithContact();
    phone.network.injectFault('POST /notes', SERVER_ERROR, Infinity);
    await phone.addNote(contact.id, 'Renewing in May');

    await phone.createTask({ title: 'Send the packet' });
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.network.getRequests('POST /notes')).toHaveLength(1);
  });
});

describe('a flagged action', () => {
  test('is not sent again after a restart', async () => {
    const { phone } = await startPhoneWithFlaggedNote();

    await phone.restartApp();
    await phone.waitForSync();

    expect(phone.network.getRequests('POST /notes')).toHaveLength(5);
  });

  test('is sent by Retry', async () => {
    const { phone, tenant, action } = await startPhoneWithFlaggedNote();

    await retryAction(phone.session, action.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(tenant.records.notes).toMatchObject([{ body: 'Renewing in May' }]);
  });

  test('is removed from the record by Discard', async () => {
    const { phone, contact, action } = await startPhoneWithFlaggedNote();

    await discardAction(phone.session, action.id);

    expect(await phone.readContactRecord(contact.id)).toMatchObject({ notes: [] });
  });

  test('cannot be discarded once Retry has resent it', async () => {
    const { phone, action } = await startPhoneWithFlaggedNote();
    phone.network.setCondition('hanging');
    await retryAction(phone.session, action.id);

    await discardAction(phone.session, action.id);

    expect(await phone.readPendingActions()).toMatchObject([{ status: 'waiting' }]);
  });
});

describe('dependencies', () => {
  test('a failing action does not delay an action on another record', async () => {
    const { phone, tenant, contact } = await startPhoneWithContact();
    phone.network.injectFault(/^PATCH \/contacts/, SERVER_ERROR, Infinity);

    await phone.editContact(contact.id, { company: 'Bright Bakery' });
    await phone.addNote(contact.id, 'Renewing in May');
    await jest.advanceTimersByTimeAsync(0);

    expect(tenant.records.notes).toHaveLength(1);
  });

  test('a flagged note does not delay another note on the same contact', async () => {
    const { phone, tenant, contact } = await startPhoneWithFlaggedNote();

    await phone.addNote(contact.id, 'Called again');
    await jest.advanceTimersByTimeAsync(0);

    expect(tenant.records.notes).toMatchObject([{ body: 'Called again' }]);
  });

  test('a task update waits for the failing update before it', async () => {
    const { phone, tenant } = await startPhoneOnFakeBackend();
    const task = tenant.addTask();
    phone.network.injectFault(/^PATCH \/tasks/, SERVER_ERROR, 1);

    await phone.updateTask(task.id, { title: 'First title' });
    await phone.updateTask(task.id, { title: 'Second title' });
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    expect(tenant.records.tasks).toMatchObject([{ title: 'Second title' }]);
  });

  test('a note waits for the flagged creation of its contact', async () => {
    const { phone } = await startPhoneWithFlaggedContact();

    expect(phone.network.getRequests('POST /notes')).toEqual([]);
  });

  test('retrying the creation also sends the note', async () => {
    const { phone, tenant, action } = await startPhoneWithFlaggedContact();

    await retryAction(phone.session, action.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(tenant.records.notes).toMatchObject([{ body: 'Met at the expo' }]);
  });

  test('the flagged creation reports how many actions depend on it', async () => {
    const { action } = await startPhoneWithFlaggedContact();

    expect(action.dependentCount).toBe(1);
  });

  test('discarding the creation discards only the actions that depend on it', async () => {
    const { phone, action } = await startPhoneWithFlaggedContact();
    phone.network.setCondition('offline');
    await phone.createTask({ title: 'Order name tags' });

    await discardAction(phone.session, action.id);

    expect(await phone.readPendingActions()).toMatchObject([
      { title: 'New task: Order name tags' },
    ]);
  });
});
