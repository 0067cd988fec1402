import { readRaffle } from '../../src/Storage/raffle-draws';
import { downloadEvents, downloadRegistrations } from '../../src/Sync/event-downloads';
import { checkInById, undoCheckIn } from '../../src/Sync/events/check-in';
import { drawWinner } from '../../src/Sync/events/raffle';
import {
  buildEventWalkUp,
  freezeTimers,
  readAttendeePage,
  readCounts,
  startPhoneAtEvent,
} from './event-phones';

const WRITE_ROUTES = /^(POST|DELETE) /;

beforeEach(freezeTimers);

/** Each step acts on the event's only attendee. */
const STEPS = {
  checkIn: ({ phone }, attendee) => checkInById(phone.session, attendee.id),
  undo: ({ phone }, attendee) => undoCheckIn(phone.session, attendee),
  walkUp: ({ phone, event }) => phone.session.queue.enqueue(buildEventWalkUp(event)),
  colleagueCheckIn: ({ tenant }, attendee) =>
    tenant.updateRegistration(attendee.id, { status: 'checked_in' }),
  cancel: ({ tenant }, attendee) => tenant.updateRegistration(attendee.id, { status: 'cancelled' }),
};

async function readEventState({ phone, event }) {
  const [{ status, checkInId }, ...otherAttendees] = await readAttendeePage(phone, event);
  const raffleOptions = { eventId: event.id, excludePreviousWinners: false };
  const { eligibleCount } = await readRaffle(phone.session, raffleOptions);
  return { status, checkInId, otherAttendees, eligibleCount, ...(await readCounts(phone, event)) };
}

// With `lose-response`, the first action is both queued and, after a poll, in the cache.
describe.each(['drop-request', 'lose-response'])('while uploads fail with %s', fault => {
  test.each([
    [['registered'], ['checkIn']],
    [['registered'], ['checkIn', 'undo']],
    [['registered'], ['checkIn', 'undo', 'checkIn']],
    [['registered'], ['checkIn', 'cancel']],
    [['registered'], ['checkIn', 'colleagueCheckIn']],
    [['registered'], ['checkIn', 'undo', 'colleagueCheckIn']],
    [['registered'], ['checkIn', 'colleagueCheckIn', 'undo']],
    [['checked_in'], ['undo']],
    [['checked_in'], ['undo', 'checkIn']],
    [['checked_in'], ['undo', 'checkIn', 'undo']],
    [[], ['walkUp']],
    [[], ['walkUp', 'undo']],
    [[], ['walkUp', 'undo', 'checkIn']],
  ])('statuses %j and steps %j read as they do after the upload', async (statuses, stepNames) => {
    const setup = await startPhoneAtEvent(statuses.map(status => ({ status })));
    const { phone, event } = setup;
    phone.network.injectFault(WRITE_ROUTES, fault, Infinity);
    for (const stepName of stepNames) {
      const [attendee] = await readAttendeePage(phone, event);
      await STEPS[stepName](setup, attendee);
      await phone.session.queue.replayActions();
      await downloadRegistrations(phone.session, event.id);
    }
    const pendingState = await readEventState(setup);

    phone.network.clearFaults();
    await phone.syncNow();

    expect(await phone.readPendingActions()).toEqual([]);
    expect(pendingState).toEqual(await readEventState(setup));
  });
});

test("a queued draw leaves its winner's queued check-in unchanged", async () => {
  const setup = await startPhoneAtEvent([{}]);
  const { phone, event, registrations } = setup;
  phone.network.setCondition('offline');
  await checkInById(phone.session, registrations[0].id);
  const expectedState = await readEventState(setup);

  await drawWinner(phone.session, { eventId: event.id, excludePreviousWinners: false });

  expect(await readEventState(setup)).toEqual(expectedState);
});

test('a queued check-in whose registration is not cached is not counted as a walk-up', async () => {
  const { phone, event, tenant, registrations } = await startPhoneAtEvent([{}]);
  phone.network.injectFault(/registrations/, 'drop-request', Infinity);
  await checkInById(phone.session, registrations[0].id);
  await phone.signOut();
  await phone.signIn(tenant.credentials);

  await downloadEvents(phone.session);

  expect(await readCounts(phone, event)).toMatchObject({ registeredCount: 1 });
});
