import { expect, onTestFinished, test } from 'vitest';
import { getClosedAddress } from '../tests/support/closed-port.js';
import { insertContacts } from '../tests/support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../tests/support/test-server.js';
import { createPool } from './database/pool.js';

const server = await setUpTestServer();
const staff = await signInToNewTenant(server);

async function startInstanceWithoutDatabase() {
  const pool = createPool(`postgres://lapel@${await getClosedAddress()}/lapel`);
  onTestFinished(() => pool.end());
  return server.startInstance({ pool });
}

test('GET /health returns 200 without a token', async () => {
  const response = await server.api.get('/health');

  expect(response.status).toBe(200);
  expect(response.body).toEqual({ status: 'ok' });
});

test("HEAD /health returns 200, for the app's reachability probe", async () => {
  expect((await server.api.head('/health')).status).toBe(200);
});

test('GET /health returns 503 when PostgreSQL is unreachable', async () => {
  const instance = await startInstanceWithoutDatabase();

  const response = await instance.api.get('/health');

  expect(response.status).toBe(503);
  expect(response.body.code).toBe('database_unavailable');
});

test('a refresh returns 503 when PostgreSQL is unreachable, because a 401 would sign the user out', async () => {
  const instance = await startInstanceWithoutDatabase();

  const response = await instance.api
    .post('/auth/refresh')
    .send({ refreshToken: staff.refreshToken });

  expect(response.status).toBe(503);
});

test('forbids caching of a response', async () => {
  const response = await staff.api.get('/contacts');

  expect(response.get('Cache-Control')).toBe('no-store');
});

test('compresses a page of the change feed', async () => {
  await insertContacts(staff, Array(500).fill({}));

  const response = await staff.api.get('/contacts/changes').set('Accept-Encoding', 'gzip');

  expect(response.get('Content-Encoding')).toBe('gzip');
});
