import { beforeEach, expect, test } from 'vitest';
import { countRows } from '../../tests/support/factories.js';
import { setUpTestServer, signInToNewTenant } from '../../tests/support/test-server.js';
import { deleteExpiredRows } from './expired-rows.js';

const TABLES = ['access_tokens', 'refresh_tokens', 'idempotency_keys'];

const server = await setUpTestServer();
const { pool } = server;
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
  await staff.api.post('/tasks').set('Idempotency-Key', 'action-1').send({ title: 'Call Ana' });
});

test.each(TABLES)('keeps an unexpired row of %s', async table => {
  await deleteExpiredRows(pool);

  expect(await countRows(staff, table)).toBe(1);
});

test.each(TABLES)('deletes an expired row of %s', async table => {
  await pool.query(`UPDATE ${table} SET expires_at = now() - interval '1 second'`);

  await deleteExpiredRows(pool);

  expect(await countRows(staff, table)).toBe(0);
});

test('deletes only the expired rate limit counters', async () => {
  await pool.query("INSERT INTO rate_limits VALUES ('expired', 1, $1), ('current', 1, $2)", [
    Date.now() - 1000,
    Date.now() + 900_000,
  ]);

  await deleteExpiredRows(pool);

  expect((await pool.query('SELECT key FROM rate_limits')).rows).toEqual([{ key: 'current' }]);
});
