import { beforeEach, expect, test } from 'vitest';
import { countRows } from '../../tests/support/factories.js';
import { sendOverlappingWrites } from '../../tests/support/tenant-clock.js';
import {
  setUpTestServer,
  signInColleague,
  signInStaff,
  signInToNewTenant,
} from '../../tests/support/test-server.js';

const KEY = 'action-1';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

function postTask(caller, body = { title: 'Call Ana' }, key = KEY) {
  return caller.api.post('/tasks').set('Idempotency-Key', key).send(body);
}

test('returns the stored response for a repeated key, and writes once', async () => {
  const firstResponse = await postTask(staff);

  const response = await postTask(staff);

  expect(response.status).toBe(201);
  expect(response.body).toEqual(firstResponse.body);
  expect(await countRows(staff, 'tasks')).toBe(1);
});

test.each([
  ['a different body', { title: 'Call Marcus' }],
  ['an invalid body', { title: 7 }],
])('returns the stored response for %s', async (_description, body) => {
  const firstResponse = await postTask(staff);

  const response = await postTask(staff, body);

  expect(response.body).toEqual(firstResponse.body);
});

test('writes again for another key', async () => {
  await postTask(staff);

  await postTask(staff, undefined, 'action-2');

  expect(await countRows(staff, 'tasks')).toBe(2);
});

test('does not consume the key of a failed request', async () => {
  await postTask(staff, { title: '' }).expect(400);

  const response = await postTask(staff);

  expect(response.status).toBe(201);
});

test('scopes a key to its staff user', async () => {
  const colleague = await signInColleague(server, staff);
  await postTask(staff);

  const response = await postTask(colleague);

  expect(response.body.assigneeId).toBe(colleague.staffUserId);
});

test('writes once for concurrent requests to two instances', async () => {
  const secondSession = await signInStaff(await server.startInstance(), staff);

  const responses = await sendOverlappingWrites(
    staff,
    [staff, secondSession, staff, secondSession].map(caller => postTask(caller)),
  );

  expect(responses.map(response => response.status)).toEqual([201, 201, 201, 201]);
  expect(await countRows(staff, 'tasks')).toBe(1);
});

test("returns 400 instead of another operation's response", async () => {
  await postTask(staff);

  const response = await staff.api
    .post('/contacts')
    .set('Idempotency-Key', KEY)
    .send({ lastName: 'Ruiz' });

  expect(response.body).toMatchObject({ code: 'validation_failed', field: 'Idempotency-Key' });
});

test('returns 400 for a key over 255 characters', async () => {
  const response = await postTask(staff, undefined, 'k'.repeat(256));

  expect(response.body).toMatchObject({ code: 'validation_failed', field: 'Idempotency-Key' });
});

test.each(['/auth/refresh', '/payments/connection-token', '/payments/intents'])(
  'does not store the secrets that %s returns',
  async path => {
    const response = await staff.api
      .post(path)
      .set('Idempotency-Key', KEY)
      .send({ refreshToken: staff.refreshToken, amountCents: 500 });

    expect(response.ok).toBe(true);
    expect(await countRows(staff, 'idempotency_keys')).toBe(0);
  },
);
