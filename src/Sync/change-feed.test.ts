import { startPhoneOnFakeBackend } from '../../tests/sync/simulated-phone';
import { selectRecords } from '../Storage/cached-records';
import { downloadRegistrations } from './event-downloads';

jest.useFakeTimers();

test('a slow page does not restore the cursor of registrations that were deleted meanwhile', async () => {
  const { phone, tenant } = await startPhoneOnFakeBackend();
  const eventId = tenant.addEvent().id;
  tenant.addRegistration({ eventId });
  await phone.syncNow();
  const releaseResponse = phone.network.holdNextResponse(/registrations$/);
  const slowPoll = downloadRegistrations(phone.session, eventId);
  phone.network.injectFault('GET /events', { status: 200, body: { items: [] } });
  await phone.syncNow();
  releaseResponse();
  await slowPoll;

  await phone.syncNow();

  expect(await selectRecords(phone.session.database, 'registrations')).toHaveLength(1);
});
