import { undoCheckIn } from '../../src/Sync/events/check-in';
import { freezeTimers, scanCode, startServerPhonesAtEvent } from './event-phones';

const MINUTE_MS = 60_000;

beforeEach(freezeTimers);

describe('two online phones that scan one ticket together', () => {
  async function scanTogether() {
    const setup = await startServerPhonesAtEvent([{ qrCode: 'A' }]);
    const phones = [setup.phone, setup.otherPhone];
    const results = await Promise.all(phones.map(phone => scanCode(phone, setup.event, 'A')));
    return { ...setup, phones, results };
  }

  test('admit it once', async () => {
    const { results } = await scanTogether();

    expect(results.map(result => result.kind).sort()).toEqual(['admitted', 'refused']);
  });

  test('give the refused phone the staff user and time', async () => {
    const { results, fetchRegistrations } = await scanTogether();

    const [{ checkedInAt, checkedInByName }] = await fetchRegistrations();
    const refusal = results.find(result => result.kind === 'refused');
    expect(refusal.attendee).toMatchObject({ status: 'checked_in', checkedInAt, checkedInByName });
  });

  test('leave no notice, because the refusal was the result', async () => {
    const { phones } = await scanTogether();

    for (const phone of phones) {
      await phone.syncNow();
      expect(await phone.readNotices()).toEqual([]);
    }
  });
});

describe('the later upload of two offline scans of one ticket', () => {
  async function uploadFirstScan() {
    const setup = await startServerPhonesAtEvent([{ qrCode: 'A' }]);
    const { phone, otherPhone, event } = setup;
    phone.network.setCondition('offline');
    otherPhone.network.setCondition('offline');
    const { attendee } = await scanCode(phone, event, 'A');
    await scanCode(otherPhone, event, 'A');
    await otherPhone.reconnectNetwork();
    return { ...setup, attendee };
  }

  test('leaves the record unchanged', async () => {
    const { phone, fetchRegistrations } = await uploadFirstScan();
    const expectedRegistrations = await fetchRegistrations();

    await phone.reconnectNetwork();

    expect(await phone.readPendingActions()).toEqual([]);
    expect(await fetchRegistrations()).toEqual(expectedRegistrations);
  });

  test('leaves a notice on its phone', async () => {
    const { phone } = await uploadFirstScan();

    await phone.reconnectNetwork();

    expect(await phone.readNotices()).toMatchObject([
      { code: 'already_checked_in', registration: { checkedInByName: 'Chris Wu' } },
    ]);
  });

  test("keeps the colleague's check-in when it was undone offline", async () => {
    const { phone, attendee, fetchRegistrations } = await uploadFirstScan();
    await undoCheckIn(phone.session, attendee);

    await phone.reconnectNetwork();

    expect(await phone.readPendingActions()).toEqual([]);
    expect(await fetchRegistrations()).toMatchObject([
      { status: 'checked_in', checkedInByName: 'Chris Wu' },
    ]);
  });
});

test.each([0, 180, -180])(
  'a scan uploaded 78 minutes later keeps its time when the phone clock is off by %i minutes',
  async clockErrorMinutes => {
    const { phone, event, fetchRegistrations } = await startServerPhonesAtEvent([{ qrCode: 'A' }]);
    phone.network.setCondition('offline');
    jest.setSystemTime(Date.now() + clockErrorMinutes * MINUTE_MS);
    await scanCode(phone, event, 'A');

    await jest.advanceTimersByTimeAsync(78 * MINUTE_MS);
    await phone.reconnectNetwork();

    const [{ checkedInAt, updatedAt: uploadedAt }] = await fetchRegistrations();
    expect(Date.parse(uploadedAt) - Date.parse(checkedInAt)).toBe(78 * MINUTE_MS);
  },
);
