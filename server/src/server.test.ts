import { expect, test } from 'vitest';
import { countRows } from '../tests/support/factories.js';
import { lockTenantClock, waitForBlockedWrites } from '../tests/support/tenant-clock.js';
import { setUpTestServer, signInToNewTenant } from '../tests/support/test-server.js';
import { createPool } from './database/pool.js';
import { startServer } from './server.js';

const testServer = await setUpTestServer();

test('close commits and answers a write in progress before it ends the pool', async () => {
  const pool = createPool(testServer.databaseUrl);
  const server = await startServer(
    { ...testServer.dependencies, pool },
    { host: '127.0.0.1', port: 0 },
  );
  const staff = await signInToNewTenant({ ...testServer, url: server.url });
  const releaseLock = await lockTenantClock(staff);
  const status = staff.api
    .post('/tasks')
    .send({ title: 'Call Ana' })
    .then(response => response.status);
  await waitForBlockedWrites(staff, 1);

  await Promise.all([server.close(), releaseLock()]);

  expect(await status).toBe(201);
  expect(await countRows(staff, 'tasks')).toBe(1);
  expect(pool.ended).toBe(true);
});
