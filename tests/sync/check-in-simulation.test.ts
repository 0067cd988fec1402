import { listEvents } from '../../src/Api/generated';
import { downloadApi } from '../../src/State/download-endpoints';
import { readCounts, scanCode, startServerPhonesAtEvent } from './event-phones';
import { READ_ONCE } from './simulated-phone';

const ATTENDEE_COUNT = 400;
const CODES = Array.from({ length: ATTENDEE_COUNT }, (_, index) => `TICKET-${index}`);
/** Every fifth ticket is also scanned by the next phone. */
const OVERLAP_INTERVAL = 5;
const SCANS_PER_POLL = 10;

/** Scans `codes` on all phones at once. Returns each admission with the phone that showed it. */
async function scanConcurrently(phones, event, codes) {
  const admissionsByPhone = phones.map(async (phone, phoneIndex) => {
    const phoneCodes = codes.filter(
      (_, index) =>
        index % phones.length === phoneIndex ||
        (index % OVERLAP_INTERVAL === 0 && (index + 1) % phones.length === phoneIndex),
    );
    const admissions = [];
    for (const [scanIndex, code] of phoneCodes.entries()) {
      if (scanIndex % SCANS_PER_POLL === 0) {
        phone.store.dispatch(
          downloadApi.endpoints.downloadRegistrations.initiate(event.id, READ_ONCE),
        );
      }
      const { kind, attendee } = await scanCode(phone, event, code);
      if (kind === 'admitted') {
        admissions.push({ phone, attendee });
      }
    }
    return admissions;
  });
  return (await Promise.all(admissionsByPhone)).flat();
}

test('three phones check in 400 attendees through overlapping scans and an outage', async () => {
  const setup = await startServerPhonesAtEvent(CODES.map(qrCode => ({ qrCode })));
  const { tenant, event } = setup;
  const phones = [setup.phone, setup.otherPhone, await setup.startColleaguePhone('Lee Park')];

  const admissions = await scanConcurrently(phones, event, CODES.slice(0, 150));

  phones[0].network.setCondition('offline');
  phones[1].network.setCondition('hanging');
  phones[2].network.setCondition('captive-portal');
  admissions.push(...(await scanConcurrently(phones, event, CODES.slice(150, 300))));

  // Scanning continues while the queues replay, and some of the responses are lost.
  for (const phone of phones) {
    phone.network.injectFault(/^POST .*check-in$/, 'lose-response', 3);
    phone.network.setCondition('online');
  }
  admissions.push(...(await scanConcurrently(phones, event, CODES.slice(300))));
  for (const phone of phones) {
    while ((await phone.readPendingActions()).length > 0) {
      await phone.syncNow();
    }
  }
  await Promise.all(phones.map(phone => phone.syncNow()));

  const storedCheckInIds = (await setup.fetchRegistrations()).map(({ checkInId }) => checkInId);
  const refusedAdmissions = admissions.filter(
    ({ attendee }) => !storedCheckInIds.includes(attendee.checkInId),
  );
  const expectedCounts = { checkedInCount: ATTENDEE_COUNT, registeredCount: ATTENDEE_COUNT };
  expect((await listEvents({ client: tenant.client })).data.items).toMatchObject([expectedCounts]);
  expect(admissions.length - refusedAdmissions.length).toBe(ATTENDEE_COUNT);
  expect(refusedAdmissions.length).toBeGreaterThanOrEqual(150 / OVERLAP_INTERVAL);
  for (const phone of phones) {
    // No scan is lost: an admission that the server did not store has a notice on its phone.
    const noticeIds = (await phone.readNotices()).map(notice => notice.registration.id);
    const refusedIds = refusedAdmissions
      .filter(admission => admission.phone === phone)
      .map(({ attendee }) => attendee.id);
    expect(noticeIds.sort()).toEqual(refusedIds.sort());
    expect(await readCounts(phone, event)).toEqual(expectedCounts);
  }
});
