import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertRegistration } from '../../tests/support/factories.js';
import { getTenantClock, sendOverlappingWrites } from '../../tests/support/tenant-clock.js';
import {
  setUpTestServer,
  signInColleague,
  signInToNewTenant,
} from '../../tests/support/test-server.js';

const server = await setUpTestServer();
let staff;
let colleague;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  colleague = await signInColleague(server, staff);
});

function postCheckIn(caller, registration, body = {}) {
  return caller.api.post(`/registrations/${registration.id}/check-in`).send(body);
}

function deleteCheckIn(caller, registration, query = {}) {
  return caller.api.delete(`/registrations/${registration.id}/check-in`).query(query);
}

async function getStoredRegistration({ eventId }) {
  return (await staff.api.get(`/events/${eventId}/registrations`)).body.items[0];
}

describe('POST /registrations/:id/check-in', () => {
  test('records the checkInId, the time and the staff user', async () => {
    const registration = await insertRegistration(staff);
    const checkInId = randomUUID();

    const response = await postCheckIn(staff, registration, { checkInId });

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({
      status: 'checked_in',
      checkInId,
      checkedInAt: new Date(await getTenantClock(staff)).toISOString(),
      checkedInBy: staff.staffUserId,
      checkedInByName: 'Dana Cole',
    });
  });

  test('generates a checkInId for a request without a body', async () => {
    const registration = await insertRegistration(staff);

    const response = await staff.api.post(`/registrations/${registration.id}/check-in`);

    expect(response.body.checkInId).toEqual(expect.any(String));
  });

  test("subtracts elapsedMs from the server's time to get checkedInAt", async () => {
    const elapsedMs = 78 * 60_000;

    const response = await postCheckIn(staff, await insertRegistration(staff), { elapsedMs });

    expect(Date.parse(response.body.checkedInAt)).toBe((await getTenantClock(staff)) - elapsedMs);
  });

  test.each([
    ['checked_in', 'already_checked_in'],
    ['cancelled', 'registration_cancelled'],
    ['pending_payment', 'payment_required'],
  ])('returns 409 with the unchanged registration in status %s', async (status, code) => {
    const registration = await getStoredRegistration(
      await insertRegistration(colleague, { status }),
    );

    const response = await postCheckIn(staff, registration, { checkInId: randomUUID() });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code, registration });
    expect(await getStoredRegistration(registration)).toEqual(registration);
  });

  test("keeps a colleague's check-in when an earlier scan is uploaded later", async () => {
    const registration = await insertRegistration(staff);
    const { body: firstCheckIn } = await postCheckIn(colleague, registration);

    const response = await postCheckIn(staff, registration, { elapsedMs: 3_600_000 });

    expect(response.body.registration).toMatchObject({
      checkedInAt: firstCheckIn.checkedInAt,
      checkedInByName: 'Chris Wu',
    });
  });

  test('admits one of two concurrent scans', async () => {
    const registration = await insertRegistration(staff);

    const responses = await sendOverlappingWrites(
      staff,
      [staff, colleague].map(caller => postCheckIn(caller, registration)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test('returns 200 with the unchanged registration for a repeated checkInId', async () => {
    const registration = await insertRegistration(staff);
    const { body: firstCheckIn } = await postCheckIn(staff, registration);

    const response = await postCheckIn(staff, registration, { checkInId: firstCheckIn.checkInId });

    expect(response.status).toBe(200);
    expect(response.body).toEqual(firstCheckIn);
  });
});

describe('DELETE /registrations/:id/check-in', () => {
  test('clears the check-in that checkInId names', async () => {
    const registration = await insertRegistration(staff, { status: 'checked_in' });

    const response = await deleteCheckIn(staff, registration, {
      checkInId: registration.checkInId,
    });

    expect(response.body).toMatchObject({
      status: 'registered',
      checkInId: null,
      checkedInAt: null,
      checkedInBy: null,
      checkedInByName: null,
    });
  });

  test("clears a colleague's check-in when checkInId is absent", async () => {
    const registration = await insertRegistration(colleague, { status: 'checked_in' });

    const response = await deleteCheckIn(staff, registration);

    expect(response.body.status).toBe('registered');
  });

  test('keeps the current check-in when checkInId names another', async () => {
    const registration = await insertRegistration(colleague, { status: 'checked_in' });

    const response = await deleteCheckIn(staff, registration, { checkInId: randomUUID() });

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({
      checkInId: registration.checkInId,
      updatedAt: registration.updatedAt,
    });
  });

  test.each(['registered', 'cancelled', 'pending_payment'])(
    'leaves a registration in status %s unchanged',
    async status => {
      const registration = await insertRegistration(staff, { status });

      const response = await deleteCheckIn(staff, registration);

      expect(response.body).toMatchObject({ status, updatedAt: registration.updatedAt });
    },
  );

  test('advances updatedAt, so that other phones receive the undo', async () => {
    const registration = await insertRegistration(staff, { status: 'checked_in' });

    const response = await deleteCheckIn(staff, registration);

    expect(Date.parse(response.body.updatedAt)).toBeGreaterThan(Date.parse(registration.updatedAt));
  });

  test('allows a new check-in afterwards', async () => {
    const registration = await insertRegistration(staff, { status: 'checked_in' });
    await deleteCheckIn(staff, registration);

    const response = await postCheckIn(colleague, registration);

    expect(response.body.checkedInByName).toBe('Chris Wu');
  });
});
