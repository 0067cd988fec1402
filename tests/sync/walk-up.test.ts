import { createTransaction } from '../../src/Api/generated';
import { storeRecords } from '../../src/Sync/cache-updates';
import { getWalkUpResult, undoCheckIn } from '../../src/Sync/events/check-in';
import { registerWalkUp } from '../../src/Sync/events/walk-up';
import {
  buildEventWalkUp,
  freezeTimers,
  readAttendeePage,
  readCounts,
  startServerPhonesAtEvent,
} from './event-phones';

beforeEach(freezeTimers);

/** Starts a phone at an event whose only ticket costs `priceCents`, and builds a walk-up for it. */
async function prepareWalkUp(priceCents) {
  const setup = await startServerPhonesAtEvent([], { ticketTypes: [{ priceCents }] });
  const action = buildEventWalkUp(setup.event);
  const { registrationId } = action.payload;
  return { ...setup, registrationId, request: { action, priceCents } };
}

describe('a free walk-up registered offline', () => {
  async function registerOffline() {
    const setup = await prepareWalkUp(0);
    setup.phone.network.setCondition('offline');
    await registerWalkUp(setup.phone.session, setup.request);
    return setup;
  }

  test('is counted at once', async () => {
    const { phone, event } = await registerOffline();

    expect(await readCounts(phone, event)).toEqual({ checkedInCount: 1, registeredCount: 1 });
  });

  test('is found by search', async () => {
    const { phone, event } = await registerOffline();

    expect(await readAttendeePage(phone, event, 'law')).toMatchObject([{ name: 'Nora Bailey' }]);
  });

  test('is checked in on the server after reconnecting', async () => {
    const { phone, fetchRegistrations } = await registerOffline();

    await phone.reconnectNetwork();

    expect(await fetchRegistrations()).toMatchObject([
      { name: 'Nora Bailey', email: null, status: 'checked_in', walkUp: true },
    ]);
  });

  test('can be undone before it syncs', async () => {
    const { phone, registrationId, fetchRegistrations } = await registerOffline();
    const { attendee } = await getWalkUpResult(phone.session, registrationId);

    await undoCheckIn(phone.session, attendee);
    await phone.reconnectNetwork();

    expect(await fetchRegistrations()).toMatchObject([{ status: 'registered' }]);
  });
});

describe('a priced walk-up', () => {
  async function registerAndPay() {
    const { phone, tenant, request, registrationId } = await prepareWalkUp(2500);
    await registerWalkUp(phone.session, request);
    const body = { method: 'cash', amountCents: 2500, registrationId };
    const { data: transaction } = await createTransaction({ client: tenant.client, body });
    return { phone, registrationId, transaction };
  }

  test('is not counted while unpaid', async () => {
    const { phone, event, request } = await prepareWalkUp(2500);

    expect(await registerWalkUp(phone.session, request)).toBe('pending_payment');
    expect(await readCounts(phone, event)).toEqual({ checkedInCount: 0, registeredCount: 0 });
  });

  test('is never queued', async () => {
    const { phone, request } = await prepareWalkUp(2500);
    phone.network.setCondition('offline');

    await expect(registerWalkUp(phone.session, request)).rejects.toThrow('Network Error');
    expect(await phone.readPendingActions()).toEqual([]);
  });

  test('is registered once when retried after a lost response', async () => {
    const { phone, request, fetchRegistrations } = await prepareWalkUp(2500);
    phone.network.injectFault(/walk-ups$/, 'lose-response');
    await Promise.allSettled([registerWalkUp(phone.session, request)]);

    await registerWalkUp(phone.session, request);

    expect(await fetchRegistrations()).toHaveLength(1);
  });

  test('is admitted by its payment', async () => {
    const { phone, registrationId } = await registerAndPay();

    expect(await getWalkUpResult(phone.session, registrationId)).toMatchObject({
      kind: 'admitted',
      attendee: { status: 'checked_in' },
    });
  });

  test('is admitted when the connection drops right after its payment', async () => {
    const { phone, registrationId, transaction } = await registerAndPay();
    await storeRecords(phone.session, { transactions: [transaction] });
    phone.network.setCondition('offline');

    expect(await getWalkUpResult(phone.session, registrationId)).toMatchObject({
      kind: 'admitted',
    });
  });
});
