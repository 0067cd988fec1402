import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { insertTenantRows } from '../../dev/insert-rows.js';
import { countRows } from '../../tests/support/factories.js';
import { getTenantClock, lockTenantClock } from '../../tests/support/tenant-clock.js';
import {
  setUpTestServer,
  signInStaff,
  signInToNewTenant,
} from '../../tests/support/test-server.js';
import { isDatabaseUnavailable } from './database-errors.js';
import { createPool } from './pool.js';
import { MAX_WRITES_PER_TENANT } from './tenant-write-limit.js';
import { runTenantWrite } from './tenant-write.js';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInToNewTenant(server);
});

function runWrite(callback) {
  return runTenantWrite(server.pool, staff.tenantId, callback);
}

/** Starts `count` writes that wait for the tenant's lock until the test ends. */
async function startBlockedWrites(count) {
  const releaseLock = await lockTenantClock(staff);
  const writes = Array.from({ length: count }, () => runWrite(async () => {}));
  onTestFinished(() => Promise.all([releaseLock(), ...writes]));
}

function postTask(caller) {
  return caller.api.post('/tasks').send({ title: 'Call Ana' });
}

test('rolls back when the callback throws', async () => {
  const result = runWrite(async write => {
    await insertTenantRows(write, 'tasks', [
      { assigneeId: staff.staffUserId, title: 'Call Ana', updatedAt: write.writeTime },
    ]);
    throw new Error('Injected failure');
  });

  await expect(result).rejects.toThrow('Injected failure');
  expect(await countRows(staff, 'tasks')).toBe(0);
});

test('gives concurrent writes distinct write times in execution order', async () => {
  const writeTimes = [];

  await Promise.all(
    Array.from({ length: 50 }, () => runWrite(async write => writeTimes.push(write.writeTime))),
  );

  expect(writeTimes).toEqual([...new Set(writeTimes)].sort());
});

test('advances by 1 ms when the system clock is behind the previous write', async () => {
  await server.pool.query(
    "UPDATE tenant_clocks SET write_time = now() + interval '1 hour' WHERE tenant_id = $1",
    [staff.tenantId],
  );
  const previousTime = await getTenantClock(staff);

  const writeTime = await runWrite(async write => write.writeTime);

  expect(Date.parse(writeTime)).toBe(previousTime + 1);
});

test('reports a connection lost during a write as unavailable, and replaces it', async () => {
  const error = await runWrite(write =>
    write.client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  ).catch(rejection => rejection);

  expect(isDatabaseUnavailable(error)).toBe(true);
  expect((await postTask(staff)).status).toBe(201);
});

test('sends no ROLLBACK behind a query that has timed out', async () => {
  let querySpy;

  const result = runWrite(({ client }) => {
    querySpy = vi.spyOn(client, 'query');
    return client.query({ text: 'SELECT pg_sleep(600)', query_timeout: 1 });
  });

  await expect(result).rejects.toThrow('Query read timeout');
  expect(querySpy).toHaveBeenCalledOnce();
});

describe("while another transaction holds the tenant's lock", async () => {
  const pool = createPool(server.databaseUrl, { lock_timeout: 50 });
  const instanceWithLockTimeout = await server.startInstance({ pool });
  afterAll(() => pool.end());

  test('a write returns 503 after the lock timeout and stores nothing', async () => {
    const session = await signInStaff(instanceWithLockTimeout, staff);
    await lockTenantClock(staff);

    const response = await postTask(session);

    expect(response.status).toBe(503);
    expect(response.body.code).toBe('database_unavailable');
    expect(await countRows(staff, 'tasks')).toBe(0);
  });

  test('more blocked writes than the pool has connections all return their connections', async () => {
    const session = await signInStaff(instanceWithLockTimeout, staff);
    await lockTenantClock(staff);

    await Promise.all(Array.from({ length: 25 }, () => postTask(session).expect(503)));

    expect(pool.idleCount).toBe(pool.totalCount);
  });

  test('a read succeeds', async () => {
    await lockTenantClock(staff);

    expect((await staff.api.get('/tasks')).status).toBe(200);
  });

  test("reports a write that times out behind the tenant's limit as unavailable", async () => {
    const poolWithShortTimeout = createPool(server.databaseUrl, { connectionTimeoutMillis: 1 });
    await startBlockedWrites(MAX_WRITES_PER_TENANT);

    const result = runTenantWrite(poolWithShortTimeout, staff.tenantId, async () => {});

    await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
  });

  test("another tenant's write succeeds although more writes wait than the pool has connections", async () => {
    const otherStaff = await signInToNewTenant(server);
    await startBlockedWrites(25);

    expect((await postTask(otherStaff)).status).toBe(201);
  });
});
