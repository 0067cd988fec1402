import { downloadRegistrations } from '../../src/Sync/event-downloads';
import {
  CHECK_IN_ROUTE,
  freezeTimers,
  getValueAfter,
  scanCode,
  startPhoneAtEvent,
} from './event-phones';

const TICKETS = [{ qrCode: 'A' }, { qrCode: 'B' }, { qrCode: 'C' }];
const ADMITTED = { kind: 'admitted' };

beforeEach(freezeTimers);

test('a scan does not wait while the scans of an outage are uploading', async () => {
  const { phone, event, registrations } = await startPhoneAtEvent(TICKETS);
  phone.network.setCondition('offline');
  await scanCode(phone, event, 'A');
  await scanCode(phone, event, 'B');
  phone.network.holdNextResponse(`POST /registrations/${registrations[1].id}/check-in`);
  phone.network.setCondition('online');
  await jest.advanceTimersByTimeAsync(0);

  expect(await getValueAfter(scanCode(phone, event, 'C'), 0)).toMatchObject(ADMITTED);
});

test.each([
  'hang-request',
  { status: 503, body: { code: 'database_unavailable', message: 'The tenant lock timed out' } },
])('a scan does not wait behind a check-in that got %j, although polls succeed', async fault => {
  const { phone, event } = await startPhoneAtEvent(TICKETS);
  phone.network.injectFault(CHECK_IN_ROUTE, fault, Infinity);
  await getValueAfter(scanCode(phone, event, 'A'), 1000);

  await downloadRegistrations(phone.session, event.id);

  expect(await getValueAfter(scanCode(phone, event, 'B'), 0)).toMatchObject(ADMITTED);
});

test('the server decides a scan that follows a flagged check-in', async () => {
  const { phone, event, tenant, registrations } = await startPhoneAtEvent(TICKETS);
  phone.network.injectFault(CHECK_IN_ROUTE, { status: 500 }, 5);
  await getValueAfter(scanCode(phone, event, 'A'), 60_000);
  tenant.updateRegistration(registrations[1].id, { status: 'checked_in' });

  expect(await scanCode(phone, event, 'B')).toMatchObject({ kind: 'refused' });
});

test('an unknown code does not wait for a refresh after a scan has missed its deadline', async () => {
  const { phone, event } = await startPhoneAtEvent(TICKETS);
  phone.network.setCondition('hanging');
  await getValueAfter(scanCode(phone, event, 'A'), 1000);

  expect(await getValueAfter(scanCode(phone, event, 'X'), 0)).toMatchObject({
    kind: 'unknownCode',
  });
});
