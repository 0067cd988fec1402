import { buildEventWalkUp, startPhoneAtEvent } from '../../tests/sync/event-phones';
import { buildCheckIn } from './action-builders';

jest.useFakeTimers();

async function startPhoneWithOfflineCheckIn() {
  const { phone, tenant, registrations } = await startPhoneAtEvent([{}]);
  const [registration] = registrations;
  phone.network.setCondition('offline');
  await phone.session.queue.enqueue(buildCheckIn(registration));
  return { phone, tenant, registration };
}

test('a check-in whose response was lost does not conflict with itself', async () => {
  const { phone } = await startPhoneWithOfflineCheckIn();
  phone.network.injectFault(/check-in$/, 'lose-response');

  await phone.reconnectNetwork();
  await phone.syncNow();

  expect(await phone.readPendingActions()).toEqual([]);
  expect(await phone.readNotices()).toEqual([]);
});

test.each([
  ['checked_in', 'already_checked_in'],
  ['cancelled', 'registration_cancelled'],
])('a 409 for a %s registration replaces the check-in with a notice', async (status, code) => {
  const { phone, tenant, registration } = await startPhoneWithOfflineCheckIn();
  tenant.updateRegistration(registration.id, { status });

  await phone.reconnectNetwork();

  expect(await phone.readPendingActions()).toEqual([]);
  expect(await phone.readNotices()).toMatchObject([
    { code, registration: { id: registration.id } },
  ]);
});

test("a 409 without the API's error body does not clear a check-in", async () => {
  const { phone } = await startPhoneWithOfflineCheckIn();
  phone.network.injectFault(/check-in$/, { status: 409, body: '<html>Proxy</html>' }, Infinity);

  await phone.reconnectNetwork();

  expect(await phone.readPendingActions()).toMatchObject([{ kind: 'checkIn' }]);
});

test('a free walk-up whose ticket was priced before the upload leaves a notice', async () => {
  const { phone, event } = await startPhoneAtEvent([]);
  phone.network.setCondition('offline');
  await phone.session.queue.enqueue(buildEventWalkUp(event));
  event.ticketTypes[0].priceCents = 2500;

  await phone.reconnectNetwork();

  expect(await phone.readNotices()).toMatchObject([{ code: 'payment_required' }]);
});
