import { createHash } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  setUpTestServer,
  signInStaff,
  signInToNewTenant,
} from '../../tests/support/test-server.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

function postRefresh(refreshToken = staff.refreshToken) {
  return server.api.post('/auth/refresh').send({ refreshToken });
}

function postLogout(refreshToken = staff.refreshToken) {
  return server.api.post('/auth/logout').send({ refreshToken });
}

function getProfile(accessToken = staff.accessToken, instance = server) {
  return instance.api.get('/me').auth(accessToken, { type: 'bearer' });
}

async function backdateTokens(interval) {
  for (const table of ['access_tokens', 'refresh_tokens']) {
    await server.pool.query(`UPDATE ${table} SET expires_at = expires_at - $1::interval`, [
      interval,
    ]);
  }
}

test('issues a working access token for a refresh token', async () => {
  const { body } = await postRefresh();

  const response = await getProfile(body.accessToken);

  expect(response.body.staffUser.id).toBe(staff.staffUserId);
});

test('does not rotate the refresh token, so a lost response can be retried', async () => {
  await postRefresh();

  expect((await postRefresh()).status).toBe(200);
});

test.each([
  ['14 minutes', 200],
  ['15 minutes 1 second', 401],
])('responds to an access token of age %s with %i', async (age, status) => {
  await backdateTokens(age);

  expect((await getProfile()).status).toBe(status);
});

test.each([
  ['29 days', 200],
  ['30 days 2 hours', 401],
])('responds to a refresh token of age %s with %i', async (age, status) => {
  await backdateTokens(age);

  expect((await postRefresh()).status).toBe(status);
});

test('rejects a refresh token as an access token', async () => {
  expect((await getProfile(staff.refreshToken)).body.code).toBe('invalid_token');
});

test('rejects an access token as a refresh token', async () => {
  expect((await postRefresh(staff.accessToken)).body.code).toBe('invalid_token');
});

test('revokes both tokens at sign-out', async () => {
  await postLogout().expect(204);

  expect((await getProfile()).status).toBe(401);
  expect((await postRefresh()).status).toBe(401);
});

test("keeps the same user's other session at sign-out", async () => {
  const otherSession = await signInStaff(server, staff);

  await postLogout();

  expect((await getProfile(otherSession.accessToken)).status).toBe(200);
});

test('returns 204 for a repeated sign-out', async () => {
  await postLogout();

  expect((await postLogout()).status).toBe(204);
});

test('rejects both tokens as soon as the staff user is disabled', async () => {
  await server.pool.query('UPDATE staff_users SET disabled_at = now() WHERE id = $1', [
    staff.staffUserId,
  ]);

  expect((await getProfile()).status).toBe(401);
  expect((await postRefresh()).status).toBe(401);
});

test.each([
  ['access_tokens', 'accessToken'],
  ['refresh_tokens', 'refreshToken'],
])('stores a SHA-256 hash in %s', async (table, tokenName) => {
  const { rows } = await server.pool.query(`SELECT token_hash FROM ${table} WHERE tenant_id = $1`, [
    staff.tenantId,
  ]);

  expect(rows).toEqual([{ token_hash: createHash('sha256').update(staff[tokenName]).digest() }]);
});
