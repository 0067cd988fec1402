import { beforeEach, expect, test } from 'vitest';
import { countRows, insertEvent, insertRegistration } from '../../tests/support/factories.js';
import { sendOverlappingWrites } from '../../tests/support/tenant-clock.js';
import {
  setUpTestServer,
  signInColleague,
  signInToNewTenant,
} from '../../tests/support/test-server.js';

const server = await setUpTestServer();
let staff;
let attendee;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  attendee = await insertRegistration(staff, { status: 'checked_in' });
});

function postDraw({ id, eventId }, fields = {}, caller = staff) {
  return caller.api
    .post('/raffle-draws')
    .send({ eventId, registrationId: id, excludePreviousWinners: true, ...fields });
}

test('returns 201 with the draw', async () => {
  const response = await postDraw(attendee);

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    id: expect.any(String),
    eventId: attendee.eventId,
    registrationId: attendee.id,
    drawnAt: expect.any(String),
    drawnBy: staff.staffUserId,
  });
});

test.each(['registered', 'cancelled', 'pending_payment'])(
  'returns 409 for a registration in status %s',
  async status => {
    const response = await postDraw(await insertRegistration(staff, { status }));

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('not_eligible');
  },
);

test('returns 409 for a previous winner with excludePreviousWinners', async () => {
  await postDraw(attendee);

  const response = await postDraw(attendee);

  expect(response.body.code).toBe('not_eligible');
});

test.each([false, undefined])(
  'accepts a previous winner when excludePreviousWinners is %s',
  async excludePreviousWinners => {
    await postDraw(attendee);

    const response = await postDraw(attendee, { excludePreviousWinners });

    expect(response.status).toBe(201);
  },
);

test('stores one draw when two phones draw the same winner concurrently', async () => {
  const colleague = await signInColleague(server, staff);

  const responses = await sendOverlappingWrites(
    staff,
    [staff, colleague].map(caller => postDraw(attendee, {}, caller)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  expect(await countRows(staff, 'raffle_draws')).toBe(1);
});

test('returns duplicate_id for a resent draw, so that the phone does not draw again', async () => {
  const { body: draw } = await postDraw(attendee);

  const response = await postDraw(attendee, { id: draw.id });

  expect(response.body.code).toBe('duplicate_id');
});

test('stores an offline draw of a previous winner', async () => {
  await postDraw(attendee);

  const response = await postDraw(attendee, { isOfflineDraw: true });

  expect(response.status).toBe(201);
});

test('stores an offline draw of a registration that was cancelled meanwhile', async () => {
  const registration = await insertRegistration(staff, { status: 'cancelled' });

  const response = await postDraw(registration, { isOfflineDraw: true });

  expect(response.status).toBe(201);
});

test("returns 409 for another event's registration, even in an offline draw", async () => {
  const otherEvent = await insertEvent(staff);

  const response = await postDraw(attendee, { eventId: otherEvent.id, isOfflineDraw: true });

  expect(response.body.code).toBe('not_eligible');
});

test("lists the event's draws from every phone by descending drawnAt", async () => {
  const colleague = await signInColleague(server, staff);
  const { body: onlineDraw } = await postDraw(attendee);
  const { body: earlierDraw } = await postDraw(
    attendee,
    { isOfflineDraw: true, elapsedMs: 3_600_000 },
    colleague,
  );
  await postDraw(await insertRegistration(staff, { status: 'checked_in' }));

  const response = await staff.api.get(`/events/${attendee.eventId}/raffle-draws`);

  expect(response.body.items).toEqual([onlineDraw, earlierDraw]);
});
