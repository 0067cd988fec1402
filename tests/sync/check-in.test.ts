import { checkInById, undoCheckIn } from '../../src/Sync/events/check-in';
import { createTestTenant } from '../support/fake-tenant';
import {
  CHECK_IN_ROUTE,
  freezeTimers,
  getValueAfter,
  readCounts,
  scanCode,
  startPhoneAtEvent,
} from './event-phones';

const FEED_ROUTE = /^GET .*registrations$/;
const ADMITTED = { kind: 'admitted' };

beforeEach(freezeTimers);

describe('a code in the cache', () => {
  test('checks the registration in on the server', async () => {
    const { phone, event, backend } = await startPhoneAtEvent([{ qrCode: 'A' }]);

    expect(await scanCode(phone, event, 'A')).toMatchObject(ADMITTED);
    expect(backend.records.registrations[0].status).toBe('checked_in');
  });

  test.each(['checked_in', 'cancelled', 'pending_payment'])(
    'is refused in status %s, and nothing is stored',
    async status => {
      const { phone, event } = await startPhoneAtEvent([{ qrCode: 'A', status }]);
      phone.network.setCondition('offline');

      expect(await scanCode(phone, event, 'A')).toMatchObject({
        kind: 'refused',
        attendee: { status },
      });
      expect(await phone.readPendingActions()).toEqual([]);
    },
  );

  test('is refused when its check-in is still queued', async () => {
    const { phone, event } = await startPhoneAtEvent([{ qrCode: 'A' }]);
    phone.network.setCondition('offline');
    await scanCode(phone, event, 'A');

    expect(await scanCode(phone, event, 'A')).toMatchObject({
      kind: 'refused',
      attendee: { checkedInByName: 'Dana Whitfield', checkedInAt: new Date().toISOString() },
    });
  });

  test.each([
    ['aB+c/d==', 'aB c/d=='],
    ['https://tickets.example/t?id=7&k=a%20b', 'https://tickets.example/t?id=7&k=a b'],
    ['123456789012345678901', '123456789012345678902'],
    ['007', '7'],
  ])('matches %s as text, and not %s', async (qrCode, similarCode) => {
    const { phone, event } = await startPhoneAtEvent([{ qrCode }]);

    expect(await scanCode(phone, event, similarCode)).toMatchObject({ kind: 'unknownCode' });
    expect(await scanCode(phone, event, qrCode)).toMatchObject(ADMITTED);
  });

  test('matches with a trailing line break', async () => {
    const { phone, event } = await startPhoneAtEvent([{ qrCode: 'A' }]);

    expect(await scanCode(phone, event, 'A\r\n')).toMatchObject(ADMITTED);
  });

  test('is unknown at another event', async () => {
    const tenant = createTestTenant();
    const otherEvent = tenant.addEvent();
    const { phone } = await startPhoneAtEvent([{ qrCode: 'A' }], tenant);

    expect(await scanCode(phone, otherEvent, 'A')).toMatchObject({ kind: 'unknownCode' });
  });

  test('is admitted when the server responds 500', async () => {
    const { phone, event } = await startPhoneAtEvent([{ qrCode: 'A' }]);
    phone.network.injectFault(CHECK_IN_ROUTE, { status: 500 });

    expect(await scanCode(phone, event, 'A')).toMatchObject(ADMITTED);
  });
});

describe('when requests time out', () => {
  async function startHangingPhone() {
    const setup = await startPhoneAtEvent([{ qrCode: 'A' }, { qrCode: 'B' }]);
    setup.phone.network.setCondition('hanging');
    return setup;
  }

  test('the cache decides the first scan after 1 second', async () => {
    const { phone, event } = await startHangingPhone();

    const scan = scanCode(phone, event, 'A');

    expect(await getValueAfter(scan, 999)).toBe('pending');
    expect(await getValueAfter(scan, 1)).toMatchObject(ADMITTED);
  });

  test('the cache decides later scans at once', async () => {
    const { phone, event } = await startHangingPhone();
    await getValueAfter(scanCode(phone, event, 'A'), 1000);

    expect(await getValueAfter(scanCode(phone, event, 'B'), 0)).toMatchObject(ADMITTED);
  });

  test('the server decides again after a request succeeds', async () => {
    const { phone, event, tenant, registrations } = await startHangingPhone();
    await getValueAfter(scanCode(phone, event, 'A'), 1000);
    phone.network.setCondition('online');
    await phone.syncNow();
    tenant.updateRegistration(registrations[1].id, { status: 'checked_in' });

    expect(await scanCode(phone, event, 'B')).toMatchObject({ kind: 'refused' });
  });

  test('a check-in survives the app being killed during the wait', async () => {
    const { phone, event, backend } = await startHangingPhone();
    await getValueAfter(scanCode(phone, event, 'A'), 500);

    await phone.restartApp();
    phone.network.setCondition('online');
    await phone.syncNow();

    expect(backend.records.registrations[0].status).toBe('checked_in');
  });

  test('a refusal that arrives after the decision becomes a notice', async () => {
    const { phone, event, tenant, registrations } = await startPhoneAtEvent([{ qrCode: 'A' }]);
    tenant.updateRegistration(registrations[0].id, { status: 'checked_in' });
    const releaseResponse = phone.network.holdNextResponse(CHECK_IN_ROUTE);
    await getValueAfter(scanCode(phone, event, 'A'), 1000);

    releaseResponse();
    await phone.syncNow();

    expect(await phone.readNotices()).toMatchObject([{ code: 'already_checked_in' }]);
  });
});

