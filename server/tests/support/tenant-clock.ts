import { expect, onTestFinished } from 'vitest';

/** Returns the time of the tenant's latest write, in milliseconds since the epoch. */
export async function getTenantClock({ pool, tenantId }) {
  const { rows } = await pool.query('SELECT write_time FROM tenant_clocks WHERE tenant_id = $1', [
    tenantId,
  ]);
  return Date.parse(rows[0].write_time);
}

/** Holds the tenant's write lock, as a long import does. Returns a function that releases it. */
export async function lockTenantClock({ pool, tenantId }) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('SELECT FROM tenant_clocks WHERE tenant_id = $1 FOR UPDATE', [tenantId]);
  return () => client.query('ROLLBACK');
}

export function waitForBlockedWrites({ pool }, expectedCount) {
  const sql = `SELECT count(*) FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return expect.poll(async () => (await pool.query(sql)).rows[0].count).toBe(expectedCount);
}

/** Sends the supertest `requests`, and lets none commit until each has begun its transaction. */
export async function sendOverlappingWrites(staff, requests) {
  const releaseLock = await lockTenantClock(staff);
  const responses = Promise.all(requests);
  await waitForBlockedWrites(staff, requests.length);
  await releaseLock();
  return responses;
}
