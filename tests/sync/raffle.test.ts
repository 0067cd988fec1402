import { readRaffle } from '../../src/Storage/raffle-draws';
import { drawWinner } from '../../src/Sync/events/raffle';
import * as randomIndex from '../../src/Sync/events/random-index';
import {
  freezeTimers,
  getValueAfter,
  scanCode,
  startPhoneAtEvent,
  startServerPhonesAtEvent,
} from './event-phones';

const DRAW_ROUTE = 'POST /raffle-draws';
const CHECKED_IN = { status: 'checked_in' };

beforeEach(freezeTimers);
afterEach(() => jest.restoreAllMocks());

function drawAtEvent(phone, event, excludePreviousWinners = true) {
  return drawWinner(phone.session, { eventId: event.id, excludePreviousWinners });
}

function readEventRaffle(phone, event) {
  return readRaffle(phone.session, { eventId: event.id, excludePreviousWinners: true });
}

/** Starts two phones on the real server. `phone` has checked in `codes`; `otherPhone` has not polled. */
async function startRaffle(codes) {
  const setup = await startServerPhonesAtEvent(codes.map(qrCode => ({ qrCode })));
  for (const code of codes) {
    await scanCode(setup.phone, setup.event, code);
  }
  return setup;
}

describe('eligibility', () => {
  test('requires status checked_in', async () => {
    const statuses = ['registered', 'cancelled', 'pending_payment'];
    const { phone, event } = await startPhoneAtEvent(statuses.map(status => ({ status })));

    expect(await drawAtEvent(phone, event)).toBeNull();
  });

  test('includes a previous winner when exclusion is off', async () => {
    const { phone, event } = await startRaffle(['A']);
    const { winner } = await drawAtEvent(phone, event);

    expect(await drawAtEvent(phone, event, false)).toMatchObject({ winner, isOfflineDraw: false });
  });

  test('excludes the winner of another phone', async () => {
    const { phone, otherPhone, event } = await startRaffle(['A']);
    await drawAtEvent(phone, event);

    expect(await drawAtEvent(otherPhone, event)).toBeNull();
  });

  test('includes a contact who won at another event', async () => {
    const { phone, event, tenant } = await startPhoneAtEvent([]);
    const fields = { ...CHECKED_IN, contactId: tenant.addContact().id };
    const earlierWinner = tenant.addRegistration({ ...fields, eventId: tenant.addEvent().id });
    tenant.addRaffleDraw({ eventId: earlierWinner.eventId, registrationId: earlierWinner.id });
    const { id } = tenant.addRegistration({ ...fields, eventId: event.id });

    expect(await drawAtEvent(phone, event)).toMatchObject({ winner: { id } });
  });
});

describe('an online draw', () => {
  test("downloads other phones' check-ins first", async () => {
    const { otherPhone, event, registrations } = await startRaffle(['A']);

    expect(await drawAtEvent(otherPhone, event)).toMatchObject({
      winner: { id: registrations[0].id },
    });
  });

  test('uploads queued check-ins first', async () => {
    const { phone, event } = await startPhoneAtEvent([{ qrCode: 'A' }]);
    phone.network.injectFault(/check-in$/, { status: 429 });
    await scanCode(phone, event, 'A');

    expect(await drawAtEvent(phone, event)).toMatchObject({ isOfflineDraw: false });
  });

  test('resolves only once the server has stored it', async () => {
    const { phone, event } = await startPhoneAtEvent([CHECKED_IN]);
    const releaseResponse = phone.network.holdNextResponse(DRAW_ROUTE);

    const draw = drawAtEvent(phone, event);
    expect(await getValueAfter(draw, 1000)).toBe('pending');
    releaseResponse();

    expect(await draw).toMatchObject({ isOfflineDraw: false });
  });

  test('on two phones at once stores the only entrant once', async () => {
    const { phone, otherPhone, event, fetchDraws } = await startRaffle(['A']);

    const results = await Promise.all([drawAtEvent(phone, event), drawAtEvent(otherPhone, event)]);

    expect(results.filter(Boolean)).toHaveLength(1);
    expect(await fetchDraws()).toHaveLength(1);
  });

  test('draws again on not_eligible', async () => {
    const { phone, event, tenant, registrations } = await startPhoneAtEvent([CHECKED_IN, {}]);
    jest.spyOn(randomIndex, 'selectRandomIndex').mockImplementationOnce(() => {
      tenant.addRaffleDraw({ eventId: event.id, registrationId: registrations[0].id });
      tenant.updateRegistration(registrations[1].id, CHECKED_IN);
      return 0;
    });

    const { winner } = await drawAtEvent(phone, event);

    expect(phone.network.getRequests(DRAW_ROUTE)).toHaveLength(2);
    expect(winner.id).toBe(registrations[1].id);
  });

  test('whose response is lost is stored once', async () => {
    const { phone, event, fetchDraws } = await startRaffle(['A', 'B']);
    phone.network.injectFault(DRAW_ROUTE, 'lose-response');

    const { drawId, winner } = await drawAtEvent(phone, event);
    await phone.syncNow();

    expect(await phone.readPendingActions()).toEqual([]);
    expect(await fetchDraws()).toMatchObject([{ id: drawId, registrationId: winner.id }]);
  });

  test('becomes an offline draw after 4 seconds without a response', async () => {
    const { phone, event } = await startPhoneAtEvent([CHECKED_IN]);
    phone.network.setCondition('hanging');

    expect(await getValueAfter(drawAtEvent(phone, event), 4000)).toMatchObject({
      isOfflineDraw: true,
    });
  });
});

describe('an offline draw', () => {
  test('includes a queued check-in', async () => {
    const { phone, event } = await startPhoneAtEvent([{ qrCode: 'A', name: 'Grace Kim' }]);
    phone.network.setCondition('offline');
    await scanCode(phone, event, 'A');

    expect(await drawAtEvent(phone, event)).toMatchObject({
      winner: { name: 'Grace Kim' },
      isOfflineDraw: true,
    });
  });

  test('counts as a previous winner while it is queued', async () => {
    const { phone, event } = await startPhoneAtEvent([{ ...CHECKED_IN, name: 'Grace Kim' }]);
    phone.network.setCondition('offline');

    await drawAtEvent(phone, event);

    expect(await readEventRaffle(phone, event)).toMatchObject({
      eligibleCount: 0,
      winners: [{ name: 'Grace Kim' }],
    });
  });

  test('is stored although another phone drew the same winner', async () => {
    const { phone, otherPhone, event, fetchDraws } = await startRaffle(['A']);
    phone.network.setCondition('offline');
    await drawAtEvent(phone, event);
    await drawAtEvent(otherPhone, event);

    await phone.reconnectNetwork();

    expect(await fetchDraws()).toHaveLength(2);
  });
});