describe('a code missing from the cache', () => {
  test('is admitted after a refresh finds it', async () => {
    const { phone, event, tenant } = await startPhoneAtEvent([]);
    tenant.addRegistration({ eventId: event.id, qrCode: 'LATE' });

    expect(await scanCode(phone, event, 'LATE')).toMatchObject(ADMITTED);
  });

  test('shares 1 second between the refresh and the check-in', async () => {
    const { phone, event, tenant } = await startPhoneAtEvent([]);
    tenant.addRegistration({ eventId: event.id, qrCode: 'LATE' });
    const releaseRefresh = phone.network.holdNextResponse(FEED_ROUTE);
    phone.network.injectFault(CHECK_IN_ROUTE, 'hang-request');

    const scan = scanCode(phone, event, 'LATE');
    await jest.advanceTimersByTimeAsync(700);
    releaseRefresh();

    expect(await getValueAfter(scan, 300)).toMatchObject(ADMITTED);
  });

  test('is refused after 1 second when the refresh hangs', async () => {
    const { phone, event } = await startPhoneAtEvent([]);
    phone.network.setCondition('hanging');

    expect(await getValueAfter(scanCode(phone, event, 'X'), 1000)).toMatchObject({
      kind: 'unknownCode',
    });
  });

  test('is refused with a current list when online', async () => {
    const { phone, event } = await startPhoneAtEvent([]);

    expect(await scanCode(phone, event, 'X')).toMatchObject({
      kind: 'unknownCode',
      isListStale: false,
    });
  });

  test('is refused with the time of the last download when offline', async () => {
    const { phone, event } = await startPhoneAtEvent([]);
    const listUpdatedAt = new Date().toISOString();
    phone.network.setCondition('offline');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(await scanCode(phone, event, 'X')).toEqual({
      kind: 'unknownCode',
      isListStale: true,
      listUpdatedAt,
    });
  });
});

describe('a registration cancelled while the phone is offline', () => {
  async function uploadLateCheckIn() {
    const setup = await startPhoneAtEvent([{ qrCode: 'A' }]);
    setup.phone.network.setCondition('offline');
    setup.tenant.updateRegistration(setup.registrations[0].id, { status: 'cancelled' });
    await scanCode(setup.phone, setup.event, 'A');
    await setup.phone.reconnectNetwork();
    return setup;
  }

  test('is unchanged by the late upload', async () => {
    const { backend } = await uploadLateCheckIn();

    expect(backend.records.registrations).toMatchObject([{ status: 'cancelled' }]);
  });

  test('leaves a notice', async () => {
    const { phone } = await uploadLateCheckIn();

    expect(await phone.readNotices()).toMatchObject([{ code: 'registration_cancelled' }]);
  });
});

describe('undo', () => {
  async function undoOffline() {
    const setup = await startPhoneAtEvent([{ qrCode: 'A' }]);
    setup.phone.network.setCondition('offline');
    const { attendee } = await scanCode(setup.phone, setup.event, 'A');
    await undoCheckIn(setup.phone.session, attendee);
    return setup;
  }

  test('lowers the count offline', async () => {
    const { phone, event } = await undoOffline();

    expect(await readCounts(phone, event)).toEqual({ checkedInCount: 0, registeredCount: 1 });
  });

  test('reaches the server after its check-in', async () => {
    const { phone, backend } = await undoOffline();

    await phone.reconnectNetwork();

    expect(await phone.readPendingActions()).toEqual([]);
    expect(backend.records.registrations[0].status).toBe('registered');
  });

  test('allows another check-in of the same ticket', async () => {
    const { phone, event, backend } = await undoOffline();

    const { attendee } = await scanCode(phone, event, 'A');
    await phone.reconnectNetwork();

    expect(backend.records.registrations[0].checkInId).toBe(attendee.checkInId);
  });
});

describe('membership alerts', () => {
  async function getAlerts(personFields, organizationFields) {
    const tenant = createTestTenant();
    const organization = tenant.addContact({
      firstName: '',
      lastName: 'Acme Tool',
      ...organizationFields,
    });
    const person = tenant.addContact({ organizationContactId: organization.id, ...personFields });
    const { phone, registrations } = await startPhoneAtEvent([{ contactId: person.id }], tenant);
    const { alerts } = await checkInById(phone.session, registrations[0].id);
    return { alerts, person, organization };
  }

  test('are absent for active members without a balance', async () => {
    const { alerts } = await getAlerts(
      { membershipStatus: 'active' },
      { membershipStatus: 'active' },
    );

    expect(alerts).toEqual([]);
  });

  test('report a lapsed attendee', async () => {
    const { alerts, person } = await getAlerts({ membershipStatus: 'lapsed' }, {});

    expect(alerts).toMatchObject([{ contactId: person.id, isLapsed: true }]);
  });

  test('report each balance of the attendee and the organization', async () => {
    const { alerts } = await getAlerts({ balanceCents: 2500 }, { balanceCents: 35_000 });

    expect(alerts).toMatchObject([
      { organizationName: null, balanceCents: 2500 },
      { organizationName: 'Acme Tool', balanceCents: 35_000 },
    ]);
  });

  test('report a shared lapse once, on the record that has the balance', async () => {
    const { alerts, organization } = await getAlerts(
      { membershipStatus: 'lapsed' },
      { membershipStatus: 'lapsed', balanceCents: 35_000 },
    );

    expect(alerts).toMatchObject([{ contactId: organization.id, isLapsed: true }]);
  });
});
